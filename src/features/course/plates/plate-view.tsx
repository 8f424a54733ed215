import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Drawing } from '@/ui/art/drawing';
import { svgOf } from '@/ui/art/svg';
import { FIGURE_EM, LINE_EM, widthInFigures } from '@/ui/figures/fit-figures';
import type { Size } from '@/ui/layout/use-size';
import { Text } from '@/ui/theme/text';

import type { Plate } from './plate';

interface PlateViewProps {
  plate: Plate;
  box: Size;
  mostScale: number;
}

/** Draws a plate as large as its box allows. */
export function PlateView({ plate, box, mostScale }: PlateViewProps): ReactElement {
  const { width, height, art, labels } = plate;
  const scale = Math.min(box.width / width, box.height / height, mostScale);
  return (
    <View>
      <Drawing
        svg={svgOf([0, 0, width, height], art)}
        width={width * scale}
        height={height * scale}
      />
      {labels.map(({ text, x, y, color, ...label }, index) => {
        const size = label.size * scale;
        const room = widthInFigures([text]) * FIGURE_EM * size + 2;
        const place = { left: x * scale - room / 2, top: y * scale - (size * LINE_EM) / 2 };
        return (
          <Text
            key={index}
            variant="figure"
            size={size}
            color={color}
            centered
            style={[styles.label, place, { width: room }]}
          >
            {text}
          </Text>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute' } });
