import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Onward } from '@/core/planners/onward';
import { preferencesSchema } from '@/core/planners/preferences';
import type { Wish } from '@/core/planners/wish';
import { gradeOf } from '@/core/session/source';
import { disciplineOf } from '@/core/syllabus/grades';
import { DrillSuggestion } from '@/features/drills';
import { useTranslation } from '@/i18n';
import { sourceName } from '@/i18n/source-names';
import { useChangeLearner, usePreferences, type ChainSession } from '@/records';
import { Header } from '@/ui/layout/header';
import { ScrollScreen } from '@/ui/layout/screen';
import { useLayout } from '@/ui/layout/use-layout';
import { goHome } from '@/ui/navigation/navigation';
import { sessionHref } from '@/ui/navigation/session-links';
import { COLUMN_WIDTH } from '@/ui/theme/tokens';

import { ProjectedMarks } from './projected-marks';
import { ResultActions } from './result-actions';
import { ScoreBoard } from './score-board';
import { useWayOn } from './use-way-on';

const start = (wish: Wish): void => router.replace(sessionHref(wish));

export function ResultScreen({ session }: { session: ChainSession }): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const changeLearner = useChangeLearner();
  const [, prefer] = usePreferences();
  const way = useWayOn(session);

  /** Home and mode select follow a child who steps up. */
  function goOn(onward: Onward): void {
    if (onward.kind === 'graded') {
      if (onward.grade !== gradeOf(session.plan.source)) changeLearner({ grade: onward.grade });
      else if (disciplineOf(onward.mode) === 'mental')
        prefer({ mentalStyle: preferencesSchema.shape.mentalStyle.parse(onward.style) });
    }
    start(onward);
  }

  return (
    <ScrollScreen
      maxWidth={(isLandscape ? 1.7 : 1.2) * COLUMN_WIDTH}
      header={<Header exit="quit" title={sourceName(t, session.plan.source)} onExit={goHome} />}
      footer={
        way && <ResultActions session={session} onward={way.onward} onStart={start} onGoOn={goOn} />
      }
    >
      <ScoreBoard session={session} />
      <ProjectedMarks session={session} />
      {way && <DrillSuggestion session={way.origin} onStart={start} />}
    </ScrollScreen>
  );
}
