import type { ReactElement } from 'react';

import { SessionOwner } from '@/features/learners';
import { MarkedSession, WithReview } from '@/features/practice';
import { useTranslation } from '@/i18n';
import { chainSummaries, loadChain, useRecordsQuery, ViewedLearnerContext } from '@/records';
import { Header } from '@/ui/layout/header';
import { ScrollScreen } from '@/ui/layout/screen';
import { LostScreen } from '@/ui/navigation/lost-screen';

import { chainRow, sessionRow } from './rows';

export function SessionDetailScreen({ chainId }: { chainId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data, isPending } = useRecordsQuery(['practice', 'chain', chainId], (records) =>
    Promise.all([loadChain(records, chainId), chainSummaries(records, { id: chainId })]),
  );
  const [chain, [summary] = []] = data ?? [];
  if (!chain || !summary) return isPending ? null : <LostScreen />;

  const title = chainRow(t, summary).name;
  return (
    <ViewedLearnerContext value={chain.learnerId}>
      <WithReview title={title} isExam={chain.wish.kind === 'exam'}>
        {(review) => (
          <ScrollScreen header={<Header title={title} />}>
            <SessionOwner chain={summary} />
            {summary.sessions.map((stored) => {
              const session = chain.sessions.find(({ id }) => id === stored.id);
              if (!session) return null;
              const { name, detail, correct, outOf } = sessionRow(t, stored);
              return (
                <MarkedSession
                  key={session.id}
                  session={session}
                  title={name}
                  detail={detail}
                  score={`${correct} / ${outOf}`}
                  onReview={review}
                />
              );
            })}
          </ScrollScreen>
        )}
      </WithReview>
    </ViewedLearnerContext>
  );
}
