import { createCounterBank } from '../counters';
import { createHtmlResponse } from '../htmlResponse';
import type { DeviceOptions, RequestKind, SimulatedDevice } from '../SimulatedDevice';
import { createCheckpoint } from './areas/checkpoints';
import { fabricModules } from './areas/fabricModules';
import { layer2Modules } from './areas/layer2Modules';
import { managementModules } from './areas/managementModules';
import { policyModules } from './areas/policyModules';
import { portModules } from './areas/portModules';
import { routingModules } from './areas/routingModules';
import { systemModules } from './areas/systemModules';
import { createAuthenticator } from './createAuthenticator';
import { cloneNode, createRootNode } from './engine/configTree';
import { createConfigSession } from './engine/createConfigSession';
import { createRegistry } from './engine/createRegistry';
import { renderConfig } from './engine/renderConfig';
import { decodeEnvelope } from './nxapiEnvelopes';
import type { NxosState } from './NxosState';
import { classifyCommand, recordConfigChange, runCommands } from './runCommands';
import { recordInitialHistory } from './systemLog';

const OTHER_OPERATOR = 'netops';

/** A request has the first of these kinds that one of its commands has. */
const WRITE_KINDS: RequestKind[] = ['config', 'rollback', 'save', 'checkpoint', 'action'];

const registry = createRegistry([
  ...systemModules,
  ...portModules,
  ...layer2Modules,
  ...policyModules,
  ...routingModules,
  ...fabricModules,
  ...managementModules,
]);

function applyCommands(state: NxosState, commands: string[]): void {
  const session = createConfigSession(state, OTHER_OPERATOR);
  for (const command of commands) {
    try {
      session.runCommand(command.trim());
    } catch (cause) {
      throw new Error(`${state.definition.name} refused the command "${command}": ${String(cause)}`, {
        cause,
      });
    }
  }
}

function createInitialState(options: DeviceOptions): NxosState {
  const { definition, getCurrentTime } = options;
  const state: NxosState = {
    ...options,
    registry,
    config: createRootNode(),
    startupConfig: createRootNode(),
    checkpoints: [],
    lastRollback: null,
    bootedAt: getCurrentTime() - definition.uptimeSeconds * 1000,
    counters: createCounterBank(getCurrentTime),
    errDisabledNames: new Set(
      definition.interfaces.filter(({ link }) => link?.errDisabledCause).map(({ name }) => name),
    ),
    linkHistory: new Map(),
    deletedFileNames: new Set(),
    logLines: [],
  };
  const commandLists = registry.modules.map((module) => module.createInitialConfig?.(definition) ?? []);
  applyCommands(
    state,
    commandLists.flat().filter((command) => command.startsWith('feature ')),
  );
  for (const commands of commandLists) applyCommands(state, commands);
  state.startupConfig = cloneNode(state.config);
  state.logLines = [];
  recordInitialHistory(state);
  return state;
}

export function createNxosDevice(options: DeviceOptions): SimulatedDevice {
  const state = createInitialState(options);
  const authenticateRequest = createAuthenticator(state);

  function applyOperatorCommands(commands: string[]): void {
    applyCommands(state, commands);
    recordConfigChange(state, OTHER_OPERATOR);
  }

  return {
    handleRequest(request) {
      if (request.path !== '/ins') return createHtmlResponse(404, 'Not Found');
      const authentication = authenticateRequest(request);
      if (!authentication) return createHtmlResponse(401, 'Authorization Required');
      if (request.method !== 'POST') return createHtmlResponse(405, 'Not Allowed');

      const envelope = decodeEnvelope(request);
      const response =
        'refusal' in envelope
          ? envelope.refusal
          : envelope.formatResponse(runCommands(state, authentication.login, envelope.commands));
      return { ...response, headers: { ...response.headers, ...authentication.responseHeaders } };
    },

    classifyRequest(request) {
      const envelope = decodeEnvelope(request);
      const kinds =
        'refusal' in envelope ? [] : envelope.commands.map(({ text }) => classifyCommand(registry, text));
      return WRITE_KINDS.find((kind) => kinds.includes(kind)) ?? 'read';
    },

    getRunningConfig: () => renderConfig(state.config),
    getStartupConfig: () => renderConfig(state.startupConfig),
    getCheckpointNames: () => state.checkpoints.map(({ name }) => name),
    addCheckpoint: (name) => createCheckpoint(state, { name, description: '', createdBy: OTHER_OPERATOR }),
    setVlanName: (vlanId, name) => applyOperatorCommands([`vlan ${vlanId}`, `name ${name}`]),

    applyOperatorEdit(operations) {
      const commands = operations.filter((operation) => typeof operation === 'string');
      if (commands.length < operations.length) throw new TypeError('operations must be CLI strings on NX-OS');
      applyOperatorCommands(commands);
    },

    clearCounters: () => state.counters.clearCounters(),
  };
}
