import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

import { TouchRoot } from './touch-area';

export interface OverlayProps {
  label: string;
  /** Called for Android's back button, the Escape key and VoiceOver's scrub. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Lies over the whole window for as long as it is rendered. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
  return (
    <Modal transparent statusBarTranslucent aria-label={label} onRequestClose={onDismiss}>
      {Platform.OS === 'android' ? <TouchRoot>{children}</TouchRoot> : children}
    </Modal>
  );
}
