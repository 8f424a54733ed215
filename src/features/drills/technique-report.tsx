import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { secondsPerStep, standingOf } from '@/core/coach/tally';
import { accuracyPercent } from '@/core/marking';
import { useTranslation } from '@/i18n';
import { Card } from '@/ui/card';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { StandingBadge } from './standing-badge';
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
        {hasEnough &&
          record.map((tally) => (
            <View key={tally.technique} testID={`technique-${tally.technique}`} style={styles.row}>
              <View style={styles.words}>
                <Text>{t(`common.technique.${tally.technique}`)}</Text>
                {standingOf(tally) !== 'tooLittle' && (
                  <Text variant="caption" color="inkSoft">
                    {t('coach.drills.pace', {
                      percent: accuracyPercent(tally.tries - tally.slips, tally.tries),
                      seconds: secondsPerStep(tally),
                    })}
                  </Text>
                )}
              </View>
              <StandingBadge standing={standingOf(tally)} />
            </View>
          ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
