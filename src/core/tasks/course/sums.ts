import { range, sum } from '../../number/counts';
import type { Decimal } from '../../number/decimal';
import { digitAt } from '../../number/digits';
import type { Random } from '../../number/random';
import { digitStep, termSteps } from '../../soroban/moves';
import { drawNumber } from '../draw';
import { moveSkill } from '../skills';
import type { Task } from '../task';
import { caseOf, type Case, type Limits } from './case';
import type { Moves } from './exercise';

// These sums are small and whole, so they are built in plain numbers.

/** A move, and where the beads stand before it. */
interface Setting {
  readonly value: number;
  readonly rod: number;
  readonly amount: number;
}

type Room = Limits & Pick<Moves, 'lengths' | 'most'>;

const TRIES_PER_TERM = 12;
const BOTH_SIGNS = [1, -1];

const exact = (value: number): Decimal => `${value}`;

/** One case for each digit that is added and each digit that its rod can be showing. */
export function moveCases(moves: Moves): Case[] {
  const { technique, amounts, rods, from, most } = moves;
  return amounts.flatMap((amount) => {
    const settings = rods
      .flatMap((rod) => range(...from).map((value) => ({ value, rod, amount })))
      .filter(({ value, rod }) => isTotal(value + amount * 10 ** rod, most))
      .filter(({ value, rod }) => digitStep(exact(value), rod, amount).technique === technique);
    return range(0, 9).flatMap((digit) => {
      const alike = settings.filter(({ value, rod }) => digitAt(exact(value), rod) === digit);
      if (alike.length === 0) return [];
      const smallest = alike.slice(0, Math.ceil(alike.length / 3));
      return caseOf(moveSkill({ technique, amount }), digit, (limits, random) =>
        drawAround(
          random.pick(limits.level === 'full' ? alike : smallest),
          { ...moves, ...limits },
          random,
        ),
      );
    });
  });
}

/** One-digit terms that need only the allowed moves, with one case for each first term. */
export function headCases(termCounts: readonly number[], signs = BOTH_SIGNS): Case[] {
  return termCounts.flatMap((count) =>
    range(1, 7).map((first) =>
      caseOf(count, first, (limits, random) =>
        finish([first], count, { ...limits, lengths: [1, 1], most: 99 }, random, signs),
      ),
    ),
  );
}

/** Builds a list outwards from its move, since few random lists would happen to hold it. */
function drawAround({ value, rod, amount }: Setting, room: Room, random: Random): Task | undefined {
  const sign = Math.sign(amount);
  const drawn = drawNumber(Math.max(rod + 1, drawLength(room, random)), random);
  const size = Number(drawn) + (Math.abs(amount) - digitAt(drawn, rod)) * 10 ** rod;
  // The term's digits to the left of the move go on before it.
  const before = value - sign * (size - (size % 10 ** (rod + 1)));
  if (!canAdd(before, sign * size, { ...room, level: 'full' })) return undefined;
  if (room.level === 'bare') return listOf([before, sign * size]);
  if (room.level === 'easy' || random.int(0, 1) === 0)
    return finish([before, sign * size], 3, room, random);

  const leads = (term: number): boolean =>
    term !== -sign * size && canAdd(before - term, term, room);
  const lead = drawTerm(leads, room, random);
  return lead === undefined ? undefined : listOf([before - lead, lead, sign * size]);
}

/** Adds terms until there are `count`. None undoes the one before it. */
function finish(
  terms: readonly number[],
  count: number,
  room: Room,
  random: Random,
  signs = BOTH_SIGNS,
): Task | undefined {
  if (terms.length >= count) return listOf(terms);
  const follows = (term: number): boolean =>
    -term !== terms.at(-1) && canAdd(sum(terms), term, room);
  const next = drawTerm(follows, room, random, signs);
  return next === undefined ? undefined : finish([...terms, next], count, room, random, signs);
}

function drawTerm(
  fits: (term: number) => boolean,
  room: Room,
  random: Random,
  signs = BOTH_SIGNS,
): number | undefined {
  for (let tries = 0; tries < TRIES_PER_TERM; tries++) {
    const term = random.pick(signs) * Number(drawNumber(drawLength(room, random), random));
    if (fits(term)) return term;
  }
  return undefined;
}

function drawLength({ lengths, level }: Room, random: Random): number {
  return level === 'full' ? random.int(...lengths) : lengths[0];
}

function canAdd(total: number, term: number, { most, level, allowed }: Room): boolean {
  return (
    isTotal(total, most) &&
    isTotal(total + term, most) &&
    termSteps(exact(total), exact(term)).every(
      (step) => allowed.has(moveSkill(step)) && (level === 'full' || step.technique === 'direct'),
    )
  );
}

/** Never 0, which a child would reach with Clear. */
function isTotal(total: number, most: number): boolean {
  return total > 0 && total <= most;
}

function listOf(terms: readonly number[]): Task {
  return { op: 'list', operands: terms.map(exact) };
}
