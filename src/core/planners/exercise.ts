import type { Grade, Mode } from '../syllabus/grades';
import type { Technique } from '../soroban/moves';

/** How much of the beads is left to see, from most to least. */
export const FADES = ['faint', 'touch', 'frame'] as const;
export type Fade = (typeof FADES)[number];

/** The ways of working a grade's ordinary problems. */
export const STYLES = ['plain', 'guided', 'own-soroban', 'read-aloud', ...FADES] as const;
export type Style = (typeof STYLES)[number];

/** What a session practises. It is stored with the session, so its shape is a stored format. */
export type Exercise =
  | { readonly kind: 'graded'; readonly grade: Grade; readonly mode: Mode; readonly style: Style }
  /** One paper of a mock examination. The papers of one sitting share its id. */
  | { readonly kind: 'exam'; readonly grade: Grade; readonly mode: Mode; readonly sitting: string }
  | { readonly kind: 'drill'; readonly technique: Technique }
  | { readonly kind: 'dan'; readonly dan: number }
  | {
      readonly kind: 'free-flash';
      readonly digits: number;
      readonly terms: number;
      readonly intervalMs: number;
    };

export function gradeOf(exercise: Exercise): Grade | undefined {
  return 'grade' in exercise ? exercise.grade : undefined;
}

export function modeOf(exercise: Exercise): Mode {
  if ('mode' in exercise) return exercise.mode;
  return exercise.kind === 'drill' ? 'mitori' : 'flash';
}
