import { expect, it } from 'vitest';
import { generateLinkCode, normalizeLinkCode } from '../src/sync/linkCodeFormat';

it('generates three segments of four base 32 characters', () => {
  expect(generateLinkCode()).toMatch(/^[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){2}$/);
});

it('maps look-alike letters to digits', () => {
  expect(normalizeLinkCode('oOiI–lL7k')).toBe('0011117K');
});
