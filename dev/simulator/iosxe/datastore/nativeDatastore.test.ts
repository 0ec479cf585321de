import { editConfig } from './nativeDatastore';
import { parseResourcePath } from './resourcePath';
import { compileSchema, NATIVE_ROOT } from './schema';

const schema = compileSchema(
  [{ area: { children: { rule: { keys: ['name'], isUserOrdered: true }, pair: { keys: ['a', 'b'] } } } }],
  '17.15.1',
);

function editArea(area, method, path, body) {
  const segments = parseResourcePath(`${NATIVE_ROOT}/area/${path}`);
  return editConfig(schema, { area }, { method, segments, body }).config.area;
}

describe('editConfig', () => {
  it('merges a leaf-list without duplicates', () => {
    expect(editArea({ tags: [10, 2] }, 'PATCH', 'tags', { tags: [2, 3] })).toEqual({ tags: [2, 3, 10] });
  });

  it('deletes one value of a leaf-list', () => {
    expect(editArea({ tags: [2, 10] }, 'DELETE', 'tags=2')).toEqual({ tags: [10] });
  });

  it('keeps the index of a replaced entry in a user-ordered list', () => {
    const area = editArea({ rule: [{ name: 'z' }, { name: 'a' }] }, 'PUT', 'rule=z', {
      rule: [{ name: 'z', rate: 1 }],
    });

    expect(area.rule).toEqual([{ name: 'z', rate: 1 }, { name: 'a' }]);
  });

  it('splits keys at literal commas only', () => {
    const pair = [
      { a: '1,2', b: 3 },
      { a: '1', b: 2 },
    ];

    expect(editArea({ pair }, 'DELETE', 'pair=1%2C2,3')).toEqual({ pair: [{ a: '1', b: 2 }] });
  });

  it('refuses a path through an inherited property', () => {
    expect(() => editArea({}, 'PUT', '__proto__/rate', { rate: 1 })).toThrow('uri keypath not found');
  });

  it('refuses a list whose keys are not declared', () => {
    expect(() => editArea({}, 'PUT', 'other', { other: [{ id: 1 }] })).toThrow('unknown element: list other');
  });
});
