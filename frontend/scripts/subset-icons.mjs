import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const PACKAGE = '@react-native-vector-icons/material-design-icons';
const QUOTED_WORD = /(?<=['"])[a-z0-9-]+(?=['"])/g;

/** Writes the icon font and its glyph map, cut to the names quoted in `sourceDir`. */
export async function subsetIcons(sourceDir, outputDir) {
  const allGlyphs = require(`${PACKAGE}/glyphmaps/MaterialDesignIcons.json`);
  const files = (await readdir(sourceDir, { recursive: true })).filter((file) =>
    /\.tsx?$/.test(file),
  );
  const sources = await Promise.all(
    files.map((file) => readFile(path.join(sourceDir, file), 'utf8')),
  );
  const quoted = new Set(sources.join('\n').match(QUOTED_WORD));
  const glyphs = Object.entries(allGlyphs).filter(([name]) => quoted.has(name));

  const font = await subsetFont(
    await readFile(require.resolve(`${PACKAGE}/fonts/MaterialDesignIcons.ttf`)),
    String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint)),
    { targetFormat: 'truetype' },
  );
  await mkdir(outputDir, { recursive: true });
  await writeFile(path.join(outputDir, 'MaterialDesignIcons.ttf'), font);
  await writeFile(
    path.join(outputDir, 'MaterialDesignIcons.json'),
    JSON.stringify(Object.fromEntries(glyphs)),
  );
}
