import { leastBy } from '../../number/counts';
import type { Plan } from '../../session/plan';
import { hasPassed, headSubjects, type Subject } from '../../syllabus/course/gates';
import { HEAD_UNITS, PATH_UNITS } from '../../syllabus/course/path';
import { STAGES } from '../../syllabus/course/stages';
import { unitOf, type Unit } from '../../syllabus/course/units';
import { GRADES, MODES, signOfMode } from '../../syllabus/grades';
import { ownSkills } from '../../tasks/course/exercise';
import type { Skill } from '../../tasks/skills';
import { planSubject, type Room } from './grade-work';
import { gradeInHand, isDone } from './place';
import type { CourseRecord } from './record';
import { canSumInHead, nextStep, planStep, type Planning } from './unit';

/** The next unit in the head, or one that is due, or else a mental or flash grade. */
export function planHead(planning: Planning, room: Room): Plan | undefined {
  const { record } = planning;
  const open = openHeadUnits(record);
  const [next] = open.flatMap((unit) => (isDone(unit, record) ? [] : [nextStep(unit, record)]));
  if (next) return planStep(next, planning, room.ms);

  const done = open.filter((unit) => isDone(unit, record));
  const due = done.find(({ id }) => record.due.includes(id));
  const [subject] = leastBy(subjectsInHead(record), ({ mode }) =>
    record.work.findLastIndex((one) => one.mode === mode),
  );
  if (subject && !due) return planSubject(subject, planning, room);

  const [stalest] = leastBy(done, ({ id }) =>
    record.rounds.findLastIndex(({ unit }) => unit === id),
  );
  const unit = due ?? stalest;
  return unit && planStep({ unit, step: 'review' }, planning, room.ms);
}

/** Each waits for the unit that it rests on, and a sum also for moves that are solid. */
export function openHeadUnits(record: CourseRecord): Unit[] {
  return HEAD_UNITS.filter(
    ({ exercise, restsOn }) =>
      (!restsOn || isDone(unitOf(restsOn), record)) &&
      (exercise.kind === 'picture' || canSumInHead(record)),
  );
}

/** The next grade of each mental and flash mode, as far as the beads allow. */
export function subjectsInHead(record: CourseRecord): Subject[] {
  if (!HEAD_UNITS.every((unit) => isDone(unit, record))) return [];
  const furthest = gradeInHand(record, record.hasPro);
  const open = GRADES.filter((grade) => grade >= furthest)
    .flatMap(headSubjects)
    .filter((subject) => skillsUnder(subject).every((skill) => record.solid.has(skill)));
  return MODES.flatMap((mode) => {
    const ladder = open.filter((subject) => subject.mode === mode);
    const passed = ladder.findLastIndex((subject) => hasPassed(subject, record.passes));
    return ladder[passed + 1] ?? ladder[passed] ?? [];
  });
}

/** The head runs a grade behind the beads, and even its first grade has combined moves. */
function skillsUnder({ grade, mode }: Subject): Skill[] {
  const taughtFor = Math.max(STAGES.longDivision, Math.min(STAGES.combined, grade + 1));
  const kinds = signOfMode(mode) === '+' ? ['moves'] : ['moves', 'long-work'];
  return PATH_UNITS.filter(
    (unit) => unit.grade >= taughtFor && kinds.includes(unit.exercise.kind),
  ).flatMap(({ exercise }) => ownSkills(exercise));
}
