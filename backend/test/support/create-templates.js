const { cpSync, mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { Client } = require('pg');
const { openDatabase } = require('../../dist/database/open-database');

async function migrate(location) {
  const database = await openDatabase(location);
  await database.migrate().finally(() => database.close());
}

async function onServer(serverUrl) {
  const client = new Client(serverUrl);
  await client.connect();
  await client.query('drop database if exists migrated');
  await client.query('create database migrated');
  await client.end();
  await migrate({ databaseUrl: new URL('/migrated', serverUrl).href });
}

async function embedded() {
  const folder = mkdtempSync(join(tmpdir(), 'travel-booking-templates-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  const [blank, migrated] = [join(folder, 'blank'), join(folder, 'migrated')];
  await (await openDatabase({ dataDir: blank })).close();
  cpSync(blank, migrated, { recursive: true });
  await migrate({ dataDir: migrated });
  process.env.BLANK_DATABASE = join(blank, 'postgres');
  process.env.MIGRATED_DATABASE = join(migrated, 'postgres');
}

// Creating and migrating a database takes seconds, so each test file copies one.
module.exports = () => {
  const serverUrl = process.env.TEST_DATABASE_URL;
  return serverUrl ? onServer(serverUrl) : embedded();
};
