import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { getNetworkPrefix, isAddressInPrefix, splitIpPrefix } from '../../model/ipAddress';
import {
  createIntegerSchema,
  createIpAddressSchema,
  createOptionalSchema,
} from '../../validation/fieldSchemas';
import { parseField } from '../../validation/parseField';
import { type FieldErrors, reportFieldErrors } from '../../validation/reportFieldErrors';
import { createRoutedInterfaceSchema } from '../shared/transitInterfaces';
import {
  createDefaultGroup,
  FHRP_PROTOCOLS,
  type FhrpConfig,
  type FhrpGroup,
  formatGroupName,
  getGroupKey,
  getHsrpTimers,
  type HsrpVersion,
  MAX_HSRP_V1_GROUP_ID,
} from './schema';

type GroupValues = Omit<FhrpGroup, 'unmodelledLines'> & { virtualAddress: string; hsrpVersion: HsrpVersion };

function findRangeError(value: number, min: number, max: number): string | false {
  return (value < min || value > max) && t('validation.integer', { min, max });
}

function isWholeSeconds(durationMs: number, min: number, max: number): boolean {
  return durationMs % 1000 === 0 && durationMs >= min * 1000 && durationMs <= max * 1000;
}

function findAddressError(values: GroupValues, { groups, context }: FhrpConfig): string | false {
  const { protocol, interfaceName, virtualAddress } = values;
  // NX-OS accepts an address outside the subnet, which must not block other edits of that group.
  if (groups[getGroupKey(values)]?.virtualAddress === virtualAddress) return false;
  const addresses = context.interfaceAddresses[interfaceName] ?? [];
  const subnet = addresses.find((address) => isAddressInPrefix(virtualAddress, address));
  if (!subnet)
    return t('routingAreas.fhrp.form.outsideSubnet', { subnets: addresses.map(getNetworkPrefix).join(', ') });

  const reservedAddresses = [
    ipaddr.IPv4.networkAddressFromCIDR(subnet),
    ipaddr.IPv4.broadcastAddressFromCIDR(subnet),
  ];
  if (reservedAddresses.map(String).includes(virtualAddress))
    return t('routingAreas.fhrp.form.reservedAddress');
  // A VRRP router may own the virtual address.
  if (protocol === 'hsrp' && splitIpPrefix(subnet).address === virtualAddress)
    return t('routingAreas.fhrp.form.ownAddress');
  const owner = Object.values(groups).find(
    (group) =>
      group.interfaceName === interfaceName &&
      group.virtualAddress === virtualAddress &&
      getGroupKey(group) !== getGroupKey(values),
  );
  return (
    owner !== undefined && t('routingAreas.fhrp.form.addressInUse', { groupName: formatGroupName(owner) })
  );
}

function findHsrpErrors(values: GroupValues, { context }: FhrpConfig): FieldErrors<GroupValues> {
  const { groupId, hsrpVersion, helloIntervalMs } = values;
  const holdTimeMs = values.holdTimeMs ?? 0;
  const { hello, hold } = getHsrpTimers(values);
  const isHelloValid =
    hello.unit === 'msec'
      ? helloIntervalMs >= context.minHsrpHelloMs
      : isWholeSeconds(helloIntervalMs, 1, 254);
  const isHoldValid =
    hold.unit === 'msec' ? holdTimeMs >= context.minHsrpHoldMs : isWholeSeconds(holdTimeMs, 2, 255);
  return {
    hsrpVersion:
      hsrpVersion === 1 &&
      groupId > MAX_HSRP_V1_GROUP_ID &&
      t('routingAreas.fhrp.refusal.needsVersion2', { groupId }),
    helloIntervalMs:
      !isHelloValid && t('routingAreas.fhrp.form.invalidHello', { min: context.minHsrpHelloMs }),
    holdTimeMs:
      holdTimeMs <= helloIntervalMs
        ? t('routingAreas.fhrp.form.shortHold')
        : !isHoldValid && t('routingAreas.fhrp.form.invalidHold', { min: context.minHsrpHoldMs }),
  };
}

function findVrrpErrors({
  protocol,
  groupId,
  priority,
  helloIntervalMs,
}: GroupValues): FieldErrors<GroupValues> {
  return {
    groupId: findRangeError(groupId, 1, 255),
    priority: findRangeError(priority, 1, 254),
    helloIntervalMs:
      protocol === 'vrrpv3'
        ? findRangeError(helloIntervalMs, 100, 40_950)
        : !isWholeSeconds(helloIntervalMs, 1, 255) && t('routingAreas.fhrp.form.wholeSeconds'),
  };
}

/** The command line accepts timers that the form does not offer, which must not block other edits of the group. */
function keepsTimers(values: GroupValues, { groups }: FhrpConfig): boolean {
  const group = groups[getGroupKey(values)];
  return group?.helloIntervalMs === values.helloIntervalMs && group.holdTimeMs === values.holdTimeMs;
}

/** `editedKey` is undefined for a new group. An empty priority or timer takes the protocol's default. */
export function createFhrpFormSchema(config: FhrpConfig, editedKey: string | undefined) {
  const timerSchema = createOptionalSchema(createIntegerSchema(1, 255_000));
  return z
    .object({
      protocol: z.enum(FHRP_PROTOCOLS),
      hsrpVersion: z.literal([1, 2]),
      interfaceName: createRoutedInterfaceSchema(Object.keys(config.context.interfaceAddresses)),
      groupId: createIntegerSchema(0, 4095),
      virtualAddress: createIpAddressSchema('ipv4'),
      priority: createOptionalSchema(createIntegerSchema(0, 255)),
      isPreemptEnabled: z.boolean(),
      helloIntervalMs: timerSchema,
      holdTimeMs: z.string(),
      isShutdown: z.boolean(),
    })
    .transform((fields, refinement): GroupValues => {
      const defaults = createDefaultGroup(fields);
      const isHsrp = fields.protocol === 'hsrp';
      return {
        ...fields,
        priority: fields.priority ?? defaults.priority,
        helloIntervalMs: fields.helloIntervalMs ?? defaults.helloIntervalMs,
        holdTimeMs: isHsrp
          ? (parseField(timerSchema, fields.holdTimeMs, refinement, 'holdTimeMs') ?? defaults.holdTimeMs)
          : null,
        isShutdown: !isHsrp && fields.isShutdown,
      };
    })
    .transform(
      reportFieldErrors((values) => ({
        ...(values.protocol === 'hsrp' ? findHsrpErrors(values, config) : findVrrpErrors(values)),
        ...(keepsTimers(values, config) && { helloIntervalMs: false, holdTimeMs: false }),
        ...(getGroupKey(values) !== editedKey &&
          getGroupKey(values) in config.groups && { groupId: t('routingAreas.fhrp.form.exists') }),
        virtualAddress: findAddressError(values, config),
      })),
    );
}
