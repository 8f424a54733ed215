import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { drillToSuggest } from '@/core/coach/habits';
import type { Wish } from '@/core/planners/wish';
import { frameOf } from '@/core/session/item';
import type { Session } from '@/core/session/session';
import { useTranslation } from '@/i18n';
import { LinkRow } from '@/ui/controls/link-row';

import { useTechniqueRecord } from './use-technique-record';

interface DrillSuggestionProps {
  session: Session;
  onStart: (wish: Wish) => void;
}

export function DrillSuggestion({ session, onStart }: DrillSuggestionProps): ReactElement | null {
  const { t } = useTranslation();
  const technique = drillToSuggest(useTechniqueRecord() ?? []);
  if (!technique || !session.plan.items.some(frameOf)) return null;
  return (
    <LinkRow
      testID="suggested-drill"
      icon={Target}
      label={t('coach.drills.suggest', { technique: t(`common.technique.${technique}`) })}
      onPress={() => onStart({ kind: 'drill', technique })}
    />
  );
}
