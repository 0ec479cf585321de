import type { Credential } from '../../../../src/lib/transport/credential';
import { adminCredential, readOnlyCredential } from '../../../testCredentials';
import { hashText } from '../../counters';
import { getEntries, getNumber, getObject, getText, type JsonObject } from '../datastore/json';
import { createRefusalError } from '../datastore/RestconfError';
import type { DeviceModule } from '../DeviceModule';
import type { DeviceState } from '../state/DeviceState';

export const ADMIN_PRIVILEGE = 15;
const DEFAULT_PRIVILEGE = 1;

/** Has the shape of a type 9 secret. It is not scrypt, which would cost more than the rest of a request. */
function hashSecret({ username, password }: Credential): JsonObject {
  const salt = ''.padEnd(14, hashText(username).toString(36));
  const digest = ''.padEnd(43, hashText(`${salt}${password}`).toString(36));
  return { encryption: '9', secret: `$9$${salt}$${digest}` };
}

/** Returns the user's privilege level, or null when the login is refused. */
export function authenticateUser({ config }: DeviceState, credential: Credential): number | null {
  const user = getEntries(config, 'username').find(({ name }) => name === credential.username);
  const isAccepted =
    getText(user, 'secret/secret') === hashSecret(credential).secret ||
    getText(user, 'password/password') === credential.password;
  return isAccepted ? (getNumber(user, 'privilege') ?? DEFAULT_PRIVILEGE) : null;
}

export const userModule: DeviceModule = {
  subtrees: { username: { keys: ['name'] } },

  createInitialConfig: () => ({
    username: [
      { name: adminCredential.username, privilege: ADMIN_PRIVILEGE, secret: hashSecret(adminCredential) },
      { name: readOnlyCredential.username, secret: hashSecret(readOnlyCredential) },
    ],
  }),

  /** Merging a plain secret without `encryption` leaves the stored type 9, and IOS refuses the pair. */
  validateChange({ config }) {
    for (const user of getEntries(config, 'username')) {
      const encryption = getText(user, 'secret/encryption') ?? '0';
      if (encryption !== '0' && !getText(user, 'secret/secret')?.startsWith('$')) {
        throw createRefusalError(`secret of ${user.name} is not a type ${encryption} hash`);
      }
      if (user.secret && user.password)
        throw createRefusalError(`${user.name} has both a password and a secret`);
    }
  },

  applySideEffects({ config }) {
    for (const user of getEntries(config, 'username')) {
      const { encryption = '0', secret } = getObject(user, 'secret') ?? {};
      if (secret !== undefined && String(encryption) === '0') {
        user.secret = hashSecret({ username: String(user.name), password: String(secret) });
      }
    }
  },
};
