import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { sum } from '@/core/number/counts';
import { useTranslation, type TFunction } from '@/i18n';
import { dateName } from '@/i18n/dates';
import { clockTime } from '@/i18n/durations';
import { sourceName } from '@/i18n/source-names';
import type { ChainSummary, SessionSummary } from '@/records';
import { Mark } from '@/ui/art/mark';
import { LinkRow } from '@/ui/controls/link-row';

export function sessionDetails(
  t: TFunction,
  { source, localDate, activeMs, isRetry, passed }: SessionSummary,
): string {
  return [
    dateName(t, localDate, 'short'),
    t('progress.took', { time: clockTime(activeMs) }),
    source.kind === 'graded' && source.style !== 'plain' && t(`common.style.${source.style}`),
    isRetry && t('progress.retry'),
    passed && t('progress.examPassed'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function chainName(t: TFunction, { wish, sessions }: ChainSummary): string {
  switch (wish.kind) {
    case 'exam':
      return t('exam.title', wish);
    case 'today':
      return t('home.today');
    case 'extra':
      return t('course.extra');
    case 'lesson':
      return t(`coach.lessons.${wish.lesson}`);
    default:
      return sourceName(t, sessions[0].source);
  }
}

/** A chain's figures, as if it were one session. */
function totalOf({ wish, sessions, hasCertificate }: ChainSummary): SessionSummary {
  const last = sessions.at(-1) ?? sessions[0];
  const total = (field: 'activeMs' | 'correct' | 'total'): number =>
    sum(sessions.map((session) => session[field]));
  return {
    ...last,
    activeMs: total('activeMs'),
    correct: total('correct'),
    total: total('total'),
    passed: wish.kind === 'exam' ? hasCertificate : last.passed,
  };
}

export function ChainRow({ chain }: { chain: ChainSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <SessionRow testID="recent-session" label={chainName(t, chain)} session={totalOf(chain)} />
  );
}

interface SessionRowProps {
  session: SessionSummary;
  label: string;
  testID: string;
}

export function SessionRow({ session, ...row }: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <LinkRow
      {...row}
      detail={sessionDetails(t, session)}
      onPress={() => router.navigate(`/progress/${session.chainId}`)}
      picture={<Mark kind={session.passed ? 'right' : 'waiting'} />}
      badge={{ text: `${session.correct}/${session.total}`, color: 'ink' }}
    />
  );
}
