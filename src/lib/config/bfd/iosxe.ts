import { encodeKeys, getInterfacePath, NATIVE_PATH } from '../../drivers/iosxe/paths';
import type { RestconfWrite } from '../../drivers/operation';
import { getAddressFamily } from '../../model/ipAddress';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import type { IosxePlanner } from '../ConfigArea';
import type { ObjectChange } from '../objectChanges';
import { nestLeaves } from '../shared/iosxe/leaves';
import { planNativeMerge, planNode } from '../shared/iosxe/planning';
import {
  HSRP_BINDING_PATH,
  INTERFACE_TEMPLATE_PATH,
  INTERFACE_TIMERS_PATH,
  readIosxeBfdConfig,
  TEMPLATE_LIST_PATH,
  TEMPLATE_TIMERS_PATH,
} from './iosxeReading';
import { listBfdChanges } from './listBfdChanges';
import type { BfdConfig, BfdInterface, BfdNextHop, BfdTimers } from './schema';

function planTemplate({ key: name, after }: ObjectChange<BfdTimers | null>): RestconfWrite {
  if (!after) return { method: 'DELETE', path: `${NATIVE_PATH}/${TEMPLATE_LIST_PATH}=${encodeKeys(name)}` };
  const timers = { 'min-tx': after.transmitMs, 'min-rx': after.receiveMs, multiplier: after.multiplier };
  return planNativeMerge(`${NATIVE_PATH}/${TEMPLATE_LIST_PATH}`, [
    nestLeaves({ name, [TEMPLATE_TIMERS_PATH]: timers }),
  ]);
}

function getTimersNode(settings: BfdInterface | undefined): object | null {
  const timers = settings?.timers;
  return timers
    ? { msecs: timers.transmitMs, min_rx: timers.receiveMs, multiplier: timers.multiplier }
    : null;
}

/** Timers and a template exclude each other, so the replaced one is deleted first. */
function planInterface({ key, before, after }: ObjectChange<BfdInterface>): RestconfWrite[] {
  const path = getInterfacePath(key);
  const timerWrites = planNode(
    `${path}/${INTERFACE_TIMERS_PATH}`,
    getTimersNode(before),
    getTimersNode(after),
  );
  const templateWrites = planNode(
    `${path}/${INTERFACE_TEMPLATE_PATH}`,
    before?.templateName ?? null,
    after?.templateName ?? null,
  );
  return after?.timers ? [...templateWrites, ...timerWrites] : [...timerWrites, ...templateWrites];
}

/** Each entry consists of its keys. */
function getNextHopEntry({ vrfName, interfaceName, nextHop }: BfdNextHop): {
  listPath: string;
  keys: Record<string, string>;
} {
  if (getAddressFamily(nextHop) === 'ipv4') {
    return { listPath: 'ip/route/static/bfd/interface', keys: { name: interfaceName, gateway_ip: nextHop } };
  }
  const keys = { interface: interfaceName, ipv6: nextHop };
  return vrfName === DEFAULT_VRF_NAME
    ? { listPath: 'ipv6/route/static/bfd/iface_name', keys }
    : { listPath: 'ipv6/route/static/bfd/vrf', keys: { name: vrfName, ...keys } };
}

function planNextHop(nextHop: BfdNextHop, type: 'add' | 'remove'): RestconfWrite[] {
  const { listPath, keys } = getNextHopEntry(nextHop);
  const path = `${NATIVE_PATH}/${listPath}=${encodeKeys(...Object.values(keys))}`;
  return type === 'add' ? planNode(path, null, keys) : planNode(path, keys, null);
}

export const iosxeBfdPlanner: IosxePlanner<BfdConfig> = {
  readConfig: readIosxeBfdConfig,

  planChange(currentConfig, desiredConfig) {
    const { templates, interfaces, addedNextHops, removedNextHops, hsrpBindings } = listBfdChanges(
      currentConfig,
      desiredConfig,
    );
    return [
      ...removedNextHops.flatMap((nextHop) => planNextHop(nextHop, 'remove')),
      ...templates.filter(({ after }) => after).map(planTemplate),
      ...interfaces.flatMap(planInterface),
      ...templates.filter(({ after }) => !after).map(planTemplate),
      ...hsrpBindings.flatMap(({ key, before, after }) =>
        planNode(`${getInterfacePath(key)}/${HSRP_BINDING_PATH}`, before, after),
      ),
      ...addedNextHops.flatMap((nextHop) => planNextHop(nextHop, 'add')),
    ];
  },
};
