import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** An empty folder outside the checkout, removed when the script ends. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'abacus-practice-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
