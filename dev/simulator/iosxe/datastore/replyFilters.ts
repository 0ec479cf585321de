import { isJsonObject, stripModulePrefix, type Json, type JsonObject } from './json';
import { getModuleName } from './resourcePath';
import { createInvalidValueError } from './RestconfError';

/** An empty selection selects the whole node. */
type FieldSelection = Map<string, FieldSelection>;

/** Parses the `fields` query parameter: `a;b(c;d);e/f`. */
export function parseFields(expression: string): FieldSelection {
  const root: FieldSelection = new Map();
  const openGroups = [root];
  let selection: FieldSelection | undefined = root;
  for (const token of expression.match(/[();]|[^();/]+/g) ?? []) {
    if (!selection) break;
    if (token === '(') {
      openGroups.push(selection);
    } else if (token === ')' || token === ';') {
      if (token === ')') openGroups.pop();
      selection = openGroups.at(-1);
    } else {
      if (!selection.has(token)) selection.set(token, new Map());
      selection = selection.get(token);
    }
  }
  if (openGroups.length !== 1 || root.size === 0)
    throw createInvalidValueError(`invalid fields: ${expression}`);
  return root;
}

/** Like a switch, omits list keys that were not requested and augmented nodes requested without a prefix. */
export function selectFields(value: Json, selection: FieldSelection, moduleName: string): Json {
  if (selection.size === 0) return value;
  if (Array.isArray(value)) return value.map((entry) => selectFields(entry, selection, moduleName));
  if (!isJsonObject(value)) return undefined;

  const members: JsonObject = {};
  for (const [name, member] of Object.entries(value)) {
    const memberModuleName = getModuleName(name, moduleName);
    const memberSelection =
      selection.get(name) ?? selection.get(`${memberModuleName}:${stripModulePrefix(name)}`);
    if (memberSelection) members[name] = selectFields(member, memberSelection, memberModuleName);
  }
  return Object.values(members).some((member) => member !== undefined) ? members : undefined;
}

/** A JSON.stringify replacer. A switch sends no member for a list without entries. */
export function omitEmptyLists(_name: string, value: Json): Json {
  if (!Array.isArray(value)) return value;
  const entries = value.filter((entry) => entry !== undefined);
  return entries.length > 0 ? entries : undefined;
}
