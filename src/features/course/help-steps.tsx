import Eye from 'lucide-react-native/icons/eye';
import Pointer from 'lucide-react-native/icons/pointer';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/core/session/item';
import type { DayPart } from '@/core/session/plan';
import { useTranslation } from '@/i18n';
import { Drawing } from '@/ui/art/drawing';
import { EmblemDisc } from '@/ui/art/emblem';
import { flower } from '@/ui/art/motifs';
import { PAINT, svgOf } from '@/ui/art/svg';
import { useBySize } from '@/ui/layout/use-layout';
import { usePalette } from '@/ui/theme/theme';
import { radius } from '@/ui/theme/tokens';

const HELPS = ['watch', 'guided', 'alone'] as const;

/** The plum blossom that working alone earns. */
function Blossom({ color, size }: { color: string; size: number }): ReactElement {
  const svg = svgOf([-11, -11, 22, 22], flower(0, 0, 1, color, PAINT.kaki));
  return <Drawing svg={svg} width={size} height={size} />;
}

const SIGNS = { watch: Eye, guided: Pointer, alone: Blossom };

/** Watch, guided and alone, with the one in hand lit, after the sign of the day's part. */
export function HelpSteps({
  help,
  dayPart,
}: {
  help: Item['help'];
  dayPart?: DayPart;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const side = useBySize({ short: 34, phone: 40, tablet: 52 });
  return (
    <View accessible role="img" aria-label={t(`course.help.${help}`)} style={styles.row}>
      {dayPart && (
        <View style={{ marginRight: side / 2.5 }}>
          <EmblemDisc name={dayPart} size={side} />
        </View>
      )}
      {HELPS.map((step, index) => {
        const Sign = SIGNS[step];
        const isLit = step === help;
        const size = isLit ? side : side * 0.8;
        const backgroundColor = isLit ? palette.primary : palette.sunken;
        return (
          <Fragment key={step}>
            {index > 0 && (
              <View style={{ width: side / 3, height: 3, backgroundColor: palette.hairline }} />
            )}
            <View style={{ padding: size * 0.19, borderRadius: radius.round, backgroundColor }}>
              <Sign
                aria-hidden
                color={isLit ? palette.onPrimary : palette.inkSoft}
                size={size * 0.62}
              />
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
