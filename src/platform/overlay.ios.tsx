import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { OverlayProps } from './overlay';

/**
 * Not a Modal: UIKit refuses to present one while another is going away, which loses a dialog that
 * replaces a dialog. This is a plain view on the window, so it comes and goes in any order.
 */
export function Overlay({ onDismiss, children }: OverlayProps): ReactElement {
  return (
    <FullWindowOverlay>
      <View collapsable={false} onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
