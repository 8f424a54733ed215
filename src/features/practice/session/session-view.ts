import { workOf, type Session } from '@/core/session/session';
import type { Work } from '@/core/session/work';

import type { SessionSnapshot } from './session-machine';

const PHASES = ['flashing', 'held', 'answering', 'ringed', 'review'] as const;

/** What the screen draws. The trace and the clock are left out, so a bead move renders nothing. */
export interface SessionView
  extends
    Pick<Session, 'plan' | 'attempts' | 'index' | 'pensDown'>,
    Pick<Work, 'typed' | 'place' | 'freshTask'> {
  readonly phase: (typeof PHASES)[number] | 'writing' | 'result';
  readonly asking: SessionSnapshot['context']['asking'];
}

export function viewOf(state: SessionSnapshot): SessionView {
  const { session, asking } = state.context;
  const { plan, attempts, index, pensDown } = session;
  const { typed, place, freshTask } = workOf(session);
  const phase =
    PHASES.find((running) => state.matches({ running })) ??
    (state.hasTag('writing') ? 'writing' : 'result');
  return { plan, attempts, index, pensDown, typed, place, freshTask, phase, asking };
}
