import { adminCredential } from '../../../dev/testCredentials';
import { createTestSwitch } from '../../../test/createTestEnvironment';
import { deleteProfile, saveProfile } from './profileCommands';

it('keeps the pin and credential when a profile is renamed', async () => {
  const { runtime, profile } = await createTestSwitch('dc1-leaf-01');
  const edit = {
    savedProfile: profile,
    fields: { ...profile, name: 'leaf' },
    credential: { username: '', password: '' },
  };
  const { pinnedFingerprint, credentialRef } = profile;
  expect(await saveProfile(runtime, edit)).toMatchObject({ pinnedFingerprint, credentialRef });
});

it('drops the pin and the detected platform when the host changes', async () => {
  const { runtime, profile } = await createTestSwitch('dc1-leaf-01');
  const edit = {
    savedProfile: profile,
    fields: { ...profile, host: '192.0.2.12' },
    credential: adminCredential,
  };
  expect(await saveProfile(runtime, edit)).toMatchObject({ pinnedFingerprint: null, platform: 'unknown' });
});

it('keeps the saved username when only the password is entered', async () => {
  const { runtime, profile } = await createTestSwitch('dc1-leaf-01');
  await saveProfile(runtime, {
    savedProfile: profile,
    fields: profile,
    credential: { username: '', password: 'rotated' },
  });
  expect(await runtime.credentialStore.loadCredential(profile)).toEqual({
    ...adminCredential,
    password: 'rotated',
  });
});

it('removes the credential of a deleted profile', async () => {
  const { runtime, services, profile } = await createTestSwitch('dc1-leaf-01');
  await deleteProfile(runtime, profile);
  expect(services.secureStore.items.has(profile.credentialRef)).toBe(false);
});
