import type { ReactElement } from 'react';

import { hasPoint } from '@/core/tasks/quantity';
import type { Task } from '@/core/tasks/task';
import { useTranslation } from '@/i18n';
import { useBySize } from '@/ui/layout/use-layout';
import { Text } from '@/ui/theme/text';

import { pointCaption } from './reading-captions';

/** How the point is placed. That takes no move, so it stays in view while the moves are shown. */
export function PointNote({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation();
  const size = useBySize({ short: 11, phone: 14, tablet: 18 });
  if (!hasPoint(task)) return null;
  const { lead, detail } = pointCaption(t, task);
  return (
    <Text testID="point-note" variant="label" color="accent" size={size} centered>
      {lead} {detail}
    </Text>
  );
}
