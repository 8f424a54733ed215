import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { PathEnding } from '@/features/path';
import type { ResultProps } from '@/features/practice';
import { useTranslation } from '@/i18n';
import { useLearner } from '@/records';
import { DayStamp } from '@/ui/art/seals';
import { Button } from '@/ui/controls/button';
import { ACTION } from '@/ui/layout/workbench';
import { HomeButton } from '@/ui/navigation/home-button';
import { sessionHref } from '@/ui/navigation/session-links';

import { useDayEnd } from './use-day-end';

const MAIN = { kind: 'primary', style: ACTION.main } as const;
const MINOR = { kind: 'minor', style: ACTION.minor } as const;

/** Once the day is stamped, the obvious thing to do is to stop. */
export function DayEnd(result: ResultProps): ReactElement {
  const { t } = useTranslation();
  const { picture } = useLearner();
  const { ending, goOn, mock } = useDayEnd(result);
  const isDone = ending === 'stamped';
  return (
    <PathEnding
      testID={isDone ? 'today-done' : undefined}
      title={t(`course.endings.${ending}`)}
      stamp={isDone ? (size) => <DayStamp animal={picture} size={size} /> : undefined}
    >
      {!isDone && <HomeButton icon={House} {...MINOR} />}
      <Button
        testID="go-on"
        icon={Play}
        isIconSolid
        label={t('course.goOn')}
        onPress={() => router.replace(sessionHref(goOn))}
        {...(isDone ? MINOR : MAIN)}
      />
      {mock && (
        <Button
          testID="start-exam"
          icon={Timer}
          label={t('common.exam')}
          onPress={() => router.replace(sessionHref(mock))}
          {...MINOR}
        />
      )}
      {isDone && <HomeButton icon={House} {...MAIN} />}
    </PathEnding>
  );
}
