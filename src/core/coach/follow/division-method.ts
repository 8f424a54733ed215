import { range } from '../../number/counts';
import type { Decimal } from '../../number/decimal';
import { digitCount } from '../../number/digits';
import {
  dividendEntry,
  quotientDigit,
  quotientOffset,
  type QuotientDigit,
} from '../../tasks/division';
import type { Entry } from '../../tasks/entry';
import { RIGHT_AT_ONCE } from '../../tasks/solution';
import type { Lead, Method, Progress } from './align';
import { COST } from './costs';
import {
  dearer,
  interpretation,
  skipping,
  withNoRightMove,
  type Interpreter,
  type Interpretation,
  type Spot,
} from './interpretations';
import { remembered } from './remembered';

/** The quotient digit in hand. */
interface Digit {
  readonly ways: QuotientDigit;
  readonly place: number;
  readonly value: number;
  /** For the remainder that the child had. Undefined if there is none, or it has been marked. */
  readonly right: number | undefined;
  /** How many of its products have come off. */
  readonly taken: number;
  /** The second half of a correction. */
  readonly owed?: Entry;
}

interface Standpoint {
  readonly stage: number;
  /** What the quotient's digits add to the beads. The rest is the remainder. */
  readonly placed: bigint;
  /** The place of the last digit that was finished. */
  readonly lastPlace: number;
  readonly digit?: Digit;
}

type State = Standpoint & Progress;

const MOST_RODS_OFF = 2;
/** A digit, and a carry if its rod was not empty. */
const MOST_VISITS_FOR_DIGIT = 3;

function stateOf({ stage, placed, lastPlace, digit }: Standpoint): State {
  const within = digit ? 2 * digit.taken + Number(!digit.owed) + 1 : 0;
  const isMarked = digit !== undefined && digit.right === undefined;
  return {
    stage,
    placed,
    lastPlace,
    digit,
    key: `${stage} ${placed} ${digit?.place ?? lastPlace} ${within} ${digit?.value} ${digit?.right}`,
    rank: stage * 1000 + 2 * within + Number(isMarked),
  };
}

