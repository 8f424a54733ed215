import { expect, test as base } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';

async function freePort() {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return String(port);
}

function build(files: Record<string, string>) {
  const dist = test.info().outputPath('dist');
  rmSync(dist, { recursive: true, force: true });
  mkdirSync(dist);
  for (const [name, text] of Object.entries(files)) writeFileSync(`${dist}/${name}`, text);
}

/** A copy of the command, beside a `dist` of the test's own. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads its fixtures from this pattern.
  async baseURL({}, provide, info) {
    build({ 'index.html': 'first page', 'old.js': 'old' });
    cpSync('scripts/serve.mjs', info.outputPath('scripts/serve.mjs'));
    const PORT = await freePort();
    const server = spawn(process.execPath, [info.outputPath('scripts/serve.mjs')], {
      env: { PORT },
    });
    await once(server.stdout, 'data');
    await provide(`http://localhost:${PORT}`);
    server.kill();
  },
});

test('any range is answered with the whole file', async ({ request }) => {
  for (const Range of ['bytes=5-2', 'bytes=-3', 'bytes=0-0', 'bytes=99-', 'pages']) {
    const response = await request.get('/', { headers: { Range } });
    expect([response.status(), await response.text()]).toEqual([200, 'first page']);
  }
});

test('the server goes on with a build that is made beneath it', async ({ request }) => {
  build({});
  expect((await request.get('/')).status()).toBe(404);
  build({ 'index.html': 'a longer second page', 'new.js': 'new' });
  expect((await request.get('/old.js')).status()).toBe(404);
  expect(await (await request.get('/new.js')).text()).toBe('new');
  expect(await (await request.get('/progress')).text()).toBe('a longer second page');
});
