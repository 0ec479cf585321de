import type { AppPage } from '../e2e/AppPage';
import { test } from '../e2e/fixtures';

const LEAF = 'dc1-leaf-01';
const STACK = 'hq-floor2';

async function openVlans(app: AppPage, switchName: string): Promise<void> {
  await app.openSwitch(switchName);
  await app.pressButton('VLANs');
}

async function previewNewVlan(app: AppPage, vlanId: number): Promise<void> {
  await app.pressButton('Add VLAN');
  await app.fillField('VLAN ID', String(vlanId));
  await app.fillField('Name', `USERS-${vlanId}`);
  await app.pressButton('Preview change');
}

async function previewDeletion(app: AppPage, vlanId: number): Promise<void> {
  await app.pressButton(new RegExp(`^${vlanId} `));
  await app.pressButton('Edit VLAN');
  await app.pressButton('Delete VLAN');
  await app.expectText('Destructive');
}

async function applyAndExpect(app: AppPage, expectedText: string | RegExp): Promise<void> {
  await app.pressButton('Apply');
  await app.expectText(expectedText);
}

async function setFaults(app: AppPage, switchName: string, faults: object): Promise<void> {
  await app.page.evaluate(
    (args) => void Object.assign(trunklineDev.network.getSwitch(args.switchName).faults, args.faults),
    { switchName, faults },
  );
}

test('a destructive change from preview to rollback', async ({ app }) => {
  await openVlans(app, LEAF);
  await previewDeletion(app, 20);
  await app.fillField('To confirm, type VLAN 20', 'VLAN 20');
  await app.captureScreen('change-preview-destructive');
  await applyAndExpect(app, /seen after/);
  await app.captureScreen('change-result');
  await app.pressButton('Save config');
  await app.expectText('Running-config replaces');
  await app.captureScreen('change-preview-save');
  await app.pressButton('Cancel');
  await app.pressButton('Roll back');
  await app.expectText('The whole configuration is reverted');
  await app.captureScreen('change-preview-rollback');
  await setFaults(app, LEAF, { failRollback: true });
  await applyAndExpect(app, 'Message from the switch');
  await app.captureScreen('change-result-rollback-failed');
});

test('IOS-XE previews and progress', async ({ app }) => {
  await openVlans(app, STACK);
  await previewDeletion(app, 99);
  await app.captureScreen('change-preview-management-path');
  await app.pressButton('Cancel');
  await app.pressButton('Back');
  await previewNewVlan(app, 30);
  await app.expectText('Sent to the switch');
  await app.page.evaluate(
    (name) => trunklineDev.network.getSwitch(name).device.setVlanName(30, 'GUESTS'),
    STACK,
  );
  await applyAndExpect(app, 'The switch changed after your preview');
  await app.captureScreen('change-preview-drifted');
  await app.pressButton('Cancel');
  await setFaults(app, STACK, { latencyMs: 14_000 });
  await app.pressButton('Preview change');
  await app.captureScreen('change-preview-loading');
});

test('a change in progress', async ({ app }) => {
  await openVlans(app, LEAF);
  await previewNewVlan(app, 30);
  await app.page.evaluate((name) => {
    const { faults } = trunklineDev.network.getSwitch(name);
    faults.selectRequestFault = ({ kind }) => {
      if (kind === 'checkpoint') faults.latencyMs = 14_000;
      return null;
    };
  }, LEAF);
  await applyAndExpect(app, 'Applying the change');
  await app.captureScreen('change-progress');
});

test('a change with a side effect', async ({ app }) => {
  await openVlans(app, LEAF);
  await previewNewVlan(app, 30);
  await app.expectText('Sent to the switch');
  await app.captureScreen('change-preview');
  await app.page.evaluate(
    (name) =>
      trunklineDev.network.getSwitch(name).device.applyOperatorEdit(['interface Ethernet1/1', 'shutdown']),
    LEAF,
  );
  await applyAndExpect(app, 'This change may have side effects');
  await app.captureScreen('change-result-side-effect');
});

