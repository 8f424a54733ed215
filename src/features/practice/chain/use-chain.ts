import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import * as z from 'zod/mini';

import type { Wish } from '@/core/planners/wish';
import type { Session } from '@/core/session/session';
import { newId } from '@/platform/ids';
import { useIsPro } from '@/purchases';
import { closeChain, useLearner, useOpenRecords } from '@/records';
import { goBack } from '@/ui/navigation/navigation';
import { useLink } from '@/ui/navigation/use-link';

import { firstStep, stepAfter, type ChainStep } from './next-step';

interface RunningChain {
  /** Undefined while the records are read. */
  readonly step: ChainStep | undefined;
  readonly endSession: (session: Session, hasQuit: boolean) => void;
  /** Between two sessions. */
  readonly leave: () => void;
}

const linkSchema = z.object({ chain: z.string() });

/** Runs the wish that it is first given, one planned session after another. */
export function useChain(wish: Wish): RunningChain {
  const services = { ...useOpenRecords(), isPro: useIsPro() };
  const { outbox } = services;
  const { showBoundary } = useErrorBoundary();
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const learner = useLearner();
  const linkedId = useLink(linkSchema)?.chain;
  const [pending, setStep] = useState(() =>
    firstStep(services, { id: newId(), learnerId: learner.id, wish, sessions: [] }, linkedId),
  );

  useEffect(() => {
    if ('then' in pending) return void pending.then(setStep, showBoundary);
    const { kind, chain } = pending;
    if (kind === 'session') {
      // The link names the chain, so that a reload comes back to it. The first item is drawn first.
      const timer = setTimeout(() => navigation.setParams({ chain: chain.id }));
      return () => clearTimeout(timer);
    }
    void outbox.post((tx) => closeChain(tx, chain.id, kind === 'done' ? 'done' : 'left'));
    if (kind === 'left') goBack();
  }, [pending, outbox, navigation, showBoundary]);

  const step = 'then' in pending ? undefined : pending;
  return {
    step,
    endSession(session, hasQuit) {
      if (step?.kind !== 'session') return;
      const { chain } = step;
      const sessions = [...chain.sessions.slice(0, -1), { ...session, id: step.session.id }];
      setStep(stepAfter(services, { ...chain, sessions }, hasQuit));
    },
    leave: () => step && setStep({ kind: 'left', chain: step.chain }),
  };
}
