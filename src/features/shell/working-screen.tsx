import { useKeepAwake } from 'expo-keep-awake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { ProgressBar } from '@/ui/figures/progress-bar';
import { Notice } from '@/ui/layout/notice';
import { ScrollScreen } from '@/ui/layout/screen';

interface WorkingScreenProps {
  job: 'migrating' | 'salvaging';
  fraction: number;
}

/** Shows how far a long job on the records has come. */
export function WorkingScreen({ job, fraction }: WorkingScreenProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`storage.${job}`);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <ScrollScreen>
      <Notice icon={Hourglass} title={title} message={t('storage.pleaseWait')}>
        <ProgressBar testID={job} label={title} fraction={fraction} />
      </Notice>
    </ScrollScreen>
  );
}
