import { createActor } from 'xstate';

import { readTyped } from '@/core/session/marking';
import { answerOf } from '@/core/tasks/task';

import { planRetry, planSession } from './plan-session';
import { currentProblem, givenAnswers } from './round';
import { sessionMachine } from './session-machine';

jest.useFakeTimers();

const MINUTE = 60_000;
const graded = (mode) => ({ kind: 'graded', grade: 10, mode, style: 'plain' });
const exam = (mode) => ({ kind: 'exam', grade: 10, mode, sitting: 'one' });
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

function start(exercise, plan = planSession('learner', exercise)) {
  const saved = { attempts: [], session: undefined, gate: Promise.resolve() };
  const log = {
    async saveAnswers(session, answers) {
      await saved.gate;
      saved.session = session;
      for (const { order, answer } of answers) saved.attempts[order] = answer;
    },
    async saveSession(session) {
      saved.session = session;
    },
  };
  const actor = createActor(sessionMachine, {
    input: { plan, log, now: () => Date.now() },
  }).start();
  const round = () => actor.getSnapshot().context;
  const submit = (offBy = 0) =>
    actor.send({
      type: 'ANSWER',
      reading: readTyped(answerOf(currentProblem(round())) + offBy),
      trace: null,
    });
  return {
    saved,
    round,
    submit,
    send: (...types) => types.forEach((type) => actor.send({ type })),
    sendBlank: () => actor.send({ type: 'ANSWER', reading: null, trace: null }),
    state: () => actor.getSnapshot().value,
    async play(offsets) {
      for (const offBy of offsets) {
        submit(offBy);
        await wait(1000);
        actor.send({ type: 'NEXT' });
      }
    },
  };
}

test('an answer is written before it is marked', async () => {
  const session = start(graded('mitori'));
  let finishWriting;
  session.saved.gate = new Promise((resolve) => (finishWriting = resolve));
  session.submit(1);
  await wait(1000);
  expect(session.state()).toEqual({ running: 'writing' });
  finishWriting();
  await wait(0);
  expect(session.state()).toEqual({ running: 'review' });
  expect(session.saved.attempts).toMatchObject([{ isCorrect: false }]);
});

test('a repeated answer or Next acts once', async () => {
  const session = start(graded('mitori'));
  session.submit(1);
  session.submit(0);
  await wait(0);
  session.submit(0);
  session.send('NEXT', 'NEXT');
  expect(session.round().index).toBe(1);
  expect(givenAnswers(session.round())).toMatchObject([{ isCorrect: false }]);
});

test('the pass is stored with the last answer, before its review is left', async () => {
  const session = start(graded('mul'));
  await session.play([0, 0, 0, 1, 0, 0, 1, 0, 0]);
  expect(session.saved.session).toMatchObject({ passed: false, endedAt: null });
  session.submit(1);
  await wait(0);
  expect(session.saved.session).toMatchObject({
    passed: true,
    passesGrade: true,
    endedAt: expect.any(String),
  });
});

test('a retry holds the wrong problems in order and passes nothing', async () => {
  const first = start(graded('div'));
  await first.play([1, 1, 1, 1, 1, 1, 1, 0, 1, 1]);
  const { plan } = first.round();
  const retry = start(
    plan.exercise,
    planRetry('learner', { ...plan, answers: givenAnswers(first.round()) }),
  );
  expect(retry.round().plan.problems).toEqual(plan.problems.filter((_, index) => index !== 7));
  await retry.play(Array(9).fill(0));
  expect(retry.state()).toBe('result');
  expect(retry.saved.session).toMatchObject({
    parentSessionId: plan.id,
    passed: false,
    passesGrade: false,
  });
});

test('quitting keeps the answers and does not pass', async () => {
  const session = start(graded('mitori'));
  await session.play(Array(8).fill(0));
  session.send('ASK_TO_QUIT', 'QUIT');
  expect(session.saved.attempts).toHaveLength(8);
  expect(session.saved.session).toMatchObject({ passed: false, endedAt: expect.any(String) });
});

test('the clock stops in the background, and five minutes there end nothing', async () => {
  const session = start(graded('mitori'));
  await wait(2000);
  session.send('BACKGROUND');
  await wait(5 * MINUTE);
  session.send('FOREGROUND');
  await wait(1000);
  session.submit();
  await wait(0);
  expect(session.saved.attempts[0].activeMs).toBe(3000);
  expect(session.saved.session).toMatchObject({ activeMs: 3000, endedAt: null });
});

test('a longer pause ends the session at the moment it was left', async () => {
  const session = start(graded('mitori'));
  await session.play([0]);
  const leftAt = new Date().toISOString();
  session.send('BACKGROUND');
  await wait(3 * MINUTE);
  session.send('BACKGROUND');
  await wait(2 * MINUTE + 1);
  session.send('FOREGROUND');
  expect(session.state()).toBe('result');
  expect(session.saved.session).toMatchObject({ activeMs: 1000, endedAt: leftAt, passed: false });
});

test.each([
  ['BACKGROUND', 'FOREGROUND'],
  ['ASK_TO_QUIT', 'STAY'],
])('%s restarts a flash from its countdown', (leave, comeBack) => {
  const session = start(graded('flash'));
  session.send('FIRST_TERM');
  expect(session.state()).toEqual({ running: { flashing: 'showing' } });
  session.send(leave, 'LAST_TERM');
  expect(session.state()).toEqual({ running: 'held' });
  session.send(comeBack);
  expect(session.state()).toEqual({ running: { flashing: 'countdown' } });
  expect(session.round().index).toBe(0);
});

describe('an examination paper', () => {
  test('shows no marks, and comes back to what was skipped', async () => {
    const paper = start(exam('mitori'));
    paper.send('SKIP');
    await paper.play(Array(14).fill(1));
    expect(paper.state()).toEqual({ running: { answering: 'timed' } });
    expect(paper.round().index).toBe(0);
    await paper.play([0]);
    expect(paper.state()).toBe('result');
  });

  test('counts only foreground time, and keeps the answer in hand when time runs out', async () => {
    const paper = start(exam('mitori'));
    await paper.play(Array(9).fill(0));
    await wait(6 * MINUTE);
    paper.send('BACKGROUND');
    await wait(4 * MINUTE);
    paper.send('FOREGROUND');
    await wait(MINUTE - 9001);
    expect(paper.state()).toEqual({ running: { answering: 'timed' } });
    await wait(1);
    expect(paper.state()).toEqual({ running: { answering: 'due' } });
    paper.submit();
    await wait(0);
    expect(paper.state()).toBe('result');
    expect(paper.saved.attempts.map(({ isCorrect }) => isCorrect)).toEqual([
      ...Array(10).fill(true),
      ...Array(5).fill(false),
    ]);
    expect(paper.saved.session).toMatchObject({
      passed: true,
      passesGrade: false,
      activeMs: 7 * MINUTE,
    });
  });

  test('of flash allows ten seconds for each answer, from the last term', async () => {
    const paper = start(exam('flash'));
    for (const index of [0, 1]) {
      await wait(20_000);
      paper.send('LAST_TERM');
      await wait(9999);
      expect(paper.state()).toEqual({ running: { answering: 'timed' } });
      await wait(1);
      expect(paper.state()).toEqual({ running: { answering: 'due' } });
      paper.sendBlank();
      await wait(0);
      expect(paper.saved.attempts[index]).toMatchObject({ reading: null, isCorrect: false });
    }
    expect(paper.state()).toEqual({ running: { flashing: 'countdown' } });
  });
});
