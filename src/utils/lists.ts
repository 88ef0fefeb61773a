export const groupBy = <Item, Key>(
  items: Item[],
  keyOf: (item: Item) => Key,
) => {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

/** A sorted copy, the least key first. Each key is worked out once. */
export const sortBy = <Item>(
  items: Item[],
  keyOf: (item: Item) => string | number,
) =>
  items
    .map(item => ({ item, key: keyOf(item) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);
