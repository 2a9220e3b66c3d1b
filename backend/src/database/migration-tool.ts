import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { changedIndexStatements } from './changed-indexes';
import { openDatabase } from './open-database';

// `check` fails when entities and migrations differ; `create NAME` writes the difference.

async function missingStatements(): Promise<string[]> {
  const dataDir = await mkdtemp(join(tmpdir(), 'travel-booking-schema-'));
  const { DATABASE_URL: databaseUrl } = process.env;
  const database = await openDatabase(
    databaseUrl ? { databaseUrl } : { dataDir },
  );
  try {
    await database.migrate();
    const { up } = await database.orm.schema.getUpdateSchemaMigrationSQL({
      wrap: false,
    });
    return [
      ...up.split(/;\n+/).filter((statement) => statement.trim()),
      ...(await changedIndexStatements(database)),
    ];
  } finally {
    await database.close();
    await rm(dataDir, { recursive: true });
  }
}

async function writeMigration(
  name: string,
  statements: string[],
): Promise<void> {
  const stamp = new Date().toISOString().replace(/\D/g, '').slice(0, 14);
  const file = join(
    __dirname,
    `../../src/database/migrations/${stamp}-${name}.ts`,
  );
  const className = name.replace(/(?:^|-)(\w)/g, (_match, letter: string) =>
    letter.toUpperCase(),
  );
  const calls = statements
    .map((sql) => `    this.addSql(\`${sql.replace(/[`\\]/g, '\\$&')}\`);\n`)
    .join('');
  await writeFile(
    file,
    `import { Migration } from '@mikro-orm/migrations';\n\nexport class ${className} extends Migration {\n  override up(): void {\n${calls}  }\n}\n`,
  );
  console.log(`Wrote ${file}`);
}

async function run([command, name = 'change']: string[]): Promise<void> {
  const statements = await missingStatements();
  if (statements.length === 0)
    return console.log('The migrations match the entities.');
  console.log(statements.join(';\n'));
  if (command === 'create') return writeMigration(name, statements);
  console.error(
    'The migrations lack the above: run npm run migration:create -- NAME',
  );
  process.exitCode = 1;
}

void run(process.argv.slice(2));
