import { act, cleanup, screen, within } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

const HIDDEN_TOO = { includeHiddenElements: true };
/** Shorter than the blank between two terms at the fastest speed. */
const GLANCE_MS = 40;
const LONGEST_FLASH_MS = 70_000;

// Reanimated prepares its frame callbacks in a real timer, which must run before the clock is faked.
beforeAll(() => new Promise((resolve) => setTimeout(resolve, 10)));

// Its queue sticks if a test's clock is thrown away with work still waiting on it.
afterEach(() => {
  cleanup();
  jest.advanceTimersByTime(GLANCE_MS);
});

export interface Glance {
  readonly count?: number;
  readonly term?: number;
}

/** Returns the function that tells what the mounted stage shows at the moment. */
function eyeOnStage(): () => Glance {
  const slides = screen.getAllByTestId('flash-slide', HIDDEN_TOO).map((slide) => {
    const { testID, children } = within(slide).getByTestId(
      /^flash-(term|countdown)$/,
      HIDDEN_TOO,
    ).props;
    return {
      slide,
      shows: testID === 'flash-term' ? { term: Number(children) } : { count: children },
    };
  });
  return () => slides.find(({ slide }) => getAnimatedStyle(slide).opacity === 1)?.shows ?? {};
}

/**
 * Runs the fake clock until the mounted stage goes, or for `forMs`, and returns each thing that
 * it showed in turn. A blank is `{}`.
 */
export async function recordFlash(forMs = LONGEST_FLASH_MS): Promise<Glance[]> {
  const glance = eyeOnStage();
  const seen: Glance[] = [];
  const stage = screen.getByTestId('flash-stage');
  // Once unmounted it has no parent, which is far cheaper to ask than a search of the screen.
  for (let ms = 0; ms < forMs && stage.parent; ms += GLANCE_MS) {
    const now = glance();
    const last = seen.at(-1) ?? {};
    if (now.term !== last.term || now.count !== last.count) seen.push(now);
    await act(async () => jest.advanceTimersByTime(GLANCE_MS));
  }
  return seen;
}

/** Watches the mounted stage under fake timers, and returns the terms that it showed. */
export async function watchFlash(forMs?: number): Promise<number[]> {
  return (await recordFlash(forMs)).flatMap(({ term }) => term ?? []);
}
