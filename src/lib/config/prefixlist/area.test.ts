import { describeAreaLifecycle } from '../../../../test/areas/describeAreaLifecycle';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import { prefixListScenarios } from '../../../../test/areas/routingScenarios';
import { NATIVE_PATH } from '../../drivers/iosxe/paths';
import { parseConfigTree } from '../../drivers/nxos/configTree';
import { prefixListArea } from './area';
import { parseNxosPrefixLists } from './nxos';
import { createPrefixListFormSchema, setPrefixListEntry } from './schema';

const { nxos, iosxe } = prefixListArea;
const parseConfig = (...lines) => parseNxosPrefixLists(parseConfigTree(lines.join('\n')));
const ENTRY_LINE = 'ip prefix-list LAN seq 10 permit 10.0.0.0/8 le 24';
const formValues = {
  name: 'LAN',
  sequence: '20',
  action: 'permit',
  prefix: '172.16.0.0/12',
  minLength: '16',
  maxLength: '24',
};

prefixListScenarios.forEach(describeAreaLifecycle);

it('keeps the list in existence while its only entry is replaced', () => {
  expect(
    nxos.planChange(
      parseConfig(ENTRY_LINE),
      parseConfig('ip prefix-list LAN seq 10 permit 10.0.0.0/8 ge 16'),
    ),
  ).toEqual([
    'ip prefix-list LAN seq 4294967294 deny 0.0.0.0/32',
    `no ${ENTRY_LINE}`,
    'ip prefix-list LAN seq 10 permit 10.0.0.0/8 ge 16',
    'no ip prefix-list LAN seq 4294967294 deny 0.0.0.0/32',
  ]);
});

it('reads `eq` as equal bounds', () => {
  const { prefixLists } = parseConfig('ip prefix-list LAN seq 5 deny 10.0.0.0/8 eq 24');
  expect(prefixLists['ipv4 LAN'].entries[5]).toEqual({
    action: 'deny',
    prefix: '10.0.0.0/8',
    minLength: 24,
    maxLength: 24,
  });
});

it('writes one flat IOS-XE row per entry', () => {
  const prefixes = [{ name: 'LAN', no: 10, action: 'permit', ip: '10.0.0.0/8', le: 24 }];
  expect(iosxe.planChange(parseConfig(), parseConfig(ENTRY_LINE))).toEqual([
    {
      method: 'PATCH',
      path: NATIVE_PATH,
      body: { 'Cisco-IOS-XE-native:native': { ip: { 'prefix-lists': { prefixes } } } },
    },
  ]);
});

it('reads the nested lists of IOS-XE 16.12', async () => {
  const node = { prefixes: [{ name: 'LAN', seq: [{ no: 10, action: 'permit', ip: '10.0.0.0/8', le: 24 }] }] };
  const reader = {
    getRelease: async () => ({ major: 16, minor: 12, patch: 1 }),
    readNode: async (path) => (path === `${NATIVE_PATH}/ip/prefix-list` ? node : null),
  };
  expect(await iosxe.readConfig(reader)).toEqual(parseConfig(ENTRY_LINE));
});

it('treats the deletion of a list in use as dangerous', () => {
  const config = parseConfig(ENTRY_LINE, 'route-map OUT permit 10', '  match ip address prefix-list WAN LAN');
  expect(prefixListArea.assessImpact(config, parseConfig())).toMatchObject([
    { severity: 'danger', title: 'Used by route-map OUT permit 10' },
  ]);
});

it('warns about an entry that an earlier one covers', () => {
  const desiredConfig = parseConfig(ENTRY_LINE, 'ip prefix-list LAN seq 20 deny 10.9.0.0/16');
  expect(prefixListArea.assessImpact(parseConfig(ENTRY_LINE), desiredConfig)).toMatchObject([
    { title: 'Entry 20 is never reached' },
  ]);
});

describe('a list in use', () => {
  const USE_LINES = ['router bgp 64512', '  neighbor 192.0.2.1', '    prefix-list LAN in'];
  const config = parseConfig(ENTRY_LINE, ...USE_LINES);
  const editEntry = (values) =>
    setPrefixListEntry(
      config,
      { name: 'LAN', sequence: 10, ...config.prefixLists['ipv4 LAN'].entries[10], ...values },
      10,
    );

  it('gains an edited entry before it loses the old one', () => {
    expect(nxos.planChange(config, editEntry({ maxLength: 28 }))).toEqual([
      'ip prefix-list LAN seq 9 permit 10.0.0.0/8 le 28',
      `no ${ENTRY_LINE}`,
    ]);
  });

  it.each([
    [{ maxLength: 28 }, []],
    [{ action: 'deny' }, []],
    [{ sequence: 30 }, ['An entry is briefly missing']],
  ])('has, after the edit %j, the dangers %j', (values, expectedTitles) => {
    const dangers = prefixListArea
      .assessImpact(config, editEntry(values))
      .filter(({ severity }) => severity === 'danger');
    expect(dangers.map(({ title }) => title)).toEqual(expectedTitles);
  });

  it('is dangerous to create', () => {
    expect(prefixListArea.assessImpact(parseConfig(...USE_LINES), config)).toMatchObject([
      { severity: 'danger', title: 'Used by router bgp 64512' },
    ]);
  });
});

describe('the form', () => {
  const config = parseConfig(ENTRY_LINE);

  it.each([
    [{ minLength: '12' }, 'from 13 to 32'],
    [{ maxLength: '15' }, 'from 16 to 32'],
    [{ prefix: '10.0.0.1/32' }, 'single address'],
    [{ prefix: '2001:db8::/32' }, 'IPv4'],
    [{ sequence: '10' }, 'Another entry'],
    [{ prefix: '10.0.0.0 255.0.0.0', minLength: '' }, 'Entry 10 matches the same routes'],
  ])('refuses %j', (values, expectedMessage) => {
    const formSchema = createPrefixListFormSchema(config, config.prefixLists['ipv4 LAN']);
    expect(formSchema.safeParse({ ...formValues, ...values }).error.issues[0].message).toContain(
      expectedMessage,
    );
  });

  it('refuses a new list with the name of an existing one', () => {
    expect(createPrefixListFormSchema(config).safeParse(formValues).error.issues).toMatchObject([
      { path: ['name'] },
    ]);
  });

  it('keeps typed text as text', () => {
    expectTextStaysText({
      formSchema: createPrefixListFormSchema(parseConfig()),
      validValues: formValues,
      textFieldNames: ['name', 'sequence', 'prefix', 'minLength', 'maxLength'],
      planOperations: (values) =>
        [nxos, iosxe].flatMap((planner) =>
          planner.planChange(parseConfig(), setPrefixListEntry(parseConfig(), values)),
        ),
    });
  });
});
