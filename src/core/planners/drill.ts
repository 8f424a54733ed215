import type { Random } from '../number/random';
import { PRACTICE, type Plan } from '../session/plan';
import { wholeFrame } from '../soroban/soroban';
import { drillRow } from '../syllabus/drills';
import { GRADES, PROBLEMS_PER_SESSION, rodCountOf } from '../syllabus/grades';
import { composeLists } from '../tasks/compose-lists';
import type { WishFor } from './wish';

export function planDrill(source: WishFor<'drill'>, random: Random): Plan {
  const tasks = composeLists(drillRow(source.technique), PROBLEMS_PER_SESSION, random);
  return {
    source,
    items: tasks.map((task) => ({
      task,
      skills: [source.technique],
      prompt: { kind: 'written' },
      input: { kind: 'beads', frame: wholeFrame(rodCountOf(GRADES[0])) },
      help: 'alone',
    })),
    policy: PRACTICE,
  };
}
