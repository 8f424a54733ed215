import type { Decimal } from '@/core/number/decimal';
import { digitCount } from '@/core/number/digits';
import { fitFigures } from '@/ui/figures/fit-figures';
import type { Size } from '@/ui/layout/use-size';

/** WCAG 2.3.1: more than three flashes a second are safe only in a small area. */
const SAFE_INTERVAL_MS = 334;
const SAFE_SIDE = 146;
/** A term is taken in at a glance only while it is well inside the stage. */
const STAGE_SHARE = 0.7;
const LARGEST_SIZE = 240;

/** One type size for all the terms of a flash. */
export function termSize(stage: Size, terms: readonly Decimal[], intervalMs: number): number {
  const limit = intervalMs < SAFE_INTERVAL_MS ? SAFE_SIDE : Infinity;
  const box = {
    width: Math.min(stage.width * STAGE_SHARE, limit),
    height: Math.min(stage.height * STAGE_SHARE, limit),
  };
  return fitFigures(box, 1, Math.max(2, ...terms.map(digitCount)), LARGEST_SIZE);
}
