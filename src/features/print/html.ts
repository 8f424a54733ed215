import { currentLanguage } from '@/i18n';
import type { Printout } from '@/platform/printer';

/** In points. */
export const PAPERS = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
} as const;
export type Paper = keyof typeof PAPERS;

export class Markup {
  constructor(readonly text: string) {}
}

type Insert = string | number | Markup | readonly Markup[];

function written(insert: Insert = ''): string {
  if (insert instanceof Markup) return insert.text;
  if (typeof insert === 'object') return insert.map(written).join('');
  return String(insert).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template whose inserts are escaped, so a name can only ever be text. */
export function markup(strings: TemplateStringsArray, ...inserts: Insert[]): Markup {
  return new Markup(strings.map((string, index) => string + written(inserts[index])).join(''));
}

/**
 * Each part is a list of pages, and starts on a new sheet even from a two-sided printer, which is
 * what iOS asks for. So answers that are a part of their own are never on the back of a paper.
 *
 * The body is as wide as the paper, because WebKit prints a CSS point 7% too large unless it has
 * to shrink the page to fit.
 */
export function printoutOf(
  paper: Paper,
  title: string,
  style: Markup,
  parts: readonly (readonly Markup[])[],
): Printout {
  const pages = parts.flatMap((part, index) =>
    part.length % 2 === 1 && index < parts.length - 1 ? [...part, markup``] : part,
  );
  const { text } =
    markup`<!doctype html><html lang="${currentLanguage()}"><meta charset="utf-8"><title>${title}</title><style>
    @page { size: ${paper}; margin: 0 }
    * { box-sizing: border-box; margin: 0; print-color-adjust: exact; -webkit-print-color-adjust: exact }
    body { width: ${PAPERS[paper].width}pt; color: #2A1F1A; font: 11pt "Hiragino Sans", "Noto Sans CJK JP", Helvetica, Arial, sans-serif; font-variant-numeric: tabular-nums }
    section { padding: 13mm 14mm; break-inside: avoid }
    section + section { break-before: page }
    ${style}
  </style>${pages.map((page) => markup`<section>${page}</section>`)}</html>`;
  return { html: text, ...PAPERS[paper] };
}
