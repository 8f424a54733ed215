// Installs the packed app, or the git URL given, outside the checkout and opens it in a browser.
import { chromium } from '@playwright/test';
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { statSync, writeFileSync } from 'node:fs';

import { chromiumLaunchOptions } from './chromium';
import { filesIn } from './files';
import { scratchFolder } from './scratch';

const PORT = process.env.PORT ?? '8091';
const LIMIT_MB = 20;
const folder = scratchFolder();
const npm = (args: string[], cwd?: string): string =>
  execFileSync('npm', args, { cwd, encoding: 'utf8' }).trim();

async function main(): Promise<void> {
  // The tarball takes the dist/ that is already built.
  const source =
    process.argv[2] ??
    `./${npm(['pack', '--silent', '--ignore-scripts', '--pack-destination', folder])}`;
  writeFileSync(`${folder}/package.json`, '{}');
  npm(['install', '--prefer-offline', source], folder);
  const installed = `${folder}/node_modules`;
  const sizes = filesIn(installed).map((path) => statSync(`${installed}/${path}`).size);
  const megabytes = sizes.reduce((sum, size) => sum + size) / 1e6;
  assert(megabytes < LIMIT_MB, `${megabytes} MB were installed. Only the server is a dependency.`);

  const server = spawn(`${folder}/node_modules/.bin/abacus-practice`, {
    cwd: folder,
    env: { ...process.env, PORT },
  });
  const browser = await chromium.launch(chromiumLaunchOptions());
  try {
    await once(server.stdout, 'data', { signal: AbortSignal.timeout(30_000) });
    const page = await browser.newPage();
    await page.goto(`http://localhost:${PORT}/free-play`);
    await page.getByTestId('rod-0').waitFor();
    console.log(`The installed command takes ${megabytes.toFixed(1)} MB and serves the app.`);
  } finally {
    server.kill();
    await browser.close();
  }
}

void main();
