import { reloadAppAsync } from 'expo';
import AppWindow from 'lucide-react-native/icons/app-window';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { salvageRecords, setRecordsAside, type Salvage, type StorageFailure } from '@/records';
import { Button } from '@/ui/controls/button';
import { ConfirmByWord } from '@/ui/controls/confirm-by-word';
import { Badge } from '@/ui/layout/badge';
import { Notice } from '@/ui/layout/notice';
import { ScrollScreen } from '@/ui/layout/screen';

import { SalvageScreen } from './salvage-screen';
import { WorkingScreen } from './working-screen';

type Step =
  | { readonly name: 'choosing' | 'confirming' | 'failed' }
  | { readonly name: 'salvaging'; readonly fraction: number }
  | { readonly name: 'salvaged'; readonly salvage: Salvage };

const reload = (): void => void reloadAppAsync();

/** Why the app cannot start, and the parent's choices. */
export function BlockedScreen({ cause }: { cause: StorageFailure | 'elsewhere' }): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>({ name: 'choosing' });
  const fail = (): void => setStep({ name: 'failed' });
  const showProgress = (fraction: number): void => setStep({ name: 'salvaging', fraction });

  function startSalvage(): void {
    showProgress(0);
    salvageRecords(showProgress).then((salvage) => setStep({ name: 'salvaged', salvage }), fail);
  }

  if (step.name === 'salvaging') return <WorkingScreen job="salvaging" fraction={step.fraction} />;
  if (step.name === 'salvaged') return <SalvageScreen salvage={step.salvage} onGoOn={reload} />;
  return (
    <ScrollScreen>
      <Notice
        icon={cause === 'elsewhere' ? AppWindow : LifeBuoy}
        title={t(`storage.${cause}.title`)}
        message={t(`storage.${cause}.message`)}
      >
        {step.name === 'failed' && (
          <Badge testID="no-new-file" role="alert">
            {t('storage.noNewFile')}
          </Badge>
        )}
        {cause === 'damaged' && (
          <Button testID="salvage" label={t('storage.salvage')} onPress={startSalvage} />
        )}
        {cause !== 'elsewhere' && (
          <Button
            testID="try-again"
            kind={cause === 'damaged' ? 'secondary' : 'primary'}
            label={t('common.tryAgain')}
            onPress={reload}
          />
        )}
        {(cause === 'damaged' || cause === 'newer') && (
          <Button
            testID="start-afresh"
            kind="danger"
            label={t('storage.startAfresh')}
            onPress={() => setStep({ name: 'confirming' })}
          />
        )}
      </Notice>
      {step.name === 'confirming' && (
        <ConfirmByWord
          title={t('storage.startAfresh')}
          warning={t('storage.afreshWarning')}
          onConfirm={() => void setRecordsAside().then(reload, fail)}
          onCancel={() => setStep({ name: 'choosing' })}
        />
      )}
    </ScrollScreen>
  );
}
