/** For the screens that come before the navigator, which otherwise looks after the address. */
export const addressBar = {
  isAt: (path) => location.pathname === path,
  clear: () => history.replaceState(null, '', '/'),
};
