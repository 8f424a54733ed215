import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isComplete, problemsIn, mistakesOf, type Problem } from '@/core/session/score';
import { subjectsOf } from '@/core/session/subjects';
import { useTranslation } from '@/i18n';
import { paperSubjectName } from '@/i18n/source-names';
import type { ChainSession } from '@/records';
import { Button } from '@/ui/controls/button';
import { MarkedLine } from '@/ui/figures/marked-line';
import { Card } from '@/ui/layout/card';
import { sessionHref } from '@/ui/navigation/session-links';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

interface MarkedSessionProps {
  session: ChainSession;
  title: string;
  detail?: string;
  score?: string;
  onReview: (problem: Problem) => void;
}

/** A session's problems with their marks, and the way to retry its mistakes. */
export function MarkedSession({
  session,
  title,
  detail,
  score,
  onReview,
}: MarkedSessionProps): ReactElement {
  const { t } = useTranslation();
  const problems = problemsIn(session);
  const subjects = subjectsOf(session.plan);
  const isPaper = session.plan.policy.order === 'free';
  return (
    <Card style={styles.sheet}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {detail && (
            <Text variant="caption" color="inkSoft">
              {detail}
            </Text>
          )}
        </View>
        {score && (
          <Text testID="score" variant="title">
            {score}
          </Text>
        )}
      </View>
      {mistakesOf(session).length > 0 && (
        <Button
          testID="retry"
          label={t('practice.result.retry')}
          onPress={() => router.navigate(sessionHref({ kind: 'retry', sessionId: session.id }))}
          style={styles.retry}
        />
      )}
      {subjects.map(({ mode, first, count }) => (
        <Fragment key={first}>
          {mode && subjects.length > 1 && (
            <Text
              role="heading"
              aria-level={3}
              variant="label"
              color="accent"
              style={styles.subject}
            >
              {paperSubjectName(t, mode)}
            </Text>
          )}
          {problems.slice(first, first + count).map(
            (problem, at) =>
              // What a child stopped short of is no mistake.
              (problem.attempt || isComplete(session)) && (
                <MarkedLine
                  key={at}
                  problem={problem}
                  number={isPaper ? at + 1 : undefined}
                  onReview={() => onReview(problem)}
                />
              ),
          )}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: 0, paddingVertical: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
  retry: { marginBottom: space.md },
  subject: { paddingVertical: space.sm },
});
