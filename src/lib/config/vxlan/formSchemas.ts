import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { getAddressFamily, isAddressInPrefix, parseIpAddress } from '../../model/ipAddress';
import {
  createIntegerSchema,
  createListSchema,
  createOptionalSchema,
  createParsedSchema,
  createSelectedNumberSchema,
} from '../../validation/fieldSchemas';
import { ALL_GROUPS } from '../multicast/schema';
import { getObject } from '../objectChanges';
import {
  AUTO_VALUE,
  type EvpnSettings,
  type Layer2Vni,
  listVniMappings,
  type Replication,
  type TenantVrf,
  type VxlanConfig,
} from './schema';

const MAX_16_BIT_VALUE = 0xffff;
const MAX_32_BIT_VALUE = 0xffffffff;
const LINK_LOCAL_GROUPS = '224.0.0.0/24';

/** Parses `ASN:number` or `address:number`. The two parts share six bytes. */
function parseExtendedCommunity(text: string): string | null {
  const [, administrator = '', assignedText = ''] = /^([\d.]+):(\d+)$/.exec(text) ?? [];
  const assignedNumber = Number(assignedText);
  if (parseIpAddress(administrator))
    return assignedNumber <= MAX_16_BIT_VALUE ? `${administrator}:${assignedNumber}` : null;
  const asNumber = /^\d+$/.test(administrator) ? Number(administrator) : 0;
  const maxAssignedNumber = asNumber > MAX_16_BIT_VALUE ? MAX_16_BIT_VALUE : MAX_32_BIT_VALUE;
  const isValid = asNumber >= 1 && asNumber <= MAX_32_BIT_VALUE && assignedNumber <= maxAssignedNumber;
  return isValid ? `${asNumber}:${assignedNumber}` : null;
}

function parseCommunityOrAuto(text: string): string | null {
  return text.toLowerCase() === AUTO_VALUE ? AUTO_VALUE : parseExtendedCommunity(text);
}

function parseGroup(text: string): string | null {
  const address = parseIpAddress(text);
  return address && isAddressInPrefix(address, ALL_GROUPS) && !isAddressInPrefix(address, LINK_LOCAL_GROUPS)
    ? address
    : null;
}

function parsePeerAddress(text: string): string | null {
  const address = parseIpAddress(text);
  return address && getAddressFamily(address) === 'ipv4' && !isAddressInPrefix(address, ALL_GROUPS)
    ? address
    : null;
}

function createEvpnSchema({ context }: VxlanConfig, currentSettings: EvpnSettings | undefined) {
  const parseValue = context.hasAutoValue ? parseCommunityOrAuto : parseExtendedCommunity;
  const targetsSchema = createListSchema(parseValue, t('fabricAreas.vxlan.form.targetsInvalid'));
  return z.object({
    routeDistinguisher: createOptionalSchema(
      createParsedSchema(
        (text) => (text === currentSettings?.routeDistinguisher ? text : parseValue(text)),
        t('fabricAreas.vxlan.form.distinguisherInvalid'),
      ),
    ),
    importTargets: targetsSchema,
    exportTargets: targetsSchema,
  });
}

export type EvpnFormValues = z.input<ReturnType<typeof createEvpnSchema>>;

/** `fallback` fills each field that has no value. */
export function getEvpnFormValues(
  { routeDistinguisher, importTargets, exportTargets }: EvpnSettings,
  fallback = '',
): EvpnFormValues {
  return {
    routeDistinguisher: routeDistinguisher ?? fallback,
    importTargets: importTargets.join(', ') || fallback,
    exportTargets: exportTargets.join(', ') || fallback,
  };
}

function createVniSchema(config: VxlanConfig, editedVni: number | undefined) {
  const usedVnis = new Set(listVniMappings(config).map(({ vni }) => vni));
  return createIntegerSchema(config.context.minVni, config.context.maxVni).refine(
    (vni) => vni === editedVni || !usedVnis.has(vni),
    t('fabricAreas.vxlan.form.vniExists'),
  );
}

const vlanSchema = createSelectedNumberSchema(t('fabricAreas.vxlan.form.vlanRequired'));

export const nveFormSchema = z.object({
  sourceInterfaceName: z.string().min(1, t('fabricAreas.vxlan.form.sourceRequired')),
  isEnabled: z.boolean(),
  usesEvpn: z.boolean(),
});

/** Validates only the field that the chosen type shows. */
const replicationFields = z.object({ group: z.string(), peerAddresses: z.string() });
const replicationSchema = z
  .discriminatedUnion('type', [
    replicationFields.extend({ type: z.enum(['bgp', 'inherited']) }),
    replicationFields.extend({
      type: z.literal('multicast'),
      group: createParsedSchema(parseGroup, t('fabricAreas.vxlan.form.groupInvalid')),
    }),
    replicationFields.extend({
      type: z.literal('static'),
      peerAddresses: createListSchema(parsePeerAddress, t('fabricAreas.vxlan.form.peersInvalid')).refine(
        (addresses) => addresses.length > 0,
        t('fabricAreas.vxlan.form.peersInvalid'),
      ),
    }),
  ])
  .transform(({ type, group, peerAddresses }): Replication => {
    if (type === 'multicast') return { type, group };
    return type === 'static' ? { type, peerAddresses } : { type };
  });

/** `editedVni` is undefined for a new VNI. */
export function createLayer2FormSchema(config: VxlanConfig, editedVni: number | undefined) {
  const currentVni: Layer2Vni | undefined =
    editedVni === undefined ? undefined : config.layer2Vnis[editedVni];
  return z.object({
    vni: createVniSchema(config, editedVni),
    vlanId: vlanSchema,
    replication: replicationSchema,
    evpn: createEvpnSchema(config, currentVni?.evpn),
  });
}

export function createLayer3FormSchema(config: VxlanConfig, vrfName: string) {
  const vrf = getObject(config.vrfs, vrfName);
  return z
    .object({
      vni: createVniSchema(config, vrf?.layer3Vni?.vni),
      vlanId: vrf?.layer3Vni ? z.number().nullable() : vlanSchema,
      evpn: createEvpnSchema(config, vrf?.evpn)
        .refine(({ routeDistinguisher }) => routeDistinguisher !== null || config.context.hasAutoValue, {
          path: ['routeDistinguisher'],
          message: t('fabricAreas.vxlan.form.distinguisherInvalid'),
        })
        .refine(
          ({ importTargets, exportTargets }) =>
            importTargets.includes(AUTO_VALUE) === exportTargets.includes(AUTO_VALUE),
          {
            path: ['exportTargets'],
            message: t('fabricAreas.vxlan.form.autoInBoth'),
          },
        ),
    })
    .transform(({ evpn, ...layer3Vni }): TenantVrf => ({ layer3Vni, evpn }));
}

/** The route distinguisher stays, because BGP may use it for more than EVPN. */
export function removeLayer3Vni({ evpn }: TenantVrf): TenantVrf {
  return { layer3Vni: null, evpn: { ...evpn, importTargets: [], exportTargets: [] } };
}
