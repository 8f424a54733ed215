import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/ui/layout/badge';
import { Tappable } from '@/ui/controls/tappable';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { radius, space, washOf, type ColorName } from '@/ui/theme/tokens';
import { useLayout } from '@/ui/layout/use-layout';

interface TileProps {
  testID: string;
  label: string;
  icon: LucideIcon;
  color: ColorName;
  href: Href;
  badge?: string;
}

export function Tile({ testID, label, icon: Icon, color, href, badge }: TileProps): ReactElement {
  const tint = usePalette()[color];
  const { isShort, isTablet } = useLayout();
  const isFlat = isShort && !isTablet;
  const disc = { padding: isTablet ? space.lg : space.sm, backgroundColor: washOf(tint) };
  return (
    <Tappable
      testID={testID}
      label={badge ? `${label}, ${badge}` : label}
      onPress={() => router.navigate(href)}
      style={
        isFlat
          ? [styles.flat, badge !== undefined && styles.underBadge]
          : [styles.upright, isTablet && styles.roomy]
      }
    >
      <View style={!isFlat && [styles.disc, disc]}>
        <Icon aria-hidden color={tint} size={isTablet ? 56 : 28} />
      </View>
      <Text variant={isTablet ? 'title' : 'label'} style={styles.label}>
        {label}
      </Text>
      {badge !== undefined && (
        <Badge style={[styles.badge, { top: isFlat ? space.xs : space.md }]}>{badge}</Badge>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  upright: { flex: 1, justifyContent: 'space-between', gap: space.xs, padding: space.md },
  roomy: { padding: space.xl },
  flat: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  underBadge: { paddingTop: space.xl },
  disc: { alignSelf: 'flex-start', borderRadius: radius.round },
  label: { flexShrink: 1 },
  badge: { position: 'absolute', right: space.md, paddingVertical: 1 },
});
