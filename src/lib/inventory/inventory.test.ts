import { adminCredential, readOnlyCredential } from '../../../dev/testCredentials';
import { createTestEnvironment } from '../../../test/createTestEnvironment';
import { createAppRuntime } from '../createAppRuntime';
import { probeCertificates } from '../fleet/probeCertificates';
import { listReadyFields, parseProfileCsv } from '../profiles/parseProfileCsv';
import { recordLoginRefusal } from '../store/loginRefusalsSlice';
import { deleteProfile, replaceCredential } from '../store/profileCommands';
import { pinFingerprint, selectProfiles, storeProfiles } from '../store/profilesSlice';
import { updateSettings } from '../store/settingsSlice';
import { pinFingerprints, selectUnpinnedProfiles } from './fingerprintReview';
import { importProfiles } from './importProfiles';
import { updatePasswords } from './updatePasswords';

const FIELDS = listReadyFields(parseProfileCsv('Name,Host\na,192.0.2.11\nb,192.0.2.12\nc,198.51.100.2').rows);
const NEW_PASSWORD = `${adminCredential.password}-rotated`;
const PASSWORD_ONLY = { username: '', password: NEW_PASSWORD };

let runtime, services, network;
beforeEach(() => {
  ({ runtime, services, network } = createTestEnvironment());
});

const listProfiles = () => selectProfiles(runtime.store.getState());
const loadCredentials = () => Promise.all(listProfiles().map(runtime.credentialStore.loadCredential));
const countStoredCredentials = () =>
  [...services.secureStore.items.keys()].filter((key) => key.startsWith('credential.')).length;

/** Options under which every secure-store write after the second credential calls `writeItem`. */
function interruptAfterTwoWrites(writeItem = () => Promise.reject(new Error('keychain is locked'))) {
  return {
    onProgress({ finishedCount }) {
      if (finishedCount === 2) jest.spyOn(services.secureStore, 'setItem').mockImplementation(writeItem);
    },
  };
}

async function restartRuntime() {
  await runtime.persistor.flush();
  runtime = createAppRuntime(services);
  await new Promise(setImmediate);
}

describe('importProfiles', () => {
  it('saves a login for every profile that survives a restart', async () => {
    await importProfiles(runtime, FIELDS, adminCredential);
    await restartRuntime();
    expect(await loadCredentials()).toEqual([adminCredential, adminCredential, adminCredential]);
  });

  it('stores the profiles in one dispatch', async () => {
    const dispatch = jest.spyOn(runtime.store, 'dispatch');
    await importProfiles(runtime, FIELDS, adminCredential);
    expect(dispatch.mock.calls.filter(([action]) => action.type.startsWith('profiles/'))).toHaveLength(1);
  });

  it('applies the default trust mode from Settings', async () => {
    runtime.store.dispatch(updateSettings({ defaultTrustMode: 'strict' }));
    await importProfiles(runtime, FIELDS, adminCredential);
    expect(listProfiles()[0].trustMode).toBe('strict');
  });

  it('leaves only the earlier profile and its credential after a failure', async () => {
    await importProfiles(runtime, [{ ...FIELDS[0], host: 'earlier' }], readOnlyCredential);
    const { status } = await importProfiles(runtime, FIELDS, adminCredential, interruptAfterTwoWrites());
    expect([status, await loadCredentials(), countStoredCredentials()]).toEqual([
      'failed',
      [readOnlyCredential],
      1,
    ]);
  });

  it('leaves nothing after a cancellation', async () => {
    const controller = new AbortController();
    const { status } = await importProfiles(runtime, FIELDS, adminCredential, {
      signal: controller.signal,
      onProgress: ({ finishedCount }) => finishedCount === 2 && controller.abort(),
    });
    expect([status, listProfiles(), countStoredCredentials()]).toEqual(['cancelled', [], 0]);
  });

  it('deletes the credentials of a terminated import at the next launch', async () => {
    void importProfiles(
      runtime,
      FIELDS,
      adminCredential,
      interruptAfterTwoWrites(() => new Promise(() => {})),
    );
    await new Promise(setImmediate);
    expect(countStoredCredentials()).toBe(2);
    await restartRuntime();
    expect(countStoredCredentials()).toBe(0);
  });
});

