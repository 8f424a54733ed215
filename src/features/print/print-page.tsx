import { getLocales } from 'expo-localization';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement, type ReactNode } from 'react';

import { ParentalGate } from '@/features/gate';
import { useTranslation } from '@/i18n';
import { print, type Printout } from '@/platform/printer';
import { Button } from '@/ui/controls/button';
import { Choices } from '@/ui/controls/choices';
import { Header } from '@/ui/layout/header';
import { ScrollScreen } from '@/ui/layout/screen';
import { Section } from '@/ui/layout/section';
import { Text } from '@/ui/theme/text';

import type { Paper } from './html';

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH'];

interface PrintPageProps {
  title: string;
  compose: (paper: Paper) => Printout | Promise<Printout>;
  onPrinted?: () => void;
  children: ReactNode;
}

/** The print sheet leads out of the app, so it stands behind the gate. */
export function PrintPage({ title, compose, onPrinted, children }: PrintPageProps): ReactElement {
  const { t } = useTranslation();
  const [paper, setPaper] = useState<Paper>(() =>
    LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? 'Letter' : 'A4',
  );
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');
  function start(): void {
    setStatus('busy');
    Promise.resolve(paper)
      .then(compose)
      .then(print)
      .then(
        () => {
          setStatus('idle');
          onPrinted?.();
        },
        () => setStatus('failed'),
      );
  }
  return (
    <ParentalGate>
      <ScrollScreen
        header={<Header title={title} />}
        footer={
          <>
            {status === 'failed' && (
              <Text role="alert" color="vermilion" centered>
                {t('print.failed')}
              </Text>
            )}
            <Button
              testID="print"
              icon={Printer}
              label={t('print.print')}
              disabled={status === 'busy'}
              onPress={start}
            />
          </>
        }
      >
        {children}
        <Section title={t('print.paper')}>
          <Choices
            label={t('print.paper')}
            options={(['A4', 'Letter'] as const).map((value) => ({
              value,
              label: t(`print.sizes.${value}`),
              testID: `paper-${value}`,
            }))}
            value={paper}
            onChange={setPaper}
          />
        </Section>
      </ScrollScreen>
    </ParentalGate>
  );
}
