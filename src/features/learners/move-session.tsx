import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { useLearners, useMoveChain, type ChainSummary } from '@/records';
import { Section } from '@/ui/layout/section';

import { LearnerChoices } from './learner-choices';

/** Says whose session this is, and corrects it with a tap. */
export function MoveSession({ chain }: { chain: ChainSummary }): ReactElement | null {
  const { t } = useTranslation();
  const learners = useLearners();
  const moveChain = useMoveChain();
  if (learners.length === 1) return null;
  return (
    <Section title={t('learners.move')}>
      <LearnerChoices
        label={t('learners.move')}
        testID="move-to"
        value={chain.learnerId}
        onChange={(learnerId) => void moveChain(chain.id, learnerId)}
      />
    </Section>
  );
}
