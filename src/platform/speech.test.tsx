import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { findVoice } from './speech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const [unwanted, wanted] = Platform.select({
  ios: ['com.apple.speech.synthesis.voice.Bells', 'com.apple.voice.compact.en-US.Samantha'],
  default: ['en-us-x-sfg-network', 'en-us-x-sfg-local'],
});

function install(language: string, ...identifiers: string[]) {
  jest
    .mocked(Speech.getAvailableVoicesAsync)
    .mockResolvedValue(identifiers.map((identifier) => ({ identifier, language })));
}

test('speaks with an ordinary on-device voice, and stops when told to', async () => {
  install('en-US', unwanted, wanted);
  const stopper = new AbortController();
  void (await findVoice('en')).say('seven', 1, stopper.signal);
  expect(Speech.speak).toHaveBeenCalledWith('seven', expect.objectContaining({ voice: wanted }));
  stopper.abort();
  expect(Speech.stop).toHaveBeenCalled();
  expect(await findVoice('ja')).toBeUndefined();
});

test('on Android a voice is trusted only if its name says that it is local', async () => {
  install('ja-JP', 'ja-JP-language', 'ja-jp-x-jab-network');
  expect((await findVoice('ja')) !== undefined).toBe(Platform.OS === 'ios');
});
