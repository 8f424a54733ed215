import { bead } from '../motifs';
import { at, each, inked, line, marked, mirrored, outlined, oval, PAINT, shape } from '../svg';
import { eyes, type Figure, type Mood } from './anatomy';

const { cream, indigo, lacquer, kaki, gold } = PAINT;
const BLUE = '#6F9BDB';
const HEAD = 'M0-194C40-194 67-166 67-131C67-99 40-86 0-86S-67-99-67-131C-67-166-40-194 0-194Z';
const BODY = 'M-46-104C-76-68-66-14 0-14S76-68 46-104Z';
const FOOT = 'M20-16V-5M9-2L20-6 32-2';

const feather = (fill: string): string => inked('M-4 4C-14-12-11-30 0-34C11-30 14-12 4 4Z', fill);

const wing = (id: string): string =>
  marked(
    id,
    'M0-16C22-24 52-18 70-4Q72 6 58 7Q60 18 45 17Q42 27 28 23C8 24-10 6 0-16Z',
    BLUE,
    shape('M50-24Q48 6 16 28H80V-24Z', indigo),
    line('M58 7L44 1M45 17L34 9', 2.4, BLUE),
  );

function beak(mood: Mood): string {
  const jaw =
    mood === 'pleased'
      ? shape('M-9 0Q-7 19 0 19T9 0Z', lacquer)
      : shape('M-9 0Q-5 11 0 11T9 0Z', kaki);
  return at(0, -122, outlined(jaw + shape('M-13-1Q0-15 13-1Q5 6 0 6T-13-1Z', gold), 2.7));
}

/** A bluebird with a golden breast and a red scarf. */
export const bird: Figure = {
  headBox: [-76, -235, 152, 152],
  lean: -7,
  body: () =>
    [
      each([-44, -104, -74], (turn, index) =>
        at(-52, -34, feather(index < 2 ? indigo : BLUE), 1.3, turn),
      ),
      mirrored(line(FOOT, 10) + line(FOOT, 4.5, kaki)),
      at(50, -68, wing('raised'), 1, -44),
      marked(
        'body',
        BODY,
        BLUE,
        oval(2, -46, 44, 48, '#FCE3A0'),
        line('M-12-42Q-6-34 0-42Q6-34 12-42Q18-34 24-42M-5-30Q1-22 7-30Q13-22 19-30', 2.4, kaki),
      ),
      at(-48, -86, wing('folded'), 0.8, 62),
      inked('M-48-104Q-54-86-42-80Q0-62 44-82Q54-90 48-108Z', lacquer),
      bead(2, -67, 36, 'gold', true),
    ].join(''),
  head: (mood) =>
    [
      at(-4, -190, feather(indigo), 0.75, -38) + at(6, -190, feather(indigo), 0.8, 44),
      at(0, -190, feather(BLUE), 1, 4),
      marked(
        'head',
        HEAD,
        BLUE,
        shape(
          'M0-146C-10-172-58-172-58-128C-58-96-30-84 0-84S58-96 58-128C58-172 10-172 0-146Z',
          cream,
        ),
      ),
      eyes(mood, 28, -134),
      beak(mood),
    ].join(''),
};
