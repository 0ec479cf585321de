import { indexUndoRecords } from './indexUndoRecords';

function createRecord(id, undoneRecordId, state = 'applied') {
  return { id, state, request: { type: 'config', undoneRecordId } };
}

it('maps a change to its applied undo', () => {
  const undoRecord = createRecord('undo', 'change');
  expect(indexUndoRecords([undoRecord, createRecord('change')])).toEqual(new Map([['change', undoRecord]]));
});

it.each(['failed', 'rolledBack', 'outcomeUnknown'])('ignores an undo in state %s', (state) => {
  expect(indexUndoRecords([createRecord('undo', 'change', state), createRecord('change')]).size).toBe(0);
});

it('ignores an undo that was itself undone', () => {
  const records = [createRecord('redo', 'undo'), createRecord('undo', 'change'), createRecord('change')];
  expect([...indexUndoRecords(records).keys()]).toEqual(['undo']);
});
