import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../theme/theme';
import { COLUMN_WIDTH, space } from '../theme/tokens';
import { useGutter } from './use-layout';

interface ScreenProps {
  /** Scenery, which runs under the margins and the system's bars. */
  backdrop?: ReactNode;
  header?: ReactNode;
  children: ReactNode;
}

/** A page that fills the safe area and never scrolls. */
export function Screen({ backdrop, header, children }: ScreenProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const margin = useGutter();
  return (
    <View
      role="main"
      style={{
        flex: 1,
        backgroundColor: palette.paper,
        paddingTop: insets.top + margin - space.sm,
        paddingBottom: Math.max(insets.bottom, margin),
        paddingLeft: Math.max(insets.left, margin),
        paddingRight: Math.max(insets.right, margin),
      }}
    >
      {backdrop}
      {header}
      {children}
    </View>
  );
}

interface ScrollScreenProps extends ScreenProps {
  /** Stays in view under the scrolling column. */
  footer?: ReactNode;
  maxWidth?: number;
}

/** A page with one scrolling column, which stays usable with the keyboard open. */
export function ScrollScreen({
  footer,
  maxWidth = COLUMN_WIDTH,
  children,
  ...screen
}: ScrollScreenProps): ReactElement {
  return (
    <Screen {...screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content, { maxWidth }]}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.column, styles.footer, { maxWidth }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', gap: space.md },
  content: { flexGrow: 1, paddingVertical: space.sm },
  footer: { paddingTop: space.sm },
});
