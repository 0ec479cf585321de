import isEqual from 'fast-deep-equal';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { getNetworkPrefix, splitIpPrefix } from '../../model/ipAddress';
import {
  createIntegerSchema,
  createIpPrefixSchema,
  createOptionalSchema,
  createTextSchema,
  vlanListSchema,
} from '../../validation/fieldSchemas';
import { createFormValues, type InterfaceFormValues, listVisibleFields } from './formValues';
import {
  BPDU_GUARD_STATES,
  DUPLEX_MODES,
  type InterfaceConfig,
  MAX_MTU,
  PORT_MODES,
  STP_PORT_TYPES,
} from './schema';

/** The lower of the two platforms' limits. */
const MAX_DESCRIPTION_LENGTH = 200;

function isHostAddress(prefix: string): boolean {
  const { address, length } = splitIpPrefix(prefix);
  const isBroadcast = ipaddr.IPv4.broadcastAddressFromCIDR(prefix).toString() === address;
  return length >= 31 || (getNetworkPrefix(prefix) !== prefix && !isBroadcast);
}

/** Splits at commas, and at spaces after a prefix length, so that `address mask` stays one entry. */
function createAddressListSchema(addressSchema: z.ZodType<string, string>) {
  return z.string().transform((text, context) => {
    const entries = text.replace(/(\/\d+)\s+/g, '$1,').split(/[,;\n]/);
    const result = z.array(addressSchema).safeParse(entries.filter((entry) => entry.trim() !== ''));
    if (result.success) return [...new Set(result.data)].sort();
    context.addIssue({ code: 'custom', message: result.error.issues[0]?.message });
    return z.NEVER;
  });
}

function createEditSchema({ minMtu, defaultMtu }: InterfaceConfig['context']) {
  const ipv4Schema = createIpPrefixSchema('ipv4').refine(
    isHostAddress,
    t('portAreas.interface.form.notHostAddress'),
  );
  return z
    .object({
      description: createOptionalSchema(createTextSchema(MAX_DESCRIPTION_LENGTH)),
      adminState: z.enum(['enabled', 'shutdown']),
      poeMode: z.enum(['auto', 'never']),
      speed: z.string(),
      duplex: z.enum(DUPLEX_MODES),
      // The switch hides its default MTU.
      mtu: createOptionalSchema(createIntegerSchema(minMtu, MAX_MTU)).transform((mtu) =>
        mtu === defaultMtu ? null : mtu,
      ),
      mode: z.enum(PORT_MODES),
      accessVlanId: z.number(),
      voiceVlanId: z.number().nullable(),
      nativeVlanId: z.number(),
      allowedVlans: z.discriminatedUnion('action', [
        z.object({
          action: z.enum(['add', 'remove', 'replace']),
          vlans: createOptionalSchema(vlanListSchema),
        }),
        z.object({ action: z.enum(['all', 'none']) }),
      ]),
      portType: z.enum(STP_PORT_TYPES),
      bpduGuard: z.enum(BPDU_GUARD_STATES),
      vrfName: z.string(),
      ipv4Address: createOptionalSchema(ipv4Schema),
      secondaryAddresses: createAddressListSchema(ipv4Schema),
      ipv6Addresses: createAddressListSchema(createIpPrefixSchema('ipv6')),
    })
    .partial();
}

/** The fields that the user changed. */
export type InterfaceEdit = z.output<ReturnType<typeof createEditSchema>>;

/** Drops hidden and untouched fields before validation, so an existing description with `|` blocks no other edit. */
export function createInterfaceFormSchema(config: InterfaceConfig, interfaceNames: string[]) {
  const initialValues = createFormValues(config, interfaceNames);

  function pickEditedValues(values: InterfaceFormValues): object {
    const editedEntries = listVisibleFields(config, interfaceNames, values.mode)
      .filter((field) => !isEqual(values[field], initialValues[field]))
      .map((field) => [field, values[field]]);
    return { ...Object.fromEntries(editedEntries), ...(values.removesDescriptions && { description: '' }) };
  }

  return z.custom<InterfaceFormValues>().transform(pickEditedValues).pipe(createEditSchema(config.context));
}
