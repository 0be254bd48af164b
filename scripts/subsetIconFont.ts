/*
 * Writes the icon font and glyph map that the app ships: the MaterialCommunityIcons glyphs whose
 * names appear as string literals in src/ or dev/. The whole font would add 1.3 MB.
 */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

const ICON_SET_DIRECTORY = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

const allGlyphs: Record<string, number> = JSON.parse(
  readFileSync(`${ICON_SET_DIRECTORY}/glyphmaps/MaterialCommunityIcons.json`, 'utf8'),
);

const stringLiterals = new Set(
  ['src', 'dev']
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((file) =>
        path.join(directory, file),
      ),
    )
    .filter((file) => /\.tsx?$/.test(file) && !/\.test\.|generated/.test(file))
    .flatMap((file) => readFileSync(file, 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g) ?? []),
);

async function writeIconFont() {
  const glyphs = Object.entries(allGlyphs).filter(([name]) => stringLiterals.has(name));
  const font = await subsetFont(
    readFileSync(`${ICON_SET_DIRECTORY}/Fonts/MaterialCommunityIcons.ttf`),
    String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint)),
    { targetFormat: 'sfnt' },
  );
  writeFileSync('assets/fonts/Icons.ttf', font);
  writeFileSync(
    'src/constants/iconGlyphs.json',
    `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`,
  );
}

void writeIconFont();
