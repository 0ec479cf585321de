import { removeObject } from '../../src/lib/config/objectChanges';
import { spanArea } from '../../src/lib/config/span/area';
import {
  applySessionForm,
  createSessionFormSchema,
  createSessionFormValues,
} from '../../src/lib/config/span/formSchema';
import { setRemoteVlanIds, type SpanConfig } from '../../src/lib/config/span/schema';
import type { Platform } from '../../src/lib/model/platform';
import { createNativePut, createVlans, UNUSED_PORTS } from './layer2Scenarios';
import type { AreaScenario, ScenarioStep } from './runAreaScenario';

const SOURCE_PORTS = { nxos: 'Ethernet1/7', iosxe: 'GigabitEthernet1/0/1' };
const SPARE_PORTS = { nxos: 'Ethernet1/13', iosxe: 'GigabitEthernet1/0/31' };

/** Fills in the form of session 1. */
function setSession(values: object) {
  return (config: SpanConfig, platform: Platform) => {
    const formValues = {
      ...createSessionFormValues(config, 1),
      sources: { portNames: [SOURCE_PORTS[platform]], vlanIds: [], direction: 'both' },
      destinationPortNames: [UNUSED_PORTS[platform]],
      ...values,
    };
    return applySessionForm(config, createSessionFormSchema(config, 1).parse(formValues));
  };
}

const deleteStep: ScenarioStep<SpanConfig> = {
  name: 'delete',
  editConfig: (config) => removeObject(config, 'sessions', '1'),
  isDestructive: true,
};

export const spanScenarios: AreaScenario<SpanConfig>[] = [
  {
    name: 'a local session',
    area: spanArea,
    steps: [
      { name: 'create', editConfig: setSession({}), isDestructive: false },
      {
        name: 'mirror a VLAN instead',
        editConfig: setSession({ sources: { portNames: [], vlanIds: [110], direction: 'rx' } }),
        isDestructive: false,
        unmodelledSetting: {
          nxos: {
            operations: ['monitor session 1', 'description capture'],
            expectedText: 'description capture',
          },
          iosxe: {
            operations: [
              createNativePut(
                'monitor/session=1/destination/interface=Gi1%2F0%2F30/encapsulation',
                'replicate',
              ),
            ],
            expectedText: 'replicate',
          },
        },
      },
      {
        name: 'move the destination',
        editConfig: (config, platform) =>
          setSession({ destinationPortNames: [SPARE_PORTS[platform]] })(config, platform),
        isDestructive: false,
      },
      deleteStep,
    ],
  },
  {
    name: 'an ERSPAN session',
    area: spanArea,
    platforms: ['nxos'],
    steps: [
      {
        name: 'create',
        editConfig: setSession({
          type: 'erspanSource',
          destinationAddress: '203.0.113.9',
          originAddress: '192.0.2.49',
        }),
        isDestructive: false,
      },
      {
        name: 'edit',
        editConfig: setSession({ destinationAddress: '203.0.113.10', erspanId: '7' }),
        isDestructive: false,
      },
      { name: 'shut down', editConfig: setSession({ isEnabled: false }), isDestructive: true },
      deleteStep,
    ],
  },
  ...['rspanSource', 'rspanDestination'].map((type): AreaScenario<SpanConfig> => ({
    name: `an ${type} session`,
    area: spanArea,
    platforms: ['iosxe'],
    prepareSwitch: createVlans([1900, 1901]),
    steps: [
      { name: 'create', editConfig: setSession({ type, remoteVlanId: 1900 }), isDestructive: false },
      { name: 'change the VLAN', editConfig: setSession({ remoteVlanId: 1901 }), isDestructive: false },
      {
        name: 'unmark the old VLAN',
        editConfig: (config) => setRemoteVlanIds(config, [1901]),
        isDestructive: true,
      },
      deleteStep,
    ],
  })),
];
