import { createActor } from 'xstate';

import { solve as teach } from '@/core/coach/solution';
import { GRADES, MODES } from '@/core/syllabus/grades';
import { readBeads, readTyped } from '@/core/session/marking';
import { writeProblem } from '@/core/tasks/task';
import { rodsOf, valueOfRods } from '@/core/soroban/rods';
import { planSession } from '@/features/practice/session/plan-session';
import { sessionMachine } from '@/features/practice/session/session-machine';
import { startRecords } from '@/records';
import { createSessionLog } from '@/records/session-log';

import { solve } from './solve';
import { disk } from './stand-ins/sqlite';

jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });

test.each(MODES.flatMap((mode) => GRADES.map((grade) => [mode, grade])))(
  '%s at grade %d plays to 10/10 and is passed',
  async (mode, grade) => {
    disk.wipe();
    const { outbox, household } = await startRecords(() => {});
    const plan = planSession(household.learners[0].id, {
      kind: 'graded',
      grade,
      mode,
      style: 'plain',
    });
    const session = createActor(sessionMachine, {
      input: { plan, log: createSessionLog(outbox), now: Date.now },
    }).start();
    const { input, rodCount } = session.getSnapshot().context.rules;

    for (const problem of plan.problems) {
      const beads = valueOfRods(rodsOf(teach(problem).at(-1).after, rodCount));
      const lines = problem.op === 'list' ? problem.operands.map(String) : [writeProblem(problem)];
      session.send({ type: 'LAST_TERM' });
      session.send({
        type: 'ANSWER',
        reading: input === 'abacus' ? readBeads(problem, beads) : readTyped(solve(lines)),
        trace: null,
      });
      await jest.advanceTimersByTimeAsync(1000);
    }

    expect(session.getSnapshot().value).toBe('result');
    expect(
      disk.query(
        'select correct, total, grade, mode from sessions join grade_passes using (grade, mode)',
      ),
    ).toEqual([{ correct: 10, total: 10, grade, mode }]);
  },
);
