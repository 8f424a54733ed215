import ArrowRight from 'lucide-react-native/icons/arrow-right';
import House from 'lucide-react-native/icons/house';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Onward } from '@/core/planners/onward';
import { wishToRepeat, type Wish } from '@/core/planners/wish';
import { mistakesOf } from '@/core/session/score';
import type { Source } from '@/core/session/source';
import { isSameSubject } from '@/core/syllabus/course/gates';
import { disciplineOf } from '@/core/syllabus/grades';
import { useTranslation, type TFunction } from '@/i18n';
import { sourceName } from '@/i18n/source-names';
import type { ChainSession } from '@/records';
import { Button, type ButtonProps } from '@/ui/controls/button';
import { useGutter, useLayout } from '@/ui/layout/use-layout';
import { goHome } from '@/ui/navigation/navigation';
import { EVEN_SHARE } from '@/ui/theme/tokens';

/** The main step always has this handle: on a box around it, if it has one of its own. */
const MAIN = 'go-on';

/** Another subject goes by its name, and the same one by the help that is taken away. */
function describe(
  t: TFunction,
  from: Source,
  onward: Onward,
): Pick<ButtonProps, 'label' | 'testID'> {
  if (from.kind !== 'graded' || onward.kind !== 'graded' || !isSameSubject(from, onward))
    return { testID: MAIN, label: sourceName(t, onward) };
  if (disciplineOf(onward.mode) === 'abacus')
    return { testID: MAIN, label: t('practice.result.tryAlone') };
  const name = t(`common.style.${onward.style === 'plain' ? 'in-head' : onward.style}`);
  return { testID: 'next-fade', label: t('practice.result.tryNext', { name }) };
}

interface ResultActionsProps {
  session: ChainSession;
  onward: Onward | undefined;
  onStart: (wish: Wish) => void;
  onGoOn: (onward: Onward) => void;
}

/** The main step is the one earned, or else the mistakes, or else the same again. */
export function ResultActions({
  session,
  onward,
  onStart,
  onGoOn,
}: ResultActionsProps): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const gap = useGutter();
  const { source } = session.plan;
  const actions: (ButtonProps | false | undefined)[] = [
    onward && { ...describe(t, source, onward), icon: ArrowRight, onPress: () => onGoOn(onward) },
    mistakesOf(session).length > 0 && {
      testID: 'retry',
      icon: Pencil,
      label: t('practice.result.retry'),
      onPress: () => onStart({ kind: 'retry', sessionId: session.id }),
    },
    {
      testID: 'again',
      icon: RotateCcw,
      label: t('practice.result.again'),
      onPress: () => onStart(wishToRepeat(source)),
    },
    { testID: 'home', icon: House, label: t('common.home'), onPress: goHome },
  ];
  const [main, ...others] = actions.filter((action) => typeof action === 'object');
  return (
    <View style={[{ gap }, isLandscape && styles.beside]}>
      <View
        testID={main?.testID === MAIN ? undefined : MAIN}
        style={[styles.box, isLandscape && EVEN_SHARE]}
      >
        {main && <Button {...main} style={styles.main} />}
      </View>
      <View style={[styles.row, { gap }, isLandscape && EVEN_SHARE]}>
        {others.map((action) => (
          <Button
            key={action.testID}
            {...action}
            kind="minor"
            style={action.testID === 'retry' ? styles.wide : styles.narrow}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row-reverse' },
  row: { flexDirection: 'row' },
  box: { pointerEvents: 'box-none' },
  main: { flexGrow: 1 },
  wide: { flex: 2.1 },
  narrow: { flex: 1 },
});
