import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';
import { Text } from '@/ui/theme/text';
import { space } from '@/ui/theme/tokens';

import type { SessionView } from './session-view';

export function Counter({ plan, index }: Pick<SessionView, 'plan' | 'index'>): ReactElement {
  const { t } = useTranslation();
  const [number, total] = [index + 1, plan.items.length];
  return (
    <Text
      testID="counter"
      role="status"
      aria-label={t('practice.counter', { number, total })}
      variant="label"
      color="inkSoft"
      style={{ marginRight: space.sm }}
    >
      {`${number}/${total}`}
    </Text>
  );
}
