import { at, dot, each, faint, outlined, PAINT, shape } from './svg';

/** A bead's lit top, its underside and its edge. */
const BEAD_PAINTS = {
  kaki: ['#EC9433', '#B85512', '#74300A'],
  boxwood: ['#FAEBC6', '#E0C289', '#A08253'],
  gold: [PAINT.gold, '#E39A2E', '#925711'],
  indigo: ['#5579BF', '#2C4C8A', '#152A52'],
  pine: ['#4C9A8F', PAINT.pine, '#174744'],
} as const;
export type BeadPaint = keyof typeof BEAD_PAINTS;

const BEAD =
  'M-13-29H13Q15-29 17-27L46-4Q50 0 46 4L17 27Q15 29 13 29H-13Q-15 29-17 27L-46 4Q-50 0-46-4L-17-27Q-15-29-13-29Z';

/** A soroban bead centred on a point. One that an animal carries is inked like the animal. */
export function bead(
  x: number,
  y: number,
  width: number,
  paint: BeadPaint,
  isInked = false,
): string {
  const [top, under, edge] = BEAD_PAINTS[paint];
  const rim = shape(BEAD, 'none');
  const parts = [
    shape(BEAD, under),
    shape('M-48 0L-46-4-16-29H16L46-4 48 0Z', top),
    faint(0.25, shape('M-9-29H-1L-5 0H-23Z', PAINT.cream)),
    faint(0.18, shape('M7-29H16L48 0 16 29H7L28 0Z', edge)),
    isInked ? outlined(rim, Math.round(270 / width)) : outlined(rim, Math.ceil(80 / width), edge),
  ];
  return at(x, y, parts.join(''), width / 100);
}

/** A part five times around the origin, as petals are. */
export function fivefold(part: string): string {
  return each([0, 72, 144, 216, 288], (turn) => at(0, 0, part, 1, turn));
}

/** A plum blossom, 20 across at scale 1. */
export function flower(x: number, y: number, scale: number, petals: string, heart: string): string {
  const bloom = fivefold(dot(0, -5.7, 4.2, petals)) + dot(0, 0, 4, petals) + dot(0, 0, 2.3, heart);
  return at(x, y, bloom, scale);
}

export function sparkle(x: number, y: number, scale: number, fill: string): string {
  return at(x, y, shape('M0-10Q2-2 10 0Q2 2 0 10Q-2 2-10 0Q-2-2 0-10Z', fill), scale);
}

/** One crest of seigaiha, the pattern of overlapping waves. */
export function crest(x: number, y: number, radius: number, fill: string, foam: string): string {
  return outlined(dot(x, y, radius, fill) + dot(x, y, radius / 2, fill), radius / 8, foam);
}
