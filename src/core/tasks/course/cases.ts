import { range } from '../../number/counts';
import { decimal } from '../../number/decimal';
import { caseOf, type Case } from './case';
import type { Exercise } from './exercise';
import { factsOfTables, factTask } from './facts';
import { longWorkCases } from './long-work';
import { drawPattern, type Pattern } from './pattern';
import { headCases, moveCases } from './sums';
import { belowZeroCases, pointCases, roundingCases } from './written-work';

// Finding a move's cases means trying it on every reading, so it is done once.
const found = new WeakMap<Exercise, readonly Case[]>();

export function casesOf(exercise: Exercise): readonly Case[] {
  const cases = found.get(exercise) ?? findCases(exercise);
  found.set(exercise, cases);
  return cases;
}

function findCases(exercise: Exercise): Case[] {
  switch (exercise.kind) {
    case 'moves':
      return moveCases(exercise);
    case 'long-work':
      return longWorkCases(exercise);
    case 'point':
      return pointCases(exercise.op, exercise.shapes);
    case 'rounding':
      return roundingCases(exercise);
    case 'below-zero':
      return belowZeroCases();
    case 'numbers':
      return exercise.patterns.flatMap((pattern) =>
        pattern === '0'
          ? numberCase('set', pattern)
          : [numberCase('set', pattern), numberCase('read', pattern)],
      );
    case 'picture':
      return exercise.patterns.map((pattern) => numberCase('read', pattern));
    case 'pairs':
      return range(1, exercise.whole - 1).map((part) =>
        caseOf(exercise.whole, part, () => ({
          op: 'pair',
          operands: [decimal(part), decimal(exercise.whole)],
        })),
      );
    case 'facts':
      return factsOfTables(exercise.tables).map((fact) =>
        caseOf(fact.left, fact.right, () => factTask(fact, exercise.op)),
      );
    case 'fading':
      return headCases([3]);
    case 'flash':
      return headCases([2, 3], [1]);
  }
}

function numberCase(op: 'set' | 'read', pattern: Pattern): Case {
  return caseOf(pattern === '0' ? 'clear' : op, pattern, (_, random) => ({
    op,
    operands: [drawPattern(pattern, random)],
  }));
}
