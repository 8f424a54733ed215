import { browserPath } from './browser-path';

/** Playwright's options for the browser named by CHROMIUM, or else the one on PATH. */
export function chromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const executablePath = browserPath('Chromium', ['chromium', 'chromium-browser', 'google-chrome']);
  return { executablePath, args: ['--disable-background-networking'] };
}
