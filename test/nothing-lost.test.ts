import { fireEvent, screen } from '@testing-library/react-native';

import { seededRandom } from '@/core/number/random';

import { openApp, restartApp, setForeground, tap, wait } from './app';
import { expectedRecords, isFinished, rightCount, type ModelSession } from './records-model';
import { launchRecords } from './sample-records';
import { solve } from './solve';
import { disk } from './stand-ins/sqlite';

const ACTIONS = 220;
const MINUTE = 60_000;

function storedRecords() {
  const learner = '(select rowid from learners where id = learnerId) as learner';
  return {
    sessions: disk.query(`select ${learner}, grade, mode, isRetry, total, correct, passed, activeMs
      from sessions order by startedAt`),
    attempts:
      disk.query(`select ${learner}, "order", correctAnswer as expected, userAnswer as typed,
      isCorrect, localDate as date from attempts order by answeredAt`),
    passes: disk.query(`select ${learner}, grade, mode, localDate as date
      from grade_passes order by firstPassedAt`),
  };
}

test('after random practice, pauses, kills and full disks, the records equal the model', async () => {
  const random = seededRandom(Number(process.env.SEED ?? 1));
  const history: ModelSession[] = [];
  let place: 'home' | 'problem' | 'review' | 'result' = 'home';
  let learner = 1;
  let session: ModelSession;
  /** When the session would have begun, had it never been paused. */
  let zeroMs = 0;

  function begin(plan: Partial<ModelSession>) {
    session = { ...session, learner, isRetry: false, total: 10, ...plan, activeMs: 0, answers: [] };
    history.push(session);
    zeroMs = Date.now();
    place = 'problem';
  }
  const noteTime = () => (session.activeMs = Date.now() - zeroMs);
  const pass = (ms: number) => jest.setSystemTime(Date.now() + ms);

  function moveOn() {
    place = isFinished(session) ? 'result' : 'problem';
    if (place === 'result') noteTime();
  }

  function typeAnswer(isRight: boolean) {
    const lines = screen.getAllByTestId(/^(term|problem)$/).map(({ props }) => props.children);
    const expected = solve(lines.map(String));
    const typed = expected + Number(!isRight);
    pass(random.int(1000, 20_000));
    fireEvent.changeText(screen.getByTestId('answer-input'), String(typed));
    return { expected, typed };
  }

  async function answer(isRight: boolean) {
    const given = typeAnswer(isRight);
    await tap('check');
    session.answers.push({ ...given, date: new Date().toLocaleDateString('sv') });
    noteTime();
    if (!isRight) return void (place = 'review');
    await wait(600);
    moveOn();
  }

  async function pause(ms: number) {
    noteTime();
    await setForeground(false);
    pass(ms);
    zeroMs += ms;
    await setForeground(true);
    if (ms > 5 * MINUTE) place = 'result';
  }

  async function restart() {
    await restartApp();
    place = 'home';
  }

  const actions = {
    restart,
    right: () => answer(true),
    wrong: () => answer(false),
    shortPause: () => pause(random.int(MINUTE / 2, 4 * MINUTE)),
    overnightPause: () => pause(20 * 60 * MINUTE),
    async start() {
      const grade = random.pick([10, 9]);
      const mode = random.pick(['mental_mitori', 'mental_mul']);
      for (const handle of [`grade-${grade}`, 'tile-mental', `mode-${mode}`, 'start'])
        await tap(handle);
      begin({ grade, mode });
    },
    async switchLearner() {
      learner = 3 - learner;
      await tap(`learner-${learner}`);
    },
    async next() {
      await tap('next');
      moveOn();
    },
    async quit() {
      await tap('quit');
      await tap('quit-confirm');
      noteTime();
      await tap('back');
      place = 'home';
    },
    async answerOnFullDisk() {
      disk.setFull(true);
      await answer(true);
      expect(screen.getByTestId('unsaved')).toBeOnTheScreen();
      disk.setFull(false);
      await wait(3000);
      expect(screen.queryByTestId('unsaved')).toBeNull();
    },
    async killInMidWrite() {
      typeAnswer(false);
      disk.killAfter(random.int(0, 3));
      await tap('check');
      // No mark is shown for an answer that is not yet stored.
      expect(screen.queryByTestId('your-answer')).toBeNull();
      await restart();
    },
    async killInBackground() {
      noteTime();
      await setForeground(false);
      await restart();
    },
    async retryOrAgain() {
      const wrongCount = session.answers.length - rightCount(session);
      await tap(wrongCount > 0 ? 'retry' : 'again');
      begin(wrongCount > 0 ? { isRetry: true, total: wrongCount } : {});
    },
    async home() {
      await tap('home');
      place = 'home';
    },
  };

  const weights = {
    home: { start: 2, switchLearner: 1 },
    problem: {
      ...{ right: 50, wrong: 12, shortPause: 6, answerOnFullDisk: 4, overnightPause: 1 },
      ...{ quit: 1, restart: 1, killInMidWrite: 1, killInBackground: 1 },
    },
    review: { next: 10, shortPause: 1, restart: 1 },
    result: { retryOrAgain: 3, home: 2, restart: 1 },
  };

  jest.useFakeTimers({ now: new Date(2026, 2, 1, 23, 55) });
  await (await launchRecords()).addLearner('B');
  await openApp();
  const done = new Set();
  for (let step = 0; step < ACTIONS; step++) {
    const name = random.pick(
      Object.entries(weights[place]).flatMap(([action, weight]) => Array(weight).fill(action)),
    );
    await actions[name]();
    done.add(name);
    expect({ step, name, ...storedRecords() }).toEqual({ step, name, ...expectedRecords(history) });
  }

  await restart();
  expect(storedRecords()).toEqual(expectedRecords(history));
  expect(disk.query('select id from sessions where endedAt is null')).toEqual([]);
  if (process.env.SEED) return;
  // The usual seed must keep reaching every action, and a pass.
  expect([...done].sort()).toEqual(Object.keys(actions).sort());
  expect(storedRecords().passes).not.toEqual([]);
}, 180_000);