test('failed changes and their history', async ({ app }) => {
  await app.openSwitch(LEAF);
  await app.openTab('Changes');
  await app.captureScreen('changes-history-empty');
  await app.openTab('Dashboard');
  await app.pressButton('VLANs');
  await previewNewVlan(app, 30);
  await setFaults(app, LEAF, { failCheckpoint: true });
  await applyAndExpect(app, 'Checkpoint failed');
  await app.captureScreen('change-result-checkpoint-failed');
  await app.pressButton('Done');
  await setFaults(app, LEAF, { failCheckpoint: false, failAfterOperationCount: 1 });
  await app.pressButton('Preview change');
  await applyAndExpect(app, 'Change refused');
  await app.captureScreen('change-result-partial');
  await app.pressButton('Done');
  await app.fillField('VLAN ID', '31');
  await app.pressButton('Preview change');
  await app.pressButton('Add a note or ticket number');
  await app.fillField('Note or ticket number', 'CHG-20417');
  await app.captureScreen('change-note');
  await app.pressButton('Save');
  await applyAndExpect(app, 'Applied and verified');
  await app.pressButton('Done');
  await app.pressButton('Back');
  await app.openTab('Changes');
  await app.captureScreen('changes-history');
  await app.pressButton(/Create VLAN 31/);
  await app.captureScreen('changes-detail');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await setFaults(app, LEAF, { connectionError: 'unreachable' });
  await app.pressButton(new RegExp(LEAF));
  await app.pressButton(/history/i);
  await app.captureScreen('changes-history-offline');
  await app.pressButton(/Create VLAN 31/);
  await app.captureScreen('changes-detail-offline');
});

test('an unknown outcome', async ({ app }) => {
  await openVlans(app, LEAF);
  await previewNewVlan(app, 30);
  await app.page.evaluate((name) => {
    const { faults } = trunklineDev.network.getSwitch(name);
    let isReplyLost = false;
    faults.selectRequestFault = ({ kind }) => {
      // Skips the read-back's 30 seconds.
      if (isReplyLost) trunklineDev.services.clock.advanceTime(30_000);
      isReplyLost ||= kind === 'config';
      return isReplyLost ? 'lostReply' : null;
    };
  }, LEAF);
  await applyAndExpect(app, 'Outcome unknown');
  await app.captureScreen('change-result-unknown');
});

test('an unfinished change on the Dashboard', async ({ app }) => {
  await app.page.evaluate((name) => {
    const { device, faults, requestLog } = trunklineDev.network.getSwitch(name);
    device.setVlanName(40, 'CAMERAS');
    faults.selectRequestFault = ({ kind }) => {
      // Skips the read-back's 30 seconds.
      if (requestLog.at(-1)?.kind === 'save') trunklineDev.services.clock.advanceTime(30_000);
      return kind === 'save' ? 'timeout' : null;
    };
  }, LEAF);
  await app.openSwitch(LEAF);
  await app.pressButton('Save config');
  await applyAndExpect(app, 'Outcome unknown');
  await app.pressButton('Done');
  await app.captureScreen('dashboard-unfinished-change');
});

test('checkpoints', async ({ app }) => {
  await app.openSwitch(LEAF);
  await app.page.evaluate((name) => {
    for (let index = 1; index <= 9; index++)
      trunklineDev.network.getSwitch(name).device.addCheckpoint(`pre-upgrade-${index}`);
  }, LEAF);
  await app.openTab('Changes');
  await app.chooseOption('Checkpoints');
  await app.pressButton('Create checkpoint');
  await app.fillField('Label', 'Before the maintenance window');
  await app.captureScreen('checkpoints-create');
  await app.pressButton('Create');
  await app.expectText('Manual');
  await app.captureScreen('checkpoints');
  await app.pressButton(/pre-upgrade-1/);
  await app.captureScreen('checkpoints-actions');
  await app.pressButton('Delete');
  await app.captureScreen('checkpoints-delete');
  await app.pressButton('Cancel');
  await app.openTab('Dashboard');
  await app.pressButton('VLANs');
  await previewNewVlan(app, 30);
  await app.expectText('No room for a checkpoint');
  await app.captureScreen('change-preview-table-full');
});

test('a switch without checkpoints', async ({ app }) => {
  await app.openSwitch(STACK);
  await app.openTab('Changes');
  await app.chooseOption('Checkpoints');
  await app.expectText('No checkpoints yet');
  await app.captureScreen('checkpoints-empty');
});
