import { createSimulatedNetwork } from '../../dev/simulator/createSimulatedNetwork';
import { parseWithAnsible } from './ansibleParse';
import { PLAYBOOK_TIMEOUT_MS } from './ansiblePlaybook';

describe("Ansible's parsers over the simulated running configuration", () => {
  let parsedValues;

  beforeAll(async () => {
    const configText = createSimulatedNetwork().getSwitch('dc1-leaf-01').device.getRunningConfig();
    parsedValues = await parseWithAnsible({
      nxos_l2_interfaces: configText,
      nxos_l3_interfaces: configText,
      nxos_lag_interfaces: configText,
    });
  }, PLAYBOOK_TIMEOUT_MS);

  it('reads an access VLAN', () => {
    expect(parsedValues.nxos_l2_interfaces).toContainEqual(
      expect.objectContaining({ name: 'Ethernet1/11', access: { vlan: 10 } }),
    );
  });

  it('reads the addresses of an SVI', () => {
    expect(parsedValues.nxos_l3_interfaces.find(({ name }) => name === 'Vlan10')).toMatchObject({
      ipv4: [{ address: '192.0.2.65/26' }],
      ipv6: [{ address: '2001:db8:10::1/64' }],
    });
  });

  it('reads the members of a port-channel', () => {
    expect(parsedValues.nxos_lag_interfaces).toContainEqual({
      name: 'port-channel10',
      members: [{ member: 'Ethernet1/48', mode: 'active' }],
    });
  });
});
