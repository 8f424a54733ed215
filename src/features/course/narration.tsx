import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveBox, LiveText, type Live } from '@/abacus';
import { useTranslation } from '@/i18n';
import { IconButton } from '@/ui/controls/button';
import { useBySize, useLayout } from '@/ui/layout/use-layout';
import { usePalette } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';

import { useNarrator } from './use-narrator';
import { chantIn, type Words } from './words';

interface NarrationProps {
  words: Live<Words>;
  /** What the words are about. The same words are said again for a new one. */
  subject: unknown;
}

/** Says the words whenever they change, and again when it is pressed. */
export function SpeakerButton({ words, subject }: NarrationProps): ReactElement {
  const { t } = useTranslation();
  const narrate = useNarrator();
  const side = useBySize({ short: 48, phone: 56, tablet: 72 });
  const backgroundColor = usePalette().accentWash;
  const last = useRef<{ line: string; subject: unknown; stopper: AbortController }>(undefined);

  function speak(isAgain: boolean): void {
    const now = words.getState();
    const line = `${now.lead} ${now.detail}`;
    if (!isAgain && last.current?.line === line && last.current.subject === subject) return;
    last.current = { line, subject, stopper: new AbortController() };
    void narrate?.(now, last.current.stopper.signal);
  }

  const speakIfNew = useEffectEvent(() => speak(false));
  useEffect(() => {
    speakIfNew();
    return words.subscribe(() => speakIfNew());
  }, [words, subject]);
  useEffect(
    () => () => {
      last.current?.stopper.abort();
      last.current = undefined;
    },
    [],
  );

  return (
    <IconButton
      testID="hear-again"
      icon={narrate ? Volume2 : VolumeOff}
      color="accent"
      label={t('course.hearAgain')}
      disabled={!narrate}
      onPress={() => speak(true)}
      style={{ width: side, height: side, borderRadius: radius.round, backgroundColor }}
    />
  );
}

/** A caption, spoken as it appears. Its room is kept, so that the beads stay put as it changes. */
export function Narration({ words, subject }: NarrationProps): ReactElement {
  const { language } = useTranslation();
  const { isLandscape } = useLayout();
  const size = useBySize(
    isLandscape ? { short: 13, phone: 13, tablet: 19 } : { short: 15, phone: 19, tablet: 28 },
  );
  const text = { store: words, role: 'status', size, style: { lineHeight: size * 1.3 } } as const;
  return (
    <View style={styles.row}>
      <SpeakerButton words={words} subject={subject} />
      <LiveBox testID="advice" style={{ flex: 1, height: size * (isLandscape ? 5.2 : 3.2) }}>
        <LiveText {...text} variant="label" select={({ lead }) => lead} />
        <LiveText
          {...text}
          select={({ lead, detail }) => detail || (chantIn(lead, language) ?? '')}
        />
      </LiveBox>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
