import { getChildSchema, getKeyValues, mergeMembers, normalizeValue, parseValue } from './configTree';
import { cloneObject, getObject, isJsonObject, type Json, type JsonObject } from './json';
import { findEntry, type PathSegment } from './resourcePath';
import {
  createInvalidValueError,
  createMalformedError,
  createNotFoundError,
  RestconfError,
} from './RestconfError';
import { findChildSchema, NATIVE_ROOT, type SchemaCursor } from './schema';

export interface DatastoreEdit {
  method: string;
  segments: PathSegment[];
  body: Json;
}

/** The location that a path names, whether or not it holds data. */
interface Target {
  parent: JsonObject;
  parentSchema: SchemaCursor;
  schema: SchemaCursor;
  keyValues?: string[];
}

function createTarget(
  parent: JsonObject,
  parentSchema: SchemaCursor,
  { name, keyValues }: PathSegment,
): Target {
  const schema = findChildSchema(parentSchema, name);
  if (!schema) throw createNotFoundError();
  if (keyValues && keyValues.length !== (schema.node.keys?.length ?? 1)) throw createNotFoundError();
  return { parent, parentSchema, schema, keyValues };
}

function getTargetValue({ parent, schema, keyValues }: Target): Json {
  return keyValues ? findEntry(parent[schema.name], keyValues) : parent[schema.name];
}

function mergeIntoTarget({ parent, parentSchema, schema }: Target, value: Json): void {
  mergeMembers(parentSchema, parent, { [schema.name]: value });
}

/** A list entry must exist to have children. A container need not; a write creates it. */
function findChildTarget(target: Target, segment: PathSegment, isWrite: boolean): Target {
  const isAbsentContainer = !target.schema.node.keys && getTargetValue(target) === undefined;
  if (isAbsentContainer && isWrite) mergeIntoTarget(target, {});
  const value = isAbsentContainer && !isWrite ? {} : getTargetValue(target);
  if (!isJsonObject(value)) throw createNotFoundError();
  return createTarget(value, target.schema, segment);
}

function findTarget(
  rootSchema: SchemaCursor,
  root: JsonObject,
  segments: PathSegment[],
  isWrite: boolean,
): Target {
  const nativeTarget = createTarget(root, rootSchema, { name: NATIVE_ROOT });
  return segments
    .slice(1)
    .reduce((target, segment) => findChildTarget(target, segment, isWrite), nativeTarget);
}

function getOnlyMember(body: Json): [name: string, value: Json] {
  const [member, ...otherMembers] = isJsonObject(body) ? Object.entries(body) : [];
  if (!member || otherMembers.length > 0) throw createMalformedError('the body must have exactly one member');
  return member;
}

function parseTargetValue({ parentSchema, schema, keyValues }: Target, body: Json): Json {
  const [name, bodyValue] = getOnlyMember(body);
  if (findChildSchema(parentSchema, name)?.name !== schema.name) {
    throw createMalformedError(`unknown element: ${name} in /${schema.name}`);
  }
  const value = parseValue(schema, bodyValue);
  if (
    keyValues &&
    !(Array.isArray(value) && value.length === 1 && findEntry(value, keyValues) !== undefined)
  ) {
    throw createMalformedError(`mismatched keypaths: /${schema.name}=${keyValues.join(',')}`);
  }
  return value;
}

function deleteTarget(target: Target): void {
  const { parent, schema, keyValues } = target;
  const value = getTargetValue(target);
  const list = parent[schema.name];
  if (keyValues && Array.isArray(list)) parent[schema.name] = list.filter((entry) => entry !== value);
  else delete parent[schema.name];
}

function replaceTarget(target: Target, value: Json): void {
  const currentValue = getTargetValue(target);
  const list = target.parent[target.schema.name];
  if (target.keyValues && currentValue !== undefined && Array.isArray(list) && Array.isArray(value)) {
    // An entry of a user-ordered list keeps its index.
    list.splice(list.indexOf(currentValue), 1, ...value);
    return;
  }
  deleteTarget(target);
  mergeIntoTarget(target, value);
}

function createChild(target: Target, body: Json): void {
  const [name] = getOnlyMember(body);
  const child = findChildTarget(target, { name: getChildSchema(target.schema, name).name }, true);
  const value = parseTargetValue(child, body);
  const currentValue = getTargetValue(child);
  const isExisting = Array.isArray(value)
    ? value.some((entry) => findEntry(currentValue, getKeyValues(child.schema, entry)) !== undefined)
    : currentValue !== undefined;
  if (isExisting) throw new RestconfError(409, 'data-exists', `object already exists: /${child.schema.name}`);
  mergeIntoTarget(child, value);
}

/** Returns the HTTP status. */
function applyMethod(target: Target, { method, body }: DatastoreEdit): number {
  const { name } = target.schema;
  if (target.parentSchema.node.keys?.includes(name)) throw createMalformedError(`${name} is a list key`);
  const isAbsent = getTargetValue(target) === undefined;
  switch (method) {
    case 'POST':
      createChild(target, body);
      return 201;
    case 'PUT':
      replaceTarget(target, parseTargetValue(target, body));
      return isAbsent ? 201 : 204;
    case 'PATCH':
      if (isAbsent) throw createInvalidValueError('patch to a nonexistent resource');
      mergeIntoTarget(target, parseTargetValue(target, body));
      return 204;
    case 'DELETE':
      if (isAbsent) throw createNotFoundError();
      deleteTarget(target);
      return 204;
    default:
      throw new RestconfError(405, 'operation-not-supported', `method ${method} is not allowed`);
  }
}

export function normalizeConfig(rootSchema: SchemaCursor, config: Json): JsonObject {
  return getObject(normalizeValue(rootSchema, { [NATIVE_ROOT]: config }), NATIVE_ROOT) ?? {};
}

/** Merges the members of `native` that each fragment holds into one configuration. */
export function mergeConfigs(rootSchema: SchemaCursor, fragments: JsonObject[]): JsonObject {
  const target = createTarget({}, rootSchema, { name: NATIVE_ROOT });
  for (const fragment of fragments) mergeIntoTarget(target, parseValue(target.schema, fragment));
  return normalizeConfig(rootSchema, getTargetValue(target));
}

/** Returns the edited copy of `config`. */
export function editConfig(
  rootSchema: SchemaCursor,
  config: JsonObject,
  edit: DatastoreEdit,
): { status: number; config: JsonObject } {
  const root = cloneObject({ [NATIVE_ROOT]: config });
  const status = applyMethod(findTarget(rootSchema, root, edit.segments, true), edit);
  return { status, config: normalizeConfig(rootSchema, root[NATIVE_ROOT]) };
}

/** The value is undefined for an empty list or container. Anything else that is absent gives 404. */
export function readConfig(
  rootSchema: SchemaCursor,
  config: JsonObject,
  segments: PathSegment[],
): { moduleName: string; value: Json } {
  const target = findTarget(rootSchema, { [NATIVE_ROOT]: config }, segments, false);
  const { moduleName, node } = target.schema;
  const value = getTargetValue(target);
  if (value !== undefined) return { moduleName, value: target.keyValues ? [value] : value };

  const canBeEmpty = node.keys
    ? !target.keyValues
    : !node.isPresence && Object.keys(node.children).length > 0;
  if (!canBeEmpty) throw createNotFoundError();
  return { moduleName, value };
}
