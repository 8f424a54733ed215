// The native half of a manual gesture, after RNManualHandler.m, RNGestureHandlerPointerTracker.m,
// GestureHandler.kt and GestureHandlerOrchestrator.kt. Gesture Handler's JavaScript runs above it.
import { DeviceEventEmitter, Platform } from 'react-native';

const STATES = ['idle', 'failed', 'began', 'cancelled', 'active', 'ended'] as const;
const EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

export type Phase = keyof typeof EVENT_TYPES;

const handlers = new Map();

function report(handler, phase: Phase, changedTouches, numberOfTouches = handler.touches.size) {
  if (!handler.config.needsPointerData) return;
  DeviceEventEmitter.emit('onGestureHandlerEvent', {
    handlerTag: handler.tag,
    state: STATES.indexOf(handler.state),
    eventType: EVENT_TYPES[phase],
    changedTouches,
    numberOfTouches,
  });
}

function cancelTouches(handler) {
  const touches = [...handler.touches.values()];
  handler.touches.clear();
  // iOS counts them down only after it has sent the event.
  if (touches.length > 0)
    report(handler, 'cancel', touches, Platform.OS === 'ios' ? touches.length : 0);
}

function moveTo(handler, state: (typeof STATES)[number]) {
  const isOver = state !== 'began' && state !== 'active';
  if (isOver) cancelTouches(handler);
  if (handler.state === (isOver ? 'idle' : state)) return;
  const oldState = STATES.indexOf(handler.state);
  handler.state = isOver ? 'idle' : state;
  DeviceEventEmitter.emit('onGestureHandlerStateChange', {
    handlerTag: handler.tag,
    state: STATES.indexOf(state),
    oldState,
  });
}

function track(handler, phase: Phase, touches) {
  const changed = touches.filter(({ id }) => phase === 'down' || handler.touches.has(id));
  for (const touch of changed) {
    if (phase === 'up') handler.touches.delete(touch.id);
    else handler.touches.set(touch.id, touch);
  }
  if (changed.length > 0) report(handler, phase, changed);
}

export const glass = {
  /** No touch ends a manual gesture by itself, save a cancelled one on Android. */
  touch(tag: number, phase: Phase, touches) {
    const handler = handlers.get(tag);
    if (handler.config.enabled === false) return;
    const begin = () => phase === 'down' && handler.state === 'idle' && moveTo(handler, 'began');
    if (Platform.OS === 'ios') {
      if (phase === 'cancel') return cancelTouches(handler);
      track(handler, phase, touches);
      begin();
    } else {
      if (phase === 'cancel') return moveTo(handler, 'cancelled');
      begin();
      // Android lands and lifts one finger in each event.
      if (phase === 'move') track(handler, phase, touches);
      else touches.forEach((touch) => track(handler, phase, [touch]));
    }
  },
  /** A scroll or a swipe back starts, and takes the touches of a gesture that has not claimed them. */
  startSwipe(tag: number) {
    if (handlers.get(tag).state === 'began') moveTo(handlers.get(tag), 'cancelled');
  },
  stateOf: (tag: number) => handlers.get(tag).state,
};

export function setGestureState(tag: number, state: number) {
  moveTo(handlers.get(tag), STATES[state]);
}

export const nativeModule = {
  createGestureHandler(_name, tag, config) {
    if (handlers.has(tag)) throw new Error(`Handler with tag ${tag} already exists.`);
    handlers.set(tag, { tag, config, state: 'idle', touches: new Map() });
  },
  updateGestureHandler(tag, config) {
    const handler = handlers.get(tag);
    if (!handler) return;
    handler.config = config;
    if (config.enabled === false) moveTo(handler, 'cancelled');
  },
  dropGestureHandler: (tag) => handlers.delete(tag),
  attachGestureHandler() {},
  flushOperations() {},
  install: () => true,
};
