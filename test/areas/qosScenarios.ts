import { removeObject, setObject } from '../../src/lib/config/objectChanges';
import { qosArea } from '../../src/lib/config/qos/area';
import {
  type ClassMap,
  createClassMap,
  createPolicyClass,
  createPolicyMap,
  listAttachments,
  type PolicyClass,
  type QosConfig,
  removePolicyMap,
  setPolicyMap,
} from '../../src/lib/config/qos/schema';
import { groupByDirection } from '../../src/lib/config/shared/direction';
import { ACCESS_PORTS } from './aclScenarios';
import type { AreaScenario } from './runAreaScenario';

const POLICY_PATH = '/restconf/data/Cisco-IOS-XE-native:native/policy/Cisco-IOS-XE-policy';

function setConditions(config: QosConfig, conditions: Partial<ClassMap>): QosConfig {
  return setObject(config, 'classMaps', 'BULK', createClassMap({ ...config.classMaps.BULK, ...conditions }));
}

/** Sets the classes of EDGE, each with the given actions and its present unmodelled ones. */
function setClasses(config: QosConfig, actionsByClass: Record<string, Partial<PolicyClass>>): QosConfig {
  const classes = Object.entries(actionsByClass).map(([className, actions]) => {
    const currentClass = config.policyMaps.EDGE?.classes.find(
      (policyClass) => policyClass.className === className,
    );
    return {
      ...createPolicyClass(className),
      ...actions,
      unmodelledLines: currentClass?.unmodelledLines ?? [],
    };
  });
  return setPolicyMap(
    config,
    'EDGE',
    createPolicyMap(classes),
    groupByDirection(listAttachments(config, 'EDGE')),
  );
}

export const qosScenario: AreaScenario<QosConfig> = {
  name: 'a class-map and a policy-map',
  area: qosArea,
  steps: [
    {
      name: 'create a class-map',
      editConfig: (config) =>
        setConditions(config, { dscpValues: [10, 11], cosValues: [1], aclNames: config.context.aclNames }),
      isDestructive: false,
    },
    {
      name: 'edit the class-map',
      editConfig: (config) =>
        setConditions(config, { matchType: 'all', dscpValues: [8, 11], cosValues: [], aclNames: [] }),
      isDestructive: false,
      unmodelledSetting: {
        nxos: {
          operations: ['class-map type qos match-any BULK', 'match precedence 1'],
          expectedText: 'match precedence 1',
        },
        iosxe: {
          operations: [
            {
              method: 'PUT',
              path: `${POLICY_PATH}:class-map=BULK/description`,
              body: { description: 'Nightly backups' },
            },
          ],
          expectedText: 'Nightly backups',
        },
      },
    },
    {
      name: 'create and attach a policy-map',
      editConfig(config, platform) {
        const bulkClass = { ...createPolicyClass('BULK'), dscp: 8, cos: 1, policeBitsPerSecond: 50e6 };
        return setPolicyMap(config, 'EDGE', createPolicyMap([bulkClass]), {
          in: [ACCESS_PORTS[platform]],
          out: [],
        });
      },
      isDestructive: false,
    },
    {
      name: 'edit the actions and add the default class',
      editConfig: (config) =>
        setClasses(config, { BULK: { dscp: 9, policeBitsPerSecond: 1.5e6 }, 'class-default': { dscp: 0 } }),
      isDestructive: false,
    },
    {
      name: 'replace the marking and remove the policer and a class',
      editConfig: (config) => setClasses(config, { BULK: { cos: 0 } }),
      isDestructive: true,
      unmodelledSetting: {
        nxos: {
          operations: ['policy-map type qos EDGE', 'class BULK', 'set qos-group 2'],
          expectedText: 'set qos-group 2',
        },
        iosxe: {
          operations: [
            {
              method: 'PATCH',
              path: `${POLICY_PATH}:policy-map=EDGE/class=BULK/action-list=set/set`,
              body: { set: { 'qos-group': { 'qos-group-value': 2 } } },
            },
          ],
          expectedText: 'qos-group-value',
        },
      },
    },
    {
      name: 'replace the attachment',
      editConfig: (config, platform) =>
        setPolicyMap(config, 'OTHER', createPolicyMap([]), { in: [ACCESS_PORTS[platform]], out: [] }),
      isDestructive: true,
    },
    {
      name: 'delete an attached policy-map and the rest',
      editConfig: (config) =>
        removeObject(removePolicyMap(removePolicyMap(config, 'OTHER'), 'EDGE'), 'classMaps', 'BULK'),
      isDestructive: true,
    },
  ],
};
