import {
  assign,
  cancel,
  enqueueActions,
  fromCallback,
  fromPromise,
  not,
  setup,
  type ActorRefFrom,
  type SnapshotFrom,
} from 'xstate';

import type { Random } from '@/core/number/random';
import { answer, hasAnswer, interruptFlash, moveBeads } from '@/core/session/answering';
import { answeredItems, turnTo } from '@/core/session/free-order';
import { isProblem } from '@/core/session/item';
import { endPaper } from '@/core/session/on-paper';
import { itemOf, nextOpenIndex, withWork, workOf, type Session } from '@/core/session/session';
import type { Instant } from '@/core/session/stopwatch';
import { comeBack, goAway, openAnswer, tick, timeLeftMs, touch } from '@/core/session/timing';
import type { BeadChange } from '@/core/soroban/trace';
import type { SaveSession } from '@/records';

export const RING_MS = 550;
/** Work in hand is stored once the hands have rested this long. */
const REST_MS = 400;
/** And this often in any case, so that after a kill the time away is known. */
const HEARTBEAT_MS = 10_000;

interface Input {
  readonly session: Session;
  readonly save: SaveSession;
  readonly now: () => Instant;
  readonly random: Random;
  readonly isInForeground: boolean;
}

interface Context extends Omit<Input, 'isInForeground'> {
  /** The question that stands over the session. */
  readonly asking?: 'quit' | 'handIn' | 'finishEarly' | 'strip';
  /** The child has answered it with Stop. */
  readonly hasQuit?: boolean;
}

export type SessionEvent =
  /** `index` keeps the last item's beads from reaching the next. */
  | { type: 'MOVE_BEADS'; index: number; change: BeadChange }
  | { type: 'TYPE'; change: (text: string) => string }
  | { type: 'KEEP_PLACE'; place: number | undefined }
  | { type: 'GO_TO'; index: number }
  | { type: 'ASK'; about: 'finishEarly' | 'strip' }
  | { type: 'CHECK' | 'NEXT' | 'SKIP' | 'GO_ROUND' | 'HAND_IN' | 'FIRST_TERM' | 'LAST_TERM' }
  | { type: 'TOUCH' | 'SAVE' | 'BACKGROUND' | 'FOREGROUND' | 'ASK_TO_QUIT' | 'STAY' | 'QUIT' };

type Rule = (session: Session, context: Context) => Session;

/** Applies a rule to the session, as something that the child did. */
const byHand = (rule: Rule) => ({ type: 'apply', params: { clock: touch, rule } }) as const;
/** Applies a rule that time alone has brought about. */
const byItself = (rule: Rule) => ({ type: 'apply', params: { clock: tick, rule } }) as const;

const unchanged: Rule = (session) => session;
const poseNext: Rule = (session) => turnTo(session, nextOpenIndex(session) ?? session.index);
/** Answers from paper have no attempts until they are handed in, so the round starts at a blank. */
const goRound: Rule = (session, context) =>
  session.pensDown
    ? turnTo(session, Math.max(0, answeredItems(session).indexOf(false)))
    : poseNext(session, context);
/** Leaving does not end a paper that lies on the desk. Its clock runs on, and its answers can wait. */
const quit: Rule = (session, { now }) =>
  session.plan.policy.isOnPaper
    ? goAway(session, now())
    : { ...session, ending: session.ending ?? 'quit' };

