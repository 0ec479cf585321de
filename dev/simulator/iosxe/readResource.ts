import { findMemberName, isJsonObject, stripModulePrefix, type Json } from './datastore/json';
import { readConfig } from './datastore/nativeDatastore';
import { omitEmptyLists, parseFields, selectFields } from './datastore/replyFilters';
import { decodeUriText, findEntry, getModuleName, type PathSegment } from './datastore/resourcePath';
import { createInvalidValueError, createNotFoundError } from './datastore/RestconfError';
import { findChildSchema } from './datastore/schema';
import { getSchema, operationalBuilders } from './deviceModules';
import { isReleaseAtLeast } from './release';
import type { DeviceState } from './state/DeviceState';

/** No module mixes configuration with state, so `content` selects nothing further. */
const QUERY_PARAMETER_NAMES = ['fields', 'content'];

export function isConfigPath(state: DeviceState, segments: PathSegment[]): boolean {
  return findChildSchema(getSchema(state.definition), segments[0]?.name ?? '') !== null;
}

function readOperationalData(
  state: DeviceState,
  segments: PathSegment[],
): { moduleName: string; value: Json } {
  const rootName = segments[0]?.name ?? '';
  let value: Json = { [rootName]: operationalBuilders.get(rootName)?.(state, segments) };
  let moduleName = '';
  for (const { name, keyValues } of segments) {
    if (!isJsonObject(value)) throw createNotFoundError();
    const memberName = findMemberName(value, name);
    if (!memberName) throw createNotFoundError();
    moduleName = getModuleName(memberName, moduleName);
    value = keyValues ? findEntry(value[memberName], keyValues) : value[memberName];
  }
  if (value === undefined) throw createNotFoundError();
  return { moduleName, value: segments.at(-1)?.keyValues ? [value] : value };
}

function parseQuery(query: string): Map<string, string> {
  const parameters = new Map<string, string>();
  for (const parameter of query.split('&').filter(Boolean)) {
    const [name = '', value = ''] = parameter.split('=').map(decodeUriText);
    if (!QUERY_PARAMETER_NAMES.includes(name))
      throw createInvalidValueError(`invalid query parameter: ${name}`);
    parameters.set(name, value);
  }
  return parameters;
}

/** Returns the body of a GET reply, which is empty when the resource holds no data. */
export function readResource(state: DeviceState, segments: PathSegment[], query: string): string {
  const target = segments.at(-1);
  if (!target) throw createNotFoundError();
  const fields = parseQuery(query).get('fields');
  const { moduleName, value } = isConfigPath(state, segments)
    ? readConfig(getSchema(state.definition), state.config, segments)
    : readOperationalData(state, segments);

  const selectedValue = fields === undefined ? value : selectFields(value, parseFields(fields), moduleName);
  // Captures show a one-element array on 17.15 and a bare entry on older releases.
  const isBareEntry = target.keyValues && !isReleaseAtLeast(state.definition, '17.15');
  const member = isBareEntry && Array.isArray(selectedValue) ? selectedValue[0] : selectedValue;
  const memberName = `${moduleName}:${stripModulePrefix(target.name)}`;
  const body = JSON.stringify({ [memberName]: member }, omitEmptyLists);
  // An empty container is data only in configuration, where it is a presence container.
  const isEmptyState = !isConfigPath(state, segments) && body === JSON.stringify({ [memberName]: {} });
  return body === '{}' || isEmptyState ? '' : body;
}