/** Division, whose steps depend on the child's own remainders and guesses. */
export function divisionMethod(
  interpreter: Interpreter,
  [dividend, divisor]: readonly [Decimal, Decimal],
  properEntries: readonly Entry[],
  { isCorrect, areBeadsAnswer }: { isCorrect: boolean; areBeadsAnswer: boolean },
): Method<State> {
  const { track } = interpreter;
  const lowestPlace = Math.min(0, properEntries.at(-1)?.places?.[0] ?? 0);
  const leastShare = track.countOf(divisor, lowestPlace);
  const offset = quotientOffset(divisor);
  const waysFor = remembered(
    (place: number, stage: number) => `${place} ${stage}`,
    (place, stage): QuotientDigit => {
      const ways = quotientDigit(divisor, place, stage);
      const keyOf = (digit: number, at: number): number => 10 * at + digit;
      return {
        ...ways,
        product: remembered(keyOf, ways.product),
        lower: remembered(keyOf, ways.lower),
        giveBack: remembered(Number, ways.giveBack),
      };
    },
  );
  const lead = (idea: Interpretation, next: Standpoint): Lead<State> => ({
    interpretation: idea,
    next: stateOf(next),
  });
  const anyhow = (entries: Entry[], spot: Spot): Interpretation[] => [
    ...interpreter.right(entries, spot),
    ...interpreter.wrong(entries, spot),
  ];

  /** Each single digit that the next few moves add to one rod. */
  function digitsSet(at: number): { to: number; value: number; place: number }[] {
    const found = [];
    for (let to = at + 1; to <= track.last; to++) {
      const { change, visits } = track.stretch(at, to);
      if (visits > MOST_VISITS_FOR_DIGIT) break;
      const text = `${change}`;
      const place = track.lowestRod + text.length - 1 - offset;
      if (/^[1-9]0*$/.test(text)) found.push({ to, value: Number(text[0]), place });
    }
    return found;
  }

  function chooseDigit(state: State, spot: Spot): Lead<State>[] {
    const { at } = spot;
    const remainder = track.totalAt(at) - state.placed;
    const share = remainder / leastShare;
    const place = lowestPlace + digitCount(`${share}` as Decimal) - 1;
    const hasRightDigit = share > 0n && place < state.lastPlace;
    const begin = (idea: Interpretation, digit: Omit<Digit, 'taken'>): Lead<State> =>
      lead(idea, {
        ...state,
        placed: state.placed + track.totalAt(idea.to) - track.totalAt(at),
        digit: { ...digit, taken: 0 },
      });
    const leads: Lead<State>[] = [];

    // After a slip, a child may go on with any digit at all.
    if (!hasRightDigit || !isProper(state, at)) {
      for (const { to, value, place: own } of digitsSet(at)) {
        if (own < lowestPlace || own > state.lastPlace) continue;
        const ways = waysFor(own, state.stage);
        const entry = ways.estimate('0', () => value);
        const cost = hasRightDigit ? COST.wildGuess + COST.uncorrected : COST.noRightDigit;
        leads.push(
          begin(interpretation([at, to], [entry], 'unjudged', cost), {
            ways,
            place: own,
            value,
            right: undefined,
          }),
        );
      }
    }
    if (!hasRightDigit)
      return [...leads, { interpretation: interpretation([at, at], [], 'unjudged', 0) }];

    const ways = waysFor(place, state.stage);
    const entry = ways.estimate(track.decimalOf(remainder), RIGHT_AT_ONCE);
    const right = Number(entry.amount);
    const digit = { ways, place, right };
    leads.push(...anyhow([entry], spot).map((idea) => begin(idea, { ...digit, value: right })), {
      interpretation: skipping([entry], at),
    });
    for (const { to, value, place: own } of digitsSet(at)) {
      const rodsOff = own - place;
      if (value === right || Math.abs(rodsOff) > MOST_RODS_OFF) continue;
      const guess = [{ ...entry, amount: `${value}` as const }];
      const cost = guessCost(entry, value);
      const idea =
        rodsOff === 0
          ? interpretation([at, to], guess, 'unjudged', cost)
          : interpretation([at, to], guess, 'wrong', cost + COST.wrongRod, {
              kind: 'wrongRod',
              rodsOff,
            });
      leads.push(begin(idea, { ...digit, value }));
    }

    // The right digit and the right remainder are right, however they were come by.
    const whole = [entry, ...ways.divisorPlaces.map((each) => ways.product(right, each))];
    const placed = state.placed + interpreter.countOf([entry]);
    for (const to of track.reached(at, interpreter.countOf(whole))) {
      const { strokes } = track.stretch(at, to);
      const cost = Math.min(COST.mostForOwnWay, COST.inHead + strokes * COST.eachOwnStroke);
      leads.push(
        lead(interpretation([at, to], whole, 'right', cost), {
          stage: state.stage + 1,
          placed,
          lastPlace: place,
        }),
      );
    }
    return leads;
  }

  function isProper({ stage }: State, at: number): boolean {
    return (
      track.totalAt(at) ===
      interpreter.countOf(properEntries.filter((entry) => entry.stage < stage))
    );
  }

  function takeProducts(state: State, digit: Digit, spot: Spot): Lead<State>[] {
    const { at } = spot;
    const { ways, value, right, taken, owed } = digit;
    const remainder = track.totalAt(at) - state.placed;
    const goOn = (
      idea: Interpretation,
      change: Partial<Digit>,
      placed = state.placed,
    ): Lead<State> =>
      lead(idea, { ...state, placed, digit: { ...digit, owed: undefined, ...change } });
    const fits = (entries: Entry[]): boolean => remainder + interpreter.countOf(entries) >= 0n;
    const attempts = (entries: Entry[]): Interpretation[] =>
      fits(entries) ? anyhow(entries, spot) : anyhow(entries, spot).map(withNoRightMove);
    if (owed) return attempts([owed]).map((idea) => goOn(idea, {}));

    const one = interpreter.countOf([ways.raise]);
    const next = ways.divisorPlaces[taken];
    if (next === undefined) {
      const goesAgain = fits([ways.takeAgain]);
      const done = { stage: state.stage + 1, placed: state.placed, lastPlace: digit.place };
      const closing =
        goesAgain && value < (right ?? 0)
          ? interpretation([at, at], [ways.raise], 'wrong', COST.uncorrected, {
              kind: 'digitTooSmall',
            })
          : interpretation([at, at], [], 'right', 0);
      const raises = (value < 9 ? interpreter.right([ways.raise], spot) : []).map((idea) =>
        goesAgain
          ? dearer(idea, COST.neededCorrection)
          : interpretation(
              [at, idea.to],
              idea.entries,
              'wrong',
              COST.needlessCorrection + COST.uncorrected,
              { kind: 'digitTooBig' },
            ),
      );
      return [
        lead(closing, done),
        ...raises.map((idea) =>
          goOn(idea, { value: value + 1, owed: ways.takeAgain }, state.placed + one),
        ),
      ];
    }

    const products = ways.divisorPlaces.slice(taken).map((each) => ways.product(value, each));
    const lower = ways.lower(value, next);
    const giveBack = taken > 0 ? ways.giveBack(next) : undefined;
    const isTooBig = value > (right ?? 9);
    const lowering = fits(products) ? COST.needlessCorrection : COST.neededCorrection;
    const leads = (value > 1 ? interpreter.right([lower], spot) : []).map((idea) =>
      goOn(dearer(idea, lowering), { value: value - 1, owed: giveBack }, state.placed - one),
    );
    // A correction may be made by several at once, or be given back first.
    const correction = giveBack ? [lower, giveBack] : [lower];
    const once = interpreter.countOf(correction);
    for (let by = giveBack ? 1 : 2; by < value; by++) {
      if (track.reached(at, BigInt(by) * once).length === 0) continue;
      const entries = range(1, by).flatMap(() => correction);
      for (const idea of interpreter.right(entries, spot))
        leads.push(
          goOn(dearer(idea, lowering), { value: value - by }, state.placed - BigInt(by) * one),
        );
    }

    if (isTooBig && !fits(products.slice(0, 1))) {
      const kept = interpretation([at, at], [lower], 'wrong', COST.uncorrected, {
        kind: 'digitTooBig',
      });
      return [...leads, goOn(kept, { right: undefined })];
    }
    return [
      ...leads,
      ...attempts(products.slice(0, 1)).map((idea) => goOn(idea, { taken: taken + 1 })),
      ...(taken === 0 && products.length > 1 && fits(products) ? anyhow(products, spot) : []).map(
        (idea) => goOn(idea, { taken: ways.divisorPlaces.length }),
      ),
    ];
  }

  return {
    start: stateOf({ stage: 0, placed: 0n, lastPlace: Infinity }),
    leadsFrom(state, spot) {
      const { at } = spot;
      const { stage, digit } = state;
      if (at === track.last && !areBeadsAnswer)
        return [{ interpretation: interpretation([at, at], [], 'unjudged', 0) }];
      if (digit) return takeProducts(state, digit, spot);

      const left = properEntries.filter((entry) => entry.stage >= stage);
      const rest = interpreter.rest(
        left,
        at,
        isCorrect || !isProper(state, at) ? 'unjudged' : 'wrong',
      );
      if (stage > 0)
        return [
          ...(left.length > 0 || isCorrect ? [{ interpretation: rest }] : []),
          ...chooseDigit(state, spot),
        ];
      const set = anyhow([dividendEntry(dividend)], spot).filter(({ to }) => to > at);
      return [{ interpretation: rest }, ...set.map((idea) => lead(idea, { ...state, stage: 1 }))];
    },
  };
}

function guessCost({ purpose, amount }: Entry, guess: number): number {
  const right = Number(amount);
  if (purpose.kind === 'estimate' && guess > right && guess <= purpose.firstGuess)
    return COST.likelyGuess;
  return Math.abs(guess - right) === 1 ? COST.nearGuess : COST.wildGuess;
}
