import type { Pages, Row, TablePage } from './pages';

const SCHEMA_ROOT = 1;
const SCHEMA_KINDS: readonly unknown[] = ['table', 'index', 'view', 'trigger'];

/** The pages of one table that still hang together. */
export interface Tree {
  readonly pages: readonly TablePage[];
  readonly isWhole: boolean;
}

export interface Forest {
  /** The statements that made the file's tables and indexes, as far as they can be read. */
  readonly statements: readonly unknown[];
  readonly migrationTimes: readonly unknown[];
  readonly named: ReadonlyMap<unknown, Tree>;
  /** Trees that have lost their name, or the branch that they hung from. */
  readonly strays: readonly Tree[];
}

function rowsOf({ pages }: Tree): Row[] {
  return pages.flatMap((page) => page.rows()).filter((row) => row !== undefined);
}

/** Enough rows to know a table by. */
export function sampleOf(tree: Tree): Row[] {
  const leaves = tree.pages.filter(({ children }) => children.length === 0);
  return rowsOf({ ...tree, pages: leaves.slice(-1) });
}

function treeAt({ tablePages }: Pages, root: number): Tree {
  // A set visits what is added while it is walked, and a page that points back only once.
  const numbers = new Set([root]);
  for (const number of numbers) tablePages.get(number)?.children.forEach((n) => numbers.add(n));
  const pages = [...numbers].flatMap((number) => tablePages.get(number) ?? []);
  return { pages, isWhole: pages.length === numbers.size };
}

/** Every tree that is in use. Without the list of free pages, it could be one that was deleted. */
function liveTrees(file: Pages): Tree[] {
  const { tablePages, free } = file;
  if (!free) return [treeAt(file, SCHEMA_ROOT)];
  const live = [...tablePages].filter(([number]) => !free.has(number));
  const children = new Set(live.flatMap(([, page]) => page.children));
  return live.filter(([number]) => !children.has(number)).map(([root]) => treeAt(file, root));
}

function isOfSchema({ values }: Row): boolean {
  return values.length === 5 && SCHEMA_KINDS.includes(values[0]);
}

/** drizzle's log has no id, no hash, and the time at which each migration was written. */
function isOfLog({ values: [id, hash, when] }: Row): boolean {
  return id === null && hash === '' && typeof when === 'number';
}

export function forestOf(file: Pages): Forest {
  const trees = liveTrees(file);
  const schemaTrees = trees.filter((tree) => sampleOf(tree).some(isOfSchema));
  const schema = schemaTrees.flatMap(rowsOf).map(({ values }) => values);
  const named = new Map(
    schema
      .filter(([kind]) => kind === 'table')
      .map(([, name, , root]) => [name, treeAt(file, Number(root))]),
  );
  const logTrees = trees.filter((tree) => sampleOf(tree).some(isOfLog));
  const known = new Set(
    [...schemaTrees, ...logTrees, ...named.values()].flatMap(({ pages }) => pages),
  );
  return {
    statements: schema.map((values) => values[4]),
    migrationTimes: logTrees.flatMap(rowsOf).map(({ values }) => values[2]),
    named,
    strays: trees.filter(({ pages }) => !pages.some((page) => known.has(page))),
  };
}
