// Synthesises the sounds as a few damped resonances, which is what struck wood is.
import { writeFileSync } from 'node:fs';

const RATE_HZ = 44_100;
const LENGTH_S = 0.07;

type Resonance = readonly [frequencyHz: number, gain: number, decayS: number];

const SOUNDS: Record<string, readonly Resonance[]> = {
  click: [
    [820, 0.14, 0.009],
    [1730, 0.2, 0.006],
    [2910, 0.12, 0.0035],
    [4650, 0.06, 0.0018],
  ],
  tick: [
    [1320, 0.3, 0.013],
    [2640, 0.07, 0.006],
  ],
};

/** 16-bit mono PCM. */
function wav(resonances: readonly Resonance[]): Buffer {
  const samples = Int16Array.from({ length: RATE_HZ * LENGTH_S }, (_, index) => {
    const s = index / RATE_HZ;
    const waves = resonances.map(
      ([hz, gain, decayS]) => gain * Math.exp(-s / decayS) * Math.sin(2 * Math.PI * hz * s),
    );
    return 32_767 * waves.reduce((total, wave) => total + wave);
  });
  const u32 = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer);
  const u16 = (...values: number[]): Buffer => Buffer.from(Uint16Array.from(values).buffer);
  const bytes = samples.byteLength;
  return Buffer.concat([
    ...[Buffer.from('RIFF'), u32(36 + bytes), Buffer.from('WAVE')],
    ...[Buffer.from('fmt '), u32(16), u16(1, 1), u32(RATE_HZ, RATE_HZ * 2), u16(2, 16)],
    ...[Buffer.from('data'), u32(bytes), Buffer.from(samples.buffer)],
  ]);
}

for (const [name, resonances] of Object.entries(SOUNDS))
  writeFileSync(`assets/sounds/${name}.wav`, wav(resonances));
