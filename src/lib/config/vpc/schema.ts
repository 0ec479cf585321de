import { z } from 'zod';
import { t } from '../../i18n/i18n';
import {
  createIntegerSchema,
  createIpAddressSchema,
  createOptionalSchema,
} from '../../validation/fieldSchemas';
import { setObject } from '../objectChanges';

export const DEFAULT_ROLE_PRIORITY = 32_667;
export const DEFAULT_KEEPALIVE_VRF = 'management';

export interface VpcKeepalive {
  destination: string;
  source: string | null;
  vrfName: string;
}

export interface VpcDomain {
  /** null for DEFAULT_ROLE_PRIORITY. */
  rolePriority: number | null;
  keepalive: VpcKeepalive | null;
  peerLinkName: string | null;
  hasPeerGateway: boolean;
  hasAutoRecovery: boolean;
}

export interface VpcMember {
  interfaceName: string;
}

export interface VpcConfig {
  /** Keyed by domain ID. A switch has one domain at most. */
  domains: Record<string, VpcDomain>;
  /** Keyed by vPC number, which unlike the port-channel number is the same on both peers. */
  members: Record<string, VpcMember>;
  context: {
    enabledFeatures: string[];
    channelNames: string[];
    trunkChannelNames: string[];
    /** Timers and other options on the keepalive line, which the switch resets unless they are repeated. */
    keepaliveOptions: string;
    unmodelledLines: string[];
  };
}

/** The destination is required, because NX-OS refuses every form of `no peer-keepalive`. */
export const domainFormSchema = z
  .object({
    domainId: createIntegerSchema(1, 1000),
    rolePriority: createOptionalSchema(createIntegerSchema(1, 65_535)),
    destination: createIpAddressSchema(),
    source: createOptionalSchema(createIpAddressSchema()),
    vrfName: z.string(),
    peerLinkName: z.string().nullable(),
    hasPeerGateway: z.boolean(),
    hasAutoRecovery: z.boolean(),
  })
  .refine(({ source, vrfName }) => source !== null || vrfName === DEFAULT_KEEPALIVE_VRF, {
    path: ['source'],
    message: t('fabricAreas.vpc.form.sourceRequired'),
  })
  .refine(({ source, destination }) => source !== destination, {
    path: ['source'],
    message: t('fabricAreas.vpc.form.sourceIsDestination'),
  });

export function setDomain(config: VpcConfig, values: z.output<typeof domainFormSchema>): VpcConfig {
  const { domainId, rolePriority, destination, source, vrfName, ...settings } = values;
  return setObject(config, 'domains', String(domainId), {
    ...settings,
    rolePriority: rolePriority === DEFAULT_ROLE_PRIORITY ? null : rolePriority,
    keepalive: { destination, source, vrfName },
  });
}

/** `editedVpcId` is undefined for a new vPC. */
export function createMemberFormSchema({ members }: VpcConfig, editedVpcId: number | undefined) {
  return z.object({
    vpcId: createIntegerSchema(1, 4096).refine(
      (vpcId) => vpcId === editedVpcId || !members[vpcId],
      t('fabricAreas.vpc.form.vpcExists'),
    ),
    interfaceName: z.string().min(1, t('fabricAreas.vpc.form.channelRequired')),
  });
}
