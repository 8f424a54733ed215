/** In the order a child climbs them. */
export const GRADES = [10, 9, 8, 7, 6, 5, 4, 3, 2, 1] as const;
export type Grade = (typeof GRADES)[number];

export const DISCIPLINES = ['abacus', 'mental', 'flash'] as const;
export type Discipline = (typeof DISCIPLINES)[number];

export const MODES = [
  'mitori',
  'mul',
  'div',
  'mental_mitori',
  'mental_mul',
  'mental_div',
  'flash',
] as const;
export type Mode = (typeof MODES)[number];

export const MODES_OF: Readonly<Record<Discipline, readonly [Mode, ...Mode[]]>> = {
  abacus: ['mitori', 'mul', 'div'],
  mental: ['mental_mitori', 'mental_mul', 'mental_div'],
  flash: ['flash'],
};

export const PROBLEMS_PER_SESSION = 10;
export const PASS_SCORE = 7;
export const HARDEST_FREE_GRADE: Grade = 7;

export function disciplineOf(mode: Mode): Discipline {
  if (mode === 'flash') return 'flash';
  return MODES_OF.mental.includes(mode) ? 'mental' : 'abacus';
}

export function gradeNeedsPro(grade: Grade): boolean {
  return grade < HARDEST_FREE_GRADE;
}

export function rodCountOf(grade: Grade): number {
  if (grade === 1) return 9;
  return grade === 2 ? 8 : 7;
}

export function signOfMode(mode: Mode): '+' | '×' | '÷' {
  if (mode.endsWith('mul')) return '×';
  return mode.endsWith('div') ? '÷' : '+';
}
