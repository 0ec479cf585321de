import { sortNaturally } from '../../../../src/lib/model/naturalSort';
import { findMemberName, isJsonObject, type Json, type JsonObject } from './json';
import { createMalformedError } from './RestconfError';
import { findChildSchema, type SchemaCursor } from './schema';

export function getChildSchema(parent: SchemaCursor, name: string): SchemaCursor {
  const child = findChildSchema(parent, name);
  if (!child) throw createMalformedError(`unknown element: ${name} in /${parent.name}`);
  return child;
}

/** Identifies an entry of a list or leaf-list. */
export function getKeyValues({ node }: SchemaCursor, entry: Json): string[] {
  return node.keys && isJsonObject(entry) ? node.keys.map((key) => String(entry[key])) : [String(entry)];
}

/** Returns the names under which `object` holds members of `choiceCase`. */
function findCaseMembers(object: JsonObject, choiceCase: string | string[]): string[] {
  return [choiceCase].flat().flatMap((name) => findMemberName(object, name) ?? []);
}

function parseMembers(schema: SchemaCursor, object: JsonObject): JsonObject {
  const members: JsonObject = {};
  for (const [name, value] of Object.entries(object)) {
    if (value === undefined) continue;
    const child = getChildSchema(schema, name);
    members[child.name] = parseValue(child, value);
  }
  for (const cases of schema.node.choices) {
    const selectedCases = cases.filter((choiceCase) => findCaseMembers(members, choiceCase).length > 0);
    if (selectedCases.length > 1) {
      throw createMalformedError(`cases of one choice: ${selectedCases.join(' and ')} in /${schema.name}`);
    }
  }
  return members;
}

function parseEntry(schema: SchemaCursor, keys: string[], value: Json): JsonObject {
  const entry = isJsonObject(value) ? parseMembers(schema, value) : {};
  const memberNames = Object.keys(entry);
  // A switch reports a key that is not in its leading position as missing.
  const missingKey = keys.find((key, index) => memberNames[index] !== key);
  if (missingKey) throw createMalformedError(`missing element: ${missingKey} in /${schema.name}`);
  return entry;
}

/** Checks the structure of a written value and returns a copy with canonical member names. */
export function parseValue(schema: SchemaCursor, value: Json): Json {
  const { keys } = schema.node;
  if (keys) return (Array.isArray(value) ? value : [value]).map((entry) => parseEntry(schema, keys, entry));
  if (isJsonObject(value)) return parseMembers(schema, value);
  if (Array.isArray(value) && value.some(isJsonObject)) {
    throw createMalformedError(`unknown element: list ${schema.name}`);
  }
  if (value === null || Object.keys(schema.node.children).length > 0) {
    throw createMalformedError(`invalid value for: ${schema.name}`);
  }
  return value;
}

function mergeValue(schema: SchemaCursor, currentValue: Json, value: Json): Json {
  if (isJsonObject(value)) return mergeMembers(schema, isJsonObject(currentValue) ? currentValue : {}, value);
  if (!Array.isArray(value)) return value;

  const currentEntries = Array.isArray(currentValue) ? currentValue : [];
  const entries = new Map(
    currentEntries.map((entry) => [JSON.stringify(getKeyValues(schema, entry)), entry]),
  );
  for (const entry of value) {
    const key = JSON.stringify(getKeyValues(schema, entry));
    entries.set(key, mergeValue(schema, entries.get(key), entry));
  }
  return [...entries.values()];
}

/** Merges parsed `members` into `target`, which it mutates and returns. */
export function mergeMembers(schema: SchemaCursor, target: JsonObject, members: JsonObject): JsonObject {
  for (const cases of schema.node.choices) {
    const otherCases = cases.filter((choiceCase) => findCaseMembers(members, choiceCase).length === 0);
    if (otherCases.length === cases.length) continue;
    for (const name of findCaseMembers(target, otherCases.flat())) delete target[name];
  }
  for (const [name, value] of Object.entries(members)) {
    target[name] = mergeValue(getChildSchema(schema, name), target[name], value);
  }
  return target;
}

/** Returns a copy in canonical order, without empty lists and empty non-presence containers. */
export function normalizeValue(schema: SchemaCursor, value: Json): Json {
  const { keys = [], isPresence, isUserOrdered } = schema.node;
  if (Array.isArray(value)) {
    if (value.length === 0) return undefined;
    const entries = value.map((entry) => normalizeValue(schema, entry));
    return isUserOrdered ? entries : sortNaturally(entries, (entry) => getKeyValues(schema, entry).join(' '));
  }
  if (!isJsonObject(value)) return value;

  const members: JsonObject = {};
  for (const name of new Set([...keys, ...Object.keys(value).sort()])) {
    if (value[name] === undefined) continue;
    const member = normalizeValue(getChildSchema(schema, name), value[name]);
    if (member !== undefined) members[name] = member;
  }
  return isPresence || Object.keys(members).length > 0 ? members : undefined;
}
