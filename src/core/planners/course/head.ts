import { leastBy } from '../../number/counts';
import type { Plan } from '../../session/plan';
import { hasPassed, headSubjects, type Subject } from '../../syllabus/course/gates';
import { HEAD_UNITS, PATH_UNITS, subjectOf } from '../../syllabus/course/path';
import { STAGES } from '../../syllabus/course/stages';
import { unitOf, type Unit } from '../../syllabus/course/units';
import { GRADES, MODES, signOfMode } from '../../syllabus/grades';
import { planSubject, type Room } from './grade-work';
import { gradeInHand, isDone, solidUnits } from './place';
import type { CourseRecord } from './record';
import { nextStep, planStep, type Planning } from './unit';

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

/** A picture waits until its numbers have been read, and a sum until its moves are solid. */
export function openHeadUnits(record: CourseRecord): Unit[] {
  const solid = solidUnits(record);
  return HEAD_UNITS.filter(({ restsOn }) =>
    PATH_UNITS.slice(0, restsOn && unitOf(restsOn).number).every((unit) =>
      unit.exercise.kind === 'moves' ? solid.includes(unit) : isDone(unit, record),
    ),
  );
}

/** The next grade of each mental and flash mode, as far as the beads allow. */
export function subjectsInHead(record: CourseRecord): Subject[] {
  if (!HEAD_UNITS.every((unit) => isDone(unit, record))) return [];
  const solid = solidUnits(record);
  const furthest = gradeInHand(record, record.hasPro);
  const open = GRADES.filter((grade) => grade >= furthest)
    .flatMap(headSubjects)
    .filter((subject) => unitsUnder(subject).every((unit) => solid.includes(unit)));
  return MODES.flatMap((mode) => {
    const ladder = open.filter((subject) => subject.mode === mode);
    const passed = ladder.findLastIndex((subject) => hasPassed(subject, record.passes));
    return ladder[passed + 1] ?? ladder[passed] ?? [];
  });
}

/** The head runs a grade behind the beads, and even its first grade has combined moves. */
function unitsUnder({ grade, mode }: Subject): Unit[] {
  return PATH_UNITS.filter(
    (unit) =>
      unit.grade >= Math.max(STAGES.longDivision, Math.min(STAGES.combined, grade + 1)) &&
      (signOfMode(mode) !== '+' || subjectOf(unit) === 'mitori'),
  );
}
