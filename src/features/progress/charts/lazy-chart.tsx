import { useIsFetching, useQuery } from '@tanstack/react-query';
import { useDeferredValue, type ComponentProps, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n';
import { Text } from '@/ui/theme/text';

import type Chart from './chart';

const RETRY_MS = 2000;
const SCRIPT = 'chart script';

/** The chart, whose script is fetched on demand. It fails alone, and tries again while it shows. */
export function LazyChart(props: ComponentProps<typeof Chart>): ReactElement | null {
  const { t } = useTranslation();
  // Running the script would hold up the page's words, so it waits until they have been read.
  const reads = useIsFetching({ predicate: ({ queryKey }) => queryKey[0] !== SCRIPT });
  const isItsTurn = useDeferredValue(reads === 0, false);
  // Not React's `lazy`, which remembers a failure for good.
  const { data: script, failureCount } = useQuery({
    queryKey: [SCRIPT],
    enabled: isItsTurn,
    queryFn: () => import('./chart'),
    retry: true,
    retryDelay: RETRY_MS,
  });
  const apology = (
    <Text testID="no-chart" color="inkSoft" centered style={styles.apology}>
      {t('progress.noChart')}
    </Text>
  );
  if (!script) return failureCount > 0 ? apology : null;
  return (
    <ErrorBoundary fallback={apology} resetKeys={[props.columns]}>
      <script.default {...props} />
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({ apology: { marginVertical: 'auto' } });
