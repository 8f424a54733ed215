import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';

const EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

let fingersUsed = 0;

/** Nothing is laid out under Jest, so a finger lands far from all others unless it is told where. */
export function newSpot() {
  return { x: 1000 * ++fingersUsed, y: 0 };
}

function gestureOf(element) {
  return element.props.gesture ?? gestureOf(element.parent);
}

/** Puts a finger on a control, with the events that Gesture Handler's native half sends. */
export function putFinger(control, spot = newSpot()) {
  const element = typeof control === 'string' ? screen.getByTestId(control) : control;
  const { handlerTag, config } = gestureOf(element);
  const isHit = config.enabled && StyleSheet.flatten(element.props.style)?.pointerEvents !== 'none';
  const id = ++fingersUsed;
  let { x } = spot;

  function send(phase: keyof typeof EVENT_TYPES) {
    if (!isHit) return;
    const changedTouches = [{ id, absoluteX: x, absoluteY: spot.y }];
    const event = { handlerTag, eventType: EVENT_TYPES[phase], changedTouches };
    act(() => DeviceEventEmitter.emit('onGestureHandlerEvent', event));
  }

  send('down');
  return {
    lift: () => send('up'),
    cancel: () => send('cancel'),
    slide(distance: number) {
      x += distance;
      send('move');
    },
  };
}

/** One tap on a handle or an element, with no time passing. */
export function press(control, spot = newSpot()) {
  putFinger(control, spot).lift();
}
