import type { RodRuler } from '@/abacus';
import type { Picture } from '@/core/coach/lesson/pictures';
import { range } from '@/core/number/counts';
import { at, each } from '@/ui/art/svg';
import type { Palette } from '@/ui/theme/tokens';

import { productDigits } from './long-work';
import { flag, hop, label, plate, tile, type Piece, type Plate, type Tint } from './plate';

/** A picture's point, made again over the very rods that it is about. */
export function plateOverRods(
  picture: Picture,
  { width, height, pitch, middleOf }: RodRuler,
  palette: Palette,
): Plate | undefined {
  const side = Math.min(pitch - 4, height * 1.1);
  const over = (rod: number, text: string | number, tint: Tint): Piece =>
    tile(text, [middleOf(rod), height / 2 - 1, side, height - 4], tint, palette);
  const hops = (from: number, to: number): string => {
    const way = Math.sign(to - from);
    // The last hop lands beside the tile, and not on it.
    const xOf = (rod: number): number => middleOf(rod) + (rod === to ? (way * side) / 2 + way : 0);
    return each(range(1, Math.abs(to - from)), (nth) =>
      hop(
        xOf(from + way * (nth - 1)),
        xOf(from + way * nth),
        height - 4,
        height * 0.62,
        palette.accent,
      ),
    );
  };

  switch (picture.kind) {
    case 'start':
      return plate(
        width,
        height,
        ...range(0, picture.rod - 1).map((rod) =>
          label(rod + 1, middleOf(rod), height / 2 - 1, height * 0.62, 'accent'),
        ),
        label(
          picture.rod + 1,
          middleOf(picture.rod) + height * 0.4,
          height / 2 - 1,
          height * 0.7,
          'vermilion',
        ),
        at(middleOf(picture.rod), height - 1, flag(palette), height / 28),
      );
    case 'product':
    case 'tooBig': {
      const tint = picture.kind === 'product' ? 'amber' : 'vermilion';
      const digits = productDigits(picture);
      return plate(
        width,
        height,
        ...digits.map((digit, nth) => over(picture.rod + 1 - nth, digit, tint)),
      );
    }
    case 'placing':
      return plate(
        width,
        height,
        hops(picture.from, picture.rod),
        over(picture.rod, '?', 'accent'),
      );
    case 'guess':
      return plate(width, height, over(picture.rod, picture.digit, 'accent'));
    default:
      return undefined;
  }
}
