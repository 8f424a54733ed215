import { useTranslation } from '@/i18n';
import { useLearners, type Learner } from '@/records';

import { distinctNames } from './names';

/** Every learner, with what to call them: the first has no name until a parent gives one. */
export function useNamedLearners(): { learner: Learner; name: string }[] {
  const { t } = useTranslation();
  const learners = useLearners();
  const names = distinctNames(
    learners.map(({ name }) => name),
    (number) => t('learners.unnamed', { number }),
  );
  return learners.map((learner, index) => ({ learner, name: names[index] ?? '' }));
}
