import { z } from 'zod';
import { t } from '../i18n/i18n';
import { createParsedSchema } from '../validation/fieldSchemas';

/** The countdown uses this instead of the server's `expiresAt`, which a phone with a wrong clock would misread. */
export const LINK_CODE_LIFETIME_MS = 10 * 60_000;

const LINK_URL_PATTERN = /^trunkline:\/\/link\/?\?code=([\w-]*)$/i;

export function formatLinkUrl(code: string): string {
  return `trunkline://link?code=${encodeURIComponent(code)}`;
}

/** Returns the URL's code as written, or null for any other URL. */
export function parseLinkUrl(url: string): string | null {
  return LINK_URL_PATTERN.exec(url.trim())?.[1] ?? null;
}

/** Returns `XXXX-XXXX-XXXX` from a typed code or a pasted link, or null. The alphabet is Crockford's base 32. */
export function parseLinkCode(text: string): string | null {
  const characters = (parseLinkUrl(text) ?? text)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return /^(.{4})(.{4})(.{4})$/.exec(characters)?.slice(1).join('-') ?? null;
}

export const linkCodeFormSchema = z.object({
  code: createParsedSchema(parseLinkCode, t('sync.join.codeFormat')),
});
