import sql, { empty, join, raw } from 'sql-template-tag';

export { empty, join, raw, sql };

/** The column for a field. Names come from our own code, never from a request. */
export const column = (field) => raw(field.replace(/[A-Z]/g, (capital) => `_${capital}`));

const givenFields = (row) => Object.entries(row).filter(([, value]) => value !== undefined);

/** `(a, b) values ($1, $2)`, for an insert. */
export const values = (row) => {
  const fields = givenFields(row);
  return sql`(${join(fields.map(([name]) => column(name)))})
    values (${join(fields.map(([, value]) => value))})`;
};

/** `a = $1, b = $2`, for an update. Undefined fields are left alone. */
export const assignments = (changes) =>
  join(givenFields(changes).map(([name, value]) => sql`${column(name)} = ${value}`));

/** The conditions that are given, joined by `and`. */
export const allOf = (...conditions) => {
  const given = conditions.filter(Boolean);
  return given.length > 0 ? join(given, ' and ') : sql`true`;
};

/**
 * For a long statement on a busy path. `compose(given, shape, filter)` runs once for each shape, text
 * of the `filter` and set of names in `given`, and is handed placeholders in place of the values.
 */
export const composedOnce = (compose) => {
  const texts = new Map();
  return (given, shape = {}, filter = empty) => {
    const names = Object.keys(given);
    const key = `${Object.values(shape)};${names};${filter.strings}`;
    if (!texts.has(key)) {
      const slots = names.map((name, at) => [name, raw(`$${filter.values.length + at + 1}`)]);
      texts.set(key, compose(Object.fromEntries(slots), shape, raw(filter.text)).text);
    }
    return { text: texts.get(key), values: [...filter.values, ...Object.values(given)] };
  };
};
