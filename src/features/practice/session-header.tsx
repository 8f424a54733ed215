import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { exerciseName } from '@/i18n/exercise-names';
import { Header } from '@/ui/layout/header';
import { MarksRow } from '@/ui/figures/marks-row';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';
import { useLayout } from '@/ui/layout/use-layout';

import { marksOf } from './marks-of';
import type { Session } from './session/use-session';
import { TimeLeft } from './time-left';

export function SessionHeader({ state, send }: Session): ReactElement {
  const { t } = useTranslation();
  const { isLandscape, isShort } = useLayout();
  const round = state.context;
  const number = round.index + 1;
  const total = round.answers.length;
  const isFlashing = state.matches({ running: 'flashing' });
  const hasClock =
    round.rules.limitMs !== undefined ||
    (round.dueAtMs !== undefined && state.matches({ running: 'answering' }));
  const marks = !isFlashing && <MarksRow marks={marksOf(round, round.index)} />;
  return (
    <>
      <Header
        exit="quit"
        title={exerciseName(t, round.plan.exercise)}
        onExit={() => send({ type: 'ASK_TO_QUIT' })}
      >
        {isLandscape && <View style={styles.marksBeside}>{marks}</View>}
        {hasClock && <TimeLeft round={round} />}
        <Text
          testID="counter"
          role="status"
          aria-label={t('practice.counter', { number, total })}
          variant="label"
          color="inkSoft"
          style={styles.counter}
        >
          {`${number}/${total}`}
        </Text>
      </Header>
      {!isLandscape && (
        <View style={{ paddingBottom: isShort ? space.xs : space.md }}>{marks}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  marksBeside: { marginHorizontal: space.md },
  counter: { marginRight: space.sm },
});
