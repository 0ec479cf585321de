import { screen } from '@testing-library/react-native';
import { renderSwitch } from '../../../test/renderApp';
import {
  advanceTime,
  chooseOption,
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../../../test/userActions';

const POLL_INTERVAL_MS = 30_000;

const SCENARIOS = [
  {
    platform: 'nxos',
    switchName: 'dc1-leaf-01',
    overviewRead: 'show version',
    macRead: 'show mac address-table',
    portName: 'Eth1/3',
    neighbour: 'db-01 ens1f0',
  },
  {
    platform: 'iosxe',
    switchName: 'hq-floor2',
    overviewRead: 'interfaces-oper',
    macRead: 'matm-oper',
    portName: 'Gi1/0/3',
    neighbour: 'phone-203 Port 1',
  },
];

function countRequests({ requestLog }, text) {
  return requestLog.filter(({ path, body }) => `${path} ${body}`.includes(text)).length;
}

async function openPortSheet({ switchName, portName }, { selectRequestFault = null, ...options } = {}) {
  const testSwitch = await renderSwitch(switchName, options);
  testSwitch.simulatedSwitch.faults.selectRequestFault = selectRequestFault;
  await openTab('Interfaces');
  await pressButton(portName);
  return testSwitch;
}

async function shutDownPort(scenario) {
  await openPortSheet(scenario);
  await pressButton('Shut down');
  await fillField(`To confirm, type ${scenario.portName}`, scenario.portName);
  await pressButton('Apply');
  await pressButton('Done');
}

async function runPoll({ services }) {
  services.clock.advanceTime(POLL_INTERVAL_MS);
  await advanceTime(POLL_INTERVAL_MS);
}

describe.each(SCENARIOS)('interfaces on $platform', (scenario) => {
  it('lists the ports from the read that the Dashboard made', async () => {
    const { simulatedSwitch } = await renderSwitch(scenario.switchName);
    await openTab('Interfaces');
    await screen.findByText(scenario.portName);
    expect(countRequests(simulatedSwitch, scenario.overviewRead)).toBe(1);
  });

  it('shows the other parts of a port when its MAC addresses cannot be read', async () => {
    await openPortSheet(scenario, {
      selectRequestFault: ({ path, body }) =>
        `${path} ${body}`.includes(scenario.macRead) ? 'truncatedBody' : null,
    });
    expect(await screen.findByText('Retry')).toBeOnTheScreen();
    expect(screen.getByText(scenario.neighbour)).toBeOnTheScreen();
    expect(screen.getByText('Forwarding')).toBeOnTheScreen();
  });

  it('shows "counters reset" after the counters were cleared', async () => {
    const testSwitch = await openPortSheet(scenario);
    testSwitch.simulatedSwitch.device.clearCounters();
    await runPoll(testSwitch);
    expect(await screen.findByText(/counters reset/)).toBeOnTheScreen();
  });

  it('previews a bounce of the port', async () => {
    await openPortSheet(scenario);
    await pressButton('More');
    await pressButton('Bounce port');
    expect(await screen.findByText(`Bounce ${scenario.portName}`)).toBeOnTheScreen();
  });

  it('offers to enable the port after shutting it down', async () => {
    await shutDownPort(scenario);
    await pressButton('Enable port');
    expect(await screen.findByText(`Enable ${scenario.portName}`)).toBeOnTheScreen();
  });

  it('explains the err-disabled port of an alarm', async () => {
    await renderSwitch(scenario.switchName);
    await pressButton(/is err-disabled/);
    expect(await screen.findByText('Err-disabled: BPDU guard')).toBeOnTheScreen();
  });
});

describe('the port sheet on NX-OS', () => {
  it('asks for the MAC addresses of its own port only', async () => {
    const { simulatedSwitch } = await openPortSheet(SCENARIOS[0]);
    await screen.findByText('MAC in VLAN 20');
    const macCommands = simulatedSwitch.requestLog.flatMap(({ body }) => body.match(/show mac[^"]*/) ?? []);
    expect(macCommands).toEqual(['show mac address-table interface Ethernet1/3']);
  });

  it('shows no traffic once the port is shut down', async () => {
    await shutDownPort(SCENARIOS[0]);
    expect(await screen.findAllByText('0 bps')).toHaveLength(2);
  });

  it('opens the Paywall when a viewer bounces the port', async () => {
    await openPortSheet(SCENARIOS[0], { isSubscriber: false });
    await pressButton('Bounce port');
    expect(await screen.findByText('Subscribe')).toBeOnTheScreen();
  });
});

describe('LLDP in the port sheet on IOS-XE', () => {
  const scenario = SCENARIOS[1];

  it('is not polled', async () => {
    const testSwitch = await openPortSheet(scenario);
    await runPoll(testSwitch);
    expect(countRequests(testSwitch.simulatedSwitch, 'lldp')).toBe(1);
  });

  it('is left to CDP on 26.1.1', async () => {
    const { simulatedSwitch } = await openPortSheet(scenario, { definition: { osVersion: '26.1.1' } });
    await screen.findByText(scenario.neighbour);
    expect(countRequests(simulatedSwitch, 'lldp')).toBe(0);
  });
});

describe('selecting ports', () => {
  it('opens the Paywall for a viewer', async () => {
    await renderSwitch('dc1-leaf-01', { isSubscriber: false });
    await openTab('Interfaces');
    await pressButton('Edit');
    expect(await screen.findByText('Subscribe')).toBeOnTheScreen();
  });

  it('keeps a port that a later search hides', async () => {
    await renderSwitch('dc1-leaf-01');
    await openTab('Interfaces');
    await pressButton('Edit');
    await pressControl('checkbox', 'Eth1/3');
    await fillField('Name, description or VLAN', 'lab-bench');
    await advanceTime(200);
    await pressControl('checkbox', 'Eth1/9');
    expect(screen.getByText('Edit 2 ports')).toBeOnTheScreen();
  });
});

describe('the front panel', () => {
  it('opens in the colour mode that was chosen on the Dashboard', async () => {
    await renderSwitch('dc1-leaf-01');
    await pressButton('Status');
    await chooseOption('VLAN');
    await pressButton('Front panel');
    expect(await screen.findByLabelText('Eth1/3, VLAN 20')).toBeOnTheScreen();
  });
});
