import { sparkle } from '../motifs';
import { at, dot, faint, outlined, oval, PAINT, svgOf } from '../svg';
import type { Mood } from './anatomy';
import { bird } from './bird';
import { cat } from './cat';
import { fish } from './fish';
import { rabbit } from './rabbit';
import { squirrel } from './squirrel';
import { turtle } from './turtle';

const FIGURES = { cat, rabbit, turtle, bird, fish, squirrel };

export type Animal = keyof typeof FIGURES;
export type { Mood };
export const ANIMALS = Object.keys(FIGURES) as Animal[];

const { ink, cream, kaki } = PAINT;

/** What floats beside the head, so that a mood can be told at a glance. */
function aura(mood: Mood): string {
  if (mood === 'waiting') return '';
  return mood === 'thinking'
    ? outlined(dot(84, -198, 5, cream) + dot(102, -218, 9, cream), 2.4)
    : sparkle(98, -208, 1.4, kaki) + sparkle(113, -186, 0.7, kaki) + sparkle(-104, -212, 1, kaki);
}

/** The whole animal in a square, standing just above its foot. */
export function animalSvg(animal: Animal, mood: Mood): string {
  const { body, head, lean } = FIGURES[animal];
  return svgOf(
    [-125, -240, 250, 250],
    faint(0.14, oval(0, 0, 72, 8, ink)),
    body(),
    at(0, -90, at(0, 90, head(mood)), 1, lean),
    aura(mood),
  );
}

/** The head alone, as a part that fills the square from the origin to (100, 100). */
export function animalHead(animal: Animal, mood: Mood): string {
  const { head, headBox } = FIGURES[animal];
  const [left, top, side] = headBox;
  return at(0, 0, at(-left, -top, head(mood)), 100 / side);
}
