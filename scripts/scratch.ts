import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

let parent: string | undefined;

/** An empty folder outside the checkout, removed when the script ends. */
export function scratchFolder(): string {
  parent ??= removedAtExit(mkdtempSync(join(tmpdir(), 'abacus-practice-')));
  return mkdtempSync(join(parent, 'scratch-'));
}

function removedAtExit(folder: string): string {
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
