import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sprite, type RodRuler } from '@/abacus';
import type { Picture } from '@/core/coach/lesson/pictures';
import type { Size } from '@/ui/layout/use-size';
import { usePalette } from '@/ui/theme/theme';

import { plateOverRods } from './plates/over-rods';
import { PlateView } from './plates/plate-view';
import type { Scene } from './scene';

interface ScenePictureProps {
  scene: Scene;
  /** Its test handle is this and the picture's kind. */
  name: string;
  box: Size;
  draw: (picture: Picture) => ReactElement | undefined;
}

/** Shows whichever of its pictures the scene has come to. */
export function ScenePicture({ scene, name, box, draw }: ScenePictureProps): ReactElement {
  const faces = scene.pictures.map((picture) => [
    JSON.stringify(picture),
    <View key={picture.kind} style={[box, styles.centre]}>
      {draw(picture)}
    </View>,
  ]);
  return (
    <View style={box}>
      <Sprite
        store={scene}
        select={({ picture }) =>
          picture && {
            x: 0,
            y: 0,
            face: JSON.stringify(picture),
            testID: `${name}-${picture.kind}`,
          }
        }
        faces={Object.fromEntries(faces)}
      />
    </View>
  );
}

/** For the room above an abacus. */
export function RodNotes({ scene, ruler }: { scene: Scene; ruler: RodRuler }): ReactElement {
  const palette = usePalette();
  const box = { width: ruler.width, height: ruler.height };
  return (
    <ScenePicture
      scene={scene}
      name="over-rods"
      box={box}
      draw={(picture) => {
        const plate = plateOverRods(picture, ruler, palette);
        return plate && <PlateView plate={plate} box={box} mostScale={1} />;
      }}
    />
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });
