import { useQuery } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n';
import { Text } from '@/ui/theme/text';

import type Chart from './chart';

const RETRY_MS = 2000;

/** The chart, whose script is fetched on demand. It fails alone, and tries again while it shows. */
export function LazyChart(props: ComponentProps<typeof Chart>): ReactElement | null {
  const { t } = useTranslation();
  // Not React's `lazy`, which remembers a failure for good.
  const { data: script, failureCount } = useQuery({
    queryKey: ['chart script'],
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
