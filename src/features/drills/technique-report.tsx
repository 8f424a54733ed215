import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TechniqueTally } from '@/core/coach/tally';
import { secondsPerStep, standingOf } from '@/core/coach/tally';
import { accuracyPercent } from '@/core/number/counts';
import { useTranslation } from '@/i18n';
import { Card } from '@/ui/layout/card';
import { Section } from '@/ui/layout/section';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

import { badgeOf } from './standing-badge';
import { useTechniqueRecord } from './use-technique-record';

/** For a parent: which bead techniques are solid, and which need work. */
export function TechniqueReport(): ReactElement | null {
  const { t } = useTranslation();
  const record = useTechniqueRecord();
  if (!record) return null;
  const hasEnough = record.some((tally) => standingOf(tally) !== 'tooLittle');
  return (
    <Section title={t('coach.drills.report')}>
      <Card testID="technique-report">
        {!hasEnough && <Text color="inkSoft">{t('coach.drills.none')}</Text>}
        {hasEnough && record.map((tally) => <TechniqueRow key={tally.technique} tally={tally} />)}
      </Card>
    </Section>
  );
}

function TechniqueRow({ tally }: { tally: TechniqueTally }): ReactElement {
  const { t } = useTranslation();
  const { technique, tries, slips } = tally;
  const standing = standingOf(tally);
  const isKnown = standing !== 'tooLittle';
  const { text, color } = badgeOf(t, standing);
  return (
    <View testID={`technique-${technique}`} style={styles.row}>
      <View style={styles.words}>
        <Text>{t(`common.technique.${technique}`)}</Text>
        {isKnown && (
          <Text variant="caption" color="inkSoft">
            {t('coach.drills.pace', {
              percent: accuracyPercent(tries - slips, tries),
              seconds: secondsPerStep(tally),
            })}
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
