import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState, type ReactElement } from 'react';

import { ParentalGate } from '@/features/gate';
import { useTranslation } from '@/i18n';
import { dateName } from '@/i18n/dates';
import { chainSummaries, useMoveChain, useRecordsQuery } from '@/records';
import { Button } from '@/ui/controls/button';
import { Header } from '@/ui/layout/header';
import { Notice } from '@/ui/layout/notice';
import { ScrollScreen } from '@/ui/layout/screen';
import { LostScreen } from '@/ui/navigation/lost-screen';
import { goBack } from '@/ui/navigation/navigation';

import { useNamedLearners } from './identity';

interface MoveSessionProps {
  chainId: string;
  learnerId: string;
}

export function MoveSessionScreen({ chainId, learnerId }: MoveSessionProps): ReactElement | null {
  const { t } = useTranslation();
  const learners = useNamedLearners();
  const moveChain = useMoveChain();
  const [isMoving, setMoving] = useState(false);
  const { data, isPending } = useRecordsQuery(['practice', 'summary', chainId], (records) =>
    chainSummaries(records, { id: chainId }),
  );
  const chain = data?.[0];
  const [from, to] = [chain?.learnerId, learnerId].map(
    (id) => learners.find(({ learner }) => learner.id === id)?.name,
  );
  if (!chain || !to || chain.learnerId === learnerId)
    return isPending || isMoving ? null : <LostScreen />;

  function move(): void {
    setMoving(true);
    void moveChain(chainId, learnerId);
    goBack();
  }

  const date = dateName(t, chain.sessions[0].localDate);
  return (
    <ParentalGate>
      <ScrollScreen header={<Header title={t('settings.forParents')} />}>
        <Notice
          icon={ArrowRightLeft}
          title={t('learners.move.question')}
          message={t('learners.move.detail', { date, from, to })}
        >
          <Button testID="confirm" label={t('learners.move.confirm')} onPress={move} />
          <Button testID="cancel" kind="secondary" label={t('common.cancel')} onPress={goBack} />
        </Notice>
      </ScrollScreen>
    </ParentalGate>
  );
}
