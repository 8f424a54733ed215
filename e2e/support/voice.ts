import { test as base, type Page } from '@playwright/test';
import { spawn } from 'node:child_process';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';

import { scratchFolder } from '../../scripts/scratch';

const SPEAK_INTO_NOTHING = `AddModule "espeak-ng" "sd_espeak-ng" "espeak-ng.conf"
AudioOutputMethod "alsa"
AudioALSADevice "null"
`;

/** Runs in the page. It only watches: the browser's own speech does the work. */
function logSpeech() {
  const speak = speechSynthesis.speak.bind(speechSynthesis);
  window.spokenLines = [];
  speechSynthesis.speak = (utterance) => {
    const { text, rate, voice } = utterance;
    utterance.addEventListener('end', () =>
      window.spokenLines.push({ text, rate, lang: voice.lang, isLocal: voice.localService }),
    );
    speak(utterance);
  };
}

/** Tests in a browser that speaks through eSpeak NG, with a speech server of its own. */
export const testWithVoice = base.extend({
  launchOptions: [
    async ({ launchOptions }, provide) => {
      const home = scratchFolder();
      const settings = `${home}/.config/speech-dispatcher`;
      mkdirSync(settings, { recursive: true });
      writeFileSync(`${settings}/speechd.conf`, SPEAK_INTO_NOTHING);
      const env = { PATH: process.env.PATH, HOME: home, XDG_RUNTIME_DIR: home };
      const server = spawn('speech-dispatcher', ['--run-single', '--timeout', '0'], {
        env,
        stdio: 'ignore',
      });
      await base.expect.poll(() => existsSync(`${home}/speech-dispatcher/speechd.sock`)).toBe(true);
      const args = [...launchOptions.args, '--enable-speech-dispatcher'];
      await provide({ ...launchOptions, args, env });
      server.kill();
    },
    { scope: 'worker' },
  ],
  page: async ({ page }, provide) => {
    await page.addInitScript(logSpeech);
    await provide(page);
  },
});

/** Every line that the voice has spoken to its end since the page loaded. */
export const spokenLines = (page: Page) => page.evaluate(() => window.spokenLines);
