import { readFileSync, writeFileSync } from 'node:fs';

export const GENERATED = '<!-- Generated from the code by `npm run docs:grades`. -->';

export const table = (head, rows) =>
  [head, head.map(() => '---'), ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');

export const span = (min, max) => (min === max ? min : `${min}–${max}`);

/** A page under docs/ as it is stored. `npm run docs:grades` first stores `text` there. */
export function storedPage(name: string, text: string): string {
  const path = `${__dirname}/../docs/${name}`;
  if (process.env.npm_lifecycle_event === 'docs:grades') writeFileSync(path, text);
  return readFileSync(path, 'utf8');
}
