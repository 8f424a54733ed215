import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PACES } from '@/core/session/read-aloud';
import { LANGUAGES, useTranslation } from '@/i18n';
import { useHasVoice } from '@/platform/narrator';
import { useChangeSettings } from '@/records';
import { Choices } from '@/ui/controls/choices';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

import { NoVoiceNote } from './no-voice-note';
import { useReadAloudChoices } from './use-read-aloud-choices';

export function ReadAloudOptions(): ReactElement {
  const { t } = useTranslation();
  const { language, pace } = useReadAloudChoices();
  const changeSettings = useChangeSettings();
  const hasVoice = useHasVoice(language);
  return (
    <View style={styles.options}>
      <Text variant="caption" color="inkSoft">
        {t('readAloud.pace')}
      </Text>
      <Choices
        label={t('readAloud.pace')}
        options={PACES.map((value) => ({
          value,
          label: t(`readAloud.paces.${value}`),
          testID: `pace-${value}`,
        }))}
        value={pace}
        onChange={(readAloudPace) => changeSettings({ readAloudPace })}
      />
      <Text variant="caption" color="inkSoft">
        {t('readAloud.language')}
      </Text>
      <Choices
        label={t('readAloud.language')}
        options={LANGUAGES.map((value) => ({
          value,
          label: t(`readAloud.languages.${value}`),
          testID: `read-in-${value}`,
        }))}
        value={language}
        onChange={(readAloudLanguage) => changeSettings({ readAloudLanguage })}
      />
      {hasVoice === false && <NoVoiceNote language={language} />}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: space.sm } });
