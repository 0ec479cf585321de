import fc from 'fast-check';
import { parseConfigTree } from '../../drivers/nxos/configTree';
import { setAcl } from './aclObjects';
import { aclArea } from './area';
import { createDraft, deleteEntry, moveEntry, resequenceEntries, saveEntry, suggestSequence } from './draft';
import { parseIosxeAclConfig } from './iosxeReading';
import { parseNxosAclConfig } from './nxosReading';
import { selectEditStrategy } from './planSteps';

const RUN_COUNT = 400;

const PACKETS = ['tcp', 'udp', 'icmp'].flatMap((protocol) =>
  [1, 2, 200].flatMap((host) => [22, 80, 2000].map((port) => ({ protocol, host, port }))),
);

/** Each condition's meaning is written out here, so that the verdicts do not depend on the app's parser. */
const CONDITIONS = {
  'ip any any': () => true,
  'ip host 192.0.2.1 any': ({ host }) => host === 1,
  'ip 192.0.2.0/25 any': ({ host }) => host < 128,
  'tcp any any': ({ protocol }) => protocol === 'tcp',
  'tcp any any eq 22': ({ protocol, port }) => protocol === 'tcp' && port === 22,
  'udp any any gt 1023': ({ protocol, port }) => protocol === 'udp' && port > 1023,
  'icmp host 192.0.2.2 any': ({ protocol, host }) => protocol === 'icmp' && host === 2,
};
const ENTRY_TEXTS = [
  'remark First',
  'remark Second',
  ...Object.keys(CONDITIONS).flatMap((condition) => [`permit ${condition}`, `deny ${condition}`]),
];

/** A missing ACL, or one without rules, permits everything. */
function listVerdicts(entries = []) {
  const rules = entries
    .filter(({ text }) => !text.startsWith('remark'))
    .sort((left, right) => left.sequence - right.sequence)
    .map(({ text }) => ({
      isPermit: text.startsWith('permit'),
      matchesPacket: CONDITIONS[text.replace(/^\w+ /, '')],
    }));
  return PACKETS.map(
    (packet) => rules.find(({ matchesPacket }) => matchesPacket(packet))?.isPermit ?? rules.length === 0,
  );
}

/** A switch's ACLs and one binding. `onChange` runs after every entry, since a request is not atomic in hardware. */
function createFilterModel(initialEntries, onChange) {
  const acls = new Map([['WEB', initialEntries]]);
  let boundName = 'WEB';
  const reportChange = () => onChange({ boundEntries: acls.get(boundName), namedEntries: acls.get('WEB') });
  function setEntries(name, entries) {
    acls.set(name, entries);
    reportChange();
  }
  return {
    getState: () => ({ boundName, acls: Object.fromEntries(acls) }),
    deleteAcl: (name) => setEntries(name, undefined),
    removeEntry: (name, sequence) =>
      setEntries(
        name,
        acls.get(name).filter((entry) => entry.sequence !== sequence),
      ),
    resequenceAcl: (name) =>
      setEntries(
        name,
        acls.get(name).map(({ text }, index) => ({ sequence: index * 10 + 10, text })),
      ),
    openAcl: (name) => setEntries(name, acls.get(name) ?? []),
    addEntry(name, entry) {
      const entries = acls.get(name);
      if (entries.some(({ sequence, text }) => sequence === entry.sequence || text === entry.text))
        throw new Error(`Duplicate entry ${entry.sequence} ${entry.text}`);
      setEntries(
        name,
        [...entries, entry].sort((left, right) => left.sequence - right.sequence),
      );
    },
    bindAcl(name) {
      boundName = name;
      reportChange();
    },
  };
}

function runCommands(model, commands) {
  let aclName;
  for (const command of commands) {
    const [keyword, ...words] = command.trim().split(' ');
    if (keyword === 'resequence') model.resequenceAcl(words[2]);
    else if (keyword === 'no' && words[0] === 'ip') model.deleteAcl(words[2]);
    else if (keyword === 'no') model.removeEntry(aclName, Number(words[0]));
    else if (words[0] === 'access-list') model.openAcl((aclName = words[1]));
    else if (words[0] === 'access-group') model.bindAcl(words[1]);
    else if (keyword !== 'interface')
      model.addEntry(aclName, { sequence: Number(keyword), text: words.join(' ') });
  }
}

