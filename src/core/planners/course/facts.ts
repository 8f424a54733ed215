import type { Evidence, SkillRecord } from '../../coach/mastery';
import { sum } from '../../number/counts';
import type { Random } from '../../number/random';
import { PRACTICE, type Plan } from '../../session/plan';
import { PATH_UNITS, skillsTaughtBy } from '../../syllabus/course/path';
import { PROBLEMS_PER_SESSION } from '../../syllabus/grades';
import { factsOfTables, factTask, TABLES, type Fact } from '../../tasks/course/facts';
import type { Skill } from '../../tasks/skills';
import { itemOf } from './items';
import { isDone } from './place';
import type { CourseRecord } from './record';

/** In the order that they are practised. */
const FACT_STATES = ['slipped', 'unmet', 'slow', 'quick'] as const;
export type FactState = (typeof FACT_STATES)[number];

export interface MappedFact extends Fact {
  readonly state: FactState;
}

const QUICK_MS = 4000;
/** Right tries since its last slip that mend a fact, and quick ones that make it quick. */
const TRIES_TO_TELL = 2;

const TABLE_UNITS = PATH_UNITS.filter(({ stage }) => stage === 'tables');

/** The 81 facts, table by table, as the coach has seen them anywhere in the app. */
export function factMap(record: SkillRecord): MappedFact[] {
  const facts = factsOfTables(TABLES);
  const evidence = new Map<Skill, Evidence[]>(facts.map(({ skill }) => [skill, []]));
  for (const row of record) if (row.tries > 0) evidence.get(row.skill)?.push(row);
  return facts.map((fact) => ({ ...fact, state: stateOf(evidence.get(fact.skill) ?? []) }));
}

function stateOf(evidence: readonly Evidence[]): FactState {
  if (evidence.length === 0) return 'unmet';
  const lastSlip = evidence.findIndex(({ slips }) => slips > 0);
  const since = lastSlip === -1 ? evidence : evidence.slice(0, lastSlip);
  const tells = (rows: readonly Evidence[]): boolean =>
    sum(rows.map(({ tries }) => tries)) >= TRIES_TO_TELL;
  if (tells(since.filter(({ activeMs, tries }) => activeMs <= QUICK_MS * tries))) return 'quick';
  return lastSlip === -1 || tells(since) ? 'slow' : 'slipped';
}

/** The facts of the tables that have been taught. */
export function taughtFacts(record: CourseRecord): MappedFact[] {
  const taught = skillsTaughtBy(TABLE_UNITS.filter((unit) => isDone(unit, record)));
  return factMap(record.skills).filter(({ skill }) => taught.has(skill));
}

/** From the map. A child who opens it before any table is taught practises them all. */
export function planFacts(record: CourseRecord, random: Random): Plan {
  const taught = taughtFacts(record);
  return planNeediest(taught.length > 0 ? taught : factMap(record.skills), random);
}

/** Up to ten of these facts: those that slipped, then those that are not yet quick. */
export function planNeediest(facts: readonly MappedFact[], random: Random): Plan {
  const neediest = FACT_STATES.flatMap((state) =>
    random.shuffle(facts.filter((fact) => fact.state === state)),
  ).slice(0, PROBLEMS_PER_SESSION);
  return {
    source: { kind: 'facts' },
    items: neediest.map((fact) =>
      itemOf(
        { kind: 'facts', op: 'mul', tables: [fact.left] },
        { task: factTask(fact, 'mul') },
        'alone',
        random,
      ),
    ),
    policy: PRACTICE,
  };
}
