import { leastBy } from '../../number/counts';
import type { Random } from '../../number/random';
import { drawUntil } from '../draw';
import type { Task } from '../task';
import type { Case, Limits } from './case';

export interface Dealt {
  readonly task: Task;
  readonly caseId?: string;
}

/** A case that gives nothing new in this many draws has nothing new to give. */
const DRAWS_PER_CASE = 200;

/** Tasks that go on from the earlier ones, covering the cases evenly with no immediate repeat. */
export function deal(
  all: readonly Case[],
  count: number,
  limits: Limits,
  earlier: readonly Dealt[],
  random: Random,
): Dealt[] {
  const cases = limits.level === 'easy' ? all.filter(isInEasierHalf) : all;
  const dealt = [...earlier];
  const used = earlier.flatMap(({ caseId }) => cases.find(({ id }) => id === caseId) ?? []);
  while (dealt.length < earlier.length + count) {
    const last = dealt.at(-1)?.task.operands.join();
    dealt.push(
      drawUntil(() => {
        const next = leastUsed(cases, used, random);
        used.push(next);
        for (let draws = 0; draws < DRAWS_PER_CASE; draws++) {
          // 4 + 1 is the only bare sum of its kind, so after itself it needs another term.
          const level = draws < DRAWS_PER_CASE / 2 ? limits.level : 'full';
          const task = next.draw({ ...limits, level }, random);
          if (task && task.operands.join() !== last) return { task, caseId: next.id };
        }
        return undefined;
      }),
    );
  }
  return dealt.slice(earlier.length);
}

function leastUsed(cases: readonly Case[], used: readonly Case[], random: Random): Case {
  const freshest = leastBy(cases, (one) => used.filter((other) => other === one).length);
  return random.pick(
    leastBy(freshest, ({ group }) => used.filter((other) => other.group === group).length),
  );
}

function isInEasierHalf(one: Case, _: number, cases: readonly Case[]): boolean {
  const group = cases.filter((other) => other.group === one.group);
  return group.indexOf(one) < group.length / 2;
}
