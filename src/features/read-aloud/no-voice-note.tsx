import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation, type Language } from '@/i18n';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';

export function NoVoiceNote({ language }: { language: Language }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View testID="no-voice" style={styles.note}>
      <VolumeOff aria-hidden color={palette.inkSoft} size={20} />
      <Text role="status" variant="caption" color="inkSoft" style={styles.words}>
        {t('readAloud.noVoice', { language: t(`readAloud.languages.${language}`) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.xs },
  words: { flex: 1 },
});
