import { createRootNode } from './configTree';
import { createConfigSession } from './createConfigSession';
import { createRegistry } from './createRegistry';
import { renderConfig } from './renderConfig';
import { featuresModule } from '../areas/features';

const registry = createRegistry([
  featuresModule,
  {
    section: 'features',
    features: [{ name: 'probe' }],
    interfaceTypes: [
      { prefix: 'probe', order: 30, feature: 'probe', isValidNumber: (number) => Number(number) <= 4 },
    ],
    rules: [
      { mode: 'config', pattern: /^timer (\d+)$/, key: 'timer', ranges: [[1, 60]], defaultLine: 'timer 10' },
      { mode: 'config', pattern: /^snooping$/, isOnByDefault: true },
      { mode: 'config', pattern: /^list (\S+)$/, subMode: 'list' },
      { mode: 'list', pattern: /^(\d+) permit$/, noPattern: /^(\d+)$/, key: '$1', isSequenced: true },
      { mode: 'list', pattern: /^(\d+) remark$/, key: '$1', isSequenced: true },
      { mode: 'interface', pattern: /^passive$/ },
    ],
  },
]);

function applyCommands(commands) {
  const state = { registry, config: createRootNode() };
  commands.forEach(createConfigSession(state, 'admin').runCommand);
  return renderConfig(state.config).split('\n').filter(Boolean);
}

it.each([
  ['replaces the line that has the same key', ['timer 5', 'timer 6'], ['timer 6']],
  ['hides a default value', ['timer 5', 'timer 10'], []],
  ['accepts the key alone after no', ['timer 5', 'no timer'], []],
  ['stores the no form of a setting that is on by default', ['no snooping'], ['no snooping']],
  ['removes that no form again', ['no snooping', 'snooping'], []],
  ['prints lines in rule order', ['list A', 'exit', 'timer 5'], ['timer 5', 'list A']],
  [
    'tries a command in the enclosing mode',
    ['list A', 'list B', '1 permit'],
    ['list A', 'list B', '  1 permit'],
  ],
  ['keeps the children of a reopened block', ['list A', '1 permit', 'list A'], ['list A', '  1 permit']],
  [
    'sorts sequenced lines across rules',
    ['list A', '100 permit', '20 remark', '3 permit'],
    ['list A', '  3 permit', '  20 remark', '  100 permit'],
  ],
  ['removes a line through its noPattern', ['list A', '1 remark', 'no 1'], ['list A']],
  [
    'applies a command to each interface of a range',
    ['feature probe', 'interface pr1-2', 'passive'],
    ['feature probe', 'interface probe1', '  passive', 'interface probe2', '  passive'],
  ],
  ['deletes the lines of a disabled feature', ['feature probe', 'interface probe1', 'no feature probe'], []],
])('%s', (_, commands, expectedLines) => {
  expect(applyCommands(commands)).toEqual(expectedLines);
});

it.each([
  ['an unknown command', ['unknown'], 'Invalid command'],
  ['an unknown feature', ['feature unknown'], 'Invalid command'],
  ['a command of a disabled feature', ['interface probe1'], 'Invalid command'],
  ['a command of a closed mode', ['list A', 'timer 5', '1 permit'], 'Invalid command'],
  ['a number out of range', ['timer 61'], 'range is (1:60)'],
  ['an interface number out of range', ['feature probe', 'interface probe5'], 'Invalid range'],
])('refuses %s', (_, commands, expectedMessage) => {
  expect(() => applyCommands(commands)).toThrow(expectedMessage);
});
