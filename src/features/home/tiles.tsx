import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import type { Animal } from '@/ui/art/animals';
import { Emblem } from '@/ui/art/emblem';
import { EMBLEMS } from '@/ui/art/emblems';
import { Tappable } from '@/ui/controls/tappable';
import { Fitted } from '@/ui/layout/fitted';
import { useBySize, useGridGap, useLayout } from '@/ui/layout/use-layout';
import { Text } from '@/ui/theme/text';
import { usePalette } from '@/ui/theme/theme';
import { EVEN_SHARE, radius } from '@/ui/theme/tokens';

const TILES = [
  { name: 'abacus', label: 'common.discipline.abacus', href: '/select?discipline=abacus' },
  { name: 'mental', label: 'common.discipline.mental', href: '/select?discipline=mental' },
  { name: 'flash', label: 'common.discipline.flash', href: '/select?discipline=flash' },
  { name: 'free-play', label: 'home.freePlay', href: '/free-play' },
  { name: 'tutorial', label: 'home.tutorial', href: '/tutorial' },
  { name: 'progress', label: 'home.progress', href: '/progress' },
] as const;

export function Tiles({ animal }: { animal: Animal }): ReactElement {
  const gap = useGridGap();
  const { isTablet, isLandscape } = useLayout();
  const abreast = isTablet && isLandscape ? 2 : 3;
  const rows = Array.from({ length: TILES.length / abreast }, (_, row) =>
    TILES.slice(row * abreast, (row + 1) * abreast),
  );
  return (
    <View style={{ flexGrow: 1, gap }}>
      {rows.map((tiles, row) => (
        <View key={row} style={[styles.row, { gap }]}>
          {tiles.map((tile) => (
            <Tile key={tile.name} {...tile} animal={animal} />
          ))}
        </View>
      ))}
    </View>
  );
}

type TileProps = (typeof TILES)[number] & { animal: Animal };

function Tile({ name, label, href, animal }: TileProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const backgroundColor = usePalette()[EMBLEMS[name].wash];
  // Room for two lines, so that a row's pictures end level.
  const minHeight = useBySize({ short: 32, phone: 38, tablet: 58 });
  return (
    <Tappable
      testID={`tile-${name}`}
      label={t(label)}
      onPress={() => router.navigate(href)}
      style={EVEN_SHARE}
    >
      <Fitted style={[styles.picture, { backgroundColor }]}>
        {({ width, height }) => (
          <Emblem name={name} size={Math.min(0.86 * height, 0.54 * width)} animal={animal} />
        )}
      </Fitted>
      <View style={[styles.words, { minHeight }]}>
        <Text variant={isTablet ? 'label' : 'tag'} centered>
          {t(label)}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row' },
  picture: {
    flexGrow: 1,
    minHeight: 34,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  words: { justifyContent: 'center', paddingHorizontal: '8%' },
});
