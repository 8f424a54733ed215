import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconDisc } from '../art/icon-disc';
import { ROW, RowWords } from '../layout/row';
import { Tappable } from './tappable';
import { usePalette } from '../theme/theme';
import { radius } from '../theme/tokens';

interface SwitchRowProps {
  icon?: LucideIcon;
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID?: string;
}

/** A switch whose whole row is the target, since a bare switch is too small for a child. */
export function SwitchRow({
  icon,
  label,
  detail,
  value,
  onChange,
  testID,
}: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      label={label}
      testID={testID}
      onPress={() => onChange(!value)}
      style={ROW}
    >
      {icon && <IconDisc icon={icon} />}
      <RowWords label={label} detail={detail} />
      <View
        style={[
          styles.track,
          value
            ? {
                alignItems: 'flex-end',
                backgroundColor: palette.primary,
                borderColor: palette.primary,
              }
            : { backgroundColor: palette.sunken, borderColor: palette.inkSoft },
        ]}
      >
        <View
          style={[styles.knob, { backgroundColor: palette[value ? 'onPrimary' : 'inkSoft'] }]}
        />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderWidth: 2, borderRadius: radius.round },
  knob: { width: 20, height: 20, borderRadius: radius.round },
});
