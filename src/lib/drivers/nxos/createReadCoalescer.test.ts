import { createTestConnection } from '../../../../test/createTestEnvironment';
import { getSampleOutputs } from '../../../../test/fakes/nxosSampleBodies';
import {
  createResponse,
  createScriptedSwitch,
  createShowResponse,
} from '../../../../test/fakes/scriptedNxapi';
import { prepareVlanChange } from '../../../../test/vlanChanges';
import { SwitchError } from '../../model/switchError';
import { createNxosDriver } from './createNxosDriver';

const MAC_COMMAND = 'show mac address-table';

/** `answerMacRequest` answers every request that includes the MAC table, as a whole. */
function createReader(answerMacRequest) {
  const batches = [];
  const { options } = createScriptedSwitch((request) => {
    const { commands, bodies } = getSampleOutputs(request);
    batches.push(commands);
    if (answerMacRequest && commands.includes(MAC_COMMAND)) return answerMacRequest();
    return createShowResponse(bodies.map((body) => ({ body })));
  });
  const driver = createNxosDriver(options);
  return { driver, batches, readBoth: () => Promise.allSettled([driver.getVlans(), driver.getMacEntries()]) };
}

const failWithKind = (kind) => () => {
  throw new SwitchError(kind, kind);
};

it('sends concurrent reads in one request, without repeats', async () => {
  const { driver, batches } = createReader();
  await Promise.all([driver.getVlans(), driver.getMacEntries(), driver.getVlans()]);
  expect(batches).toEqual([['show vlan brief', MAC_COMMAND]]);
});

it('never answers a read from a request that had already been sent', async () => {
  let laterRead;
  const { driver, batches } = createReader(() => {
    laterRead ??= driver.getMacEntries();
    return createShowResponse([{ body: {} }]);
  });
  await driver.getMacEntries();
  await laterRead;
  expect(batches).toHaveLength(2);
});

it.each([
  ['times out', failWithKind('timeout')],
  ['is truncated', () => createResponse(200, '{"ins_api": {')],
  ['is refused as too large', () => createShowResponse([{ code: '413' }])],
  ['is refused for the role', () => createShowResponse([{ code: '401' }], 401)],
])('keeps the other read when one command’s whole request %s', async (_description, answerMacRequest) => {
  const [vlanResult] = await createReader(answerMacRequest).readBoth();
  expect(vlanResult.status).toBe('fulfilled');
});

it('shares no further request after a shared one has timed out', async () => {
  const { batches, readBoth } = createReader(failWithKind('timeout'));
  await readBoth();
  await readBoth();
  expect(batches.map((commands) => commands.length)).toEqual([2, 1, 1, 1, 1]);
});

it('does not repeat a shared request to an unreachable switch', async () => {
  const { batches, readBoth } = createReader(failWithKind('unreachable'));
  await readBoth();
  expect(batches).toHaveLength(1);
});

it('reads the form and the preview of a VLAN deletion in five requests', async () => {
  const context = await createTestConnection('dc1-leaf-01');
  await prepareVlanChange(context, { 20: null });
  expect(context.simulatedSwitch.requestLog).toHaveLength(5);
});
