import { expect, test, type Page } from '@playwright/test';
import axe from 'axe-core';
import { readdirSync } from 'node:fs';

import { install, LONG_NAME } from './support/households';
import { findMisfits } from './support/misfits';
import { shown } from './support/play';
import { NO_SUCH_PAGE, TOURS, type Scene } from './support/scenes';
import { follow, goHome, oneByOne } from './support/steps';
import { doubleTap } from './support/taps';

interface View {
  size: [number, number];
  language: string;
  /** The colours to run axe in. */
  axeIn?: 'light' | 'dark';
}

/** The smallest phone both ways up, in both languages. Each differs from the last in one thing. */
const VIEWS: View[] = [
  { size: [320, 568], language: 'en', axeIn: 'light' },
  { size: [568, 320], language: 'en' },
  { size: [568, 320], language: 'ja' },
  { size: [320, 568], language: 'ja', axeIn: 'dark' },
];
/** Type grows with the screen, so the largest content is also tried on these. */
const LARGER_VIEWS: View[] = [
  { size: [844, 390], language: 'ja' },
  { size: [1024, 768], language: 'ja' },
  { size: [390, 844], language: 'en' },
];

/** Keys and steppers, where the same one twice counts twice. */
const REPEATS = /^key-|^step-(back|forward)$|-(less|more|strand)$/;

async function launch(page: Page, household) {
  await install(page, household);
  await page.goto('/');
}

/** Goes on from the scene that is showing if it can, and else starts from Home. */
async function open(page: Page, scene: Scene, showing?: Scene) {
  const steps = oneByOne(scene.steps);
  const done = showing && oneByOne(showing.steps);
  const goesOn = !scene.load && done?.every((step, index) => step === steps[index]);
  await follow(page, goesOn ? steps.slice(done.length) : [scene.load ?? goHome, ...steps]);
  await shown(page, scene.sign).first().waitFor();
}

async function setView(page: Page, scene: Scene, { size: [width, height], language }: View) {
  await page.setViewportSize({ width, height });
  const shownIn = await page.evaluate(async (language) => {
    sessionStorage.language = language;
    dispatchEvent(new Event('languagechange'));
    // The old layout may still fit for a frame or two.
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    return document.documentElement.lang;
  }, language);
  if (shownIn === language) return;
  // A screen that comes before the records keeps the language of its launch.
  await open(page, scene);
  await expect(page.locator('html')).toHaveAttribute('lang', language);
}

/** A layout that is still settling gets time to. */
async function misfits(page: Page, { inView }: Scene, tries = 8) {
  const found = await page.evaluate(findMisfits, { elidable: new RegExp(LONG_NAME), inView });
  if (found.length === 0 || tries === 1) return found;
  await page.waitForTimeout(150);
  return misfits(page, { inView }, tries - 1);
}

async function axeFaults(page: Page, colorScheme: View['axeIn']) {
  await page.emulateMedia({ colorScheme });
  return page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    const { violations } = await window.axe.run({ preload: false, resultTypes: ['violations'] });
    return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
  });
}

/** Only the build's own files may be asked for, so not even an address can carry data. */
function watchTraffic(page: Page, baseURL: string, report: (fault: string) => void) {
  const files = ['', NO_SUCH_PAGE, ...readdirSync('dist', { recursive: true })].map(
    (file) => `${baseURL}/${file}`,
  );
  page.context().on('request', (request) => {
    const url = decodeURI(request.url());
    const isPlain = request.method() === 'GET' && files.includes(url) && !request.headers().cookie;
    if (!isPlain && !url.startsWith('data:')) report(`requested ${url}`);
  });
  page.on('websocket', (socket) => report(`opened ${socket.url()}`));
}

/** The handles of the controls on top: one of each numbered series, and the chosen one of a choice. */
function listControls(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const top = document.querySelector('[aria-modal=true]') ?? document;
    const handles = [...top.querySelectorAll('button:enabled, [role=switch], [aria-checked=true]')]
      .filter((control) => control.checkVisibility())
      .flatMap((control) => control.dataset.testid ?? []);
    return [...Map.groupBy(handles, (handle) => handle.replace(/\d+/, '')).values()].map(
      ([first]) => first,
    );
  });
}

