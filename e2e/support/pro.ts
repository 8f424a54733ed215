import type { Page } from '@playwright/test';

import { numberOfWords } from '../../test/gate-words';
import { shown } from './play';

export async function passGate(page: Page) {
  await shown(page, 'gate-input').fill(
    String(numberOfWords(await shown(page, 'gate-words').innerText())),
  );
  await shown(page, 'gate-submit').tap();
}

/** From Home and back to it. */
export async function buyPro(page: Page) {
  await shown(page, 'grade-1').tap();
  await passGate(page);
  for (const handle of ['plan-yearly', 'buy', 'pro-done']) await shown(page, handle).tap();
}
