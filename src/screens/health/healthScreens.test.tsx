import { screen } from '@testing-library/react-native';
import { readOnlyCredential } from '../../../dev/testCredentials';
import { renderSwitch } from '../../../test/renderApp';
import { advanceTime, chooseOption, fillField, pressButton } from '../../../test/userActions';
import * as configText from '../../lib/drivers/nxos/parsers/parseConfigText';

// A module's exports are read-only, so `jest.spyOn` needs a copy.
jest.mock('../../lib/drivers/nxos/parsers/parseConfigText', () => ({
  __esModule: true,
  ...jest.requireActual('../../lib/drivers/nxos/parsers/parseConfigText'),
}));

const POLL_INTERVAL_MS = 30_000;
const SEARCH_DELAY_MS = 200;
const RUN_FINISHED_TEXT = /^\d+ of \d+ checks passed$/;

function countRequests({ requestLog }, text) {
  return requestLog.filter(({ path, body }) => `${path} ${body}`.includes(text)).length;
}

describe('Hardware', () => {
  it('keeps the other sections when the process list fails', async () => {
    const { simulatedSwitch } = await renderSwitch('dc1-leaf-01');
    simulatedSwitch.faults.selectRequestFault = ({ body }) =>
      body.includes('show processes') ? 'htmlBody' : null;
    await pressButton('Hardware');
    expect(await screen.findAllByRole('button', { name: 'Retry' })).toHaveLength(1);
    expect(screen.getByRole('button', { name: /^Chassis/ })).toBeOnTheScreen();
  });

  it('finds a failed fan by its status', async () => {
    await renderSwitch('hq-floor2', { definition: { hasFailedFan: true } });
    await pressButton('Hardware');
    await fillField('Part, serial or process', 'FAILED');
    await advanceTime(SEARCH_DELAY_MS);
    expect(screen.getAllByText(/^(OK|Failed)$/)).toHaveLength(1);
  });
});

describe('Logs', () => {
  it('opens the port that a message names', async () => {
    await renderSwitch('dc1-leaf-01');
    await pressButton('Logs');
    await pressButton('Eth1/9');
    expect(await screen.findByText('Ethernet1/9')).toBeOnTheScreen();
  });

  it('shares only the chosen severity as CSV', async () => {
    const { services } = await renderSwitch('dc1-leaf-01');
    await pressButton('Logs');
    await chooseOption(/^Errors/);
    await pressButton('Share as CSV');
    const [, ...rows] = services.shareService.sharedFiles[0].content.trim().split('\n');
    expect(new Set(rows.map((row) => row.split(',')[1]))).toEqual(new Set(['Critical']));
  });
});

describe('Diagnostics', () => {
  it('repeats no area read on a poll or on return from a finding', async () => {
    const { simulatedSwitch, services } = await renderSwitch('dc1-leaf-01');
    await pressButton('Diagnostics');
    await screen.findByText(RUN_FINISHED_TEXT);
    await pressButton(/Eth1\/9 is err-disabled/);
    await pressButton('Back');
    services.clock.advanceTime(POLL_INTERVAL_MS);
    await advanceTime(POLL_INTERVAL_MS);
    expect(await screen.findByText('Eth1/7 errors are rising')).toBeOnTheScreen();
    expect(countRequests(simulatedSwitch, 'show ntp')).toBe(1);
  });

  it.each([[['Run again']], [['Back', 'Diagnostics']]])(
    'reads the areas again after %j',
    async (buttonNames) => {
      const { simulatedSwitch } = await renderSwitch('dc1-leaf-01');
      await pressButton('Diagnostics');
      await screen.findByText(RUN_FINISHED_TEXT);
      for (const buttonName of buttonNames) await pressButton(buttonName);
      await screen.findByText(RUN_FINISHED_TEXT);
      expect(countRequests(simulatedSwitch, 'show ntp')).toBe(2);
    },
  );

  it('shares a read-only role’s findings with the checks that it may not run', async () => {
    const { services } = await renderSwitch('dc1-leaf-01', { credential: readOnlyCredential });
    await pressButton('Diagnostics');
    await screen.findByText(RUN_FINISHED_TEXT);
    await pressButton('Share as text');
    expect(services.shareService.sharedTexts).toEqual([
      expect.stringMatching(
        /\[Critical\] Eth1\/9 is err-disabled.*Could not check.*: Account lacks privilege/s,
      ),
    ]);
  });
});

describe('Running configuration', () => {
  it('shows a match below its parent line', async () => {
    await renderSwitch('dc1-leaf-01');
    await pressButton('Running configuration');
    await fillField('Command, port or address', 'backup-01');
    await advanceTime(SEARCH_DELAY_MS);
    expect(screen.getByText(/^interface /)).toHaveTextContent('interface Ethernet1/7');
  });

  it('mounts fewer than 100 of 100,000 lines', async () => {
    jest.spyOn(configText, 'parseRunningConfig').mockReturnValueOnce('vlan 10\n'.repeat(100_000));
    await renderSwitch('dc1-leaf-01');
    await pressButton('Running configuration');
    await screen.findByText('100,000 lines');
    expect(screen.getAllByText('vlan 10').length).toBeLessThan(100);
  });

  it('is not polled', async () => {
    const { simulatedSwitch } = await renderSwitch('dc1-leaf-01');
    await pressButton('Running configuration');
    await advanceTime(POLL_INTERVAL_MS * 2);
    expect(countRequests(simulatedSwitch, '"show running-config"')).toBe(1);
  });
});
