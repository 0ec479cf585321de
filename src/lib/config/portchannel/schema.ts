import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { getInterfaceKind } from '../../model/interfaceName';
import { createIntegerSchema } from '../../validation/fieldSchemas';
import type { ConfiguredInterface, InterfaceSettings } from '../interface/schema';

export interface ChannelSettings {
  /** Each member's `channel-group` mode by its long name: `active`, `passive`, `on`, or PAgP's `auto` and `desirable`. */
  members: Record<string, string>;
}

export interface PortChannelConfig {
  /** Keyed by channel ID. */
  channels: Record<string, ChannelSettings>;
  context: {
    /** A channel's long name is this and its ID. */
    namePrefix: string;
    maxChannelId: number;
    enabledFeatures: string[];
    /** Physical ports and port-channels, by long name. */
    ports: Record<string, InterfaceSettings>;
    vpcNames: string[];
    /** Ports with an ACL of their own, which a switch either refuses as members or strips of that ACL. */
    filteredNames: string[];
    /** Interfaces that DHCP snooping or ARP inspection trusts. */
    trustedNames: string[];
  };
}

export function createPortChannelConfig(
  interfaces: ConfiguredInterface[],
  platformContext: Omit<
    PortChannelConfig['context'],
    'ports' | 'vpcNames' | 'filteredNames' | 'trustedNames'
  >,
): PortChannelConfig {
  const channels: PortChannelConfig['channels'] = {};
  const ports: Record<string, InterfaceSettings> = {};
  const addChannel = (name: string) =>
    (channels[name.slice(platformContext.namePrefix.length)] ??= { members: {} });
  for (const { name, settings, channel } of interfaces) {
    const kind = getInterfaceKind(name);
    if (kind === 'physical' || kind === 'portChannel') ports[name] = settings;
    if (kind === 'portChannel') addChannel(name);
    if (channel) addChannel(channel.name).members[name] = channel.mode;
  }
  const vpcNames = interfaces.filter(({ isVpc }) => isVpc).map(({ name }) => name);
  const listNamesMatching = (pattern: RegExp) =>
    interfaces
      .filter(({ unmodelledLines }) => pattern.test(unmodelledLines.join(' ')))
      .map(({ name }) => name);
  const filteredNames = listNamesMatching(/access-group|traffic-filter/);
  const trustedNames = listNamesMatching(/(snooping|inspection) .*\btrust\b/);
  return { channels, context: { ...platformContext, ports, vpcNames, filteredNames, trustedNames } };
}

/** More than one only in a desired configuration that must be refused. */
export function findChannelIds({ channels }: PortChannelConfig, memberName: string): string[] {
  return Object.keys(channels).filter((id) => channels[id]?.members[memberName]);
}

export function findUnusedChannelId({ channels }: PortChannelConfig): number {
  let id = 1;
  while (channels[id]) id++;
  return id;
}

export function getChannelMode(channel: ChannelSettings | undefined): string {
  return Object.values(channel?.members ?? {})[0] ?? 'active';
}

/** Existing members, which can mix active and passive, keep their mode unless the user chose another. */
export function createChannelSettings(
  before: ChannelSettings | undefined,
  memberNames: string[],
  mode: string,
): ChannelSettings {
  const keptModes = mode === getChannelMode(before) ? before?.members : undefined;
  return { members: Object.fromEntries(memberNames.map((name) => [name, keptModes?.[name] ?? mode])) };
}

/** `editedId` is undefined for a new channel. */
export function createChannelFormSchema(
  { channels, context }: PortChannelConfig,
  editedId: number | undefined,
) {
  return z.object({
    // Some models number their channels beyond the limit for new ones.
    id: createIntegerSchema(1, editedId ?? context.maxChannelId).refine(
      (id) => id === editedId || !channels[id],
      t('portAreas.channel.form.idExists'),
    ),
    mode: z.string(),
    memberNames: z
      .array(z.string())
      .min(editedId === undefined ? 1 : 0, t('portAreas.channel.form.membersRequired')),
  });
}
