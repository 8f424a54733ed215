import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/i18n';
import { useToday } from '@/platform/local-day';
import { stampedDates, useLearner, useRecordsQuery } from '@/records';
import { IconButton } from '@/ui/controls/button';
import { useGutter } from '@/ui/layout/use-layout';
import { goBack } from '@/ui/navigation/navigation';
import { sessionHref } from '@/ui/navigation/session-links';
import { radius, space } from '@/ui/theme/tokens';

import { PathMap } from './path-map';
import { useOpenStone } from './use-open-stone';

export function PathScreen(): ReactElement {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const margin = useGutter();
  const { id } = useLearner();
  const today = useToday();
  const stamps = useRecordsQuery(['practice', 'stamp', id, today], (records) =>
    stampedDates(records, id, today, today),
  ).data;
  const open = useOpenStone((href) => router.navigate(href));
  return (
    <View role="main" style={styles.fill}>
      <View style={[styles.bar, { top, left, right, margin }]}>
        <IconButton
          testID="back"
          tone="card"
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={goBack}
          style={styles.round}
        />
        <View
          accessible
          role="heading"
          aria-level={1}
          aria-label={t('home.path')}
          style={styles.name}
        />
        <IconButton
          testID="tables"
          tone="card"
          color="accent"
          icon={Grid3x3}
          label={t('course.stages.tables')}
          onPress={() => router.navigate('/tables')}
          style={styles.round}
        />
      </View>
      <PathMap
        onOpen={open}
        onPlay={() => router.navigate(sessionHref({ kind: stamps?.length ? 'extra' : 'today' }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    position: 'absolute',
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  name: { width: 1 },
  round: { borderRadius: radius.round, padding: space.sm },
});
