import { checkDto, firstDateOnSale, ROLES } from '@travel-booking/contract';
import { ROLE_CHANGED } from '../auth/sessions.service';
import { EmailForm } from '../auth/sign-in-forms';
import { blocksNeeded } from '../catalog/blocks-needed';
import { Clock } from '../common/clock';
import { readDatabaseUrl } from '../common/read-settings';
import { StartupError } from '../common/startup-error';
import { Broadcast } from '../database/broadcast';
import type { Database } from '../database/database';
import { openDatabase } from '../database/open-database';
import { UsersService } from '../users/users.service';

async function withDatabase(
  work: (db: Database) => Promise<void>,
): Promise<void> {
  const db = await openDatabase({ databaseUrl: readDatabaseUrl(process.env) });
  try {
    await work(db);
  } finally {
    await db.close();
  }
}

export function migrate(): Promise<void> {
  return withDatabase(async (db) => {
    const applied = await db.migrate();
    console.log(
      applied.map((name) => `Applied ${name}`).join('\n') ||
        'The database is up to date.',
    );
    const needed = await blocksNeeded(db, firstDateOnSale(new Clock().now()));
    for (const { productCode, title, choice, firstDate, departures } of needed)
      console.log(
        `Needs a block: ${productCode} "${title}" includes ${choice}, which has none for ${departures} of its departures, the first on ${firstDate}.`,
      );
  });
}

export function grant(typedEmail: string, typedRole: string): Promise<void> {
  const role = ROLES.find((known) => known === typedRole);
  if (!role)
    throw new StartupError(
      `${typedRole} is not a role: choose from ${ROLES.join(', ')}.`,
    );
  const { value: form } = checkDto(EmailForm, { email: typedEmail });
  if (!form) throw new StartupError(`${typedEmail} is not an e-mail address.`);
  return withDatabase(async (db) => {
    await db.migrate();
    const users = new UsersService(db, new Clock());
    const user = await db.transaction(async () => {
      const { id } = await users.findOrCreateByEmail(form.email);
      await new Broadcast(db).publish(ROLE_CHANGED, { userId: id });
      return users.update(id, { role });
    });
    const nextStep = user.passwordHash
      ? ''
      : ' They get in by creating an account with this address in the app.';
    console.log(`${user.email} now has the role ${role}.${nextStep}`);
  });
}
