import { ipSlaArea } from '../../src/lib/config/ipsla/area';
import {
  getDefaultSettings,
  type IpSlaConfig,
  type SlaOperation,
  type SlaProbe,
} from '../../src/lib/config/ipsla/schema';
import { removeObject, setObject } from '../../src/lib/config/objectChanges';
import type { AreaScenario } from './runAreaScenario';
import { createPut } from './gatewaySetup';

export function createSlaOperation(probeFields: Partial<SlaProbe> = {}): SlaOperation {
  const probe: SlaProbe = {
    type: 'icmp-echo',
    target: '198.51.100.1',
    port: null,
    sourceAddress: null,
    usesResponder: false,
    ...probeFields,
  };
  return {
    probe,
    settings: getDefaultSettings(probe.type),
    schedule: { type: 'forever' },
    unmodelledLines: [],
  };
}

function createSlaScenario(probeFields: Partial<SlaProbe>): AreaScenario<IpSlaConfig> {
  const operation = createSlaOperation(probeFields);
  const setFields = (config: IpSlaConfig, fields: Partial<SlaOperation>) =>
    setObject(config, 'operations', '5', { ...operation, ...config.operations[5], ...fields });
  return {
    name: `an IP SLA ${operation.probe.type} operation`,
    area: ipSlaArea,
    steps: [
      { name: 'create', editConfig: (config) => setFields(config, operation), isDestructive: false },
      {
        name: 'edit while it runs',
        editConfig: (config, platform) =>
          setFields(config, {
            settings: {
              vrfName: platform === 'nxos' ? 'management' : 'Mgmt-vrf',
              frequencySeconds: 2,
              timeoutMs: 1000,
              thresholdMs: 500,
            },
            schedule: { type: 'limited', lifeSeconds: 3600 },
          }),
        isDestructive: false,
      },
      {
        name: 'stop',
        editConfig: (config) => setFields(config, { schedule: { type: 'stopped' } }),
        isDestructive: true,
      },
      {
        name: 'restart with the defaults',
        editConfig: (config) =>
          setFields(config, { settings: operation.settings, schedule: operation.schedule }),
        isDestructive: false,
        unmodelledSetting: {
          nxos: { operations: ['ip sla 5', 'tag WAN-CHECK'], expectedText: 'WAN-CHECK' },
          iosxe: {
            operations: [
              createPut(`ip/Cisco-IOS-XE-sla:sla/entry=5/${operation.probe.type}/tag`, 'WAN-CHECK'),
            ],
            expectedText: 'WAN-CHECK',
          },
        },
      },
      {
        name: 'delete',
        editConfig: (config) => removeObject(config, 'operations', '5'),
        isDestructive: true,
      },
    ],
  };
}

export const ipSlaScenarios = [
  createSlaScenario({ sourceAddress: '198.51.100.2' }),
  createSlaScenario({ type: 'udp-jitter', port: 5000, usesResponder: true }),
  createSlaScenario({ type: 'tcp-connect', port: 443 }),
];
