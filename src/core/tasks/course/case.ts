import type { Random } from '../../number/random';
import type { Skill } from '../skills';
import type { Task } from '../task';

/** What a drawn task must keep to. */
export interface Limits {
  /** `bare` is the new idea and nothing else. `easy` adds only the plainest work to it. */
  readonly level: 'bare' | 'easy' | 'full';
  readonly allowed: ReadonlySet<Skill>;
}

/** One of the situations that a unit covers, such as adding 4 to a rod that shows 3. */
export interface Case {
  readonly id: string;
  /** Cases that are alike; for a move, its skill. Within a group the easiest come first. */
  readonly group: string;
  /** Undefined when this draw did not keep to the limits. */
  draw(limits: Limits, random: Random): Task | undefined;
}

export function caseOf(group: string | number, variant: string | number, draw: Case['draw']): Case {
  return { id: `${group}/${variant}`, group: `${group}`, draw };
}
