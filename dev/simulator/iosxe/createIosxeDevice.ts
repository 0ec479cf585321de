import type { DeviceOptions, SimulatedDevice } from '../SimulatedDevice';
import { applyEdit, bootDevice } from './configLifecycle';
import { cloneObject } from './datastore/json';
import { RestconfError } from './datastore/RestconfError';
import { NATIVE_ROOT } from './datastore/schema';
import { classifyRequest, handleRequest, parseDataPath } from './restconfServer';
import { writeConfigFile } from './state/flashFiles';
import { clearInterfaceCounters } from './state/linkEvents';

const CHECKPOINT_EXTENSION = /\.cfg$/;

/** A checkpoint named `x` is the file `flash:x.cfg`. */
export function createIosxeDevice(options: DeviceOptions): SimulatedDevice {
  const state = bootDevice(options);

  const applyOperatorEdit: SimulatedDevice['applyOperatorEdit'] = (operations) => {
    for (const operation of operations) {
      if (typeof operation === 'string') {
        throw new Error(`operation must be a RESTCONF write on IOS-XE; received "${operation}"`);
      }
      const { method, path, body } = operation;
      try {
        applyEdit(state, { method, segments: parseDataPath(path), body: cloneObject({ ...body }) });
      } catch (error) {
        if (!(error instanceof RestconfError)) throw error;
        throw new Error(`${method} ${path} was refused: ${error.reason ?? error.message}`);
      }
    }
  };

  return {
    handleRequest: (request) => handleRequest(state, request),
    classifyRequest,
    getRunningConfig: () => JSON.stringify({ [NATIVE_ROOT]: state.config }, null, 2),
    getStartupConfig: () => JSON.stringify({ [NATIVE_ROOT]: state.startupConfig }, null, 2),
    getCheckpointNames: () =>
      [...state.files].flatMap(([name, { config }]) =>
        config ? name.replace(CHECKPOINT_EXTENSION, '') : [],
      ),
    addCheckpoint: (name) =>
      writeConfigFile(state, `${name.replace(CHECKPOINT_EXTENSION, '')}.cfg`, state.config),
    setVlanName(id, name) {
      const body = { [NATIVE_ROOT]: { vlan: { 'Cisco-IOS-XE-vlan:vlan-list': [{ id, name }] } } };
      applyOperatorEdit([{ method: 'PATCH', path: `/restconf/data/${NATIVE_ROOT}`, body }]);
    },
    applyOperatorEdit,
    clearCounters: () => clearInterfaceCounters(state),
  };
}
