import { randomUUID } from 'node:crypto';
import { createProfileFields } from '../../../server/test/support/createProfileFields';
import { seedGroups } from '../../../server/test/support/seedGroups';
import { runQuery } from '../../../server/test/support/temporaryDatabase';
import { startSyncServer } from '../../../test/e2e/startSyncServer';
import { FakeSyncApi } from '../../../test/fakes/FakeSyncApi';
import { createHttpSyncApi } from './createHttpSyncApi';

const EARLIER = '2025-03-01T11:59:59.999Z';
const LATER = '2025-03-01T12:00:00.001Z';

function createProfile(overrides = {}) {
  return { id: randomUUID(), ...createProfileFields(overrides) };
}

async function startFakeBackend() {
  let clockOffsetMs = 0;
  const api = new FakeSyncApi({ getCurrentTimeMs: () => Date.now() + clockOffsetMs });
  return {
    api,
    ageLinkCodes: (seconds) => (clockOffsetMs = seconds * 1000),
    seedProfiles: (installId, count) =>
      api.seedProfiles(
        installId,
        Array.from({ length: count }, () => createProfile()),
      ),
    resetClock: () => (clockOffsetMs = 0),
  };
}

async function startRealBackend() {
  const { url, databaseUrl, stopServer } = await startSyncServer({
    environment: { LINK_ATTEMPT_LIMIT: '1000' },
  });
  return {
    api: createHttpSyncApi(url),
    ageLinkCodes: (seconds) =>
      runQuery(databaseUrl, 'update link_codes set expires_at = expires_at - make_interval(secs => $1)', [
        seconds,
      ]),
    seedProfiles: (installId, count) => seedGroups(databaseUrl, [installId], count),
    stopServer,
  };
}

