import { screen } from '@testing-library/react-native';
import { addSimulatedProfile } from '../../../dev/addSimulatedProfile';
import { readOnlyCredential } from '../../../dev/testCredentials';
import { createTestSwitch } from '../../../test/createTestEnvironment';
import { renderApp, renderSwitch } from '../../../test/renderApp';
import { advanceTime, chooseOption, fillField, pressButton } from '../../../test/userActions';
import { macTable } from '../../lib/tables/macTable';
import { MacRow } from './MacRow';

jest.mock('./MacRow', () => ({ MacRow: jest.fn(jest.requireActual('./MacRow').MacRow) }));

const POLL_INTERVAL_MS = 30_000;
const SEARCH_DELAY_MS = 200;

function countRequests({ requestLog }, text) {
  return requestLog.filter(({ path, body }) => `${path} ${body}`.includes(text)).length;
}

async function runPoll({ services }) {
  services.clock.advanceTime(POLL_INTERVAL_MS);
  await advanceTime(POLL_INTERVAL_MS);
}

async function searchFor(label, searchText) {
  await fillField(label, searchText);
  await advanceTime(SEARCH_DELAY_MS);
}

function failMacReads(fault) {
  return ({ faults }) => {
    faults.selectRequestFault = ({ path, body }) =>
      /matm|mac address-table/.test(`${path} ${body}`) ? fault : null;
  };
}

describe('a table that cannot be shown', () => {
  it.each([
    {
      cause: 'a disabled feature',
      switchName: 'dc1-leaf-01',
      prepareSwitch: ({ device }) => device.applyOperatorEdit(['no feature lldp']),
      openView: () => pressButton('Neighbours').then(() => chooseOption('LLDP')),
      expectedText: 'This feature is off',
    },
    {
      cause: 'a read-only role',
      switchName: 'hq-floor2',
      options: { credential: readOnlyCredential },
      prepareSwitch: failMacReads('http403'),
      expectedText: 'Account lacks privilege',
    },
    {
      cause: 'an empty table',
      switchName: 'hq-floor2',
      options: { definition: { arpEntries: [] } },
      openView: () => pressButton('ARP').then(() => chooseOption('IPv6')),
      expectedText: 'No IPv6 neighbours',
    },
    {
      cause: 'an HTML reply',
      switchName: 'dc1-leaf-01',
      prepareSwitch: failMacReads('htmlBody'),
      expectedText: 'A web page answered instead',
    },
    {
      cause: 'a truncated reply',
      switchName: 'hq-floor2',
      prepareSwitch: failMacReads('truncatedBody'),
      expectedText: 'The reply was cut short',
    },
  ])(
    'explains $cause and leaves another view working',
    async ({ switchName, options, prepareSwitch, openView = () => pressButton('MAC'), expectedText }) => {
      const { simulatedSwitch } = await renderSwitch(switchName, options);
      prepareSwitch?.(simulatedSwitch);
      await openView();
      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      await pressButton('Back');
      await pressButton('Port-channels');
      expect(await screen.findByText('Po1')).toBeOnTheScreen();
    },
  );
});

