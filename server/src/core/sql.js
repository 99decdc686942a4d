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
