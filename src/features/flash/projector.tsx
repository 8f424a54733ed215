import { useCallback, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { advanceFlash, COUNTDOWN_FROM, cueAt, FLASH_START } from '@/core/session/flash-schedule';
import type { FlashCue } from '@/core/session/flash-schedule';

import { CountSlide, layer, TermSlide, type ProjectorProps } from './slides';

const COUNTS = Array.from({ length: COUNTDOWN_FROM }, (_, index) => index + 1);

/**
 * Every slide is laid out before the countdown, and the UI thread only changes which one is
 * opaque. A busy JavaScript thread therefore cannot delay a term.
 */
export function Projector({ terms, intervalMs, termSize, onCue }: ProjectorProps): ReactElement {
  const clock = useSharedValue(FLASH_START);
  const shownStep = useSharedValue(FLASH_START.step);
  const termCount = terms.length;

  const report = useCallback(
    (cue: FlashCue) => {
      if (cue.kind === 'term') AccessibilityInfo.announceForAccessibility(`${terms[cue.index]}`);
      onCue(cue);
    },
    [terms, onCue],
  );

  useFrameCallback(
    useCallback(
      ({ timestamp }: FrameInfo) => {
        'worklet';
        const plan = { termCount, intervalMs };
        const next = advanceFlash(plan, clock.get(), timestamp);
        clock.set(next);
        if (next.step === shownStep.get()) return;
        shownStep.set(next.step);
        scheduleOnRN(report, cueAt(plan, next.step));
      },
      [termCount, intervalMs, clock, shownStep, report],
    ),
  );

  return (
    <>
      {COUNTS.map((count) => (
        <Layer key={count} step={-2 * count} shownStep={shownStep}>
          <CountSlide value={count} />
        </Layer>
      ))}
      {terms.map((term, index) => (
        <Layer key={index} step={2 * index} shownStep={shownStep}>
          <TermSlide value={term} size={termSize} />
        </Layer>
      ))}
    </>
  );
}

interface LayerProps {
  step: number;
  shownStep: SharedValue<number>;
  children: ReactNode;
}

function Layer({ step, shownStep, children }: LayerProps): ReactElement {
  const visibility = useAnimatedStyle(() => ({ opacity: shownStep.get() === step ? 1 : 0 }));
  return (
    <Animated.View aria-hidden testID="flash-slide" style={[layer, visibility]}>
      {children}
    </Animated.View>
  );
}
