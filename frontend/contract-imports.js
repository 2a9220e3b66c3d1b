// Metro bundles and runs every file behind an `export *`. Through the contract's index, a guest
// would load each staff DTO and wait for its decorators. So Babel splits an import of the
// contract by name, and Metro resolves each name to the file that declares it.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const CONTRACT = '@travel-booking/contract';
const BY_NAME = `${CONTRACT}#`;
const SOURCE = path.join(__dirname, '../contract/src');
const DECLARED = /(?<=^export (?:class|const|function) )\w+/gm;

/** A Babel plugin. It reads no other file, so that Metro's cache of its output stays true. */
const splitContractImports = ({ types }) => ({
  visitor: {
    ImportDeclaration(declaration) {
      const { source, specifiers } = declaration.node;
      if (source.value !== CONTRACT) return;
      declaration.replaceWithMultiple(
        specifiers.map((specifier) =>
          types.importDeclaration(
            [specifier],
            types.stringLiteral(BY_NAME + specifier.imported.name),
          ),
        ),
      );
    },
  },
});

function findDeclarations() {
  const files = new Map();
  for (const name of readdirSync(SOURCE, { recursive: true })) {
    if (!/(?<!\.spec)\.ts$/.test(name)) continue;
    const file = path.join(SOURCE, name);
    for (const declared of readFileSync(file, 'utf8').match(DECLARED) ?? [])
      files.set(declared, files.has(declared) ? CONTRACT : file);
  }
  return files;
}

const declarations = findDeclarations();

/** What a split import stands for. The index answers for a name that is new, or declared twice. */
const contractFileOf = (request) =>
  request.startsWith(BY_NAME)
    ? (declarations.get(request.slice(BY_NAME.length)) ?? CONTRACT)
    : undefined;

module.exports = { contractFileOf, splitContractImports };
