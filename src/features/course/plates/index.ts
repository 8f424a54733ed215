import type { Picture } from '@/core/coach/lesson/pictures';
import { writeNumber } from '@/core/number/digits';
import { FIGURE_EM, widthInFigures } from '@/ui/figures/fit-figures';
import type { Palette } from '@/ui/theme/tokens';

import { complement, loan } from './below-zero';
import { counters, groups } from './counters';
import { houses } from './house';
import { cards, eye } from './in-the-head';
import { guess, placing, product, start, tooBig } from './long-work';
import { label, plate, tile, type Plate } from './plate';
import { ones, point, rounding, written } from './point';

/** A picture of beads is the abacus's own to draw. */
export function plateOf(
  picture: Exclude<Picture, { kind: 'beads' }>,
  palette: Palette,
  isTall = false,
): Plate {
  switch (picture.kind) {
    case 'count':
      return counters(picture, palette);
    case 'pairs':
      return houses(picture, palette, isTall);
    case 'look':
      return eye(palette);
    case 'cards':
      return cards(picture, palette);
    case 'groups':
      return groups(picture, palette);
    case 'start':
      return start(picture, palette);
    case 'product':
      return product(picture, palette);
    case 'placing':
      return placing(picture, palette);
    case 'guess':
      return guess(picture, palette);
    case 'tooBig':
      return tooBig(picture, palette);
    case 'ones':
      return ones(picture, palette);
    case 'point':
      return point(picture, palette);
    case 'rounding':
      return rounding(picture, palette);
    case 'loan':
      return loan(picture, palette);
    case 'complement':
      return complement(picture, palette);
    case 'written':
      return written(picture, palette);
    case 'total': {
      const total = writeNumber(picture.value);
      const width = widthInFigures([total]) * FIGURE_EM * 50 + 26;
      return plate(
        width + 84,
        100,
        label('=', 26, 50, 50),
        tile(total, [58 + width / 2, 50, width, 68], 'amber', palette),
      );
    }
  }
}
