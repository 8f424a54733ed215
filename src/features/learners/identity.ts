import { useTranslation } from '@/i18n';
import { useLearners, type Learner } from '@/records';

/** Every learner, with what to call them: the first has no name until a parent gives one. */
export function useNamedLearners(): { learner: Learner; name: string }[] {
  const { t } = useTranslation();
  return useLearners().map((learner, index) => ({
    learner,
    name: learner.name || t('learners.unnamed', { number: index + 1 }),
  }));
}
