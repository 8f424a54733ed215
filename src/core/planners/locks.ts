import { gradeOf, type Source } from '../session/source';
import { unitOf } from '../syllabus/course/units';
import { unitNeedsPro } from '../syllabus/course/views';
import { gradeNeedsPro, GRADES } from '../syllabus/grades';
import { LADDER, type FlashRow } from '../syllabus/ladder';
import { flashRowOf } from './flash';

/** Extras follow their grade's lock. Those with no grade are free, but for the harder flash. */
export function needsPro(source: Source): boolean {
  if (source.kind === 'dan' || source.kind === 'free-flash') {
    const row = flashRowOf(source);
    return !GRADES.some((free) => !gradeNeedsPro(free) && fitsWithin(row, LADDER.flash[free]));
  }
  if (source.kind === 'unit') return unitNeedsPro(unitOf(source.unit));
  const grade = gradeOf(source);
  return grade !== undefined && gradeNeedsPro(grade);
}

/** Whether every list of `row` is part of some list of `limit`, and no faster. */
function fitsWithin(row: FlashRow, limit: FlashRow): boolean {
  const paddedDigits = row.terms * row.digitsMax + (limit.terms - row.terms) * limit.digitsMin;
  return (
    row.flashIntervalMs >= limit.flashIntervalMs &&
    row.terms <= limit.terms &&
    row.digitsMax <= limit.digitsMax &&
    paddedDigits <= (limit.totalDigits ?? Infinity)
  );
}
