const DIGIT_COUNT = 10;

/** Pads every number, so that plain string comparison puts Eth1/2 before Eth1/10. */
export function createNaturalSortKey(text: string): string {
  return text.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(DIGIT_COUNT, '0'));
}

/** Returns a sorted copy. Keys are computed once per item; Intl.Collator is far slower on Hermes. */
export function sortByKey<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) => (left.key < right.key ? -1 : left.key > right.key ? 1 : 0))
    .map(({ item }) => item);
}

export function sortNaturally<Item>(
  items: readonly Item[],
  getText: (item: Item) => string = String,
): Item[] {
  return sortByKey(items, (item) => createNaturalSortKey(getText(item)));
}
