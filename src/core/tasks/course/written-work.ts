import { cutOff, minus, runningTotals, times } from '../../number/decimal';
import { figuresOf } from '../../number/digits';
import type { Random } from '../../number/random';
import { goesBelowZero } from '../below-zero';
import { hasPoint, needsRounding } from '../quantity';
import { answerOf, PLAIN_PLACES, unroundedOf, type Task } from '../task';
import { caseOf, type Case } from './case';
import type { Shape } from './exercise';
import { drawPattern } from './pattern';

/** Products and quotients that come out exactly. The left pattern of a division is its quotient's. */
export function pointCases(op: 'mul' | 'div', shapes: readonly Shape[]): Case[] {
  return shapes.map(([leftPattern, rightPattern]) =>
    caseOf(rightPattern, leftPattern, (_, random) => {
      const [left, right] = [drawPattern(leftPattern, random), drawPattern(rightPattern, random)];
      const task: Task = {
        op,
        operands: [op === 'mul' ? left : times(left, right), right],
        places: PLAIN_PLACES,
      };
      return hasPoint(task) && !isOnlyShift(task) ? task : undefined;
    }),
  );
}

/** Each shape, in plain numbers or in yen, rounded down and rounded up. */
export function roundingCases(shapes: Readonly<Record<'mul' | 'div', readonly Shape[]>>): Case[] {
  return (['mul', 'div'] as const).flatMap((op) =>
    shapes[op].flatMap(([left, right]) =>
      ['down', 'up'].map((way) =>
        caseOf(way, `${left} ${op} ${right}`, (_, random) => {
          const rules = left.startsWith('¥')
            ? { places: 0, isYen: true }
            : { places: PLAIN_PLACES };
          const task: Task = {
            op,
            operands: [drawPattern(left.replace('¥', ''), random), drawPattern(right, random)],
            ...rules,
          };
          const isUp = answerOf(task) !== cutOff(unroundedOf(task), rules.places);
          return needsRounding(task) && isUp === (way === 'up') && !isOnlyShift(task)
            ? task
            : undefined;
        }),
      ),
    ),
  );
}

function isOnlyShift({ operands: [, right = '0'] }: Task): boolean {
  return figuresOf(right) === '1';
}

/** How a list that has gone below zero may end, from the easiest to read. */
const ENDINGS = {
  below: /^-\d?[1-9]$/,
  recovers: /^[1-9]/,
  'last-zero': /^-\d0$/,
  deep: /^-\d\d\d$/,
};

export function belowZeroCases(): Case[] {
  return Object.entries(ENDINGS).map(([name, ending]) =>
    caseOf('ending', name, ({ level }, random) => {
      const task = drawList(level === 'full' ? 4 : 3, random);
      const fits = goesBelowZero(task.operands) && !runningTotals(task.operands).includes('0');
      return fits && ending.test(answerOf(task)) ? task : undefined;
    }),
  );
}

function drawList(length: number, random: Random): Task {
  const operands = Array.from({ length }, (_, at) => {
    const term = drawPattern('##', random);
    return at > 0 && random.int(0, 1) === 1 ? minus('0', term) : term;
  });
  return { op: 'list', operands };
}