/** Double-taps a control, and gives the handle of what each half landed on. */
async function landings(page: Page, handle: string) {
  const landed = await page.evaluateHandle(() => {
    const handles = [];
    const note = ({ target }) =>
      handles.push(target.closest('button, input, [aria-checked], [role=slider]')?.dataset ?? null);
    addEventListener('pointerdown', note, true);
    return handles;
  });
  await doubleTap(shown(page, handle).first());
  return landed.evaluate((handles) => handles.map((data) => data && (data.testid ?? 'a control')));
}

/** Double-taps each control of the scene that no earlier scene had. */
async function sweep(page: Page, household, scene: Scene, tried: Set<string>) {
  await open(page, scene);
  for (;;) {
    const controls = await listControls(page);
    const handle = controls.find((control) => !tried.has(control));
    if (!handle) return;
    tried.add(handle);
    expect
      .soft(await landings(page, handle))
      .toEqual([handle, REPEATS.test(handle) ? handle : null]);
    if (scene.spoiledBy?.test(handle)) await launch(page, household);
    else await page.clock.fastForward(1000);
    if (controls.every((control) => tried.has(control))) return;
    // What a press leads to may wait on the records, so staying put cannot be told from leaving.
    await open(page, scene);
  }
}

test.use({ viewport: { width: 320, height: 568 }, actionTimeout: 20_000 });
test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'languages', { get: () => [sessionStorage.language ?? 'en'] }),
  );
});

for (const [title, { household, routes, scenes }] of Object.entries(TOURS)) {
  test(`${title}: all text fits, no axe rule breaks, and nothing is sent or thrown`, async ({
    page,
    baseURL,
  }) => {
    test.slow();
    const faults = [];
    const paths = [];
    watchTraffic(page, baseURL, (fault) => faults.push(fault));
    page.on('pageerror', (error) => faults.push(`threw ${error.message}`));
    await page.addInitScript(axe.source);
    await launch(page, household);

    let showing: Scene;
    for (const [name, scene] of Object.entries(scenes)) {
      await test.step(name, () => open(page, scene, showing));
      showing = scene;
      paths.push(new URL(page.url()).pathname);
      for (const view of scene.isVariant ? [...VIEWS, ...LARGER_VIEWS] : VIEWS) {
        await setView(page, scene, view);
        const where = `${name}, ${view.language} ${view.size.join('×')}`;
        const found = await misfits(page, scene);
        if (view.axeIn && !scene.isVariant) found.push(...(await axeFaults(page, view.axeIn)));
        if (found.length > 0)
          await page.screenshot({ path: test.info().outputPath(`${where}.png`) });
        faults.push(...found.map((fault) => `${where}: ${fault}`));
      }
    }
    expect(faults).toEqual([]);
    for (const route of routes) {
      const pattern = route.replace(/\/?index$/, '').replace(/\[\w+\]/, '[^/]+');
      expect(paths).toContainEqual(expect.stringMatching(`^/${pattern}$`));
    }
  });

  const swept = Object.entries(scenes).filter(([, scene]) => !scene.isVariant && !scene.load);
  if (swept.length === 0) continue;
  test(`${title}: the second half of a double tap lands on nothing`, async ({ page }) => {
    test.slow();
    await launch(page, household);
    const tried = new Set();
    for (const [name, scene] of swept) {
      await test.step(name, () => sweep(page, household, scene, tried));
    }
  });
}

test('every route is on a tour', () => {
  const routes = readdirSync('src/app', { recursive: true })
    .filter((file) => /^[^_+].*\.tsx$/.test(file))
    .map((file) => file.replace('.tsx', ''));
  expect(Object.values(TOURS).flatMap((tour) => tour.routes)).toEqual(
    expect.arrayContaining(routes),
  );
});
