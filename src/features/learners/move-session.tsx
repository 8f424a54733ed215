import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { useMoveSession, type StoredSession } from '@/records';
import { Choices } from '@/ui/controls/choices';
import { Section } from '@/ui/layout/section';

import { useNamedLearners } from './identity';

/** Says whose session this is, and corrects it with a tap. */
export function MoveSession({ session }: { session: StoredSession }): ReactElement | null {
  const { t } = useTranslation();
  const learners = useNamedLearners();
  const moveSession = useMoveSession();
  if (learners.length === 1) return null;
  return (
    <Section title={t('learners.move')}>
      <Choices
        label={t('learners.move')}
        options={learners.map(({ learner, name, icon }, index) => ({
          value: learner.id,
          label: name,
          icon,
          testID: `move-to-${index + 1}`,
        }))}
        value={session.learnerId}
        onChange={(learnerId) => void moveSession(session.id, learnerId)}
      />
    </Section>
  );
}
