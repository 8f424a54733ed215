import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { rulesOf } from '@/core/planners/rules';
import { MoveSession } from '@/features/learners';
import { WithReview } from '@/features/practice';
import { useTranslation } from '@/i18n';
import { exerciseName } from '@/i18n/exercise-names';
import { useStoredSession } from '@/records';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { Header } from '@/ui/layout/header';
import { LostScreen } from '@/ui/navigation/lost-screen';
import { MarkedLine } from '@/ui/figures/marked-line';
import { ScrollScreen } from '@/ui/layout/screen';
import { retryHref } from '@/ui/navigation/session-links';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

import { sessionDetails } from './session-row';

export function SessionDetailScreen({ sessionId }: { sessionId: string }): ReactElement | null {
  const { t } = useTranslation();
  const session = useStoredSession(sessionId);
  if (session === undefined) return null;
  if (session === null) return <LostScreen />;
  const { exercise, answers, correct, total } = session;
  const title = exerciseName(t, exercise);
  return (
    <WithReview title={title}>
      {(review) => (
        <ScrollScreen
          header={<Header title={title} />}
          footer={
            correct < answers.length && (
              <Button
                testID="retry"
                label={t('practice.result.retry')}
                onPress={() => router.navigate(retryHref(sessionId))}
              />
            )
          }
        >
          <Card style={{ gap: 0 }}>
            <Text testID="score" variant="figure">{`${correct} / ${total}`}</Text>
            <Text color="inkSoft" style={{ marginBottom: space.md }}>
              {sessionDetails(t, session)}
              {answers.length < total && ` · ${t('progress.unfinished')}`}
            </Text>
            {answers.map((answer, index) => (
              <MarkedLine
                key={index}
                answer={answer}
                onReview={() => review(answer, rulesOf(exercise))}
              />
            ))}
          </Card>
          <MoveSession session={session} />
        </ScrollScreen>
      )}
    </WithReview>
  );
}
