import isEqual from 'fast-deep-equal';
import { t } from '../i18n/i18n';

/** `before` is absent for a creation and `after` for a deletion. */
export interface ObjectChange<Value> {
  key: string;
  before?: Value;
  after?: Value;
}

/** Lists the objects of one section that differ. */
export function listObjectChanges<Value>(
  currentObjects: Record<string, Value>,
  desiredObjects: Record<string, Value>,
): ObjectChange<Value>[] {
  const keys = new Set([...Object.keys(currentObjects), ...Object.keys(desiredObjects)]);
  return [...keys]
    .map((key) => ({ key, before: getObject(currentObjects, key), after: getObject(desiredObjects, key) }))
    .filter(({ before, after }) => !isEqual(before, after));
}

/** Keys are names that users choose, so `constructor` must not find a member of Object.prototype. */
export function getObject<Value>(objects: Record<string, Value>, key: string): Value | undefined {
  return Object.hasOwn(objects, key) ? objects[key] : undefined;
}

/** Returns a copy of `config` with one object created or replaced. */
export function setObject<Config, Section extends keyof Config, Key extends keyof Config[Section]>(
  config: Config,
  section: Section,
  key: Key,
  value: Config[Section][Key],
): Config {
  return { ...config, [section]: { ...config[section], [key]: value } };
}

/** Returns a copy of `config` without one object. */
export function removeObject<Config, Section extends keyof Config>(
  config: Config,
  section: Section,
  key: keyof Config[Section],
): Config {
  const { [key]: removedObject, ...remainingObjects } = config[section];
  return { ...config, [section]: remainingObjects };
}

/** `Create VLAN 30` or `Delete VLAN 30` when every change is of that kind; otherwise `Edit VLAN 30`. */
export function formatChangeTitle(changes: ObjectChange<unknown>[], objectName: string): string {
  if (changes.every(({ before }) => before === undefined)) return t('configure.createTitle', { objectName });
  if (changes.every(({ after }) => after === undefined)) return t('configure.deleteTitle', { objectName });
  return t('configure.editTitle', { objectName });
}
