const DIGIT_COUNT = 10;

/** Pads every number, so that plain string comparison puts Eth1/2 before Eth1/10. */
export function createNaturalSortKey(text: string): string {
  return text.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(DIGIT_COUNT, '0'));
}

/**
 * Returns a stably sorted copy. Each key carries its item's index, so that the engine sorts plain strings:
 * without a JIT a comparator is slower, and Intl.Collator far slower.
 */
export function sortByKey<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return items
    .map((item, index) => `${getKey(item)}\0${String(index).padStart(DIGIT_COUNT, '0')}`)
    .sort()
    .map((indexedKey) => items[Number(indexedKey.slice(-DIGIT_COUNT))] as Item);
}

export function sortNaturally<Item>(
  items: readonly Item[],
  getText: (item: Item) => string = String,
): Item[] {
  return sortByKey(items, (item) => createNaturalSortKey(getText(item)));
}
