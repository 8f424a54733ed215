import { bead, flower } from '../motifs';
import { dot, each, inked, line, marked, mirrored, outlined, oval, PAINT, shape } from '../svg';
import { eyes, feet, muzzle, RESTING_ARM, TORSO, WAVING_ARM, type Figure } from './anatomy';

const { cream, shade, blush, indigo, lacquer, kaki } = PAINT;
const TAIL = 'M-48-20C-80-16-92-38-84-58Q-80-68-84-76';
const HEAD =
  'M-71-130C-71-146-68-158-63-168C-66-184-64-200-59-209Q-56-214-50-212C-40-208-29-200-22-191Q0-195 22-191C29-200 40-208 50-212Q56-214 59-209C64-200 66-184 63-168C68-158 71-146 71-130C71-99 42-86 0-86S-71-99-71-130Z';

/** A beckoning calico, with a bead for a bell. */
export const cat: Figure = {
  headBox: [-80, -243, 160, 160],
  lean: -6,
  body: () =>
    [
      line(TAIL, 21),
      line(TAIL, 15, kaki),
      line('M-91-47L-80-45M-84-27L-76-35', 3.5, '#925711'),
      marked(
        'body',
        TORSO,
        shade,
        oval(-5, -56, 60, 54, cream),
        dot(-62, -24, 28, indigo),
        dot(66, -28, 26, kaki),
        flower(-50, -22, 0.55, cream, kaki),
        flower(52, -29, 0.65, cream, lacquer),
      ),
      feet(cream),
      inked(WAVING_ARM, cream),
      oval(85, -110, 6.5, 5.5, blush),
      each([-120, -123, -119], (y, toe) => dot(78 + 8 * toe, y, 2.8, blush)),
      inked(RESTING_ARM, cream),
      line('M-30-32L-35-37M-24-39L-30-43', 2),
      inked('M-45-104V-92C-43-62-24-44 0-44S44-62 47-94V-108Z', lacquer),
      mirrored(each([-52, -55, -63, -76], (y, spot) => dot(11.5 * spot, y, 2.5, cream))),
      line('M0-88V-80'),
      bead(0, -71, 32, 'gold', true),
    ].join(''),
  head: (mood) =>
    [
      marked(
        'head',
        HEAD,
        shade,
        oval(-3, -152, 76, 61, cream),
        dot(-54, -192, 43, kaki),
        dot(62, -200, 39, indigo),
      ),
      mirrored(
        outlined(shape('M53-199Q57-188 55-176Q46-184 37-187Q44-195 53-199Z', blush), 3, blush),
      ),
      line('M-2-184V-172M9-184V-176', 4.5, kaki),
      eyes(mood, 29, -134),
      mirrored(line('M58-130L75-134M59-121L76-120', 2.4)),
      muzzle(mood, -121),
    ].join(''),
};
