const { PGlite } = require('@electric-sql/pglite');
const { existsSync, mkdirSync, renameSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { dependencies } = require('../../../package.json');

// Creating a cluster takes seconds, so each test copies this empty one.
module.exports = async () => {
  const folder = join(
    __dirname,
    '../../node_modules/.cache',
    `pglite-${dependencies['@electric-sql/pglite']}`,
  );
  process.env.BLANK_DATABASE = folder;
  if (existsSync(folder)) return;
  const unfinished = `${folder}-${process.pid}`;
  mkdirSync(dirname(folder), { recursive: true });
  await (await PGlite.create(unfinished)).close();
  renameSync(unfinished, folder);
};
