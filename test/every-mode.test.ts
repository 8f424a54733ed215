import { createActor } from 'xstate';

import { solve as teach } from '@/core/tasks/solution';
import { seededRandom } from '@/core/number/random';
import { planNext } from '@/core/planners/plan-next';
import { restore } from '@/core/session/session';
import { sorobanOf, valueOf } from '@/core/soroban/soroban';
import { GRADES, MODES } from '@/core/syllabus/grades';
import { writeTask } from '@/core/tasks/task';
import { sessionMachine } from '@/features/practice/session/session-machine';
import { now } from '@/platform/clock';
import { createSessionSaver } from '@/records';

import { gradedWish, launchRecords } from './sample-records';
import { solve } from './solve';
import { disk } from './stand-ins/sqlite';

jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });

test.each(MODES.flatMap((mode) => GRADES.map((grade) => [mode, grade])))(
  '%s at grade %d plays to 10/10 and is passed',
  async (mode, grade) => {
    disk.wipe();
    const { outbox, learnerId } = await launchRecords();
    const random = seededRandom(grade);
    const wish = gradedWish(mode, 'plain', grade);
    const session = { ...restore(planNext(wish, [], {}, random)), id: 'a' };
    const save = createSessionSaver(
      outbox,
      { id: 'a', learnerId, wish, sessions: [session] },
      session,
    );
    const actor = createActor(sessionMachine, {
      input: { session, save, now, random, isInForeground: true },
    }).start();

    for (const [index, { task, input }] of session.plan.items.entries()) {
      actor.send({ type: 'LAST_TERM' });
      if (input.kind === 'beads') {
        const value = valueOf(sorobanOf(teach(task).at(-1).after, input.frame));
        actor.send({ type: 'MOVE_BEADS', index, change: { value } });
      } else {
        const lines = task.op === 'list' ? task.operands : [writeTask(task)];
        actor.send({ type: 'TYPE', change: () => String(solve(lines)) });
      }
      actor.send({ type: 'CHECK' });
      await jest.advanceTimersByTimeAsync(1000);
    }

    expect(actor.getSnapshot().value).toBe('result');
    expect(
      disk.query(
        'select correct, total, grade, mode from sessions join grade_passes using (grade, mode)',
      ),
    ).toEqual([{ correct: 10, total: 10, grade, mode }]);
  },
);