describe('a large MAC table', () => {
  const macEntries = Array.from({ length: 5000 }, (_, index) => ({
    macAddress: `0200.0000.${index.toString(16).padStart(4, '0')}`,
    vlanId: 20,
    interfaceName: 'Ethernet1/3',
  }));

  async function openLargeTable() {
    const testSwitch = await renderSwitch('dc1-leaf-01', { definition: { macEntries } });
    await pressButton('MAC');
    await screen.findByText(/^5,0\d\d entries$/);
    return testSwitch;
  }

  it('mounts fewer than 100 rows', async () => {
    await openLargeTable();
    expect(screen.getAllByText(/^0200\./, { includeHiddenElements: true }).length).toBeLessThan(100);
  });

  it('neither renders, sorts nor indexes a row again after an unchanged poll', async () => {
    const spies = [MacRow, jest.spyOn(macTable, 'sortRows'), jest.spyOn(macTable, 'getSearchFields')];
    const countCalls = () => spies.map((spy) => spy.mock.calls.length);
    const testSwitch = await openLargeTable();
    await searchFor('MAC, port or VLAN', 'eth1/3');
    // FlashList mounts its off-screen rows a few frames after the visible ones.
    await advanceTime(1000);
    const initialCallCounts = countCalls();

    await runPoll(testSwitch);

    expect(countRequests(testSwitch.simulatedSwitch, 'show mac address-table')).toBe(2);
    expect(initialCallCounts).not.toContain(0);
    expect(countCalls()).toEqual(initialCallCounts);
  });

  it('shares the matching rows as CSV', async () => {
    const { services } = await openLargeTable();
    await searchFor('MAC, port or VLAN', '02:00:00:00:0A:BC');
    await pressButton('Share as CSV');
    expect(services.shareService.sharedFiles).toEqual([
      {
        fileName: 'dc1-leaf-01-mac.csv',
        content: 'VLAN,MAC address,Port,Type\r\n20,0200.0000.0abc,Ethernet1/3,dynamic',
      },
    ]);
  });
});

describe('the sheet of a MAC entry', () => {
  it('passes its address to Find', async () => {
    await renderSwitch('dc1-leaf-01');
    await pressButton('MAC');
    await pressButton('0000.5e00.5310');
    await pressButton('Find on all switches');
    expect(await screen.findByDisplayValue('0000.5e00.5310')).toBeOnTheScreen();
  });
});

describe('routes', () => {
  it('names the longest prefix that matches a typed address', async () => {
    await renderSwitch('dc1-leaf-01');
    await pressButton('Routes');
    await pressButton('VRF default');
    await chooseOption('management');
    await searchFor('Address, prefix or protocol', '192.0.2.7');
    expect(await screen.findByText('192.0.2.7 uses 192.0.2.0/27')).toBeOnTheScreen();
  });

  it('opens the Paywall when a viewer chooses Edit', async () => {
    await renderSwitch('dc1-leaf-01', { isSubscriber: false });
    await pressButton('Routes');
    await pressButton('Edit');
    expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
  });
});

describe('neighbours', () => {
  it('reads LLDP once on IOS-XE, across polls and tab changes', async () => {
    const testSwitch = await renderSwitch('hq-floor2');
    await pressButton('Neighbours');
    await chooseOption(/^CDP/);
    await chooseOption(/^LLDP/);
    await runPoll(testSwitch);
    expect(countRequests(testSwitch.simulatedSwitch, 'lldp-oper')).toBe(1);
  });

  it('reads LLDP on 26.1.1 only after a confirmation, and only once', async () => {
    const { simulatedSwitch } = await renderSwitch('hq-floor2', { definition: { osVersion: '26.1.1' } });
    await pressButton('Neighbours');
    await chooseOption('LLDP');
    await pressButton('Read LLDP anyway');
    expect(countRequests(simulatedSwitch, 'lldp-oper')).toBe(0);

    await pressButton('Read LLDP');
    await screen.findByText('LLDP does not refresh');
    await pressButton('Back');
    await pressButton('Neighbours');
    expect(countRequests(simulatedSwitch, 'lldp-oper')).toBe(1);
  });

  it('opens a neighbour that is saved', async () => {
    const testSwitch = await createTestSwitch('lab-9300');
    const neighbourSwitch = testSwitch.network.getSwitch('hq-floor2');
    await addSimulatedProfile(testSwitch.runtime, neighbourSwitch);
    await renderApp(testSwitch);
    await pressButton(/lab-9300/);
    await pressButton('Neighbours');
    await pressButton(/^hq-floor2/);
    await pressButton('Open hq-floor2');
    expect(await screen.findByText(new RegExp(neighbourSwitch.definition.serial))).toBeOnTheScreen();
  });

  it('suggests the management address of a neighbour that is not saved', async () => {
    await renderSwitch('lab-9300');
    await pressButton('Neighbours');
    await pressButton(/^hq-floor2/);
    await pressButton('Add as a switch');
    expect(await screen.findByDisplayValue('198.51.100.2')).toBeOnTheScreen();
  });
});
