import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { PICTURES } from '@/records';
import { Companion } from '@/ui/art/companion';
import { Landscape } from '@/ui/art/landscape';
import { Card } from '@/ui/layout/card';
import { Fitted } from '@/ui/layout/fitted';
import { Header } from '@/ui/layout/header';
import { ScrollScreen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { Text } from '@/ui/theme/text';
import { radius } from '@/ui/theme/tokens';

const PARTS = ['privacy', 'records', 'grades', 'terms', 'credits'] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<Header title={t('settings.about.title')} />}>
      <View style={styles.picture}>
        <Landscape view="country" />
        <Fitted style={styles.ground}>
          {({ width }) => (
            <View style={styles.row}>
              {PICTURES.map((animal) => (
                <Companion key={animal} animal={animal} size={width / 6.4} />
              ))}
            </View>
          )}
        </Fitted>
      </View>
      {PARTS.map((part) => (
        <Section key={part} title={t(`settings.about.${part}.title`)}>
          <Card>
            <Text role="note">
              {t(part === 'records' ? 'settings.recordsStay' : `settings.about.${part}.body`)}
            </Text>
          </Card>
        </Section>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: '100%',
    aspectRatio: 2.4,
    justifyContent: 'flex-end',
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
  ground: { height: '48%' },
  row: { flexDirection: 'row' },
});
