import { render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FIGURE_EM, LINE_EM } from '@/ui/figures/fit-figures';
import { press } from '@test/fingers';
import { recordFlash, watchFlash } from '@test/flash';

import { FlashReview, FlashStage } from '.';

const onShowing = jest.fn();

function OneFlash({ terms, intervalMs = 200 }: { terms: string[]; intervalMs?: number }) {
  const [isDone, setDone] = useState(false);
  return isDone ? null : (
    <FlashStage
      terms={terms}
      intervalMs={intervalMs}
      onShowing={onShowing}
      onDone={() => setDone(true)}
    />
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('no term appears before the countdown ends, and a blank parts two equal numbers', async () => {
  render(<OneFlash terms={['7', '7', '3']} />);
  const slides = [{ count: 3 }, { count: 2 }, { count: 1 }, { term: 7 }, { term: 7 }, { term: 3 }];
  expect(await recordFlash()).toEqual(slides.flatMap((slide) => [slide, {}]));
  expect(onShowing).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId('flash-stage')).toBeNull();
});

test('a render in mid-flash neither restarts it nor loses a term', async () => {
  const terms = ['1', '2', '3', '4'];
  render(<OneFlash terms={terms} />);
  expect(await watchFlash(2180)).toEqual([1, 2]);
  screen.rerender(<OneFlash terms={terms} />);
  expect(await watchFlash()).toEqual([3, 4]);
});

test.each([
  [333, 999, true],
  [200, 9999, true],
  [200, 9, true],
  [334, 999, false],
])('at %i ms, %i is kept within a 146 dp square: %s', (intervalMs, term, isSmall) => {
  render(<OneFlash terms={[`${term}`]} intervalMs={intervalMs} />);
  const { style } = screen.getByTestId('flash-term', { includeHiddenElements: true }).props;
  const side = StyleSheet.flatten(style).fontSize * Math.max(LINE_EM, `${term}`.length * FIGURE_EM);
  expect(side <= 146).toBe(isSmall);
});

test('the review shows running totals, replays the same terms and then shows the totals again', async () => {
  render(<FlashReview terms={['12', '30', '5']} intervalMs={200} />);
  const totals = () => screen.queryAllByTestId('running-total').map(({ props }) => props.children);
  expect(totals()).toEqual(['12', '42', '47']);

  press('replay');
  expect(totals()).toEqual([]);
  expect(await watchFlash()).toEqual([12, 30, 5]);
  expect(totals()).toEqual(['12', '42', '47']);
});
