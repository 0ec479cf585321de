import {
  WEB_RULE,
  PING_RULE,
  PING_NODE,
  WEB_NODE,
  BINDING_LINES,
  VTY_LINES,
  buildNxosConfig,
  buildIosxeConfig,
} from '../../../../test/areas/aclBuilders';
import { buildAcl, EXTENDED_ACL_PATH, setEntries } from '../../../../test/areas/aclScenarios';
import { removeAcl, setAcl } from './aclObjects';
import { aclArea } from './area';

const RELEASE = { major: 17, minor: 15, patch: 1 };

function planNxosEntries(config, entryTexts) {
  return aclArea.nxos.planChange(config, setEntries(config, 'WEB', entryTexts));
}

function planIosxeEntries(config, entryTexts, release = RELEASE) {
  return aclArea.iosxe.planChange(config, setEntries(config, 'WEB', entryTexts), release);
}

function buildPatch(...entryNodes) {
  const body = { 'Cisco-IOS-XE-acl:extended': [{ name: 'WEB', 'access-list-seq-rule': entryNodes }] };
  return { method: 'PATCH', path: `${EXTENDED_ACL_PATH}=WEB`, body };
}

function buildDeletion(sequence) {
  return { method: 'DELETE', path: `${EXTENDED_ACL_PATH}=WEB/access-list-seq-rule=${sequence}` };
}

describe('the NX-OS planner', () => {
  it('binds a switchport with the port keyword, after the ACL is complete', () => {
    const config = buildNxosConfig();
    const acl = { ...buildAcl('V6', { 10: 'permit tcp any any eq 22' }, 'ipv6'), hasStatistics: true };
    expect(aclArea.nxos.planChange(config, setAcl(config, acl, { in: ['Ethernet1/1'], out: [] }))).toEqual([
      'ipv6 access-list V6',
      '  statistics per-entry',
      '  10 permit tcp any any eq 22',
      'interface Ethernet1/1',
      '  ipv6 port traffic-filter V6 in',
    ]);
  });

  it('removes an entry of an unused ACL before reusing its sequence number', () => {
    expect(planNxosEntries(buildNxosConfig(), { 10: 'deny ip any any', 25: PING_RULE })).toEqual([
      'ip access-list WEB',
      '  no 10',
      '  10 deny ip any any',
    ]);
  });

  it('adds the replacement before removing an entry of a bound ACL', () => {
    expect(
      planNxosEntries(buildNxosConfig(...BINDING_LINES), { 9: 'permit tcp any any', 25: PING_RULE }),
    ).toEqual(['ip access-list WEB', '  9 permit tcp any any', '  no 10']);
  });

  it('reorders a bound ACL behind a temporary copy', () => {
    expect(planNxosEntries(buildNxosConfig(...BINDING_LINES), { 5: PING_RULE, 10: WEB_RULE })).toEqual([
      'ip access-list TRUNKLINE-TEMP-1',
      `  5 ${PING_RULE}`,
      `  10 ${WEB_RULE}`,
      'interface Vlan10',
      '  ip access-group TRUNKLINE-TEMP-1 in',
      'ip access-list WEB',
      '  no 25',
      `  5 ${PING_RULE}`,
      'interface Vlan10',
      '  ip access-group WEB in',
      'no ip access-list TRUNKLINE-TEMP-1',
    ]);
  });

  it('resequences with one command, even an ACL that a VTY line uses', () => {
    expect(planNxosEntries(buildNxosConfig(...VTY_LINES), { 10: WEB_RULE, 20: PING_RULE })).toEqual([
      'resequence ip access-list WEB 10 10',
    ]);
  });

  it('unbinds an ACL before deleting it', () => {
    const config = buildNxosConfig(...BINDING_LINES);
    expect(aclArea.nxos.planChange(config, removeAcl(config, 'WEB'))).toEqual([
      'interface Vlan10',
      '  no ip access-group WEB in',
      'no ip access-list WEB',
    ]);
  });
});

describe('the IOS-XE planner', () => {
  const config = buildIosxeConfig([
    { sequence: '10', 'ace-rule': WEB_NODE },
    { sequence: '20', 'ace-rule': PING_NODE },
  ]);

  // https://github.com/CiscoDevNet/terraform-provider-iosxe/issues/207
  it('deletes moved entries before creating them at other sequence numbers', () => {
    expect(planIosxeEntries(config, { 10: PING_RULE, 20: WEB_RULE })).toEqual([
      buildDeletion(10),
      buildDeletion(20),
      buildPatch({ sequence: '10', 'ace-rule': PING_NODE }, { sequence: '20', 'ace-rule': WEB_NODE }),
    ]);
  });

  // https://github.com/CiscoDevNet/terraform-provider-iosxe/issues/423
  it('replaces a whole entry instead of deleting its mask leaf', () => {
    expect(planIosxeEntries(config, { 10: 'permit tcp any host 192.0.2.9 eq 80', 20: PING_RULE })).toEqual([
      buildDeletion(10),
      buildPatch({
        sequence: '10',
        'ace-rule': {
          action: 'permit',
          protocol: 'tcp',
          any: [null],
          'dst-host-address': '192.0.2.9',
          'dst-eq': 80,
        },
      }),
    ]);
  });

  it.each([
    [15, { remark: 'Web' }],
    [18, { remarks: ['Web'] }],
  ])('writes a remark on 17.%d as %j', (minor, expectedLeaves) => {
    expect(
      planIosxeEntries(config, { 5: 'remark Web', 10: WEB_RULE, 20: PING_RULE }, { ...RELEASE, minor }),
    ).toEqual([buildPatch({ sequence: '5', ...expectedLeaves })]);
  });

  it('moves an unmodelled entry with all of its leaves and its remark', () => {
    const entryNode = {
      remark: 'Office hours',
      'ace-rule': { ...WEB_NODE, 'time-range': 'DAY', ttl: { gt: 5 } },
    };
    const currentConfig = buildIosxeConfig([{ sequence: '10', ...entryNode }]);
    expect(planIosxeEntries(currentConfig, { 30: currentConfig.entries['WEB 10'] })).toEqual([
      buildDeletion(10),
      buildPatch({ sequence: '30', ...entryNode }),
    ]);
  });
});
