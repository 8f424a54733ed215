import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Task } from '@/core/tasks/task';
import { useTranslation } from '@/i18n';

import { useBySize } from '../layout/use-layout';
import { Text } from '../theme/text';
import { usePalette } from '../theme/theme';
import { radius, space } from '../theme/tokens';

const SIZES = { short: 13, phone: 15, tablet: 20 };

/** The height that a task's note takes. */
export function useRoundingHeight(task: Task): number {
  const size = useBySize(SIZES);
  return 'places' in task && task.places !== undefined ? 2 * size : 0;
}

/** Every problem of a decimal subject carries it, so it does not tell which need rounding. */
export function RoundingNote({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation();
  const { accentWash } = usePalette();
  const size = useBySize(SIZES);
  if (!('places' in task) || task.places === undefined) return null;
  const { places, isYen } = task;
  const named = ([isYen ? 'yen' : 'whole', 'one'] as const)[places];
  return (
    <Text
      testID="rounding"
      variant="label"
      color="accent"
      size={size}
      style={[styles.note, { backgroundColor: accentWash, paddingVertical: size / 8 }]}
    >
      {named ? t(`exam.rounding.${named}`) : t('exam.rounding.places', { places })}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: {
    alignSelf: 'center',
    marginTop: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
});
