import type { Database } from '../database/connection';

const statementsByDatabase = new WeakMap<Database, Map<string, unknown>>();

/**
 * Builds and prepares a statement once for each `db` and `key`, which roughly halves the cost of a
 * read. `key` must determine the SQL that `build` returns, with every value as a placeholder.
 */
export function prepareOnce<Statement>(
  db: Database,
  key: string,
  build: () => { prepare: (name: string) => Statement },
): Statement {
  const statements = statementsByDatabase.get(db) ?? new Map<string, unknown>();
  statementsByDatabase.set(db, statements);
  // PostgreSQL truncates a statement's name to 63 bytes, so `key` cannot serve as one.
  if (!statements.has(key)) statements.set(key, build().prepare(`catalogue_${statements.size}`));
  return statements.get(key) as Statement;
}
