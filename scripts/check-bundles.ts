// Exports the store build for both phones, which also catches imports that only the web accepts.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { expo } from './expo';
import { filesIn } from './files';
import { scratchFolder } from './scratch';
import { STORE_ENV } from './store-env';

const output = scratchFolder();
expo(
  [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    output,
  ],
  STORE_ENV,
);

for (const platform of ['ios', 'android']) {
  const sources = filesIn(output)
    .filter((path) => path.includes(`/${platform}/`) && path.endsWith('.map'))
    .flatMap((path): string[] => JSON.parse(readFileSync(`${output}/${path}`, 'utf8')).sources);
  const holds = (pattern: RegExp): boolean => sources.some((source) => pattern.test(source));
  assert(holds(/purchases\/store-service/), `${platform} lacks the store's purchases`);
  assert(!holds(/purchases\/local-/), `${platform} holds the local purchases`);
  assert(!holds(/^\/?src\/.*\.web\.tsx?$/), `${platform} holds browser code`);
}
console.log('The store bundles hold the store version of purchases, and no other.');
