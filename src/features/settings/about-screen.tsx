import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { Parade } from '@/ui/art/parade';
import { Card } from '@/ui/layout/card';
import { Header } from '@/ui/layout/header';
import { ScrollScreen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { Text } from '@/ui/theme/text';

const PARTS = ['privacy', 'records', 'grades', 'terms', 'credits'] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<Header title={t('settings.about.title')} />}>
      <Parade height={150} />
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
