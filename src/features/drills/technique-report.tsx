import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { techniqueMastery, type TechniqueMastery } from '@/core/coach/habits';
import { TECHNIQUES, type Technique } from '@/core/soroban/moves';
import { useTranslation } from '@/i18n';
import { Card } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

import { groundsOf } from './grounds';
import { badgeOf } from './standing-badge';
import { useTechniqueRecord } from './use-technique-record';

/** For a parent: which bead techniques are solid, and which need work. */
export function TechniqueReport(): ReactElement | null {
  const { t } = useTranslation();
  const record = useTechniqueRecord();
  if (!record) return null;
  const rows = TECHNIQUES.map((technique) => ({
    technique,
    ...techniqueMastery(record, technique),
  }));
  const hasEnough = rows.some(({ standing }) => standing !== 'tooLittle');
  return (
    <Section title={t('coach.drills.report')}>
      <Card testID="technique-report">
        {!hasEnough && <Text color="inkSoft">{t('coach.drills.none')}</Text>}
        {hasEnough && rows.map((row) => <TechniqueRow key={row.technique} {...row} />)}
      </Card>
    </Section>
  );
}

function TechniqueRow(row: TechniqueMastery & { technique: Technique }): ReactElement {
  const { t } = useTranslation();
  const { technique, standing } = row;
  const isKnown = standing !== 'tooLittle';
  const { text, color } = badgeOf(t, standing);
  return (
    <View testID={`technique-${technique}`} style={styles.row}>
      <View style={styles.words}>
        <Text>{t(`common.technique.${technique}`)}</Text>
        {isKnown && (
          <Text variant="caption" color="inkSoft">
            {groundsOf(t, row)}
          </Text>
        )}
      </View>
      <Text variant={isKnown ? 'label' : 'caption'} color={color}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
