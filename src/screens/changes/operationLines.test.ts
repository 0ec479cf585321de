import { listOperationLines } from './operationLines';

function listKinds(...operationTexts) {
  return listOperationLines(operationTexts).map(({ kind }) => kind);
}

it('leaves the commands that enter and leave a mode uncoloured', () => {
  expect(listKinds('vlan 30', '  name USERS', 'exit')).toEqual(['context', 'added', 'context']);
});

it.each([
  ['no vlan 30', 'removed'],
  ['  switchport trunk allowed vlan remove 120', 'removed'],
  ['  no shutdown', 'added'],
  ['  description do not remove this', 'added'],
  ['no terminal dont-ask', 'context'],
])('classifies "%s" as %s', (command, expectedKind) => {
  expect(listKinds(command)).toEqual([expectedKind]);
});

it('colours a DELETE request as a removal', () => {
  expect(listKinds('DELETE /restconf/data/vlan=30')).toEqual(['removed']);
});

it('colours the values of a request body but not its brackets', () => {
  expect(listKinds('PATCH /restconf/data/vlan\n{\n  "id": 30\n}')).toEqual([
    'added',
    'context',
    'added',
    'context',
  ]);
});
