import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { useLearners, type ChainSummary } from '@/records';
import { Section } from '@/ui/layout/section';

import { LearnerChoices } from './learner-choices';

/** Says whose session this is. Another name leads to the gate, and to the question of moving it. */
export function SessionOwner({ chain }: { chain: ChainSummary }): ReactElement | null {
  const { t } = useTranslation();
  if (useLearners().length === 1) return null;
  return (
    <Section title={t('learners.move.owner')}>
      <LearnerChoices
        label={t('learners.move.owner')}
        testID="move-to"
        value={chain.learnerId}
        onChange={(to) =>
          to !== chain.learnerId &&
          router.navigate({ pathname: '/move-session', params: { session: chain.id, to } })
        }
      />
    </Section>
  );
}
