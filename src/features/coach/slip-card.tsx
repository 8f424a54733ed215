import type { ReactElement } from 'react';

import type { Answer } from '@/core/session/answer';
import type { Diagnosis } from '@/core/coach/diagnosis';
import { useTranslation } from '@/i18n';
import { Working } from '@/ui/figures/working';

import { CoachCard } from './coach-card';
import { diagnosisWords } from './words';

const SMALLEST_WORKING = 13;

interface SlipCardProps {
  answer: Answer;
  diagnosis: Diagnosis | undefined;
  /** A typed answer has no beads to look at, so the problem is worked on paper. */
  isTyped: boolean;
}

export function SlipCard({ answer, diagnosis, isTyped }: SlipCardProps): ReactElement {
  const { t } = useTranslation();
  const { problem } = answer;
  const [lead, detail] = diagnosis
    ? diagnosisWords(t, problem, diagnosis, answer.trace !== null)
    : ['', t('coach.unsure')];
  return (
    <CoachCard isSlip problem={problem} stage={diagnosis?.stage} lead={lead} detail={detail}>
      {isTyped && <Working problem={problem} minSize={SMALLEST_WORKING} />}
    </CoachCard>
  );
}
