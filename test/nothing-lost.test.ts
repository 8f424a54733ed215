import { seededRandom } from '@/core/number/random';

import { openApp } from './app';
import { createChild, MOST_UNSAVED_MS, SUBJECTS } from './random-child';
import { expectedRecords } from './records-model';
import { launchRecords } from './sample-records';
import { disk } from './stand-ins/sqlite';

const SEED = Number(process.env.SEED ?? 4);
/** The run goes on beyond these until it has reached everything. */
const ACTIONS = 100;
/** An action that has not come up yet is this many times as likely. */
const NOVELTY = 3;

const INTERRUPTIONS = { pause: 2, pauseAndSetClockBack: 1, kill: 2, killInBackground: 2 };
const ENDINGS = { quit: 1, longBreak: 1, killForLong: 1 };
const AT_WORK = {
  ...{ wrong: 4, leaveUnchecked: 4, changeClock: 1, killInMidWrite: 1, almostQuit: 1 },
  ...INTERRUPTIONS,
  ...ENDINGS,
};

/** How likely each action is in each situation. */
const WEIGHTS = {
  home: { start: 4, switchLearner: 1 },
  cover: { startPaper: 1 },
  flash: { watch: 16, almostQuit: 1, ...INTERRUPTIONS, ...ENDINGS },
  problem: { streak: 8, idle: 2, answerOnFullDisk: 1, ...AT_WORK },
  paper: {
    ...{ streak: 10, idle: 1, answerOnFullDisk: 1, skip: 4, skipToEnd: 2, runOutOfTime: 1 },
    ...AT_WORK,
  },
  flashPaper: { right: 6, runOutOfTime: 3, ...AT_WORK },
  lastPage: { goRound: 4, handIn: 4, kill: 1, runOutOfTime: 1 },
  fullPaper: { handIn: 4, runOutOfTime: 1, killForLong: 1 },
  review: { next: 16, idle: 2, ...INTERRUPTIONS, ...ENDINGS },
  result: { retry: 2, home: 3, restart: 1 },
};

function storedRecords() {
  const learner = '(select rowid from learners where id = learnerId) as learner';
  return {
    sessions: disk.query(`select ${learner}, grade, mode, isRetry, total, correct, answered, ending,
      passed, activeMs from sessions order by rowid`),
    attempts: disk.query(`select ${learner}, "order", correctAnswer + 0 as expected,
      userAnswer + 0 as given, isCorrect, localDate as date
      from attempts order by (select rowid from sessions where id = sessionId), "order"`),
    passes: disk.query(`select ${learner}, grade, mode, localDate as date
      from grade_passes order by rowid`),
    certificates: disk.query(`select ${learner}, discipline, certificates.localDate as date
      from certificates join chains on chainId = id order by certificates.rowid`),
  };
}

test('after random practice, exams, kills and clock changes, the records equal the model', async () => {
  const random = seededRandom(SEED);
  const child = createChild(random);
  jest.useFakeTimers({ now: new Date(2026, 2, 1, 23, 55) });
  await (await launchRecords()).addLearner('B');
  disk.kill();
  await openApp();

  async function act(name: string) {
    await child.actions[name]();
    await child.look();
    const stored = storedRecords();
    const [running, model] = [stored.sessions.at(-1), child.history.at(-1)];
    if (child.isInSession() && running.activeMs < model.activeMs)
      running.activeMs = Math.min(model.activeMs, running.activeMs + MOST_UNSAVED_MS);
    expect(stored).toEqual(expectedRecords(child.history));
  }

  const done = [];
  function notYetReached(): string[] {
    const { passes, certificates } = expectedRecords(child.history);
    return [
      ...Object.keys(child.actions).filter((name) => !done.includes(name)),
      done.filter((name) => name === 'start').length < SUBJECTS.length && 'every subject',
      passes.length === 0 && 'a pass',
      certificates.length === 0 && 'a certificate',
    ].filter(Boolean);
  }

  while (done.length < (notYetReached().length > 0 ? 4 * ACTIONS : ACTIONS)) {
    const lots = Object.entries(WEIGHTS[child.situation()]).flatMap(([name, weight]) =>
      Array(done.includes(name) ? weight : weight * NOVELTY).fill(name),
    );
    done.push(random.pick(lots));
    await act(done.at(-1)).catch((cause) => {
      throw new Error(`Action ${done.length}, the last of ${done.slice(-8).join(', ')}`, { cause });
    });
  }
  expect(notYetReached()).toEqual([]);
}, 300_000);
