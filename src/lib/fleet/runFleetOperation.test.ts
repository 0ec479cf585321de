import { setMaxListeners } from 'node:events';
import { adminCredential, readOnlyCredential } from '../../../dev/testCredentials';
import { buildCampusTopology } from '../../../test/fleet/buildTopology';
import { createTestFleet } from '../../../test/fleet/createTestFleet';
import { connectToSwitch } from '../connection/connectToSwitch';
import { setLinkState } from '../store/connectionSlice';
import { replaceCredential } from '../store/profileCommands';
import { PROBE_TIMEOUT_MS } from './probeCertificates';
import { countSuccesses, MAX_SWITCHES_IN_FLIGHT, runFleetOperation } from './runFleetOperation';

const staleCredential = { ...adminCredential, password: 'stale' };
const campus = buildCampusTopology(1);

function createCampusFleet(getProfileOverrides?) {
  return createTestFleet({ definitions: campus.definitions, getProfileOverrides });
}

async function readVlans({ driver }) {
  await driver.getVlans();
}

function runOperation(fleet, task = readVlans, options?) {
  return runFleetOperation(fleet.runtime, fleet.getProfiles(), task, options);
}

function countFailedLogins(fleet) {
  return fleet.listRequests().filter(({ status }) => status === 401).length;
}

function getReasonsByName({ failures }) {
  return Object.fromEntries(failures.map(({ profile, reason }) => [profile.name, reason]));
}

afterEach(() => jest.useRealTimers());

describe('the same wrong password on 50 switches', () => {
  it('causes one failed login in a search', async () => {
    const fleet = await createCampusFleet(() => ({ credential: staleCredential }));
    await fleet.findHost(campus.hosts[0].ipAddresses[0]);
    expect(fleet.listRequests()).toMatchObject([{ status: 401 }]);
  });

  it.each(['nxos', 'iosxe'])('causes one failed login while detecting %s', async (platform) => {
    const fleet = await createTestFleet({
      definitions: campus.definitions.filter((definition) => definition.platform === platform),
      getProfileOverrides: () => ({ credential: staleCredential, platform: 'unknown' }),
    });
    await fleet.findHost('printer');
    expect(countFailedLogins(fleet)).toBe(1);
  });

  it('causes no further failed login in later operations', async () => {
    const fleet = await createCampusFleet(() => ({ credential: staleCredential }));
    await fleet.findHost('printer');
    await fleet.findHost('printer');
    await fleet.checkHealth();
    expect(countFailedLogins(fleet)).toBe(1);
  });

  it('causes one failed login in two simultaneous operations', async () => {
    const fleet = await createCampusFleet(() => ({ credential: staleCredential }));
    await Promise.all([fleet.findHost('printer'), fleet.checkHealth()]);
    expect(countFailedLogins(fleet)).toBe(1);
  });

  it('is not tried after a session was refused', async () => {
    const fleet = await createCampusFleet(() => ({ credential: staleCredential }));
    await connectToSwitch(fleet.runtime, fleet.getProfiles()[7]);
    await runOperation(fleet);
    expect(countFailedLogins(fleet)).toBe(1);
  });
});

describe('logins', () => {
  it('reads the switches of another login after a refusal', async () => {
    const fleet = await createTestFleet({
      getProfileOverrides: (name) => ({
        credential: name.startsWith('dc1') ? staleCredential : readOnlyCredential,
      }),
    });
    expect(getReasonsByName(await runOperation(fleet))).toEqual({
      'dc1-leaf-01': 'unauthorized',
      'dc1-leaf-02': 'loginWithheld',
    });
  });

  it('uses a replaced password', async () => {
    const fleet = await createTestFleet({ getProfileOverrides: () => ({ credential: staleCredential }) });
    await runOperation(fleet);
    for (const profile of fleet.getProfiles())
      await replaceCredential(fleet.runtime, profile, adminCredential);
    expect(countSuccesses(await runOperation(fleet))).toBe(4);
  });

  it('proves the login on the next switch when the first drops its request', async () => {
    const fleet = await createTestFleet();
    fleet.network.getSwitch('dc1-leaf-01').faults.selectRequestFault = () => 'connectionLost';
    expect(getReasonsByName(await runOperation(fleet))).toEqual({ 'dc1-leaf-01': 'unreachable' });
  });

  it('stops using a proven login after a 401', async () => {
    const fleet = await createCampusFleet();
    fleet.network.getSwitch('sw-2').faults.selectRequestFault = () => 'http401';
    await runOperation(fleet);
    expect(fleet.network.getSwitch('sw-49').requestLog).toEqual([]);
  });

  it('skips only the switch that refused a proven login in the next operation', async () => {
    const fleet = await createCampusFleet();
    fleet.network.getSwitch('sw-2').faults.selectRequestFault = () => 'http401';
    await runOperation(fleet);
    expect(getReasonsByName(await runOperation(fleet))).toEqual({ 'sw-2': 'unauthorized' });
  });
});

