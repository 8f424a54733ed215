import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { drillToSuggest } from '@/core/planners/suggestion';
import type { Wish } from '@/core/planners/wish';
import { frameOf } from '@/core/session/item';
import type { Session } from '@/core/session/session';
import { useTranslation } from '@/i18n';
import { sourceName } from '@/i18n/source-names';
import { useIsPro } from '@/purchases';
import { skillRecord, useLearner, useRecordsQuery } from '@/records';
import { LinkRow } from '@/ui/controls/link-row';

interface DrillSuggestionProps {
  session: Session;
  onStart: (wish: Wish) => void;
}

export function DrillSuggestion({ session, onStart }: DrillSuggestionProps): ReactElement | null {
  const { t } = useTranslation();
  const { id } = useLearner();
  const { data: record } = useRecordsQuery(['skills', id, 'all'], (records) =>
    skillRecord(records, id),
  );
  const hasPro = useIsPro();
  const wish = record && drillToSuggest(record, hasPro);
  if (!wish || !session.plan.items.some(frameOf)) return null;
  const name = sourceName(t, wish.kind === 'unit' ? { ...wish, step: 'alone' } : wish);
  return (
    <LinkRow
      testID="suggested-drill"
      icon={Target}
      label={t('coach.drills.suggest', { technique: name })}
      onPress={() => onStart(wish)}
    />
  );
}
