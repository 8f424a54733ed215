import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sheetOf } from '@/core/coach/sheet';
import { workingKeyOf, workingOf } from '@/core/tasks/working';
import { OwnTotals, PlayerControls, ProblemLine } from '@/features/coach';
import { FlashReview } from '@/features/flash';
import { useTranslation } from '@/i18n';
import { Working } from '@/ui/figures/working';
import { Card } from '@/ui/layout/card';
import { useBySize, useGridGap } from '@/ui/layout/use-layout';
import { ACTION } from '@/ui/layout/workbench';

import { AnswerPair } from './answer-pair';
import type { Review } from './use-review';
import { ViewButton } from './view-button';

export function ReviewPanel({ review }: { review: Review }): ReactElement {
  const { item, attempt, view } = review;
  return (
    <>
      <AnswerPair item={item} attempt={attempt} />
      {item.prompt.kind === 'flashed' && view === 'myBeads' ? (
        <FlashReview terms={attempt.task.operands} intervalMs={item.prompt.intervalMs} />
      ) : (
        <Steps review={review} />
      )}
      {view !== 'myBeads' && <ViewControls review={review} />}
    </>
  );
}

/** In dp: what a row of steps asks for, and the most that all may take from the abacus in each view. */
const ROOM = {
  short: { row: 23, myBeads: 166, myMoves: 100, showMe: 100, tryAgain: 80 },
  phone: { row: 36, myBeads: 270, myMoves: 190, showMe: 190, tryAgain: 140 },
  tablet: { row: 48, myBeads: 380, myMoves: 310, showMe: 310, tryAgain: 250 },
};

/** The child's own steps where they were seen, and otherwise the problem worked on paper. */
function Steps({ review }: { review: Review }): ReactElement {
  const { attempt, diagnosis, line, entry, view, beads } = review;
  const { task } = attempt;
  const room = useBySize(ROOM);
  const padding = useGridGap();
  const rows = sheetOf(diagnosis.lines);
  const hasLine = task.op !== 'list';
  const wanted = room.row * ((rows.length || workingOf(task).length) + 1 + Number(hasLine));
  const minHeight =
    beads && Math.min(wanted, room[view]);
  return (
    <Card style={[styles.card, { minHeight, padding }]}>
      {hasLine && <ProblemLine isSmall task={task} entry={entry} />}
      {rows.length > 0 ? (
        <OwnTotals rows={rows} line={line} />
      ) : (
        <Working task={task} askedKey={entry && workingKeyOf(entry)} />
      )}
    </Card>
  );
}

function ViewControls({ review: { item, player, guide, open } }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const gap = useGridGap();
  return (
    <View style={[styles.row, { gap }]}>
      <ViewButton
        testID="my-beads"
        icon={X}
        label={t(item.input.kind === 'beads' ? 'coach.myBeads' : 'common.back')}
        onPress={() => open('myBeads')}
        style={styles.back}
      />
      {player && <PlayerControls player={player} />}
      {guide?.undo && (
        <ViewButton
          testID="undo-move"
          icon={Undo2}
          label={t('common.undo')}
          onPress={guide.undo}
          style={ACTION.minor}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0 },
  row: { flexDirection: 'row' },
  back: { flexGrow: 0.4 },
});
