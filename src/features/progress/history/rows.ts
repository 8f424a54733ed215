import { sum } from '@/core/number/counts';
import { hasParts } from '@/core/planners/plan-next';
import { papersOf, type Exam } from '@/core/syllabus/examinations';
import type { TFunction } from '@/i18n';
import { dateName } from '@/i18n/dates';
import { clockTime } from '@/i18n/durations';
import { examName, sourceName } from '@/i18n/source-names';
import type { ChainSummary, SessionSummary } from '@/records';

/** What a list says of one session, or of a chain of them. */
export interface Row {
  readonly name: string;
  readonly detail: string;
  readonly correct: number;
  /** What the child stopped short of is left out. */
  readonly outOf: number;
  readonly passed: boolean;
}

/** A paper is taken in as it stands after a long break. */
function ranToEnd({ ending, source }: SessionSummary): boolean {
  return ending === 'longBreak'
    ? source.kind === 'paper'
    : ending === 'finished' || ending === 'timeUp';
}

export function isFinished({ wish, state, sessions }: ChainSummary): boolean {
  const ended = sessions.filter(ranToEnd).length;
  if (wish.kind === 'exam') return ended >= papersOf(wish).length;
  return hasParts(wish) ? state === 'done' : ended > 0;
}

/** Each day apart, so that a chain which ran past midnight agrees with both days' minutes. */
function timesOf(t: TFunction, sessions: readonly SessionSummary[]): string[] {
  return [...new Set(sessions.map(({ localDate }) => localDate))].flatMap((date) => {
    const ms = sum(sessions.map(({ localDate, activeMs }) => (localDate === date ? activeMs : 0)));
    return [dateName(t, date, 'short'), t('progress.took', { time: clockTime(ms) })];
  });
}

function rowOf(
  t: TFunction,
  sessions: ChainSummary['sessions'],
  { name, passed, finished }: Pick<Row, 'name' | 'passed'> & { finished: boolean },
): Row {
  const [{ source, isRetry }] = sessions;
  const details = [
    ...timesOf(t, sessions),
    source.kind === 'graded' && source.style !== 'plain' && t(`common.style.${source.style}`),
    isRetry && t('progress.retry'),
    passed ? t('progress.examPassed') : !finished && t('progress.unfinished'),
  ];
  return {
    name,
    passed,
    detail: details.filter(Boolean).join(' · '),
    correct: sum(sessions.map(({ correct }) => correct)),
    outOf: sum(sessions.map((session) => (ranToEnd(session) ? session.total : session.answered))),
  };
}

export function sessionRow(t: TFunction, session: SessionSummary): Row {
  const name = sourceName(t, session.source);
  return rowOf(t, [session], { name, passed: session.passed, finished: ranToEnd(session) });
}

export function chainRow(t: TFunction, chain: ChainSummary): Row {
  const { wish, sessions, hasCertificate } = chain;
  const passed = hasParts(wish) ? hasCertificate : sessions[0].passed;
  return rowOf(t, sessions, { name: chainName(t, chain), passed, finished: isFinished(chain) });
}

/** Flash has one paper, whichever the body. */
export function sittingName(t: TFunction, exam: Exam): string {
  const name =
    exam.discipline === 'flash' ? t('common.grade', { grade: exam.grade }) : examName(t, exam);
  return `${name} · ${t(`common.discipline.${exam.discipline}`)}`;
}

function chainName(t: TFunction, { wish, sessions }: ChainSummary): string {
  switch (wish.kind) {
    case 'exam':
      return `${sittingName(t, wish)} · ${t('common.exam')}`;
    case 'today':
      return t('progress.daily');
    case 'extra':
      return t('course.extra');
    case 'lesson':
      return t(`coach.lessons.${wish.lesson}`);
    case 'unit':
      return sourceName(t, { ...wish, step: 'alone' });
    default:
      return sourceName(t, sessions[0].source);
  }
}
