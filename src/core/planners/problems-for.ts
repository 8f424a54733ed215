import { composeProblems } from './compose';
import { composeLists } from '../tasks/compose-lists';
import { danRow, freeFlashRow } from '../syllabus/dan';
import { composeDrill } from '../syllabus/drills';
import type { Exercise } from './exercise';
import type { Problem } from '../tasks/task';
import type { Random } from '../number/random';
import { rulesOf } from './rules';

export function problemsFor(exercise: Exercise, random: Random): Problem[] {
  const count = rulesOf(exercise).problems;
  switch (exercise.kind) {
    case 'graded':
    case 'exam':
      return composeProblems(exercise.grade, exercise.mode, count, random);
    case 'drill':
      return composeDrill(exercise.technique, count, random);
    case 'dan':
      return composeLists(danRow(exercise.dan), count, random);
    case 'free-flash':
      return composeLists(
        freeFlashRow(exercise.digits, exercise.terms, exercise.intervalMs),
        count,
        random,
      );
  }
}
