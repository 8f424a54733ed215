import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { flashRowOf } from '@/core/syllabus/dan';
import type { Exercise } from '@/core/planners/exercise';
import { PROBLEMS_PER_SESSION } from '@/core/syllabus/grades';
import { needsPro } from '@/core/planners/rules';
import { useTranslation } from '@/i18n';
import { useIsPro } from '@/purchases';
import { LinkRow } from '@/ui/controls/link-row';
import { sessionHref } from '@/ui/navigation/session-links';

export function useFlashStart(exercise: Exercise): { isLocked: boolean; start: () => void } {
  const isLocked = !useIsPro() && needsPro(exercise);
  return { isLocked, start: () => router.navigate(isLocked ? '/pro' : sessionHref(exercise)) };
}

/** A dan or a free setting, with the child's best score at it. */
export function FlashRow({
  exercise,
  best,
}: {
  exercise: Exercise;
  best: number | null | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { isLocked, start } = useFlashStart(exercise);
  const row = flashRowOf(exercise);
  const setting = t('flash.plus.setting', {
    digits: row?.digitsMax,
    terms: row?.terms,
    seconds: Math.round((row?.flashIntervalMs ?? 0) / 10) / 100,
  });
  const isDan = exercise.kind === 'dan';
  return (
    <LinkRow
      testID={isDan ? `dan-${exercise.dan}` : 'best'}
      icon={isLocked ? LockKeyhole : Zap}
      label={isDan ? t('common.dan', { dan: exercise.dan }) : setting}
      detail={
        [isDan && setting, isLocked && t('flash.plus.locked')].filter(Boolean).join(' · ') ||
        undefined
      }
      onPress={start}
      badge={
        typeof best === 'number'
          ? {
              text: t('flash.plus.best', { correct: best, total: PROBLEMS_PER_SESSION }),
              color: 'vermilion',
            }
          : undefined
      }
    />
  );
}
