export const createMovableClock = () => {
  let offset = 0;

  return {
    now: () => new Date(Date.now() + offset),
    move: (ms) => {
      offset += ms;
    },
  };
};
