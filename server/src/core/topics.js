/** Runs what each topic handed in for one kind of change, such as `handedIn.onBlock`, inside `tx`. */
export const tellTopics = async (followers, tx, change) => {
  for (const follow of Object.values(followers)) await follow(tx, change);
};
