import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n';
import type { Animal } from '@/ui/art/animals';
import { Companion } from '@/ui/art/companion';
import { Emblem } from '@/ui/art/emblem';
import { Hop } from '@/ui/art/hop';
import { Landscape } from '@/ui/art/landscape';
import { PlayButton } from '@/ui/controls/play-button';
import { Tappable } from '@/ui/controls/tappable';
import { useBySize, useGutter, useLayout } from '@/ui/layout/use-layout';
import { useSize } from '@/ui/layout/use-size';
import { Text } from '@/ui/theme/text';
import { radius, space, TOUCH_SIZE } from '@/ui/theme/tokens';

const LEAST_BOX = { width: 240, height: 136 };

export interface TodaySceneProps {
  animal: Animal;
  isDone: boolean;
  onStart: () => void;
  onOpenPath: () => void;
  onPickAnimal: () => void;
}

export function TodayScene({
  animal,
  isDone,
  onStart,
  onOpenPath,
  onPickAnimal,
}: TodaySceneProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const margin = useGutter();
  const titleRoom = useBySize({ short: 34, phone: 38, tablet: 70 });
  const mapSize = isTablet ? 68 : TOUCH_SIZE;
  const [{ width, height } = LEAST_BOX, measured] = useSize();
  // In a wide scene the animal stands beside the title, and otherwise under it.
  const animalSize = Math.min(
    0.54 * width,
    width > 2.6 * height ? 0.88 * height : 0.96 * height - titleRoom,
  );
  const playSize = Math.min(0.32 * width, 0.52 * height, 220);
  return (
    <View {...measured} style={styles.scene}>
      <Landscape view="country" />
      <Text
        role="heading"
        aria-level={1}
        variant={isTablet ? 'figure' : 'title'}
        color="accent"
        style={{ marginTop: margin, marginLeft: margin + space.sm }}
      >
        {t('home.today')}
      </Text>
      <View style={[styles.ground, { bottom: 0.04 * height, right: mapSize / 3 }]}>
        <Tappable
          testID="pick-animal"
          tone="bare"
          label={t('learners.pickAnimal')}
          onPress={onPickAnimal}
        >
          <Hop key={animal} times={1} height={animalSize / 14}>
            <Companion animal={animal} mood={isDone ? 'pleased' : 'waiting'} size={animalSize} />
          </Hop>
        </Tappable>
        <PlayButton
          testID="today"
          label={t(isDone ? 'home.practiseMore' : 'home.startToday')}
          size={playSize}
          onPress={onStart}
          style={{ marginBottom: playSize / 10 }}
        />
      </View>
      <Tappable
        testID="path"
        label={t('home.path')}
        onPress={onOpenPath}
        style={[
          styles.map,
          {
            top: margin,
            right: margin,
            width: mapSize,
            height: mapSize,
            borderRadius: radius.round,
          },
        ]}
      >
        <Emblem name="map" size={0.8 * mapSize} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    flexGrow: 1,
    minHeight: LEAST_BOX.height,
    overflow: 'hidden',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  ground: {
    position: 'absolute',
    left: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
  },
  map: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
