import { NestFactory } from '@nestjs/core';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { AppModule } from '../app.module';
import type { Core } from '../database/core.module';
import { describeApi } from './openapi';

// `write` saves the document; `check` fails when the saved one is out of date.

// A preview finds the routes without making any service.
const UNUSED_CORE = {
  settings: { mode: 'service' },
  clock: {},
  database: {},
} as Core;
const FILE = join(__dirname, '../../openapi.json');

async function run(command: string): Promise<void> {
  const app = await NestFactory.create(AppModule.of(UNUSED_CORE), {
    preview: true,
    logger: ['error'],
  });
  const current = `${JSON.stringify(describeApi(app), null, 2)}\n`;
  if (command === 'write') return writeFile(FILE, current);
  if ((await readFile(FILE, 'utf8')) === current)
    return console.log('openapi.json matches the routes.');
  console.error('openapi.json is out of date: run npm run openapi:write');
  process.exitCode = 1;
}

void run(process.argv[2]);
