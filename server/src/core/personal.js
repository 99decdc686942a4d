// For writing a topic's personal.js. privacy/service.js says what that file hands in.

/** A step that runs the statements of `statementsFor(person)` in order. */
export const statements = (statementsFor) => async (tx, person) => {
  for (const statement of statementsFor(person)) await tx.rows(statement);
};

/** An export with the rows of each query of `queriesFor(person)`, under the same name. */
export const lists = (queriesFor) => async (tx, person) => {
  const exported = {};
  for (const [name, query] of Object.entries(queriesFor(person))) {
    exported[name] = await tx.rows(query);
  }
  return exported;
};
