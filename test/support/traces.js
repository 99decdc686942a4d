import { readdir } from 'node:fs/promises';
import { raw, sql } from '../../server/src/core/sql.js';

export const MEDIA_STORE = 'the media store';

/** Every row of every table in every schema as text, by table, and the media store's file names. */
export const dumpEverything = async ({ db, mediaDir }) => {
  const tables = await db.rows(sql`
    select format('%I.%I', schemaname, tablename)::regclass::text as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const dump = { [MEDIA_STORE]: await readdir(mediaDir, { recursive: true }) };
  for (const { name } of tables) {
    const rows = await db.rows(sql`select to_json(whole)::text as line from ${raw(name)} whole`);
    dump[name] = rows.map(({ line }) => line);
  }
  return dump;
};

// Case and punctuation aside, so that "+91 98765-43210" is found. Binary columns are dumped as hex.
const bare = (text) => text.toLowerCase().replace(/[\s()_-]/g, '');
const formsOf = (trace) => [bare(trace), Buffer.from(trace).toString('hex')];

/** The lines of a dump that hold any of `traces`, by table. Tables with none are left out. */
export const findTraces = (dump, traces) => {
  const forms = traces.flatMap(formsOf);
  const holdsOne = (line) => forms.some((form) => line.includes(form));
  return Object.fromEntries(
    Object.entries(dump)
      .map(([table, lines]) => [table, lines.filter((line) => holdsOne(bare(line)))])
      .filter(([, lines]) => lines.length > 0),
  );
};
