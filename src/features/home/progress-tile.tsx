import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { useTodayCount } from '@/records';
import { ROW } from '@/ui/layout/row';
import { Tappable } from '@/ui/controls/tappable';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { useBySize, useLayout } from '@/ui/layout/use-layout';

export function ProgressTile(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isTablet } = useLayout();
  const paddingVertical = useBySize({ short: 9, phone: 19, tablet: 22 });
  const count = useTodayCount();
  return (
    <Tappable
      testID="tile-progress"
      label={t('home.progress')}
      onPress={() => router.navigate('/progress')}
      style={[ROW, { paddingVertical }]}
    >
      <ChartColumn
        aria-hidden
        color={palette.inkSoft}
        size={isTablet ? 48 : 30}
        strokeWidth={3.4}
      />
      <Text variant={isTablet ? 'heading' : 'label'} style={{ flexGrow: 1 }}>
        {t('home.progress')}
      </Text>
      {Boolean(count) && (
        <Text variant="caption" color="inkSoft" style={{ flexShrink: 1 }}>
          {t('home.today', { count })}
        </Text>
      )}
    </Tappable>
  );
}
