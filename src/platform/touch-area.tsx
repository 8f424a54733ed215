import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type GestureTouchEvent } from 'react-native-gesture-handler';

import type { FingerPhase, TouchAreaProps } from './touch-area-props';

/** Each window needs one above its areas: the app's, and on Android a dialog's. */
export { GestureHandlerRootView as TouchRoot } from 'react-native-gesture-handler';

/** A small child may hold a button for far longer than the library's half second. */
const LONGEST_HOLD_MS = 60_000;

/**
 * React Native's own touches will not do: it has one responder for all fingers, and on Android it
 * gives every later finger to the view under the first. Gesture Handler finds a view for each.
 */
export function TouchArea({
  disabled = false,
  isMain: _isMain,
  onFinger,
  onActivate,
  ...props
}: TouchAreaProps): ReactElement {
  const report =
    (phase: FingerPhase) =>
    ({ changedTouches }: GestureTouchEvent): void =>
      changedTouches.forEach(({ id, absoluteX: x, absoluteY: y }) => onFinger(phase, { id, x, y }));
  const gesture = Gesture.Tap()
    .enabled(!disabled)
    .runOnJS(true)
    .maxDuration(LONGEST_HOLD_MS)
    .shouldCancelWhenOutside(false)
    .onTouchesDown(report('down'))
    .onTouchesMove(report('move'))
    .onTouchesUp(report('up'))
    .onTouchesCancelled(report('cancel'));
  // VoiceOver calls the first. TalkBack and an Android keyboard call the second.
  const fingerless = disabled ? {} : { onAccessibilityTap: onActivate, onClick: onActivate };
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        focusable={!disabled}
        aria-disabled={disabled}
        // Or a scroll view takes the tap for one on its background, and puts the keyboard away.
        onStartShouldSetResponder={() => !disabled}
        {...fingerless}
        {...props}
      />
    </GestureDetector>
  );
}
