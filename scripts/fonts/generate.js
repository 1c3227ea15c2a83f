// Writes Latin subsets of the three Inter weights to assets/fonts/.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const SOURCE_DIRECTORY = 'node_modules/@expo-google-fonts/inter';
const OUTPUT_DIRECTORY = 'assets/fonts';

const SOURCE_WEIGHT_BY_FONT_NAME = {
  'Inter-Regular': '400Regular',
  'Inter-SemiBold': '600SemiBold',
  'Inter-Bold': '700Bold',
};

// The system font draws any character outside these ranges.
const CODE_POINT_RANGES = [
  [0x0020, 0x017f], // Basic Latin, Latin-1 Supplement, Latin Extended-A
  [0x2009, 0x2033], // Spaces, dashes, quotation marks, primes
  [0x20a0, 0x20bf], // Currency symbols
  [0x2153, 0x2154], // Thirds
  [0x2190, 0x2193], // Arrows
  [0x2212, 0x2212], // Minus sign
];

const characters = CODE_POINT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
).join('');

for (const [fontName, weight] of Object.entries(SOURCE_WEIGHT_BY_FONT_NAME)) {
  const source = await readFile(`${SOURCE_DIRECTORY}/${weight}/Inter_${weight}.ttf`);
  const subset = await subsetFont(source, characters, {
    targetFormat: 'truetype',
    keepFeatures: ['calt', 'kern', 'tnum'],
  });
  await writeFile(`${OUTPUT_DIRECTORY}/${fontName}.ttf`, subset);
}
await copyFile(`${SOURCE_DIRECTORY}/LICENSE_FONT`, `${OUTPUT_DIRECTORY}/LICENSE.txt`);
