import type { Page } from '@playwright/test';

/** A headless page is never hidden, so this tells the app what the browser would. */
export async function setForeground(page: Page, inForeground: boolean) {
  await page.evaluate(
    (state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    inForeground ? 'visible' : 'hidden',
  );
}
