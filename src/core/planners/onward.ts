import type { Session } from '../session/session';
import { wentWell } from '../session/verdict';
import { TECHNIQUES } from '../soroban/moves';
import { gateSubjects, hasPassed, headSubjects, type Subject } from '../syllabus/course/gates';
import { DANS } from '../syllabus/dan';
import { disciplineOf, GRADES } from '../syllabus/grades';
import { fainterAfter } from './fading';
import { canPassGrade } from './graded';
import { needsPro } from './locks';
import type { WishFor } from './wish';

export type Onward = WishFor<'graded' | 'drill' | 'dan'>;

interface Standing {
  readonly isPro: boolean;
  readonly passes: readonly Subject[];
}

/** The step up that a session has earned, if any is open. It never leads to the gate. */
export function onwardFrom(session: Session, standing: Standing): Onward | undefined {
  return stepsUp(session, standing).find((wish) => standing.isPro || !needsPro(wish));
}

function stepsUp(session: Session, { passes }: Standing): Onward[] {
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
  // Only subjects that their grade examines: a child at grade 10 has not been taught to divide.
  const unpassed = GRADES.filter((grade) => grade <= source.grade)
    .flatMap((grade) => [...gateSubjects(grade), ...headSubjects(grade)])
    .filter((subject) => !hasPassed(subject, [source, ...passes]));
  return [
    ...unpassed
      .filter(({ mode }) => disciplineOf(mode) === discipline)
      .map((next) => ({ ...source, ...next })),
    ...unpassed.map((next) => ({ ...source, ...next, style: 'plain' as const })),
  ];
}
