import type { Page } from '@playwright/test';

export interface FlashFrame {
  /** Empty while the stage is blank. */
  text: string;
  atMs: number;
  /** When the frame that shows it had been painted. */
  paintedAtMs: number;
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
        // A message that is posted in a frame arrives once that frame has been painted.
        const painted = new MessageChannel();
        painted.port1.onmessage = ({ data: index }) =>
          Object.assign(frames[index] ?? {}, { paintedAtMs: performance.now() });
        const observer = new MutationObserver(() => {
          const atMs = performance.now();
          const term = document.querySelector('[data-testid="flash-term"]');
          const text = term?.textContent ?? '';
          if (text !== (frames.at(-1)?.text ?? '')) {
            painted.port2.postMessage(frames.push({ text, atMs, paintedAtMs: NaN }) - 1);
          }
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

/** Watches a flash to its end, and counts the browser's work from the first term to the last blank. */
export async function renderingWhileTermsShow(page: Page) {
  const cdp = await page.context().newCDPSession(page);
  const events: Record<string, unknown>[] = [];
  cdp.on('Tracing.dataCollected', ({ value }) => events.push(...value));
  await cdp.send('Tracing.start', { traceConfig: { includedCategories: ['devtools.timeline'] } });
  await page.getByTestId('flash-term').evaluate((term) => {
    let shown = '';
    new MutationObserver(() => {
      if (term.textContent !== shown) console.timeStamp();
      shown = term.textContent;
    }).observe(term, { childList: true, characterData: true, subtree: true });
  });
  await recordFlash(page);
  await Promise.all([
    new Promise((resolve) => cdp.once('Tracing.tracingComplete', resolve)),
    cdp.send('Tracing.end'),
  ]);
  await cdp.detach();

  const timesOf = (kind: string) =>
    events.flatMap(({ name, ts }) => (name === kind ? Number(ts) : []));
  const changes = timesOf('TimeStamp');
  const count = (kind: string) =>
    timesOf(kind).filter((ts) => ts > Math.min(...changes) && ts < Math.max(...changes)).length;
  return { changes: changes.length, layouts: count('Layout'), paints: count('Paint') };
}
