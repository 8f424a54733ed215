import { parseSync, transformFileSync, traverse } from '@babel/core';
import { readdirSync, readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';

const nameOf = (code: string) => /^function (\w+)/.exec(code)[1];

/** The code of every worklet under src, as it is compiled for a phone, by name. */
export function compileWorklets(): Map<string, string> {
  const worklets = new Map<string, string>();
  const files = readdirSync('src', { recursive: true })
    .map((name) => `src/${name}`)
    .filter((file) => /(?<!\.(web|test|d))\.tsx?$/.test(file))
    .filter((file) => /worklet|reanimated|gesture-handler/.test(readFileSync(file, 'utf8')));
  for (const file of files) {
    const caller = {
      name: 'metro',
      bundler: 'metro',
      platform: 'ios',
      supportsReactCompiler: true,
    };
    traverse(transformFileSync(file, { caller, ast: true, code: false }).ast, {
      ObjectProperty({ node: { key, value } }) {
        if (key.name === 'code' && /^function /.test(value.value))
          worklets.set(nameOf(value.value), value.value);
      },
    });
  }
  return worklets;
}

/** The names that a worklet uses and that neither its closure nor a bare runtime gives it. */
export function missingNames(code: string): string[] {
  let globals: string[];
  traverse(parseSync(code, { configFile: false }), {
    Program: (path) => void (globals = Object.keys(path.scope.globals)),
  });
  return globals.filter((name) => !runInContext(`'${name}' in globalThis`, runtime));
}

const runtime = createContext();
/** The names of the worklets that have run there. */
export const workletsRun = new Set<string>();
/** What is safe on both threads, and so crosses as it is. */
export const shared = new WeakSet<object>();

export const isLibraryWorklet = (value) => /node_modules/.test(value.__initData?.location);

/**
 * Copies a value to a stand-in for a phone's UI runtime. A worklet is rebuilt from its code and
 * has only its closure; any other function throws when it is called, as it does on a phone.
 */
export function toUi(value) {
  if (Object(value) !== value) return value;
  if (shared.has(value) || value._isReanimatedSharedValue || isLibraryWorklet(value)) return value;
  if (Array.isArray(value)) return value.map(toUi);
  if (typeof value === 'object') {
    return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, toUi(inner)]));
  }
  if (!value.__initData) {
    const refuse = () => {
      throw new Error(`${value.name} is not a worklet`);
    };
    return Object.assign(refuse, { onJsThread: value });
  }
  const { code } = value.__initData;
  const rebuilt = runInContext(`(${code})`, runtime).bind({ __closure: toUi(value.__closure) });
  return (...args) => {
    workletsRun.add(nameOf(code));
    return rebuilt(...args);
  };
}
