import { assign, fromPromise, setup } from 'xstate';

import type { Decimal } from '@/core/number/decimal';
import type { TutorialStep } from '@/core/syllabus/tutorial';

const RING_MS = 900;

interface Context {
  readonly step: TutorialStep;
  /** What the beads read, from a wrong Check until they are mended. */
  readonly missedWith: Decimal | undefined;
}

type TutorialEvent = { type: 'WATCH' | 'TRY' } | { type: 'CHECK' | 'MOVE'; value: Decimal };

/** One step of the tutorial. Its screen provides the tick and the way on. */
export const tutorialMachine = setup({
  types: {} as { context: Context; events: TutorialEvent; input: TutorialStep },
  actors: { tick: fromPromise(async () => {}) },
  actions: { moveOn: () => undefined },
}).createMachine({
  id: 'tutorial',
  context: ({ input }) => ({ step: input, missedWith: undefined }),
  initial: 'trying',
  states: {
    trying: {
      on: {
        WATCH: { target: 'watching', actions: assign({ missedWith: undefined }) },
        MOVE: {
          guard: ({ context }) => context.missedWith !== undefined,
          actions: assign({
            missedWith: ({ context, event }) =>
              event.value === context.step.targetValue ? undefined : event.value,
          }),
        },
        CHECK: [
          {
            guard: ({ context, event }) => event.value === context.step.targetValue,
            target: 'ringed',
          },
          { actions: assign({ missedWith: ({ event }) => event.value }) },
        ],
      },
    },
    watching: { on: { TRY: 'trying' } },
    // The next step opens only once the tick is stored.
    ringed: { entry: assign({ missedWith: undefined }), invoke: { src: 'tick', onDone: 'ticked' } },
    ticked: { after: { [RING_MS]: 'done' } },
    done: { entry: 'moveOn' },
  },
});
