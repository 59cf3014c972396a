/** Writes the Latin subset of each Inter weight. Other scripts fall back to the system font. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

import { fonts } from '@/constants/theme';

const SOURCE_DIRECTORY = path.dirname(require.resolve('@expo-google-fonts/inter/package.json'));
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/generated/fonts');

const CODE_POINT_RANGES = {
  latin: [0x20, 0x17f],
  romanian: [0x218, 0x21b],
  punctuation: [0x2000, 0x2044],
  // Stores format prices in the user's currency.
  currencies: [0x20a0, 0x20c0],
  arrows: [0x2190, 0x2195],
  minus: [0x2212, 0x2212],
};
const SUBSET_OPTIONS = {
  // The layout features that are on by default, and tabular numerals.
  keepFeatures: ['calt', 'ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk', 'tnum'],
  // The licence's description and URL, which the OFL requires a copy to keep.
  preserveNameIds: [13, 14],
};

async function writeFontSubsets(): Promise<void> {
  const characters = Object.values(CODE_POINT_RANGES)
    .flatMap(([first, last]) =>
      Array.from({ length: last - first + 1 }, (_, index) => first + index),
    )
    .map((codePoint) => String.fromCodePoint(codePoint))
    .join('');
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const family of Object.values(fonts)) {
    const fileName = `${family}.ttf`;
    const source = readFileSync(
      path.join(SOURCE_DIRECTORY, family.replace('Inter_', ''), fileName),
    );
    const subset = await subsetFont(source, characters, SUBSET_OPTIONS);
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), subset);
  }
}

void writeFontSubsets();
