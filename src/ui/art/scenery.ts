import { flower } from './motifs';
import { at, dot, each, faint, graded, line, outlined, oval, PAINT, shape, slab } from './svg';

// Each part stands on the origin; place it with `at`.

const day = {
  sky: ['#C9DDE6', '#F7ECD3', '#FBDDB4'],
  mountain: ['#5D7DB2', '#B4C6DA'],
  farHill: ['#8FB3A4', '#CFDDC2', '#CFDDC2'],
  nearHill: ['#ADC796', '#DCE4B6', '#DCE4B6'],
  sun: '#EC9873',
  snow: '#FFFDF8',
  mist: '#FFFDF8',
  cedar: '#5E9483',
  pine: '#286B66',
  needles: '#79AA98',
  trunk: '#6E4526',
  blossom: '#F5C0B0',
  grass: '#86A86E',
};
export type Daylight = Readonly<typeof day>;

const night: Daylight = {
  sky: ['#1A2650', '#34427A', '#6A5A88'],
  mountain: ['#4A62A0', '#2F4172'],
  farHill: ['#2F5A62', '#27474F', '#27474F'],
  nearHill: ['#3D6B58', '#2A4A44', '#2A4A44'],
  sun: '#FBE3A0',
  snow: '#D5DEF4',
  mist: '#6675A8',
  cedar: '#4B8578',
  pine: '#4B9486',
  needles: '#23504C',
  trunk: '#8A6444',
  blossom: '#C48F9C',
  grass: '#62917A',
};

/** The dark theme is the same country by moonlight. */
export const DAYLIGHT = { light: day, dark: night };

/** 300 wide and 105 tall. */
export function mountain(light: Daylight): string {
  return (
    graded('mountain', 'M-150 0C-90-22-48-62-20-103H20C48-62 90-22 150 0Z', light.mountain) +
    shape(
      'M-52-65Q-34-84-20-104L-9-103 0-105 10-103 20-104Q34-84 52-65L44-64 30-76 24-60 10-75 0-58-10-75-24-61-29-76-44-64Z',
      light.snow,
    )
  );
}

/** A band of mist, as on a folding screen. */
export function mist(light: Daylight): string {
  return (
    slab([-30, -14, 48, 11], 5.5, light.mist) +
    slab([-8, -4, 14, 8], 0, light.mist) +
    slab([-16, 3, 46, 11], 5.5, light.mist)
  );
}

/** The sun, or the moon, behind mist. It is centred on the origin. */
export function sun(light: Daylight): string {
  return dot(0, 0, 19, light.sun) + at(-20, 20, mist(light));
}

/** Rolling ground from x = 0 to `width`, between its skyline at y = 0 and `depth`. */
export function hill(
  light: Daylight,
  which: 'farHill' | 'nearHill',
  width: number,
  depth: number,
): string {
  const swells = Math.max(2, Math.round(width / 190));
  const span = Math.ceil(width / swells);
  const first = `q${span / 2} ${which === 'farHill' ? 22 : -20} ${span} 0`;
  return graded(which, `M0 0${first}${`t${span} 0`.repeat(swells - 1)}V${depth}H0Z`, light[which]);
}

export function cedar(light: Daylight): string {
  return outlined(shape('M0-32L7-18H4L11-5H1V0H-1V-5H-11L-4-18H-7Z', light.cedar), 2, light.cedar);
}

const treeShadow = (): string => faint(0.16, oval(0, 0, 18, 3.5, PAINT.pine));

export function pine(light: Daylight): string {
  const bough =
    shape('M-20 0Q-25-9-13-11Q-10-20 0-19Q10-20 13-11Q25-9 20 0Q0 4-20 0Z', light.pine) +
    line('M0-3V-12M-5-3L-10-9M5-3L10-9', 1.3, light.needles);
  return [
    treeShadow(),
    line('M0-2C-6-18 8-28 1-54', 6, light.trunk),
    line('M1-22L-16-30M3-34L18-41', 3, light.trunk),
    at(-19, -28, bough, 0.85) + at(20, -39, bough, 0.85) + at(0, -54, bough),
  ].join('');
}

export function blossomTree(light: Daylight): string {
  return [
    treeShadow(),
    slab([-31, -52, 62, 31], 15, light.blossom) + dot(0, -50, 17, light.blossom),
    line('M0-2V-22L-10-34M0-20L9-38', 4, light.trunk),
    each([-40, -55, -42], (y, index) => flower(19 * index - 20, y, 0.5, light.snow, PAINT.lacquer)),
  ].join('');
}

export function grass(light: Daylight): string {
  return line('M0 0V-8M-4 0L-7-5M4 0L7-5', 1.5, light.grass);
}

export function daisy(light: Daylight): string {
  return flower(0, 0, 0.5, light.snow, PAINT.kaki);
}
