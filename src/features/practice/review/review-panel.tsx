import Diamond from 'lucide-react-native/icons/diamond';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { workingKeyOf } from '@/core/tasks/working';
import { OwnTotals, PlayerControls, PointNote, ProblemLine } from '@/features/coach';
import { FlashReview } from '@/features/flash';
import { useTranslation } from '@/i18n';
import { Working } from '@/ui/figures/working';
import { Card } from '@/ui/layout/card';
import { useGridGap } from '@/ui/layout/use-layout';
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

/** The child's own steps where they were seen, and otherwise the problem worked on paper. */
function Steps({ review }: { review: Review }): ReactElement {
  const { attempt, rows, line, entry, view } = review;
  const { task } = attempt;
  return (
    <Card style={[styles.card, { padding: useGridGap() }]}>
      {task.op !== 'list' && <ProblemLine isSmall task={task} entry={entry} />}
      {view === 'showMe' && <PointNote task={task} />}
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
        icon={Diamond}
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
  back: { flex: 1.2 },
});
