import { createTestConnection } from '../../../test/createTestEnvironment';
import { restartApp } from '../../../test/restartApp';
import { applyVlanChange, listRecords, prepareVlanChange, readVlanName } from '../../../test/vlanChanges';
import { SwitchError, TRANSPORT_ERROR_KINDS } from '../model/switchError';
import { pinFingerprint, selectProfile } from '../store/profilesSlice';
import { READ_TIMEOUT_MS, ROLLBACK_TIMEOUT_MS } from '../transport/timeouts';
import { applyChange } from './applyChange';
import { prepareChange } from './prepareChange';
import { recoverChanges } from './recoverChanges';

const REQUEST_FAULTS = [
  ...TRANSPORT_ERROR_KINDS,
  'http401',
  'http403',
  'http409',
  'htmlBody',
  'truncatedBody',
  'lostReply',
];

/** Each starts at the chosen request and lasts until the restart. */
const LASTING_FAULTS = {
  failCheckpoint: { failCheckpoint: true },
  failRollback: { failRollback: true },
  failSave: { failSave: true },
  refusedOperation: { failAfterOperationCount: 0 },
  discardConfig: { discardConfig: true },
  outage: { selectRequestFault: () => 'unreachable' },
  lostReplies: { selectRequestFault: () => 'lostReply' },
};

/** Each happens just before the chosen request. */
const SWITCH_EVENTS = {
  operatorEdit: ({ simulatedSwitch }) => simulatedSwitch.device.setVlanName(10, 'REMOTE_EDIT'),
  clearedCounters: ({ simulatedSwitch }) => simulatedSwitch.device.clearCounters(),
  replacedCertificate: ({ simulatedSwitch }) => simulatedSwitch.replaceCertificate(),
  // Every later request takes almost its whole timeout, on the fake clock.
  latency({ simulatedSwitch, services }) {
    simulatedSwitch.faults.selectRequestFault = () => {
      services.clock.advanceTime(READ_TIMEOUT_MS - 1);
      return null;
    };
  },
};
const FAULT_NAMES = [
  ...REQUEST_FAULTS,
  ...Object.keys(LASTING_FAULTS),
  ...Object.keys(SWITCH_EVENTS),
  'deliveryAfterTimeout',
  'terminationBeforeRequest',
  'terminationAfterRequest',
];

/** Every flow starts after one applied change, which created VLAN 300. */
const FLOWS = {
  apply: {
    preparePlan: (context) => prepareVlanChange(context, { 301: 'SECOND' }),
    isOnSwitch: async (context) => (await readVlanName(context, 301)) === 'SECOND',
  },
  rollback: {
    preparePlan: ({ runtime, connection }, { checkpointName }) =>
      prepareChange(runtime, connection, { type: 'rollback', checkpointName }),
    isOnSwitch: async (context) => (await readVlanName(context, 300)) === undefined,
  },
  save: {
    preparePlan: ({ runtime, connection }) => prepareChange(runtime, connection, { type: 'saveConfig' }),
    isOnSwitch: async ({ simulatedSwitch: { device } }) => device.getStartupConfig().includes('FIRST'),
  },
};

/** A switch without data ports keeps each case short. */
const MINIMAL_DEFINITION = { interfaces: [], routes: [], vpc: undefined, stpRoot: undefined };

/** Resolves when the app is terminated, which leaves the interrupted request pending for ever. */
function injectFault(context, faultName, faultIndex, lateDeliveries) {
  const { faults } = context.simulatedSwitch;
  const { switchTransport } = context.services;
  const { sendRequest } = switchTransport;
  let requestIndex = 0;
  if (REQUEST_FAULTS.includes(faultName))
    faults.selectRequestFault = (_request, index) => (index === faultIndex ? faultName : null);

  return new Promise((reportTermination) => {
    switchTransport.sendRequest = async (request) => {
      if (requestIndex++ !== faultIndex) return sendRequest(request);
      Object.assign(faults, LASTING_FAULTS[faultName]);
      SWITCH_EVENTS[faultName]?.(context);
      if (faultName === 'deliveryAfterTimeout') {
        lateDeliveries.push(() => sendRequest(request));
        throw new SwitchError('timeout', `Request ${faultIndex} is delayed past its timeout`);
      }
      if (!faultName.startsWith('termination')) return sendRequest(request);
      if (faultName === 'terminationAfterRequest') await sendRequest(request);
      reportTermination();
      return new Promise(() => undefined);
    };
  });
}

