import fc from 'fast-check';

import { advanceFlash, cueAt, FLASH_START, type FlashCue, type FlashPlan } from './flash-schedule';

interface Shown {
  cue: FlashCue;
  atMs: number;
  frame: number;
}

/** Plays a flash on a display whose `frame`-th frame comes `gapBefore(frame)` after the last. */
function play(plan: FlashPlan, gapBefore: (frame: number) => number): Shown[] {
  const shown: Shown[] = [];
  let clock = FLASH_START;
  for (let frame = 0, atMs = 123_456; shown.at(-1)?.cue.kind !== 'done'; frame++) {
    atMs += gapBefore(frame);
    const next = advanceFlash(plan, clock, atMs);
    if (next.step !== clock.step) shown.push({ cue: cueAt(plan, next.step), atMs, frame });
    clock = next;
  }
  return shown;
}

function onsets(shown: Shown[]): number[] {
  const times = shown.filter(({ cue }) => cue.kind === 'term').map(({ atMs }) => atMs);
  return times.map((atMs) => atMs - times[0]!);
}

const FRAME_MS = 1000 / 60;
const DAN_10 = { termCount: 15, intervalMs: 200 };
const plans = fc.record({
  termCount: fc.integer({ min: 2, max: 20 }),
  intervalMs: fc.integer({ min: 200, max: 1000 }),
});

test('whatever the frames do, the countdown comes first, then every term, each followed by a blank', () => {
  const gaps = fc.array(fc.oneof(fc.constant(FRAME_MS), fc.integer({ min: 4, max: 5000 })), {
    minLength: 1,
  });
  fc.assert(
    fc.property(plans, gaps, (plan, pattern) => {
      const slides = [
        ...[3, 2, 1].map((count) => ({ kind: 'count', count })),
        ...Array.from({ length: plan.termCount }, (_, index) => ({ kind: 'term', index })),
      ];
      expect(play(plan, (frame) => pattern[frame % pattern.length]!).map(({ cue }) => cue)).toEqual(
        [...slides.flatMap((slide) => [slide, { kind: 'blank' }]), { kind: 'done' }],
      );
    }),
    { seed: 1 },
  );
});

test.each([60, 90, 120, 144])(
  'at %i Hz each term takes the frame nearest its deadline',
  (hertz) => {
    fc.assert(
      fc.property(plans, (plan) => {
        const errors = onsets(play(plan, () => 1000 / hertz)).map((atMs, index) =>
          Math.abs(atMs - index * plan.intervalMs),
        );
        expect(Math.max(...errors)).toBeLessThanOrEqual(500 / hertz + 1e-6);
      }),
      { seed: hertz, numRuns: 25 },
    );
  },
);

test('a term shows for 70% of the interval', () => {
  const [term, blank, next] = play({ termCount: 2, intervalMs: 1000 }, () => 10).slice(6);
  expect([blank!.atMs - term!.atMs, next!.atMs - blank!.atMs]).toEqual([700, 300]);
});

test('a missed frame delays at most one term, and leaves no drift', () => {
  const steady = play(DAN_10, () => FRAME_MS);
  for (let missed = steady[6]!.frame + 1; missed < steady[12]!.frame; missed++) {
    const late = onsets(play(DAN_10, (frame) => FRAME_MS * (frame === missed ? 2 : 1))).filter(
      (atMs, index) => Math.abs(atMs - index * 200) > 0.01,
    );
    expect(late.length).toBeLessThanOrEqual(1);
  }
});

test('after a stall at any frame, every term is still drawn for several frames and none is rushed', () => {
  const steady = play(DAN_10, () => FRAME_MS);
  for (let stalled = steady[5]!.frame; stalled < steady[12]!.frame; stalled++) {
    const shown = play(DAN_10, (frame) => (frame === stalled ? 900 : FRAME_MS));
    const framesDrawn = shown.flatMap(({ cue, frame }, index) =>
      cue.kind === 'term' ? shown[index + 1]!.frame - frame : [],
    );
    const times = onsets(shown);
    const intervals = times.slice(1).map((atMs, index) => atMs - times[index]!);
    expect(Math.min(...framesDrawn)).toBeGreaterThanOrEqual(3);
    expect(Math.min(...intervals)).toBeGreaterThan(199);
  }
});
