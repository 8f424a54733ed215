import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Session } from '@/core/session/session';
import { subjectScores } from '@/core/session/subjects';
import { useTranslation } from '@/i18n';
import { paperSubjectName } from '@/i18n/source-names';
import { Card } from '@/ui/layout/card';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

const LOSSES = ['wrong', 'unanswered'] as const;

/** Marks lost to mistakes call for care, and marks never reached call for speed. */
export function LostMarks({ papers }: { papers: readonly Session[] }): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const scores = papers.flatMap(subjectScores).filter(({ right, count }) => right < count);
  if (scores.length === 0) return null;
  const looks = {
    right: { backgroundColor: palette.pine },
    wrong: { backgroundColor: palette.kaki },
    unanswered: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: palette.inkSoft },
  } satisfies Record<string, ViewStyle>;
  return (
    <Card style={styles.card}>
      <Text role="heading" aria-level={2} variant="heading">
        {t('exam.lost.title')}
      </Text>
      {scores.map(
        ({ mode, points, ...score }) =>
          mode && (
            <View key={mode} testID={`lost-${mode}`} style={styles.subject}>
              <Text variant="label">{paperSubjectName(t, mode)}</Text>
              <View style={styles.bar}>
                {(['right', ...LOSSES] as const)
                  .filter((part) => score[part] > 0)
                  .map((part) => (
                    <View key={part} style={[styles.part, looks[part], { flex: score[part] }]} />
                  ))}
              </View>
              {LOSSES.filter((loss) => score[loss] > 0).map((loss) => (
                <View key={loss} style={styles.line}>
                  <View style={[styles.part, looks[loss]]} />
                  <Text variant="caption" style={styles.words}>
                    {t(`exam.lost.${loss}`, { problems: score[loss] })}
                  </Text>
                  <Text variant="label" color="inkSoft">{`−${score[loss] * points}`}</Text>
                </View>
              ))}
            </View>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  subject: { gap: space.xs },
  bar: { flexDirection: 'row', gap: 2 },
  part: { minWidth: 14, height: 14, borderRadius: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
