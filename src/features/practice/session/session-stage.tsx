import type { ReactElement } from 'react';

import { itemOf } from '@/core/session/session';
import { FlashStage } from '@/features/flash';

import { ItemBench } from '../bench/item-bench';
import type { RunningSession } from './use-session';

/** Shows the item in hand: its flash, or the bench on which it is worked and reviewed. */
export function SessionStage({ actor, view }: RunningSession): ReactElement | null {
  const planned = itemOf(view);
  const task = view.freshTask ?? planned.task;
  const { prompt } = planned;

  if (view.phase === 'held') return null;
  if (view.phase === 'flashing' && prompt.kind === 'flashed') {
    return (
      <FlashStage
        terms={task.operands}
        intervalMs={prompt.intervalMs}
        onShowing={() => actor.send({ type: 'FIRST_TERM' })}
        onDone={() => actor.send({ type: 'LAST_TERM' })}
      />
    );
  }
  return <ItemBench actor={actor} view={view} item={{ ...planned, task }} />;
}
