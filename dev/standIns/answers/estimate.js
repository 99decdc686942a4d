const USUAL_RENTS = {
  '1RK': 8000,
  '1BHK': 14_000,
  '2BHK': 22_000,
  '3BHK+': 35_000,
  flat: 20_000,
  house: 38_000,
  PG: 7500,
  room: 9000,
};

export const estimate = ({ type }) => {
  const median = USUAL_RENTS[type];
  return { low: median * 0.75, median, high: median * 1.25 };
};
