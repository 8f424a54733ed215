import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import type { RunningSession } from '../session/use-session';
import { AnswerSheet } from './answer-sheet';
import { HallClock } from './hall-clock';
import { useCall } from './use-call';

/** Keeps the time for a printed paper, calls its end, and then takes its answers. */
export function OnPaperStage(running: RunningSession): ReactElement {
  const { pensDown } = running.view;
  const [wasAtWork] = useState(!pensDown);
  const call = useEffectEvent(useCall());
  useEffect(() => {
    if (wasAtWork && pensDown?.ending === 'timeUp') call('stop');
  }, [wasAtWork, pensDown]);
  return pensDown ? <AnswerSheet {...running} /> : <HallClock actor={running.actor} />;
}
