import { solve } from '../coach/solution';
import { composeDrill } from './drills';
import { TECHNIQUES } from '../soroban/moves';
import { seededRandom } from '../number/random';

test.each(TECHNIQUES)('every %s drill problem needs that technique and none later', (technique) => {
  const problems = [1, 2, 3, 4, 5].flatMap((seed) =>
    composeDrill(technique, 10, seededRandom(seed)),
  );
  const hardest = problems.map((problem) =>
    Math.max(
      ...solve(problem).flatMap(({ steps }) =>
        steps.map((step) => TECHNIQUES.indexOf(step.technique)),
      ),
    ),
  );
  expect(hardest).toEqual(Array(50).fill(TECHNIQUES.indexOf(technique)));
});
