import { SECRET_MASK } from '../../model/secret';
import { rebaseEdits } from './rebaseEdits';

function mergeObject({ before, after, fresh }, area = {}) {
  const { desiredConfig, hasConflict } = rebaseEdits(area, { ports: fresh ? { p1: fresh } : {} }, [
    { section: 'ports', key: 'p1', before, after },
  ]);
  return { merged: desiredConfig.ports.p1, hasConflict };
}

it('keeps another operator’s edit of a different nested field', () => {
  const values = {
    before: { l2: { vlan: 1, mtu: 1 } },
    after: { l2: { vlan: 2, mtu: 1 } },
    fresh: { l2: { vlan: 1, mtu: 9 } },
  };

  expect(mergeObject(values)).toEqual({ merged: { l2: { vlan: 2, mtu: 9 } }, hasConflict: false });
});

it('restores a secret that the form saw masked', () => {
  const key = { secret: SECRET_MASK };
  const values = {
    before: { key, port: 1 },
    after: { key, port: 2 },
    fresh: { key: { secret: 'real' }, port: 1 },
  };

  expect(mergeObject(values)).toEqual({ merged: { key: { secret: 'real' }, port: 2 }, hasConflict: false });
});

it.each([
  ['edited the same field', { before: { vlan: 1 }, after: { vlan: 2 }, fresh: { vlan: 3 } }],
  ['deleted the edited object', { before: { vlan: 1 }, after: { vlan: 2 } }],
  ['edited the deleted object', { before: { vlan: 1 }, fresh: { vlan: 3 } }],
  ['created the same object', { after: { vlan: 2 }, fresh: { vlan: 3 } }],
])('reports a conflict when another operator %s', (_description, values) => {
  expect(mergeObject(values)).toEqual({ merged: values.after, hasConflict: true });
});

it('reports no conflict when both made the same edit', () => {
  expect(mergeObject({ before: { vlan: 1 }, after: { vlan: 2 }, fresh: { vlan: 2 } }).hasConflict).toBe(
    false,
  );
});

it('lets the area combine both edits of a field', () => {
  const area = {
    mergeField: (name, { after, fresh }) =>
      name === 'vlans' ? [...new Set([...fresh, ...after])] : undefined,
  };
  const values = { before: { vlans: [1] }, after: { vlans: [1, 2] }, fresh: { vlans: [1, 3] } };

  expect(mergeObject(values, area)).toEqual({ merged: { vlans: [1, 3, 2] }, hasConflict: false });
});
