import { and, assign, fromPromise, not, setup, type SnapshotFrom } from 'xstate';

import type { SessionLog } from '@/records';

import {
  answersWith,
  answersWithBlanks,
  isComplete,
  nextOpenIndex,
  startRound,
  timeLeftMs,
  type Round,
  type SessionPlan,
  type Submission,
} from './round';
import { loggedAnswers, recordOf } from './round-records';
import { elapsedMs, pausedForMs, withRunning } from './stopwatch';

export const PAUSE_LIMIT_MS = 5 * 60_000;
export const RING_MS = 550;

interface Services {
  readonly log: SessionLog;
  readonly now: () => number;
}

interface Context extends Round, Services {
  /** The problems whose answers are about to be written. */
  readonly unwritten: readonly number[];
  readonly isAskingToQuit: boolean;
}

export type SessionEvent =
  | ({ type: 'ANSWER' } & Submission)
  | { type: 'FIRST_TERM' | 'LAST_TERM' | 'NEXT' | 'SKIP' | 'HAND_IN' }
  | { type: 'BACKGROUND' | 'FOREGROUND' | 'ASK_TO_QUIT' | 'STAY' | 'QUIT' };

/** Every way of practising runs on this machine; the exercise's rules choose the path. */
export const sessionMachine = setup({
  types: {} as { context: Context; events: SessionEvent; input: Services & { plan: SessionPlan } },
  actors: {
    writeAnswers: fromPromise<void, Context>(({ input: round }) =>
      round.log.saveAnswers(recordOf(round, round.now()), loggedAnswers(round, round.unwritten)),
    ),
  },
  guards: {
    isFlashed: ({ context }) => context.rules.flashIntervalMs !== undefined,
    marksAtEnd: ({ context }) => context.rules.marksAtEnd,
    hasPaperLimit: ({ context }) => context.rules.limitMs !== undefined,
    isComplete: ({ context }) => isComplete(context),
    isRight: ({ context }) => context.answers[context.index]?.isCorrect === true,
    isTimed: ({ context }) => context.dueAtMs !== undefined && context.stopwatch.isRunning,
    isOutOfTime: ({ context }) => timeLeftMs(context, context.now()) === 0,
    isInterrupted: ({ context }) => context.isAskingToQuit || !context.stopwatch.isRunning,
    wasPausedTooLong: ({ context }) =>
      pausedForMs(context.stopwatch, context.now()) > PAUSE_LIMIT_MS,
  },
  delays: { timeLeft: ({ context }) => timeLeftMs(context, context.now()), ring: RING_MS },
  actions: {
    stopClock: assign({
      stopwatch: ({ context }) => withRunning(context.stopwatch, false, context.now()),
    }),
    startClock: assign({
      stopwatch: ({ context }) => withRunning(context.stopwatch, true, context.now()),
    }),
    startAnswerLimit: assign(({ context: { rules, stopwatch, now } }) =>
      rules.answerLimitMs ? { dueAtMs: elapsedMs(stopwatch, now()) + rules.answerLimitMs } : {},
    ),
    // A timer may fire a moment early by the stopwatch.
    expire: assign({ dueAtMs: 0 }),
    poseNext: assign(({ context }) => ({
      index: nextOpenIndex(context),
      posedAtMs: elapsedMs(context.stopwatch, context.now()),
    })),
    mark: assign(({ context }, submission: Submission) => ({
      answers: answersWith(context, submission, context.now()),
      unwritten: [context.index],
    })),
    markBlanks: assign(({ context }) => ({
      answers: answersWithBlanks(context),
      unwritten: context.answers.flatMap((answer, index) => (answer ? [] : [index])),
    })),
    saveTime: ({ context }) => void context.log.saveSession(recordOf(context, context.now())),
    saveEnd: ({ context }) => void context.log.saveSession(recordOf(context, context.now(), true)),
  },
}).createMachine({
  id: 'session',
  context: ({ input: { plan, log, now } }) => ({
    ...startRound(plan, now()),
    log,
    now,
    unwritten: [],
    isAskingToQuit: false,
  }),
  initial: 'running',
  states: {
    running: {
      initial: 'posing',
      exit: ['stopClock', 'saveEnd'],
      on: {
        BACKGROUND: { actions: ['stopClock', 'saveTime'] },
        FOREGROUND: [{ guard: 'wasPausedTooLong', target: 'result' }, { actions: 'startClock' }],
        ASK_TO_QUIT: { actions: assign({ isAskingToQuit: true }) },
        STAY: { actions: assign({ isAskingToQuit: false }) },
        QUIT: 'left',
      },
      states: {
        posing: { always: [{ guard: 'isFlashed', target: 'flashing' }, { target: 'answering' }] },
        flashing: {
          initial: 'countdown',
          always: { guard: 'isInterrupted', target: 'held' },
          states: { countdown: { on: { FIRST_TERM: 'showing' } }, showing: {} },
          on: { LAST_TERM: 'answering' },
        },
        held: { always: { guard: not('isInterrupted'), target: 'flashing' } },
        answering: {
          entry: 'startAnswerLimit',
          initial: 'untimed',
          states: {
            untimed: { always: { guard: 'isTimed', target: 'timed' } },
            timed: {
              always: { guard: not('isTimed'), target: 'untimed' },
              after: { timeLeft: 'due' },
            },
            // The screen now sends whatever stands on the beads or in the field.
            due: { entry: 'expire' },
          },
          on: {
            ANSWER: { target: 'writing', actions: { type: 'mark', params: ({ event }) => event } },
            SKIP: { guard: 'hasPaperLimit', target: 'advancing' },
            HAND_IN: { guard: 'hasPaperLimit', target: 'handingIn' },
          },
        },
        writing: {
          tags: 'writing',
          invoke: {
            src: 'writeAnswers',
            input: ({ context }) => context,
            onDone: [
              {
                guard: and(['hasPaperLimit', 'isOutOfTime']),
                target: 'handingIn',
              },
              { guard: 'marksAtEnd', target: 'advancing' },
              { guard: 'isRight', target: 'ringed' },
              { target: 'review' },
            ],
          },
        },
        ringed: { after: { ring: 'advancing' } },
        review: { on: { NEXT: 'advancing' } },
        advancing: {
          always: [
            { guard: 'isComplete', target: '#session.result' },
            { target: 'posing', actions: 'poseNext' },
          ],
        },
        handingIn: {
          tags: 'writing',
          entry: 'markBlanks',
          invoke: {
            src: 'writeAnswers',
            input: ({ context }) => context,
            onDone: '#session.result',
          },
        },
      },
    },
    result: {},
    left: {},
  },
});

export type SessionSnapshot = SnapshotFrom<typeof sessionMachine>;
