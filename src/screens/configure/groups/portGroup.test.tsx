import { screen } from '@testing-library/react-native';
import { applyForm } from '../../../../test/areas/formActions';
import { renderSwitch } from '../../../../test/renderApp';
import { chooseOption, fillField, openTab, pressButton, pressControl } from '../../../../test/userActions';

async function renderArea(switchName, areaSummary) {
  const { simulatedSwitch } = await renderSwitch(switchName);
  await openTab('Configure');
  await pressButton(areaSummary);
  return simulatedSwitch.device;
}

it('moves a port to another VLAN in 5 taps from the Dashboard', async () => {
  const { simulatedSwitch } = await renderSwitch('dc1-leaf-01');

  await openTab('Interfaces');
  await pressButton(/^Eth1\/3\b/);
  await pressButton('Change VLAN');
  await chooseOption(/^10 /);
  await pressButton('Apply');

  await screen.findByText('Applied and verified');
  expect(simulatedSwitch.device.getRunningConfig()).toContain(
    'description db-01\n  switchport access vlan 10',
  );
});

it('adds a VLAN to two NX-OS trunks and keeps their descriptions', async () => {
  const device = await renderArea('dc1-leaf-01', /SVIs, loopbacks/);
  await pressButton('Edit');
  await pressControl('checkbox', /^Eth1\/1\b/);
  await pressControl('checkbox', /^Eth1\/2\b/);
  await pressButton(/^Edit 2/);
  await fillField('VLANs to add', '110');
  await applyForm();

  expect(
    device.getRunningConfig().match(/description esx-0\d\n.*\n.*allowed vlan 10,20,110\n/g),
  ).toHaveLength(2);
});

it('copies a trunk to an access port', async () => {
  const device = await renderArea('dc1-leaf-01', /SVIs, loopbacks/);
  await pressButton(/^Eth1\/3\b/);
  await pressButton('Copy from another port');
  await chooseOption(/^Eth1\/1\b/);
  await applyForm('Eth1/3');

  expect(device.getRunningConfig()).toMatch(/description db-01\n.*mode trunk\n.*\n.*allowed vlan 10,20\n/);
});

it('creates an SVI on IOS-XE', async () => {
  const device = await renderArea('hq-floor2', /SVIs, loopbacks/);
  await pressButton('Add interface');
  await pressButton(/^New SVI/);
  await chooseOption(/^20 /);
  await fillField('IPv4 address', '10.20.0.1 255.255.255.0');
  await applyForm();

  expect(device.getRunningConfig()).toContain('10.20.0.1');
});

it.each([
  ['dc1-leaf-01', 'Eth1/4', 'Eth1/5', 'Eth1/5 differs in access VLAN.', 'channel-group 2 mode passive'],
  ['hq-floor2', 'Gi1/0/13', 'Gi1/0/18', 'Gi1/0/18 differs in voice VLAN.', '"passive"'],
])(
  'names a mismatched member and creates the port-channel on %s',
  async (switchName, firstName, secondName, expectedMismatch, expectedText) => {
    const device = await renderArea(switchName, /EtherChannel/);
    await pressButton('Add port-channel');
    await pressButton('Members');
    await pressControl('checkbox', new RegExp(`^${firstName}\\b`));
    await pressControl('checkbox', new RegExp(`^${secondName}\\b`));
    await pressButton('Done');
    await chooseOption(/^LACP passive/);
    expect(screen.getByText(expectedMismatch)).toBeOnTheScreen();
    await applyForm('Po2');

    expect(device.getRunningConfig()).toContain(expectedText);
  },
);
