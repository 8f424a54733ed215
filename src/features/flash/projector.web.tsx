import { useEffect, useRef, type ReactElement } from 'react';
import { View, type Text as NativeText } from 'react-native';

import { advanceFlash, cueAt, FLASH_START, type FlashCue } from '@/core/session/flash-schedule';
import { Text } from '@/ui/theme/text';

import { CountSlide, layer, type ProjectorProps } from './slides';

/** By then the frame has left the page's thread. */
const AFTER_FRAME_MS = 4;

// A slide's figures are no text of the page, so a term that is yet to come cannot be read from it.
const STYLE = `
.slides { display: grid; }
.slides > * { grid-area: 1 / 1; }
.slides [data-term] { opacity: 0; will-change: opacity; }
.slides [data-term]::before { content: attr(data-term); }
.slides [aria-live] { transform: scale(0); will-change: transform; }
.slides [aria-live] > span { display: block; width: 0; height: 0; contain: strict; white-space: nowrap; }`;

/**
 * Every term is painted on a layer of its own during the countdown, and a frame then only changes
 * which one is opaque. The page's text follows in a box of no size, which is laid out alone.
 */
export function Projector({ terms, intervalMs, termSize, onCue }: ProjectorProps): ReactElement {
  const countLayer = useRef<View & HTMLElement>(null);
  const countText = useRef<NativeText & HTMLElement>(null);
  const deck = useRef<HTMLSpanElement>(null);
  const caption = useRef<HTMLSpanElement>(null);

  useEffect(() => {
    const plan = { termCount: terms.length, intervalMs };
    const slides = deck.current?.querySelectorAll<HTMLElement>('[data-term]');
    let lit: HTMLElement | undefined;
    let clock = FLASH_START;
    let isMounted = true;

    const light = (slide?: HTMLElement): void => {
      lit?.style.setProperty('opacity', '0');
      slide?.style.setProperty('opacity', '1');
      caption.current?.style.setProperty('transform', `scale(${slide ? 1 : 0})`);
      caption.current?.firstElementChild?.replaceChildren(slide?.dataset.term ?? '');
      lit = slide;
    };
    const draw = (cue: FlashCue): void => {
      light(cue.kind === 'term' ? slides?.[cue.index] : undefined);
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
        setTimeout(() => isMounted && onCue(cue), AFTER_FRAME_MS);
        if (cue.kind === 'done') return;
      }
      requestAnimationFrame(onFrame);
    };

    requestAnimationFrame(onFrame);
    return () => {
      isMounted = false;
      light();
    };
  }, [terms, intervalMs, onCue]);

  return (
    <>
      <style href="slides" precedence="default">
        {STYLE}
      </style>
      <View ref={countLayer} aria-hidden style={[layer, { opacity: 0 }]}>
        <CountSlide ref={countText} />
      </View>
      <View style={layer}>
        <Text variant="figure" size={termSize} centered>
          <span ref={deck} className="slides">
            {terms.map((term, index) => (
              <span key={index} aria-hidden data-term={term} />
            ))}
            <span ref={caption} data-testid="flash-term" aria-live="assertive">
              <span />
            </span>
          </span>
        </Text>
      </View>
    </>
  );
}
