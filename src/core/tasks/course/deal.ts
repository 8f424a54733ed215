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
    let draws = 0;
    dealt.push(
      drawUntil(() => {
        const nth = draws++ % DRAWS_PER_CASE;
        if (nth === 0) used.push(leastUsed(cases, used, random));
        // 4 + 1 is the only bare sum of its kind, so after itself it needs another term.
        const level = nth < DRAWS_PER_CASE / 2 ? limits.level : 'full';
        const next = used.at(-1);
        const task = next?.draw({ ...limits, level }, random);
        return task && task.operands.join() !== last ? { task, caseId: next?.id } : undefined;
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
