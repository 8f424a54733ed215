// Metro ships every module that a library's index names. These libraries count on the bundler to
// drop what is unused, so esbuild does that first, given the names that the app takes from them.
const { buildSync } = require('esbuild');
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const LIBRARIES = /^(zod|drizzle-orm|@tanstack\/react-query|uuid)(\/|$)/;
const IMPORT = /^(?:import|export) (?:\* as (\w+)|\{([^}]*)\}) from '([^']+)'/gm;

/**
 * @param {string} code
 * @returns {[library: string, name: string][]}
 */
function namesTakenBy(code) {
  return [...code.matchAll(IMPORT)].flatMap(([, namespace, list = '', library = '']) => {
    if (!LIBRARIES.test(library)) return [];
    const uses = namespace
      ? code.matchAll(new RegExp(`\\b${namespace}\\s*\\.([\\w$]+)`, 'g'))
      : list.matchAll(/(?:^|,)\s*(?!type )([\w$]+)/g);
    return [...uses].map(([, name = '']) => /** @type {[string, string]} */ ([library, name]));
  });
}

/**
 * Goes through the namespace, where a name that is only a type comes out as undefined.
 * @param {string} library
 * @param {string[]} names
 */
function reexports(library, names) {
  const lines = names.map(
    (name) => `const _${name} = all.${name}; export { _${name} as ${name} };`,
  );
  return [`import * as all from '${library}';`, ...lines].join('\n');
}

/**
 * @param {string} root The project's folder.
 * @returns {Map<string, string>} For each library, the file that stands in for it.
 */
function shakeLibraries(root) {
  const taken = readdirSync(join(root, 'src'), { recursive: true, encoding: 'utf8' })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .flatMap((path) => namesTakenBy(readFileSync(join(root, 'src', path), 'utf8')));
  const folder = join(root, 'node_modules/.cache/shaken');
  mkdirSync(folder, { recursive: true });

  const entries = [...new Set(taken.map(([library]) => library))].sort().map((library) => {
    const names = taken.flatMap(([from, name]) => (from === library ? name : []));
    const out = library.replace(/\W/g, '-');
    const stub = join(folder, `${out}.names.mjs`);
    writeFileSync(stub, reexports(library, [...new Set(names)].sort()));
    return { library, stub, out };
  });
  buildSync({
    entryPoints: entries.map(({ stub, out }) => ({ in: stub, out })),
    outdir: folder,
    bundle: true,
    // drizzle's entry points must go on sharing their classes.
    splitting: true,
    format: 'esm',
    external: ['react'],
    define: { 'process.env.NODE_ENV': '"production"' },
    logLevel: 'error',
  });
  return new Map(entries.map(({ library, out }) => [library, join(folder, `${out}.js`)]));
}

module.exports = { namesTakenBy, shakeLibraries };
