// The native half of expo-audio, after its AudioModule and AudioPlayer in Swift and Kotlin.
import { Platform } from 'react-native';

const SOUND_MS = 70;
const SEEK_MS = 30;

const fresh = () => ({
  /** When each sound began from its start. */
  onsets: [] as number[],
  /** How many were stopped or rewound before their end. */
  cutShort: 0,
  isSilenced: false,
  /** As in a telephone call, when iOS refuses the app its audio session. */
  isTaken: false,
});

export const speaker = { ...fresh(), reset: () => Object.assign(speaker, fresh()) };

let playsInSilentMode = true;

class AudioPlayer extends globalThis.expo.EventEmitter {
  isAtEnd = false;
  wantsToPlay = false;
  timer = undefined;

  play() {
    if (Platform.OS === 'ios' && speaker.isTaken) throw new Error('Session activation failed');
    if (Platform.OS === 'android' && speaker.isSilenced && !playsInSilentMode) return;
    this.wantsToPlay = true;
    this.run();
  }

  pause() {
    this.wantsToPlay = false;
    this.halt();
  }

  async seekTo(_seconds, toleranceBefore = Infinity, toleranceAfter = Infinity) {
    await new Promise((resolve) => setTimeout(resolve, SEEK_MS));
    // Given any tolerance that it likes, AVPlayer may stay where it is.
    if (Platform.OS === 'ios' && toleranceBefore + toleranceAfter >= SOUND_MS) return;
    this.halt();
    this.isAtEnd = false;
    this.run();
  }

  halt() {
    if (this.timer !== undefined) speaker.cutShort++;
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  run() {
    if (!this.wantsToPlay || this.isAtEnd || this.timer !== undefined) return;
    if (playsInSilentMode || !speaker.isSilenced) speaker.onsets.push(Date.now());
    this.timer = setTimeout(() => {
      this.timer = undefined;
      this.isAtEnd = true;
      // AVPlayer pauses at the end. ExoPlayer does not, and plays again when it is rewound.
      this.wantsToPlay = Platform.OS === 'android';
      this.emit('playbackStatusUpdate', { playing: false, didJustFinish: true });
    }, SOUND_MS);
  }
}

export const nativeModule = {
  AudioPlayer,
  AudioRecorder: class {},
  async setAudioModeAsync(mode) {
    if (Platform.OS === 'ios' && !mode.playsInSilentMode && mode.interruptionMode === 'duckOthers')
      throw new Error('playsInSilentMode == false and duckOthers == true cannot be set on iOS');
    ({ playsInSilentMode = true } = mode);
  },
};
