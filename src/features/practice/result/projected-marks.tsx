import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { projectedMarks } from '@/core/planners/projected-marks';
import type { Session } from '@/core/session/session';
import { useTranslation } from '@/i18n';
import { Card } from '@/ui/layout/card';
import { RowWords } from '@/ui/layout/row';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

/** After the practice of one subject: what the same work would earn on its paper. */
export function ProjectedMarks({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  const marks = projectedMarks(session);
  if (!marks) return null;
  const { points, fullMarks, passScore, isShare, msEach, examMsEach } = marks;
  return (
    <Card testID="projection" style={styles.card}>
      <View style={styles.row}>
        <RowWords
          label={t('exam.projected.title')}
          detail={t(isShare ? 'exam.projected.share' : 'exam.projected.pass', { score: passScore })}
        />
        <Text testID="projected-marks" variant="title" color={points >= passScore ? 'pine' : 'ink'}>
          {`${points} / ${fullMarks}`}
        </Text>
      </View>
      <Text variant="caption" color="inkSoft">
        {t('exam.projected.pace', {
          own: Math.ceil(msEach / 1000),
          allowed: Math.floor(examMsEach / 1000),
        })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
