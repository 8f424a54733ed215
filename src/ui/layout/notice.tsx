import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconDisc } from '../art/icon-disc';
import { Landscape } from '../art/landscape';
import { Text } from '../theme/text';
import { usePalette } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { useBySize } from './use-layout';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills an empty or blocked screen with what happened and a way on. */
export function Notice({ icon, title, message, children }: NoticeProps): ReactElement {
  const palette = usePalette();
  const height = useBySize({ short: 72, phone: 120, tablet: 160 });
  return (
    <View style={styles.notice}>
      <View style={styles.picture}>
        <Landscape view="country" style={[styles.vignette, { width: 2.4 * height, height }]} />
        <IconDisc
          icon={icon}
          size={0.55 * height}
          style={[styles.disc, { borderColor: palette.paper }]}
        />
      </View>
      <Text role="heading" aria-level={1} variant="title" centered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="inkSoft" centered>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.md,
  },
  picture: { alignItems: 'center', paddingBottom: space.lg },
  vignette: { borderRadius: radius.xl, overflow: 'hidden' },
  disc: {
    position: 'absolute',
    bottom: -space.xs,
    borderWidth: space.xs,
  },
});
