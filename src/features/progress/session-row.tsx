import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslation, type TFunction } from '@/i18n';
import { dateName } from '@/i18n/dates';
import { clockTime } from '@/i18n/durations';
import { exerciseName } from '@/i18n/exercise-names';
import type { StoredSession } from '@/records';
import { LinkRow } from '@/ui/controls/link-row';
import { Mark } from '@/ui/art/mark';

export function sessionDetails(
  t: TFunction,
  { exercise, localDate, activeMs, isRetry, passed }: StoredSession,
): string {
  return [
    dateName(t, localDate, 'short'),
    t('progress.took', { time: clockTime(activeMs) }),
    exercise.kind === 'graded' && exercise.style !== 'plain' && t(`common.style.${exercise.style}`),
    exercise.kind === 'exam' && t('common.exam'),
    isRetry && t('progress.retry'),
    passed && t('progress.examPassed'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function SessionRow({
  session,
  testID,
}: {
  session: StoredSession;
  testID: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <LinkRow
      testID={testID}
      label={exerciseName(t, session.exercise)}
      detail={sessionDetails(t, session)}
      onPress={() => router.navigate(`/progress/${session.id}`)}
      picture={<Mark kind={session.passed ? 'right' : 'waiting'} />}
      badge={{ text: `${session.correct}/${session.total}`, color: 'ink' }}
    />
  );
}
