import { SHA256 } from 'crypto-es';
import type { Credential } from '../../../../src/lib/transport/credential';
import { adminCredential, readOnlyCredential } from '../../../testCredentials';
import { refuseIf } from '../engine/cliError';
import { getValue, listChildren, type ConfigNode } from '../engine/configTree';
import type { ApplyContext, NxosModule } from '../engine/NxosModule';
import { createTable } from '../formatting';
import type { Login } from '../runCommands';

interface User {
  /** `!` when the user has no password. */
  passwordHash: string;
  roles: string[];
}

const ROLE_PATTERN = /^((network|vdc)-(admin|operator)|dev-ops|priv-(\d|1[0-5]))$/;
const ADMIN_ROLES = ['network-admin', 'vdc-admin', 'priv-15'];

function hashPassword(password: string): string {
  return `$5$SIMULA$${SHA256(password).toString().slice(0, 43)}`;
}

function readUsers(root: ConfigNode): Map<string, User> {
  const users = new Map<string, User>();
  for (const { text } of listChildren(root, 'username ')) {
    const [, name, passwordHash = '!', role] =
      /^username (\S+)(?: password 5 (\S+) )? role (\S+)$/.exec(text) ?? [];
    if (!name || !role) continue;
    const user = users.get(name) ?? { passwordHash, roles: [] };
    users.set(name, { ...user, roles: [...user.roles, role] });
  }
  return users;
}

/** No simulated AAA server answers, so a login through a group succeeds only by its local fallback. */
function allowsLocalLogin(root: ConfigNode): boolean {
  const methods = getValue(root, 'aaa authentication login default') ?? 'local';
  return (
    methods.endsWith('local') || !root.children.has('aaa authentication login default fallback error local')
  );
}

export function findLogin(root: ConfigNode, { username, password }: Credential): Login | null {
  if (!allowsLocalLogin(root)) return null;
  const user = readUsers(root).get(username);
  if (user?.passwordHash !== hashPassword(password)) return null;
  return { username, isAdmin: user.roles.some((role) => ADMIN_ROLES.includes(role)) };
}

/** Returns the user after the command, or null when the command deletes it. */
function editUser({
  parent,
  isNegated,
  username,
  values: [name, encoding, password, role],
}: ApplyContext): User | null {
  const user = readUsers(parent).get(name);
  const { passwordHash = '!', roles = [] } = user ?? {};
  refuseIf(role && !ROLE_PATTERN.test(role), `ERROR: role ${role} does not exist`);
  if (isNegated) {
    refuseIf(!user, `ERROR: user ${name} does not exist`);
    refuseIf(!role && (name === username || name === 'admin'), `ERROR: cannot delete user ${name}`);
    const remainingRoles = roles.filter((otherRole) => otherRole !== role);
    refuseIf(remainingRoles.length === 0, 'ERROR: cannot remove the last role of a user');
    return role ? { passwordHash, roles: remainingRoles } : null;
  }
  const isCleartext = password !== '' && encoding !== '5';
  refuseIf(
    isCleartext && password.length < 8,
    'Wrong Password, Reason: [Length should be at least 8 characters]',
  );
  const mergedRoles = [...new Set([...roles, role])].filter(Boolean);
  return {
    passwordHash: isCleartext ? hashPassword(password) : password || passwordHash,
    roles: mergedRoles.length > 0 ? mergedRoles : ['network-operator'],
  };
}

export const usersModule: NxosModule = {
  section: 'users',
  rules: [
    {
      mode: 'config',
      pattern: /^username (\S{1,28})(?: password(?: ([05]))? (\S+) ?)?(?: role (\S+))?$/,
      // The first line holds the password and one role; each further role has its own line.
      key: ([name, , password, role]) => (password ? `username ${name}` : `username ${name} role ${role}`),
      apply(context) {
        const {
          parent,
          storeLine,
          values: [name],
        } = context;
        const user = editUser(context);
        for (const { key } of listChildren(parent, `username ${name} `)) parent.children.delete(key);
        if (!user) parent.children.delete(`snmp-server user ${name}`);
        user?.roles.forEach((role, index) => {
          storeLine(`username ${name}${index === 0 ? ` password 5 ${user.passwordHash} ` : ''} role ${role}`);
        });
      },
    },
  ],
  showCommands: [
    {
      pattern: /^show user-account$/,
      getJson: ({ state }) =>
        createTable(
          'template',
          Array.from(readUsers(state.config), ([name, { roles }]) => ({
            usr_name: name,
            expire_date: 'this user account has no expiry date',
            ...createTable(
              'role',
              roles.map((role) => ({ role })),
            ),
          })),
        ),
    },
  ],
  createInitialConfig: () => [
    `username ${adminCredential.username} password ${adminCredential.password} role network-admin`,
    `username ${readOnlyCredential.username} password ${readOnlyCredential.password} role network-operator`,
  ],
};
