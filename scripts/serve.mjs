#!/usr/bin/env node
// The `abacus-practice` command: serves the built app to this machine alone.
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

const port = Number(process.env.PORT ?? 8080);

const app = sirv(fileURLToPath(new URL('../dist', import.meta.url)), {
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

// Records belong to the address, so a busy port is an error, never a reason to take another.
createServer(app)
  .on('error', ({ message }) => {
    console.error(`Cannot serve on port ${port} (${message}). Set PORT to use another.`);
    process.exitCode = 1;
  })
  .listen(port, 'localhost', () => console.log(`Abacus Practice is at http://localhost:${port}`));
