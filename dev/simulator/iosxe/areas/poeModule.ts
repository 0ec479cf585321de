import { abbreviateInterfaceName } from '../../../../src/lib/model/interfaceName';
import type { JsonObject } from '../datastore/json';
import type { DeviceModule } from '../DeviceModule';
import { includeSince, isReleaseAtLeast } from '../release';
import type { DeviceState } from '../state/DeviceState';
import { isPoeDisabled, listInterfaceEntries } from '../state/interfaceConfig';
import { listInterfaces } from '../state/interfaceStates';
import { getMemberNumber, listStackMembers } from '../state/stackMembers';
import { appendLogMessage } from '../state/syslog';

const MEMBER_BUDGET_WATTS = 857;
/** IEEE 802.3 power classes 2 and 3; anything larger is class 4. */
const LOW_POWER_CLASSES = [
  { powerClass: 2, allocatedWatts: 7 },
  { powerClass: 3, allocatedWatts: 15.4 },
];
const HIGH_POWER_CLASS = { powerClass: 4, allocatedWatts: 30 };

/** A switch lists only the ports that deliver power. */
function listPoweredPorts(state: DeviceState) {
  return listInterfaces(state).flatMap(({ name, link, isUp }) => {
    const watts = link?.poeWatts;
    if (!isUp || !watts) return [];
    const allocation =
      LOW_POWER_CLASSES.find(({ allocatedWatts }) => watts <= allocatedWatts) ?? HIGH_POWER_CLASS;
    return { name, watts, deviceName: link.neighbour?.model ?? 'Ieee PD', ...allocation };
  });
}

function createPoeData(state: DeviceState): JsonObject {
  const { definition } = state;
  const ports = listPoweredPorts(state);
  const hasDetailList = isReleaseAtLeast(definition, '17.1');
  return {
    [hasDetailList ? 'poe-port-detail' : 'poe-port']: ports.map((port) => ({
      'intf-name': port.name,
      'power-used': port.allocatedWatts.toFixed(1),
      'pd-class': `${hasDetailList ? 'pd' : 'poe'}-ieee${port.powerClass}`,
      'oper-state': hasDetailList ? 'on' : 'pd-power-on',
      'admin-state': 'admin-state-auto',
      'oper-power': port.watts.toFixed(1),
      'poe-intf-enabled': true,
      ...includeSince(definition, '17.1', {
        'device-detected': true,
        'device-name': ` ${port.deviceName}`,
        'power-admin-max': '30.0',
        'power-from-pse': port.allocatedWatts.toFixed(1),
        'power-to-pd': port.allocatedWatts.toFixed(1),
        'power-consumption': port.watts.toFixed(1),
        'max-power-drawn': port.watts.toFixed(1),
        'module-id': getMemberNumber(port.name),
        'chassis-num': getMemberNumber(port.name),
      }),
    })),
    'poe-module': listStackMembers(definition).map(({ memberNumber }) => {
      const usedWatts = ports
        .filter(({ name }) => getMemberNumber(name) === memberNumber)
        .reduce((total, { allocatedWatts }) => total + allocatedWatts, 0);
      return {
        module: memberNumber,
        'available-power': MEMBER_BUDGET_WATTS.toFixed(1),
        'used-power': usedWatts.toFixed(1),
        'remaining-power': (MEMBER_BUDGET_WATTS - usedWatts).toFixed(1),
      };
    }),
  };
}

export const poeModule: DeviceModule = {
  subtrees: {
    'interface/*/Cisco-IOS-XE-power:power/inline': {
      choices: [
        [
          ['auto', 'auto-choice'],
          ['never', 'never-choice'],
          ['static', 'static-choice'],
        ],
      ],
      children: {
        auto: { isPresence: true, obsoleteSince: '17.18' },
        never: { obsoleteSince: '17.18' },
        static: { isPresence: true, obsoleteSince: '17.18' },
        'auto-choice': { isPresence: true, since: '17.1' },
        'never-choice': { since: '17.1' },
        'static-choice': { isPresence: true, since: '17.1' },
      },
    },
  },

  applySideEffects({ state, config }) {
    for (const [name, entry] of listInterfaceEntries(config)) {
      const port = state.interfaces.get(name);
      if (!port?.link?.poeWatts || isPoeDisabled(entry) === isPoeDisabled(port.config)) continue;
      const subject = `Interface ${abbreviateInterfaceName(name)}`;
      if (isPoeDisabled(entry))
        appendLogMessage(state, 'ILPOWER-5-IEEE_DISCONNECT', `${subject}: PD removed`);
      else appendLogMessage(state, 'ILPOWER-5-POWER_GRANTED', `${subject}: Power granted`);
    }
  },

  operationalData: { 'Cisco-IOS-XE-poe-oper:poe-oper-data': createPoeData },
};
