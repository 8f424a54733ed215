import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Mark } from '@/ui/art/mark';
import { LinkRow } from '@/ui/controls/link-row';

import type { Row } from './rows';

interface HistoryRowProps {
  row: Row;
  chainId: string;
  testID: string;
}

export function HistoryRow({ row, chainId, testID }: HistoryRowProps): ReactElement {
  return (
    <LinkRow
      testID={testID}
      label={row.name}
      detail={row.detail}
      onPress={() => router.navigate(`/progress/${chainId}`)}
      picture={<Mark kind={row.passed ? 'right' : 'waiting'} />}
      badge={row.outOf > 0 ? { text: `${row.correct}/${row.outOf}`, color: 'ink' } : undefined}
    />
  );
}
