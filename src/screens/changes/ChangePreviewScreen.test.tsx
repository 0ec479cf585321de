import { act, screen } from '@testing-library/react-native';
import { applyRequest } from '../../../test/applyConfigChange';
import { createTestConnection } from '../../../test/createTestEnvironment';
import { addSimulatedProfile } from '../../../dev/addSimulatedProfile';
import { renderApp, renderSwitch } from '../../../test/renderApp';
import { advanceTime, chooseOption, fillField, openTab, pressButton } from '../../../test/userActions';
import { applyVlanChange } from '../../../test/vlanChanges';

const LEAF = 'dc1-leaf-01';

async function previewNewVlan() {
  await pressButton('VLANs');
  await pressButton('Add VLAN');
  await fillField('VLAN ID', '30');
  await fillField('Name', 'USERS');
  await pressButton('Preview change');
  await screen.findByText('Sent to the switch');
}

async function openHistoryAfterLaunch(context) {
  await renderApp(context);
  await pressButton(new RegExp(LEAF));
  await openTab('Changes');
}

it('saves from the result and then closes the result and the form', async () => {
  const { simulatedSwitch } = await renderSwitch(LEAF);
  await previewNewVlan();
  await pressButton('Apply');
  await pressButton('Save config');
  await pressButton('Apply');
  await screen.findByText('Saved to startup-config');

  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Add VLAN' })).toBeOnTheScreen();
  expect(simulatedSwitch.device.getStartupConfig()).toContain('name USERS');
});

it('returns to the filled form after a failed change', async () => {
  const { simulatedSwitch } = await renderSwitch(LEAF);
  simulatedSwitch.faults.failCheckpoint = true;
  await previewNewVlan();
  await pressButton('Apply');

  await pressButton('Done');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('USERS');
});

it('shows an updated preview when another operator edits the VLAN first', async () => {
  const { simulatedSwitch } = await renderSwitch(LEAF);
  await previewNewVlan();
  simulatedSwitch.device.setVlanName(30, 'GUESTS');

  await pressButton('Apply');

  expect(await screen.findByText('The switch changed after your preview')).toBeOnTheScreen();
  expect(screen.getByText('name GUESTS')).toBeOnTheScreen();
});

it('offers no way to leave while the change is being applied', async () => {
  const { simulatedSwitch } = await renderSwitch(LEAF);
  await previewNewVlan();
  simulatedSwitch.faults.latencyMs = 1000;

  await pressButton('Apply');

  await screen.findByText('Applying the change');
  expect(screen.queryAllByRole('button')).toEqual([]);
});

it('opens the Paywall when the subscription lapses before Apply', async () => {
  const { services, simulatedSwitch } = await renderSwitch(LEAF);
  await previewNewVlan();
  await act(async () => services.entitlementStore.setExpiry(-4));

  await pressButton('Apply');

  expect(await screen.findByRole('button', { name: /Subscribe/ })).toBeOnTheScreen();
  expect(simulatedSwitch.requestLog.filter(({ kind }) => kind !== 'read')).toEqual([]);
});

it('reports a port that goes down while the result is open', async () => {
  const { simulatedSwitch } = await renderSwitch(LEAF);
  await previewNewVlan();
  await pressButton('Apply');
  await screen.findByText(/No side effects seen/);
  simulatedSwitch.device.applyOperatorEdit(['interface Ethernet1/1', 'shutdown']);

  await advanceTime(6000);

  expect(await screen.findByText(/Eth1\/1 .*went down/)).toBeOnTheScreen();
});

it('applies the same change on a saved vPC peer', async () => {
  const context = await createTestConnection(LEAF);
  const peer = context.network.getSwitch('dc1-leaf-02');
  await addSimulatedProfile(context.runtime, peer);
  await renderApp(context);
  await pressButton(new RegExp(LEAF));
  await previewNewVlan();
  await pressButton('Apply');

  await pressButton('Preview on dc1-leaf-02');
  await pressButton('Apply');
  await pressButton('Done');

  expect(peer.device.getRunningConfig()).toContain('name USERS');
  expect(await screen.findByText(/^dc1-leaf-01 · /)).toBeOnTheScreen();
});

it('resolves an unknown outcome on connecting', async () => {
  const context = await createTestConnection(LEAF);
  const { faults, requestLog } = context.simulatedSwitch;
  faults.selectRequestFault = (request) =>
    [...requestLog, request].some(({ kind }) => kind === 'config') ? 'lostReply' : null;
  expect((await applyVlanChange(context, { 30: 'USERS' })).state).toBe('outcomeUnknown');
  context.simulatedSwitch.resetFaults();

  await openHistoryAfterLaunch(context);

  expect(await screen.findByText('Applied')).toBeOnTheScreen();
});

it('leads from the Dashboard to a change that failed partway', async () => {
  const context = await createTestConnection(LEAF);
  context.simulatedSwitch.faults.failAfterOperationCount = 1;
  await applyVlanChange(context, { 10: null, 20: null });
  await renderApp(context);
  await pressButton(new RegExp(LEAF));

  await pressButton('Review the change');

  expect(await screen.findByText('Part of it may be on the switch')).toBeOnTheScreen();
});

it('offers on the Dashboard to finish an interrupted bounce until the port is enabled', async () => {
  const context = await createTestConnection(LEAF);
  const { device, faults } = context.simulatedSwitch;
  faults.failAfterOperationCount = 2;
  await applyRequest(context, { type: 'bouncePort', interfaceName: 'Ethernet1/7' });
  await renderApp(context);
  await pressButton(new RegExp(LEAF));
  await screen.findByText('Enable Eth1/7');

  device.applyOperatorEdit(['interface Ethernet1/7', 'no shutdown']);
  await advanceTime(31_000);

  expect(screen.queryByText('Enable Eth1/7')).toBeNull();
});

describe('with one change in the history', () => {
  let context;
  beforeEach(async () => {
    context = await createTestConnection(LEAF);
    await applyVlanChange(context, { 30: 'USERS' });
    await openHistoryAfterLaunch(context);
  });

  it('shares it as text with its note', async () => {
    await pressButton(/Create VLAN 30/);
    await pressButton('Add a note or ticket number');
    await fillField('Note or ticket number', 'CHG-1');
    await pressButton('Save');
    await advanceTime(300);

    await pressButton('Share');

    expect(context.services.shareService.sharedTexts[0]).toMatch(
      /^Create VLAN 30\n[^]*Note: CHG-1[^]*vlan 30\n {2}name USERS\nexit$/,
    );
  });

  it('undoes it through a preview', async () => {
    await pressButton(/Create VLAN 30/);
    await pressButton('Undo change');
    await fillField('To confirm, type VLAN 30', 'VLAN 30');

    await pressButton('Apply');

    await screen.findByText('Applied and verified');
    expect(context.simulatedSwitch.device.getRunningConfig()).not.toContain('name USERS');
  });

  it('deletes its checkpoint after a confirmation', async () => {
    await chooseOption('Checkpoints');
    await pressButton(/Create VLAN 30/);
    await pressButton('Delete');
    await advanceTime(300);

    await pressButton('Delete');

    await screen.findByText('Checkpoint deleted');
    expect(
      context.simulatedSwitch.device.getCheckpointNames().filter((name) => name.startsWith('app-')),
    ).toEqual([]);
  });
});
