import { buildAcl } from '../../../../test/areas/aclScenarios';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import { createAclFormSchema } from './aclFormSchema';
import { setAcl } from './aclObjects';
import { aclArea } from './area';
import { countDraftEdits, createDraft, moveEntry, saveEntry, suggestSequence } from './draft';
import { createEntryFormSchema, createEntryFormValues } from './entryFormSchema';
import { parseIosxeAclConfig } from './iosxeReading';
import { parseNxosAclConfig } from './nxosReading';
import { createShadowSearch } from './shadowedEntries';

const EMPTY_CONFIGS = { nxos: parseNxosAclConfig([], []), iosxe: parseIosxeAclConfig({}) };
const UNBOUND = { in: [], out: [] };

function planCreation(acl) {
  return Object.entries(EMPTY_CONFIGS).flatMap(([platform, config]) =>
    aclArea[platform].planChange(config, setAcl(config, acl, UNBOUND), { major: 17, minor: 15 }),
  );
}

describe('the entry form', () => {
  const formSchema = createEntryFormSchema('extended', 2_147_483_647, (sequence) => sequence !== 20);
  const defaultValues = createEntryFormValues({ sequence: 10, text: '' }, 'extended');

  it.each([
    [{ source: ' 192.0.2.77 / 24 ', destination: 'ANY' }, 'permit tcp 192.0.2.0/24 any'],
    [{ source: '192.0.2.0  0.0.0.255' }, 'permit tcp 192.0.2.0/24 any'],
    [{ source: '10.9.0.1 0.255.0.0' }, 'permit tcp 10.0.0.1 0.255.0.0 any'],
    [
      { source: 'Host 192.0.2.1', destination: '192.0.2.2 0.0.0.0' },
      'permit tcp host 192.0.2.1 host 192.0.2.2',
    ],
    [{ sourcePorts: '> 1023', destinationPorts: 'HTTPS' }, 'permit tcp any gt 1023 any eq 443'],
    [
      { destinationPorts: '8000 - 8080', isEstablished: true, isLogged: true },
      'permit tcp any any range 8000 8080 established log',
    ],
    [{ protocol: 'icmp', destinationPorts: 'hidden', isEstablished: true }, 'permit icmp any any'],
    [{ protocol: 'other', otherProtocol: '89' }, 'permit ospf any any'],
    [{ action: 'remark', remark: ' Web  servers ', source: 'hidden' }, 'remark Web servers'],
  ])('turns %j into "%s"', (values, expectedText) => {
    expect(formSchema.parse({ ...defaultValues, ...values })).toEqual({ sequence: 10, text: expectedText });
  });

  it.each([
    ['sequence', '0', 'from 1 to 2147483647'],
    ['sequence', '2147483648', 'from 1 to 2147483647'],
    ['sequence', '20', 'Another entry'],
    ['source', '192.0.2.0 255.255.255.0', 'subnet mask'],
    ['source', '192.0.2.1 255.255.255.255', 'subnet mask'],
    ['source', '2001:db8::/64', 'Enter 192.0.2.1'],
    ['destinationPorts', '80, 443', 'one port or range'],
    ['destinationPorts', '90-80', 'one port or range'],
    ['destinationPorts', '65536', 'one port or range'],
  ])('rejects the %s "%s"', (fieldName, text, expectedMessage) => {
    expect(formSchema.safeParse({ ...defaultValues, [fieldName]: text }).error.issues).toMatchObject([
      { path: [fieldName], message: expect.stringContaining(expectedMessage) },
    ]);
  });

  it.each([
    ['extended', 'remark DHCP\ndeny udp 10.0.0.1 0.255.0.0 neq 53 host 192.0.2.1 range 67 68 log'],
    ['extended', 'permit 112 any 224.0.0.0/24'],
    ['standard', 'permit 192.0.2.0/24 log'],
    ['ipv6', 'deny ipv6 2001:db8::/32 host 2001:db8::1'],
  ])('returns an unedited %s entry unchanged', (kind, text) => {
    const entry = { sequence: 10, text };
    expect(createEntryFormSchema(kind, 100, () => true).parse(createEntryFormValues(entry, kind))).toEqual(
      entry,
    );
  });

  it.each([
    [
      {
        source: '192.0.2.1',
        destination: '192.0.2.0/2',
        sourcePorts: '1',
        destinationPorts: '2',
        sequence: '1',
      },
      {},
    ],
    [{ otherProtocol: '4' }, { protocol: 'other' }],
    [{ remark: 'Web' }, { action: 'remark' }],
  ])('keeps text typed into %j from becoming a command or a path', (typedValues, choices) => {
    expectTextStaysText({
      formSchema,
      validValues: { ...defaultValues, ...typedValues, ...choices },
      textFieldNames: Object.keys(typedValues),
      planOperations: ({ sequence, text }) => planCreation(buildAcl('WEB', { [sequence]: text })),
    });
  });
});