function runWrites(model, writes) {
  for (const { method, path, body } of writes) {
    const [aclName, sequence] = Array.from(path.matchAll(/=([^/]+)/g), ([, key]) => key);
    if (path.includes('/interface/')) model.bindAcl(body['Cisco-IOS-XE-native:acl']['acl-name']);
    else if (method === 'DELETE' && sequence) model.removeEntry(aclName, Number(sequence));
    else if (method === 'DELETE') model.deleteAcl(aclName);
    else {
      model.openAcl(aclName);
      for (const [key, text] of Object.entries(parseIosxeAclConfig({ ip: { 'access-list': body } }).entries))
        model.addEntry(aclName, { sequence: Number(key.split(' ')[1]), text });
    }
  }
}

function applyEdit(draft, { type, text, firstNumber, secondNumber }) {
  const { entries } = draft;
  const index = firstNumber % entries.length;
  const isNewText = !entries.some((entry) => entry.text === text);
  if (type === 'resequence') return resequenceEntries(draft);
  if (type === 'insert' && isNewText)
    return saveEntry(draft, { sequence: suggestSequence(entries, firstNumber % (entries.length + 1)), text });
  if (entries.length === 0) return draft;
  if (type === 'edit' && isNewText)
    return saveEntry(draft, { sequence: entries[index].sequence, text }, entries[index]);
  if (type === 'move') return moveEntry(draft, index, secondNumber % entries.length);
  return deleteEntry(draft, entries[index].sequence);
}

const draftArbitrary = fc
  .record({
    texts: fc.uniqueArray(fc.constantFrom(...ENTRY_TEXTS), { maxLength: 6 }),
    spacing: fc.constantFrom(1, 7, 10),
    edits: fc.array(
      fc.record({
        type: fc.constantFrom('insert', 'insert', 'edit', 'edit', 'delete', 'move', 'resequence'),
        text: fc.constantFrom(...ENTRY_TEXTS),
        firstNumber: fc.nat(20),
        secondNumber: fc.nat(20),
      }),
      { minLength: 1, maxLength: 5 },
    ),
  })
  .map(({ texts, spacing, edits }) =>
    edits.reduce(
      applyEdit,
      createDraft(
        texts.map((text, index) => ({ sequence: (index + 1) * spacing, text })),
        true,
      ),
    ),
  );

describe.each([
  {
    platform: 'nxos',
    baseConfig: parseNxosAclConfig(parseConfigTree('interface Vlan10'), []),
    runOperations: runCommands,
  },
  {
    platform: 'iosxe',
    baseConfig: parseIosxeAclConfig({ interface: { Vlan: [{ name: 10 }] } }),
    runOperations: runWrites,
  },
])('an ACL in use on $platform', ({ platform, baseConfig, runOperations }) => {
  it.each([
    { user: 'an interface', references: [], expectedStrategies: ['overlap', 'copy'] },
    {
      user: 'an interface and a VTY line',
      references: [{ aclName: 'WEB', location: 'line vty' }],
      expectedStrategies: ['overlap', 'unsafe'],
    },
  ])(
    'gives each packet its old or its new verdict after every operation, for $user',
    ({ references, expectedStrategies }) => {
      const strategies = new Set();
      const property = fc.property(draftArbitrary, ({ originalEntries, entries: draftEntries }) => {
        const entries = draftEntries.map(({ sequence, text }) => ({ sequence, text }));
        const before = {
          name: 'WEB',
          kind: 'extended',
          hasStatistics: false,
          unmodelledLines: [],
          entries: originalEntries,
        };
        const after = { ...before, entries };
        const [currentConfig, desiredConfig] = [before, after].map((acl) =>
          setAcl({ ...baseConfig, context: { ...baseConfig.context, references } }, acl, {
            in: ['Vlan10'],
            out: [],
          }),
        );
        strategies.add(selectEditStrategy(currentConfig, desiredConfig, after, before));
        if (references.length > 0 && aclArea.findRefusal(currentConfig, desiredConfig)) return;

        const [oldVerdicts, newVerdicts] = [originalEntries, entries].map(listVerdicts);
        const model = createFilterModel(originalEntries, ({ boundEntries, namedEntries }) => {
          for (const verdicts of (references.length > 0 ? [boundEntries, namedEntries] : [boundEntries]).map(
            listVerdicts,
          )) {
            const misjudgedPacket = PACKETS.find(
              (_, index) => ![oldVerdicts[index], newVerdicts[index]].includes(verdicts[index]),
            );
            expect(misjudgedPacket).toBeUndefined();
          }
        });
        runOperations(
          model,
          aclArea[platform].planChange(currentConfig, desiredConfig, { major: 17, minor: 15 }),
        );
        expect(model.getState()).toEqual({ boundName: 'WEB', acls: { WEB: entries } });
      });

      fc.assert(property, { seed: 1, numRuns: RUN_COUNT });
      expect([...strategies]).toEqual(expect.arrayContaining(expectedStrategies));
    },
  );
});
