import type { OpticalReading, Transceiver } from '../../../model/interfaces';
import { readNumber, type ReplyObject } from '../../replyValues';
import {
  parseRows,
  readBodyTable,
  readInterfaceName,
  readKeyword,
  readLabel,
  readTable,
} from '../nxosValues';

function readReading(lane: ReplyObject, valueKey: string, thresholdPrefix = valueKey): OpticalReading | null {
  const value = readNumber(lane[valueKey]);
  if (value === null) return null;
  return {
    value,
    lowAlarm: readNumber(lane[`${thresholdPrefix}_alrm_lo`]),
    lowWarning: readNumber(lane[`${thresholdPrefix}_warn_lo`]),
    highWarning: readNumber(lane[`${thresholdPrefix}_warn_hi`]),
    highAlarm: readNumber(lane[`${thresholdPrefix}_alrm_hi`]),
  };
}

function parseTransceiver(row: ReplyObject): Transceiver | null {
  const interfaceName = readInterfaceName(row.interface);
  if (!interfaceName) return null;
  // Older releases put a single lane's readings in the interface's own row.
  const [firstLane = row, ...otherLanes] = readTable(row, 'lane');
  return {
    interfaceName,
    type: readLabel(row.type),
    vendor: readLabel(row.name),
    partNumber: readLabel(row.partnum),
    serial: readLabel(row.serialnum),
    temperatureCelsius: readReading(firstLane, 'temperature', 'temp'),
    lanes: [firstLane, ...otherLanes]
      .map((lane) => ({ receiveDbm: readReading(lane, 'rx_pwr'), transmitDbm: readReading(lane, 'tx_pwr') }))
      .filter(({ receiveDbm, transmitDbm }) => receiveDbm ?? transmitDbm),
  };
}

export function parseTransceivers(body: unknown): Transceiver[] {
  const rows = readBodyTable(body, 'interface').filter(
    (row) => readKeyword(row.sfp ?? row.qsfp_or_cfp) === 'present',
  );
  return parseRows(rows, parseTransceiver);
}
