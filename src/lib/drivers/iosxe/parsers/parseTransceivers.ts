import type { OpticalReading, Transceiver } from '../../../model/interfaces';
import { getMember, readNumber, readRows, readString, type ReplyObject } from '../../replyValues';
import { requireInterfaceName } from './leafValues';

const THRESHOLD_NAMES = ['low-alarm', 'low-warn', 'high-warn', 'high-alarm'];

export function parseTransceivers(transceivers: unknown): Transceiver[] {
  return (
    readRows(transceivers, 'transceiver')
      .filter(({ present }) => present !== false)
      .map(parseTransceiver)
      // A QSFP-to-SFP adapter is listed beside the optic that it holds.
      .filter(({ interfaceName }) => !interfaceName.endsWith('-qsa'))
  );
}

function parseTransceiver(row: ReplyObject): Transceiver {
  const channels = readRows(row['xcvr-physical-channel'], 'xcvr-physical-channel');
  const lanes = channels.some(hasMeasurement) ? channels : [row].filter(hasMeasurement);
  const temperature = readNumber(row['internal-temp']);
  return {
    interfaceName: requireInterfaceName(row.name, 'transceiver/name'),
    type: readString(row['ethernet-pmd']),
    vendor: readString(row.vendor),
    partNumber: readString(row['vendor-part']),
    serial: readString(row['serial-no']),
    temperatureCelsius:
      temperature || lanes.length > 0 ? createReading(temperature, row['int-temp-thold']) : null,
    lanes: lanes.map((lane) => ({
      receiveDbm: createReading(readInstantValue(lane, 'input-power'), row['ip-thold']),
      transmitDbm: createReading(readInstantValue(lane, 'output-power'), row['op-thold']),
    })),
  };
}

/** A transceiver without diagnostics reports 0 for everything, while 0 dBm alone is a valid level. */
function hasMeasurement(lane: ReplyObject): boolean {
  return ['input-power', 'output-power', 'laser-bias-current'].some((name) => readInstantValue(lane, name));
}

function readInstantValue(lane: ReplyObject, measurementName: string): number | null {
  return readNumber(getMember(lane, measurementName, 'instant'));
}

/** The 17.15 model has no thresholds, and later ones report four zeros where the transceiver has none. */
function createReading(value: number | null, thresholds: unknown): OpticalReading | null {
  if (value === null) return null;
  const limits = THRESHOLD_NAMES.map((name) => readNumber(getMember(thresholds, name)));
  const [lowAlarm = null, lowWarning = null, highWarning = null, highAlarm = null] = limits.some(Boolean)
    ? limits
    : [];
  return { value, lowAlarm, lowWarning, highWarning, highAlarm };
}