it.each([
  ['untrusted', { pinnedFingerprint: null }],
  ['pinMismatch', { pinnedFingerprint: '0'.repeat(64) }],
  ['missingCredential', { credentialRef: null }],
  ['missingCredential', { credentialRef: 'credential.deleted' }],
  ['tls', { trustMode: 'strict' }],
])('reports %s for a profile with %j and sends it no request', async (expectedReason, overrides) => {
  const fleet = await createTestFleet({
    getProfileOverrides: (name) => (name === 'dc1-leaf-01' ? overrides : {}),
  });
  expect(getReasonsByName(await runOperation(fleet))).toEqual({ 'dc1-leaf-01': expectedReason });
  expect(fleet.network.getSwitch('dc1-leaf-01').requestLog).toEqual([]);
});

it('contacts no switch without a network link', async () => {
  const fleet = await createTestFleet();
  fleet.runtime.store.dispatch(setLinkState(false));
  await runOperation(fleet);
  expect(fleet.listRequests()).toEqual([]);
});

it('stores a detected platform', async () => {
  const fleet = await createTestFleet({ getProfileOverrides: () => ({ platform: 'unknown' }) });
  await runOperation(fleet);
  expect(fleet.getProfiles().map(({ platform }) => platform)).toEqual(['nxos', 'nxos', 'iosxe', 'iosxe']);
});

it('keeps 12 switches in flight at most', async () => {
  let inFlightCount = 0;
  let peakCount = 0;
  await runOperation(await createCampusFleet(), async (fleetSwitch) => {
    peakCount = Math.max(peakCount, ++inFlightCount);
    await readVlans(fleetSwitch);
    await new Promise(setImmediate);
    inFlightCount--;
  });
  expect(peakCount).toBe(MAX_SWITCHES_IN_FLIGHT);
});

it('finishes the other switches while 20 are waiting to time out', async () => {
  const fleet = await createCampusFleet();
  for (const { faults } of fleet.network.switches.slice(0, 20)) faults.latencyMs = 60_000;
  jest.useFakeTimers();
  const onProgress = jest.fn();
  const operation = runOperation(fleet, readVlans, { onProgress });
  await jest.advanceTimersByTimeAsync(1);
  expect(countSuccesses(onProgress.mock.lastCall[0])).toBe(30);
  await jest.advanceTimersByTimeAsync(PROBE_TIMEOUT_MS);
  expect((await operation).failures).toHaveLength(20);
});

it('runs an added task on switches that had already finished', async () => {
  const secondTask = jest.fn();
  await runOperation(await createCampusFleet(), async (fleetSwitch, addTask) => {
    await readVlans(fleetSwitch);
    if (fleetSwitch.profile.name === 'sw-49') addTask(secondTask);
  });
  expect(secondTask).toHaveBeenCalledTimes(50);
});

it('sends no request after a cancellation', async () => {
  const fleet = await createCampusFleet();
  const controller = new AbortController();
  setMaxListeners(100, controller.signal);
  let expectedRequestCount;
  async function readAndCancel(fleetSwitch) {
    await readVlans(fleetSwitch);
    controller.abort();
    await new Promise(setImmediate);
    expectedRequestCount ??= fleet.listRequests().length;
    await readVlans(fleetSwitch);
  }
  const progress = await runOperation(fleet, readAndCancel, { signal: controller.signal });
  expect(fleet.listRequests().length).toBeLessThanOrEqual(
    Math.min(expectedRequestCount, MAX_SWITCHES_IN_FLIGHT),
  );
  expect(new Set(Object.values(getReasonsByName(progress)))).toEqual(new Set(['cancelled']));
});
