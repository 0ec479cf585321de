import { screen } from '@testing-library/react-native';
import { openArea } from '../../../test/areas/formActions';
import { createTestConnection } from '../../../test/createTestEnvironment';
import { renderApp, renderSwitch } from '../../../test/renderApp';
import { chooseOption, openTab, pressButton } from '../../../test/userActions';
import { applyVlanChange } from '../../../test/vlanChanges';
import { CONFIG_AREA_IDS } from '../../lib/config/ConfigArea';

/** NX-OS has every area. */
const LEAF = 'dc1-leaf-01';

/** Each area's title on the Configure tab, and a button that opens one of its forms. */
const FORM_PATHS = {
  vlan: ['VLANs', 'Add VLAN'],
  // By its summary, because the Interfaces tab has the same title.
  interface: ['VLANs, trunks', /^Eth1\/1\b/],
  portchannel: ['Port-channels', 'Add port-channel'],
  stp: ['Spanning Tree', 'Set a priority'],
  span: ['SPAN', 'Add session'],
  pvlan: ['Private VLANs', 'Add private VLAN'],
  dhcpsnoop: ['DHCP snooping', 'Edit'],
  acl: ['Access lists', 'Add access list'],
  qos: ['QoS', 'Add class-map'],
  staticroute: ['Static routes', 'Add route'],
  prefixlist: ['Prefix-lists', 'Add prefix-list'],
  routemap: ['Route-maps', 'Add route-map'],
  fhrp: ['HSRP and VRRP', 'Add group'],
  bfd: ['BFD', 'Add interface timers'],
  ipsla: ['IP SLA', 'Add probe'],
  vpc: ['vPC', 'Edit'],
  vxlan: ['VXLAN', 'Create NVE interface'],
  fex: ['FEX', 'Add FEX'],
  multicast: ['Multicast', 'Add rendezvous point'],
  snmp: ['SNMP', 'Add community'],
  ntp: ['NTP', 'Add server'],
  logging: ['Logging', 'Add server'],
  aaa: ['Users and AAA', 'Add user'],
  boot: ['Boot & Images', 'Change boot image'],
};

it.each(CONFIG_AREA_IDS)('reaches a form of area %s from the Configure tab', async (areaId) => {
  const [areaTitle, buttonName] = FORM_PATHS[areaId];
  await renderSwitch(LEAF);

  await openArea(areaTitle);
  await pressButton(buttonName);

  expect(await screen.findByText('Preview change')).toBeOnTheScreen();
});

describe('after a change', () => {
  beforeEach(async () => {
    const testConnection = await createTestConnection(LEAF);
    await applyVlanChange(testConnection, { 30: 'USERS' });
    await renderApp(testConnection);
    await pressButton(new RegExp(LEAF));
  });

  it('reaches the preview of a save from the Dashboard', async () => {
    await pressButton('Save config');

    expect(await screen.findByText(/copy running-config startup-config/)).toBeOnTheScreen();
  });

  it('reaches the preview of a rollback from the checkpoint list', async () => {
    await openTab('Changes');
    await chooseOption('Checkpoints');
    await pressButton(/Create VLAN 30/);
    await pressButton(/^Roll back/);

    expect(await screen.findByText('The whole configuration is reverted')).toBeOnTheScreen();
  });
});
