import type { Database } from '../src/database/connection';

/** The tables, in any schema, with a row whose text contains one of `texts`. */
export async function findTablesContaining(
  { $client: pool }: Database,
  texts: string[],
): Promise<string[]> {
  const { rows: tables } = await pool.query<{ name: string }>(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const matches: string[] = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${name} AS candidate WHERE candidate::text LIKE ANY ($1) LIMIT 1`,
      [texts.map((text) => `%${text}%`)],
    );
    if (rowCount === 1) matches.push(name);
  }
  return matches;
}
