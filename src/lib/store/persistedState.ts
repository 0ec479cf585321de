import { z } from 'zod';
import { switchProfileSchema } from '../profiles/SwitchProfile';
import type { KeyValueStorage } from '../services/AppServices';
import { quarantineText } from '../storage/quarantine';
import {
  type Migration,
  NewerSchemaError,
  parseDocument,
  serializeDocument,
} from '../storage/versionedDocument';
import { entitlementSchema } from './entitlementSlice';
import { defaultSettings, settingsSchema } from './settingsSlice';
import { initialSyncState, syncStateSchema } from './syncSlice';

export const STATE_KEY = 'state';

const STATE_MIGRATIONS: Migration[] = [];

/** Each profile and each setting falls back on its own, so one invalid value does not discard the others. */
function createStateSchema(onInvalidValue: () => void) {
  function addFallback<Value>(schema: z.ZodType<Value>, fallback: NoInfer<Value>) {
    return schema.catch(() => {
      onInvalidValue();
      return fallback;
    });
  }

  function createRecordsSchema<Value>(recordSchema: z.ZodType<Value>) {
    const schema = z.record(z.string(), addFallback(recordSchema.nullable(), null)).transform((records) => {
      const validEntries = Object.entries(records).filter(
        (entry): entry is [string, Value] => entry[1] !== null,
      );
      return Object.fromEntries(validEntries);
    });
    return addFallback(schema, {});
  }

  const { defaultTrustMode, pollIntervalSeconds, isAppLockEnabled } = settingsSchema.shape;
  const storedSettingsSchema = z.object({
    defaultTrustMode: addFallback(defaultTrustMode, defaultSettings.defaultTrustMode),
    pollIntervalSeconds: addFallback(pollIntervalSeconds, defaultSettings.pollIntervalSeconds),
    isAppLockEnabled: addFallback(isAppLockEnabled, defaultSettings.isAppLockEnabled),
  });

  return z.object({
    profiles: createRecordsSchema(switchProfileSchema),
    settings: addFallback(storedSettingsSchema, defaultSettings),
    entitlement: addFallback(entitlementSchema, null),
    sync: addFallback(syncStateSchema, initialSyncState),
  });
}

export type PersistedState = z.infer<ReturnType<typeof createStateSchema>>;

export const PERSISTED_SLICE_NAMES = Object.keys(createStateSchema(() => undefined).shape);

/** Quarantines the stored text if any part is invalid. Throws NewerSchemaError, leaving the text untouched. */
export function loadPersistedState(storage: KeyValueStorage): {
  state: Partial<PersistedState>;
  isIntact: boolean;
} {
  const storedText = storage.getString(STATE_KEY);
  if (storedText === undefined) return { state: {}, isIntact: true };

  let isIntact = true;
  let state: Partial<PersistedState> = {};
  try {
    state = createStateSchema(() => (isIntact = false)).parse(parseDocument(storedText, STATE_MIGRATIONS));
  } catch (error) {
    if (error instanceof NewerSchemaError) throw error;
    isIntact = false;
  }
  if (!isIntact) quarantineText(storage, STATE_KEY, storedText);
  // A full download restores any synced profile that was discarded.
  if (!isIntact && state.sync) state.sync = { ...state.sync, since: null };
  return { state, isIntact };
}

export function savePersistedState(storage: KeyValueStorage, state: PersistedState): void {
  storage.set(STATE_KEY, serializeDocument(state, STATE_MIGRATIONS));
}
