import { getNumber, getText, type JsonObject } from '../datastore/json';
import {
  createInvalidValueError,
  createMalformedError,
  createRefusalError,
  type RestconfError,
} from '../datastore/RestconfError';
import type { DeviceModule } from '../DeviceModule';
import { includeSince } from '../release';
import type { DeviceState } from '../state/DeviceState';
import { parseFlashUrl, writeConfigFile } from '../state/flashFiles';

const SUCCESS_OUTPUT = { result: 'RPC request successful' };

function createRpcError(iosText: string): RestconfError {
  return createInvalidValueError(`inconsistent value: \r\n${iosText}`);
}

function getMandatoryLeaf(input: JsonObject, name: string): string {
  const value = getText(input, name);
  if (value === undefined) throw createMalformedError(`missing element: ${name}`);
  return value;
}

function findSavedConfig(state: DeviceState, url: string): JsonObject | undefined {
  if (/^(nvram:)?startup-config$/.test(url)) return state.startupConfig;
  return state.files.get(parseFlashUrl(url) ?? '')?.config;
}

function writeConfig(state: DeviceState, url: string, config: JsonObject): void {
  if (url === 'startup-config') {
    if (state.faults.failSave)
      throw createRpcError('%Error opening nvram:/startup-config (Device or resource busy)');
    state.startupConfig = config;
    return;
  }
  const fileName = parseFlashUrl(url);
  if (!fileName) throw createRpcError(`%Error opening ${url} (I/O error)`);
  if (state.faults.failCheckpoint) throw createRpcError(`%Error opening ${url} (No space left on device)`);
  writeConfigFile(state, fileName, config);
}

function copyConfig(state: DeviceState, input: JsonObject): JsonObject {
  const sourceUrl = getMandatoryLeaf(input, 'source-drop-node-name');
  const config = sourceUrl === 'running-config' ? state.config : findSavedConfig(state, sourceUrl);
  if (!config) throw createRpcError(`%Error opening ${sourceUrl} (No such file or directory)`);
  writeConfig(state, getMandatoryLeaf(input, 'destination-drop-node-name'), config);
  return SUCCESS_OUTPUT;
}

/** A switch reports success for a missing file too. */
function deleteFile(state: DeviceState, input: JsonObject): JsonObject {
  const url = getMandatoryLeaf(input, 'filename-drop-node-name');
  const fileName = parseFlashUrl(url);
  if (!fileName) throw createMalformedError(`invalid value for: filename-drop-node-name: "${url}"`);
  state.files.delete(fileName);
  return SUCCESS_OUTPUT;
}

function rollBackConfig(state: DeviceState, input: JsonObject): JsonObject {
  const url = getMandatoryLeaf(input, 'target-url');
  if (input['revert-timer'] !== undefined) throw createRefusalError('timed rollbacks are not simulated');
  const config = findSavedConfig(state, url);
  if (!config) throw createRpcError(`Error: Could not open file ${url} for reading`);
  if (state.faults.failRollback) throw createRpcError('Rollback aborted after 5 passes');
  state.restoreConfig(config);
  return { result: 'Total number of passes: 1\nRollback Done' };
}

function saveConfig(state: DeviceState): JsonObject {
  writeConfig(state, 'startup-config', state.config);
  return { result: 'Save running-config successful' };
}

function getSyncStatus({ definition }: DeviceState): JsonObject {
  const flags = { syncing: false, 'syncs-pending': false, 'running-datastore-locked': false };
  return { result: 'No sync in progress', ...includeSince(definition, '17.15', flags) };
}

function listArchiveUrls({ config, files }: DeviceState): string[] {
  const namePrefix = parseFlashUrl(getText(config, 'archive/path') ?? '');
  const fileNames = namePrefix ? [...files.keys()].filter((name) => name.startsWith(`${namePrefix}-`)) : [];
  return fileNames.map((name) => `flash:${name}`);
}

function archiveConfig(state: DeviceState): JsonObject {
  const archivePath = getText(state.config, 'archive/path');
  if (!archivePath) throw createRpcError('Archive path not configured');
  const lastNumber = Number(listArchiveUrls(state).at(-1)?.split('-').at(-1) ?? 0);
  writeConfig(state, `${archivePath}-${lastNumber + 1}`, state.config);
  return { result: 'Checkpoint successful' };
}

function createArchiveData(state: DeviceState): JsonObject {
  const urls = listArchiveUrls(state);
  return {
    max: getNumber(state.config, 'archive/maximum') ?? 10,
    current: urls.length + 1,
    recent: urls.at(-1) ?? '',
    archives:
      urls.length > 0 ? { archive: urls.map((name, index) => ({ number: index + 1, name })) } : undefined,
  };
}

export const checkpointModule: DeviceModule = {
  subtrees: { 'archive/path': {}, 'archive/maximum': {} },

  operationalData: { 'Cisco-IOS-XE-checkpoint-archive-oper:checkpoint-archives': createArchiveData },

  rpcs: {
    'Cisco-IOS-XE-rpc:copy': {
      getRequestKind: (input) =>
        input['destination-drop-node-name'] === 'startup-config' ? 'save' : 'checkpoint',
      invokeRpc: copyConfig,
    },
    'Cisco-IOS-XE-rpc:delete': { getRequestKind: () => 'action', invokeRpc: deleteFile },
    'cisco-ia:checkpoint': { getRequestKind: () => 'checkpoint', invokeRpc: archiveConfig },
    'cisco-ia:rollback': { getRequestKind: () => 'rollback', invokeRpc: rollBackConfig },
    'cisco-ia:revert': {
      getRequestKind: () => 'rollback',
      invokeRpc: () => ({ result: '%No Rollback Confirmed Change pending' }),
    },
    'cisco-ia:save-config': { getRequestKind: () => 'save', invokeRpc: saveConfig },
    'cisco-ia:is-syncing': { getRequestKind: () => 'read', invokeRpc: getSyncStatus },
    // The datastore is the running configuration here, so there is nothing to rebuild.
    'cisco-ia:sync-from': { getRequestKind: () => 'action', invokeRpc: () => ({ result: 'Sync started' }) },
  },
};
