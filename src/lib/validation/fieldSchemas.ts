import { z } from 'zod';
import { t } from '../i18n/i18n';
import { parseHost } from '../model/host';
import { getAddressFamily, parseIpAddress, parseIpPrefix } from '../model/ipAddress';
import type { AddressFamily } from '../model/layer3';
import { sortNaturally } from '../model/naturalSort';
import { isSafeText } from '../model/safeText';
import { type Secret, SECRET_MASK } from '../model/secret';
import { formatVlanList, parseVlanList } from '../model/vlanList';

/** Every schema here takes the input of one form field and returns its clean value. */
export function createParsedSchema<Value>(parseText: (text: string) => Value | null, message: string) {
  return z.string().transform((text, context) => {
    const value = parseText(text.trim());
    if (value !== null) return value;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

/** An empty field gives null. */
export function createOptionalSchema<Value>(schema: z.ZodType<Value, string>) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

/** Items separated by commas or spaces, returned once each in natural order. An empty field gives no items. */
export function createListSchema(parseItem: (text: string) => string | null, message: string) {
  return createParsedSchema((text) => {
    const items = text
      .split(/[\s,;]+/)
      .filter(Boolean)
      .map(parseItem);
    return items.every((item) => item !== null) ? sortNaturally([...new Set(items)]) : null;
  }, message);
}

export function createIntegerSchema(min: number, max: number) {
  return createParsedSchema(
    (text) => (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max ? Number(text) : null),
    t('validation.integer', { min, max }),
  );
}

/** Free text that ends a command, such as a description. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .min(1, t('validation.required'))
    .max(maxLength, t('validation.tooLong', { maxLength }))
    .refine(isSafeText, t('validation.unsafeText'));
}

/** One word of a command, such as an object name. A space would add keywords to the command. */
export function createWordSchema(maxLength: number) {
  return createTextSchema(maxLength).regex(/^[^\s"]*$/, t('validation.noSpaces'));
}

export function createSecretSchema(maxLength: number) {
  return z
    .string()
    .regex(/^\S*$/, t('validation.noSpaces'))
    .refine((text) => text !== SECRET_MASK, t('validation.secretIsMask'))
    .pipe(createWordSchema(maxLength))
    .transform((secret): Secret => ({ secret }));
}

export function createIpAddressSchema(family?: AddressFamily) {
  return createParsedSchema(
    (text) => requireFamily(parseIpAddress(text), family),
    t(`validation.ipAddress.${family ?? 'any'}`),
  );
}

/** Keeps host bits, as an interface address needs. */
export function createIpPrefixSchema(family?: AddressFamily) {
  return createParsedSchema(
    (text) => requireFamily(parseIpPrefix(text), family),
    t(`validation.ipPrefix.${family ?? 'any'}`),
  );
}

/** For a picker of numbers, whose value is null until the user chooses. */
export function createSelectedNumberSchema(message: string) {
  return z.number().nullable().pipe(z.number(message));
}

export const hostSchema = createParsedSchema(parseHost, t('validation.host'));

export const vlanListSchema = createParsedSchema((text) => {
  const vlanIds = parseVlanList(text);
  return vlanIds?.length ? formatVlanList(vlanIds) : null;
}, t('validation.vlanList'));

function requireFamily(addressOrPrefix: string | null, family: AddressFamily | undefined): string | null {
  return addressOrPrefix && (!family || getAddressFamily(addressOrPrefix) === family)
    ? addressOrPrefix
    : null;
}
