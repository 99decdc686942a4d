import { allOf, sql } from '../core/sql.js';

/** A search's filters, but for its words, as conditions on items `r`. */
export const conditionsFor = ({ category, condition, priceMin, priceMax }) => [
  category && sql`r.category = ${category}`,
  condition && sql`r.condition = ${condition}`,
  priceMin != null && sql`r.price >= ${priceMin}`,
  priceMax != null && sql`r.price <= ${priceMax}`,
];

/** Answered from the ordered indexes alone. */
export const isEachGood = (goods) =>
  allOf(...goods.map((good) => sql`r.goods & ${String(1n << BigInt(good))} <> 0`));

// The three `hasWords` mean the same, and each leaves PostgreSQL one way to find the items.

export const hasWordsUnindexed = (words) =>
  allOf(...words.map((anyOf) => sql`arrayoverlap(r.words, ${anyOf}::text[])`));

const isAmongAllWith = (conditions) =>
  sql`r.ctid = any(array(select ctid from items r where is_shown and ${allOf(...conditions)}))`;

export const hasWords = (words) =>
  isAmongAllWith(words.map((anyOf) => sql`r.words && (select ${anyOf}::text[])`));

export const hasWordsInCells = (words, cells) =>
  isAmongAllWith(
    words.map(
      (anyOf) =>
        sql`words_in_cells(r.words, array[r.cell]) && (select words_in_cells(${anyOf}, ${cells}))`,
    ),
  );

/** The share of the country's newest items that have the words. */
export const shareWithWords = async (db, words) => {
  const { share } = await db.row(sql`
    select avg((${hasWordsUnindexed(words)})::integer)::float8 as share
    from (select words from items where is_shown order by created_at desc, id desc limit 200) r`);
  return share;
};
