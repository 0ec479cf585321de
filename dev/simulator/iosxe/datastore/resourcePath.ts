import { isJsonObject, type Json } from './json';
import { createMalformedError } from './RestconfError';

export interface PathSegment {
  name: string;
  /** Present when the segment selects one entry of a list or leaf-list. */
  keyValues?: string[];
}

export function decodeUriText(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    throw createMalformedError(`invalid percent-encoding: ${text}`);
  }
}

/** Parses the part of a URL between `/restconf/data/` and the query. */
export function parseResourcePath(path: string): PathSegment[] {
  return path
    .split('/')
    .filter(Boolean)
    .map((segment) => {
      const [name = '', keyText] = segment.split(/=(.*)/);
      return { name: decodeUriText(name), keyValues: keyText?.split(',').map(decodeUriText) };
    });
}

/** A node belongs to its parent's module unless its name has a prefix. */
export function getModuleName(name: string, parentModuleName: string): string {
  return name.includes(':') ? name.slice(0, name.indexOf(':')) : parentModuleName;
}

/** Relies on keys being the first members of every list entry, in schema order. */
export function findEntry(list: Json, keyValues: string[]): Json {
  if (!Array.isArray(list)) return undefined;
  return list.find((entry) => {
    const values = isJsonObject(entry) ? Object.values(entry) : [entry];
    return keyValues.every((keyValue, index) => String(values[index]) === keyValue);
  });
}
