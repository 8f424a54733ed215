import { Asset } from 'expo-asset';

let context: AudioContext | undefined;

/** Web Audio, because an audio element lags behind the finger. */
export function loadSound(asset: number): () => void {
  let buffer: AudioBuffer | undefined;
  void fetch(Asset.fromModule(asset).uri)
    .then((response) => response.arrayBuffer())
    .then((bytes) => (context ??= new AudioContext()).decodeAudioData(bytes))
    .then((decoded) => (buffer = decoded));
  return () => {
    if (!context || !buffer) return;
    if (context.state !== 'running') void context.resume();
    const source = new AudioBufferSourceNode(context, { buffer });
    source.connect(context.destination);
    source.start();
  };
}
