// Nothing about an answer may be told from the exercise, or from the answers before it.
import { playedOut } from '@test/sample-records';
import { EVERY_WISH } from '@test/wishes';

import { range, sum } from '../number/counts';
import { seededRandom } from '../number/random';
import { answerOf } from '../tasks/task';
import { followsCourse, planNext } from './plan-next';

const ANSWERS_WANTED = 300;

/** The answers of many plans for the wish, in runs, by the subject of the run. */
function runsOf(wish): string[][][] {
  const random = seededRandom(1);
  const subjects = new Map();
  for (let chains = 0; chains < ANSWERS_WANTED / 10; chains++) {
    const earlier = [];
    for (let plan; (plan = planNext(wish, earlier, {}, random));) {
      earlier.push({ ...playedOut({ ...plan, items: [] }), plan });
      for (const op of new Set(plan.items.map(({ task }) => task.op))) {
        const run = plan.items.flatMap(({ task }) => (task.op === op ? answerOf(task) : []));
        subjects.set(op, [...(subjects.get(op) ?? []), run]);
      }
    }
    if ([...subjects.values()].every((runs) => runs.flat().length >= ANSWERS_WANTED)) break;
  }
  return [...subjects.values()];
}

function sharesOf(values: unknown[]): Map<unknown, number> {
  const shares = new Map();
  for (const value of values) shares.set(value, (shares.get(value) ?? 0) + 1 / values.length);
  return shares;
}

const topShare = (values: unknown[]) => Math.max(...sharesOf(values).values());
const lastDigit = (answer: string) => Number(answer.at(-1));

/** How many standard errors more often than by chance the best rule links an answer to an earlier. */
function strongestLink(runs: string[][]): number {
  const digits = [...sharesOf(runs.flat().map(lastDigit))];
  const links = [1, 2, 3].flatMap((lag) =>
    [1, 9].flatMap((sign) => {
      const link = (one, other) => (one + sign * other) % 10;
      const seen = runs.flatMap((run) =>
        run.slice(lag).map((answer, at) => link(lastDigit(answer), lastDigit(run[at]))),
      );
      return [...sharesOf(seen)].map(([value, share]) => {
        const chance = sum(
          digits.flatMap(([one, p]) =>
            digits.map(([other, q]) => (link(one, other) === value) * p * q),
          ),
        );
        return (share - chance) / Math.sqrt(Math.max(chance, 0.1) / seen.length);
      });
    }),
  );
  return Math.max(...links);
}

function giveaways(runs: string[][]): string[] {
  const answers = runs.flat();
  return [
    topShare(answers) > 0.25 && 'one answer keeps coming',
    // Products end in 0 more often than in anything else, as they do on any paper.
    topShare(answers.map(lastDigit)) > 0.33 && 'one last digit keeps coming',
    strongestLink(runs) > 5.5 && 'answers are related',
  ].filter(Boolean);
}

// A style never changes which problems are set, and a unit of the course may have only a few.
const wishes = EVERY_WISH.filter(
  (wish) => wish.kind !== 'retry' && !followsCourse(wish) && (wish.style ?? 'plain') === 'plain',
);

test.each(wishes)('the answers of %j cannot be guessed', (wish) => {
  const subjects = runsOf(wish);
  expect(subjects).not.toEqual([]);
  expect(subjects.flatMap(giveaways)).toEqual([]);
});

test.each([
  [10, 'one last digit keeps coming'],
  [5, 'answers are related'],
])('lists of %d terms whose last digits come from a deck of ten are caught', (terms, fault) => {
  const random = seededRandom(1);
  const runs = range(1, ANSWERS_WANTED / 10).map(() => {
    const deck = range(1, terms).flatMap(() => random.shuffle(range(0, 9)));
    return range(1, 10).map(() => String(10 * random.int(5, 45) + sum(deck.splice(0, terms))));
  });
  expect(giveaways(runs)).toEqual([fault]);
});
