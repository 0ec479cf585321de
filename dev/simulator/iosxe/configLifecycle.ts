import { createCounterBank } from '../counters';
import type { DeviceOptions } from '../SimulatedDevice';
import { cloneObject, type JsonObject } from './datastore/json';
import { editConfig, mergeConfigs, normalizeConfig, type DatastoreEdit } from './datastore/nativeDatastore';
import { deviceModules, getSchema } from './deviceModules';
import type { DeviceState } from './state/DeviceState';
import { createFlashFiles } from './state/flashFiles';
import { updateInterfaceStates } from './state/linkEvents';
import { appendLogMessage, logInitialEvents } from './state/syslog';

function commitConfig(state: DeviceState, config: JsonObject, isRollback: boolean): void {
  for (const deviceModule of deviceModules) deviceModule.applySideEffects?.({ state, config, isRollback });
  state.config = normalizeConfig(getSchema(state.definition), config);
  appendLogMessage(state, 'DMI-5-CONFIG_I', 'Configured from NETCONF/RESTCONF');
  updateInterfaceStates(state);
}

export function bootDevice(options: DeviceOptions): DeviceState {
  const { definition } = options;
  const bootTime = Math.round(options.getCurrentTime() - definition.uptimeSeconds * 1000);
  const fragments = deviceModules.map((deviceModule) => deviceModule.createInitialConfig?.(definition) ?? {});
  const config = mergeConfigs(getSchema(definition), fragments);
  const state: DeviceState = {
    ...options,
    bootTime,
    config,
    startupConfig: config,
    interfaces: new Map(),
    errDisabledNames: new Set(
      definition.interfaces.flatMap(({ name, link }) => (link?.errDisabledCause ? name : [])),
    ),
    linkChanges: new Map(),
    topologyChanges: { changedAt: bootTime, count: 1 },
    stpDisabledVlanIds: new Set(),
    counters: createCounterBank(options.getCurrentTime),
    counterClearTimes: new Map(),
    files: createFlashFiles(definition, bootTime),
    log: [],
    restoreConfig: (savedConfig) => commitConfig(state, cloneObject(savedConfig), true),
  };
  updateInterfaceStates(state);
  logInitialEvents(state);
  return state;
}

/** Returns what `edit` would produce, or throws the switch's refusal. Nothing is committed. */
export function validateEdit(
  state: DeviceState,
  edit: DatastoreEdit,
): { status: number; config: JsonObject } {
  const { status, config } = editConfig(getSchema(state.definition), state.config, edit);
  for (const deviceModule of deviceModules)
    deviceModule.validateChange?.({ state, config, isRollback: false });
  return { status, config };
}

/** Returns the HTTP status. A refused edit changes nothing. */
export function applyEdit(state: DeviceState, edit: DatastoreEdit): number {
  const { status, config } = validateEdit(state, edit);
  commitConfig(state, config, false);
  return status;
}
