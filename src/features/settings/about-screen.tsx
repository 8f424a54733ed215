import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { Card } from '@/ui/card';
import { Header } from '@/ui/header';
import { ScrollScreen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

const PARTS = ['privacy', 'records', 'grades', 'terms', 'credits'] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<Header title={t('settings.about.title')} />}>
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
