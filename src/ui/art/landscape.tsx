import { useContext, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Fitted } from '../layout/fitted';
import { SchemeContext } from '../theme/theme';
import { Drawing } from './drawing';
import { LANDSCAPES } from './landscapes';

interface LandscapeProps {
  view: keyof typeof LANDSCAPES;
  /** Its place. Without one it lies behind all of its parent. */
  style?: StyleProp<ViewStyle>;
}

/** Scenery that is composed for its box, so it is never stretched or cropped. */
export function Landscape({ view, style }: LandscapeProps): ReactElement {
  const scheme = useContext(SchemeContext);
  return (
    <Fitted style={[styles.scenery, style ?? StyleSheet.absoluteFill]}>
      {(box) => box.height > 0 && <Drawing svg={LANDSCAPES[view](box, scheme)} {...box} />}
    </Fitted>
  );
}

const styles = StyleSheet.create({ scenery: { pointerEvents: 'none' } });
