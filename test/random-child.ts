// A child who does anything at any moment, on the real screens, and keeps the model in step.
import { screen } from '@testing-library/react-native';

import type { Random } from '@/core/number/random';

import { restartApp, setForeground, tap, wait } from './app';
import { readBeads } from './beads';
import { press } from './fingers';
import { watchFlash } from './flash';
import { enter, readProblem, startSession } from './play';
import { handedIn, MINUTE, ModelSession, nextPaper, sittingFor, today } from './records-model';
import { solve } from './solve';
import { disk } from './stand-ins/sqlite';

const HOUR = 60 * MINUTE;
/** A running session's time is stored at least this often, but never during a flash. */
export const MOST_UNSAVED_MS = 10_500;
/** No action takes this long, so none is begun when less is left. */
const CLOSE_CALL_MS = 5000;

export const SUBJECTS = [
  { grade: 10, mode: 'mental_mitori' },
  { grade: 10, mode: 'mul' },
  { grade: 10, mode: 'flash' },
  { grade: 10, discipline: 'mental', modes: ['mental_mitori'] },
  { grade: 9, discipline: 'abacus', modes: ['mitori', 'mul'] },
  { grade: 10, discipline: 'flash', modes: ['flash'] },
];

/** Each place by the handle that tells it, the uppermost first. */
const SIGNS = {
  flash: 'flash-stage',
  lastPage: 'go-round',
  review: 'your-answer',
  problem: 'check',
  cover: 'start-paper',
  result: 'home',
  home: 'tile-abacus',
};

/** Every handle, those of covered screens too, in one search, since searching is most of the cost. */
function mountedHandles() {
  const elements = screen.getAllByTestId(/./, { includeHiddenElements: true });
  return Object.fromEntries(elements.map((element) => [element.props.testID, element]));
}

const placeOf = (handles) => Object.keys(SIGNS).find((place) => handles[SIGNS[place]]);

