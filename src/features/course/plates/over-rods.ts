import type { RodRuler } from '@/abacus';
import type { Picture } from '@/core/coach/lesson/pictures';
import { range } from '@/core/number/counts';
import { decimal } from '@/core/number/decimal';
import { digitAt, writeNumber } from '@/core/number/digits';
import { at, dot, each } from '@/ui/art/svg';
import type { Palette } from '@/ui/theme/tokens';

import { complementColumns } from './below-zero';
import { productDigits } from './long-work';
import { flag, hop, label, plate, tile, type Piece, type Plate, type Tint } from './plate';
import { diamond } from './point';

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
  const countOf = (rod: number): string => writeNumber(decimal(rod + 1));
  const pointAfter = (rod: number): string =>
    dot(middleOf(rod) + pitch / 2, height * 0.68, height * 0.2, palette.vermilion);

  switch (picture.kind) {
    case 'start':
      return plate(
        width,
        height,
        ...(picture.rod < 0 ? range(picture.rod + 1, 0) : range(0, picture.rod - 1)).map((rod) =>
          label(countOf(rod), middleOf(rod), height / 2 - 1, height * 0.62, 'accent'),
        ),
        label(
          countOf(picture.rod),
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
    case 'ones':
      return plate(
        width,
        height,
        hops(0, picture.rod),
        diamond(middleOf(picture.rod), height / 2, height * 0.4, palette),
      );
    case 'point':
      return plate(width, height, pointAfter(picture.onesRod));
    case 'rounding': {
      const { value, onesRod, places } = picture;
      const next = over(onesRod - places - 1, digitAt(value, -places - 1), 'vermilion');
      return plate(width, height, next, pointAfter(onesRod));
    }
    case 'loan':
      return plate(width, height, over(picture.rod, 1, 'vermilion'));
    case 'complement':
      return plate(
        width,
        height,
        ...complementColumns(picture).map(({ rod, digit, whole }) =>
          over(rod, picture.isAsked ? '?' : whole - digit, 'vermilion'),
        ),
      );
    default:
      return undefined;
  }
}
