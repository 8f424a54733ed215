import type { Fade } from '@/core/session/item';

import type { AbacusController } from '../controller';
import type { Geometry } from '../geometry';

/** The moving part of the abacus, which each platform binds to its own touch and animation. */
export interface BeadFieldProps {
  controller: AbacusController;
  geometry: Geometry;
  locked: boolean;
  fade: Fade | undefined;
}

/** A bead's name in a test handle. */
export function beadName(bead: number): string {
  return String(bead || 'five');
}

export function beadOpacity(fade: Fade | undefined, isHeld: boolean): number {
  'worklet';
  if (fade === 'faint') return 0.45;
  return Number(fade === undefined || (fade === 'touch' && isHeld));
}