export function createChild(random: Random) {
  const history: ModelSession[] = [];
  let subjects = [];
  let place = 'home';
  let learner = 1;
  let session: ModelSession;
  let sitting;
  let countedToMs = 0;

  const isInSession = () => ['flash', 'lastPage', 'review', 'problem'].includes(place);

  function countTime() {
    if (isInSession()) session.spend(performance.now() - countedToMs);
    countedToMs = performance.now();
  }

  async function touch(gesture: Promise<unknown>) {
    await gesture;
    countTime();
    session.idleMs = 0;
  }

  function begin(next: ModelSession) {
    history.push((session = next));
    countedToMs = performance.now();
    place = next.subject.mode === 'flash' ? 'flash' : 'problem';
  }

  function showEnd() {
    const hasMore = session.sitting && handedIn(sitting).length < sitting.modes.length;
    place = hasMore && session.isComplete ? 'cover' : 'result';
  }

  function moveOn() {
    countTime();
    if (session.ending) return showEnd();
    if (session.nextOpen === -1) return void (place = 'lastPage');
    session.index = session.nextOpen;
    place = session.subject.mode === 'flash' ? 'flash' : 'problem';
  }

  async function linger(ms: number) {
    await wait(Math.min(ms, session.leftMs - CLOSE_CALL_MS));
    countTime();
  }

  async function runOutOfTime() {
    await wait(Math.max(0, session.leftMs) + 100);
    countTime();
    if (session.rules.limitMs) session.end('timeUp');
    else session.answer();
    moveOn();
  }

  async function work(error: number) {
    await linger(random.int(0, 3000));
    session.problem.inHand = session.problem.expected + error;
    await touch(enter(session.problem.inHand));
    await wait(500);
  }

  async function answer(error: number) {
    await work(error);
    await touch(tap('check'));
    session.answer();
    if (error && !session.sitting) return void (place = 'review');
    // The ring around a right answer.
    if (!session.sitting) await wait(560);
    moveOn();
  }

  /** The wall clock reads `stepMs` later, or earlier, when the child is back. */
  async function leave(stepMs: number, { isWarned = true, isKilled = false } = {}) {
    if (place === 'flash') await wait(random.int(0, 3000));
    countTime();
    const dateLeft = today();
    if (isWarned) await setForeground(false);
    else forgiveUnsavedTime();
    jest.setSystemTime(Date.now() + stepMs);
    await (isKilled ? restartApp() : setForeground(true));
    await wait();
    countedToMs = performance.now();

    const wasOver = session.ending;
    session.comeBack(stepMs, dateLeft);
    if (isKilled && place === 'lastPage') place = 'problem';
    if (!session.ending || (wasOver && !isKilled)) return;
    showEnd();
    if (!isKilled) return;
    if (!session.isComplete && !session.rules.isRetry) place = 'home';
    if (place === 'cover' && session.startDate !== today()) place = 'result';
  }

  function forgiveUnsavedTime() {
    disk.kill();
    const { activeMs } = disk.query('select activeMs from sessions order by rowid').at(-1);
    session.activeMs -= Math.max(0, Math.min(session.activeMs - activeMs, MOST_UNSAVED_MS));
  }

  const aWhile = () => random.int(MINUTE / 4, MINUTE);
  const anyStep = () => random.pick([aWhile(), aWhile(), 4.5 * MINUTE, -HOUR]);

  const actions = {
    right: () => answer(0),
    wrong: () => answer(1),
    leaveUnchecked: () => work(random.int(0, 1)),
    runOutOfTime,
    idle: () => linger(session.sitting ? aWhile() : 4 * MINUTE),
    pause: () => leave(aWhile()),
    pauseAndSetClockBack: () => leave(-HOUR),
    longBreak: () => leave(random.pick([5.1 * MINUTE, 20 * HOUR])),
    kill: () => leave(aWhile(), { isKilled: true, isWarned: false }),
    killInBackground: () => leave(anyStep(), { isKilled: true }),
    killForLong: () => leave(random.pick([5.1 * MINUTE, 20 * HOUR]), { isKilled: true }),
    async streak() {
      for (let count = 0; count < 7 && place === 'problem'; count++) {
        await answer(0);
        await look();
      }
    },
    async changeClock() {
      jest.setSystemTime(Date.now() + random.pick([-HOUR, 24 * HOUR]));
      await answer(0);
    },
    async answerOnFullDisk() {
      disk.setFull(true);
      await answer(1);
      expect(screen.getByTestId('unsaved')).toBeOnTheScreen();
      disk.setFull(false);
      await wait(3000);
      expect(screen.queryByTestId('unsaved')).toBeNull();
    },
    async killInMidWrite() {
      await work(1);
      disk.killAfter(random.int(0, 3));
      press('check');
      await wait();
      // No mark is shown for an answer that is not yet stored.
      expect(placeOf(mountedHandles())).toBe('problem');
      await leave(0, { isKilled: true, isWarned: false });
    },
    async watch() {
      const expected = solve((await watchFlash()).map(String));
      expect((session.problem.expected ??= expected)).toBe(expected);
      countTime();
      session.dueMs = session.hallMs + (session.rules.answerLimitMs ?? Infinity);
      place = 'problem';
    },
    async next() {
      await touch(tap('next'));
      moveOn();
    },
    async skip() {
      await touch(tap('skip'));
      if (session.nextOpen > session.index) moveOn();
      else place = 'lastPage';
    },
    async skipToEnd() {
      while (place === 'problem') {
        await actions.skip();
        await look();
      }
    },
    async goRound() {
      await touch(tap('go-round'));
      moveOn();
    },
    async handIn() {
      await touch(tap('hand-in'));
      session.end('finished');
      moveOn();
    },
    async almostQuit() {
      await touch(tap('quit'));
      await touch(tap('quit-stay'));
    },
    async quit() {
      await touch(tap('quit'));
      await touch(tap('quit-confirm'));
      session.end('quit');
      place = session.isComplete || session.rules.isRetry ? 'result' : 'home';
      if (screen.queryByTestId('start')) await tap('back');
    },
    async start() {
      if (subjects.length === 0) subjects = random.shuffle(SUBJECTS);
      const subject = { learner, ...subjects.pop() };
      if (subject.mode) {
        await startSession(subject.grade, subject.mode);
        return begin(new ModelSession(subject));
      }
      for (const handle of [`grade-${subject.grade}`, `tile-${subject.discipline}`, 'start-exam'])
        await tap(handle);
      sitting = sittingFor(history, subject);
      place = 'cover';
    },
    async startPaper() {
      await tap('start-paper');
      begin(nextPaper(sitting));
    },
    async retry() {
      const marked = session.sitting ? handedIn(sitting) : [session];
      const retries = marked.flatMap((one) => one.retry() ?? []);
      const buttons = screen.queryAllByTestId('retry');
      expect(buttons).toHaveLength(retries.length);
      if (retries.length === 0) return;
      await wait(500);
      press(buttons[0]);
      await wait();
      begin(retries[0]);
    },
    async home() {
      await tap('home');
      place = 'home';
    },
    async restart() {
      await restartApp();
      place = 'home';
    },
    async switchLearner() {
      learner = 3 - learner;
      await tap(`learner-${learner}`);
    },
  };

  /** Checks that the screen shows the problem, the work and the time that the model has. */
  async function look() {
    countTime();
    if (isInSession() && session.leftMs < CLOSE_CALL_MS) await runOutOfTime();
    const handles = mountedHandles();
    expect(placeOf(handles)).toBe(place);
    if (!isInSession()) return;
    const { index, problem, rules, subject } = session;
    expect(handles.counter).toHaveTextContent(`${index + 1}/${rules.total}`);
    if (place !== 'problem') return;
    if (subject.mode !== 'flash') {
      const { answer: expected } = readProblem();
      expect((problem.expected ??= expected)).toBe(expected);
    }
    const field = handles['answer-input'];
    expect(field ? Number(field.props.value) : readBeads()).toBe(problem.inHand ?? 0);
    if (!session.sitting) return;
    // The clock on the screen is redrawn a few times a second, and rounds up.
    await wait(250);
    countTime();
    const [minutes, seconds] = handles['time-left'].children.join('').split(':');
    expect(Math.abs(minutes * MINUTE + seconds * 1000 - 500 - session.leftMs)).toBeLessThan(1000);
  }

  /** Where the child is, in the detail that decides what can be done next. */
  function situation(): string {
    if (place === 'lastPage' && session.nextOpen === -1) return 'fullPaper';
    if (place !== 'problem' || !session.sitting) return place;
    return session.rules.limitMs ? 'paper' : 'flashPaper';
  }

  return { history, actions, look, situation, isInSession };
}
