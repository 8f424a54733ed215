import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isTimed } from '@/core/session/plan';
import { itemOf } from '@/core/session/session';
import { HelpSteps } from '@/features/course';
import { useTranslation } from '@/i18n';
import { sourceName } from '@/i18n/source-names';
import { Header } from '@/ui/layout/header';
import { MarksRow } from '@/ui/figures/marks-row';
import { space } from '@/ui/theme/tokens';
import { useLayout } from '@/ui/layout/use-layout';

import { marksOf } from '../marks-of';
import { Counter } from './counter';
import type { RunningSession } from './use-session';
import { TimeLeft } from './time-left';

export function SessionHeader({ actor, view }: RunningSession): ReactElement {
  const { t } = useTranslation();
  const { isLandscape, isShort, isTablet } = useLayout();
  const { plan, index, phase } = view;
  const hasClock = isTimed(plan.policy) && phase === 'answering';
  const { isTaught, help } = itemOf(view);
  const steps = isTaught ? <HelpSteps help={help} dayPart={plan.dayPart} /> : undefined;
  // Problems that are planned one by one would each be "1/1".
  const isCounted = plan.items.length > 1 || plan.policy.marks === 'each';
  const hasMarks = phase !== 'flashing' && (!isTaught || (help === 'alone' && isCounted));
  const marks = hasMarks && <MarksRow marks={marksOf(view, index)} />;
  return (
    <>
      <Header
        exit="quit"
        title={sourceName(t, plan.source)}
        figure={isTablet ? undefined : steps}
        onExit={() => actor.send({ type: 'ASK_TO_QUIT' })}
      >
        {isTablet && <View style={styles.marksBeside}>{steps}</View>}
        {isLandscape && <View style={styles.marksBeside}>{marks}</View>}
        {hasClock && <TimeLeft actor={actor} />}
        {isCounted && <Counter {...view} />}
      </Header>
      {!isLandscape && (
        <View style={{ paddingBottom: isShort ? space.xs : space.md }}>{marks}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  marksBeside: { marginHorizontal: space.md },
});
