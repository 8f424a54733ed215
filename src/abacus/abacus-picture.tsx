import type { ReactElement } from 'react';

import { rodsOf } from '@/core/rods';
import { Drawing } from '@/ui/drawing';

import { stillAbacusSvg } from './art';
import { fitGeometry } from './geometry';

interface AbacusPictureProps {
  value: number;
  rodCount: number;
  width: number;
}

export function AbacusPicture({ value, rodCount, width }: AbacusPictureProps): ReactElement {
  const geometry = fitGeometry({ width, height: Infinity }, rodCount);
  return (
    <Drawing
      svg={stillAbacusSvg(geometry, rodsOf(value, rodCount))}
      width={width}
      height={geometry.height}
    />
  );
}
