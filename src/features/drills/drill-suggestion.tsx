import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import type { Answer } from '@/core/session/answer';
import { drillToSuggest } from '@/core/coach/tally';
import type { Exercise } from '@/core/planners/exercise';
import { useTranslation } from '@/i18n';
import { LinkRow } from '@/ui/controls/link-row';

import { useTechniqueRecord } from './use-technique-record';

interface DrillSuggestionProps {
  answers: readonly Answer[];
  onStart: (exercise: Exercise) => void;
}

export function DrillSuggestion({ answers, onStart }: DrillSuggestionProps): ReactElement | null {
  const { t } = useTranslation();
  const technique = drillToSuggest(answers, useTechniqueRecord() ?? []);
  if (!technique) return null;
  return (
    <LinkRow
      testID="suggested-drill"
      icon={Target}
      label={t('coach.drills.suggest', { technique: t(`common.technique.${technique}`) })}
      onPress={() => onStart({ kind: 'drill', technique })}
    />
  );
}
