import { parseContextDiff } from '../../src/lib/changes/actions/parseContextDiff';
import { formatPatchLines } from '../../src/lib/changes/actions/rollbackPreview';
import { createNxosDriver } from '../../src/lib/drivers/nxos/createNxosDriver';
import { createScriptedSwitch, createShowResponse } from '../fakes/scriptedNxapi';
import { readCapture } from './nxosCaptures';

function createDriver(capturePath) {
  return createNxosDriver(
    createScriptedSwitch(() => createShowResponse([{ body: readCapture(capturePath) }])).options,
  );
}

it('shows a captured unsaved edit under its interface', async () => {
  const diffLines = parseContextDiff(
    await createDriver('show_running-config_diff/netops-unsaved.txt').getUnsavedDiff(),
  );

  const parentIndex = diffLines.findIndex(({ text }) => text === 'interface Ethernet1/48');
  expect(diffLines.slice(parentIndex, parentIndex + 3)).toEqual([
    { kind: 'context', text: 'interface Ethernet1/48' },
    { kind: 'added', text: '  description netops-c6-b' },
    { kind: 'added', text: '  shutdown' },
  ]);
});

it('shows a captured rollback patch as the lines that it removes', async () => {
  const patch = await createDriver('show_diff_rollback-patch/netops-changes.txt').getRollbackPatch('a');

  expect(formatPatchLines(patch, []).slice(0, 3)).toEqual([
    { kind: 'context', text: 'interface Ethernet1/48' },
    { kind: 'removed', text: '  shutdown' },
    { kind: 'removed', text: '  description netops-c6-b' },
  ]);
});
