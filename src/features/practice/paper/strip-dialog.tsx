import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { paperSubjectName } from '@/i18n/source-names';
import { Button } from '@/ui/controls/button';
import { Dialog } from '@/ui/layout/dialog';
import { ACTION } from '@/ui/layout/workbench';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

import type { RunningSession } from '../session/use-session';
import { FinishButton } from './finish-button';
import { ProblemCell } from './problem-cell';
import { useStrip } from './use-strip';

/** The whole strip, unfolded over a screen that has no room for it. */
export function StripDialog(running: RunningSession): ReactElement {
  const { t } = useTranslation();
  const { actor } = running;
  const subjects = useStrip(running);
  const close = (): void => actor.send({ type: 'STAY' });
  return (
    <Dialog title={t('exam.strip.title')} onDismiss={close}>
      <View style={styles.actions}>
        <FinishButton actor={actor} style={ACTION.minor} />
        <Button testID="fold-strip" label={t('common.back')} onPress={close} style={ACTION.minor} />
      </View>
      {subjects.map(({ mode, first, cells }) => (
        <Fragment key={first}>
          {mode && subjects.length > 1 && <Text variant="label">{paperSubjectName(t, mode)}</Text>}
          <View style={styles.cells}>
            {cells.map((cell) => (
              <ProblemCell key={cell.index} actor={actor} {...cell} />
            ))}
          </View>
        </Fragment>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
