import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The program that CHROMIUM or FIREFOX names, or else the first of `commands` on PATH. */
export function browserPath(browser: 'Chromium' | 'Firefox', commands: readonly string[]): string {
  const variable = browser.toUpperCase();
  const { PATH = '', [variable]: named } = process.env as Record<string, string | undefined>;
  const onPath = PATH.split(delimiter).flatMap((folder) =>
    commands.map((command) => join(folder, command)),
  );
  const path = named ?? onPath.find((candidate) => existsSync(candidate));
  if (!path) throw new Error(`Install ${browser}, or set ${variable} to its path.`);
  return path;
}
