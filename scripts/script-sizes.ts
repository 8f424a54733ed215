import { statSync } from 'node:fs';

import { filesIn } from './files';

export const HOME_BUDGET_KB = 550;

/** Each script of a web build, in KB as it is served. An `index` is a language. */
export function scriptSizes(folder: string): { name: string; kb: number }[] {
  return filesIn(folder).flatMap((path) => {
    const name = /^_expo\/.*\/([^/]+)-\w+\.js\.gz$/.exec(path)?.[1];
    return name ? { name, kb: statSync(`${folder}/${path}`).size / 1000 } : [];
  });
}

/** All that Home waits for, in the largest language. */
export function homeKb(folder: string): number {
  const scripts = scriptSizes(folder);
  const languages = scripts.filter(({ name }) => name === 'index').map(({ kb }) => kb);
  return scripts
    .filter(({ name }) => /^(entry|worker|__)/.test(name))
    .reduce((total, { kb }) => total + kb, Math.max(0, ...languages));
}
