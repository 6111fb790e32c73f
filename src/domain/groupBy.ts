/** Groups keep the order of their first item. Hermes has no `Map.groupBy`. */
export function groupBy<Item>(items: Item[], getKey: (item: Item) => string): [string, Item[]][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return [...groups];
}
