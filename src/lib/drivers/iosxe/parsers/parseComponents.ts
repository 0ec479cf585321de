import type { Environment, Fan, PowerSupply } from '../../../model/hardware';
import { readRows, readString, requireObject, type ReplyObject } from '../../replyValues';
import { readEnum, requireString } from './leafValues';
import { parseCapacityWatts } from './parseEnvironment';

const FAN_STATUSES: Record<string, Fan['status']> = {
  'status-active': 'ok',
  'status-failed': 'failed',
  'status-disabled': 'failed',
  'status-pwr-down': 'failed',
};

const SUPPLY_STATUSES: Record<string, PowerSupply['status']> = {
  'status-active': 'ok',
  'status-failed': 'failed',
  'status-disabled': 'unpowered',
  'status-pwr-down': 'unpowered',
};

/** The fans and power supplies of a Catalyst 9400, 9500 or 9600, whose environment sensors include neither. */
export function parseComponents(componentList: unknown): Pick<Environment, 'fans' | 'powerSupplies'> {
  const components = readRows(componentList, 'component').map((component) => ({
    name: requireString(component.cname, 'component/cname'),
    state: requireObject(component.state ?? {}, 'component/state'),
  }));
  return {
    fans: components
      .filter(({ state }) => state.type === 'comp-fan')
      .map(({ name, state }) => ({ name, status: parseStatus(state, FAN_STATUSES) })),
    powerSupplies: components
      .filter(({ state }) => state.type === 'comp-power-supply')
      .map(({ name, state }) => parseSupply(name, state)),
  };
}

function parseStatus<Status>(state: ReplyObject, statuses: Record<string, Status>) {
  const detail = readString(state['status-desc']) ?? '';
  if (state.empty === true || detail === 'status-desc-vacant') return 'absent';
  if (/fail|overload|bad-power/.test(detail)) return 'failed';
  return readEnum(state.status, statuses) ?? 'unknown';
}

function parseSupply(name: string, state: ReplyObject): PowerSupply {
  const model = readString(state['part-no']);
  const status = parseStatus(state, SUPPLY_STATUSES);
  return {
    name,
    model,
    // Some bays are reported as active without a part number, which is no evidence of a working supply.
    status: status === 'ok' && !model ? 'unknown' : status,
    outputWatts: null,
    capacityWatts: parseCapacityWatts(model),
  };
}
