// The owner is whoever a record belongs to. The stranger is signed in, unverified and unrelated.

export const forUsers = (status) => ({
  nobody: 401,
  suspended: 403,
  stranger: status,
  moderator: status,
  owner: status,
});

/** A suspended person can still see why, take their data and leave. */
export const forAccounts = (status) => ({ ...forUsers(status), suspended: status });

export const forAnyone = (status) => ({ ...forAccounts(status), nobody: status });

/** Others may know that the record exists. */
export const forOwner = (status) => ({ ...forUsers(403), owner: status });

/** Others are not even told that the record exists. */
export const privateToOwner = (status) => ({ ...forUsers(404), owner: status });

export const notForOwner = (status) => ({ ...forUsers(status), owner: 403 });

export const forModerators = (status) => ({ ...forUsers(403), moderator: status });

/** A request whose path has the id of what `make(world)` gives. */
export const on = (make, body) => async (world) => ({
  params: { id: (await make(world)).id },
  body,
});
