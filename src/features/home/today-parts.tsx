import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { EmblemDisc } from '@/ui/art/emblem';
import { UnitStamp } from '@/ui/art/seals';
import { useBySize } from '@/ui/layout/use-layout';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { EVEN_SHARE, radius, space } from '@/ui/theme/tokens';

const PARTS = ['review', 'new', 'head'] as const;

export type PartStates = Readonly<Record<(typeof PARTS)[number], 'waiting' | 'current' | 'done'>>;

/** Today's three parts in order. The one in hand is ringed, and a finished one is stamped. */
export function TodayParts({ parts }: { parts: PartStates }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const size = useBySize({ short: 32, phone: 50, tablet: 64 });
  const hasWords = useBySize({ short: false, phone: true, tablet: true });
  const ring = { borderRadius: radius.round, boxShadow: `0 0 0 2px ${palette.accent}` };
  return (
    <View style={styles.row}>
      {PARTS.map((part, index) => {
        const name = t(`home.parts.${part}`);
        return (
          <Fragment key={part}>
            {index > 0 && (
              <Ellipsis
                aria-hidden
                color={palette.hairline}
                size={28}
                strokeWidth={2.4}
                style={[styles.link, { marginTop: size / 2 - 14 }]}
              />
            )}
            <View
              accessible
              role="img"
              aria-label={t(`home.partIs.${parts[part]}`, { name })}
              testID={`part-${part}-${parts[part]}`}
              style={styles.part}
            >
              <View style={parts[part] === 'current' && ring}>
                <EmblemDisc name={part} size={size} />
                {parts[part] === 'done' && (
                  <View style={[styles.stamp, { right: -size / 5 }]}>
                    <UnitStamp size={size / 2} />
                  </View>
                )}
              </View>
              {hasWords && (
                <Text variant="tag" centered>
                  {name}
                </Text>
              )}
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  link: { marginHorizontal: -14 },
  part: { ...EVEN_SHARE, alignItems: 'center', gap: space.xs },
  stamp: { position: 'absolute', top: -2 },
});
