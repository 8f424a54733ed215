import type { Random } from '../number/random';
import type { Grade, Mode } from '../syllabus/grades';
import { LADDER } from '../syllabus/ladder';
import { composeLists } from '../tasks/compose-lists';
import { composeProducts } from '../tasks/compose-products';
import type { Task } from '../tasks/task';

export function composeTasks(grade: Grade, mode: Mode, count: number, random: Random): Task[] {
  switch (mode) {
    case 'mitori':
    case 'mental_mitori':
    case 'flash':
      return composeLists(LADDER[mode][grade], count, random);
    case 'mul':
    case 'mental_mul':
      return composeProducts('mul', LADDER[mode][grade], count, random);
    case 'div':
    case 'mental_div':
      return composeProducts('div', LADDER[mode][grade], count, random);
  }
}
