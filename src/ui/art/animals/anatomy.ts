import {
  at,
  dot,
  each,
  inked,
  line,
  mirrored,
  outlined,
  oval,
  PAINT,
  shape,
  type Box,
} from '../svg';

export type Mood = 'waiting' | 'thinking' | 'pleased';

/** An animal stands on the origin, about 220 tall, and its head turns about (0, −90). */
export interface Figure {
  body(): string;
  head(mood: Mood): string;
  /** The square that holds the head alone, with the chin at its foot. */
  readonly headBox: Box;
  /** How far the head leans, in degrees. */
  readonly lean: number;
}

const { ink, cream, blush, lacquer } = PAINT;

/** Two eyes, `x` either side of the middle, and the cheeks beneath them. */
export function eyes(mood: Mood, x: number, y: number): string {
  const open = oval(0, 0, 7, 8.6, ink) + dot(2.2, -3.2, 2.6, cream);
  const shut = line(mood === 'pleased' ? 'M-8 3Q0-9 8 3' : 'M-8-1Q0 9 8-1', 3.8);
  return (
    mirrored(oval(x + 15, y + 18, 10.5, 7, blush)) +
    each([-x, x], (side) => at(side, y, mood === 'waiting' ? open : shut))
  );
}

/** The nose and split lip of a furry animal. */
export function muzzle(mood: Mood, y: number): string {
  const laugh = outlined(shape('M-7 7Q-7 20 0 20T7 7L0 3Z', lacquer), 2.4);
  const lip = mirrored(outlined(shape('M0 0C0 10 11 11 13 3', cream), 2.7));
  const nose = outlined(shape('M-4-6H4L0-1Z', lacquer), 3, lacquer);
  return at(0, y, (mood === 'pleased' ? laugh : '') + lip + nose);
}

/** The mouth of a smooth one. */
export function smile(mood: Mood, y: number): string {
  const mouths = {
    waiting: line('M-11 0Q0 12 11 0'),
    thinking: line('M-6 4Q0 8 6 4'),
    pleased: inked('M-11 0Q0 3 11 0Q10 16 0 16T-11 0Z', lacquer),
  };
  return at(0, y, mouths[mood]);
}

export function feet(fill: string): string {
  return mirrored(inked('M12-1Q8-20 29-20T46-1Z', fill) + line('M24-2V-8M34-2V-8', 2.2));
}

/** Two paws that hold something between them. */
export function paws(x: number, y: number, fill: string): string {
  return mirrored(at(x, y, outlined(oval(0, 0, 12, 10, fill)), 1, -25));
}

export const TORSO = 'M-42-100C-60-76-66-38-57-16Q-51-2-32-2H32Q51-2 57-16C66-38 60-76 42-100Z';
export const WAVING_ARM =
  'M40-55C70-57 94-77 100-105C103-121 98-131 87-132C76-133 70-125 69-113C67-101 56-95 42-93';
export const RESTING_ARM = 'M-44-97C-62-76-66-52-52-39C-43-30-27-28-24-38C-22-46-30-52-36-62';
