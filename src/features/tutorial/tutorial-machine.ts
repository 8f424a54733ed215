import { assign, setup } from 'xstate';

import type { Decimal } from '@/core/number/decimal';
import type { TutorialStep } from '@/core/syllabus/tutorial';

const RING_MS = 900;

interface Context {
  readonly step: TutorialStep;
  /** What the beads read, from a wrong Check until they are mended. */
  readonly missedWith: Decimal | undefined;
}

type TutorialEvent = { type: 'WATCH' | 'TRY' } | { type: 'CHECK' | 'MOVE'; value: Decimal };

/** One step of the tutorial. Its screen provides the two actions. */
export const tutorialMachine = setup({
  types: {} as { context: Context; events: TutorialEvent; input: TutorialStep },
  actions: { tick: () => undefined, moveOn: () => undefined },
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
    ringed: { entry: ['tick', assign({ missedWith: undefined })], after: { [RING_MS]: 'done' } },
    done: { entry: 'moveOn' },
  },
});
