import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import type { Wish } from '@/core/planners/wish';
import { endsInPass } from '@/core/planners/course/unit-outcome';
import type { UnitId } from '@/core/syllabus/course/units';
import { PathEnding } from '@/features/path';
import { ChainRunner, type ResultProps } from '@/features/practice';
import { useTranslation } from '@/i18n';
import { UnitStamp } from '@/ui/art/seals';
import { Button } from '@/ui/controls/button';
import { ACTION } from '@/ui/layout/workbench';
import { HomeButton } from '@/ui/navigation/home-button';
import { sessionHref } from '@/ui/navigation/session-links';

/** One unit, played from the path, to which it leads back. */
export function UnitScreen({ unit }: { unit: UnitId }): ReactElement {
  const wish: Wish = { kind: 'unit', unit };
  return <ChainRunner wish={wish} renderResult={(result) => <UnitEnd {...result} unit={unit} />} />;
}

function UnitEnd({ chain, isDone, unit }: ResultProps & { unit: UnitId }): ReactElement {
  const { t } = useTranslation();
  const isPassed = endsInPass(unit, chain.sessions);
  const otherwise = isDone ? 'putAside' : 'stopped';
  return (
    <PathEnding
      testID="end-of-unit"
      title={t(`course.endings.${isPassed ? 'passed' : otherwise}`)}
      stamp={isPassed ? (size) => <UnitStamp size={size} /> : undefined}
    >
      <Button
        testID="again"
        kind="minor"
        icon={RotateCcw}
        label={t('practice.result.again')}
        onPress={() => router.replace(sessionHref(chain.wish))}
        style={ACTION.minor}
      />
      <HomeButton icon={House} style={ACTION.main} />
    </PathEnding>
  );
}
