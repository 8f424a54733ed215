import type { PictureOf } from '@/core/coach/lesson/pictures';
import { range } from '@/core/number/counts';
import type { Decimal } from '@/core/number/decimal';
import { bead } from '@/ui/art/motifs';
import { at, each, line, PAINT, slab } from '@/ui/art/svg';
import type { Palette } from '@/ui/theme/tokens';

import { beside, flag, hop, label, layered, plate, tile, type Piece, type Plate } from './plate';

const WIDTH = 176;

/** A short rod with one bead, centred on a point. */
function stub(x: number, y: number, isCounted: boolean): string {
  return (
    line(`M${x} ${y - 14}v28`, 3, PAINT.bamboo) + bead(x, y, 30, isCounted ? 'kaki' : 'boxwood')
  );
}

/** A whole digit moves the start one rod left, and a zero just after the point one rod right. */
export function rodsMovedBy(factor: Decimal): { character: string; rods: number }[] {
  const whole = factor.startsWith('0') ? 0 : factor.replace(/\..*/, '').length;
  const zeros = /^0\.0+/.exec(factor)?.[0].length ?? 0;
  return [...factor].map((character, index) => ({
    character,
    rods: Number(index < whole) - Number(index >= 2 && index < zeros),
  }));
}

/** Each digit of the two factors takes a rod, counted from the right. The last has the flag. */
export function start({ factors }: PictureOf<'start'>, palette: Palette): Plate {
  const [left = [], right = []] = factors.map(rodsMovedBy);
  const written = [...left, { character: '×', rods: 0 }, ...right];
  const goesBack = written.some(({ rods }) => rods < 0);
  const columns = written.map(({ character, rods }, index) => {
    const width = character === '.' ? 8 : 22;
    if (rods === 0) return plate(width, 112, label(character, width / 2, 19, 26, 'inkSoft'));
    const tint = rods > 0 ? 'accent' : 'vermilion';
    const nth = written.slice(index).filter((one) => one.rods === rods).length;
    const isFirst = !goesBack && written.findIndex((one) => one.rods > 0) === index;
    return plate(
      38,
      112,
      tile(character, [19, 19, 32, 36], tint, palette),
      isFirst ? at(19, 66, flag(palette)) : line('M19 43v1m0 6v1', 2.5, palette[tint]),
      stub(19, 74, isFirst),
      label(rods > 0 ? nth : '−1', 19, 101, 19, isFirst ? 'vermilion' : tint),
    );
  });
  return beside(columns, 2);
}

/** The two digits that a table product always has. */
export function productDigits({ left, right }: { left: number; right: number }): number[] {
  return [Math.floor((left * right) / 10), (left * right) % 10];
}

export function product(picture: PictureOf<'product'>, palette: Palette): Plate {
  const { left, right, sign } = picture;
  return plate(
    132,
    96,
    label(`${left} × ${right}`, 78, 20, 32, 'accent'),
    label(sign, 16, 70, 32, 'amber'),
    ...productDigits(picture).map((digit, index) =>
      tile(digit, [56 + 44 * index, 70, 40, 48], 'amber', palette),
    ),
  );
}

export function guess({ into, by, digit }: PictureOf<'guess'>, palette: Palette): Plate {
  return plate(
    132,
    108,
    label(`${into} ÷ ${by}`, 66, 18, 30),
    line('M66 38v14m-6-6l6 6 6-6', 2.5, palette.accent),
    tile(digit, [66, 82, 40, 48], 'accent', palette),
  );
}

/** What the beads have over what is wanted of them, to one scale. What sticks out is red. */
function bars(have: number, want: number, top: number, palette: Palette): Piece {
  const [left, most] = [40, Math.max(have, want)];
  const unit = Math.min(18, 108 / most);
  const bar = (from: number, to: number, y: number, color: string): string =>
    unit < 3
      ? slab([left + from * unit, y, (to - from) * unit, 18], 3, color)
      : each(range(from, to - 1), (cell) =>
          slab([left + cell * unit, y, unit - 1.2, 18], 2, color),
        );
  const fits = want <= have;
  return layered(
    label(have, 19, top + 9, have > 99 ? 18 : 24, 'amber'),
    bar(0, have, top, PAINT.kaki),
    label(want, 19, top + 35, want > 99 ? 18 : 24, fits ? 'accent' : 'vermilion'),
    bar(0, Math.min(have, want), top + 26, palette.accent),
    bar(have, most, top + 26, palette.vermilion),
    line(`M${left + have * unit - 0.6} ${top - 2}v48`, 1.5, palette.ink),
    at(
      164,
      top + 35,
      fits ? line('M-8 0l6 6 10-13', 4, palette.pine) : line('M-7-7L7 7M7-7L-7 7', 4, palette.ink),
    ),
  );
}

export function placing(
  { head, divisor, from, rod }: PictureOf<'placing'>,
  palette: Palette,
): Plate {
  const xOf = (hops: number): number => 140 - 48 * hops;
  const hops = rod - from;
  return plate(
    WIDTH,
    112,
    bars(head, divisor, 6, palette),
    each(range(0, 2), (nth) => (nth === hops ? '' : stub(xOf(nth), 96, nth === 0))),
    each(range(1, hops), (nth) => hop(xOf(nth - 1), xOf(nth), 77, 17, palette.accent)),
    tile('?', [xOf(hops), 96, 30, 29], 'accent', palette),
  );
}

export function tooBig({ left, right, have }: PictureOf<'tooBig'>, palette: Palette): Plate {
  return plate(
    WIDTH,
    118,
    bars(have, left * right, 6, palette),
    label(`${left} × ${right}`, 94, 64, 20, 'vermilion'),
    tile(left, [52, 99, 32, 34], 'vermilion', palette),
    line('M78 99h30m-7-7l7 7-7 7', 3, palette.ink),
    tile(left - 1, [134, 99, 32, 34], 'accent', palette),
  );
}
