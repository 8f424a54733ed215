import { keepPreviousData } from '@tanstack/react-query';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';

import type { Wish } from '@/core/planners/wish';
import { useTranslation } from '@/i18n';
import { useToday } from '@/platform/local-day';
import { chainSummaries, useLearner, useRecordsQuery, type ChainSummary } from '@/records';
import { Button } from '@/ui/controls/button';
import { Section } from '@/ui/layout/section';
import { Text } from '@/ui/theme/text';

const LEAST_MORE = 20;

interface ChainListProps {
  title: string;
  kind?: Wish['kind'];
  firstCount: number;
  /** Of the button that shows more. */
  testID: string;
  children: (chain: ChainSummary) => ReactNode;
}

/** The latest few, and more on request, back to the very first. */
export function ChainList({
  title,
  kind,
  firstCount,
  testID,
  children,
}: ChainListProps): ReactElement | null {
  const { t } = useTranslation();
  const learnerId = useLearner().id;
  const today = useToday();
  const [count, setCount] = useState(firstCount);
  // One more than is shown tells whether there are more.
  const { data: chains = [], isPlaceholderData } = useRecordsQuery(
    ['practice', 'chains', learnerId, kind, count],
    (records) => chainSummaries(records, { learnerId, kind, limit: count + 1 }),
    { placeholderData: keepPreviousData },
  );
  if (chains.length === 0) return null;
  const yearAt = (index: number): string =>
    (chains[index]?.sessions[0].localDate ?? today).slice(0, 4);
  return (
    <Section title={title}>
      {chains.slice(0, count).map((chain, index) => (
        <Fragment key={chain.id}>
          {yearAt(index) !== yearAt(index - 1) && (
            <Text variant="tag" color="inkSoft" centered>
              {yearAt(index)}
            </Text>
          )}
          {children(chain)}
        </Fragment>
      ))}
      {(chains.length > count || isPlaceholderData) && (
        <Button
          kind="quiet"
          testID={testID}
          label={t('progress.showMore')}
          onPress={() => setCount(count + Math.max(LEAST_MORE, Math.ceil(count / 2)))}
        />
      )}
    </Section>
  );
}
