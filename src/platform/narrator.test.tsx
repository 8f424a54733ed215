import { AppState, Platform } from 'react-native';

import { speechEngine } from '@test/stand-ins/speech';

const EN = { language: 'en' };
const isApple = Platform.OS === 'ios';
const heard = () => speechEngine.heard.map(({ text }) => text);
let say;

/** Runs the clock for as long as any line may take. */
async function ending(line) {
  await jest.advanceTimersByTimeAsync(10_000);
  return Promise.race([line, 'still waiting']);
}

beforeEach(() => {
  jest.useFakeTimers();
  speechEngine.reset();
  AppState.currentState = 'active';
  // A new launch, so that no voice is remembered, on the same device.
  const device = ['react-native', 'expo-speech'].map((name) => [name, jest.requireActual(name)]);
  jest.isolateModules(() => {
    device.forEach(([name, module]) => jest.doMock(name, () => module));
    ({ say } = jest.requireActual('./narrator'));
  });
});

test('a line is heard at its rate, even with the silent switch on', async () => {
  const voice = speechEngine.install('en-US');
  speechEngine.isSilentSwitchOn = true;
  expect(await ending(say('seven', { ...EN, rate: 0.8 }))).toBe('said');
  expect(speechEngine.heard).toEqual([{ text: 'seven', voice, rate: 0.8 }]);
});

const CHOICES = isApple
  ? [
      ['a joke voice', 'com.apple.speech.synthesis.voice.Bells', 'com.apple.voice.en-US.Samantha'],
      ['a robot', 'com.apple.eloquence.en-US.Rocko', 'com.apple.voice.en-US.Samantha'],
    ]
  : [
      ['a remote voice', 'en-us-x-sfg-network', 'en-us-x-sfg-local'],
      ['one that may be remote, for Samsung’s', 'en-US-language', 'en-US-SMTf00'],
      ['one that is not installed', 'en-us-x-iob-local', 'en-us-x-sfg-local'],
    ];

test.each(CHOICES)('passes over %s', async (_, unwanted, wanted) => {
  speechEngine.voices = [unwanted, wanted].map((identifier) => ({
    identifier,
    language: 'en-US',
    isMissing: identifier.includes('iob'),
  }));
  await ending(say('seven', EN));
  expect(speechEngine.heard).toMatchObject([{ voice: wanted }]);
});

test('prefers the device’s own accent', async () => {
  const [, own] = ['en-AU', 'en-US', 'en-IN'].map(speechEngine.install);
  await ending(say('seven', EN));
  expect(speechEngine.heard).toMatchObject([{ voice: own }]);
});

test('with no voice for the language a line fails, until one is installed', async () => {
  speechEngine.install('en-US');
  expect(await ending(say('七', { language: 'ja' }))).toBe('failed');
  speechEngine.install('ja-JP');
  expect(await ending(say('八', { language: 'ja' }))).toBe('said');
  expect(heard()).toEqual(['八']);
});

test.each([0, 300])('a line stops one begun %i ms before, whose signal is spent', async (ms) => {
  speechEngine.install('en-US');
  const stopper = new AbortController();
  const first = say('one hundred', { ...EN, signal: stopper.signal });
  if (ms > 0) await jest.advanceTimersByTimeAsync(ms);
  const second = say('two hundred', EN);
  await jest.advanceTimersByTimeAsync(200);
  stopper.abort();
  expect([await ending(first), await ending(second)]).toEqual(['stopped', 'said']);
  expect(heard()).toEqual(['two hundred']);
});

test('leaving the app stops the line, and none starts while it is away', async () => {
  speechEngine.install('en-US');
  const line = say('one hundred', EN);
  await jest.advanceTimersByTimeAsync(300);
  AppState.currentState = 'background';
  jest.mocked(AppState.addEventListener).mock.lastCall[1]('background');
  expect([await ending(line), await ending(say('two', EN))]).toEqual(['stopped', 'stopped']);
  expect(heard()).toEqual([]);
});

test.each(['before', 'after'])('an engine that hangs %s its first line fails', async (when) => {
  speechEngine.install('en-US');
  if (when === 'after') await ending(say('one', EN));
  speechEngine.isHung = true;
  expect(await ending(say('two', EN))).toBe('failed');
  speechEngine.isHung = false;
  expect(await ending(say('three', EN))).toBe('said');
});
