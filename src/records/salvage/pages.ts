// Reads a database file page by page, as https://sqlite.org/fileformat.html lays it out. SQLite
// gives up on all that lies beneath a bad page, and expo-sqlite is built without its recovery tool.
import type { StoredFile } from '../stored-files';
import { readValues, readVarint, viewOf, type Value } from './row-format';

const FILE_HEADER_BYTES = 100;
const FREE_COUNT_AT = 36;
const [BRANCH, LEAF] = [5, 13];

export interface Row {
  readonly rowid: number;
  readonly values: readonly Value[];
}

/** A page of a table: a branch has children, and a leaf has rows. */
export interface TablePage {
  readonly children: readonly number[];
  /** A row that cannot be read is undefined. */
  rows(): (Row | undefined)[];
}

export interface Pages {
  /** By number, from 1. A damaged page is left out, as are those of indexes. */
  readonly tablePages: ReadonlyMap<number, TablePage>;
  /** The pages whose rows were deleted. Unset if the list of them is itself damaged. */
  readonly free?: ReadonlySet<number>;
}

/** Each is read when it is needed, and not kept. */
type RawPages = readonly (() => Uint8Array)[];

const isBlank = (page: Uint8Array): boolean => !page.some(Boolean);

function unlessDamaged<T>(read: () => T): T | undefined {
  try {
    return read();
  } catch (error) {
    if (error instanceof RangeError) return undefined;
    throw error;
  }
}

/** How much of a row stays on its own page. The rest goes to a chain of overflow pages. */
function localBytes(rowBytes: number, pageBytes: number): number {
  const most = pageBytes - 35;
  if (rowBytes <= most) return rowBytes;
  const least = Math.floor(((pageBytes - 12) * 32) / 255) - 23;
  const remainder = least + ((rowBytes - least) % (pageBytes - 4));
  return remainder <= most ? remainder : least;
}

function readRow(pages: RawPages, page: Uint8Array, cell: number): Row {
  const view = viewOf(page);
  const [size, rowidAt] = readVarint(view, cell);
  const [rowid, start] = readVarint(view, rowidAt);
  if (size > pages.length * page.length) throw new RangeError('The row is larger than its file');
  const record = new Uint8Array(size);
  let filled = localBytes(size, page.length);
  record.set(page.subarray(start, start + filled));
  let next = filled < size ? view.getUint32(start + filled) : 0;
  while (filled < size) {
    const overflow = pages[next - 1]?.();
    if (!overflow || isBlank(overflow)) throw new RangeError('A part of the row is lost');
    const part = overflow.subarray(4, 4 + size - filled);
    record.set(part, filled);
    filled += part.length;
    next = viewOf(overflow).getUint32(0);
  }
  if (next !== 0) throw new RangeError('The row goes on past its end');
  return { rowid, values: readValues(record) };
}

/** Where a page's entries begin. The list of them follows its header. */
function cellsOf(page: Uint8Array, start: number): number[] {
  const view = viewOf(page);
  const list = start + (page[start] === BRANCH ? 12 : 8);
  return Array.from({ length: view.getUint16(start + 3) }, (_, at) =>
    view.getUint16(list + 2 * at),
  );
}

function readRows(pages: RawPages, leaf: Uint8Array, start: number): (Row | undefined)[] {
  const cells = unlessDamaged(() => cellsOf(leaf, start));
  return cells?.map((cell) => unlessDamaged(() => readRow(pages, leaf, cell))) ?? [undefined];
}

function readChildren(page: Uint8Array, start: number): number[] | undefined {
  if (page[start] === LEAF) return [];
  if (page[start] !== BRANCH) return undefined;
  return unlessDamaged(() =>
    [...cellsOf(page, start), start + 8].map((at) => viewOf(page).getUint32(at)),
  );
}

/** The free pages that this one lists, if it is such a list. */
function readFreeList(pages: RawPages, page: Uint8Array): number[] | undefined {
  const view = viewOf(page);
  const length = view.getUint32(4);
  if (view.getUint32(0) > pages.length || length > page.length / 4 - 2) return undefined;
  if (isBlank(page)) return undefined;
  return Array.from({ length }, (_, index) => view.getUint32(8 + 4 * index));
}

/** The lists are known by their looks, since the header that points to them may be lost. */
function freePages(pages: RawPages): Set<number> | undefined {
  const free = new Set(
    pages.flatMap((read, index) => readFreeList(pages, read())?.concat(index + 1) ?? []),
  );
  const counted = pages[0] ? viewOf(pages[0]()).getUint32(FREE_COUNT_AT) : 0;
  // The last list may be empty, and so blank. A count beyond the file's size is itself damaged.
  return free.size + 1 < counted && counted < pages.length ? undefined : free;
}

export function readPages(file: StoredFile, pageBytes: number): Pages {
  const pages = Array.from(
    { length: Math.floor(file.length / pageBytes) },
    (_, index) => () => file.subarray(index * pageBytes, (index + 1) * pageBytes),
  );
  const tablePages = new Map<number, TablePage>();
  pages.forEach((read, index) => {
    const start = index === 0 ? FILE_HEADER_BYTES : 0;
    const children = readChildren(read(), start);
    if (children)
      tablePages.set(index + 1, { children, rows: () => readRows(pages, read(), start) });
  });
  return { tablePages, free: freePages(pages) };
}
