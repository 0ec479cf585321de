import { applyForm, openArea } from '../../../../test/areas/formActions';
import { prepareNve } from '../../../../test/areas/vxlanScenarios';
import { createTestConnection, PLATFORM_SWITCHES } from '../../../../test/createTestEnvironment';
import { renderApp } from '../../../../test/renderApp';
import { chooseOption, fillField, pressButton, pressControl } from '../../../../test/userActions';

async function renderArea(switchName, areaTitle, prepareSwitch) {
  const testConnection = await createTestConnection(switchName);
  await prepareSwitch?.(testConnection);
  await renderApp(testConnection);
  await pressButton(new RegExp(switchName));
  await openArea(areaTitle);
  return testConnection.simulatedSwitch.device;
}

it('changes the vPC role priority', async () => {
  const device = await renderArea('dc1-leaf-01', 'vPC');
  await pressButton('Edit');
  await fillField('Role priority', '50');
  await applyForm();
  expect(device.getRunningConfig()).toContain('role priority 50');
});

it('adds a FEX on a port-channel with its number', async () => {
  const device = await renderArea('dc1-leaf-01', 'FEX');
  await pressButton('Add FEX');
  await fillField('FEX ID', '101');
  await pressButton('Fabric ports');
  await pressControl('checkbox', /^Eth1\/5$/);
  await pressButton('Done');
  await applyForm('FEX 101');
  expect(device.getRunningConfig()).toContain('fex associate 101\n  channel-group 101');
});

describe.each(PLATFORM_SWITCHES)('on $platform', ({ platform, switchName }) => {
  it('extends a VLAN over VXLAN', async () => {
    const device = await renderArea(switchName, 'VXLAN', (testConnection) =>
      prepareNve(testConnection, platform),
    );
    await pressButton('Add VNI');
    await pressButton(/^Extend a VLAN/);
    await fillField('VNI', '10020');
    await pressButton('VLAN');
    await chooseOption(/^20 /);
    await chooseOption('Multicast');
    await fillField('Multicast group', '239.1.1.20');
    await applyForm();
    expect(device.getRunningConfig()).toContain('239.1.1.20');
  });

  it('adds a rendezvous point', async () => {
    const device = await renderArea(switchName, 'Multicast');
    await pressButton('Add rendezvous point');
    await fillField('RP address', '192.0.2.248');
    await applyForm();
    expect(device.getRunningConfig()).toContain('192.0.2.248');
  });
});
