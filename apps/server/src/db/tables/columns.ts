// One set of types serves SQLite and PostgreSQL, so columns are only text and integers.
export type Flag = 0 | 1;
export type Json = string;
/** UTC, as `Date.toISOString` writes it. */
export type Time = string;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}
