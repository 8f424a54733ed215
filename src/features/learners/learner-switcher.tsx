import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { useChangeSettings, useLearner } from '@/records';
import { Choices } from '@/ui/controls/choices';

import { useNamedLearners } from './identity';

/** One tap for each child. A family with one child sees nothing. */
export function LearnerSwitcher(): ReactElement | null {
  const { t } = useTranslation();
  const learners = useNamedLearners();
  const { id } = useLearner();
  const change = useChangeSettings();
  if (learners.length === 1) return null;
  return (
    <Choices
      label={t('learners.who')}
      options={learners.map(({ learner, name, icon }, index) => ({
        value: learner.id,
        label: name,
        icon,
        testID: `learner-${index + 1}`,
      }))}
      value={id}
      onChange={(learnerId) => change({ learnerId })}
    />
  );
}
