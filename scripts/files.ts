import { readdirSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';

/** Every file below a folder, as a relative path with forward slashes. */
export function filesIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => statSync(join(folder, path)).isFile())
    .map((path) => path.replaceAll(sep, '/'));
}
