import type { PictureOf } from '@/core/coach/lesson/pictures';
import { range } from '@/core/number/counts';
import { minus, shift } from '@/core/number/decimal';
import { digitAt } from '@/core/number/digits';
import { line } from '@/ui/art/svg';
import type { Palette } from '@/ui/theme/tokens';

import { beside, label, plate, tile, type Plate } from './plate';

/** The 1 comes down in front of the total, or goes up and away again. */
export function loan({ sign, total, rod }: PictureOf<'loan'>, palette: Palette): Plate {
  const arrow = sign === '+' ? 'M18 4v26m-8-8l8 8 8-8' : 'M18 30V4m-8 8l8-8 8 8';
  const box = [18, 62, 34, 46] as const;
  const one = plate(
    40,
    88,
    line(arrow, 3.5, palette.vermilion),
    tile(1, box, 'vermilion', palette),
  );
  const rest = range(1, rod).map((nth) =>
    plate(36, 88, tile(digitAt(total, rod - nth), box, 'amber', palette)),
  );
  return beside([one, ...rest], 2);
}

/** Each rod from the left, and the `whole` that it is made up to: 9, then 10, and then 0 for zeros. */
export function complementColumns({
  beads,
  rod: loanRod,
}: PictureOf<'complement'>): { rod: number; digit: number; whole: number }[] {
  const missing = minus(shift(1, loanRod), beads);
  return range(0, loanRod - 1)
    .reverse()
    .map((rod) => {
      const digit = digitAt(beads, rod);
      return { rod, digit, whole: digit + digitAt(missing, rod) };
    });
}

/** The beads, what is missing from each rod, and under a line what the two make. */
export function complement(picture: PictureOf<'complement'>, palette: Palette): Plate {
  const columns = complementColumns(picture).map(({ digit, whole }) =>
    plate(
      40,
      118,
      tile(digit, [20, 20, 34, 38], 'amber', palette),
      tile(picture.isAsked ? '?' : whole - digit, [20, 63, 34, 38], 'vermilion', palette),
      line('M3 89h34', 2, palette.ink),
      label(whole, 20, 105, 24, whole === 10 ? 'pine' : 'accent'),
    ),
  );
  return beside([plate(24, 118, label('−', 12, 63, 32, 'vermilion')), ...columns], 2);
}
