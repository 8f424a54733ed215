import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { seededRandom } from '@/core/number/random';
import { useTranslation } from '@/i18n';
import { newSeed } from '@/platform/ids';
import { IconDisc } from '@/ui/art/icon-disc';
import { Button } from '@/ui/controls/button';
import { Card } from '@/ui/layout/card';
import { FittedKeypad } from '@/ui/controls/fitted-keypad';
import { Header } from '@/ui/layout/header';
import { goBack } from '@/ui/navigation/navigation';
import { NumberField } from '@/ui/controls/number-field';
import { Screen } from '@/ui/layout/screen';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';
import { useNumberEntry } from '@/ui/controls/use-number-entry';
import { useLayout } from '@/ui/layout/use-layout';
import { Workbench } from '@/ui/layout/workbench';

import { drawRiddles } from './riddles';

const TRIES = 3;

export function Challenge({ onPass }: { onPass: () => void }): ReactElement {
  const { t, language } = useTranslation();
  const { isShort } = useLayout();
  const [[riddle, ...spare], setRiddles] = useState(() =>
    drawRiddles(TRIES, language, seededRandom(newSeed())),
  );
  const [text, setText] = useState('');
  const entry = useNumberEntry(text, setText);
  const hasMissed = spare.length < TRIES - 1;

  function submit(): void {
    const typed = entry.read();
    if (typed === undefined) return;
    setText('');
    if (typed === riddle?.digits) onPass();
    else if (spare.length === 0) goBack();
    else setRiddles(spare);
  }

  return (
    <Screen header={<Header exit="quit" title={t('pro.gate.title')} />}>
      <Workbench
        isEven
        panel={
          <>
            <Card style={styles.card}>
              {!isShort && <IconDisc icon={KeyRound} tint="amber" size={64} style={styles.key} />}
              <Text
                key={riddle?.digits}
                role="status"
                color={hasMissed ? 'vermilion' : 'inkSoft'}
                centered
              >
                {t(hasMissed ? 'pro.gate.wrong' : 'pro.gate.ask')}
              </Text>
              <Text testID="gate-words" variant="title" centered>
                {riddle?.words}
              </Text>
            </Card>
            <NumberField
              testID="gate-input"
              label={t('pro.gate.field')}
              entry={entry}
              onSubmit={submit}
            />
          </>
        }
        instrument={<FittedKeypad entry={entry} />}
        actions={
          <Button
            testID="gate-submit"
            label={t('pro.gate.submit')}
            onPress={submit}
            style={styles.fill}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', padding: space.sm },
  key: { alignSelf: 'center' },
  fill: { flex: 1 },
});