describe('updatePasswords', () => {
  beforeEach(() => importProfiles(runtime, FIELDS, adminCredential));

  it('keeps each saved username and changes only the selection', async () => {
    await replaceCredential(runtime, listProfiles()[1], readOnlyCredential);
    await updatePasswords(runtime, listProfiles().slice(0, 2), PASSWORD_ONLY);
    expect(await loadCredentials()).toEqual([
      { ...adminCredential, password: NEW_PASSWORD },
      { ...readOnlyCredential, password: NEW_PASSWORD },
      adminCredential,
    ]);
  });

  it('saves a typed username for profiles with and without a login', async () => {
    runtime.store.dispatch(storeProfiles([{ ...listProfiles()[2], credentialRef: null }]));
    await updatePasswords(runtime, listProfiles(), readOnlyCredential);
    expect(await loadCredentials()).toEqual([readOnlyCredential, readOnlyCredential, readOnlyCredential]);
  });

  it('writes nothing when a username is neither typed nor saved', async () => {
    await runtime.credentialStore.deleteCredential(listProfiles()[2]);
    const { status } = await updatePasswords(runtime, listProfiles(), PASSWORD_ONLY);
    expect([status, await loadCredentials()]).toEqual([
      'usernameMissing',
      [adminCredential, adminCredential, null],
    ]);
  });

  it('keeps the old password of the profiles after a failed write', async () => {
    const state = await updatePasswords(runtime, listProfiles(), PASSWORD_ONLY, interruptAfterTwoWrites());
    expect(state).toEqual({ status: 'failed', finishedCount: 2, switchCount: 3 });
    expect((await loadCredentials())[2]).toEqual(adminCredential);
  });

  it('clears a remembered login refusal', async () => {
    runtime.store.dispatch(recordLoginRefusal({ profileId: listProfiles()[0].id, scope: 'allSwitches' }));
    await updatePasswords(runtime, listProfiles(), PASSWORD_ONLY);
    expect(runtime.store.getState().loginRefusals).toEqual({});
  });

  it('restores nothing of a profile that was deleted meanwhile', async () => {
    const profiles = listProfiles();
    await deleteProfile(runtime, profiles[2]);
    await updatePasswords(runtime, profiles, readOnlyCredential);
    expect([listProfiles().length, countStoredCredentials()]).toEqual([2, 2]);
  });
});

describe('pinFingerprints', () => {
  let probes;
  beforeEach(async () => {
    await importProfiles(runtime, FIELDS, adminCredential);
    network.getSwitch('hq-floor2').faults.connectionError = 'unreachable';
    probes = await probeCertificates(services.switchTransport, listProfiles());
  });

  it('pins the certificate that each reachable switch presented', () => {
    pinFingerprints(runtime, probes);
    expect(listProfiles().map(({ pinnedFingerprint }) => pinnedFingerprint)).toEqual([
      network.getSwitch('dc1-leaf-01').getCertificate().fingerprint,
      network.getSwitch('dc1-leaf-02').getCertificate().fingerprint,
      null,
    ]);
  });

  it('never replaces an existing pin', () => {
    runtime.store.dispatch(
      pinFingerprint({ profile: listProfiles()[0], fingerprint: 'ab'.repeat(32), time: 0 }),
    );
    pinFingerprints(runtime, probes);
    expect(listProfiles()[0].pinnedFingerprint).toBe('ab'.repeat(32));
  });

  it('skips a profile whose address changed after the probe', () => {
    runtime.store.dispatch(storeProfiles([{ ...listProfiles()[0], port: 8443 }]));
    pinFingerprints(runtime, probes);
    expect(listProfiles()[0].pinnedFingerprint).toBeNull();
  });

  it('offers only trust-on-first-use profiles for review', () => {
    const [first, second] = listProfiles();
    runtime.store.dispatch(
      storeProfiles([
        { ...first, trustMode: 'strict' },
        { ...second, trustMode: 'lab' },
      ]),
    );
    expect(selectUnpinnedProfiles(runtime.store.getState())).toMatchObject([{ name: 'c' }]);
  });
});
