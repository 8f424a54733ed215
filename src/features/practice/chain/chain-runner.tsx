import { useState, type ReactElement } from 'react';

import { needsPro } from '@/core/planners/locks';
import type { Wish } from '@/core/planners/wish';
import type { Session } from '@/core/session/session';
import { createSessionSaver, useOpenRecords, type Chain, type ChainSession } from '@/records';
import { LostScreen } from '@/ui/navigation/lost-screen';

import { SessionRunner } from '../session/session-runner';
import { Lock } from './lock';
import { useChain } from './use-chain';

export interface CoverProps {
  /** Its last session is the one about to begin. */
  chain: Chain;
  onStart: () => void;
  onLeave: () => void;
}

export interface ResultProps {
  chain: Chain;
  last: ChainSession;
  /** False where the wish was cut short. */
  isDone: boolean;
}

interface ChainRunnerProps {
  wish: Wish;
  /** Stands before each new session, with no clock running. */
  renderCover?: (cover: CoverProps) => ReactElement;
  renderResult: (result: ResultProps) => ReactElement;
}

/** Runs a wish to its result. Another wish on the same route begins afresh. */
export function ChainRunner(props: ChainRunnerProps): ReactElement {
  return <Steps key={JSON.stringify(props.wish)} {...props} />;
}

function Steps({ wish, renderCover, renderResult }: ChainRunnerProps): ReactElement | null {
  const { step, endSession, leave } = useChain(wish);
  if (!step || step.kind === 'left') return null;
  if (step.kind === 'session') {
    return (
      <Lock key={step.session.id} needsPro={needsPro(step.session.plan.source)}>
        <Part {...step} renderCover={renderCover} onEnd={endSession} onLeave={leave} />
      </Lock>
    );
  }
  const last = step.chain.sessions.at(-1);
  return last ? (
    renderResult({ chain: step.chain, last, isDone: step.kind === 'done' })
  ) : (
    <LostScreen />
  );
}

interface PartProps extends Pick<ChainRunnerProps, 'renderCover'>, Omit<CoverProps, 'onStart'> {
  session: ChainSession;
  onEnd: (session: Session, hasQuit: boolean) => void;
}

function Part({ chain, session, renderCover, onEnd, onLeave }: PartProps): ReactElement {
  const { outbox } = useOpenRecords();
  const [save] = useState(() => createSessionSaver(outbox, chain, session));
  const [hasBegun, setBegun] = useState(session.stopwatch.readAt !== null);
  if (renderCover && !hasBegun)
    return renderCover({ chain, onStart: () => setBegun(true), onLeave });
  return <SessionRunner session={session} save={save} onEnd={onEnd} />;
}
