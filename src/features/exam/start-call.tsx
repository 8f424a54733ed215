import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCall, type CoverProps } from '@/features/practice';
import { useTranslation } from '@/i18n';
import { sourceName } from '@/i18n/source-names';
import { onForegroundChange } from '@/platform/foreground';
import { Header } from '@/ui/layout/header';
import { Screen } from '@/ui/layout/screen';
import { Text } from '@/ui/theme/text';

/** Time to put the device down and pick up a pencil. */
const READY_MS = 3000;

/** "Ready… Begin!" A call that is interrupted goes back to the cover, with no time lost. */
export function StartCall({
  chain,
  onStart,
  onOver,
}: CoverProps & { onOver: () => void }): ReactElement {
  const { t } = useTranslation();
  const call = useCall();
  const source = chain.sessions.at(-1)?.plan.source;
  const getReady = useEffectEvent(() => call('ready'));
  const callOff = useEffectEvent(onOver);
  const begin = useEffectEvent(() => {
    call('begin');
    onStart();
    onOver();
  });
  useEffect(() => {
    getReady();
    const timer = setTimeout(() => begin(), READY_MS);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => onForegroundChange(() => callOff()), []);

  return (
    <Screen header={source && <Header exit="quit" title={sourceName(t, source)} onExit={onOver} />}>
      <View style={styles.centre}>
        <Text testID="get-ready" role="alert" variant="figure" color="accent" centered>
          {t('exam.call.ready')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ centre: { flex: 1, justifyContent: 'center' } });
