import { expect, it } from 'vitest';
import { parseConfig } from '../src/config';

const DATABASE_URL = 'postgres://localhost/trunkline';

it.each([
  ['DATABASE_URL', undefined],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['CORS_ORIGINS', '*'],
  ['CORS_ORIGINS', 'localhost:8081'],
])('refuses %s=%s and names the variable', (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});

it('omits the value of an invalid DATABASE_URL', () => {
  expect(() => parseConfig({ DATABASE_URL: 'mysql://localhost/trunkline' })).toThrow(
    new Error('Invalid configuration: DATABASE_URL: must be a postgres:// URL'),
  );
});

it('uses the default for a blank variable', () => {
  expect(parseConfig({ DATABASE_URL, PORT: ' ' }).PORT).toBe(4000);
});

it('normalizes origins to the form that a browser sends', () => {
  const config = parseConfig({
    DATABASE_URL,
    CORS_ORIGINS: 'http://LOCALHOST:8081/ , https://example.net:443,',
  });
  expect(config.CORS_ORIGINS).toEqual(['http://localhost:8081', 'https://example.net']);
});
