import type { ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { Overlay, type OverlayProps } from '@/platform/overlay';

import { Text } from '../theme/text';
import { usePalette } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { useIsCovered } from './coverable';

interface DialogProps extends Omit<OverlayProps, 'label'> {
  title: string;
  message?: string;
}

/** A question over the current screen. It is open while it is rendered and its page shows. */
export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactElement | null {
  const palette = usePalette();
  if (useIsCovered()) return null;
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: palette.scrim }}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <View style={[styles.sheet, { backgroundColor: palette.paper }]}>
            <Text role="heading" aria-level={2} variant="title" centered>
              {title}
            </Text>
            {message !== undefined && (
              <Text color="inkSoft" centered>
                {message}
              </Text>
            )}
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  sheet: {
    width: '100%',
    maxWidth: 440,
    padding: space.xl,
    gap: space.md,
    borderRadius: radius.lg + space.sm,
  },
});
