import {
  useEffect,
  type ReactNode,
  useRef,
  type DOMAttributes,
  type MouseEvent,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import { isCoasting } from './coasting.web';
import { guideKeyboardFocus } from './keyboard-focus.web';
import type { Finger, TouchAreaProps } from './touch-area-props';

export function TouchRoot({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => guideKeyboardFocus(), []);
  return children;
}

const PHASES = [
  ['touchmove', 'move'],
  ['touchend', 'up'],
  ['touchcancel', 'cancel'],
] as const;

const fingerOf = (touch: Touch): Finger => ({
  id: touch.identifier,
  x: touch.clientX,
  y: touch.clientY,
});
const mouseOf = (event: MouseEvent): Finger => ({ id: -1, x: event.clientX, y: event.clientY });

/** Listens on the touched element itself, which hears the end even once it has left the page. */
function follow(start: Touch, onFinger: TouchAreaProps['onFinger']): void {
  const element = start.target as HTMLElement;
  const following = new AbortController();
  const { signal } = following;
  for (const [type, phase] of PHASES) {
    const listener = (event: TouchEvent): void => {
      const touch = [...event.changedTouches].find((each) => each.identifier === start.identifier);
      if (!touch) return;
      if (phase !== 'move') following.abort();
      // Or the browser would go on to click whatever is under the finger by then.
      if (phase === 'up' && event.cancelable) event.preventDefault();
      onFinger(phase, fingerOf(touch));
    };
    element.addEventListener(type, listener, { signal, passive: phase !== 'up' });
  }
  // The browser has taken the finger for a scroll.
  element.addEventListener('pointercancel', () => onFinger('cancel', fingerOf(start)), { signal });
  onFinger('down', fingerOf(start));
}

/** A browser makes no click while two fingers are down, so fingers are followed one by one. */
export function TouchArea({
  disabled = false,
  isMain,
  onFinger,
  onActivate,
  ...props
}: TouchAreaProps): ReactElement {
  const isMouseDown = useRef(false);
  const handlers: DOMAttributes<HTMLElement> = {
    onTouchStart({ nativeEvent, target }) {
      if (isCoasting(nativeEvent)) return;
      for (const touch of nativeEvent.changedTouches) {
        if (touch.target === target) follow(touch, onFinger);
      }
    },
    onMouseDown(event) {
      // The keyboard's focus stays where it is, which also spares the page two style passes.
      event.preventDefault();
      isMouseDown.current = event.button === 0;
      if (isMouseDown.current) onFinger('down', mouseOf(event));
    },
    onMouseLeave(event) {
      isMouseDown.current = false;
      onFinger('cancel', mouseOf(event));
    },
    onClick(event) {
      if (isMouseDown.current) onFinger('up', mouseOf(event));
      else onActivate();
      isMouseDown.current = false;
    },
    onKeyDown(event) {
      if (event.key !== 'Enter' && event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onActivate();
    },
    // A long press is still a press.
    onContextMenu: (event) => event.preventDefault(),
  };
  const browserProps: object = { ...handlers, dataSet: { main: isMain || undefined } };
  return (
    <View
      tabIndex={disabled ? -1 : 0}
      aria-disabled={disabled}
      {...(disabled ? {} : browserProps)}
      {...props}
    />
  );
}
