import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { dateName, weekdayName } from '@/i18n/dates';
import type { Animal } from '@/ui/art/animals';
import { DayStamp } from '@/ui/art/seals';
import { useBySize } from '@/ui/layout/use-layout';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { radius } from '@/ui/theme/tokens';

export interface WeekDay {
  /** A local date. */
  readonly date: string;
  readonly isToday: boolean;
  readonly isStamped: boolean;
}

/** A day without a stamp looks like a day to come: there is no streak to lose. */
export function WeekStamps({
  week,
  animal,
}: {
  week: readonly WeekDay[];
  animal: Animal;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const size = useBySize({ short: 30, phone: 38, tablet: 46 });
  return (
    <View style={styles.row}>
      {week.map(({ date, isToday, isStamped }) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={t(`home.partIs.${isStamped ? 'done' : 'waiting'}`, {
            name: dateName(t, date, 'short'),
          })}
          testID={isStamped ? 'day-stamp' : undefined}
          style={[
            styles.day,
            { width: size, height: size },
            !isStamped &&
              (isToday
                ? [styles.today, { borderColor: palette.accent }]
                : { backgroundColor: palette.sunken }),
          ]}
        >
          {isStamped ? (
            <DayStamp animal={animal} size={size} />
          ) : (
            <Text
              variant={isToday ? 'tag' : 'caption'}
              color={isToday ? 'accent' : 'inkSoft'}
              size={Math.round(0.35 * size)}
            >
              {weekdayName(t, date)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around' },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  today: { borderWidth: 2, borderStyle: 'dashed' },
});
