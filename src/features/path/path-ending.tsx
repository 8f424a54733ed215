import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { oneLine, SpeakerButton, still } from '@/features/course';
import { Hop } from '@/ui/art/hop';
import { useBySize, useLayout } from '@/ui/layout/use-layout';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

import { PathMap } from './path-map';
import { useOpenStone } from './use-open-stone';

interface PathEndingProps {
  testID?: string;
  title: string;
  /** Draws what was earned. */
  stamp?: (size: number) => ReactElement;
  /** A row of buttons. */
  children: ReactNode;
}

/** Ends some practice on the path, where the child sees how far it has brought them. */
export function PathEnding({ testID, title, stamp, children }: PathEndingProps): ReactElement {
  const { isLandscape } = useLayout();
  const { paper } = usePalette();
  const insets = useSafeAreaInsets();
  const gap = useBySize({ short: space.md, phone: space.lg, tablet: space.xl });
  const size = useBySize({ short: 92, phone: 132, tablet: 190 });
  const open = useOpenStone((href) => router.replace(href));
  const sheet = {
    gap,
    padding: gap,
    paddingBottom: Math.max(gap, insets.bottom),
    paddingRight: Math.max(gap, insets.right),
    backgroundColor: paper,
  };
  return (
    <View role="main" style={[styles.fill, isLandscape && styles.row]}>
      <PathMap onOpen={open} />
      <View testID={testID} style={[sheet, isLandscape && styles.side]}>
        <View style={[styles.news, { gap }, !isLandscape && styles.row]}>
          {stamp && (
            <Hop times={3} height={size / 10}>
              {stamp(size)}
            </Hop>
          )}
          <View style={[styles.news, styles.words, isLandscape && styles.row]}>
            <Text role="heading" aria-level={1} variant="title" centered style={styles.words}>
              {title}
            </Text>
            <SpeakerButton words={still(oneLine(title))} subject={title} />
          </View>
        </View>
        <View style={[styles.row, { gap: space.sm }]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  side: { width: '44%', justifyContent: 'center' },
  news: { alignItems: 'center', justifyContent: 'center' },
  words: { flexShrink: 1, maxWidth: '100%', gap: space.sm },
});
