export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns the first item with the greatest value, or undefined if `items` is empty. */
export function findMaxBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  return items.reduce<Item | undefined>(
    (best, item) => (best === undefined || getValue(item) > getValue(best) ? item : best),
    undefined,
  );
}

export function updateById<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
  update: (item: Item) => Item,
): Item[] {
  return items.map((item) => (item.id === id ? update(item) : item));
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}

/** Removes `item` if present, and appends it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Splits `items` into runs. A new run begins at each item for which `isStart` is true. */
export function splitBefore<Item>(
  items: readonly Item[],
  isStart: (item: Item, index: number) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  items.forEach((item, index) => {
    if (index === 0 || isStart(item, index)) runs.push([]);
    runs.at(-1)?.push(item);
  });
  return runs;
}
