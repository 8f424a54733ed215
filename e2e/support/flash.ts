import type { Page } from '@playwright/test';

export interface FlashFrame {
  /** Empty while the stage is blank. */
  text: string;
  atMs: number;
}

/**
 * Every change of the flashed term, timed in the page, until the next flash leaves the screen.
 * Call it before the first term; under a fake clock, run the clock while it is pending.
 */
export function recordFlash(page: Page): Promise<FlashFrame[]> {
  return page.evaluate(
    () =>
      new Promise<FlashFrame[]>((resolve) => {
        const frames: FlashFrame[] = [];
        const observer = new MutationObserver(() => {
          const atMs = performance.now();
          const term = document.querySelector('[data-testid="flash-term"]');
          const text = term?.textContent ?? '';
          if (text !== (frames.at(-1)?.text ?? '')) frames.push({ text, atMs });
          if (term || frames.length === 0) return;
          observer.disconnect();
          resolve(frames);
        });
        observer.observe(document.body, { childList: true, characterData: true, subtree: true });
      }),
  );
}

/** Watches a flash to its end, as `recordFlash` does, and returns the terms that were shown. */
export async function watchFlash(page: Page): Promise<number[]> {
  const frames = await recordFlash(page);
  return frames.filter(({ text }) => text !== '').map(({ text }) => Number(text));
}
