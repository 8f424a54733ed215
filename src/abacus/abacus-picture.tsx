import { useContext, type ReactElement } from 'react';

import type { Decimal } from '@/core/number/decimal';
import { sorobanOf, wholeFrame } from '@/core/soroban/soroban';
import { Drawing, type DrawingProps } from '@/ui/art/drawing';
import type { Size } from '@/ui/layout/use-size';
import { SchemeContext } from '@/ui/theme/theme';
import type { Scheme } from '@/ui/theme/tokens';

import { stillAbacusSvg } from './art/frame';
import { fitGeometry } from './geometry';

/** In widths of a rod with its share of the frame. A picture is not stretched for fingers. */
const PICTURE_HEIGHT = 5.2;

const aspectRatioOf = (rodCount: number): number => (rodCount + 0.45) / PICTURE_HEIGHT;

/** The width of the largest picture that fits a box. */
export function pictureWidthIn({ width, height }: Size, rodCount: number): number {
  return Math.min(width, height * aspectRatioOf(rodCount));
}

export function abacusPictureSvg(
  value: Decimal,
  rodCount: number,
  width: number,
  scheme: Scheme = 'light',
): DrawingProps {
  const height = width / aspectRatioOf(rodCount);
  const frame = wholeFrame(rodCount);
  const geometry = fitGeometry({ width, height }, frame);
  return { svg: stillAbacusSvg(geometry, sorobanOf(value, frame).digits, scheme), width, height };
}

/** A still abacus, which brings none of the touch handling with it. */
export function AbacusPicture({
  value,
  rodCount,
  width,
}: {
  value: Decimal;
  rodCount: number;
  width: number;
}): ReactElement {
  return <Drawing {...abacusPictureSvg(value, rodCount, width, useContext(SchemeContext))} />;
}
