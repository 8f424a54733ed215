import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/ui/layout/card';
import { FollowingScroll } from '@/ui/layout/following-scroll';
import { space, TOUCH_SIZE } from '@/ui/theme/tokens';

import type { RunningSession } from '../session/use-session';
import { FinishButton } from './finish-button';
import { ProblemCell } from './problem-cell';
import { SubjectTabs } from './subject-tabs';
import { useStrip } from './use-strip';

/** The problems of the subject in hand, any of which can be turned to. */
export function ProblemStrip(running: RunningSession): ReactElement {
  const { actor } = running;
  const subjects = useStrip(running);
  const cells = subjects.find(({ isInHand }) => isInHand)?.cells ?? [];
  const hasTabs = subjects.length > 1;
  return (
    <View testID="strip" style={styles.strip}>
      {hasTabs && (
        <SubjectTabs
          subjects={subjects}
          onTurnTo={(index) => actor.send({ type: 'GO_TO', index })}
        />
      )}
      <Card style={[styles.card, hasTabs && styles.underTabs]}>
        <FollowingScroll
          horizontal
          showsHorizontalScrollIndicator={false}
          at={cells.findIndex(({ isInHand }) => isInHand)}
          pitch={TOUCH_SIZE + space.xs}
          contentContainerStyle={styles.cells}
        >
          {cells.map((cell) => (
            <ProblemCell key={cell.number} actor={actor} {...cell} />
          ))}
        </FollowingScroll>
        <FinishButton actor={actor} kind="quiet" style={{ minHeight: TOUCH_SIZE }} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginTop: space.xs, marginBottom: space.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingHorizontal: space.sm,
  },
  underTabs: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  cells: { gap: space.xs, paddingVertical: space.sm },
});
