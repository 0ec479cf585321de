import isEqual from 'fast-deep-equal';
import type { ConfigArea } from '../../config/ConfigArea';
import type { ConfigEdit, ConfigSections } from '../../config/configEdits';
import { getObject } from '../../config/objectChanges';
import { isSecret, maskSecrets } from '../../model/secret';

interface MergeValues {
  before: unknown;
  after: unknown;
  fresh: unknown;
}

export function getConfigObject(config: object, { section, key }: ConfigEdit): unknown {
  return getObject((config as ConfigSections)[section] ?? {}, key);
}

export function isEqualIgnoringSecrets(left: unknown, right: unknown): boolean {
  return isEqual(left, right) || isEqual(maskSecrets({ value: left }), maskSecrets({ value: right }));
}

function hasFields(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value) && !isSecret(value);
}

/**
 * Replays the user's edits on a freshly read configuration with a three-way merge. A field that the user left
 * alone keeps its fresh value, which also restores masked secrets. In a conflict the user's value is kept.
 */
export function rebaseEdits(area: Pick<ConfigArea, 'mergeField'>, freshConfig: object, edits: ConfigEdit[]) {
  let hasConflict = false;

  function mergeValue(fieldName: string, { before, after, fresh }: MergeValues): unknown {
    if (isEqual(before, after)) return fresh;
    const isEditedByBoth = !isEqualIgnoringSecrets(before, fresh);
    const areaResult = isEditedByBoth ? area.mergeField?.(fieldName, { before, after, fresh }) : undefined;
    if (areaResult !== undefined) return areaResult;

    if (hasFields(before) && hasFields(after) && hasFields(fresh)) {
      const mergedFields = Object.keys({ ...after, ...fresh }).map((name) => [
        name,
        mergeValue(name, {
          before: getObject(before, name),
          after: getObject(after, name),
          fresh: getObject(fresh, name),
        }),
      ]);
      return Object.fromEntries(mergedFields.filter(([, value]) => value !== undefined));
    }
    if (isEditedByBoth && !isEqual(after, fresh)) hasConflict = true;
    return after;
  }

  const desiredConfig = { ...freshConfig } as ConfigSections;
  for (const section of new Set(edits.map((edit) => edit.section))) {
    const objects = new Map(Object.entries(desiredConfig[section] ?? {}));
    for (const { key, before, after } of edits.filter((edit) => edit.section === section)) {
      const value = mergeValue(key, { before, after, fresh: objects.get(key) });
      if (value === undefined) objects.delete(key);
      else objects.set(key, value);
    }
    desiredConfig[section] = Object.fromEntries(objects);
  }
  return { desiredConfig, hasConflict };
}
