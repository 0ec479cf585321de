import { ALL_VLANS } from '../../model/vlanList';
import type { TrunkEdit } from './allowedVlans';
import { getChannelName, getEffectiveSettings, listOwnFields } from './editableFields';
import {
  ADDRESS_FIELDS,
  INTERFACE_FIELDS,
  type InterfaceConfig,
  type InterfaceField,
  type InterfaceSettings,
  type PortMode,
} from './schema';

/** The value of a choice on which the selected interfaces differ. Each then keeps its own. */
export const MIXED = '(mixed)';

export type InterfaceFormValues = ReturnType<typeof createFormValues>;

export function getCommonValue<Value>([firstValue, ...otherValues]: Value[]): Value | typeof MIXED {
  return firstValue !== undefined && otherValues.every((value) => value === firstValue) ? firstValue : MIXED;
}

export function createFormValues(config: InterfaceConfig, interfaceNames: string[]) {
  const ports = interfaceNames.map((name) => getEffectiveSettings(config, name));
  const getChoice = <Field extends InterfaceField>(field: Field) =>
    getCommonValue(ports.map((port) => port[field]));
  function getText(field: InterfaceField): string {
    const text = getCommonValue(ports.map((port) => [port[field]].flat().join(', ')));
    return text === MIXED ? '' : text;
  }
  // A port that becomes a trunk allows every VLAN, so adding to its list would have no effect.
  const isNewTrunk = ports.every(({ mode, allowedVlans }) => mode !== 'trunk' && allowedVlans === ALL_VLANS);
  const allowedVlans: TrunkEdit & { vlans: string } = { action: isNewTrunk ? 'replace' : 'add', vlans: '' };

  return {
    description: getText('description'),
    removesDescriptions: false,
    adminState: getChoice('adminState'),
    poeMode: getCommonValue(ports.map(({ poeMode }) => (poeMode === 'never' ? 'never' : 'auto'))),
    speed: getChoice('speed'),
    duplex: getChoice('duplex'),
    mtu: getText('mtu'),
    mode: getChoice('mode'),
    accessVlanId: getChoice('accessVlanId'),
    voiceVlanId: getChoice('voiceVlanId'),
    nativeVlanId: getChoice('nativeVlanId'),
    allowedVlans,
    portType: getChoice('portType'),
    bpduGuard: getChoice('bpduGuard'),
    vrfName: getChoice('vrfName'),
    ipv4Address: getText('ipv4Address'),
    secondaryAddresses: getText('secondaryAddresses'),
    ipv6Addresses: getText('ipv6Addresses'),
  };
}

function createTrunkReplacement({ allowedVlans }: InterfaceSettings): InterfaceFormValues['allowedVlans'] {
  if (allowedVlans === ALL_VLANS) return { action: 'all', vlans: '' };
  return { action: allowedVlans === '' ? 'none' : 'replace', vlans: allowedVlans };
}

/** Takes everything from `sourceName` except what identifies a port: its description, state and addresses. */
export function copyFormValues(
  values: InterfaceFormValues,
  config: InterfaceConfig,
  sourceName: string,
): InterfaceFormValues {
  const { description, removesDescriptions, adminState, ipv4Address, secondaryAddresses, ipv6Addresses } =
    values;
  const source = getEffectiveSettings(config, sourceName);
  return {
    ...createFormValues(config, [sourceName]),
    allowedVlans: createTrunkReplacement(source),
    // An empty field would leave differing MTUs as they are.
    mtu: String(source.mtu ?? config.context.defaultMtu),
    description,
    removesDescriptions,
    adminState,
    ipv4Address,
    secondaryAddresses,
    ipv6Addresses,
  };
}

/** The selected interfaces and their port-channels, each with the fields that an edit changes on it. */
export function listEditTargets(
  config: InterfaceConfig,
  interfaceNames: string[],
  newMode: PortMode | undefined,
) {
  const { context } = config;
  const channelNames = interfaceNames.flatMap((name) => getChannelName(context, name) ?? []);
  return [...new Set([...interfaceNames, ...channelNames])].map((name) => {
    const { mode } = getEffectiveSettings(config, name);
    const fields = listOwnFields(context, name, mode === 'other' ? mode : (newMode ?? mode));
    const isSelected = interfaceNames.includes(name);
    return {
      name,
      fields: fields.filter((field) => isSelected || (field !== 'description' && field !== 'adminState')),
    };
  });
}

export function listVisibleFields(
  config: InterfaceConfig,
  interfaceNames: string[],
  mode: InterfaceFormValues['mode'],
): InterfaceField[] {
  const targets = listEditTargets(config, interfaceNames, mode === MIXED ? undefined : mode);
  const uniqueFields: readonly InterfaceField[] = interfaceNames.length > 1 ? ADDRESS_FIELDS : [];
  return INTERFACE_FIELDS.filter(
    (field) => !uniqueFields.includes(field) && targets.some(({ fields }) => fields.includes(field)),
  );
}
