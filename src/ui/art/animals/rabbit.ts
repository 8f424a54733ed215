import { bead, crest, fivefold, flower } from '../motifs';
import { at, dot, each, inked, marked, mirrored, outlined, oval, PAINT, shape } from '../svg';
import { eyes, feet, muzzle, paws, TORSO, type Figure } from './anatomy';

const { cream, shade, blush, indigo, lacquer, gold } = PAINT;
const HEAD = 'M0-178C37-178 64-154 64-124C64-96 37-84 0-84S-64-96-64-124C-64-154-37-178 0-178Z';

const ear = (): string =>
  inked('M-11 4C-25-20-22-58 0-67C22-58 25-20 11 4Z', cream) +
  shape('M0-8C-12-22-11-45 0-54C11-45 12-22 0-8Z', blush) +
  shape('M0-14C-5-23-5-35 0-43C5-35 5-23 0-14Z', lacquer);

const waves = (): string =>
  each([-20, -11, -2], (y, row) =>
    each([-72, -48, -24, 0, 24, 48, 72], (x) =>
      crest(x + 12 * (row % 2), y, 12, indigo, '#A9C3F7'),
    ),
  );

/** In a kimono of waves, holding a bead. */
export const rabbit: Figure = {
  headBox: [-79, -239, 158, 158],
  lean: 5,
  body: () =>
    [
      at(66, -24, outlined(fivefold(dot(0, -8, 7, cream)), 6) + fivefold(dot(0, -7, 8, cream))),
      marked(
        'body',
        TORSO,
        indigo,
        waves(),
        shape('M-30-94L0-62 30-94Z', lacquer),
        shape('M-18-94L0-74 18-94Z', cream),
      ),
      feet(cream),
      bead(0, -51, 60, 'kaki', true),
      paws(33, -52, cream),
    ].join(''),
  head: (mood) =>
    [
      at(-22, -168, ear(), 1, -11),
      at(23, -168, ear(), 1, 19),
      marked('head', HEAD, shade, oval(-3, -141, 67, 51, cream)),
      mirrored(oval(21, -149, 4.5, 3, '#E6CDAA')),
      eyes(mood, 26, -128),
      muzzle(mood, -116),
      flower(-42, -166, 1.4, lacquer, gold),
    ].join(''),
};
