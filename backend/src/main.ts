#!/usr/bin/env node
import { Command } from 'commander';
import { StartupError } from './common/startup-error';

// Each command loads its code when it runs, so that --help answers at once.
const program = new Command('travel-booking')
  .description(
    'The Tabiji travel agency server. Settings come from the environment.',
  )
  .showHelpAfterError();

program
  .command('demo')
  .description('serve a demo agency with sandbox payments and a mail outbox')
  .option('--empty', 'seed only the accounts')
  .action(async (options: { empty?: boolean }) =>
    (await import('./cli/run-server.js')).runDemo(options),
  );

program
  .command('serve')
  .description('migrate the database at DATABASE_URL and serve a real agency')
  .action(async () => (await import('./cli/run-server.js')).runService());

program
  .command('migrate')
  .description('bring the database at DATABASE_URL up to date')
  .action(async () => (await import('./cli/database-commands.js')).migrate());

program
  .command('grant')
  .description('give a role to an e-mail address')
  .argument('<email>')
  .argument('<role>', 'member, agent or editor')
  .action(async (email: string, role: string) =>
    (await import('./cli/database-commands.js')).grant(email, role),
  );

program
  .command('sandbox')
  .description('run a payment service that moves no money')
  .action(async () => (await import('./sandbox/run-sandbox.js')).runSandbox());

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
