import { randomInt } from 'node:crypto';

/** Crockford's base 32, which omits I, L, O and U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

function generateSegment(): string {
  return Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

/** 60 random bits, as XXXX-XXXX-XXXX. */
export function generateLinkCode(): string {
  return Array.from({ length: 3 }, generateSegment).join('-');
}

/** Removes separators and maps letter case and look-alike letters to the alphabet. */
export function normalizeLinkCode(code: string): string {
  return code
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}
