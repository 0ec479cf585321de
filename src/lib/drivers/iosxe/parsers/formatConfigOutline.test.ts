import { formatConfigOutline } from './formatConfigOutline';

function createNestedLeaf(schemaPath, value) {
  return schemaPath
    .split('/')
    .reduceRight(
      (child, name) => (name.endsWith('[]') ? { [name.slice(0, -2)]: [child] } : { [name]: child }),
      value,
    );
}

it('puts list keys in headings and joins single children into one line', () => {
  const port = { name: '1/0/1', shutdown: [null], switchport: { 'Cisco-IOS-XE-switch:mode': { trunk: {} } } };
  expect(
    formatConfigOutline({ hostname: 'access-1', interface: { GigabitEthernet: [port] } }).split('\n'),
  ).toEqual([
    'hostname access-1',
    'interface',
    '  GigabitEthernet 1/0/1',
    '    shutdown',
    '    switchport mode trunk',
  ]);
});

it.each([
  'enable/secret/secret',
  'username[]/password/password',
  'line/vty[]/password/secret',
  'tacacs/Cisco-IOS-XE-aaa:server[]/key/key',
  'tacacs-server/host[]/encryption-key',
  'radius-server/key/clear-key',
  'aaa/server/radius/dynamic-author/server-key/string',
  'ldap/server[]/bind/pass-str',
  'snmp-server/Cisco-IOS-XE-snmp:community[]/name',
  'snmp-server/Cisco-IOS-XE-snmp:community-config[]/name',
  'snmp-server/Cisco-IOS-XE-snmp:host[]/community-or-user',
  'snmp-server/host-config/ip-vrf-community[]/community-or-user',
  'snmp-server/user/names[]/v3/auth-config/priv-config/aes/password',
  'snmp/mib/community-map/community-map-list[]/name',
  'ntp/authentication-key[]/cmac-aes-128',
  'key/chain[]/key[]/key-string/key',
  'vtp/password/password',
  'interface/Vlan[]/standby/standby-list[]/authentication/word',
  'interface/Vlan[]/standby/standby-list[]/authentication/md5/key-string/string',
  'interface/Vlan[]/vrrp/vrrp-group-v2[]/authentication/text',
  'interface/Tunnel[]/ip/nhrp/authentication',
  'interface/Vlan[]/ip/ospf/message-digest-key[]/md5/auth-key',
  'router/bgp[]/neighbor[]/password/text',
  'crypto/ikev2/keyring[]/peer[]/pre-shared-key/local-option/hex',
  'redundancy/application/protocol[]/authentication/text/auth-string',
  'hw-module/switch[]/usbflash1-password1',
])('masks %s', (schemaPath) => {
  expect(formatConfigOutline(createNestedLeaf(schemaPath, 'Zq7x'))).toMatch(/ \*{8}$/);
});

it.each([
  ['archive/path', 'ftp://backup:Zq7x@192.0.2.9/access-1'],
  ['event/manager/applet[]/action[]/cli/command', 'username ops secret Zq7x'],
])('masks a secret inside the text of %s', (schemaPath, text) => {
  expect(formatConfigOutline(createNestedLeaf(schemaPath, text))).toContain(text.replace('Zq7x', '********'));
});

it.each([
  'username[]/name',
  'username[]/secret/encryption',
  'key/chain[]/name',
  'route-map[]/set/community/community-well-known/community-list',
  'snmp-server/community-config[]/permission',
  'aaa/authentication/login[]/name',
])('shows %s', (schemaPath) => {
  expect(formatConfigOutline(createNestedLeaf(schemaPath, 'visible'))).toMatch(/ visible$/);
});
