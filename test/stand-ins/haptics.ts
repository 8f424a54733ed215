// The native half of expo-haptics, after its HapticsModule.swift, HapticsModule.kt and HapticType.kt.
import { Platform } from 'react-native';

/** The kinds that every Android version has. For the rest, an older one throws. */
const ON_EVERY_ANDROID = [
  'clock-tick',
  'context-click',
  'keyboard-tap',
  'long-press',
  'virtual-key',
];

export const motor = {
  ticks: 0,
  isBroken: false,
  reset: () => Object.assign(motor, { ticks: 0, isBroken: false }),
};

function tick() {
  if (motor.isBroken) throw new Error('Haptics are not available');
  motor.ticks++;
}

export const nativeModule =
  Platform.OS === 'ios'
    ? { selectionAsync: async () => tick() }
    : {
        async performHapticsAsync(type) {
          if (!ON_EVERY_ANDROID.includes(type)) throw new Error(`${type} is not supported`);
          tick();
        },
      };
