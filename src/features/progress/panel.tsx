import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/ui/layout/card';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { EVEN_SHARE, space } from '@/ui/theme/tokens';

interface PanelProps {
  title: string;
  /** Stands beside the title, or under it if there is no room. */
  aside?: ReactNode;
  testID?: string;
  children: ReactNode;
}

export function Panel({ title, aside, testID, children }: PanelProps): ReactElement {
  return (
    <Card testID={testID} style={styles.card}>
      <View style={styles.head}>
        <Text role="heading" aria-level={2} variant="label">
          {title}
        </Text>
        {aside}
      </View>
      {children}
    </Card>
  );
}

interface FiguresProps {
  figures: readonly { testID: string; value: string | number; caption: string }[];
  size: number;
}

/** A few large figures side by side. */
export function Figures({ figures, size }: FiguresProps): ReactElement {
  const rule = { borderLeftWidth: 1, borderColor: usePalette().hairline };
  return (
    <View style={styles.figures}>
      {figures.map(({ testID, value, caption }, index) => (
        <View key={testID} style={[EVEN_SHARE, index > 0 && rule]}>
          <Text testID={testID} variant="figure" size={size} color="accent" centered>
            {value}
          </Text>
          <Text variant="caption" color="inkSoft" centered>
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function Rule(): ReactElement {
  return <View style={{ height: 1, backgroundColor: usePalette().hairline }} />;
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  figures: { flexDirection: 'row' },
});
