import type { ReactElement } from 'react';

import { rodsOf } from '@/core/soroban/rods';
import { Drawing, type DrawingProps } from '@/ui/art/drawing';

import { stillAbacusSvg } from './art';
import { fitGeometry } from './geometry';

export function abacusPictureSvg(value: number, rodCount: number, width: number): DrawingProps {
  const geometry = fitGeometry({ width, height: Infinity }, rodCount);
  return { svg: stillAbacusSvg(geometry, rodsOf(value, rodCount)), width, height: geometry.height };
}

/** A still abacus, which brings none of the touch handling with it. */
export function AbacusPicture({
  value,
  rodCount,
  width,
}: {
  value: number;
  rodCount: number;
  width: number;
}): ReactElement {
  return <Drawing {...abacusPictureSvg(value, rodCount, width)} />;
}
