import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { accuracyPercent } from '@/core/number/counts';
import { useTranslation } from '@/i18n';
import { dateName } from '@/i18n/dates';
import type { DailyStat } from '@/records';
import { Card } from '@/ui/layout/card';
import { Mark } from '@/ui/art/mark';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

/** Whether the child practised today and how it went, at a glance. */
export function Today({
  day,
  lastPracticeDate,
}: {
  day: DailyStat;
  lastPracticeDate: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const accuracy = accuracyPercent(day.correct, day.problems);
  const firstTry = accuracyPercent(day.firstTryCorrect, day.firstTries);
  const hasPractised = day.problems > 0;
  const figures = {
    problems: day.problems,
    accuracy: accuracy === undefined ? '—' : `${accuracy}%`,
    // Any practice at all shows as a minute, never as none.
    minutes: Math.max(Number(hasPractised), Math.round(day.activeMs / 60_000)),
  };
  const [title, detail] = hasPractised
    ? [
        t('progress.practisedToday'),
        firstTry !== undefined && t('progress.firstTry', { percent: firstTry }),
      ]
    : lastPracticeDate
      ? [
          t('progress.notToday'),
          t('progress.lastPractice', { date: dateName(t, lastPracticeDate) }),
        ]
      : [t('progress.empty'), t('progress.emptyDetail')];
  return (
    <>
      <View style={styles.headline}>
        <Mark kind={hasPractised ? 'right' : 'waiting'} size={36} />
        <View style={styles.words}>
          <Text variant="title">{title}</Text>
          {detail && (
            <Text testID="today-detail" color="inkSoft">
              {detail}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.cards}>
        {(['problems', 'accuracy', 'minutes'] as const).map((name) => (
          <Card key={name} style={styles.card}>
            <Text testID={`today-${name}`} variant="figure" size={30} color="accent">
              {figures[name]}
            </Text>
            <Text variant="caption" color="inkSoft" centered>
              {t(`progress.${name}`)}
            </Text>
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.xs },
  words: { flex: 1 },
  cards: { flexDirection: 'row', gap: space.sm },
  card: { flex: 1, alignItems: 'center', gap: 0, paddingHorizontal: 0 },
});
