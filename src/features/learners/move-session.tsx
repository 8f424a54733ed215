import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { useLearners, useMoveSession, type StoredSession } from '@/records';
import { Section } from '@/ui/layout/section';

import { LearnerChoices } from './learner-choices';

/** Says whose session this is, and corrects it with a tap. */
export function MoveSession({ session }: { session: StoredSession }): ReactElement | null {
  const { t } = useTranslation();
  const learners = useLearners();
  const moveSession = useMoveSession();
  if (learners.length === 1) return null;
  return (
    <Section title={t('learners.move')}>
      <LearnerChoices
        label={t('learners.move')}
        testID="move-to"
        value={session.learnerId}
        onChange={(learnerId) => void moveSession(session.id, learnerId)}
      />
    </Section>
  );
}
