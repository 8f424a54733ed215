import type { ReactElement } from 'react';

import type { Answer } from '@/core/answer';
import type { Diagnosis } from '@/core/coach/diagnosis';
import { useTranslation } from '@/i18n';

import { Advice } from './advice';
import { CoachCard } from './coach-card';
import { ProblemLine } from './problem-line';
import { diagnosisWords } from './words';

export function SlipCard({
  answer,
  diagnosis,
}: {
  answer: Answer;
  diagnosis: Diagnosis | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const [lead, detail] = diagnosis
    ? diagnosisWords(t, answer.problem, diagnosis, answer.trace !== null)
    : ['', t('coach.unsure')];
  return (
    <CoachCard>
      <ProblemLine isSlip problem={answer.problem} stage={diagnosis?.stage} />
      <Advice lead={lead} detail={detail} />
    </CoachCard>
  );
}
