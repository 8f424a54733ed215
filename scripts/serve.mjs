#!/usr/bin/env node
// The `abacus-practice` command: serves the built app to this machine alone.
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

const port = Number(process.env.PORT ?? 8080);

const files = sirv(fileURLToPath(new URL('../dist', import.meta.url)), {
  // Looks for each file when it is asked for, since the app may be rebuilt in the meantime.
  dev: true,
  single: true,
  etag: true,
  gzip: true,
  setHeaders(response, path) {
    const isNamedByContent = /^\/(_expo|assets)\//.test(path);
    response.setHeader(
      'Cache-Control',
      isNamedByContent ? 'max-age=31536000, immutable' : 'no-cache',
    );
  },
});

/**
 * sirv handles no error of its own, and one that is not handled would end the server.
 * @type {import('node:http').RequestListener}
 */
function answer(request, response) {
  // A server may ignore a range. The app asks for none, and sirv misreads several kinds.
  delete request.headers.range;
  response.on('pipe', (file) => {
    file.on('error', () => response.destroy());
    response.on('close', () => file.destroy());
  });
  try {
    files(request, response);
  } catch {
    response.destroy();
  }
}

// Records belong to the address, so a busy port is an error, never a reason to take another.
createServer(answer)
  .on('error', ({ message }) => {
    console.error(`Cannot serve on port ${port} (${message}). Set PORT to use another.`);
    process.exitCode = 1;
  })
  .listen(port, 'localhost', () => console.log(`Abacus Practice is at http://localhost:${port}`));
