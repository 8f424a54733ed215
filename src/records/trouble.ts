/** Why the records cannot be used. */
export type Trouble = 'damaged' | 'newer' | 'unavailable';

export class NewerDatabaseError extends Error {}

const DAMAGE = /malformed|not a database/i;

export function troubleOf(error: unknown): Trouble {
  if (error instanceof NewerDatabaseError) return 'newer';
  if (!(error instanceof Error)) return 'unavailable';
  // drizzle wraps SQLite's error in one that quotes the query and its values.
  if (error.cause) return troubleOf(error.cause);
  return DAMAGE.test(error.message) ? 'damaged' : 'unavailable';
}
