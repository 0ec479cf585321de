import { setObject } from '../../src/lib/config/objectChanges';
import { vlanArea } from '../../src/lib/config/vlan/area';
import { applyConfigChange } from '../applyConfigChange';
import { vlanScenario } from '../areas/vlanScenarios';
import { createTestConnection } from '../createTestEnvironment';
import { parseWithAnsible } from './ansibleParse';
import { PLAYBOOK_TIMEOUT_MS } from './ansiblePlaybook';
import { describeAreaYang } from './describeAreaYang';

describeAreaYang([vlanScenario]);

it(
  'produces NX-OS configuration that Ansible parses to the same values',
  async () => {
    const testConnection = await createTestConnection('dc1-leaf-01');
    await applyConfigChange(testConnection, vlanArea, (config) =>
      setObject(config, 'vlans', '30', { name: 'GUESTS', state: 'suspended' }),
    );
    // nxos_vlans takes the JSON of `show vlan`, an empty line, and the configuration.
    const [vlanTable] = await testConnection.connection.driver.configReader.readStructured(['show vlan']);
    const configText = testConnection.simulatedSwitch.device.getRunningConfig().replace(/\n+/g, '\n');

    const parsed = await parseWithAnsible({ nxos_vlans: `${JSON.stringify(vlanTable)}\n\n${configText}` });

    expect(parsed.nxos_vlans).toContainEqual(
      expect.objectContaining({ vlan_id: 30, name: 'GUESTS', state: 'suspend' }),
    );
  },
  PLAYBOOK_TIMEOUT_MS,
);
