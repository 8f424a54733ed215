#!/usr/bin/env node
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

const port = Number(process.env.PORT ?? 8080);
const app = sirv(fileURLToPath(new URL('../dist', import.meta.url)), { single: true, etag: true });

createServer(app).listen(port, 'localhost', () => {
  console.log(`Abacus Practice is at http://localhost:${port}`);
});
