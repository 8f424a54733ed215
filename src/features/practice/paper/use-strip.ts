import { shallowEqual, useSelector } from '@xstate/react';

import { answeredItems } from '@/core/session/free-order';
import { subjectsOf, type SubjectSpan } from '@/core/session/subjects';

import type { SessionSnapshot } from '../session/session-machine';
import type { RunningSession } from '../session/use-session';

export interface StripCell {
  readonly index: number;
  /** Within its subject, from 1. */
  readonly number: number;
  readonly isAnswered: boolean;
  readonly isInHand: boolean;
}

export interface StripSubject extends SubjectSpan {
  readonly cells: readonly StripCell[];
  readonly isInHand: boolean;
}

/** The work in hand is left out, so that a bead move renders nothing. */
function answeredSoFar({ context: { session } }: SessionSnapshot): boolean[] {
  const { [session.index]: _inHand, ...works } = session.works;
  return answeredItems({ ...session, works });
}

/** A paper's problems by subject. It tells what is answered, and never what is right. */
export function useStrip({ actor, view }: RunningSession): StripSubject[] {
  const answered = useSelector(actor, answeredSoFar, shallowEqual);
  return subjectsOf(view.plan).map((subject) => {
    const cells = answered
      .slice(subject.first, subject.first + subject.count)
      .map((isAnswered, at) => {
        const index = subject.first + at;
        return { index, number: at + 1, isAnswered, isInHand: index === view.index };
      });
    return { ...subject, cells, isInHand: cells.some(({ isInHand }) => isInHand) };
  });
}
