const KEY = 'pakka/sign-in';

// sessionStorage, so that closing the tab on a shared computer signs out.
export const tokenVault = {
  read: async () => JSON.parse(sessionStorage.getItem(KEY)),
  write: async (signIn) => sessionStorage.setItem(KEY, JSON.stringify(signIn)),
  clear: async () => sessionStorage.removeItem(KEY),
};