describe.each([
  ['FakeSyncApi', startFakeBackend],
  ['the sync server', startRealBackend],
])('%s', (_name, startBackend) => {
  let backend, api, phoneId, tabletId, thirdId;

  async function linkDevices(issuingId, joiningId) {
    const { code } = await api.createLinkCode(issuingId, 'Issuer');
    return api.redeemLinkCode(joiningId, code, 'Joiner');
  }

  async function getProfiles(installId, since = null) {
    return (await api.listProfiles(installId, since)).profiles;
  }

  async function getDeviceId(installId) {
    return (await api.listDevices(installId)).find((device) => device.isCurrent).id;
  }

  function expectRefusal(request, kind) {
    return expect(request).rejects.toMatchObject({ name: 'SyncError', kind });
  }

  beforeAll(async () => {
    backend = await startBackend();
    api = backend.api;
  });
  afterAll(() => backend?.stopServer?.());
  beforeEach(() => {
    backend.resetClock?.();
    [phoneId, tabletId, thirdId] = [randomUUID(), randomUUID(), randomUUID()];
  });

  describe('putProfile', () => {
    it('stores the synced fields only', async () => {
      const profile = createProfile({ name: "Zürich '; drop 🛜" });
      await api.putProfile(phoneId, { ...profile, pinnedFingerprint: 'ab12', credentialRef: 'credential-1' });
      expect(await getProfiles(phoneId)).toEqual([profile]);
    });

    it.each([
      ['a later edit replaces an edit', {}, { updatedAt: LATER }, 'candidate'],
      ['an earlier edit loses to an edit', {}, { updatedAt: EARLIER }, 'stored'],
      ['an earlier edit loses to a tombstone', { deleted: true }, { updatedAt: EARLIER }, 'stored'],
      ['an earlier tombstone loses to an edit', {}, { updatedAt: EARLIER, deleted: true }, 'stored'],
      ['a later edit replaces a tombstone', { deleted: true }, { updatedAt: LATER }, 'candidate'],
      ['a tie between edits keeps the stored one', {}, {}, 'stored'],
      ['a tie goes to a new tombstone', {}, { deleted: true }, 'candidate'],
      ['a tie goes to a stored tombstone', { deleted: true }, {}, 'stored'],
    ])('%s', async (_title, storedFields, candidateFields, expectedName) => {
      const { id } = await api.putProfile(phoneId, createProfile({ name: 'stored', ...storedFields }));
      const winner = await api.putProfile(
        phoneId,
        createProfile({ id, name: 'candidate', ...candidateFields }),
      );
      expect(winner.name).toBe(expectedName);
      expect(await getProfiles(phoneId)).toEqual([winner]);
    });

    it('converts updatedAt to UTC', async () => {
      const winner = await api.putProfile(phoneId, createProfile({ updatedAt: '2025-03-01T14:00:00+02:00' }));
      expect(winner.updatedAt).toBe('2025-03-01T12:00:00.000Z');
    });

    it('accepts updatedAt 4 minutes in the future', async () => {
      const profile = createProfile({ updatedAt: new Date(Date.now() + 4 * 60_000).toISOString() });
      expect(await api.putProfile(phoneId, profile)).toEqual(profile);
    });

    it('refuses updatedAt 6 minutes in the future', async () => {
      const profile = createProfile({ updatedAt: new Date(Date.now() + 6 * 60_000).toISOString() });
      await expectRefusal(api.putProfile(phoneId, profile), 'timestampInFuture');
    });

    it('refuses an invalid field', async () => {
      await expectRefusal(api.putProfile(phoneId, createProfile({ port: 0 })), 'invalidRequest');
    });

    it('refuses profile 5,001', async () => {
      await backend.seedProfiles(phoneId, 5000);
      await expectRefusal(api.putProfile(phoneId, createProfile()), 'profileLimitExceeded');
    });

    it('accepts a profile in a full group after a deletion', async () => {
      await backend.seedProfiles(phoneId, 4999);
      const lastProfile = await api.putProfile(phoneId, createProfile());
      await api.putProfile(phoneId, { ...lastProfile, deleted: true });
      expect(await api.putProfile(phoneId, createProfile())).toMatchObject({ deleted: false });
    });

    it('keeps the same profile ID separate in two groups', async () => {
      const phoneProfile = await api.putProfile(phoneId, createProfile());
      const tabletProfile = { ...phoneProfile, name: 'other', updatedAt: LATER };
      await api.putProfile(tabletId, tabletProfile);
      expect(await getProfiles(phoneId)).toEqual([phoneProfile]);
      expect(await getProfiles(tabletId)).toEqual([tabletProfile]);
    });

    it("never returns another group's later version as the winner", async () => {
      const { id } = await api.putProfile(phoneId, createProfile({ name: 'private', updatedAt: LATER }));
      expect(await api.putProfile(tabletId, createProfile({ id }))).toEqual(createProfile({ id }));
    });
  });

  describe('listProfiles', () => {
    it('returns an empty page for an unknown install', async () => {
      expect(await api.listProfiles(phoneId, null)).toEqual({
        profiles: [],
        nextSince: '1970-01-01T00:00:00.000Z',
        hasMore: false,
      });
    });

    it('returns nothing new after a losing write', async () => {
      const profile = await api.putProfile(phoneId, createProfile());
      const { nextSince } = await api.listProfiles(phoneId, null);
      await api.putProfile(phoneId, { ...profile, updatedAt: EARLIER });
      expect(await api.listProfiles(phoneId, nextSince)).toEqual({ profiles: [], nextSince, hasMore: false });
    });

    it('delivers an offline edit whose updatedAt precedes since', async () => {
      await api.putProfile(phoneId, createProfile());
      const { nextSince } = await api.listProfiles(phoneId, null);
      const offlineProfile = await api.putProfile(phoneId, createProfile({ updatedAt: EARLIER }));
      expect(await getProfiles(phoneId, nextSince)).toEqual([offlineProfile]);
    });

    it('pages through every record once', async () => {
      await backend.seedProfiles(phoneId, 1000);
      const firstPage = await api.listProfiles(phoneId, null);
      const secondPage = await api.listProfiles(phoneId, firstPage.nextSince);
      expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
      expect(new Set([...firstPage.profiles, ...secondPage.profiles].map(({ id }) => id)).size).toBe(1000);
    });
  });

  describe('redeemLinkCode', () => {
    it('lists both devices', async () => {
      expect(await linkDevices(phoneId, tabletId)).toMatchObject([
        { name: 'Issuer', isCurrent: false },
        { name: 'Joiner', isCurrent: true },
      ]);
    });

    it("delivers each device's profiles to the other from its previous since", async () => {
      const phoneProfile = await api.putProfile(phoneId, createProfile());
      const tabletProfile = await api.putProfile(tabletId, createProfile());
      await api.putProfile(phoneId, createProfile());
      const phonePage = await api.listProfiles(phoneId, null);
      const tabletPage = await api.listProfiles(tabletId, null);
      await linkDevices(phoneId, tabletId);
      expect(await getProfiles(phoneId, phonePage.nextSince)).toContainEqual(tabletProfile);
      expect(await getProfiles(tabletId, tabletPage.nextSince)).toContainEqual(phoneProfile);
    });

    it.each([
      [{ updatedAt: LATER }, 'joiner'],
      [{ updatedAt: EARLIER }, 'issuer'],
      [{ deleted: true }, 'joiner'],
      [{}, 'issuer'],
    ])("resolves the joiner's version %j of a shared ID to the %s's", async (joinerFields, expectedName) => {
      const profile = await api.putProfile(phoneId, createProfile({ name: 'issuer' }));
      await api.putProfile(tabletId, { ...profile, name: 'joiner', ...joinerFields });
      await linkDevices(phoneId, tabletId);
      expect(await getProfiles(phoneId)).toMatchObject([{ name: expectedName }]);
    });

    it("also links the joiner's other devices", async () => {
      await linkDevices(tabletId, thirdId);
      await linkDevices(phoneId, tabletId);
      expect(await api.listDevices(thirdId)).toHaveLength(3);
    });

    it('ignores letter case and separators', async () => {
      const { code } = await api.createLinkCode(phoneId, 'Phone');
      const typedCode = ` ${code.toLowerCase().replaceAll('-', ' ')}\n`;
      expect(await api.redeemLinkCode(tabletId, typedCode, 'Tablet')).toHaveLength(2);
    });

    it('accepts a code after 9 minutes', async () => {
      const { code } = await api.createLinkCode(phoneId, 'Phone');
      await backend.ageLinkCodes(540);
      expect(await api.redeemLinkCode(tabletId, code, 'Tablet')).toHaveLength(2);
    });

    it.each([
      ['10 minutes', () => backend.ageLinkCodes(600)],
      ['its first use', (code) => api.redeemLinkCode(thirdId, code, 'Third')],
      ['a newer code', () => api.createLinkCode(phoneId, 'Phone')],
      ['an erase', () => api.eraseGroup(phoneId)],
    ])('refuses a code after %s', async (_title, invalidateCode) => {
      const { code } = await api.createLinkCode(phoneId, 'Phone');
      await invalidateCode(code);
      await expectRefusal(api.redeemLinkCode(tabletId, code, 'Tablet'), 'linkCodeInvalid');
    });

    it('refuses a merge above 5,000 profiles and changes nothing', async () => {
      await backend.seedProfiles(phoneId, 5000);
      const tabletProfile = await api.putProfile(tabletId, createProfile());
      await expectRefusal(linkDevices(phoneId, tabletId), 'profileLimitExceeded');
      expect(await getProfiles(tabletId)).toEqual([tabletProfile]);
    });

    it('counts a shared ID once against the limit', async () => {
      await backend.seedProfiles(phoneId, 5000);
      await api.putProfile(tabletId, (await getProfiles(phoneId))[0]);
      expect(await linkDevices(phoneId, tabletId)).toHaveLength(2);
    });

    it("refuses the group's own code without consuming it", async () => {
      const { code } = await api.createLinkCode(phoneId, 'Phone');
      await expectRefusal(api.redeemLinkCode(phoneId, code, 'Phone'), 'alreadyLinked');
      expect(await api.redeemLinkCode(tabletId, code, 'Tablet')).toHaveLength(2);
    });
  });

  describe('unlinkDevice', () => {
    it("ends only the unlinked device's access", async () => {
      await linkDevices(phoneId, tabletId);
      const profile = await api.putProfile(tabletId, createProfile());
      await api.unlinkDevice(phoneId, await getDeviceId(tabletId));
      expect(await getProfiles(tabletId)).toEqual([]);
      expect(await getProfiles(phoneId)).toEqual([profile]);
    });

    it("revokes the unlinked device's code", async () => {
      await linkDevices(phoneId, tabletId);
      const { code } = await api.createLinkCode(tabletId, 'Tablet');
      await api.unlinkDevice(phoneId, await getDeviceId(tabletId));
      await expectRefusal(api.redeemLinkCode(tabletId, code, 'Tablet'), 'linkCodeInvalid');
    });

    it("refuses another group's device", async () => {
      await api.putProfile(phoneId, createProfile());
      await api.putProfile(tabletId, createProfile());
      await expectRefusal(api.unlinkDevice(phoneId, await getDeviceId(tabletId)), 'notFound');
    });
  });

  describe('eraseGroup', () => {
    it('removes the group from every linked device', async () => {
      await api.putProfile(phoneId, createProfile());
      await linkDevices(phoneId, tabletId);
      await api.eraseGroup(tabletId);
      expect(await getProfiles(phoneId)).toEqual([]);
      expect(await api.listDevices(phoneId)).toEqual([]);
    });

    it("keeps another group's record with the same ID", async () => {
      const profile = await api.putProfile(phoneId, createProfile());
      await api.putProfile(tabletId, profile);
      await api.eraseGroup(tabletId);
      expect(await getProfiles(phoneId)).toEqual([profile]);
    });

    it('succeeds for an unknown install', async () => {
      await expect(api.eraseGroup(phoneId)).resolves.toBeUndefined();
    });
  });
});