/** Every way of practising runs on this machine. It knows items and a policy, and nothing else. */
export const sessionMachine = setup({
  types: {} as { context: Context; events: SessionEvent; input: Input },
  actors: {
    write: fromPromise<void, Context>(({ input: { save, session } }) => save(session)),
    heartbeat: fromCallback(({ sendBack }) => {
      const timer = setInterval(() => sendBack({ type: 'SAVE' }), HEARTBEAT_MS);
      return () => clearInterval(timer);
    }),
  },
  guards: {
    hasEnded: ({ context }) => context.session.ending !== undefined,
    wasCutShort: ({ context: { session } }) => (session.ending ?? 'finished') !== 'finished',
    isFreeOrder: ({ context }) => context.session.plan.policy.order === 'free',
    allowsBlank: ({ context }) => context.session.plan.policy.allowsBlank === true,
    hasPaperLimit: ({ context }) => context.session.plan.policy.limitMs !== undefined,
    isMarked: ({ context: { session } }) =>
      session.plan.policy.order === 'fixed' && session.attempts[session.index] !== undefined,
    hidesMark: ({ context: { session } }) =>
      session.plan.policy.marks === 'end' || !isProblem(itemOf(session)),
    isExample: ({ context }) => !isProblem(itemOf(context.session)),
    hasAnswer: ({ context }) => hasAnswer(context.session),
    isRight: ({ context: { session } }) => session.attempts[session.index]?.isCorrect === true,
    isAllAnswered: ({ context }) => nextOpenIndex(context.session) === undefined,
    isLastOpen: ({ context: { session } }) => (nextOpenIndex(session) ?? 0) <= session.index,
    awaitsFlash: ({ context: { session } }) =>
      itemOf(session).prompt.kind === 'flashed' && !workOf(session).wasFlashed,
    isInterrupted: ({ context }) => Boolean(context.asking) || !context.session.stopwatch.isRunning,
    isPresent: ({ context }) => context.session.stopwatch.isRunning,
    isTimed: ({ context: { session } }) =>
      session.stopwatch.isRunning && timeLeftMs(session) !== Infinity,
  },
  delays: { timeLeft: ({ context }) => timeLeftMs(tick(context.session, context.now())) },
  actions: {
    apply: assign(({ context }, { clock, rule }: { clock: typeof tick; rule: Rule }) => ({
      session: rule(clock(context.session, context.now()), context),
    })),
    work: enqueueActions(({ context, enqueue }, { rule }: { rule: Rule }) => {
      enqueue.assign({ session: rule(touch(context.session, context.now()), context) });
      enqueue.cancel('rest');
      enqueue.raise({ type: 'SAVE' }, { id: 'rest', delay: REST_MS });
    }),
    dropPaperQuestion: assign({
      asking: ({ context: { asking } }) => (asking === 'quit' ? asking : undefined),
    }),
    save: ({ context }) => void context.save(context.session),
  },
}).createMachine({
  id: 'session',
  context: ({ input: { session, isInForeground, ...services } }) => {
    const taken = session.stopwatch.readAt ? interruptFlash(session, services.random) : session;
    return { ...services, session: isInForeground ? comeBack(taken, services.now()) : taken };
  },
  initial: 'running',
  states: {
    running: {
      initial: 'posing',
      invoke: { src: 'heartbeat' },
      always: { guard: 'wasCutShort', target: 'ending' },
      on: {
        TOUCH: { actions: byHand(unchanged) },
        SAVE: { guard: 'isPresent', actions: [byItself(unchanged), 'save'] },
        BACKGROUND: { actions: [byItself((session, { now }) => goAway(session, now())), 'save'] },
        FOREGROUND: { actions: [byItself((session, { now }) => comeBack(session, now())), 'save'] },
        ASK_TO_QUIT: { actions: [byHand(unchanged), assign({ asking: 'quit' })] },
        STAY: { actions: [byHand(unchanged), assign({ asking: undefined })] },
        QUIT: { target: 'ending', actions: [byHand(quit), assign({ hasQuit: true })] },
      },
      states: {
        posing: {
          entry: 'save',
          always: [
            { guard: 'hasEnded', target: '#session.ending' },
            { guard: 'isMarked', target: 'marking' },
            { guard: 'awaitsFlash', target: 'flashing' },
            { target: 'answering' },
          ],
        },
        flashing: {
          initial: 'countdown',
          always: { guard: 'isInterrupted', target: 'held' },
          states: { countdown: { on: { FIRST_TERM: 'showing' } }, showing: {} },
          on: {
            // A write could delay a term.
            SAVE: {},
            LAST_TERM: {
              target: 'posing',
              actions: byItself((session) => openAnswer(withWork(session, { wasFlashed: true }))),
            },
          },
        },
        held: {
          entry: byItself((session, { random }) => interruptFlash(session, random)),
          always: { guard: not('isInterrupted'), target: 'flashing' },
        },
        answering: {
          entry: byItself(openAnswer),
          exit: cancel('rest'),
          initial: 'untimed',
          states: {
            untimed: { always: { guard: 'isTimed', target: 'timed' } },
            timed: {
              always: { guard: not('isTimed'), target: 'untimed' },
              after: {
                timeLeft: [
                  {
                    guard: 'hasPaperLimit',
                    target: '#session.running.posing',
                    actions: [
                      byItself((session) => endPaper(session, 'timeUp')),
                      'dropPaperQuestion',
                    ],
                  },
                  { target: '#session.running.writing', actions: byItself(answer) },
                ],
              },
            },
          },
          on: {
            MOVE_BEADS: {
              guard: ({ context, event }) => event.index === context.session.index,
              actions: {
                type: 'work',
                params: ({ event }) => ({ rule: (session) => moveBeads(session, event.change) }),
              },
            },
            TYPE: {
              actions: {
                type: 'work',
                params: ({ event }) => ({
                  rule: (session) =>
                    withWork(session, { typed: event.change(workOf(session).typed) }),
                }),
              },
            },
            KEEP_PLACE: {
              actions: {
                type: 'work',
                params: ({ event: { place } }) => ({
                  rule: (session) => withWork(session, { place }),
                }),
              },
            },
            CHECK: { guard: 'hasAnswer', target: 'writing', actions: byHand(answer) },
            NEXT: { guard: 'isExample', target: 'writing', actions: byHand(answer) },
            SKIP: [
              { guard: 'allowsBlank', target: 'writing', actions: byHand(answer) },
              { guard: not('isFreeOrder') },
              { guard: 'isLastOpen', actions: assign({ asking: 'handIn' }) },
              { target: 'posing', actions: byHand(poseNext) },
            ],
            GO_ROUND: {
              guard: 'isFreeOrder',
              target: 'posing',
              actions: [byHand(goRound), 'dropPaperQuestion'],
            },
            GO_TO: {
              guard: 'isFreeOrder',
              target: 'posing',
              actions: [
                {
                  type: 'apply',
                  params: ({ event }) => ({
                    clock: touch,
                    rule: (session) => turnTo(session, event.index),
                  }),
                },
                'dropPaperQuestion',
              ],
            },
            ASK: { guard: 'isFreeOrder', actions: assign({ asking: ({ event }) => event.about }) },
            HAND_IN: {
              guard: 'isFreeOrder',
              target: 'posing',
              actions: [byHand((session) => endPaper(session, 'finished')), 'dropPaperQuestion'],
            },
          },
        },
        writing: {
          tags: 'writing',
          invoke: { src: 'write', input: ({ context }) => context, onDone: 'marking' },
        },
        marking: {
          always: [
            { guard: 'hidesMark', target: 'advancing' },
            { guard: 'isRight', target: 'ringed' },
            { target: 'review' },
          ],
        },
        ringed: { after: { [RING_MS]: 'advancing' } },
        review: { on: { NEXT: { target: 'advancing', actions: byHand(unchanged) } } },
        advancing: {
          always: [
            { guard: 'hasEnded', target: '#session.ending', actions: byItself(unchanged) },
            { guard: 'isAllAnswered', target: 'answering', actions: assign({ asking: 'handIn' }) },
            { target: 'posing', actions: byItself(poseNext) },
          ],
        },
      },
    },
    ending: {
      tags: 'writing',
      invoke: { src: 'write', input: ({ context }) => context, onDone: 'result' },
    },
    result: {},
  },
});

export type SessionActor = ActorRefFrom<typeof sessionMachine>;
export type SessionSnapshot = SnapshotFrom<typeof sessionMachine>;
