import { range } from '../../number/counts';
import { decimal, times, type Decimal } from '../../number/decimal';
import { digitAt, placesOf } from '../../number/digits';
import { skillsOf } from '../skills';
import type { Task } from '../task';
import { caseOf, type Case } from './case';
import type { LongWork } from './exercise';
import { drawPattern } from './pattern';

/** One case for each pattern and each first digit of the right factor or divisor. */
export function longWorkCases({ op, patterns, by, skills, carries }: LongWork): Case[] {
  return patterns.flatMap((pattern) =>
    range(1, 9).flatMap((firstDigit) => {
      const rights = range(...by)
        .map((right) => decimal(right))
        .filter((right) => right.startsWith(`${firstDigit}`) && !right.endsWith('0'));
      if (rights.length === 0) return [];
      return caseOf(pattern, firstDigit, ({ allowed }, random) => {
        const [left, right] = [drawPattern(pattern, random), random.pick(rights)];
        if (carries !== undefined && carries !== carriesRemainder(left, right)) return undefined;
        const task: Task = { op, operands: [op === 'mul' ? left : times(left, right), right] };
        const needed = skillsOf(task);
        const fits = needed.includes(skills[0]) && needed.every((skill) => allowed.has(skill));
        return fits ? task : undefined;
      });
    }),
  );
}

/** A later digit's product reaches into the rod before it just when that rod kept a remainder. */
function carriesRemainder(quotient: Decimal, divisor: Decimal): boolean {
  return placesOf(quotient)
    .slice(1)
    .some((place) => digitAt(quotient, place) * Number(divisor) >= 10);
}
