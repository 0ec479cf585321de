/** An undefined member is absent, as it is once serialised. */
export type Json = string | number | boolean | null | undefined | Json[] | JsonObject;
export interface JsonObject {
  [name: string]: Json;
}

export function isJsonObject(value: Json): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function cloneObject(object: JsonObject): JsonObject {
  return JSON.parse(JSON.stringify(object)) as JsonObject;
}

/** Encodes a YANG leaf of type `empty`. */
export function encodeEmptyLeaf(isSet: boolean | undefined): Json {
  return isSet ? [null] : undefined;
}

export function stripModulePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** A switch accepts a name without its module prefix. */
export function findMemberName(object: object, name: string): string | undefined {
  if (Object.hasOwn(object, name)) return name;
  const suffix = `:${name}`;
  return Object.keys(object).find((memberName) => memberName.endsWith(suffix));
}

/** `path` is member names joined by `/`. Module prefixes are optional. */
export function getNode(root: Json, path: string): Json {
  let node = root;
  for (const name of path.split('/')) {
    if (!isJsonObject(node)) return undefined;
    const memberName = findMemberName(node, name);
    node = memberName === undefined ? undefined : node[memberName];
  }
  return node;
}

export function hasNode(root: Json, path: string): boolean {
  return getNode(root, path) !== undefined;
}

export function getObject(root: Json, path: string): JsonObject | undefined {
  const node = getNode(root, path);
  return isJsonObject(node) ? node : undefined;
}

/** Returns no entries for an absent list. */
export function getEntries(root: Json, path: string): JsonObject[] {
  const node = getNode(root, path);
  return Array.isArray(node) ? node.filter(isJsonObject) : [];
}

/** Also reads a number, because many leaves are a union of both. */
export function getText(root: Json, path: string): string | undefined {
  const node = getNode(root, path);
  return typeof node === 'string' || typeof node === 'number' ? String(node) : undefined;
}

export function getNumber(root: Json, path: string): number | undefined {
  const value = Number(getText(root, path));
  return Number.isNaN(value) ? undefined : value;
}
