import type { PictureOf } from '@/core/coach/lesson/pictures';
import { range } from '@/core/number/counts';
import { sparkle } from '@/ui/art/motifs';
import { dot, outlined, PAINT, shape, slab } from '@/ui/art/svg';
import type { Palette } from '@/ui/theme/tokens';

import { beside, label, plate, type Plate } from './plate';

export function eye({ accent }: Palette): Plate {
  return plate(
    120,
    70,
    outlined(shape('M14 38Q56-4 98 38Q56 80 14 38Z', PAINT.cream), 4, accent),
    dot(56, 42, 15, PAINT.indigo) + dot(51, 37, 4, PAINT.cream),
    sparkle(104, 14, 1.1, PAINT.kaki),
  );
}

export function cards({ count }: PictureOf<'cards'>, { primary }: Palette): Plate {
  const card = plate(44, 60, slab([0, 0, 44, 60], 8, primary), sparkle(22, 30, 1.2, PAINT.gold));
  const plus = plate(26, 60, label('+', 13, 30, 28));
  return beside(
    range(1, count).flatMap((nth) => (nth === 1 ? [card] : [plus, card])),
    4,
  );
}
