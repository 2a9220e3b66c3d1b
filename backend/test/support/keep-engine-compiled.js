const { readFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

let engine;

/**
 * V8 shares a WebAssembly module's machine code between threads for as long as one holds it.
 * Without this, each embedded database that a test process opens compiles PostgreSQL again.
 */
exports.keepEngineCompiled = () => {
  const folder = dirname(require.resolve('@electric-sql/pglite'));
  engine ??= WebAssembly.compile(readFileSync(join(folder, 'pglite.wasm')));
  return engine;
};
