import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fainterAfter } from '@/core/planners/fading';
import { wishToRepeat, type Wish } from '@/core/planners/wish';
import { mistakesOf } from '@/core/session/score';
import { DrillSuggestion } from '@/features/drills';
import { useTranslation } from '@/i18n';
import { sourceName } from '@/i18n/source-names';
import type { ChainSession } from '@/records';
import { sessionHref } from '@/ui/navigation/session-links';
import { Button } from '@/ui/controls/button';
import { Header } from '@/ui/layout/header';
import { HomeButton } from '@/ui/navigation/home-button';
import { goHome } from '@/ui/navigation/navigation';
import { ScrollScreen } from '@/ui/layout/screen';
import { space } from '@/ui/theme/tokens';
import { useLayout } from '@/ui/layout/use-layout';

import { ScoreBoard } from './score-board';

const start = (wish: Wish): void => router.replace(sessionHref(wish));

export function ResultScreen({ session }: { session: ChainSession }): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const { source } = session.plan;
  const hasWrong = mistakesOf(session).length > 0;
  const fainter = fainterAfter(session);
  return (
    <ScrollScreen
      header={<Header exit="quit" title={sourceName(t, source)} onExit={goHome} />}
      footer={
        <View style={styles.actions}>
          {hasWrong && (
            <Button
              testID="retry"
              label={t('practice.result.retry')}
              onPress={() => start({ kind: 'retry', sessionId: session.id })}
              style={isLandscape ? styles.wide : styles.ownRow}
            />
          )}
          <Button
            testID="again"
            kind={hasWrong ? 'secondary' : 'primary'}
            label={t('practice.result.again')}
            onPress={() => start(wishToRepeat(source))}
            style={styles.half}
          />
          <HomeButton kind="secondary" style={styles.half} />
        </View>
      }
    >
      <ScoreBoard session={session} />
      {fainter ? (
        <Button
          testID="next-fade"
          kind="secondary"
          label={t('practice.result.tryFade', {
            level:
              fainter.style === 'plain'
                ? t('practice.result.noBeads')
                : t(`common.style.${fainter.style}`),
          })}
          onPress={() => start(fainter)}
        />
      ) : (
        <DrillSuggestion session={session} onStart={start} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  ownRow: { width: '100%' },
  wide: { flex: 2 },
  half: { flex: 1 },
});
