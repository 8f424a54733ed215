import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Cloud from 'lucide-react-native/icons/cloud';
import Pointer from 'lucide-react-native/icons/pointer';
import Settings from 'lucide-react-native/icons/settings';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LearnerSwitcher } from '@/features/learners';
import { useTranslation } from '@/i18n';
import { useLearner, usePasses } from '@/records';
import { IconButton } from '@/ui/controls/button';
import { ScrollScreen } from '@/ui/layout/screen';
import { Text } from '@/ui/theme/text';
import { EVEN_SHARE, space } from '@/ui/theme/tokens';
import { useGutter, useLayout } from '@/ui/layout/use-layout';

import { AbacusTile } from './abacus-tile';
import { GradePicker } from './grade-picker';
import { ProgressTile } from './progress-tile';
import { Tile } from './tile';

const TILE_ROWS = [
  [
    {
      id: 'mental',
      name: 'common.discipline.mental',
      icon: Cloud,
      color: 'pine',
      href: '/select?discipline=mental',
    },
    {
      id: 'flash',
      name: 'common.discipline.flash',
      icon: Zap,
      color: 'amber',
      href: '/select?discipline=flash',
    },
  ],
  [
    {
      id: 'free-play',
      name: 'home.freePlay',
      icon: Pointer,
      color: 'vermilion',
      href: '/free-play',
    },
    { id: 'tutorial', name: 'home.tutorial', icon: BookOpen, color: 'accent', href: '/tutorial' },
  ],
] as const;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const gap = { gap: useGutter() };
  const half = [gap, isLandscape ? EVEN_SHARE : styles.grow];
  const { lastTutorialStep } = useLearner();
  const isBeginner = usePasses()?.length === 0 && lastTutorialStep === 0;
  return (
    <ScrollScreen
      maxWidth={1400}
      header={
        <View style={styles.header}>
          <Text role="heading" aria-level={1} variant="title" style={styles.title}>
            {t('common.appName')}
          </Text>
          <IconButton
            testID="settings"
            icon={Settings}
            label={t('home.settings')}
            onPress={() => router.navigate('/settings')}
          />
        </View>
      }
    >
      <LearnerSwitcher />
      <View style={[styles.grow, gap, isLandscape && styles.row]}>
        <View style={half}>
          <GradePicker />
          <AbacusTile />
        </View>
        <View style={half}>
          {TILE_ROWS.map((tiles, row) => (
            <View key={row} style={[styles.grow, styles.row, gap]}>
              {tiles.map(({ id, name, ...tile }) => (
                <Tile
                  key={id}
                  {...tile}
                  testID={`tile-${id}`}
                  label={t(name)}
                  badge={id === 'tutorial' && isBeginner ? t('home.startHere') : undefined}
                />
              ))}
            </View>
          ))}
          <ProgressTile />
        </View>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.xs },
  grow: { flexGrow: 1 },
  title: { flex: 1 },
  row: { flexDirection: 'row' },
});
