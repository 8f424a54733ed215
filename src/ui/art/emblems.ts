import type { Mode } from '@/core/syllabus/grades';

import type { ColorName, Palette } from '../theme/tokens';
import { animalHead, type Animal } from './animals';
import { bead, type BeadPaint } from './motifs';
import {
  at,
  dot,
  each,
  faint,
  line,
  mirrored,
  outlined,
  oval,
  PAINT,
  shape,
  slab,
  svgOf,
} from './svg';

const { cream, indigo, lacquer, kaki, wood, bamboo } = PAINT;

const thought = (color: string): string =>
  outlined(
    shape('M-17 15C-32 15-33-5-20-7C-21-21-3-26 3-17C12-25 26-17 23-6C35-2 31 15 18 15Z', cream),
    2.8,
    color,
  );

/** One small rod that shows a digit. */
function rod(digit: number, x: number): string {
  const ones = each([0, 1, 2, 3], (index) =>
    index < digit % 5
      ? bead(x, 7.5 * index - 6, 15, 'kaki')
      : bead(x, 7.5 * index - 1, 15, 'boxwood'),
  );
  const five = digit < 5 ? bead(x, -22, 15, 'boxwood') : bead(x, -17, 15, 'kaki');
  return line(`M${x}-25V25`, 1.4, bamboo) + five + ones;
}

const subject = (paint: BeadPaint, sign: string): string =>
  bead(0, 0, 59, paint) + line(sign, 3.4, cream);

interface Design {
  /** The ground that it is drawn for. */
  readonly wash: ColorName;
  /** It is 60 tall and centred on the origin. */
  readonly width: 60 | 100;
  draw(palette: Palette, animal: Animal): string;
}

export const EMBLEMS = {
  abacus: {
    wash: 'amberWash',
    width: 100,
    draw: () =>
      slab([-37, -30, 74, 60], 7, '#7A4820') +
      slab([-33, -26, 66, 52], 3, cream) +
      slab([-33, -13, 66, 3], 0, wood) +
      each([1, 7, 3, 5], (digit, index) => rod(digit, 16 * index - 24)),
  },
  mental: {
    wash: 'pineWash',
    width: 100,
    draw: ({ pine }, animal) =>
      at(22, -9, thought(pine), 0.85) +
      bead(23, -11, 24, 'pine') +
      outlined(dot(9, 12, 3, cream), 1.7, pine) +
      at(-50, -24, animalHead(animal, 'thinking'), 0.54),
  },
  flash: {
    wash: 'accentWash',
    width: 100,
    draw: ({ accent }) =>
      at(-13, 1, slab([-17, -22, 34, 44], 6, '#93ABCF'), 1, -15) +
      at(-4, -1, slab([-17, -23, 34, 46], 6, '#5D7DB2'), 1, -5) +
      at(
        8,
        0,
        outlined(slab([-19, -25, 38, 50], 7, '#152A52'), 1.2, accent) +
          line('M-7-10H7Q0 0-2 11', 4, '#FBE3B2'),
        1,
        8,
      ) +
      line('M34-19L40-25M37-7L45-8M36 5L42 9', 3, kaki),
  },
  'free-play': {
    wash: 'vermilionWash',
    width: 100,
    draw: ({ amber }) => {
      const top = [
        line('M0 0V25', 5, '#8A5428'),
        shape('M-27-7Q-22 11 0 21Q22 11 27-7Z', kaki),
        line('M-19 6Q0 17 19 6', 2.4, cream),
        oval(0, -7, 27, 11, lacquer) + oval(0, -7.5, 19, 7.4, cream) + oval(0, -8, 12, 4.5, indigo),
        line('M0-26V-9', 5, '#8A5428'),
      ];
      return (
        faint(0.55, mirrored(line('M34 7Q39 19 21 24', 2, amber))) + at(0, 1, top.join(''), 1, 13)
      );
    },
  },
  tutorial: {
    wash: 'amberWash',
    width: 100,
    draw: ({ primary }) =>
      slab([-35, -19, 70, 44], 5, primary) +
      mirrored(outlined(shape('M0-18Q14-27 31-22V18Q14 14 0 22Z', cream), 1.6, primary)) +
      line('M-16-17V12', 1.6, bamboo) +
      bead(-16, -2, 23, 'kaki') +
      line('M16 8V-12M9-5L16-12 23-5', 3.2, lacquer),
  },
  progress: {
    wash: 'pineWash',
    width: 100,
    draw: () =>
      line('M-24 24V7M0 24V-6M24 24V-28', 1.8, bamboo) +
      each([[17], [17, 4], [17, 4, -9]], (stack, index) =>
        each(stack, (y) => bead(24 * index - 24, y, 23, 'indigo')),
      ) +
      line('M-37 26H37', 3.5, '#8A5428') +
      shape('M25-30L39-25 25-20Z', lacquer),
  },
  review: {
    wash: 'pineWash',
    width: 60,
    draw: ({ pine }) =>
      line('M-19 4C-14 26 19 24 19 0C19-17-2-26-14-13', 4, pine) +
      outlined(shape('M-19-18V-6L-8-8Z', pine), 2, pine) +
      bead(0, 0, 24, 'kaki'),
  },
  new: {
    wash: 'amberWash',
    width: 60,
    draw: ({ pine }) =>
      line('M0 6V-7', 2.6, pine) +
      shape('M0-6C-2-17-10-19-18-18C-17-9-10-4 0-6Z', '#6BA36B') +
      shape('M0-8C1-19 9-23 18-22C18-12 10-6 0-8Z', pine) +
      bead(0, 12, 32, 'kaki'),
  },
  head: {
    wash: 'accentWash',
    width: 60,
    draw: ({ accent }) =>
      at(1, -2, thought(accent), 0.74) +
      bead(1.5, -3, 21, 'indigo') +
      outlined(dot(-11, 16, 3, cream), 2, accent) +
      dot(-17, 21, 1.6, accent),
  },
  map: {
    wash: 'pineWash',
    width: 60,
    draw: ({ pine }) =>
      outlined(shape('M-21-13L-7-18 7-13 21-18V13L7 18-7 13-21 18Z', cream), 2.4, pine) +
      faint(0.2, shape('M-7-18L7-13V18L-7 13Z', PAINT.pine)) +
      line('M-14 9C-10-6 6 12 11-3', 2.6, kaki) +
      dot(12, -6, 4, lacquer),
  },
  mitori: { wash: 'amberWash', width: 60, draw: () => subject('kaki', 'M-15 0H-3M-9-6V6M4 0H15') },
  mul: { wash: 'accentWash', width: 60, draw: () => subject('indigo', 'M-7-7L7 7M7-7L-7 7') },
  div: {
    wash: 'pineWash',
    width: 60,
    draw: () => subject('pine', 'M-9 0H9') + dot(0, -8, 2.4, cream) + dot(0, 8, 2.4, cream),
  },
} satisfies Record<string, Design>;

export type EmblemName = keyof typeof EMBLEMS;

export const MODE_EMBLEMS: Readonly<Record<Mode, EmblemName>> = {
  mitori: 'mitori',
  mul: 'mul',
  div: 'div',
  mental_mitori: 'mitori',
  mental_mul: 'mul',
  mental_div: 'div',
  flash: 'flash',
};

export function emblemSvg(name: EmblemName, palette: Palette, animal: Animal): string {
  const { width, draw }: Design = EMBLEMS[name];
  return svgOf([-width / 2, -30, width, 60], draw(palette, animal));
}
