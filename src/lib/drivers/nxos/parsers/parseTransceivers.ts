import type { OpticalReading, Transceiver } from '../../../model/interfaces';
import { getMember, type ReplyObject } from '../../replyValues';
import {
  parseRows,
  readBodyTable,
  readInterfaceName,
  readKeyword,
  readLabel,
  readQuantity,
  readTable,
} from '../nxosValues';

function readReading(lane: ReplyObject, valueKey: string, thresholdPrefix = valueKey): OpticalReading | null {
  const value = readQuantity(lane[valueKey]);
  if (value === null) return null;
  return {
    value,
    lowAlarm: readQuantity(lane[`${thresholdPrefix}_alrm_lo`]),
    lowWarning: readQuantity(lane[`${thresholdPrefix}_warn_lo`]),
    highWarning: readQuantity(lane[`${thresholdPrefix}_warn_hi`]),
    highAlarm: readQuantity(lane[`${thresholdPrefix}_alrm_hi`]),
  };
}

function parseTransceiver(row: ReplyObject): Transceiver | null {
  const interfaceName = readInterfaceName(row.interface);
  if (!interfaceName) return null;
  // Older releases put a single lane's readings in the interface's own row.
  const [firstLane = row, ...otherLanes] = readTable(row, 'lane');
  const lanes = [firstLane, ...otherLanes].map((lane) => ({
    receiveDbm: readReading(lane, 'rx_pwr'),
    transmitDbm: readReading(lane, 'tx_pwr'),
  }));
  return {
    interfaceName,
    type: readLabel(row.type ?? row.cisco_product_id),
    vendor: readLabel(row.name),
    partNumber: readLabel(row.partnum),
    serial: readLabel(row.serialnum),
    temperatureCelsius: readReading(firstLane, 'temperature', 'temp'),
    lanes: lanes.some(({ receiveDbm, transmitDbm }) => receiveDbm ?? transmitDbm) ? lanes : [],
  };
}

/** A switch with Fibre Channel ports spreads each port's members over nested tables. */
function flattenNestedRow(row: ReplyObject): ReplyObject {
  const [identity = {}] = readTable(row, 'calib');
  const [readings] = readTable(identity, 'calibration').flatMap((calibration) =>
    readTable(calibration, 'detail'),
  );
  return { ...identity, ...readings, interface: row.interface_sfp };
}

export function parseTransceivers(body: unknown): Transceiver[] {
  const rows = getMember(body, 'TABLE_interface_trans')
    ? readBodyTable(body, 'interface_trans').map(flattenNestedRow)
    : readBodyTable(body, 'interface');
  const presentRows = rows.filter((row) =>
    /^(sfp is )?present$/.test(readKeyword(row.sfp ?? row.qsfp_or_cfp)),
  );
  return parseRows(presentRows, parseTransceiver);
}
