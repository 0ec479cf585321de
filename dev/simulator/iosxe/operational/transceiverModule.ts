import type { JsonObject } from '../datastore/json';
import type { DeviceModule } from '../DeviceModule';
import { includeSince } from '../release';
import type { DeviceState } from '../state/DeviceState';
import { listInterfaces } from '../state/interfaceStates';

const NO_LIGHT_DBM = -40;
/** Those of a 10GBASE-SR optic, in dBm. */
const POWER_THRESHOLDS = {
  'op-thold': { 'high-alarm': '1.7', 'low-alarm': '-11.3', 'high-warn': '-1.3', 'low-warn': '-7.3' },
  'ip-thold': { 'high-alarm': '2.0', 'low-alarm': '-13.9', 'high-warn': '-1.0', 'low-warn': '-9.9' },
};

/** Captured optics fill `instant` only. */
function createMeasurement(value: number): JsonObject {
  return { instant: value.toFixed(1), avg: '0.0', max: '0.0', min: '0.0' };
}

function createTransceiverData(state: DeviceState): JsonObject {
  return {
    transceiver: listInterfaces(state).flatMap(({ name, ifIndex, link, isShutdown }) => {
      if (link?.receiveDbm === undefined) return [];
      const speedGbps = link.speedMbps / 1000;
      return {
        name,
        enabled: !isShutdown,
        present: true,
        identifier: 'SFP/SFP+',
        connector: 'LC connector',
        'ethernet-pmd': speedGbps > 1 ? `SFP-${speedGbps}GBase-SR` : '1000BaseSX SFP',
        vendor: 'CISCO',
        'vendor-part': speedGbps > 1 ? `SFP-${speedGbps}G-SR` : 'GLC-SX-MMD',
        'vendor-rev': '01',
        'serial-no': `OPM${String(ifIndex).padStart(8, '0')}`,
        'fault-condition': false,
        'internal-temp': '31.5',
        'output-power': createMeasurement(isShutdown ? NO_LIGHT_DBM : -2.4),
        'input-power': createMeasurement(link.receiveDbm),
        'laser-bias-current': createMeasurement(isShutdown ? 0 : 6.2),
        ...includeSince(state.definition, '17.18', POWER_THRESHOLDS),
      };
    }),
  };
}

export const transceiverModule: DeviceModule = {
  operationalData: { 'Cisco-IOS-XE-transceiver-oper:transceiver-oper-data': createTransceiverData },
};
