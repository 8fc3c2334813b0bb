export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((total, item) => total + valueOf(item), 0);
}

/** `Map.groupBy`, which neither Hermes nor Node 20 has. */
export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns a lookup by key that groups each array once and caches the groups. The arrays must be immutable. */
export function createGroupLookup<Item>(
  getKey: (item: Item) => string | null,
): (items: readonly Item[], key: string) => Item[] {
  const groupsByArray = new WeakMap<readonly Item[], Map<string | null, Item[]>>();
  return (items, key) => {
    const groups = groupsByArray.get(items) ?? groupBy(items, getKey);
    groupsByArray.set(items, groups);
    return groups.get(key) ?? [];
  };
}

export function chunksOf<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
