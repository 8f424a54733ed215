import { sum } from '../../number/counts';
import type { Account, Slip } from '../slips';
import { COST } from './costs';
import { remembered } from './remembered';
import { rightCost, waysOnRod, type RodWay } from './rod-ways';
import type { RodWork, Stretch } from './track';

/** An account that costs this much more than the best one changes nothing that is said. */
const NEGLIGIBLE = 6;

/** A count's digits from the right, each with its sign. */
export function signedDigits(count: bigint): number[] {
  const sign = count < 0n ? -1 : 1;
  const figures = `${count < 0n ? -count : count}`.split('');
  return figures.reverse().map((figure) => sign * Number(figure) || 0);
}

/** How roundabout the moves were, as a way of adding just what they added. */
export function wasteIn({ start, end, rods, change }: Stretch): number {
  const digits = signedDigits(change);
  let carry = 0;
  return sum(
    rods.map((work, at) => {
      const rodCase = {
        from: start[at] ?? 0,
        to: end[at] ?? 0,
        digit: digits[at] ?? 0,
        carry,
        work,
      };
      carry = Math.floor((rodCase.from + rodCase.digit + carry) / 10);
      return rightCost(rodCase);
    }),
  );
}

/** Every way, within a budget, in which a hand that meant to add `digits` made these moves. */
export function fingerAccounts(
  { start, end, rods }: Stretch,
  digits: readonly number[],
  lowestRod: number,
  budget: number,
): Account[] {
  const sign = Math.sign(digits.at(-1) ?? 0);
  const accounts: Account[] = [];
  let limit = budget;
  const keyOf = (at: number, carries: number): number => at + carries * rods.length;
  const cheapestTo: number[] = [];
  const waysAt = remembered<[number, number, RodWork], RodWay[]>(keyOf, (at, carries, work) =>
    waysOnRod({
      from: start[at] ?? 0,
      to: end[at] ?? 0,
      digit: digits[at] ?? 0,
      carry: sign * carries,
      work,
    }),
  );

  function walk(at: number, carries: number, cost: number, slips: readonly Slip[]): void {
    if (cost > limit) return;
    const work = rods[at];
    if (!work) {
      accounts.push({ slips, cost });
      limit = Math.min(limit, cost + NEGLIGIBLE);
      return;
    }
    // Without this, ten digits would branch into tens of thousands of accounts.
    const key = keyOf(at, carries);
    const cheapest = Math.min(cost, cheapestTo[key] ?? cost);
    cheapestTo[key] = cheapest;
    if (cost > cheapest + NEGLIGIBLE) return;

    const rod = lowestRod + at;
    for (const { cost: own, owed, slip } of waysAt(at, carries, work)) {
      const total = cost + own - reliefFor(slip, slips);
      if (total > limit) continue;
      const soFar = slip ? [...slips, { kind: slip.kind, isInCarry: slip.isInCarry, rod }] : slips;
      walk(at + 1, owed, total, soFar);
      if (owed === 0) continue;
      for (const kind of ['carryMissed', 'carryDoubled'] as const) {
        const inCarry = { kind, isInCarry: true, rod: rod + 1 };
        const withIt = total + COST[kind] - reliefFor(inCarry, soFar);
        if (withIt > limit) continue;
        walk(at + 1, owed + (kind === 'carryMissed' ? -1 : 1), withIt, [...soFar, inCarry]);
      }
    }
  }

  walk(0, 0, 0, []);
  return accounts.filter(({ cost }) => cost <= limit);
}

function reliefFor(slip: Slip | undefined, earlier: readonly Slip[]): number {
  return slip?.kind && earlier.some(({ kind }) => kind === slip.kind) ? COST.habit : 0;
}
