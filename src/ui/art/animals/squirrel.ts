import { bead } from '../motifs';
import { dot, inked, line, marked, mirrored, outlined, oval, PAINT, shape, slab } from '../svg';
import { eyes, feet, muzzle, paws, TORSO, type Figure } from './anatomy';

const { cream, blush, pine } = PAINT;
const FUR = '#DE964E';
const STRIPE = '#A95F26';
const HEAD =
  'M0-188C34-188 56-168 61-142Q70-132 68-118C64-94 36-86 0-86S-64-94-68-118Q-70-132-61-142C-56-168-34-188 0-188Z';
const TAIL =
  'M40-8C92-4 112-44 102-86Q98-104 100-112C122-112 124-146 110-166C92-192 44-184 40-136Z';

/** Keeps a bead as others keep an acorn. */
export const squirrel: Figure = {
  headBox: [-76, -235, 152, 152],
  lean: -6,
  body: () =>
    [
      marked(
        'tail',
        TAIL,
        STRIPE,
        line('M52-22C104-40 70-96 70-132C70-166 104-164 104-138', 20, FUR),
        line('M58-24C102-44 72-96 72-132C72-160 100-160 102-142', 5, '#FCE3B2'),
      ),
      line('M100-112Q88-116 89-130'),
      marked(
        'body',
        TORSO,
        FUR,
        oval(0, -40, 37, 48, cream),
        mirrored(line('M52-46L62-48M51-33L62-33', 4.5, STRIPE)),
      ),
      feet(FUR),
      inked('M-46-104Q-52-88-42-82Q-20-70 0-68Q22-70 44-84Q52-92 46-108Z', pine),
      mirrored(dot(14, -78, 2.4, cream) + dot(32, -84, 2.4, cream)),
      bead(0, -46, 54, 'gold', true),
      paws(30, -48, FUR),
    ].join(''),
  head: (mood) =>
    [
      mirrored(
        inked('M20-180C20-200 34-212 50-222Q49-214 53-208C62-192 60-176 52-162Z', FUR) +
          shape('M32-180Q33-196 44-203Q52-188 47-172Z', blush),
      ),
      marked(
        'head',
        HEAD,
        FUR,
        shape(
          'M0-128C-10-128-10-156-30-156S-46-130-72-128V-84H72V-128C46-130 50-156 30-156S10-128 0-128Z',
          cream,
        ),
        line('M0-186V-158M-14-185L-12-171M14-185L12-171', 5.5, STRIPE),
      ),
      eyes(mood, 29, -134),
      mood === 'pleased' ? '' : outlined(slab([-5, -116, 10, 13], 3, cream), 2.2),
      muzzle(mood, -121),
    ].join(''),
};
