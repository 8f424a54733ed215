// The expected values are what version 0.1.0 showed for the records that it had made.
import { screen } from '@testing-library/react-native';

import { openApp, restartApp, tap } from './app';
import { releasedRecords } from './released-records';
import { disk } from './stand-ins/sqlite';

jest.mock('@/features/progress/trend', () => ({ Trend: () => null }));

const textOf = (node): string =>
  typeof node === 'string' ? node : node.children.map(textOf).filter(Boolean).join(' ');
const texts = (handle: string | RegExp) => screen.queryAllByTestId(handle).map(textOf);

async function openOnMarch(day: number, url: string) {
  await openApp();
  jest.setSystemTime(new Date(2026, 2, day, 23));
  await disk.write(await releasedRecords('0000_records'));
  await restartApp(url);
}

test.each([
  [1, 1, ['55', '71%', '10']],
  [2, 1, ['47', '68%', '12']],
  [3, 1, ['54', '76%', '4']],
  [2, 2, ['40', '55%', '4']],
])('%d March keeps the figures of learner %d', async (day, learner, figures) => {
  await openOnMarch(day, '/progress');
  await tap(`learner-${learner}`);
  expect(texts(/^today-(problems|accuracy|minutes)$/)).toEqual(figures);
});

test('passes, sittings and certificates are as they were', async () => {
  await openOnMarch(3, '/progress');
  await tap('more-sittings');
  expect(texts(/^pass-\d/)).toEqual([
    'Grade 10 · Mental: Add 2 Mar 2026',
    'Grade 10 · Multiply 1 Mar 2026',
    'Grade 8 · Add and subtract 1 Mar 2026',
  ]);
  expect(texts('sitting')).toEqual([
    'Grade 6 · Mental · Not passed yet',
    'Grade 10 · Flash · Passed',
    'Grade 8 · Abacus Practice · Not passed yet',
    'Grade 9 · Abacus Practice · Passed',
  ]);
  expect(texts('certificate')).toHaveLength(2);
});

test('flash bests are as they were', async () => {
  await openOnMarch(3, '/flash-plus');
  expect(texts('best')).toEqual(['1-digit × 2 · 0.8 s each Best 3/10']);
  expect(texts('dan-2')).toEqual(['Dan 2 3-digit × 4 · 1 s each Best 8/10']);
});
