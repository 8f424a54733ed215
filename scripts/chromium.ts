import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's options for the browser named by CHROMIUM, or else the one on PATH. */
export function chromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const searchPath: string = process.env.PATH ?? '';
  const onPath = searchPath
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const executablePath = process.env.CHROMIUM ?? onPath.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM to its path.');
  return { executablePath, args: ['--disable-background-networking'] };
}
