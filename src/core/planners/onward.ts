import type { Session } from '../session/session';
import { wentWell } from '../session/verdict';
import { TECHNIQUES } from '../soroban/moves';
import { DANS } from '../syllabus/dan';
import { disciplineOf, GRADES, MODES, MODES_OF, type Grade, type Mode } from '../syllabus/grades';
import { fainterAfter } from './fading';
import { canPassGrade } from './graded';
import { needsPro } from './locks';
import type { WishFor } from './wish';

export type Onward = WishFor<'graded' | 'drill' | 'dan'>;

interface Standing {
  readonly isPro: boolean;
  hasPassed(grade: Grade, mode: Mode): boolean;
}

/** The step up that a session has earned, if any is open. It never leads to the gate. */
export function onwardFrom(session: Session, standing: Standing): Onward | undefined {
  return stepsUp(session, standing).find((wish) => standing.isPro || !needsPro(wish));
}

function stepsUp(session: Session, { hasPassed }: Standing): Onward[] {
  const { source } = session.plan;
  if (!wentWell(session)) return [];
  if (source.kind === 'dan')
    return DANS.filter((dan) => dan > source.dan).map((dan) => ({ ...source, dan }));
  if (source.kind === 'drill') {
    const later = TECHNIQUES.slice(TECHNIQUES.indexOf(source.technique) + 1);
    return later.map((technique) => ({ ...source, technique }));
  }
  if (source.kind !== 'graded') return [];

  const discipline = disciplineOf(source.mode);
  if (!canPassGrade(source.style)) {
    const unaided =
      discipline === 'mental' ? fainterAfter(session) : { ...source, style: 'plain' as const };
    return unaided ? [unaided] : [];
  }
  // Up this discipline's grades first, and then the others'.
  const grades = GRADES.filter((grade) => grade <= source.grade);
  return [MODES_OF[discipline], MODES]
    .flatMap((modes) => grades.flatMap((grade) => modes.map((mode) => ({ grade, mode }))))
    .filter(
      ({ grade, mode }) =>
        !hasPassed(grade, mode) && !(grade === source.grade && mode === source.mode),
    )
    .map((next) => ({
      ...source,
      ...next,
      style: disciplineOf(next.mode) === discipline ? source.style : 'plain',
    }));
}
