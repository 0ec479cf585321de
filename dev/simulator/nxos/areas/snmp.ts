import { SHA256 } from 'crypto-es';
import { snmpCommunity } from '../../../testCredentials';
import { MONITORING_ADDRESS } from '../../managementServers';
import { getValue } from '../engine/configTree';
import type { ApplyContext, NxosModule } from '../engine/NxosModule';

function localizeKey(password: string): string {
  return `0x${SHA256(password).toString().slice(0, 32)}`;
}

/** Creating, editing or deleting an SNMP user does the same to the login account of that name. */
function applyUser({ parent, isNegated, runCommand, storeLine, values }: ApplyContext): void {
  const [name, typedRole, algorithm, authPassword, privacyPassword] = values;
  if (isNegated) return runCommand(`no username ${name}`);
  const role = typedRole || getValue(parent, `snmp-server user ${name}`)?.split(' ')[0] || 'network-operator';
  runCommand(`username ${name} password 0 ${authPassword} role ${role}`);
  const privacy = privacyPassword && ` priv aes-128 ${localizeKey(privacyPassword)}`;
  storeLine(
    `snmp-server user ${name} ${role} auth ${algorithm} ${localizeKey(authPassword)}${privacy} localizedkey`,
  );
}

export const snmpModule: NxosModule = {
  section: 'snmp',
  rules: [
    { mode: 'config', pattern: /^snmp-server contact (.+)$/, key: 'snmp-server contact' },
    { mode: 'config', pattern: /^snmp-server location (.+)$/, key: 'snmp-server location' },
    {
      mode: 'config',
      pattern:
        /^snmp-server user (\S+)(?: (\S+))? auth (md5|sha|sha-256) (\S+)(?: priv aes-128 (\S+))?( localizedkey)?$/,
      noPattern: /^snmp-server user (\S+)$/,
      key: 'snmp-server user $1',
      apply: applyUser,
    },
    {
      mode: 'config',
      pattern:
        /^snmp-server host \S+ (?:traps version 1|(?:traps|informs) version (?:2c|3 (?:auth|noauth|priv))) \S+(?: udp-port \d+)?$/,
    },
    {
      mode: 'config',
      pattern: /^snmp-server host \S+ (?:use-vrf|filter-vrf|source-interface) \S+(?: udp-port \d+)?$/,
    },
    {
      mode: 'config',
      pattern: /^snmp-server community (\S{1,32}) group (\S+)$/,
      noPattern: /^snmp-server community (\S+)$/,
      key: 'snmp-server community $1',
      afterApply({ parent, isNegated, values: [name] }) {
        if (isNegated) parent.children.delete(`snmp-server community ${name} acl`);
      },
    },
    {
      mode: 'config',
      pattern: /^snmp-server community (\S{1,32}) use-ipv4acl \S+(?: use-ipv6acl \S+)?$/,
      key: 'snmp-server community $1 acl',
    },
  ],
  createInitialConfig: () => [
    'snmp-server contact noc@example.net',
    'snmp-server location DC1 row A rack 4',
    `snmp-server community ${snmpCommunity} group network-operator`,
    `snmp-server host ${MONITORING_ADDRESS} traps version 2c ${snmpCommunity}`,
    `snmp-server host ${MONITORING_ADDRESS} use-vrf management`,
  ],
};
