import { fireEvent, screen } from '@testing-library/react-native';

import { RING_MS } from '@/features/practice/session/session-machine';

import { tap, wait } from './app';
import { setBeads } from './beads';
import { solve } from './solve';

const textOf = (node): string =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

/** From Home, as a child does it: a grade, a tile, a mode, Start. */
export async function startSession(grade: number, mode: string, style?: string) {
  const tile = mode === 'flash' ? 'flash' : mode.startsWith('mental') ? 'mental' : 'abacus';
  for (const handle of [`grade-${grade}`, `tile-${tile}`, `mode-${mode}`]) await tap(handle);
  if (style) for (const handle of ['how', `style-${style}`]) await tap(handle);
  await tap('start');
}

export function readProblem(): { lines: string[]; answer: number } {
  const lines = screen.getAllByTestId(/^(term|problem)$/).map(textOf);
  return { lines, answer: solve(lines) };
}

/** Sets the beads or types, whichever the screen takes. */
export async function enter(value: number) {
  const field = screen.queryByTestId('answer-input');
  if (field) fireEvent.changeText(field, String(value));
  else await setBeads(value);
}

/** Answers `count` problems, wrongly at the numbers (from 1) in `wrong`. Returns their lines. */
export async function playSession({ count = 10, wrong = [] as number[], isExam = false } = {}) {
  const problems: string[][] = [];
  for (let number = 1; number <= count; number++) {
    const { lines, answer } = readProblem();
    const isWrong = wrong.includes(number);
    problems.push(lines);
    await enter(answer + Number(isWrong));
    await tap('check');
    if (isWrong && !isExam) await tap('next');
    else await wait(RING_MS);
  }
  return problems;
}
