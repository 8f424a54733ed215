import { range } from '@/core/number/counts';
import { keyOf, type Stone } from '@/core/planners/course/stones';
import type { Stage } from '@/core/syllabus/course/stages';

// The path is cut across into bands, so that only those near the child need be drawn.
// All lengths here are in the drawing's units.

export const LAND_WIDTH = 360;
/** The road swings between this far from either edge. */
const VERGE = 76;
const STONES_ABREAST = 3;
const HEIGHTS = { stones: 124, sign: 108, river: 196, gate: 164, pond: 172 };
/** For the companion, who stands on a stone. */
const HEADROOM = 70;
/** Work in the head goes on beside the path. Its pond lies before this stage. */
const AFTER_POND: Stage = 'five';

export interface Spot {
  readonly stone: Stone;
  readonly x: number;
  readonly y: number;
}

export interface Band {
  readonly key: string;
  readonly kind: keyof typeof HEIGHTS;
  /** The stage that begins here. */
  readonly stage?: Stage;
  readonly height: number;
  /** Where the road comes in at the foot, and where it goes out at the top. */
  readonly from: number;
  readonly to: number;
  readonly spots: readonly Spot[];
}

/** The four points of the road's curve across a band. It runs straight on above them. */
export function bendOf({ from, to, height }: Omit<Band, 'spots'>): [number, number][] {
  const rise = Math.min(height, HEIGHTS.stones);
  return [
    [from, height],
    [from, height - 0.72 * rise],
    [to, height - 0.28 * rise],
    [to, height - rise],
  ];
}

/** The middle of the land that a straight road leaves open. */
export function openSide({ from }: Pick<Band, 'from'>): number {
  return LAND_WIDTH / 2 + (from === VERGE ? 58 : -58);
}

function placeOf(band: Omit<Band, 'spots'>, nth: number, count: number): [number, number] {
  if (band.kind === 'gate') return [band.from, band.height - 26];
  if (band.kind === 'pond')
    return [openSide(band) + (nth % 2 ? 46 : -46), band.height - (nth < 2 ? 50 : 112)];
  const along = 0.5 + (nth - (count - 1) / 2) * (count === STONES_ABREAST ? 0.33 : 0.38);
  const weights = range(0, 3).map((k) => (k % 3 ? 3 : 1) * along ** k * (1 - along) ** (3 - k));
  return bendOf(band).reduce(
    ([x, y], point, k) => [x + (weights[k] ?? 0) * point[0], y + (weights[k] ?? 0) * point[1]],
    [0, 0],
  );
}

/** From the first stone upwards. `beside` are the stones that are not on the road. */
export function bandsOf(stones: readonly Stone[], beside: readonly Stone[]): Band[] {
  const bands: Band[] = [];
  let run: Stone[] = [];

  function add(kind: Band['kind'], own: readonly Stone[], stage?: Stage): void {
    const from = bands.at(-1)?.to ?? VERGE;
    const isRow = kind === 'stones';
    const band = {
      key: stage ?? own.map(keyOf).join(),
      kind,
      stage,
      height: HEIGHTS[kind] + (isRow && own.some(({ isHere }) => isHere) ? HEADROOM : 0),
      from,
      to: isRow ? LAND_WIDTH - from : from,
    };
    const spots = own.map((stone, nth) => {
      const [x, y] = placeOf(band, nth, own.length);
      return { stone, x, y };
    });
    bands.push({ ...band, spots });
  }

  function endRun(): void {
    for (let rows = Math.ceil(run.length / STONES_ABREAST); rows > 0; rows--)
      add('stones', run.splice(0, Math.ceil(run.length / rows)));
  }

  for (const stone of stones) {
    if (stone.kind === 'gate') {
      endRun();
      add('gate', [stone]);
      continue;
    }
    const { stage } = stone.unit;
    const begun = bands.flatMap((band) => band.stage ?? []);
    if (!begun.includes(stage)) {
      endRun();
      if (stage === AFTER_POND) add('pond', beside);
      add(begun.length % 2 ? 'river' : 'sign', [], stage);
    }
    run = [...run, stone];
  }
  return bands;
}
