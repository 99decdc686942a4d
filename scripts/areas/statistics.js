export const groupBy = (items, groupOf) => {
  const groups = new Map();
  for (const item of items) {
    const group = groupOf(item);
    if (!groups.has(group)) groups.set(group, []);
    groups.get(group).push(item);
  }
  return groups;
};

export const median = (numbers) => numbers.toSorted((a, b) => a - b)[numbers.length >> 1];

/** Unlike a mean, it is not moved by a few wild points. */
export const middleOf = (points) => ({
  lat: median(points.map(({ lat }) => lat)),
  lon: median(points.map(({ lon }) => lon)),
});

export const shareOf = (items, test) => items.filter(test).length / items.length;
