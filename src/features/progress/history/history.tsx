import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import type { ChainSummary } from '@/records';
import { CertificateButton } from '@/ui/navigation/certificate-button';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

import { ChainList } from './chain-list';
import { HistoryRow } from './history-row';
import { chainRow, isFinished, sessionRow, sittingName } from './rows';

export function History(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ChainList title={t('progress.sessions')} firstCount={8} testID="more-sessions">
        {(chain) => (
          <HistoryRow testID="recent-session" chainId={chain.id} row={chainRow(t, chain)} />
        )}
      </ChainList>
      <ChainList title={t('progress.exams')} kind="exam" firstCount={2} testID="more-sittings">
        {(chain) => <Sitting chain={chain} />}
      </ChainList>
    </>
  );
}

function Sitting({ chain }: { chain: ChainSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { id, wish, sessions, hasCertificate } = chain;
  if (wish.kind !== 'exam') return null;
  const unpassed = isFinished(chain) ? 'progress.examNotYet' : 'progress.unfinished';
  return (
    <>
      <Text testID="sitting" variant="label" style={{ margin: space.xs }}>
        {`${sittingName(t, wish)} · ${t(hasCertificate ? 'progress.examPassed' : unpassed)}`}
      </Text>
      {sessions.map((paper) => (
        <HistoryRow key={paper.id} testID="exam-paper" chainId={id} row={sessionRow(t, paper)} />
      ))}
      {hasCertificate && <CertificateButton sitting={id} />}
    </>
  );
}
