import { createTestConnection } from '../../../../test/createTestEnvironment';
import { restartApp } from '../../../../test/restartApp';
import { applyVlanChange, listRecords } from '../../../../test/vlanChanges';
import { deleteProfile } from '../../store/profileCommands';
import { MAX_RECORD_COUNT } from './createChangeStore';

let context;
let record;
let storage;

function addRecords(recordCount, overrides) {
  for (let sequence = 2; sequence < recordCount + 2; sequence++) {
    context.runtime.changeStore.addRecord({ ...record, ...overrides, id: `record-${sequence}`, sequence });
  }
}

beforeEach(async () => {
  context = await createTestConnection('dc1-leaf-01');
  storage = context.services.keyValueStorage;
  record = await applyVlanChange(context, { 300: 'USERS' });
});

it('reads a record back unchanged after a restart', async () => {
  expect(listRecords(await restartApp(context))).toEqual([record]);
});

it.each(['{', '{"schemaVersion":1,"data":{}}', '{"schemaVersion":99,"data":{}}'])(
  'skips and keeps the unreadable record %s',
  async (text) => {
    const key = `change/${context.profile.id}/unreadable`;
    storage.set(key, text);
    context = await restartApp(context);

    await applyVlanChange(context, { 301: 'GUESTS' });

    expect(listRecords(context)).toHaveLength(2);
    expect(storage.getString(key)).toBe(text);
  },
);

it('drops the oldest record past the count bound', () => {
  addRecords(MAX_RECORD_COUNT);

  expect(listRecords(context).at(-1).sequence).toBe(2);
});

it('drops the oldest records past the size bound', () => {
  addRecords(3, { operationTexts: ['x'.repeat(1_500_000)] });

  expect(listRecords(context).map(({ sequence }) => sequence)).toEqual([4, 3]);
});

it('keeps an unresolved record past the bounds', () => {
  context.runtime.changeStore.saveOutcome({ ...record, state: 'outcomeUnknown', readBack: null });

  addRecords(MAX_RECORD_COUNT);

  expect(listRecords(context).at(-1).id).toBe(record.id);
});

it('removes the records and labels of a deleted profile', async () => {
  await deleteProfile(context.runtime, context.profile);

  expect(storage.getAllKeys().filter((key) => /^(change|checkpoint)\//.test(key))).toEqual([]);
});
