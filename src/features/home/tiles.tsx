import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AbacusPicture } from '@/abacus/abacus-picture';
import { useTranslation } from '@/i18n';
import { useTodayCount } from '@/records';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { usePalette } from '@/ui/theme';
import { space, type ColorName } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';

export function AbacusTile(): ReactElement {
  const { t } = useTranslation();
  const { isShort, isTablet } = useLayout();
  const phoneWidth = isShort ? 96 : 160;
  return (
    <Tappable
      testID="tile-abacus"
      tone="primary"
      label={t('common.discipline.abacus')}
      onPress={() => router.navigate('/select?discipline=abacus')}
      style={[styles.hero, { padding: isShort ? space.sm : space.md }]}
    >
      <AbacusPicture value={2570} rodCount={4} width={isTablet ? 270 : phoneWidth} />
      <View style={styles.words}>
        <Text variant={isTablet ? 'figure' : 'title'} color="onPrimary">
          {t('common.discipline.abacus')}
        </Text>
        <Text aria-hidden variant={isTablet ? 'title' : 'heading'} color="onPrimary">
          + − × ÷
        </Text>
      </View>
    </Tappable>
  );
}

interface TileProps {
  testID: string;
  label: string;
  icon: LucideIcon;
  color: ColorName;
  href: Href;
}

export function Tile({ testID, label, icon: Icon, color, href }: TileProps): ReactElement {
  const palette = usePalette();
  const { isShort, isTablet, isLandscape } = useLayout();
  const isFlat = isShort && !isLandscape;
  const phoneSize = isFlat ? 26 : 36;
  return (
    <Tappable
      testID={testID}
      label={label}
      onPress={() => router.navigate(href)}
      style={[styles.tile, isFlat && styles.flatTile, isTablet && styles.wideTile]}
    >
      <View>
        <Icon
          aria-hidden
          color={palette[color]}
          size={isTablet ? 60 : phoneSize}
          strokeWidth={1.9}
        />
      </View>
      <Text variant={isTablet ? 'heading' : 'label'} style={styles.shrink}>
        {label}
      </Text>
    </Tappable>
  );
}

export function ProgressTile(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isShort, isTablet } = useLayout();
  const count = useTodayCount();
  return (
    <Tappable
      testID="tile-progress"
      label={t('home.progress')}
      onPress={() => router.navigate('/progress')}
      style={[styles.progress, !isShort && { minHeight: 68 }, isTablet && styles.wideProgress]}
    >
      <ChartColumn
        aria-hidden
        color={palette.inkSoft}
        size={isTablet ? 48 : 30}
        strokeWidth={3.4}
      />
      <Text variant={isTablet ? 'heading' : 'label'} style={styles.grow}>
        {t('home.progress')}
      </Text>
      {Boolean(count) && (
        <Text variant="caption" color="inkSoft" style={styles.shrink}>
          {t('home.today', { count })}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
  },
  words: { flexShrink: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  tile: {
    flex: 1,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  wideTile: { paddingHorizontal: space.xl, paddingVertical: space.xl },
  flatTile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.sm + 2,
  },
  wideProgress: { minHeight: 92, paddingHorizontal: space.xl },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
});
