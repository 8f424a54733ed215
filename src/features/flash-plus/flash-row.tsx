import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { flashRowOf, type FlashWish } from '@/core/planners/flash';
import { PROBLEMS_PER_SESSION } from '@/core/syllabus/grades';
import { needsPro } from '@/core/planners/locks';
import { useTranslation } from '@/i18n';
import { useIsPro } from '@/purchases';
import { LinkRow } from '@/ui/controls/link-row';
import { sessionHref } from '@/ui/navigation/session-links';

export function useFlashStart(wish: FlashWish): { isLocked: boolean; start: () => void } {
  const isLocked = !useIsPro() && needsPro(wish);
  return { isLocked, start: () => router.navigate(isLocked ? '/pro' : sessionHref(wish)) };
}

/** A dan or a free setting, with the child's best score at it. */
export function FlashRow({
  wish,
  best,
}: {
  wish: FlashWish;
  best: number | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { isLocked, start } = useFlashStart(wish);
  const row = flashRowOf(wish);
  const setting = t('flash.plus.setting', {
    digits: row.digitsMax,
    terms: row.terms,
    seconds: Math.round(row.flashIntervalMs / 10) / 100,
  });
  const isDan = wish.kind === 'dan';
  return (
    <LinkRow
      testID={isDan ? `dan-${wish.dan}` : 'best'}
      icon={isLocked ? LockKeyhole : Zap}
      tint={isLocked ? 'accent' : 'amber'}
      label={isDan ? t('common.dan', { dan: wish.dan }) : setting}
      detail={
        [isDan && setting, isLocked && t('flash.plus.locked')].filter(Boolean).join(' · ') ||
        undefined
      }
      onPress={start}
      badge={
        best !== undefined
          ? {
              text: t('flash.plus.best', { correct: best, total: PROBLEMS_PER_SESSION }),
              color: 'vermilion',
            }
          : undefined
      }
    />
  );
}
