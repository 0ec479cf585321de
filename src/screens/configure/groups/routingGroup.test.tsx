import { screen } from '@testing-library/react-native';
import { openArea } from '../../../../test/areas/formActions';
import { createNativePatch } from '../../../../test/areas/plannerFixtures';
import { addGatewayInterface } from '../../../../test/areas/gatewaySetup';
import { PLATFORM_SWITCHES } from '../../../../test/createTestEnvironment';
import { renderSwitch } from '../../../../test/renderApp';
import { chooseOption, fillField, pressButton } from '../../../../test/userActions';

const CHANGES = [
  {
    title: 'Static routes',
    addLabel: 'Add route',
    fields: { Destination: '10.20.0.0 255.255.0.0', 'Next hop': '10.77.0.9', Name: 'BRANCH' },
    expectedText: 'BRANCH',
  },
  {
    title: 'Prefix-lists',
    addLabel: 'Add prefix-list',
    fields: { Name: 'BRANCHES', Prefix: '10.0.0.0/8', 'To length (le)': '24' },
    expectedText: 'BRANCHES',
  },
  {
    title: 'Route-maps',
    addLabel: 'Add route-map',
    fields: { Name: 'FROM-WAN', Metric: '4321' },
    expectedText: '4321',
  },
  {
    title: 'HSRP and VRRP',
    addLabel: 'Add group',
    needsInterface: true,
    fields: { Group: '7', 'Virtual address': '10.77.0.1' },
    expectedText: '10.77.0.1',
  },
  {
    title: 'BFD',
    addLabel: 'Add interface timers',
    needsInterface: true,
    fields: { 'Send every (ms)': '750' },
    expectedText: 'min_rx',
  },
  {
    title: 'IP SLA',
    addLabel: 'Add probe',
    fields: { 'Target address': '10.77.0.9' },
    expectedText: 'icmp-echo',
  },
];

describe.each(PLATFORM_SWITCHES)('on $platform', ({ platform, switchName }) => {
  it.each(CHANGES)(
    'applies a change in $title',
    async ({ title, addLabel, needsInterface, fields, expectedText }) => {
      const testSwitch = await renderSwitch(switchName);
      addGatewayInterface(testSwitch, platform);
      await openArea(title);
      await pressButton(addLabel);
      if (needsInterface) {
        await pressButton('Interface');
        await chooseOption(/^Vlan77/);
      }
      for (const [label, text] of Object.entries(fields)) await fillField(label, text);

      await pressButton('Preview change');
      await pressButton('Apply');

      await screen.findByText('Applied and verified');
      expect(testSwitch.simulatedSwitch.device.getRunningConfig()).toContain(expectedText);
    },
  );
});

it('shows a viewer the role and peer of each HSRP group', async () => {
  await renderSwitch('dc1-leaf-02', { isSubscriber: false });
  await openArea('HSRP and VRRP');

  expect(await screen.findByRole('button', { name: /HSRP 110/ })).toHaveTextContent(
    /Active peer 198.51.100.65.*Standby/,
  );
});

it('names the missing licence instead of offering an IP SLA form', async () => {
  const { simulatedSwitch } = await renderSwitch('lab-9300');
  simulatedSwitch.device.applyOperatorEdit([
    createNativePatch({ license: { boot: { level: { 'network-essentials': {} } } } }),
  ]);
  await openArea('IP SLA');

  await screen.findByText(/needs the Network Advantage licence/);
  expect(screen.queryByRole('button', { name: /^Add / })).toBeNull();
});
