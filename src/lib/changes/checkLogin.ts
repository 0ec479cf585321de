import { createSwitchConnection, type SwitchConnection } from '../connection/createSwitchConnection';
import { replaceCredential } from '../store/profileCommands';
import { selectProfile } from '../store/profilesSlice';
import type { ChangeContext } from './ChangeDefinition';
import type { ChangeRecord } from './history/ChangeRecord';
import { isSameEndpoint } from '../profiles/endpoint';

interface LoginResult {
  loginCheck: ChangeRecord['loginCheck'];
  /** The connection to read back with. */
  connection: SwitchConnection;
}

/** The password is stored only if it logs in; a TACACS+ account can share its name with the local one that changed. */
async function adoptPassword(
  { runtime, connection }: ChangeContext,
  password: string,
): Promise<SwitchConnection | null> {
  const profile = selectProfile(runtime.store.getState(), connection.profileId);
  if (!profile || !isSameEndpoint(profile, connection.endpoint)) return null;
  const credential = { username: connection.username, password };
  const credentialStore = { ...runtime.credentialStore, loadCredential: async () => credential };
  const newConnection = await createSwitchConnection(
    { ...runtime, credentialStore },
    { ...profile, platform: connection.driver.platform },
  );
  if (!(await newConnection.driver.verifyLogin())) return null;
  await replaceCredential(runtime, profile, credential);
  return newConnection;
}

/** Logs in afresh after a change that affects logins. The existing session is kept for a rollback. */
export async function checkLogin(
  context: ChangeContext,
  newPassword: string | undefined,
): Promise<LoginResult> {
  const { connection } = context;
  try {
    const newConnection = newPassword === undefined ? null : await adoptPassword(context, newPassword);
    if (newConnection) return { loginCheck: 'passwordUpdated', connection: newConnection };
    return { loginCheck: (await connection.driver.verifyLogin()) ? 'accepted' : 'refused', connection };
  } catch {
    return { loginCheck: 'unknown', connection };
  }
}
