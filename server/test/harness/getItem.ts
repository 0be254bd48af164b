/** Returns the item at `index`, which wraps around. */
export function getItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`no item at index=${index} of length=${items.length}`);
  return item;
}
