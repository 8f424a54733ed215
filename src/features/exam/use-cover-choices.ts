import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import type { WishFor } from '@/core/planners/wish';
import type { Syllabus } from '@/core/syllabus/examinations';
import { usePreferences, useWaitingPapers, type WaitingPaper } from '@/records';

export type Where = 'screen' | 'paper';

export interface CoverChoices {
  readonly where: Where;
  readonly waiting: readonly WaitingPaper[];
  /** The printed paper that Start would take up. */
  readonly chosen: WaitingPaper | undefined;
  readonly setSyllabus: (syllabus: Syllabus) => void;
  readonly setWhere: (where: Where) => void;
  readonly choose: (id: string) => void;
  readonly takeUp: (paper: WaitingPaper) => void;
  readonly print: () => void;
}

/** What a cover lets the child choose. It opens on a printed paper if one is waiting. */
export function useCoverChoices(exam: WishFor<'exam'>, isUnderWay: boolean): CoverChoices {
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const [, prefer] = usePreferences();
  const waiting = useWaitingPapers(exam);
  const [wished, setWhere] = useState<Where>();
  const [chosenId, choose] = useState<string>();
  const where = wished ?? (waiting.length > 0 && !isUnderWay ? 'paper' : 'screen');
  return {
    where,
    waiting,
    chosen: waiting.find(({ id }) => id === chosenId) ?? waiting[0],
    setWhere,
    choose,
    setSyllabus(syllabus) {
      if (syllabus === exam.syllabus) return;
      navigation.setParams({ syllabus, chain: undefined });
      prefer({ syllabus });
    },
    takeUp: ({ id }) => navigation.setParams({ printout: id, chain: id }),
    print: () => router.navigate({ pathname: '/print-paper', params: exam }),
  };
}
