import type { Environment, Fan, PowerSupply, TemperatureSensor } from '../../../model/hardware';
import {
  createShapeError,
  readNumber,
  readRows,
  readString,
  requireObject,
  type ReplyObject,
} from '../../replyValues';
import { parseRows, readKeyword, readLabel, readQuantity, readTable } from '../nxosValues';

function readUnitStatus(value: unknown): Fan['status'] {
  const status = readKeyword(value);
  if (status === 'ok' || status === 'powered-up') return 'ok';
  // The fan of an empty supply slot reports `None`.
  if (/absent|none|not present/.test(status)) return 'absent';
  return /fail|fault/.test(status) ? 'failed' : 'unknown';
}

function parseFan(row: ReplyObject): Fan | null {
  const name = readString(row.fanname)?.replace(/\(sys_fan\d+\)$/, '');
  return name ? { name, status: readUnitStatus(row.fanstatus) } : null;
}

function parsePowerSupply(row: ReplyObject, index: number): PowerSupply {
  const status = readKeyword(row.ps_status ?? row.ps_status_3k);
  return {
    // The Nexus 3000 omits `psnum`.
    name: `PSU ${readString(row.psnum) ?? index + 1}`,
    model: readLabel(row.psmodel),
    status: /^(shutdown|powered-d|no.?power)/.test(status) ? 'unpowered' : readUnitStatus(status),
    outputWatts: readQuantity(row.actual_out),
    capacityWatts: readQuantity(row.tot_capa ?? row.watts),
  };
}

function readSensorStatus(value: unknown): TemperatureSensor['status'] {
  const status = readKeyword(value);
  if (status === 'ok' || status === 'normal') return 'ok';
  if (status.includes('major')) return 'major';
  return status.includes('minor') ? 'minor' : 'unknown';
}

function parseTemperatureSensors(rows: ReplyObject[]): TemperatureSensor[] {
  const isModular = new Set(rows.map((row) => readString(row.tempmod))).size > 1;
  return parseRows(rows, (row) => {
    const sensorName = readString(row.sensor);
    if (!sensorName) return null;
    const moduleName = readString(row.tempmod);
    return {
      name: isModular && moduleName ? `${moduleName}/${sensorName}` : sensorName,
      celsius: readNumber(row.curtemp),
      minorThresholdCelsius: readNumber(row.minthres),
      majorThresholdCelsius: readNumber(row.majthres),
      status: readSensorStatus(row.alarmstatus),
    };
  });
}

export function parseEnvironment(body: unknown): Environment {
  const environment = requireObject(body, 'The show environment body');
  const sectionNames = Object.keys(environment);
  if (sectionNames.length > 0 && !sectionNames.some((name) => /fandetails|powersup|tempinfo/.test(name))) {
    throw createShapeError('fandetails, powersup or TABLE_tempinfo', 'present');
  }
  const fanRows = readRows(environment.fandetails ?? environment.fandetails_3k, 'fandetails').flatMap(
    (section) => readTable(section, 'faninfo'),
  );
  const supplyRows = readRows(environment.powersup, 'powersup').flatMap((section) =>
    ['psinfo', 'psinfo_n3k', 'ps_info'].flatMap((tableName) => readTable(section, tableName)),
  );
  return {
    fans: parseRows(fanRows, parseFan),
    powerSupplies: supplyRows.map(parsePowerSupply),
    temperatureSensors: parseTemperatureSensors(readTable(environment, 'tempinfo')),
  };
}
