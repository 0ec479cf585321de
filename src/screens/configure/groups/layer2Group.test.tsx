import { fireEvent, screen } from '@testing-library/react-native';
import { applyForm, applyPreview, openArea } from '../../../../test/areas/formActions';
import { createVlans } from '../../../../test/areas/layer2Scenarios';
import { renderSwitch } from '../../../../test/renderApp';
import {
  advanceTime,
  chooseOption,
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../../../../test/userActions';

const SWITCHES = [
  {
    platform: 'nxos',
    switchName: 'dc1-leaf-01',
    sourcePort: 'Eth1/1',
    unusedPort: 'Eth1/5',
    spareImage: 'nxos64-cs.10.2.6.M.bin',
  },
  {
    platform: 'iosxe',
    switchName: 'hq-floor2',
    sourcePort: 'Gi1/0/1',
    unusedPort: 'Gi1/0/10',
    spareImage: 'cat9k_iosxe.16.09.08.SPA.bin',
  },
];

async function renderArea(switchName, title) {
  const testSwitch = await renderSwitch(switchName);
  await openArea(title);
  return testSwitch;
}

async function selectOne(label, option) {
  await pressButton(new RegExp(`^${label}`));
  await chooseOption(option);
}

async function selectPort(label, portName) {
  await pressButton(new RegExp(`^${label}`));
  await pressControl('checkbox', new RegExp(`^${portName}\\b`));
  await pressButton('Done');
}

describe.each(SWITCHES)('on $platform', ({ platform, switchName, sourcePort, unusedPort, spareImage }) => {
  it('sets a bridge priority', async () => {
    const { simulatedSwitch } = await renderArea(switchName, 'Spanning Tree');
    await pressButton('Set a priority');
    await fillField('VLANs', '300');
    await selectOne('Priority', /^12288/);
    await applyForm();
    expect(simulatedSwitch.device.getRunningConfig()).toMatch(/priority\W+12288/);
  });

  it('creates a SPAN session', async () => {
    const { simulatedSwitch } = await renderArea(switchName, 'SPAN');
    await pressButton('Add session');
    await selectPort('Source ports', sourcePort);
    await selectPort('Destination ports', unusedPort);
    await applyForm();
    expect(simulatedSwitch.device.getRunningConfig()).toMatch(/monitor\W+session/);
  });

  it('creates a private VLAN', async () => {
    const testSwitch = await renderSwitch(switchName);
    createVlans([2, 3])(testSwitch, platform);
    await advanceTime(30_000);
    await openTab('Configure');
    await pressButton(/^Private VLANs/);
    await pressButton('Add private VLAN');
    await selectOne('Primary VLAN', /^2 /);
    await selectOne('Isolated VLAN', /^3 /);
    await applyForm();
    expect(testSwitch.simulatedSwitch.device.getRunningConfig()).toMatch(/association\W+3/);
  });

  it('turns DHCP snooping on without a trusted uplink after typed confirmation', async () => {
    const { simulatedSwitch } = await renderArea(switchName, 'DHCP snooping');
    await pressButton('Edit');
    fireEvent(await screen.findByRole('switch', { name: /^DHCP snooping/ }), 'valueChange', true);
    await fillField('VLANs', '110');
    await applyForm('DHCP snooping');
    expect(simulatedSwitch.device.getRunningConfig()).toMatch(/dhcp\Wsnooping(\n|")/);
  });

  it('sets the boot image', async () => {
    const { simulatedSwitch } = await renderArea(switchName, 'Boot & Images');
    await pressButton('Change boot image');
    await chooseOption(new RegExp(`^${spareImage}`));
    await applyForm(platform === 'iosxe' && 'boot image');
    expect(simulatedSwitch.device.getRunningConfig()).toContain(spareImage);
  });
});

describe('Boot & Images', () => {
  it('deletes an unused image', async () => {
    const { simulatedSwitch } = await renderArea('dc1-leaf-01', 'Boot & Images');
    await pressButton(/^nxos64-cs.10.2.6/);
    await pressButton(/^Delete image/);
    await applyPreview('nxos64-cs.10.2.6.M.bin');
    expect(JSON.stringify(simulatedSwitch.requestLog)).toContain('delete bootflash:nxos64-cs.10.2.6.M.bin');
  });

  it('does not poll the flash', async () => {
    const { simulatedSwitch } = await renderArea('hq-floor2', 'Boot & Images');
    await screen.findByText('vlan.dat');
    await advanceTime(65_000);
    expect(simulatedSwitch.requestLog.filter(({ path }) => path.endsWith('partition-content'))).toHaveLength(
      1,
    );
  });
});
