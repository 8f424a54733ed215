import { leastBy, range, sum } from '../../number/counts';
import { MINUTE_MS } from '../../number/days';
import type { Random } from '../../number/random';
import type { Plan } from '../../session/plan';
import { problemsIn } from '../../session/score';
import type { Session } from '../../session/session';
import { dependsOn, PATH_UNITS, subjectOf } from '../../syllabus/course/path';
import { UNITS, type Unit } from '../../syllabus/course/units';
import { unitNeedsPro } from '../../syllabus/course/views';
import { problemsOf } from './items';
import { isCredited } from './judge';
import { paceOf, spentMs, usualMs } from './pace';
import type { Start } from './record';
import { startKnowing } from './start';
import { unitOfSession } from './unit';

// The check keeps the odds on every place that the child could be at, and asks what halves them.

const LIMIT_MS = 5 * MINUTE_MS;
/** One problem that is dawdled over must leave time for others. */
const PROBLEM_LIMIT_MS = 2 * MINUTE_MS;
/** No clock is shown, so a problem is put only if it could take this many times as long. */
const TIME_MARGIN = 2.5;
const MOST_PROBLEMS = 24;
/** It ends early once no unit is in more doubt than this. */
const DOUBT = 0.06;

const RIGHT_IF_KNOWN = 0.85;
/** Sums may be ahead of tables or behind, and a school child can multiply without the bead moves. */
const ODDS = { onPath: 1, uneven: 0.03, lacksMoves: 0.01 };

/** One guess at what the child knows, unit by unit, and its odds before any answer. */
interface Guess {
  readonly knows: readonly boolean[];
  readonly odds: number;
}

let guesses: Guess[] | undefined;

const ASKED_UNITS = PATH_UNITS.filter((unit) => !unitNeedsPro(unit));

/** One problem at a time, with no marks. Undefined once it is sure, or the time is used. */
export function planPlacement(earlier: readonly Session[], random: Random): Plan | undefined {
  const chanceOf = chancesAfter(earlier);
  const doubtful = ASKED_UNITS.filter((unit) => Math.abs(chanceOf(unit) - 0.5) < 0.5 - DOUBT);
  const [unit] = leastBy(doubtful, (one) => -worthOfAsking(one, chanceOf(one)));
  if (!unit || earlier.length >= MOST_PROBLEMS) return undefined;

  const after = earlier.flatMap(({ plan }) => plan.items);
  // A sum with little else in it is quicker, and a mistake in it says more.
  const level = unit.exercise.kind === 'moves' ? 'easy' : 'full';
  const items = problemsOf(unit, { help: 'alone', count: 1, level, after }, random);
  const pace = paceOf([{ activeMs: spentMs(earlier), usualMs: sum(after.map(usualMs)) }]);
  const leftMs = Math.floor(LIMIT_MS - spentMs(earlier));
  if (TIME_MARGIN * pace * sum(items.map(usualMs)) > leftMs) return undefined;
  const activeLimitMs = Math.min(leftMs, PROBLEM_LIMIT_MS);
  return {
    source: { kind: 'placement', unit: unit.id },
    items,
    policy: { marks: 'end', order: 'fixed', allowsBlank: true, activeLimitMs },
  };
}

export function placedStart(sessions: readonly Session[]): Start {
  const chanceOf = chancesAfter(sessions);
  const unknown = ASKED_UNITS.filter((unit) => chanceOf(unit) <= 0.5);
  return startKnowing(
    ASKED_UNITS.filter((unit) => !unknown.some((one) => one === unit || dependsOn(unit, one))),
  );
}

function worthOfAsking(unit: Unit, chance: number): number {
  const gain = chance * (1 - chance) * (RIGHT_IF_KNOWN - rightIfUnknown(unit));
  return gain / Math.sqrt(usualMs({ task: unit.examples[0], help: 'alone' }));
}

/** Choices can be guessed, and numbers and pairs are also learnt away from the beads. */
function rightIfUnknown({ exercise }: Unit): number {
  return exercise.kind === 'numbers' || exercise.kind === 'pairs' ? 0.4 : 0.15;
}

/** The chance that each unit is known. */
function chancesAfter(sessions: readonly Session[]): (unit: Unit) => number {
  const answers = sessions.flatMap((session) => {
    const unit = unitOfSession(session);
    const [problem] = problemsIn(session);
    return unit && problem?.attempt ? { unit, isRight: isCredited(problem) } : [];
  });
  guesses ??= firstGuesses();
  const weights = UNITS.map(() => 0);
  let whole = 0;
  for (const { knows, odds } of guesses) {
    const weight = answers.reduce((product, { unit, isRight }) => {
      const right = knows[unit.number - 1] ? RIGHT_IF_KNOWN : rightIfUnknown(unit);
      return product * (isRight ? right : 1 - right);
    }, odds);
    whole += weight;
    weights.forEach((before, index) => (weights[index] = before + (knows[index] ? weight : 0)));
  }
  return ({ number }) => (weights[number - 1] ?? 0) / whole;
}

/** So many units of sums, and so many of the tables and what is built on them. */
function firstGuesses(): Guess[] {
  const sums = ASKED_UNITS.filter((unit) => subjectOf(unit) === 'mitori');
  const others = ASKED_UNITS.filter((unit) => subjectOf(unit) !== 'mitori');
  return range(0, sums.length).flatMap((sumCount) =>
    range(0, others.length).map((otherCount) => {
      const [last, unknown] = [others[otherCount - 1], sums[sumCount]];
      const lacksMoves = last && unknown && dependsOn(last, unknown);
      const known = new Set([...sums.slice(0, sumCount), ...others.slice(0, otherCount)]);
      const isOnPath = ASKED_UNITS.slice(0, known.size).every((unit) => known.has(unit));
      return {
        knows: UNITS.map((unit) => known.has(unit)),
        odds: ODDS[isOnPath ? 'onPath' : lacksMoves ? 'lacksMoves' : 'uneven'],
      };
    }),
  );
}
