// Cuts the typeface down to Latin, kana and the other characters that the catalogues use.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

import * as en from '../src/i18n/en';
import * as ja from '../src/i18n/ja';

const SOURCE = 'node_modules/@expo-google-fonts/m-plus-1p';
const WEIGHTS = { Medium: '500Medium', Bold: '700Bold' };

const range = (first: number, last: number): string =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

const characters = [
  range(0x20, 0x7e),
  range(0xa0, 0xff),
  range(0x3041, 0x30ff),
  range(0xff10, 0xff19),
  '−–—’…→€￥一二三四五六七八九十百千壱弐参伍拾',
  JSON.stringify([en, ja]),
].join('');

async function main(): Promise<void> {
  for (const [name, weight] of Object.entries(WEIGHTS)) {
    const whole = await readFile(`${SOURCE}/${weight}/MPLUS1p_${weight}.ttf`);
    await writeFile(`assets/fonts/MPLUS1p-${name}.ttf`, await subsetFont(whole, characters));
  }
  await copyFile(`${SOURCE}/LICENSE_FONT`, 'assets/fonts/OFL.txt');
}

void main();
