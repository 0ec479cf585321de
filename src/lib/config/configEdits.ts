import { listObjectChanges, type ObjectChange } from './objectChanges';

/** One touched object of an area. */
export interface ConfigEdit extends ObjectChange<unknown> {
  section: string;
}

/** The shape that every area's Config has. */
export type ConfigSections = Record<string, Record<string, unknown>>;

export function listConfigEdits<Config extends object>(
  currentConfig: Config,
  desiredConfig: Config,
): ConfigEdit[] {
  const currentSections = currentConfig as ConfigSections;
  return Object.entries(desiredConfig as ConfigSections).flatMap(([section, desiredObjects]) =>
    listObjectChanges(currentSections[section] ?? {}, desiredObjects).map((change) => ({
      section,
      ...change,
    })),
  );
}
