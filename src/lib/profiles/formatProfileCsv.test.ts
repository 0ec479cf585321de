import fc from 'fast-check';
import { parse } from 'papaparse';
import { adminCredential } from '../../../dev/testCredentials';
import { createTestEnvironment, createTestSwitch } from '../../../test/createTestEnvironment';
import { importProfiles } from '../inventory/importProfiles';
import { formatProfileCsv } from './formatProfileCsv';
import { listReadyFields, parseProfileCsv } from './parseProfileCsv';

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...`=+-@＝''",;|\t\n aZ0é中`), maxLength: 12 })
  .map((text) => text.trim());

const profileArbitrary = fc
  .tuple(
    fc.record({
      name: textArbitrary.filter(Boolean),
      host: fc.oneof(fc.ipV4(), fc.domain(), fc.constant('2001:db8::1')),
      port: fc.integer({ min: 1, max: 65_535 }),
      site: textArbitrary,
      vrfNote: textArbitrary,
      trustMode: fc.constantFrom('strict', 'tofu'),
      syncEnabled: fc.boolean(),
    }),
    fc.constantFrom(
      { apiType: 'auto', platform: 'unknown' },
      { apiType: 'auto', platform: 'iosxe' },
      { apiType: 'nxapi', platform: 'nxos' },
      { apiType: 'restconf', platform: 'iosxe' },
    ),
  )
  .map(([fields, apiFields]) => ({ ...fields, ...apiFields }));

const profilesArbitrary = fc.uniqueArray(profileArbitrary, { minLength: 1, selector: ({ host }) => host });

describe('formatProfileCsv', () => {
  it('parses back to the same fields', () => {
    fc.assert(
      fc.property(profilesArbitrary, (profiles) => {
        expect(listReadyFields(parseProfileCsv(formatProfileCsv(profiles)).rows)).toEqual(profiles);
      }),
      { seed: 8, numRuns: 300 },
    );
  });

  it('exports the same file after an import into a fresh install', async () => {
    const { runtime } = createTestEnvironment();
    const profiles = fc.sample(profileArbitrary, { seed: 8, numRuns: 40 });
    const text = formatProfileCsv(profiles.map((profile, index) => ({ ...profile, host: `sw-${index}` })));
    await importProfiles(runtime, listReadyFields(parseProfileCsv(text).rows), adminCredential);
    expect(formatProfileCsv(Object.values(runtime.store.getState().profiles))).toBe(text);
  });

  it.each(['=1+1', '+core', '-core', '@core', "'core", "'=1+1", "''-"])('restores the name %s', (name) => {
    const [profile] = fc.sample(profileArbitrary, { seed: 8, numRuns: 1 });
    expect(parseProfileCsv(formatProfileCsv([{ ...profile, name }])).rows[0].name).toBe(name);
  });

  it('writes no cell that a spreadsheet evaluates', () => {
    fc.assert(
      fc.property(profilesArbitrary, (profiles) => {
        const cells = parse(formatProfileCsv(profiles), { delimiter: ',', newline: '\r\n' }).data.flat();
        expect(cells.filter((cell) => /^\s*[=+\-@＝]/.test(cell))).toEqual([]);
      }),
      { seed: 8 },
    );
  });

  it('leaves out the login and the pin', async () => {
    const { profile } = await createTestSwitch('dc1-leaf-01');
    expect(formatProfileCsv([profile]).split('\r\n')[1]).toBe(
      `dc1-leaf-01,192.0.2.11,443,${profile.site},NX-OS,auto,tofu,,yes`,
    );
  });

  it('imports a lab-mode profile with the default trust mode and a notice', async () => {
    const { profile } = await createTestSwitch('lab-9300');
    const [row] = parseProfileCsv(formatProfileCsv([{ ...profile, trustMode: 'lab' }])).rows;
    expect(row.outcome).toMatchObject({ fields: { trustMode: 'default' }, isLabModeIgnored: true });
  });
});
