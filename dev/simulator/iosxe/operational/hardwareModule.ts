import isDeepEqual from 'fast-deep-equal';
import type { SwitchDefinition } from '../../SwitchDefinition';
import { getEntries, getNode, getText, type JsonObject } from '../datastore/json';
import type { DeviceModule } from '../DeviceModule';
import { includeSince } from '../release';
import type { DeviceState } from '../state/DeviceState';
import { listStackMembers } from '../state/stackMembers';
import { formatDateTime, formatMacAddress } from './leafValues';

const RELOAD_REASON = 'Image Install';

/** As in the captures, the first entry is not a chassis and part numbers are padded. */
function createInventory(definition: SwitchDefinition): JsonObject[] {
  const { model } = definition;
  const memberComponents = listStackMembers(definition).flatMap(({ memberNumber, serial }) => [
    { type: 'chassis', partNumber: model, serial, name: `Switch ${memberNumber}`, description: model },
    ...['A', 'B'].map((bay) => {
      const name = `Switch ${memberNumber} - Power Supply ${bay}`;
      return {
        type: 'pem',
        partNumber: 'PWR-C1-715WAC-P   ',
        serial: `DCC${serial.slice(4)}${bay}`,
        name,
        description: name,
      };
    }),
    {
      type: 'pim',
      partNumber: 'C3850-NM-4-10G    ',
      serial: `FOC${serial.slice(4)}N`,
      name: `Switch ${memberNumber} FRU Uplink Module 1`,
      description: '4x10G Uplink Module',
    },
  ]);
  const stack = {
    type: 'emmc',
    partNumber: model,
    serial: definition.serial,
    name: 'c93xx Stack',
    description: 'c93xx Stack',
  };
  return [stack, ...memberComponents].map(({ type, partNumber, serial, name, description }, index) => ({
    'hw-type': `hw-type-${type}`,
    'hw-dev-index': index,
    version: 'V02',
    'part-number': partNumber,
    'serial-number': serial,
    'hw-description': description,
    'dev-name': name,
    'field-replaceable': type !== 'emmc',
    'hw-class': 'hw-class-physical',
  }));
}

function createSystemData(state: DeviceState): JsonObject {
  const { definition } = state;
  return {
    'current-time': formatDateTime(state.getCurrentTime()),
    'boot-time': formatDateTime(state.bootTime),
    'software-version': [
      `Cisco IOS Software [IOSXE], Catalyst L3 Switch Software (CAT9K_IOSXE), Version ${definition.osVersion}, RELEASE SOFTWARE (fc2)`,
      'Technical Support: http://www.cisco.com/techsupport',
    ].join('\n'),
    'rommon-version': 'IOS-XE ROMMON',
    'last-reboot-reason': RELOAD_REASON,
    ...includeSince(definition, '17.4', {
      'reason-severity': 'normal',
      'unsaved-config': !isDeepEqual(state.config, state.startupConfig),
    }),
    ...includeSince(definition, '17.14', { 'mac-address': formatMacAddress(definition.bridgeMacAddress) }),
  };
}

function readBootVariable(config: JsonObject): string {
  const bootConfig = getNode(config, 'boot/system/switch/all');
  const urls = getEntries(bootConfig, 'boot-container/boot-filename').map(({ filename }) => filename);
  return [...urls, getText(bootConfig, 'flash')].flatMap((url) => (url ? `${url};` : [])).join('');
}

function createHardwareData(state: DeviceState): JsonObject {
  const { definition } = state;
  return {
    'entity-information': listStackMembers(definition).map(({ memberNumber, role }) => ({
      fru: 'device-hardware-fru-rp',
      slotnum: 0,
      baynum: 0,
      chassisnum: memberNumber,
      'physical-index': memberNumber * 1000,
      status: 'module-status-online',
      description: definition.model,
      'status-last-change': formatDateTime(state.bootTime),
      'high-availability-state': `ha-role-${role === 'member' ? 'unknown' : role}`,
      'chassis-state': `ha-role-${role === 'member' ? 'unknown' : role}`,
      ...includeSince(definition, '17.14', {
        'rommon-entry': [
          { 'var-name': 'BAUD', 'var-value': '9600' },
          { 'var-name': 'BOOT', 'var-value': readBootVariable(state.config) },
          { 'var-name': 'MANUAL_BOOT', 'var-value': 'no' },
        ],
      }),
    })),
    'device-hardware': {
      'device-inventory': createInventory(definition),
      // Sampled switches raise no alarm here, even with a supply off.
      'device-alarm': [],
      'device-system-data': createSystemData(state),
    },
  };
}

function createStackData({ definition, bootTime }: DeviceState): JsonObject {
  const members = listStackMembers(definition);
  const macAddress = formatMacAddress(definition.bridgeMacAddress);
  return {
    'stack-node': members.map(({ memberNumber, role, serial }, index) => ({
      'chassis-number': memberNumber,
      priority: 15 - index,
      'serial-number': serial,
      role: `role-${role}`,
      'node-state': 'state-ready',
      'stack-mode': 'mode-stackwise-rear',
      'sso-ready-flag': members.length > 1,
      'mac-address': macAddress,
      ...includeSince(definition, '17.1', { 'reload-reason': RELOAD_REASON, 'hw-version': 'V02' }),
    })),
    'stack-info': includeSince(definition, '17.1', {
      size: members.length,
      'ring-status': members.length > 1 ? 'full-ring' : 'standalone',
      'stack-mac-address': macAddress,
      'stack-boottime': formatDateTime(bootTime),
    }),
  };
}

export const hardwareModule: DeviceModule = {
  operationalData: {
    'Cisco-IOS-XE-device-hardware-oper:device-hardware-data': createHardwareData,
    'Cisco-IOS-XE-stack-oper:stack-oper-data': createStackData,
  },
};
