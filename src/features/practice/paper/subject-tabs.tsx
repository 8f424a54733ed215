import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { paperSubjectName } from '@/i18n/source-names';
import { Emblem } from '@/ui/art/emblem';
import { MODE_EMBLEMS } from '@/ui/art/emblems';
import { Tappable } from '@/ui/controls/tappable';
import { useLayout } from '@/ui/layout/use-layout';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';

import type { StripSubject } from './use-strip';

interface SubjectTabsProps {
  subjects: readonly StripSubject[];
  onTurnTo: (index: number) => void;
}

/** Each opens its subject at the first problem that has no answer. */
export function SubjectTabs({ subjects, onTurnTo }: SubjectTabsProps): ReactElement {
  const { t } = useTranslation();
  const { card } = usePalette();
  const { isTablet } = useLayout();
  return (
    <View role="radiogroup" aria-label={t('exam.strip.subjects')} style={styles.row}>
      {subjects.map(({ mode, first, count, cells, isInHand }) => {
        if (!mode) return null;
        const open = cells.filter(({ isAnswered }) => !isAnswered);
        const name = paperSubjectName(t, mode);
        const done = t('exam.strip.done', { answered: count - open.length, total: count });
        return (
          <Tappable
            key={mode}
            testID={`tab-${mode}`}
            role="radio"
            aria-checked={isInHand}
            label={`${name}, ${done}`}
            tone="sunken"
            onPress={() => isInHand || onTurnTo(open[0]?.index ?? first)}
            style={[
              styles.tab,
              isInHand ? [styles.joined, { backgroundColor: card }] : styles.apart,
            ]}
          >
            <Emblem name={MODE_EMBLEMS[mode]} size={isTablet ? 44 : 34} />
            {isTablet && (
              <Text
                variant="label"
                size={18}
                color={isInHand ? 'accent' : 'inkSoft'}
                style={styles.name}
              >
                {name}
              </Text>
            )}
            <Text variant="caption" color="inkSoft" maxFontSizeMultiplier={1.2}>
              {done}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  tab: {
    flex: 1,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
  joined: { paddingBottom: space.xs, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  apart: { marginBottom: space.xs },
  name: { flex: 1 },
});
