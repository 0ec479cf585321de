import type { InterfaceDefinition } from '../../SwitchDefinition';
import { getEntries, getText } from '../datastore/json';
import { createInvalidValueError, createRefusalError } from '../datastore/RestconfError';
import type { ConfigChange, DeviceModule } from '../DeviceModule';
import { createInterfaceConfig, listInterfaceEntries } from '../state/interfaceConfig';

const INITIAL_POLICY = {
  'Cisco-IOS-XE-policy:class-map': [
    { name: 'VOICE', prematch: 'match-any', match: { cos: [5], dscp: ['ef'] } },
    { name: 'VIDEO', prematch: 'match-any', match: { dscp: ['af41', 'af42'] } },
  ],
  'Cisco-IOS-XE-policy:policy-map': [
    {
      name: 'WIRELESS-IN',
      class: [
        { name: 'VOICE', 'action-list': [{ 'action-type': 'set', set: { dscp: { 'dscp-val': 'ef' } } }] },
        {
          name: 'VIDEO',
          'action-list': [{ 'action-type': 'police', 'police-policy-map': { police: { cir: '200000000' } } }],
        },
      ],
    },
  ],
};

function isAccessPointPort({ link }: InterfaceDefinition): boolean {
  return link?.neighbour?.kind === 'accessPoint';
}

function validateClasses({ config }: ConfigChange): void {
  const classNames = ['class-default', ...getEntries(config, 'policy/class-map').map(({ name }) => name)];
  for (const policyMap of getEntries(config, 'policy/policy-map')) {
    const unknownClass = getEntries(policyMap, 'class').find(({ name }) => !classNames.includes(name));
    if (unknownClass) throw createRefusalError(`${policyMap.name} needs class-map ${unknownClass.name}`);
  }
}

function validateAttachments({ state, config }: ConfigChange): void {
  const policyNames = getEntries(config, 'policy/policy-map').map(({ name }) => name);
  const previousEntries = listInterfaceEntries(state.config);
  for (const [interfaceName, entry] of listInterfaceEntries(config)) {
    for (const path of ['service-policy/input', 'service-policy/output']) {
      const policyName = getText(entry, path);
      if (policyName === undefined) continue;
      if (!policyNames.includes(policyName)) throw createInvalidValueError(`illegal reference ${path}`);
      if (policyName !== (getText(previousEntries.get(interfaceName), path) ?? policyName))
        throw createRefusalError(`${interfaceName} already has a policy at ${path}`);
    }
  }
}

export const qosModule: DeviceModule = {
  subtrees: {
    'policy/Cisco-IOS-XE-policy:class-map': { keys: ['name'] },
    'policy/Cisco-IOS-XE-policy:policy-map': {
      keys: ['name'],
      children: {
        class: {
          keys: ['name'],
          isUserOrdered: true,
          children: { 'action-list': { keys: ['action-type'] } },
        },
      },
    },
    'interface/*/Cisco-IOS-XE-policy:service-policy': {},
  },

  createInitialConfig(definition) {
    if (!definition.interfaces.some(isAccessPointPort)) return {};
    const attachment = { 'Cisco-IOS-XE-policy:service-policy': { input: 'WIRELESS-IN' } };
    return {
      policy: INITIAL_POLICY,
      ...createInterfaceConfig(definition, (port) => (isAccessPointPort(port) ? attachment : undefined)),
    };
  },

  validateChange(change) {
    validateClasses(change);
    validateAttachments(change);
  },
};
