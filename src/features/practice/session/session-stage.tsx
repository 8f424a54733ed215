import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { itemOf } from '@/core/session/session';
import type { Task } from '@/core/tasks/task';
import { FlashStage } from '@/features/flash';

import { ItemBench } from '../bench/item-bench';
import { TaughtBench } from '../bench/taught-bench';
import type { RunningSession } from './use-session';

const TASK_HANDLES: Partial<Record<Task['op'], string>> = { mul: 'product', div: 'quotient' };

/** Shows the item in hand: its flash, or the bench on which it is worked and reviewed. */
export function SessionStage(running: RunningSession): ReactElement {
  const { task, help } = itemOf(running.view);
  return (
    <View testID={`item-${TASK_HANDLES[task.op] ?? task.op}-${help}`} style={styles.fill}>
      <ItemInHand {...running} />
    </View>
  );
}

function ItemInHand({ actor, view }: RunningSession): ReactElement | null {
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
  const Bench = planned.isTaught ? TaughtBench : ItemBench;
  return <Bench actor={actor} view={view} item={{ ...planned, task }} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
