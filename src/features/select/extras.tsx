import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Discipline, Grade } from '@/core/syllabus/grades';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { useBySize, useGridGap } from '@/ui/layout/use-layout';
import { usePalette } from '@/ui/theme/theme';
import { TOUCH_SIZE } from '@/ui/theme/tokens';

/** What else a tile leads to. These are only outlined, so that Start stays the thing to press. */
export function Extras({
  grade,
  discipline,
}: {
  grade: Grade;
  discipline: Discipline;
}): ReactElement {
  const { t } = useTranslation();
  const { hairline, paper } = usePalette();
  const minHeight = useBySize({ short: TOUCH_SIZE, phone: TOUCH_SIZE, tablet: 60 });
  const look = {
    kind: 'quiet',
    style: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight,
      borderWidth: 1.5,
      borderColor: hairline,
      backgroundColor: paper,
    },
  } as const;
  return (
    <View style={[styles.row, { gap: useGridGap() }]}>
      <Button
        {...look}
        testID="start-exam"
        icon={Timer}
        label={t('common.exam')}
        onPress={() => router.navigate({ pathname: '/exam', params: { grade, discipline } })}
      />
      {discipline === 'abacus' && (
        <Button
          {...look}
          testID="drills"
          icon={Target}
          label={t('home.select.drills')}
          onPress={() => router.navigate('/drills')}
        />
      )}
      {discipline === 'flash' && (
        <Button
          {...look}
          testID="flash-plus"
          icon={Gauge}
          label={t('home.select.flashPlus')}
          onPress={() => router.navigate('/flash-plus')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap' } });
