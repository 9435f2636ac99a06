// foliate-js calls `Object.groupBy` and `Map.groupBy`, which WebKit lacks before iOS 17.4.

function groupIntoMap<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

function groupIntoObject<Item>(items: Iterable<Item>, getKey: (item: Item) => string) {
  return Object.fromEntries(groupIntoMap(items, getKey));
}

export function installGroupByPolyfill(): void {
  if (!Object.hasOwn(Map, 'groupBy')) Object.assign(Map, { groupBy: groupIntoMap });
  if (!Object.hasOwn(Object, 'groupBy')) Object.assign(Object, { groupBy: groupIntoObject });
}
