import { useEffect, useEffectEvent, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { BEGINNER, startFromRecords } from '@/core/planners/course/start';
import { snapshotAtHand } from '@/features/practice';
import { coursePlace, skillRecord, useLearner, useOpenRecords, useSetStart } from '@/records';

interface FirstDay {
  readonly state: 'reading' | 'asking' | 'placed';
  readonly beginAsNew: () => void;
}

/** Gives a learner with no starting point the one that their records show, or else asks. */
export function useFirstDay(): FirstDay {
  const { id } = useLearner();
  const { records } = useOpenRecords();
  const { showBoundary } = useErrorBoundary();
  const setStart = useSetStart(id);
  const [state, setState] = useState<FirstDay['state']>(() =>
    snapshotAtHand(records, id)?.history?.start ? 'placed' : 'reading',
  );

  const findStart = useEffectEvent(async (): Promise<FirstDay['state']> => {
    if (state === 'placed') return state;
    const place = await coursePlace(records, id);
    if (place.start) return 'placed';
    const start = startFromRecords(place, await skillRecord(records, id));
    if (!start) return 'asking';
    await setStart(start);
    return 'placed';
  });
  useEffect(() => void findStart().then(setState, showBoundary), [showBoundary]);

  return { state, beginAsNew: () => void setStart(BEGINNER).then(() => setState('placed')) };
}
