import { at, dot, each, line, outlined, PAINT, shape, slab, svgOf, type Box } from '@/ui/art/svg';

const SKIN = '#FBD9B9';
const CREASE = '#DDA683';
const INK_WIDTH = 2.4;
const FINGER_WIDTH = 19;

/** A right hand from above, pointing up. Each pose is then turned so that its arm is at the lower right. */
interface HandPose {
  /** The centre lines of the two fingers that work. */
  readonly index: string;
  readonly thumb: string;
  /** The tips that touch a bead, and the way that each points. */
  readonly nails: readonly (readonly [x: number, y: number, turn: number])[];
  readonly turn: number;
}

const POSES = {
  index: { index: 'M0 60V8', thumb: 'M-2 80Q-18 68-21 50', nails: [[0, 8, 0]], turn: -30 },
  thumb: { index: 'M0 60V41', thumb: 'M-1 81Q-25 66-35 27', nails: [[-35, 27, -14]], turn: -18 },
  pinch: {
    index: 'M0 60Q12 16 8-17',
    thumb: 'M0 80Q-36 92-66 81Q-20 86 0 58',
    nails: [
      [8, -17, -8],
      [-66, 81, -72],
    ],
    turn: -37,
  },
  pinched: {
    index: 'M0 60Q18 2-5-1',
    thumb: 'M0 80Q-40 94-55 65Q-30 92 0 58',
    nails: [
      [-5, -1, -70],
      [-55, 65, -26],
    ],
    turn: -37,
  },
} as const satisfies Record<string, HandPose>;

type HandShape = keyof typeof POSES;

export const HAND_SHAPES = Object.keys(POSES) as HandShape[];

/** From the finger's tip to the thumb's in an open pinch. */
export const PINCH_SPAN = 123;
/** The point that touches the bead is at 0, 0. In a pinch it lies between the two tips. */
export const HAND_BOX: Box = [-25, -75, 165, 225];

const PALM =
  'M-9 62 0 50H10C10 33 22 34 22.5 46C23 37 35.5 38 35.5 50C36 42 48 43 48 53V62C48 74 43 85 33 92V104H-9Z';
const KNUCKLES = 'M10.7 40V55M22.5 44V56M35.5 48V58';
const SLEEVE_DOTS = [
  [-6, 114],
  [12, 114],
  [30, 114],
  [-15, 127],
  [3, 127],
  [21, 127],
  [39, 127],
] as const;

/** It fades out, so that the arm needs no end. */
const SLEEVE = [
  `<defs><linearGradient id="sleeve" x1="0" y1="0" x2="0" y2="1"><stop offset=".45" stop-color="${PAINT.lacquer}"/><stop offset="1" stop-color="${PAINT.lacquer}" stop-opacity="0"/></linearGradient></defs>`,
  shape('M-16 100H40Q50 120 52 160H-28Q-26 120-16 100Z', 'url(#sleeve)'),
  each(SLEEVE_DOTS, ([x, y]) => dot(x, y, 2.6, PAINT.cream)),
  outlined(slab([-18, 95, 60, 12], 6, PAINT.cream), INK_WIDTH),
].join('');

const NAIL = outlined(slab([-5.5, -6, 11, 12], 5, '#FFF1E4'), 1.2, CREASE);

export function handSvg(name: HandShape): string {
  const { index, thumb, nails, turn }: HandPose = POSES[name];
  // The whole hand is drawn fat in ink and then in skin, which leaves one outline around it.
  const silhouette = (color: string, margin: number): string =>
    outlined(shape(PALM, color), 2 * margin, color) +
    line(index + thumb, FINGER_WIDTH + 2 * margin, color);
  const hand = [
    silhouette(PAINT.ink, INK_WIDTH),
    silhouette(SKIN, 0),
    line(KNUCKLES, 2),
    each(nails, ([x, y, nailTurn]) => at(x, y, NAIL, 1, nailTurn)),
    SLEEVE,
  ].join('');
  const middle = (axis: 0 | 1): number =>
    nails.reduce((total, nail) => total + nail[axis], 0) / nails.length;
  return svgOf(HAND_BOX, at(0, 0, at(-middle(0), -middle(1), hand), 1, turn));
}
