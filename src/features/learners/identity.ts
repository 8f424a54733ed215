import type { LucideIcon } from 'lucide-react-native';
import Bird from 'lucide-react-native/icons/bird';
import Cat from 'lucide-react-native/icons/cat';
import Fish from 'lucide-react-native/icons/fish';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Squirrel from 'lucide-react-native/icons/squirrel';
import Turtle from 'lucide-react-native/icons/turtle';

import { useTranslation } from '@/i18n';
import { useLearners, type Learner } from '@/records';

export const PICTURE_ICONS: Readonly<Record<Learner['picture'], LucideIcon>> = {
  cat: Cat,
  rabbit: Rabbit,
  turtle: Turtle,
  bird: Bird,
  fish: Fish,
  squirrel: Squirrel,
};

/** Every learner, with what to call them: the first has no name until a parent gives one. */
export function useNamedLearners(): { learner: Learner; name: string; icon: LucideIcon }[] {
  const { t } = useTranslation();
  return useLearners().map((learner, index) => ({
    learner,
    name: learner.name || t('learners.unnamed', { number: index + 1 }),
    icon: PICTURE_ICONS[learner.picture],
  }));
}
