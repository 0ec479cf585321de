import { createSwitchConnection } from '../connection/createSwitchConnection';
import { isSameEndpoint } from '../profiles/endpoint';
import { replaceCredential } from '../store/profileCommands';
import { selectProfile } from '../store/profilesSlice';
import type { ChangeContext } from './ChangeDefinition';
import type { ChangeRecord } from './history/ChangeRecord';

/** The password is saved only if it logs in; a TACACS+ account can share its name with the local one that changed. */
async function verifyAndSavePassword(
  { runtime, connection }: ChangeContext,
  password: string,
): Promise<boolean> {
  const profile = selectProfile(runtime.store.getState(), connection.profileId);
  if (!profile || !isSameEndpoint(profile, connection.endpoint)) return false;
  const credential = { username: connection.username, password };
  const credentialStore = { ...runtime.credentialStore, loadCredential: async () => credential };
  const { driver } = await createSwitchConnection(
    { ...runtime, credentialStore },
    { ...profile, platform: connection.driver.platform },
  );
  if (!(await driver.verifyLogin())) return false;
  // Every screen shares this connection, and its next poll with the old password would be a failed login.
  connection.driver = driver;
  await replaceCredential(runtime, profile, credential);
  return true;
}

/** Reauthenticates after a change that affects logins. The existing session is kept for a rollback. */
export async function checkLogin(
  context: ChangeContext,
  newPassword: string | undefined,
): Promise<ChangeRecord['loginCheck']> {
  try {
    if (newPassword !== undefined && (await verifyAndSavePassword(context, newPassword)))
      return 'passwordUpdated';
    return (await context.connection.driver.verifyLogin()) ? 'accepted' : 'refused';
  } catch {
    return 'unknown';
  }
}
