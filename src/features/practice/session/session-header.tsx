import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isTimed } from '@/core/session/plan';
import { useTranslation } from '@/i18n';
import { sourceName } from '@/i18n/source-names';
import { Header } from '@/ui/layout/header';
import { MarksRow } from '@/ui/figures/marks-row';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';
import { useLayout } from '@/ui/layout/use-layout';

import { marksOf } from '../marks-of';
import type { RunningSession } from './use-session';
import { TimeLeft } from './time-left';

export function SessionHeader({ actor, view }: RunningSession): ReactElement {
  const { t } = useTranslation();
  const { isLandscape, isShort } = useLayout();
  const { plan, index, phase } = view;
  const number = index + 1;
  const total = plan.items.length;
  const hasClock = isTimed(plan.policy) && phase === 'answering';
  const marks = phase !== 'flashing' && <MarksRow marks={marksOf(view, index)} />;
  return (
    <>
      <Header
        exit="quit"
        title={sourceName(t, plan.source)}
        onExit={() => actor.send({ type: 'ASK_TO_QUIT' })}
      >
        {isLandscape && <View style={styles.marksBeside}>{marks}</View>}
        {hasClock && <TimeLeft actor={actor} />}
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
