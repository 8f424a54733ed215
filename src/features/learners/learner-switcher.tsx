import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { useChangeSettings, useLearner, useLearners } from '@/records';

import { LearnerChoices } from './learner-choices';

/** One tap for each child. A family with one child sees nothing. */
export function LearnerSwitcher(): ReactElement | null {
  const { t } = useTranslation();
  const { id } = useLearner();
  const change = useChangeSettings();
  if (useLearners().length === 1) return null;
  return (
    <LearnerChoices
      label={t('learners.who')}
      testID="learner"
      value={id}
      onChange={(learnerId) => change({ learnerId })}
    />
  );
}
