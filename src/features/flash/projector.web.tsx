import { useEffect, useRef, type ReactElement } from 'react';
import { View, type Text } from 'react-native';

import { advanceFlash, cueAt, FLASH_START, type FlashCue } from '@/core/session/flash-schedule';

import { CountSlide, layer, TermSlide, type ProjectorProps } from './slides';

/** A browser has one thread, so each cue is written straight to the page, with no render. */
export function Projector({ terms, intervalMs, termSize, onCue }: ProjectorProps): ReactElement {
  const countLayer = useRef<View & HTMLElement>(null);
  const countText = useRef<Text & HTMLElement>(null);
  const termText = useRef<Text & HTMLElement>(null);

  useEffect(() => {
    const plan = { termCount: terms.length, intervalMs };
    let clock = FLASH_START;
    let isMounted = true;

    const draw = (cue: FlashCue): void => {
      termText.current?.replaceChildren(cue.kind === 'term' ? `${terms[cue.index]}` : '');
      if (clock.step >= 0) return;
      countText.current?.replaceChildren(cue.kind === 'count' ? `${cue.count}` : '');
      countLayer.current?.style.setProperty('opacity', cue.kind === 'count' ? '1' : '0');
    };
    const onFrame = (frameAtMs: number): void => {
      if (!isMounted) return;
      const shownStep = clock.step;
      clock = advanceFlash(plan, clock, frameAtMs);
      if (clock.step !== shownStep) {
        const cue = cueAt(plan, clock.step);
        draw(cue);
        setTimeout(() => isMounted && onCue(cue));
        if (cue.kind === 'done') return;
      }
      requestAnimationFrame(onFrame);
    };

    requestAnimationFrame(onFrame);
    return () => {
      isMounted = false;
    };
  }, [terms, intervalMs, onCue]);

  return (
    <>
      <View ref={countLayer} aria-hidden style={[layer, { opacity: 0 }]}>
        <CountSlide ref={countText} />
      </View>
      <View aria-live="assertive" style={layer}>
        <TermSlide ref={termText} size={termSize} />
      </View>
    </>
  );
}
