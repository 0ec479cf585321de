import type { OpticalReading, SwitchInterface, Switchport, Transceiver } from '../src/lib/model/interfaces';
import { appendOverview, type OverviewWithHistory } from '../src/lib/model/overviewHistory';
import { buildOverview } from './modelBuilders';

export function buildOpticalReading(value: number): OpticalReading {
  return { value, lowAlarm: -14, lowWarning: -10, highWarning: -1, highAlarm: 2 };
}

/** One lane per receive level. */
export function buildTransceiver(...receiveLevelsDbm: number[]): Transceiver {
  return {
    interfaceName: 'Ethernet1/1',
    type: null,
    vendor: null,
    partNumber: null,
    serial: null,
    temperatureCelsius: null,
    lanes: receiveLevelsDbm.map((level) => ({
      receiveDbm: buildOpticalReading(level),
      transmitDbm: buildOpticalReading(-2),
    })),
  };
}

export function buildAccessPort(interfaceName: string, accessVlanId: number): Switchport {
  return {
    interfaceName,
    mode: 'access',
    accessVlanId,
    voiceVlanId: null,
    nativeVlanId: 1,
    allowedVlans: '1-4094',
  };
}

export function buildTrunkPort(interfaceName: string, allowedVlans: string): Switchport {
  return { ...buildAccessPort(interfaceName, 1), mode: 'trunk', allowedVlans };
}

/** One poll, or two that are 10 s apart. */
export function buildPolledOverview(
  firstPoll: SwitchInterface[],
  secondPoll?: SwitchInterface[],
): OverviewWithHistory {
  const overview = appendOverview(undefined, buildOverview(firstPoll));
  return secondPoll ? appendOverview(overview, buildOverview(secondPoll, { capturedAt: 10_000 })) : overview;
}
