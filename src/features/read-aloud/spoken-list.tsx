import Ear from 'lucide-react-native/icons/ear';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Decimal } from '@/core/number/decimal';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui/controls/button';
import { ProblemView } from '@/ui/figures/problem-view';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';
import { useLayout } from '@/ui/layout/use-layout';

import { NoVoiceNote } from './no-voice-note';
import { scriptOf } from './script';
import { useReadAloud } from './use-read-aloud';
import { useReadAloudChoices } from './use-read-aloud-choices';

interface SpokenListProps {
  terms: readonly Decimal[];
  /** Holds the reading, as behind a dialog. */
  isPaused?: boolean;
}

/** Stands where a written problem would, and reads its terms aloud. */
export function SpokenList(props: SpokenListProps): ReactElement {
  const [hearing, setHearing] = useState(0);
  return <Hearing key={hearing} {...props} onAgain={() => setHearing(hearing + 1)} />;
}

function Hearing({
  terms,
  isPaused = false,
  onAgain,
}: SpokenListProps & { onAgain: () => void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isShort } = useLayout();
  const { language, pace } = useReadAloudChoices();
  const { status, position } = useReadAloud(scriptOf(terms, language), {
    language,
    pace,
    isPaused,
  });
  const [isWritten, setWritten] = useState(false);

  if (status === 'noVoice' || isWritten) {
    return (
      <>
        {status === 'noVoice' && <NoVoiceNote language={language} />}
        <ProblemView task={{ op: 'list', operands: [...terms] }} />
      </>
    );
  }
  return (
    <View style={[styles.panel, { gap: isShort ? space.sm : space.lg }]}>
      {!isShort && (
        <View style={[styles.disc, { backgroundColor: palette.accentWash }]}>
          <Ear aria-hidden color={palette.accent} size={40} />
        </View>
      )}
      {/* Only a stop is announced, or a screen reader would talk over the list. */}
      <Text
        testID="reading-status"
        role={status === 'stopped' ? 'alert' : undefined}
        variant="heading"
        centered
      >
        {t(`readAloud.status.${status}`)}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('readAloud.position', { position, total: terms.length })}
        style={styles.row}
      >
        {terms.map((_, index) => (
          <View
            key={index}
            style={[
              styles.step,
              { borderColor: palette.accent },
              index < position && { backgroundColor: palette.accent },
            ]}
          />
        ))}
      </View>
      <View style={styles.row}>
        <Button
          testID="hear-again"
          kind="quiet"
          icon={RotateCcw}
          label={t('readAloud.again')}
          onPress={onAgain}
        />
        {status === 'stopped' && (
          <Button
            testID="show-list"
            kind="quiet"
            label={t('readAloud.showList')}
            onPress={() => setWritten(true)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  disc: { padding: space.lg, borderRadius: radius.round },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.xs },
  step: {
    width: 18,
    height: 8,
    marginVertical: space.xs,
    borderWidth: 1.5,
    borderRadius: radius.round,
  },
});
