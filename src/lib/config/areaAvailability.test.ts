import { applyConfigChange } from '../../../test/applyConfigChange';
import { createTestConnection } from '../../../test/createTestEnvironment';
import { NATIVE_PATH } from '../drivers/iosxe/paths';
import { parseConfigTree } from '../drivers/nxos/configTree';
import { describeError } from '../format/describeError';
import { SwitchError } from '../model/switchError';
import { readLicensedAreaConfig } from './areaAccess';
import { getConfigArea } from './configAreas';
import { planNativeMerge } from './shared/iosxe/planning';

describe('on NX-OS', () => {
  const lldpOnlyResult = {
    data: { TABLE_cfcFeatureCtrlTable: { ROW_cfcFeatureCtrlTable: { cfcFeatureCtrlName2: 'lldp' } } },
  };

  function readConfig(areaId, featureResult, configText = '') {
    return getConfigArea(areaId).nxos.readConfig({
      readRunningConfig: async () => parseConfigTree(configText),
      readStructuredResults: async () => [featureResult],
    });
  }

  it.each(['vpc', 'vxlan', 'fhrp', 'bfd', 'ipsla'])(
    '%s is unsupported when its feature is not listed',
    async (areaId) => {
      await expect(readConfig(areaId, lldpOnlyResult)).rejects.toMatchObject({ kind: 'unsupported' });
    },
  );

  it('an enabled feature outranks the feature list', async () => {
    await expect(readConfig('ipsla', lldpOnlyResult, 'feature sla sender')).resolves.toHaveProperty(
      'operations',
    );
  });

  it('an unreadable feature list blocks nothing', async () => {
    const refusal = { error: new SwitchError('privilege', 'show feature was refused') };
    await expect(readConfig('ipsla', refusal)).resolves.toHaveProperty('operations');
  });
});

describe('under Network Essentials', () => {
  const operationWrite = planNativeMerge(`${NATIVE_PATH}/ip/Cisco-IOS-XE-sla:sla/entry`, [
    { number: 7, 'icmp-echo': { destination: '192.0.2.1' } },
  ]);

  async function connectToSwitch(...writes) {
    const testConnection = await createTestConnection('lab-9300');
    testConnection.simulatedSwitch.device.applyOperatorEdit([
      planNativeMerge(`${NATIVE_PATH}/license/boot/level/network-essentials`, {}),
      ...writes,
    ]);
    return testConnection;
  }

  async function readConfig(areaId, ...writes) {
    const { connection } = await connectToSwitch(...writes);
    return readLicensedAreaConfig(getConfigArea(areaId), connection.driver);
  }

  it.each(['vxlan', 'ipsla'])('%s names the licence that it needs', async (areaId) => {
    expect(await readConfig(areaId).catch(describeError)).toEqual({
      title: 'Not available on this switch',
      detail: 'This needs the Network Advantage licence. The switch is set to Network Essentials.',
    });
  });

  it('an existing IP SLA operation outranks the licence level', async () => {
    expect((await readConfig('ipsla', operationWrite)).operations).toHaveProperty('7');
  });

  it('deleting the last IP SLA operation is verified', async () => {
    const { record } = await applyConfigChange(
      await connectToSwitch(operationWrite),
      getConfigArea('ipsla'),
      (config) => ({ ...config, operations: {} }),
    );
    expect(record.readBack).toBe('matches');
  });

  it('VRRP is offered without HSRP', async () => {
    expect((await readConfig('fhrp')).context.protocols).toEqual(['vrrpv3']);
  });
});
