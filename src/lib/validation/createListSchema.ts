import { sortNaturally } from '../model/naturalSort';
import { createParsedSchema } from './fieldSchemas';

/** Items separated by commas or spaces, returned once each in natural order. An empty field gives no items. */
export function createListSchema(parseItem: (text: string) => string | null, message: string) {
  return createParsedSchema((text) => {
    const items = text
      .split(/[\s,;]+/)
      .filter(Boolean)
      .map(parseItem);
    return items.every((item) => item !== null) ? sortNaturally([...new Set(items)]) : null;
  }, message);
}
