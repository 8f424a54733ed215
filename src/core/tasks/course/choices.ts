import { range } from '../../number/counts';
import { decimal, type Decimal } from '../../number/decimal';
import { digitAt, digitCount, placesOf } from '../../number/digits';
import type { Random } from '../../number/random';
import { answerOf, type Task } from '../task';

const CHOICE_COUNT = 3;

/** The answer among mistakes that a child might really make, in no order. */
export function choicesFor(task: Task, random: Random): Decimal[] {
  const answer = answerOf(task);
  const mistakes = new Set(mistakesFor(task).map((value) => decimal(value)));
  mistakes.delete(answer);
  return random.shuffle([answer, ...random.shuffle([...mistakes]).slice(0, CHOICE_COUNT - 1)]);
}

function mistakesFor(task: Task): number[] {
  const answer = Number(answerOf(task));
  const [left = 0, right = 0] = task.operands.map(Number);
  const near = (step: number, most: number): number[] =>
    range(-2, 2)
      .map((steps) => answer + steps * step)
      .filter((value) => value > 0 && value <= most);
  switch (task.op) {
    case 'set':
    case 'read':
      // A child on 1 to 4 has not met the five-bead.
      return answer < 5 ? range(1, 4) : misreadings(task.operands[0]);
    case 'pair':
      return [left, ...near(1, right - 1)];
    case 'mul':
      return near(left, left * 9);
    case 'div':
      return near(1, 9);
    case 'list':
      return near(1, Infinity);
  }
}

/** The rods in the wrong order, or one rod out by a one-bead or by the five-bead. */
function misreadings(value: Decimal): number[] {
  const offByBeads = placesOf(value).flatMap((place) => {
    const digit = digitAt(value, place);
    return [digit - 1, digit + 1, (digit + 5) % 10]
      .filter((misread) => misread >= 0 && misread <= 9)
      .map((misread) => Number(value) + (misread - digit) * 10 ** place);
  });
  const reordered = digitCount(value) > 1 ? [value.replace(/(\d)(\d)$/, '$2$1')] : [];
  return [...offByBeads, ...[...reordered, value.replaceAll('0', '')].map(Number)].filter(Boolean);
}
