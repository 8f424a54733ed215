import { bead, crest } from '../motifs';
import { at, dot, each, inked, line, marked, mirrored, outlined, oval, PAINT, shape } from '../svg';
import { eyes, smile, type Figure } from './anatomy';

const { cream, shade, indigo, gold } = PAINT;
const RED = '#E4582F';
const FIN = '#F7A65A';
const WATER = '#6F9BDB';
const BODY =
  'M-62-122C-48-160-18-182 22-182C64-182 92-154 92-120C92-84 62-62 20-62C-18-62-48-84-62-110Z';
const TAIL =
  'M-52-124C-58-160-84-182-108-178C-118-160-114-132-94-118C-112-106-112-82-102-68C-80-68-58-84-52-110Z';
const WAVES = 'M-84-2Q-86-32-56-32Q-44-32-36-26Q-28-48 0-48T36-26Q44-32 56-32Q86-32 84-2Z';

const scales = (x: number, top: number): string =>
  line(`M${x} ${top}${'q-15 10 0 20'.repeat(6)}`, 2.6, gold);

/** A festival goldfish, leaping from the waves with a bead in a bubble. It is all head. */
export const fish: Figure = {
  headBox: [-117, -258, 212, 212],
  lean: -8,
  body: () =>
    [
      marked(
        'waves',
        WAVES,
        WATER,
        crest(0, -10, 28, WATER, cream),
        each([-56, 56], (x) => crest(x, -2, 20, WATER, cream)),
        each([-26, 26], (x) => crest(x, 6, 24, indigo, cream)),
      ),
      mirrored(outlined(shape('M58-40Q58-54 67-54Q76-47 58-40Z', WATER), 2.4)),
      outlined(dot(101, -76, 20, cream) + dot(106, -108, 5, cream), 2.4, WATER),
      bead(101, -76, 29, 'gold', true),
    ].join(''),
  head: (mood) =>
    [
      inked(TAIL, FIN),
      line('M-66-128L-98-162M-68-121L-98-140M-68-112L-96-96M-66-105L-90-82', 2.6, RED),
      inked('M48-176C38-202 6-214-20-206Q-12-196-22-190Q-30-180-22-166Z', FIN),
      line('M20-184Q12-196 0-199M2-182L-9-188', 2.6, RED),
      marked(
        'head',
        BODY,
        RED,
        scales(-38, -176) + scales(-20, -186),
        dot(48, -116, 62, shade) + dot(46, -126, 58, cream),
        oval(30, -182, 38, 22, RED),
      ),
      inked('M-4-94C-18-98-38-90-42-76Q-38-68-30-70Q-28-58-18-60C-8-66-2-80-4-94Z', FIN),
      line('M-12-86L-25-74', 2.6, RED),
      at(40, 0, eyes(mood, 23, -126) + smile(mood, -110)),
    ].join(''),
};
