import type { ReactElement } from 'react';

import { isComplete } from '@/core/session/score';
import { MoveSession } from '@/features/learners';
import { MarkedSession, WithReview } from '@/features/practice';
import { useTranslation } from '@/i18n';
import { sourceName } from '@/i18n/source-names';
import { chainSummaries, loadChain, useRecordsQuery } from '@/records';
import { Header } from '@/ui/layout/header';
import { ScrollScreen } from '@/ui/layout/screen';
import { LostScreen } from '@/ui/navigation/lost-screen';

import { chainName, sessionDetails } from './session-row';

export function SessionDetailScreen({ chainId }: { chainId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data, isPending } = useRecordsQuery(['practice', 'chain', chainId], (records) =>
    Promise.all([loadChain(records, chainId), chainSummaries(records, { id: chainId })]),
  );
  const [chain, [summary] = []] = data ?? [];
  if (!chain || !summary) return isPending ? null : <LostScreen />;

  const title = chainName(t, summary);
  return (
    <WithReview title={title} isExam={chain.wish.kind === 'exam'}>
      {(review) => (
        <ScrollScreen header={<Header title={title} />}>
          {summary.sessions.map((stored) => {
            const session = chain.sessions.find(({ id }) => id === stored.id);
            if (!session) return null;
            const detail = sessionDetails(t, stored);
            return (
              <MarkedSession
                key={session.id}
                session={session}
                title={sourceName(t, stored.source)}
                detail={isComplete(session) ? detail : `${detail} · ${t('progress.unfinished')}`}
                score={`${stored.correct} / ${stored.total}`}
                onReview={review}
              />
            );
          })}
          <MoveSession chain={summary} />
        </ScrollScreen>
      )}
    </WithReview>
  );
}
