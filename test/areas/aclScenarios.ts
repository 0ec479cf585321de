import { findAcl, listBindings, removeAcl, setAcl } from '../../src/lib/config/acl/aclObjects';
import { aclArea } from '../../src/lib/config/acl/area';
import type { Acl, AclConfig, AclKind } from '../../src/lib/config/acl/schema';
import { groupByDirection, type InterfacesByDirection } from '../../src/lib/config/shared/direction';
import type { Platform } from '../../src/lib/model/platform';
import type { AreaScenario } from './runAreaScenario';

export const ACCESS_PORTS = { nxos: 'Ethernet1/12', iosxe: 'GigabitEthernet1/0/1' };
export const EXTENDED_ACL_PATH =
  '/restconf/data/Cisco-IOS-XE-native:native/ip/access-list/Cisco-IOS-XE-acl:extended';

const UNBOUND = { in: [], out: [] };

export function buildAcl(name: string, entryTexts: Record<number, string>, kind: AclKind = 'extended'): Acl {
  const entries = Object.entries(entryTexts).map(([sequence, text]) => ({
    sequence: Number(sequence),
    text,
  }));
  return { name, kind, hasStatistics: false, unmodelledLines: [], entries };
}

/** Replaces the entries and keeps the rest, as the editor does. */
export function setEntries(config: AclConfig, name: string, entryTexts: Record<number, string>): AclConfig {
  const { entries, ...defaults } = buildAcl(name, entryTexts);
  return setAcl(
    config,
    { ...defaults, ...findAcl(config, name), entries },
    groupByDirection(listBindings(config, name)),
  );
}

function setBindings(config: AclConfig, name: string, interfaceNames: InterfacesByDirection): AclConfig {
  return setAcl(config, findAcl(config, name) ?? buildAcl(name, {}), interfaceNames);
}

function getBoundInterfaces(platform: Platform): InterfacesByDirection {
  return { in: [ACCESS_PORTS[platform]], out: [platform === 'nxos' ? 'Vlan200' : 'GigabitEthernet1/0/2'] };
}

const WEB_ENTRIES = {
  5: 'remark Web servers',
  10: 'permit tcp any 192.0.2.0/24 eq 80',
  20: 'permit udp host 198.51.100.7 range 67 68 10.0.0.1 0.255.0.0 gt 1023',
  30: 'permit tcp any neq 22 any established',
  40: 'deny 112 any any log',
};

const WEB6_ENTRIES = {
  10: 'remark Web servers',
  20: 'permit tcp 2001:db8:a::/48 host 2001:db8::80 eq 443',
  30: 'permit icmp any any log',
};

const { 10: replacedEntry, ...retainedEntries } = WEB_ENTRIES;
const HTTPS_RULE = 'permit tcp any 192.0.2.0/24 eq 443';
const ECHO_RULE = 'permit icmp any any echo';

export const extendedAclScenario: AreaScenario<AclConfig> = {
  name: 'an extended ACL',
  area: aclArea,
  steps: [
    {
      name: 'create and bind',
      editConfig: (config, platform) =>
        setAcl(
          config,
          { ...buildAcl('WEB', WEB_ENTRIES), hasStatistics: platform === 'nxos' },
          getBoundInterfaces(platform),
        ),
      isDestructive: false,
    },
    {
      name: 'replace an entry',
      editConfig: (config) => setEntries(config, 'WEB', { ...retainedEntries, 9: HTTPS_RULE, 25: ECHO_RULE }),
      isDestructive: true,
      unmodelledSetting: {
        nxos: { operations: ['ip access-list WEB', `25 ${ECHO_RULE}`], expectedText: `25 ${ECHO_RULE}` },
        iosxe: {
          operations: [
            {
              method: 'POST',
              path: `${EXTENDED_ACL_PATH}=WEB`,
              body: {
                'access-list-seq-rule': {
                  sequence: '25',
                  'ace-rule': {
                    action: 'permit',
                    protocol: 'icmp',
                    any: [null],
                    'dst-any': [null],
                    'named-msg-type': 'echo',
                  },
                },
              },
            },
          ],
          expectedText: 'named-msg-type',
        },
      },
    },
    {
      name: 'reorder',
      editConfig: (config) => setEntries(config, 'WEB', { ...retainedEntries, 7: ECHO_RULE, 35: HTTPS_RULE }),
      isDestructive: false,
      unmodelledSetting: {
        nxos: {
          operations: ['ip access-list WEB', 'fragments deny-all'],
          expectedText: 'fragments deny-all',
        },
      },
    },
    {
      name: 'resequence',
      editConfig(config) {
        const entries = findAcl(config, 'WEB')?.entries ?? [];
        return setEntries(
          config,
          'WEB',
          Object.fromEntries(entries.map(({ text }, index) => [(index + 1) * 10, text])),
        );
      },
      isDestructive: false,
    },
    { name: 'unbind', editConfig: (config) => setBindings(config, 'WEB', UNBOUND), isDestructive: true },
    { name: 'delete', editConfig: (config) => removeAcl(config, 'WEB'), isDestructive: true },
  ],
};

export const ipv6AclScenario: AreaScenario<AclConfig> = {
  name: 'an IPv6 ACL',
  area: aclArea,
  steps: [
    {
      name: 'create and bind',
      editConfig: (config, platform) =>
        setAcl(config, buildAcl('WEB6', WEB6_ENTRIES, 'ipv6'), getBoundInterfaces(platform)),
      isDestructive: false,
    },
    {
      name: 'insert an entry',
      editConfig: (config) =>
        setEntries(config, 'WEB6', { ...WEB6_ENTRIES, 15: 'deny ipv6 host 2001:db8:a::bad 2001:db8::/32' }),
      isDestructive: false,
    },
    { name: 'delete while bound', editConfig: (config) => removeAcl(config, 'WEB6'), isDestructive: true },
  ],
};

const standardAclScenario: AreaScenario<AclConfig> = {
  name: 'a numbered standard ACL',
  area: aclArea,
  platforms: ['iosxe'],
  steps: [
    {
      name: 'create and bind',
      editConfig: (config, platform) =>
        setAcl(
          config,
          buildAcl('10', { 10: 'remark Jump host\npermit host 192.0.2.5', 20: 'deny any log' }, 'standard'),
          getBoundInterfaces(platform),
        ),
      isDestructive: false,
    },
    {
      name: 'replace an entry at its own sequence',
      editConfig: (config) => setEntries(config, '10', { 10: 'permit 192.0.2.0/28', 20: 'deny any log' }),
      isDestructive: true,
    },
    { name: 'delete', editConfig: (config) => removeAcl(config, '10'), isDestructive: true },
  ],
};

export const aclScenarios = [extendedAclScenario, ipv6AclScenario, standardAclScenario];