function pinCurrentCertificate({ runtime: { store }, services, simulatedSwitch, profile }) {
  const { fingerprint } = simulatedSwitch.getCertificate();
  store.dispatch(pinFingerprint({ profile, fingerprint, time: services.clock.getCurrentTime() }));
  return selectProfile(store.getState(), profile.id);
}

async function runFlow({ switchName, flowName }, faultName, faultIndex) {
  const context = await createTestConnection(switchName, { definition: MINIMAL_DEFINITION });
  const plan = await FLOWS[flowName].preparePlan(context, await applyVlanChange(context, { 300: 'FIRST' }));
  const { simulatedSwitch } = context;
  const originalConfig = simulatedSwitch.device.getRunningConfig();
  const lateDeliveries = [];
  simulatedSwitch.requestLog.length = 0;

  await Promise.race([
    injectFault(context, faultName, faultIndex, lateDeliveries),
    Promise.allSettled([applyChange(context.runtime, context.connection, plan)]),
  ]);
  for (const deliverRequest of lateDeliveries) await deliverRequest();
  const requests = [...simulatedSwitch.requestLog];
  simulatedSwitch.resetFaults();
  return {
    context: await restartApp({ ...context, profile: pinCurrentCertificate(context) }),
    requests,
    originalConfig,
  };
}

async function listViolations(row, faultName, faultIndex) {
  const { context, requests, originalConfig } = await runFlow(row, faultName, faultIndex);
  const { device } = context.simulatedSwitch;
  const findRecord = (sequence) => listRecords(context).find((record) => record.sequence === sequence);
  const isOnSwitch = await FLOWS[row.flowName].isOnSwitch(context);
  // A failure of the drift check leaves no record.
  const truthfulStates = isOnSwitch ? ['applied'] : ['failed', undefined];
  const stateBeforeRecovery = findRecord(2)?.state;

  context.services.clock.advanceTime(ROLLBACK_TIMEOUT_MS);
  await recoverChanges(context.runtime, context.connection);

  const writes = context.simulatedSwitch.requestLog
    .filter(({ kind, fault }) => kind !== 'read' && fault !== 'http409')
    .map(({ method, path, body }) => `${method} ${path} ${body}`);
  const isConfigEdited = row.flowName === 'apply' && device.getRunningConfig() !== originalConfig;
  const checks = {
    'the fault is reached': requests.length >= faultIndex,
    'nothing is sent to another certificate':
      faultName !== 'replacedCertificate' || requests.length === faultIndex,
    'an edit has a checkpoint':
      !isConfigEdited || device.getCheckpointNames().includes(findRecord(2)?.checkpointName),
    'no write is sent twice': new Set(writes).size === writes.length,
    'the record claims nothing false': [...truthfulStates, 'outcomeUnknown'].includes(stateBeforeRecovery),
    'recovery finds the outcome': truthfulStates.includes(findRecord(2)?.state),
    'the earlier record survives and is true':
      findRecord(1)?.state === (row.flowName === 'rollback' && isOnSwitch ? 'rolledBack' : 'applied'),
  };
  return Object.keys(checks)
    .filter((description) => !checks[description])
    .map((description) => `request ${faultIndex}: ${description}`);
}

describe.each([
  { switchName: 'dc1-leaf-01', flowName: 'apply', requestCount: 5 },
  { switchName: 'dc1-leaf-01', flowName: 'rollback', requestCount: 6 },
  { switchName: 'dc1-leaf-01', flowName: 'save', requestCount: 3 },
  { switchName: 'hq-floor2', flowName: 'apply', requestCount: 9 },
  { switchName: 'hq-floor2', flowName: 'rollback', requestCount: 10 },
  { switchName: 'hq-floor2', flowName: 'save', requestCount: 2 },
])('$flowName on $switchName', (row) => {
  it(`sends ${row.requestCount} requests without a fault`, async () => {
    expect((await runFlow(row, 'none', -1)).requests).toHaveLength(row.requestCount);
  });

  it.each(FAULT_NAMES)('violates no invariant with %s at each request', async (faultName) => {
    const violations = [];
    for (let faultIndex = 0; faultIndex < row.requestCount; faultIndex++)
      violations.push(...(await listViolations(row, faultName, faultIndex)));

    expect(violations).toEqual([]);
  });
});
