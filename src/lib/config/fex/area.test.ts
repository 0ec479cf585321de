import { applyConfigChange } from '../../../../test/applyConfigChange';
import { describeAreaLifecycle } from '../../../../test/areas/describeAreaLifecycle';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import { fexScenario } from '../../../../test/areas/fexScenarios';
import { createTestConnection } from '../../../../test/createTestEnvironment';
import { buildInterface, buildLiveState } from '../../../../test/modelBuilders';
import { parseConfigTree } from '../../drivers/nxos/configTree';
import { removeObject, setObject } from '../objectChanges';
import { fexArea } from './area';
import { parseFexConfig } from './nxos';
import { createExtenderFormSchema, setExtender } from './schema';
import { parseExtenderStatuses } from './status';

const config = parseFexConfig(
  parseConfigTree(`
install feature-set fex
feature-set fex
fex 101
  pinning max-links 1
  description "FEX0101"
interface port-channel101
  fex associate 101
interface Ethernet1/1
  fex associate 101
  channel-group 101
interface Ethernet1/9
  channel-group 9 mode active
`),
  'Nexus9000 C9396PX Chassis',
);
const emptyConfig = parseFexConfig([], 'Nexus9000 C9396PX Chassis');
const extender = { fexId: 101, description: null, channelId: 101, portNames: ['Ethernet1/1'] };
const portReplacement = setExtender(config, { ...extender, portNames: ['Ethernet1/2'] });

describeAreaLifecycle(fexScenario);

describe('the planner', () => {
  it('installs the feature set and associates the port-channel before its ports', () => {
    expect(
      fexArea.nxos.planChange(emptyConfig, setExtender(emptyConfig, { ...extender, description: 'Rack 4' })),
    ).toEqual([
      'install feature-set fex',
      'feature-set fex',
      'fex 101',
      '  description Rack 4',
      'interface port-channel101',
      '  switchport',
      '  switchport mode fex-fabric',
      '  fex associate 101',
      'interface Ethernet1/1',
      '  channel-group 101 force',
    ]);
  });

  it('uses the plain feature on a Nexus 5000', () => {
    const currentConfig = parseFexConfig([], 'Nexus5548 Chassis');
    expect(
      fexArea.nxos.planChange(currentConfig, setObject(currentConfig, 'settings', 'isEnabled', true)),
    ).toEqual(['feature fex']);
  });

  it('adds a fabric port before it removes the replaced one', () => {
    expect(fexArea.nxos.planChange(config, portReplacement)).toEqual([
      'interface Ethernet1/2',
      '  channel-group 101 force',
      'interface Ethernet1/1',
      '  no channel-group',
      '  no fex associate 101',
      '  no switchport mode fex-fabric',
    ]);
  });

  it('reports a Nexus 3000 as unsupported', () => {
    expect(() => parseFexConfig([], 'Nexus3000 C3064PQ Chassis')).toThrow(
      expect.objectContaining({ kind: 'unsupported' }),
    );
  });
});

describe('the impact', () => {
  it('is dangerous when the last active uplink is removed', () => {
    const interfaces = [buildInterface({ name: 'Ethernet1/1' }), buildInterface({ name: 'Ethernet101/1/5' })];
    expect(fexArea.assessImpact(config, portReplacement, buildLiveState({ interfaces }))).toEqual([
      {
        severity: 'danger',
        title: 'FEX 101 will go offline',
        detail: expect.stringContaining('1 active host port goes down'),
      },
    ]);
  });

  it('puts the host ports in the scope of a deletion', () => {
    expect(
      fexArea.describeChange(config, removeObject(config, 'extenders', '101')).scope.interfaceNames,
    ).toContain('Ethernet101/1/48');
  });
});

it.each([
  [
    'turning the feature off under an extender',
    setObject(config, 'settings', 'isEnabled', false),
    'Delete every extender',
  ],
  [
    'a member of another port-channel',
    setExtender(config, { ...extender, portNames: ['Ethernet1/9'] }),
    'Eth1/9',
  ],
  [
    'an existing port-channel',
    setExtender(config, { ...extender, fexId: 102, portNames: [] }),
    'already exists',
  ],
])('refuses %s', (_, desiredConfig, expectedText) => {
  expect(fexArea.findRefusal(config, desiredConfig)).toContain(expectedText);
});

it('keeps typed text as text', () => {
  expectTextStaysText({
    formSchema: createExtenderFormSchema(emptyConfig),
    validValues: { fexId: '101', description: 'Rack', channelId: '101', portNames: ['Ethernet1/1'] },
    textFieldNames: ['fexId', 'description', 'channelId'],
    planOperations: (values) => fexArea.nxos.planChange(emptyConfig, setExtender(emptyConfig, values)),
  });
});

describe('the status', () => {
  it.each([
    [
      '101   Rack  4      Image Download   N2K-C2248TP-1GE   SSI1',
      { fexId: 101, state: 'Image Download', serial: 'SSI1' },
    ],
    ['---   --------         Discovered   N2K-C2248TP-1GE   SSI2', { fexId: null, state: 'Discovered' }],
    ['102   FEX0102             Offline', { state: 'Offline', model: null }],
  ])('parses the row %s', (row, expectedStatus) => {
    expect(
      parseExtenderStatuses(`Number  Description  State  Model  Serial\n----------\n${row}`),
    ).toMatchObject([expectedStatus]);
  });

  it('has no problems while the feature is off', async () => {
    const { connection } = await createTestConnection('dc1-leaf-01');
    expect(await fexArea.readProblems(connection.driver)).toEqual([]);
  });

  it('reports an extender whose uplink is err-disabled', async () => {
    const testConnection = await createTestConnection('dc1-leaf-01');
    await applyConfigChange(testConnection, fexArea, (currentConfig) =>
      setExtender(currentConfig, { ...extender, portNames: ['Ethernet1/9'] }),
    );
    expect(await fexArea.readProblems(testConnection.connection.driver)).toMatchObject([
      { title: 'FEX 101 is not online' },
    ]);
  });
});
