import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Portrait } from '@/ui/art/portrait';
import { Tappable } from '@/ui/controls/tappable';
import { Text } from '@/ui/theme/text';
import { radius, space, TOUCH_SIZE } from '@/ui/theme/tokens';

import { useNamedLearners } from './identity';

/** A longer name is set small, so that the longest still shows whole on two or three lines. */
const SHORT_NAME = 9;

interface LearnerChoicesProps {
  label: string;
  /** Each learner's handle is this and their number. */
  testID: string;
  value: string;
  onChange: (learnerId: string) => void;
}

/** One of the family. A large family scrolls sideways, and opens at the one who is chosen. */
export function LearnerChoices({
  label,
  testID,
  value,
  onChange,
}: LearnerChoicesProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const reveal = (x: number): void =>
    scroller.current?.scrollTo({ x: Math.max(0, x - TOUCH_SIZE), animated: false });
  return (
    <ScrollView ref={scroller} horizontal style={styles.scroller}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {useNamedLearners().map(({ learner, name }, index) => {
          const isChosen = learner.id === value;
          const isLong = name.length > SHORT_NAME;
          return (
            <View
              key={learner.id}
              onLayout={({ nativeEvent }) => isChosen && reveal(nativeEvent.layout.x)}
            >
              <Tappable
                testID={`${testID}-${index + 1}`}
                role="radio"
                aria-checked={isChosen}
                label={name}
                tone={isChosen ? 'primary' : 'card'}
                onPress={() => onChange(learner.id)}
                style={[styles.learner, { borderRadius: radius.xl }]}
              >
                <Portrait animal={learner.picture} size={TOUCH_SIZE - space.sm} />
                <Text
                  variant={isLong ? 'tag' : 'label'}
                  size={isLong ? 12 : undefined}
                  color={isChosen ? 'onPrimary' : 'ink'}
                  style={isLong && styles.longName}
                >
                  {name}
                </Text>
              </Tappable>
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  row: { flexDirection: 'row', gap: space.sm, paddingVertical: 3 },
  learner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: space.xs,
    paddingRight: space.md,
  },
  longName: { maxWidth: 156 },
});
