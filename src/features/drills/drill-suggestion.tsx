import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { drillToSuggest } from '@/core/coach/tally';
import type { Wish } from '@/core/planners/wish';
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
  const attempts = session.attempts.filter((attempt) => attempt !== undefined);
  const technique = drillToSuggest(attempts, useTechniqueRecord() ?? []);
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
