import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { range } from '@/core/number/counts';
import { PATH_UNITS, subjectOf } from '@/core/syllabus/course/path';
import type { Stage } from '@/core/syllabus/course/stages';
import { useTranslation } from '@/i18n';
import { Drawing } from '@/ui/art/drawing';
import { Emblem } from '@/ui/art/emblem';
import { bead } from '@/ui/art/motifs';
import { each, faint, mirrored, outlined, oval, PAINT, shape, slab, svgOf } from '@/ui/art/svg';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';

const [WIDTH, HEIGHT] = [204, 92];

/** Names a stage, over its pair of friends or the sign of its subject. */
export function Signpost({
  stage,
  x,
  scale,
}: {
  stage: Stage;
  x: number;
  scale: number;
}): ReactElement {
  const { t } = useTranslation();
  const { card } = usePalette();
  const first = PATH_UNITS.find((unit) => unit.stage === stage);
  const whole = first?.exercise.kind === 'pairs' ? first.exercise.whole : 0;
  const roof = whole === 10 ? PAINT.pine : PAINT.indigo;
  const svg = svgOf(
    [-WIDTH / 2, 0, WIDTH, HEIGHT],
    faint(0.16, oval(0, 87, 70, 4, PAINT.pine)),
    mirrored(slab([46, 60, 7, 27], 2, PAINT.wood)),
    slab([-92, 10, 184, 63], 8, PAINT.bamboo) + slab([-92, 10, 184, 60], 8, card),
    outlined(shape('M-91 2H91L100 14H-100Z', roof), 3, roof),
    each(range(1, whole), (nth) => {
      const isFriend = nth === whole;
      return bead(
        16 * (nth - (whole + 1.4) / 2) + (isFriend ? 6 : 0),
        54,
        16,
        isFriend ? 'pine' : 'indigo',
      );
    }),
  );
  return (
    <View style={[styles.post, { left: (x - WIDTH / 2) * scale, top: 8 * scale }]}>
      <Drawing svg={svg} width={WIDTH * scale} height={HEIGHT * scale} />
      <View style={[styles.board, { top: 19 * scale }]}>
        <Text role="heading" aria-level={2} variant="label" size={15 * scale}>
          {t(`course.stages.${stage}`)}
        </Text>
        {first && whole === 0 && <Emblem name={subjectOf(first)} size={30 * scale} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  post: { position: 'absolute' },
  board: { position: 'absolute', width: '100%', alignItems: 'center' },
});
