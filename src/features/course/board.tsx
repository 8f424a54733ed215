import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { digitCount } from '@/core/number/digits';
import type { Item } from '@/core/session/item';
import { answerOf, type Task } from '@/core/tasks/task';
import { Fitted } from '@/ui/layout/fitted';
import { useBySize, useLayout } from '@/ui/layout/use-layout';
import type { Size } from '@/ui/layout/use-size';
import { space } from '@/ui/theme/tokens';

import { PictureView } from './picture-view';
import type { Scene } from './scene';
import { ScenePicture } from './scene-picture';
import { TaskLine } from './task-line';

interface BoardProps {
  item: Item;
  scene: Scene;
  isAnswered: boolean;
  /** The task as a grade writes it, for a list whose places must line up. */
  column?: ReactNode;
}

const MOST_TERMS_ON_A_LINE = 4;
/** In a box that is wider than this many times its height, the picture stands beside the task. */
const WIDE = 1.45;
const GAP = space.sm;

function needsColumn({ op, operands }: Task): boolean {
  const isLong = operands.length > MOST_TERMS_ON_A_LINE;
  return op === 'list' && (isLong || operands.slice(1).some((term) => digitCount(term) > 1));
}

/** The boxes of the task and of its picture. */
function share({ width, height }: Size, taskShare: number): [Size, Size] {
  if (width > WIDE * height)
    return [
      { width: width * taskShare, height },
      { width: width * (1 - taskShare) - GAP, height },
    ];
  return [
    { width, height: height * (0.72 - taskShare) },
    { width, height: height * (0.28 + taskShare) - GAP },
  ];
}

/** A task and the picture that explains it. */
export function Board({ item, scene, isAnswered, column }: BoardProps): ReactElement {
  const { isLandscape } = useLayout();
  // All that is left of a flashed list is the question.
  const task: Task =
    item.prompt.kind === 'flashed' ? { op: 'read', operands: [answerOf(item.task)] } : item.task;
  const isColumn = needsColumn(task);
  const hasPicture = scene.pictures.length > 0 || item.help === 'watch';
  const leastHeight = useBySize(
    hasPicture || isColumn
      ? { short: 100, phone: 144, tablet: 230 }
      : { short: 64, phone: 100, tablet: 160 },
  );
  const taskShare = isColumn || task.operands.length === 1 ? 0.32 : 0.43;

  function draw(box: Size): ReactElement {
    const [taskBox, pictureBox] = hasPicture ? share(box, taskShare) : [box];
    return (
      <View style={[styles.board, box.width > WIDE * box.height && styles.row]}>
        <View style={[taskBox, styles.centre]}>
          {isColumn ? (
            column
          ) : (
            <TaskLine task={task} scene={scene} isAnswered={isAnswered} box={taskBox} />
          )}
        </View>
        {pictureBox && (
          <ScenePicture
            scene={scene}
            name="picture"
            box={pictureBox}
            draw={(picture) => <PictureView picture={picture} box={pictureBox} />}
          />
        )}
      </View>
    );
  }

  return <Fitted style={[styles.fill, !isLandscape && { minHeight: leastHeight }]}>{draw}</Fitted>;
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  board: { gap: GAP },
  row: { flexDirection: 'row' },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
