import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';

import { Mark, type MarkKind } from '../art/mark';
import { space } from '../theme/tokens';
import { useLayout } from '../layout/use-layout';

/** A session at a glance: one mark for each problem. */
export function MarksRow({ marks }: { marks: readonly MarkKind[] }): ReactElement {
  const { t } = useTranslation();
  const count = (...kinds: MarkKind[]): number =>
    marks.filter((mark) => kinds.includes(mark)).length;
  const [right, wrong, answered] = [count('right'), count('wrong'), count('answered')];
  const left = count('current', 'waiting');
  const label =
    answered > 0 && right + wrong === 0
      ? t('common.unmarked', { answered, left })
      : t('common.marks', { right, wrong, left });
  const isLong = marks.length > 10;
  const size = (isLong ? 13 : 20) + (useLayout().isTablet ? 6 : 0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.row, { gap: isLong ? space.xs / 2 : space.sm }]}
    >
      {marks.map((kind, index) => (
        <Mark key={index} kind={kind} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
});
