import type { ReactElement } from 'react';

import type { Attempt } from '@/core/session/attempt';
import type { Diagnosis } from '@/core/coach/diagnosis';
import { useTranslation } from '@/i18n';
import { Working } from '@/ui/figures/working';

import { CoachCard } from './coach-card';
import { diagnosisWords } from './words';

const SMALLEST_WORKING = 13;

interface SlipCardProps {
  attempt: Attempt;
  diagnosis: Diagnosis | undefined;
  /** A typed answer has no beads to look at, so the problem is worked on paper. */
  isTyped: boolean;
}

export function SlipCard({ attempt, diagnosis, isTyped }: SlipCardProps): ReactElement {
  const { t } = useTranslation();
  const { task } = attempt;
  const [lead, detail] = diagnosis
    ? diagnosisWords(t, task, diagnosis, attempt.trace !== null)
    : ['', t('coach.unsure')];
  return (
    <CoachCard isSlip task={task} stage={diagnosis?.stage} lead={lead} detail={detail}>
      {isTyped && <Working task={task} minSize={SMALLEST_WORKING} />}
    </CoachCard>
  );
}