describe('the ACL form', () => {
  const formSchema = createAclFormSchema(setAcl(EMPTY_CONFIGS.iosxe, buildAcl('TAKEN', {}), UNBOUND));
  const validValues = { name: 'WEB', kind: 'extended', hasStatistics: false, interfaceNames: UNBOUND };

  it.each(['TAKEN', 'TWO WORDS', '__proto__', '10', 'N'.repeat(65)])(
    'rejects the extended ACL name "%s"',
    (name) => {
      expect(formSchema.safeParse({ ...validValues, name }).success).toBe(false);
    },
  );

  it('keeps a typed name from becoming a command or a path', () => {
    expectTextStaysText({
      formSchema,
      validValues,
      textFieldNames: ['name'],
      planOperations: ({ name }) => planCreation(buildAcl(name, {})),
    });
  });
});

describe('a draft', () => {
  const NEW_RULE = 'deny tcp any any eq 23';
  const buildDraft = (sequences, isInUse = true) =>
    createDraft(
      sequences.map((sequence) => ({ sequence, text: `permit tcp any any eq ${sequence}` })),
      isInUse,
    );
  const listSequences = ({ entries }) => entries.map(({ sequence }) => sequence);
  const editSecondEntry = (draft, text) =>
    saveEntry(draft, { sequence: draft.entries[1].sequence, text }, draft.entries[1]);

  it('keeps the sequence number of an edited entry in an unused ACL', () => {
    expect(listSequences(editSecondEntry(buildDraft([10, 20], false), NEW_RULE))).toEqual([10, 20]);
  });

  it('gives an edited entry an adjacent number in an ACL that is in use', () => {
    expect(listSequences(editSecondEntry(buildDraft([10, 20]), NEW_RULE))).toEqual([10, 19]);
  });

  it('restores the number of an entry whose edit is reverted', () => {
    const editedDraft = editSecondEntry(buildDraft([10, 20]), NEW_RULE);
    expect(listSequences(editSecondEntry(editedDraft, 'permit tcp any any eq 20'))).toEqual([10, 20]);
  });

  it('shifts entries only as far as the next gap', () => {
    const draft = buildDraft([1, 2, 3, 10]);
    expect(
      listSequences(saveEntry(draft, { sequence: suggestSequence(draft.entries, 1), text: NEW_RULE })),
    ).toEqual([1, 2, 3, 4, 10]);
  });

  it('renumbers only the moved entry', () => {
    expect(listSequences(moveEntry(buildDraft([10, 20, 30]), 2, 1))).toEqual([10, 15, 20]);
  });

  it('counts no edit after an entry is moved back', () => {
    expect(countDraftEdits(moveEntry(moveEntry(buildDraft([10, 20, 30]), 0, 2), 2, 0))).toBe(0);
  });
});

describe('shadowing', () => {
  const findShadowedEntries = ({ kind, entries }) => createShadowSearch(kind)(entries);

  it.each([
    ['permit ip 10.0.0.0/8 any', 'deny tcp 10.1.0.0/16 any eq 22', true],
    ['permit ip 10.0.0.1 0.255.255.0 any', 'deny ip host 10.7.7.1 any', true],
    ['permit tcp any any range 20 25', 'deny tcp any any eq 22 established', true],
    ['permit tcp any any neq 80', 'deny tcp any any gt 1023', true],
    ['permit tcp any any neq 80', 'deny tcp any any range 79 81', false],
    ['permit ip 10.1.0.0/16 any', 'deny ip 10.0.0.0/8 any', false],
    ['permit tcp any any established', 'deny tcp any any eq 22', false],
    ['permit udp any any eq 53', 'deny tcp any any eq 53', false],
    ['permit ip any any time-range DAY', 'deny ip any any', false],
  ])('decides whether "%s" covers "%s"', (firstRule, secondRule, isShadowed) => {
    expect([...findShadowedEntries(buildAcl('WEB', { 10: firstRule, 20: secondRule }))]).toEqual(
      isShadowed ? [[20, 10]] : [],
    );
  });

  it('compares IPv6 prefixes', () => {
    const entryTexts = {
      10: 'deny ipv6 2001:db8::/32 any',
      20: 'permit tcp host 2001:db8::1 any',
      30: 'permit tcp host 2001:db9::1 any',
    };
    expect([...findShadowedEntries(buildAcl('WEB', entryTexts, 'ipv6'))]).toEqual([[20, 10]]);
  });
});
