import { plus } from '@/core/number/decimal';
import { startAt } from '@/core/planners/course/start';
import { answer } from '@/core/session/answering';
import { itemOf, restore, withWork } from '@/core/session/session';
import { unitOf } from '@/core/syllabus/course/units';
import { solve } from '@/core/tasks/solution';
import { answerOf } from '@/core/tasks/task';

import { NO_HISTORY } from '../bench/support/course/school';
import { traceThrough } from './attempts';

/** The start that a parent gets by choosing a unit's id, or a grade. */
export const startOf = (at: string | number) =>
  startAt(
    typeof at === 'string' ? { kind: 'unit', unit: unitOf(at) } : { kind: 'gate', grade: at },
    NO_HISTORY,
  );

/** Answers the item in hand: by the proper moves, by setting only the total, or wrongly. */
export function answerAs(session, how: 'right' | 'total' | 'wrong') {
  const { task, help } = itemOf(session);
  if (help === 'watch') return answer(session);
  const typed = plus(answerOf(task), how === 'wrong' ? '1' : '0');
  const totals = how === 'right' ? solve(task).map(({ after }) => after) : [typed];
  return answer(withWork(session, { trace: traceThrough(totals), typed }));
}

/** Works a whole plan at `msEach` an item. `how` is asked about each problem that is done alone. */
export function playPlan(plan, how = () => 'right', msEach = 10_000) {
  const session = plan.items.reduce(
    (before, { help }, index) =>
      answerAs({ ...before, index }, help === 'alone' ? how(plan) : 'right'),
    restore(plan),
  );
  return { ...session, stopwatch: { ...session.stopwatch, activeMs: msEach * plan.items.length } };
}
