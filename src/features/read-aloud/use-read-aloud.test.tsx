import { act, renderHook } from '@testing-library/react-native';

import { speechEngine } from '@test/stand-ins/speech';

import { useReadAloud } from './use-read-aloud';

const LINES = ['Starting with four.', 'Plus three.', 'Plus three.', 'Minus one. That is all.'];

test.each([
  ['in the middle of a term', true],
  ['between two terms', false],
])('a pause %s is silent, and every term is still heard once', async (_, isSpeaking) => {
  jest.useFakeTimers();
  speechEngine.reset();
  speechEngine.install('en-US');
  const { result, rerender } = renderHook(
    (isPaused) => useReadAloud(LINES, { language: 'en', pace: 'fast', isPaused }),
    { initialProps: false },
  );
  async function runUntil(isReached) {
    for (let ms = 0; ms < 10_000 && !isReached(); ms += 100)
      await act(() => jest.advanceTimersByTimeAsync(100));
  }
  const heard = () => speechEngine.heard.map(({ text }) => text);

  await runUntil(() => heard().length === 1 && speechEngine.queue.length === Number(isSpeaking));
  rerender(true);
  await runUntil(() => false);
  expect([heard(), result.current.status]).toEqual([LINES.slice(0, 1), 'reading']);
  rerender(false);
  await runUntil(() => result.current.status === 'finished');
  expect([heard(), result.current]).toEqual([LINES, { status: 'finished', position: 4 }]);
});
