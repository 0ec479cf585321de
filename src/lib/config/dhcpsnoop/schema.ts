import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { parseVlanList } from '../../model/vlanList';
import { createIntegerSchema, createOptionalSchema, createParsedSchema } from '../../validation/fieldSchemas';
import { portNamesSchema } from '../shared/layer2Ports';

export interface SnoopingSettings {
  isEnabled: boolean;
  /** Ascending. */
  vlanIds: number[];
  insertsOption82: boolean;
}

export interface SnoopingPort {
  isTrusted: boolean;
  /** Packets per second. */
  rateLimit: number | null;
}

export const DEFAULT_SNOOPING_PORT: SnoopingPort = { isTrusted: false, rateLimit: null };

export interface DhcpSnoopingConfig {
  settings: { global: SnoopingSettings };
  ports: Record<string, SnoopingPort>;
  context: {
    enabledFeatures: string[];
    supportsRateLimit: boolean;
    /** The keys of the IOS-XE VLAN list. Before 17.14 one key can hold several VLANs. */
    vlanListKeys: string[];
    unmodelledLines: string[];
  };
}

const MAX_RATE_LIMIT = 2048;

export const snoopingFormSchema = z
  .object({
    isEnabled: z.boolean(),
    vlanIds: createParsedSchema(parseVlanList, t('validation.vlanList')),
    insertsOption82: z.boolean(),
    trustedPortNames: z.array(z.string()),
  })
  .refine(({ isEnabled, vlanIds }) => !isEnabled || vlanIds.length > 0, {
    path: ['vlanIds'],
    message: t('layer2Areas.dhcp.form.vlansRequired'),
  });

export const snoopingPortFormSchema = z.object({
  interfaceNames: portNamesSchema,
  isTrusted: z.boolean(),
  rateLimit: createOptionalSchema(createIntegerSchema(1, MAX_RATE_LIMIT)),
});

export function listTrustedPortNames({ ports }: DhcpSnoopingConfig): string[] {
  return Object.keys(ports).filter((name) => ports[name]?.isTrusted);
}

export function listSnoopedVlanIds({ settings }: DhcpSnoopingConfig): number[] {
  return settings.global.isEnabled ? settings.global.vlanIds : [];
}

export function applySnoopingForm(
  config: DhcpSnoopingConfig,
  { trustedPortNames, ...global }: z.output<typeof snoopingFormSchema>,
): DhcpSnoopingConfig {
  const ports = Object.entries(config.ports).map(([name, port]) => [
    name,
    { ...port, isTrusted: trustedPortNames.includes(name) },
  ]);
  return { ...config, settings: { global }, ports: Object.fromEntries(ports) };
}
