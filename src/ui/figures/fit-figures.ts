import { sum } from '@/core/number/counts';

import type { Size } from '../layout/use-size';

/** The width of a digit or a sign in the bold typeface, in ems, with a little to spare. */
export const FIGURE_EM = 0.68;
export const LINE_EM = 1.2;
const GUTTER_EM = 1;
/** Kept for the rule under a list. */
const RULE_LINES = 0.25;
/** A list stays in one column, as on paper, until that would make it smaller than this. */
const COMFORTABLE_SIZE = 22;
/** So few terms in two columns would read as two problems. */
const SHORT_LIST = { terms: 5, comfortableSize: 17 };

/** How many digits wide the widest of some texts is. */
export function widthInFigures(texts: readonly string[]): number {
  const widthOf = (character: string): number => {
    if (' ,.'.includes(character)) return 0.5;
    if ('+−×÷'.includes(character)) return 1.25;
    return character > '¥' ? 1 / FIGURE_EM : 1;
  };
  return Math.max(0, ...texts.map((text) => sum([...text].map(widthOf))));
}

/** The largest type at which `lines` lines of `characters` characters fit the box. */
export function fitFigures(box: Size, lines: number, characters: number, maxSize: number): number {
  return Math.floor(
    Math.min(maxSize, box.height / (lines * LINE_EM), box.width / (characters * FIGURE_EM)),
  );
}

/** Lays a list out in as few columns as keep it readable. */
export function fitList(
  box: Size,
  terms: number,
  characters: number,
  maxSize: number,
): { rows: number; size: number } {
  const layouts = [1, 2, 3].map((columns) => {
    const rows = Math.ceil(terms / columns);
    const across = columns * (characters + GUTTER_EM / FIGURE_EM);
    return { rows, size: fitFigures(box, rows + RULE_LINES, across, maxSize) };
  });
  const comfortable = terms <= SHORT_LIST.terms ? SHORT_LIST.comfortableSize : COMFORTABLE_SIZE;
  return layouts.reduce((best, layout) =>
    best.size < comfortable && layout.size > best.size ? layout : best,
  );
}

/** The height of a list in type of this size, in as few columns as keep it within `mostRows`. */
export function listHeight(terms: number, mostRows: number, size: number): number {
  const rows = Math.ceil(terms / Math.ceil(terms / mostRows));
  return Math.ceil((rows + RULE_LINES) * LINE_EM * size) + 1;
}

export function inColumns<Line>(lines: readonly Line[], rows: number): Line[][] {
  return Array.from({ length: Math.ceil(lines.length / rows) }, (_, column) =>
    lines.slice(column * rows, (column + 1) * rows),
  );
}
