import { z } from 'zod';
import { t } from '../../i18n/i18n';
import type { AddressFamily } from '../../model/layer3';
import {
  createIntegerSchema,
  createOptionalSchema,
  createParsedSchema,
  createTextSchema,
} from '../../validation/fieldSchemas';
import { parseField } from '../../validation/parseField';
import { ANY_ADDRESS, hasSubnetMask, parseAddressMatch, removeHostKeyword } from './addressMatch';
import { formatRule, getRuleLine, joinEntryText, listRemarks, parseRule } from './entryText';
import { parsePortMatch } from './portMatch';
import { ANY_PROTOCOLS, hasPorts, parseProtocol } from './protocols';
import { type AclEntry, type AclKind, getAclFamily } from './schema';

export const ENTRY_ACTIONS = ['permit', 'deny', 'remark'] as const;
export const PROTOCOL_CHOICES = ['any', 'tcp', 'udp', 'icmp', 'other'] as const;

const MAX_REMARK_LENGTH = 100;

function normalizeText(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/ ?\/ ?/, '/');
}

function createAddressSchema(family: AddressFamily) {
  return z
    .string()
    .transform((text) => normalizeText(text) || ANY_ADDRESS)
    .refine((text) => !hasSubnetMask(text), t('policyAreas.acl.entry.subnetMask'))
    .pipe(
      createParsedSchema(
        (text) => parseAddressMatch(text, family),
        t(`policyAreas.acl.entry.addressError.${family}`),
      ),
    );
}

/** Accepts `443`, `https`, `8000-8080`, `>1023`, `<1024` and `!=22` as well as the switch's own operators. */
function parseTypedPorts(typedText: string): string | null {
  const text = normalizeText(typedText)
    .replace(/^(\d+) ?[-–] ?(\d+)$/, 'range $1 $2')
    .replace(/^> ?/, 'gt ')
    .replace(/^< ?/, 'lt ')
    .replace(/^!= ?/, 'neq ');
  return parsePortMatch(text.includes(' ') ? text : `eq ${text}`);
}

function formatTypedPorts(portMatch: string | null | undefined): string {
  return portMatch?.replace(/^eq /, '').replace(/^range (\d+) /, '$1-') ?? '';
}

function formatTypedAddress(addressMatch = ANY_ADDRESS): string {
  return addressMatch === ANY_ADDRESS ? '' : removeHostKeyword(addressMatch);
}

const entryFieldsSchema = z.object({
  sequence: z.string(),
  action: z.enum(ENTRY_ACTIONS),
  remark: z.string(),
  /** True for an existing rule that shares its sequence number with a remark. */
  hasAttachedRemark: z.boolean(),
  protocol: z.enum(PROTOCOL_CHOICES),
  otherProtocol: z.string(),
  source: z.string(),
  sourcePorts: z.string(),
  destination: z.string(),
  destinationPorts: z.string(),
  isEstablished: z.boolean(),
  isLogged: z.boolean(),
});

export type EntryFormValues = z.infer<typeof entryFieldsSchema>;

/** `text` is empty for a new entry. */
export function createEntryFormValues({ sequence, text }: AclEntry, kind: AclKind): EntryFormValues {
  const rule = parseRule(getRuleLine(text) ?? '', kind);
  const protocol = rule?.protocol === ANY_PROTOCOLS[getAclFamily(kind)] ? 'any' : (rule?.protocol ?? 'tcp');
  const protocolChoice = PROTOCOL_CHOICES.find((choice) => choice === protocol);
  return {
    sequence: String(sequence),
    action: rule?.action ?? (text ? 'remark' : 'permit'),
    remark: listRemarks(text)[0] ?? '',
    hasAttachedRemark: rule !== null && listRemarks(text).length > 0,
    protocol: protocolChoice ?? 'other',
    otherProtocol: protocolChoice ? '' : protocol,
    source: formatTypedAddress(rule?.source),
    sourcePorts: formatTypedPorts(rule?.sourcePorts),
    destination: formatTypedAddress(rule?.destination),
    destinationPorts: formatTypedPorts(rule?.destinationPorts),
    isEstablished: rule?.isEstablished ?? false,
    isLogged: rule?.isLogged ?? false,
  };
}

/** Validates only the fields that the chosen action and protocol show. */
export function createEntryFormSchema(
  kind: AclKind,
  maxSequence: number,
  isSequenceFree: (sequence: number) => boolean,
) {
  const family = getAclFamily(kind);
  const sequenceSchema = createIntegerSchema(1, maxSequence).refine(
    isSequenceFree,
    t('policyAreas.acl.entry.sequenceExists'),
  );
  const remarkSchema = createTextSchema(MAX_REMARK_LENGTH).transform((text) => text.replace(/ +/g, ' '));
  const protocolSchema = createParsedSchema(
    (text) => parseProtocol(text.toLowerCase(), family),
    t('policyAreas.acl.entry.protocolError'),
  );
  const portsSchema = createOptionalSchema(
    createParsedSchema(parseTypedPorts, t('policyAreas.acl.entry.portsError')),
  );
  const addressSchema = createAddressSchema(family);

  return entryFieldsSchema.transform((values, refinement): AclEntry => {
    /** Returns an empty string for an invalid field, whose issue then fails the whole schema. */

    function parseText<Value>(name: keyof EntryFormValues, schema: z.ZodType<Value, string>): Value {
      return parseField(schema, String(values[name]), refinement, name);
    }

    const { action, isLogged } = values;
    const sequence = Number(parseText('sequence', sequenceSchema));
    if (action === 'remark')
      return { sequence, text: joinEntryText([parseText('remark', remarkSchema)], null) };

    const choice = kind === 'standard' ? 'any' : values.protocol;
    const chosenProtocol = choice === 'any' ? ANY_PROTOCOLS[family] : choice;
    const rule = {
      action,
      protocol: choice === 'other' ? parseText('otherProtocol', protocolSchema) : chosenProtocol,
      source: parseText('source', addressSchema),
      sourcePorts: hasPorts(choice) ? parseText('sourcePorts', portsSchema) : null,
      destination: parseText('destination', addressSchema),
      destinationPorts: hasPorts(choice) ? parseText('destinationPorts', portsSchema) : null,
      isEstablished: choice === 'tcp' && values.isEstablished,
      isLogged,
    };
    const remark = values.hasAttachedRemark && parseText('remark', createOptionalSchema(remarkSchema));
    return { sequence, text: joinEntryText(remark ? [remark] : [], formatRule(rule, kind)) };
  });
}
