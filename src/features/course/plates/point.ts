import type { PictureOf } from '@/core/coach/lesson/pictures';
import { range } from '@/core/number/counts';
import { roundHalfUp, type Decimal } from '@/core/number/decimal';
import { digitAt, placesOf, writeNumber } from '@/core/number/digits';
import { at, dot, line, shape, slab } from '@/ui/art/svg';
import { FIGURE_EM, widthInFigures } from '@/ui/figures/fit-figures';
import type { Palette } from '@/ui/theme/tokens';

import { rodsMovedBy } from './long-work';
import { beside, label, moved, plate, tile, type Plate, type Tint } from './plate';

/** The mark of a quotient's ones, as it is on the beam. */
export function diamond(x: number, y: number, radius: number, { accent }: Palette): string {
  return shape(
    `M${x} ${y - radius}l${radius} ${radius}L${x} ${y + radius}l${-radius} ${-radius}Z`,
    accent,
  );
}

/** What each digit of the divisor counts, and the 1 that is always added for the diamond. */
export function ones({ divisor }: PictureOf<'ones'>, palette: Palette): Plate {
  const counted = (text: string, tint: Tint): Plate =>
    plate(38, 80, line('M19 43v1m0 6v1', 2.5, palette[tint]), label(text, 19, 68, 22, tint));
  const columns = [{ character: '÷', rods: 0 }, ...rodsMovedBy(divisor)].map(
    ({ character, rods }) => {
      const width = character === '.' ? 8 : 22;
      if (rods === 0) return plate(width, 80, label(character, width / 2, 19, 26, 'inkSoft'));
      const tint = rods > 0 ? 'accent' : 'vermilion';
      return plate(
        38,
        80,
        tile(character, [19, 19, 32, 36], tint, palette),
        counted(rods > 0 ? '+1' : '−1', tint),
      );
    },
  );
  const always = plate(50, 80, diamond(31, 19, 14, palette), moved(12, 0, counted('+1', 'accent')));
  return beside([...columns, always], 2);
}

/** A number as the rods hold it, one digit to a tile, with the point put in after the ones. */
function onRods(
  value: Decimal,
  palette: Palette,
  tintAt: (place: number) => Tint | undefined,
): Plate {
  const tiles = placesOf(value).flatMap((place) => {
    const [digit, tint] = [digitAt(value, place), tintAt(place)];
    const face = tint
      ? tile(digit, [17, 23, 32, 44], tint, palette)
      : label(digit, 17, 23, 28, 'inkSoft');
    const mark = plate(12, 46, dot(6, 38, 5, palette.vermilion));
    return [...(place === -1 ? [mark] : []), plate(34, 46, face)];
  });
  return beside(tiles, 2);
}

export function point({ value }: PictureOf<'point'>, palette: Palette): Plate {
  const digits = onRods(value, palette, (place) => (place === 0 ? 'accent' : 'amber'));
  return plate(digits.width, 90, moved(0, 22, digits));
}

const SCALE_CELL = 19;

/** The first digit that is not kept, on a scale whose upper half rounds up. */
export function rounding(
  { value, places, isAsked }: PictureOf<'rounding'>,
  palette: Palette,
): Plate {
  const next = digitAt(value, -places - 1);
  const digits = onRods(value, palette, (place) =>
    place >= -places ? 'amber' : place === -places - 1 ? 'vermilion' : undefined,
  );
  const width = Math.max(digits.width, 12 * SCALE_CELL + 4);
  const middle = width / 2;
  const xOf = (digit: number): number => middle + (digit - 4.5) * SCALE_CELL + (digit < 5 ? -2 : 2);
  return plate(
    width,
    128,
    moved(middle - digits.width / 2, 0, digits),
    slab([middle - 2 - 6 * SCALE_CELL, 56, 6 * SCALE_CELL, 26], 6, palette.accentWash),
    slab([middle + 2, 56, 6 * SCALE_CELL, 26], 6, palette.pineWash),
    line(`M${xOf(-1)} 62v14m-5-5l5 5 5-5`, 2.5, palette.accent),
    line(`M${xOf(10)} 76v-14m-5 5l5-5 5 5`, 2.5, palette.pine),
    ...range(0, 9).map((digit) =>
      digit === next
        ? tile(digit, [xOf(digit), 69, SCALE_CELL + 1, 30], 'vermilion', palette)
        : label(digit, xOf(digit), 69, 17, digit < 5 ? 'accent' : 'pine'),
    ),
    label(`≈ ${isAsked ? '?' : writeNumber(roundHalfUp(value, places))}`, middle, 108, 32),
  );
}

export function written({ right, wrong }: PictureOf<'written'>, palette: Palette): Plate {
  const width = widthInFigures([right, wrong]) * FIGURE_EM * 34 + 20;
  return plate(
    width + 40,
    100,
    tile(right, [width / 2 + 1, 24, width, 46], 'pine', palette),
    at(width + 24, 24, line('M-8 0l6 6 10-13', 4, palette.pine)),
    label(wrong, width / 2 + 1, 78, 32, 'inkSoft'),
    at(width + 24, 78, line('M-7-7L7 7M7-7L-7 7', 4, palette.ink)),
  );
}
