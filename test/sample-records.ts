import { evidenceOf } from '@/core/coach/evidence';
import { seededRandom } from '@/core/number/random';
import { planNext } from '@/core/planners/plan-next';
import { answer, handIn, moveBeads } from '@/core/session/answering';
import { itemOf, nextOpenIndex, restore, withWork, type Session } from '@/core/session/session';
import { comeBack, touch } from '@/core/session/timing';
import { answerOf } from '@/core/tasks/task';
import { closeChain, createSessionSaver, newLearner, startRecords } from '@/records';
import { saveLearner } from '@/records/household';

import { disk } from './stand-ins/sqlite';

export const gradedWish = (mode = 'mitori', style = 'plain', grade = 10) => ({
  kind: 'graded',
  grade,
  mode,
  style,
});

export const examWish = (discipline = 'abacus', grade = 10) => ({
  kind: 'exam',
  syllabus: 'zenshuren',
  grade,
  discipline,
});

/** Four seconds on, answers the item in hand, rightly or one too high, and turns to the next. */
export function answered(session: Session, isRight = true): Session {
  const monotonicMs = (session.stopwatch.readAt?.monotonicMs ?? 0) + 4000;
  const { task, input } = itemOf(session);
  const value = String(Number(answerOf(task)) + Number(!isRight));
  const later = touch(session, { monotonicMs, wallMs: Date.now() });
  const marked = answer(
    input.kind === 'beads' ? moveBeads(later, { value }) : withWork(later, { typed: value }),
  );
  return { ...marked, index: nextOpenIndex(marked) ?? marked.index };
}

/** A plan worked to its end, with that many right answers first. */
export function playedOut(plan, rightCount = Infinity): Session {
  const session = plan.items.reduce(
    (before, _, index) => answered(before, index < rightCount),
    restore(plan),
  );
  return handIn(session, 'finished');
}

/** Launches the records without any screen, with short ways to fill them. */
export async function launchRecords(onDamage = () => {}) {
  disk.kill();
  const open = await startRecords(onDamage, async () => ({ evidenceOf }));
  const learnerId = open.household.getState().learners[0].id;
  const chains = new Map();

  /** Begins the chain's next session. The first has the chain's id, and later ones "id-2" and so on. */
  function begin(id: string, details = {}) {
    const before = chains.get(id) ?? {
      id,
      learnerId,
      wish: gradedWish(),
      sessions: [],
      ...details,
    };
    const { wish, sessions: earlier } = before;
    const retried = [...chains.values()]
      .flatMap(({ sessions }) => sessions)
      .find((session) => session.id === wish.sessionId);
    const plan = details.plan ?? planNext(wish, earlier, { retried }, seededRandom(chains.size));
    const first = { ...restore(plan), id: earlier.length ? `${id}-${earlier.length + 1}` : id };
    const save = createSessionSaver(
      open.outbox,
      { ...before, sessions: [...earlier, first] },
      first,
    );
    const run = {
      session: comeBack(first, { monotonicMs: 0, wallMs: Date.now() }),
      change(rule) {
        run.session = rule(run.session);
        chains.set(id, { ...before, sessions: [...earlier, run.session] });
        return save(run.session);
      },
      async answer(...marks: boolean[]) {
        for (const isRight of marks) await run.change((session) => answered(session, isRight));
      },
    };
    return run;
  }

  /** Works a whole session, wrongly at first. */
  async function finishSession(id: string, { wrongCount = 1, ...details } = {}) {
    const run = begin(id, details);
    await run.answer(...run.session.plan.items.map((_, index) => index >= wrongCount));
    await run.change((session) => handIn(session, 'finished'));
    await open.outbox.post((tx) => closeChain(tx, id, 'done'));
  }

  async function addLearner(name: string): Promise<string> {
    const learner = newLearner(name, 'rabbit');
    await open.outbox.post((tx) => saveLearner(tx, learner));
    return learner.id;
  }

  return { ...open, learnerId, begin, finishSession, addLearner };
}

/** Every table with its rows. Unlike the file's bytes, it does not tell what free pages hold. */
export function everyTable() {
  return disk
    .query(`select name, sql from sqlite_master where type = 'table'`)
    .map(({ name, sql }) => [sql, disk.query(`select * from ${name}`)]);
}
