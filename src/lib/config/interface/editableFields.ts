import { getInterfaceKind } from '../../model/interfaceName';
import {
  ADDRESS_FIELDS,
  type ConfiguredInterface,
  DEFAULT_SETTINGS,
  INTERFACE_FIELDS,
  type InterfaceConfig,
  type InterfaceField,
  type InterfaceSettings,
  pickSettings,
  type PortMode,
} from './schema';

type Context = InterfaceConfig['context'];

const BASIC_FIELDS: InterfaceField[] = ['description', 'adminState'];
const SPEED_FIELDS: InterfaceField[] = ['speed', 'duplex'];
const ACCESS_FIELDS: InterfaceField[] = ['mode', 'accessVlanId', 'voiceVlanId', 'portType', 'bpduGuard'];
const DYNAMIC_FIELDS: InterfaceField[] = [...ACCESS_FIELDS, 'nativeVlanId', 'allowedVlans'];

const FIELDS_BY_MODE: Record<PortMode, InterfaceField[]> = {
  access: ACCESS_FIELDS,
  trunk: ['mode', 'nativeVlanId', 'allowedVlans', 'portType', 'bpduGuard'],
  routed: ['mode', 'vrfName', ...ADDRESS_FIELDS],
  'dynamic auto': DYNAMIC_FIELDS,
  'dynamic desirable': DYNAMIC_FIELDS,
  other: [],
};

/** The fields that a port-channel decides for its members. */
function listChannelFields({ isSpeedChannelWide }: Pick<Context, 'isSpeedChannelWide'>): InterfaceField[] {
  const memberFields = [...BASIC_FIELDS, 'poeMode', ...(isSpeedChannelWide ? [] : SPEED_FIELDS)];
  return INTERFACE_FIELDS.filter((field) => !memberFields.includes(field));
}

export function getChannelName({ details }: Context, name: string): string | undefined {
  return details[name]?.channel?.name;
}

/** The fields that can be configured on the interface itself while it is in `mode`. */
export function listOwnFields(context: Context, name: string, mode: PortMode): InterfaceField[] {
  const kind = getInterfaceKind(name);
  if (kind === 'management') return [...BASIC_FIELDS, ...ADDRESS_FIELDS];
  if (kind === 'loopback') return [...BASIC_FIELDS, 'vrfName', ...ADDRESS_FIELDS];
  if (kind === 'svi') return [...BASIC_FIELDS, 'mtu', 'vrfName', ...ADDRESS_FIELDS];

  const fields: InterfaceField[] = [...BASIC_FIELDS, 'mtu', ...FIELDS_BY_MODE[mode]];
  if (kind === 'physical' || context.isSpeedChannelWide) fields.push(...SPEED_FIELDS);
  if (context.poePortNames.includes(name)) fields.push('poeMode');
  const channelFields = getChannelName(context, name) ? listChannelFields(context) : [];
  return fields.filter((field) => !channelFields.includes(field));
}

/** A member's settings include its port-channel's. An interface that does not exist yet has the defaults. */
export function getEffectiveSettings(
  { interfaces, context }: InterfaceConfig,
  name: string,
): InterfaceSettings {
  const settings = interfaces[name] ?? DEFAULT_SETTINGS;
  const channelSettings = interfaces[getChannelName(context, name) ?? ''];
  return channelSettings
    ? { ...settings, ...pickSettings(channelSettings, listChannelFields(context)) }
    : settings;
}

export function createInterfaceConfig(
  configuredInterfaces: ConfiguredInterface[],
  platformContext: Omit<Context, 'details'>,
): InterfaceConfig {
  // The switch copies a port-channel's settings to its members, which would otherwise differ at read-back.
  const memberDefaults = pickSettings(DEFAULT_SETTINGS, listChannelFields(platformContext));
  const config: InterfaceConfig = { interfaces: {}, context: { ...platformContext, details: {} } };
  for (const { name, settings, ...details } of configuredInterfaces) {
    config.interfaces[name] = details.channel ? { ...settings, ...memberDefaults } : settings;
    config.context.details[name] = details;
  }
  return config;
}
