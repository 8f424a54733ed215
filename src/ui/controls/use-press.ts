import { useLayoutEffect, useRef, useState } from 'react';

import { isWithin, type Disc, type Point } from '@/platform/disc';
import { isUnderShield, setShield } from '@/platform/shield';
import type { Finger, FingerPhase, TouchAreaProps } from '@/platform/touch-area-props';

import { notePress, noteVanished, pressCount, restIfSudden } from './tap-guard';
import { TOUCH_SIZE } from '../theme/tokens';

/**
 * - A `button` acts as the finger lifts, and once for a double tap.
 * - A `stepper` is meant to be tapped again and again, so every tap counts.
 * - So does a `key`, which acts as the finger lands, so that overlapping keys keep their order.
 */
export type PressKind = 'button' | 'stepper' | 'key';

interface Press extends Pick<TouchAreaProps, 'onFinger' | 'onActivate'> {
  readonly isHeld: boolean;
  /** Fingers must pass it by for now. Keyboards and screen readers need not. */
  readonly isResting: boolean;
}

interface Hold {
  /** A finger that slides out of this has changed its mind. */
  readonly reach: Disc;
  /** One that stays down through a press by another finger was only resting. */
  readonly pressesBefore: number;
}

/** Turns the fingers on a control into presses. When `name` changes, it is another control. */
export function usePress(name: string, kind: PressKind, onPress: () => void): Press {
  const [isHeld, setHeld] = useState(false);
  const [isResting, setResting] = useState(false);
  const [holds] = useState(() => new Map<number, Hold>());
  // A finger can lift many renders after it landed.
  const latest = useRef(onPress);
  useLayoutEffect(() => {
    latest.current = onPress;
  }, [onPress]);

  useLayoutEffect(() => {
    restIfSudden(name, setResting);
    return () => {
      holds.clear();
      noteVanished(name);
    };
  }, [name, holds]);

  function press(at?: Point): void {
    if (kind === 'button') notePress(at);
    // Two taps with a key between them are not a double tap.
    else setShield(undefined);
    latest.current();
  }

  function land(finger: Finger): void {
    if (isUnderShield(finger)) return;
    holds.set(finger.id, { reach: { ...finger, radius: TOUCH_SIZE }, pressesBefore: pressCount() });
    if (kind === 'key') press();
  }

  function follow(phase: FingerPhase, finger: Finger): void {
    const hold = holds.get(finger.id);
    const isPressing = hold?.pressesBefore === pressCount() && isWithin(hold.reach, finger);
    if (phase !== 'move' || !isPressing) holds.delete(finger.id);
    if (phase === 'up' && isPressing && kind !== 'key') press(finger);
  }

  return {
    isHeld,
    isResting,
    onActivate: () => press(),
    onFinger(phase, finger) {
      if (phase === 'down') land(finger);
      else follow(phase, finger);
      setHeld(holds.size > 0);
    },
  };
}
