import { sql } from '../core/sql.js';
import { soughtWords } from './words.js';

/** A search's filters as conditions on items `r`. */
export const conditionsFor = ({ q, category, condition, priceMin, priceMax }) => [
  category && sql`r.category = ${category}`,
  condition && sql`r.condition = ${condition}`,
  priceMin != null && sql`r.price >= ${priceMin}`,
  priceMax != null && sql`r.price <= ${priceMax}`,
  ...(q ? soughtWords(q) : []).map((anyOf) => sql`r.words && ${anyOf}`),
];
