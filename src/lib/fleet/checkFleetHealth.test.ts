import { createTestConnection, PLATFORM_SWITCHES } from '../../../test/createTestEnvironment';
import { createTestFleet } from '../../../test/fleet/createTestFleet';
import { applyVlanChange } from '../../../test/vlanChanges';
import { findHealthCheck } from '../store/healthSlice';
import { pinFingerprint, storeProfiles } from '../store/profilesSlice';
import { checkFleetHealth } from './checkFleetHealth';
import { listSwitchStatuses } from './switchStatus';

function getStatuses(fleet, switchName) {
  const profile = fleet.getProfiles().find(({ name }) => name === switchName);
  return listSwitchStatuses(profile, findHealthCheck(fleet.runtime.store.getState().health, profile));
}

it.each([
  ['dc1-leaf-01', 'alarms'],
  ['dc1-leaf-02', 'healthy'],
  ['hq-floor2', 'alarms'],
])('reports %s as %s', async (switchName, expectedType) => {
  const fleet = await createTestFleet();
  await fleet.checkHealth();
  expect(getStatuses(fleet, switchName)).toMatchObject([{ type: expectedType }]);
});

it.each(PLATFORM_SWITCHES)('reports unsaved changes on $platform', async ({ switchName }) => {
  const testConnection = await createTestConnection(switchName);
  const { runtime, profile } = testConnection;
  await applyVlanChange(testConnection, { 30: 'USERS' });
  await checkFleetHealth(runtime, [profile]);
  expect(listSwitchStatuses(profile, runtime.store.getState().health[profile.id])).toContainEqual({
    type: 'unsaved',
  });
});

it('replaces the health of a switch that has become unreachable', async () => {
  const fleet = await createTestFleet();
  await fleet.checkHealth();
  fleet.network.getSwitch('dc1-leaf-02').faults.connectionError = 'timeout';
  await fleet.checkHealth();
  expect(getStatuses(fleet, 'dc1-leaf-02')).toEqual([{ type: 'failure', reason: 'unreachable' }]);
});

it('does not call a switch healthy when its ports cannot be read', async () => {
  const fleet = await createTestFleet();
  fleet.network.getSwitch('hq-floor2').faults.selectRequestFault = ({ path }) =>
    path.includes('interfaces-oper') ? 'http403' : null;
  await fleet.checkHealth();
  expect(getStatuses(fleet, 'hq-floor2')).toContainEqual({ type: 'incomplete' });
});

it('keeps the previous result after a cancellation', async () => {
  const fleet = await createTestFleet();
  await fleet.checkHealth();
  await fleet.checkHealth({ signal: AbortSignal.abort() });
  expect(getStatuses(fleet, 'dc1-leaf-02')).toEqual([{ type: 'healthy' }]);
});

it('ignores the result of a previous address', async () => {
  const fleet = await createTestFleet();
  await fleet.checkHealth();
  fleet.runtime.store.dispatch(storeProfiles([{ ...fleet.getProfiles()[0], host: '192.0.2.99' }]));
  expect(getStatuses(fleet, 'dc1-leaf-01')).toEqual([]);
});

it('clears a certificate failure when the pin is replaced', async () => {
  const fleet = await createTestFleet({ getProfileOverrides: () => ({ pinnedFingerprint: '0'.repeat(64) }) });
  await fleet.checkHealth();
  fleet.runtime.store.dispatch(
    pinFingerprint({ profile: fleet.getProfiles()[0], fingerprint: '1'.repeat(64), time: 0 }),
  );
  expect(getStatuses(fleet, 'dc1-leaf-01')).toEqual([]);
});
