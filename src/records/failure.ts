/** Why the records cannot be used. */
export type StorageFailure = 'damaged' | 'newer' | 'unavailable';

export class NewerDatabaseError extends Error {}
export class DamagedDatabaseError extends Error {}

const DAMAGED_PAGE = /disk image is malformed/;
const DAMAGED_HEADER = /not a database|unsupported file format|readonly database/;
const DAMAGED_SCHEMA = /malformed database schema|no such (table|column)|has no column named/;
const NO_ROOM = /disk is full|disk I\/O error|unable to open database/;

/** drizzle wraps SQLite's error in one that quotes the query and its values. */
function firstMessage(error: unknown): string {
  return error instanceof Error && error.cause ? firstMessage(error.cause) : String(error);
}

export function failureOf(error: unknown): StorageFailure {
  if (error instanceof NewerDatabaseError) return 'newer';
  const isDamaged =
    error instanceof DamagedDatabaseError ||
    [DAMAGED_PAGE, DAMAGED_HEADER, DAMAGED_SCHEMA].some((sign) => sign.test(firstMessage(error)));
  return isDamaged ? 'damaged' : 'unavailable';
}

/** A write was for a learner or a session that has since been deleted. */
export function isOrphaned(error: unknown): boolean {
  return firstMessage(error).includes('FOREIGN KEY constraint failed');
}

export function isOutOfRoom(error: unknown): boolean {
  return NO_ROOM.test(firstMessage(error));
}
