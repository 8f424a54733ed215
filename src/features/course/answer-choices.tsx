import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Decimal } from '@/core/number/decimal';
import { writeNumber } from '@/core/number/digits';
import { Tappable } from '@/ui/controls/tappable';
import { fitFigures, widthInFigures } from '@/ui/figures/fit-figures';
import { useBySize, useGutter } from '@/ui/layout/use-layout';
import { useSize } from '@/ui/layout/use-size';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { EVEN_SHARE, space } from '@/ui/theme/tokens';

import { PointingHand } from './pointing-hand';

interface AnswerChoicesProps {
  choices: readonly Decimal[];
  /** The one that the hand is on. */
  pointed: Decimal | undefined;
  /** There are no beads to share the screen with. */
  isRoomy: boolean;
  onChoose: (choice: Decimal) => void;
}

/** A few large answers. A tap on one is the whole answer. */
export function AnswerChoices({
  choices,
  pointed,
  isRoomy,
  onChoose,
}: AnswerChoicesProps): ReactElement {
  const { accent, accentWash } = usePalette();
  const gap = useGutter();
  const height = useBySize({ short: 60, phone: 84, tablet: 116 }) * (isRoomy ? 1.5 : 1);
  const [row, measured] = useSize();
  const width = (row?.width ?? 0) / choices.length - gap - space.sm;
  const size = fitFigures(
    { width, height },
    1,
    widthInFigures(choices.map(writeNumber)),
    height * 0.6,
  );
  const rim = { height, boxShadow: `inset 0 0 0 2px ${accent}, 0 3px 0 ${accent}` };
  return (
    <View {...measured} style={[styles.row, { gap }]}>
      {choices.map((choice) => (
        <Tappable
          key={choice}
          testID={`choice-${choice}`}
          label={writeNumber(choice)}
          onPress={() => onChoose(choice)}
          style={[styles.choice, rim, choice === pointed && { backgroundColor: accentWash }]}
        >
          {row && (
            <Text variant="figure" color="accent" size={size}>
              {writeNumber(choice)}
            </Text>
          )}
          {choice === pointed && <PointingHand from="above" />}
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  choice: { ...EVEN_SHARE, alignItems: 'center', justifyContent: 'center' },
});
