import { bead } from '../motifs';
import { at, dot, each, inked, line, marked, mirrored, outlined, oval, PAINT } from '../svg';
import { eyes, feet, RESTING_ARM, smile, WAVING_ARM, type Figure } from './anatomy';

const { ink, cream, lacquer, pine } = PAINT;
const SKIN = '#C3DF9F';
const DAPPLE = '#9FC780';
const HEAD = 'M0-196C40-196 67-168 67-132C67-100 40-86 0-86S-67-100-67-132C-67-168-40-196 0-196Z';
const SHELL = 'M-14-124C-72-124-96-86-94-36Q-94-16-70-14H52Q74-16 74-36C74-86 46-124-14-124Z';
const BELLY = 'M-34-100C-52-74-54-38-44-20Q-34-6 0-6T44-20C54-38 52-74 34-100Z';

const ribbon = (turn: number): string =>
  at(-63, -160, inked('M0 0Q-16-13-31-3Q-17 11 0 0Z', lacquer), 1, turn);

/** A steady worker, in the headband of someone who means to try hard. */
export const turtle: Figure = {
  headBox: [-94, -251, 168, 168],
  lean: -5,
  body: () =>
    [
      inked('M-66-18Q-82-4-100-10Q-86 4-50-4V-18Z', SKIN),
      marked(
        'shell',
        SHELL,
        pine,
        line(
          'M-56-108L-64-86-82-82M-64-86L-56-70M-60-62L-72-52-94-56M-72-52L-68-30M56-60L64-48 76-50',
          3,
          '#79B5A2',
        ),
        inked('M-100-38Q-10-14 80-38V0H-100Z', '#E9BE6A'),
        line('M-78-32L-81-16M-60-29L-62-14M58-32L61-16', 2.2),
      ),
      inked(WAVING_ARM, SKIN),
      line('M81-131V-123M92-130L90-122', 2.2),
      dot(80, -88, 4, DAPPLE) + dot(68, -76, 3, DAPPLE),
      marked(
        'belly',
        BELLY,
        '#EFD28E',
        oval(-4, -62, 50, 50, '#FCE9B4'),
        line('M0-50V-6M-50-56Q0-42 50-56M-48-32Q0-20 48-32', 2.4, '#CFA458'),
      ),
      feet(SKIN),
      inked(RESTING_ARM, SKIN),
      line('M-30-32L-35-37M-24-39L-30-43', 2),
      line('M-22-90L0-72 22-90', 3.5, lacquer),
      bead(0, -66, 36, 'kaki', true),
    ].join(''),
  head: (mood) =>
    [
      ribbon(42) + ribbon(-28),
      marked(
        'head',
        HEAD,
        DAPPLE,
        oval(-3, -150, 71, 59, SKIN),
        oval(18, -187, 7, 3.5, DAPPLE) + oval(0, -189, 4, 2.5, DAPPLE),
        inked('M-70-168Q0-190 70-168V-150Q0-172-70-150Z', lacquer),
        mirrored(each([-170, -169, -167, -164], (y, spot) => dot(17 * spot, y, 2.8, cream))),
      ),
      outlined(dot(-63, -160, 7, lacquer)),
      eyes(mood, 28, -134),
      mirrored(dot(3.5, -125, 1.4, ink)),
      smile(mood, -116),
    ].join(''),
};
