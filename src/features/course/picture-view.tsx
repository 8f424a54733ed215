import type { ReactElement } from 'react';

import { AbacusPicture, pictureWidthIn } from '@/abacus/abacus-picture';
import type { Picture } from '@/core/coach/lesson/pictures';
import { digitCount } from '@/core/number/digits';
import { useBySize } from '@/ui/layout/use-layout';
import type { Size } from '@/ui/layout/use-size';
import { usePalette } from '@/ui/theme/theme';

import { plateOf } from './plates';
import { PlateView } from './plates/plate-view';

const FEWEST_RODS = 3;

export function PictureView({ picture, box }: { picture: Picture; box: Size }): ReactElement {
  const palette = usePalette();
  const mostScale = useBySize({ short: 1.6, phone: 2, tablet: 3 });
  if (picture.kind !== 'beads')
    return (
      <PlateView
        plate={plateOf(picture, palette, box.height > 0.9 * box.width)}
        box={box}
        mostScale={mostScale}
      />
    );
  const rodCount = Math.max(FEWEST_RODS, digitCount(picture.value));
  return (
    <AbacusPicture
      value={picture.value}
      rodCount={rodCount}
      width={pictureWidthIn(box, rodCount)}
    />
  );
}
