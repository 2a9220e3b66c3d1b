const { buildSync } = require('esbuild');
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT = path.join(__dirname, '../generated/editor-page.js');

/** The self-contained page that tentap shows on a phone. */
function editorPageHtml() {
  const [script] = buildSync({
    entryPoints: [path.join(__dirname, 'page.ts')],
    // The rest of the contract would bring the validators with it.
    alias: {
      '@travel-booking/contract': path.join(
        __dirname,
        '../../contract/src/articles/article-markup.ts',
      ),
    },
    bundle: true,
    minify: true,
    target: ['safari15', 'chrome90'],
    write: false,
  }).outputFiles;
  return `<!doctype html><html><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>body { margin: 0; } #root { position: absolute; inset: 0; overflow-y: auto; }</style>
</head><body><div id="root"></div><script>${script.text}</script></body></html>`;
}

/** Writes the page as a module and returns its path. */
function buildEditorPage() {
  mkdirSync(path.dirname(OUTPUT), { recursive: true });
  writeFileSync(
    OUTPUT,
    `export const editorPage = ${JSON.stringify(editorPageHtml())};\n`,
  );
  return OUTPUT;
}

module.exports = { buildEditorPage, editorPageHtml };
