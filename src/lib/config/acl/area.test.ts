import {
  WEB_RULE,
  PING_RULE,
  WEB_NODE,
  BINDING_LINES,
  VTY_LINES,
  buildNxosConfig,
  buildIosxeConfig,
} from '../../../../test/areas/aclBuilders';
import { applyConfigChange, prepareConfigChange } from '../../../../test/applyConfigChange';
import { aclScenarios, buildAcl, setEntries } from '../../../../test/areas/aclScenarios';
import { describeAreaLifecycle } from '../../../../test/areas/describeAreaLifecycle';
import { createTestConnection } from '../../../../test/createTestEnvironment';
import { buildLiveState } from '../../../../test/modelBuilders';
import { findAcl, removeAcl, setAcl } from './aclObjects';
import { aclArea } from './area';
import { listAclProblems, parseNxosHitCounts, readHitCounts } from './status';

aclScenarios.forEach(describeAreaLifecycle);

describe('the readers', () => {
  it.each([
    ['permit tcp 192.0.2.1/32 any eq www', 'permit tcp host 192.0.2.1 any eq 80'],
    [
      'permit 17 10.1.2.3 0.0.255.255 0.0.0.0/0 range bootps bootpc',
      'permit udp 10.1.0.0/16 any range 67 68',
    ],
    ['permit tcp addrgroup ADMINS any eq www', 'permit tcp addrgroup ADMINS any eq www'],
    ['permit tcp any any eq www dscp af11', 'permit tcp any any eq www dscp af11'],
  ])('reads the NX-OS entry "%s" as "%s"', (line, expectedText) => {
    expect(buildNxosConfig(`  30 ${line}`).entries['WEB 30']).toBe(expectedText);
  });

  it.each([
    [
      { host: '192.0.2.1', 'host-address': '192.0.2.1', 'dst-host': '192.0.2.2' },
      'host 192.0.2.1 host 192.0.2.2',
    ],
    [
      { any: [null], 'dst-any': [null], 'dst-eq': 'www', 'dst-eq-port2': 443 },
      'any any eq www dst-eq-port2 443',
    ],
    [
      { 'object-group': 'ADMINS', 'dst-any': [null], 'log-input': [null] },
      'object-group ADMINS any log-input',
    ],
  ])('reads the IOS-XE leaves %j as "%s"', (leaves, expectedText) => {
    const config = buildIosxeConfig([
      { sequence: '10', 'ace-rule': { action: 'deny', protocol: 'tcp', ...leaves } },
    ]);
    expect(config.entries['WEB 10']).toBe(`deny tcp ${expectedText}`);
  });

  it('finds NX-OS references without exposing an SNMP community', () => {
    const { context } = buildNxosConfig(
      ...BINDING_LINES,
      ...VTY_LINES,
      'snmp-server community s3cret use-ipv4acl WEB',
      'route-map PBR permit 10',
      '  match ip address WEB',
      '  match ip address prefix-list WEB',
    );
    expect(context.references.map(({ location }) => location)).toEqual([
      'line vty',
      'snmp-server',
      'route-map PBR',
    ]);
  });

  it('finds IOS-XE references without exposing an SNMP community', () => {
    const { context } = buildIosxeConfig([], {
      interface: {
        Vlan: [{ name: 10, ip: { 'access-group': { in: { acl: { 'acl-name': 'WEB', in: [null] } } } } }],
      },
      line: {
        vty: [{ first: 0, 'access-class': { 'acccess-list': [{ direction: 'in', 'access-list': 'WEB' }] } }],
      },
      'snmp-server': { 'Cisco-IOS-XE-snmp:community-config': [{ name: 's3cret', 'access-list-name': 10 }] },
      'route-map': [
        {
          name: 'PBR',
          'route-map-without-order-seq': [
            { seq_no: 10, match: { ip: { address: { 'access-list': ['WEB'] } } } },
          ],
        },
      ],
    });
    expect(context.references).toEqual([
      { aclName: 'WEB', location: 'line vty' },
      { aclName: '10', location: 'snmp-server' },
      { aclName: 'WEB', location: 'route-map PBR' },
    ]);
  });
});

describe('refusals', () => {
  const vtyConfig = buildNxosConfig(...VTY_LINES);

  it('refuses to delete an ACL that a VTY line uses', () => {
    expect(aclArea.findRefusal(vtyConfig, removeAcl(vtyConfig, 'WEB'))).toMatch('used by line vty');
  });

  it('refuses to reorder an ACL that a VTY line uses', () => {
    expect(
      aclArea.findRefusal(vtyConfig, setEntries(vtyConfig, 'WEB', { 5: PING_RULE, 10: WEB_RULE })),
    ).toMatch('half-finished');
  });

  it('refuses an outbound ACL on an NX-OS switchport', () => {
    const desiredConfig = setAcl(vtyConfig, findAcl(vtyConfig, 'WEB'), { in: [], out: ['Ethernet1/1'] });
    expect(aclArea.findRefusal(vtyConfig, desiredConfig)).toMatch('Eth1/1 cannot take');
  });

  it('refuses an entry for an ACL that another operator has deleted', () => {
    const desiredConfig = { ...vtyConfig, entries: { ...vtyConfig.entries, 'DELETED 10': PING_RULE } };
    expect(aclArea.findRefusal(vtyConfig, desiredConfig)).toMatch('differs on the switch');
  });

  it('refuses to send a remark that holds a command separator', () => {
    const config = buildNxosConfig('  30 remark old ; new');
    const desiredConfig = setEntries(config, 'WEB', { 5: 'remark old ; new', 10: WEB_RULE, 25: PING_RULE });
    expect(aclArea.findRefusal(config, desiredConfig)).toMatch('Entry 5 holds a character');
  });
});

describe('impact', () => {
  const config = buildNxosConfig(...BINDING_LINES);

  it.each([
    [{ 10: WEB_RULE }, [{ severity: 'warning', title: 'Unmatched traffic is denied' }]],
    [{ 5: 'deny tcp any any eq 23' }, [{ severity: 'danger', title: 'WEB permits nothing' }]],
    [
      { 5: 'deny ip any any', 10: WEB_RULE },
      [{ title: '1 entry can never match' }, { severity: 'danger', title: 'WEB permits nothing' }],
    ],
    [{ 5: 'permit ip any any', 10: WEB_RULE }, [{ title: '1 entry can never match' }]],
    [{}, [{ title: 'WEB will be in use without entries' }, { title: 'A temporary copy filters meanwhile' }]],
  ])('assesses a bound ACL with the entries %j', (entryTexts, expectedImpacts) => {
    expect(
      aclArea.assessImpact(config, setEntries(config, 'WEB', entryTexts), buildLiveState()),
    ).toMatchObject(expectedImpacts);
  });

  it.each([
    ['permit tcp any any eq 443', true],
    ['permit icmp any any echo-request', true],
    ['permit icmp any any', false],
    ['permit ipv6 any any', false],
  ])('knows whether a bound IPv6 ACL with "%s" blocks neighbour discovery', (rule, isBlocked) => {
    const ipv6Config = buildNxosConfig(
      'ipv6 access-list V6',
      'interface Vlan10',
      '  ipv6 traffic-filter V6 in',
    );
    const desiredConfig = { ...ipv6Config, entries: { ...ipv6Config.entries, 'V6 10': rule } };
    const impacts = aclArea.assessImpact(ipv6Config, desiredConfig, buildLiveState());
    expect(impacts.some(({ title }) => title === 'V6 may block neighbour discovery')).toBe(isBlocked);
  });

  it('leaves the scope empty for a new remark', () => {
    const desiredConfig = setEntries(config, 'WEB', { 5: 'remark Web', 10: WEB_RULE, 25: PING_RULE });
    expect(aclArea.describeChange(config, desiredConfig).scope.interfaceNames).toEqual([]);
  });

  it('puts an ACL of the HTTP server on the management path', () => {
    const httpConfig = buildIosxeConfig([{ sequence: '10', 'ace-rule': WEB_NODE }], {
      ip: { 'Cisco-IOS-XE-http:http': { 'access-class-group': { ipv4: { word: 'WEB' } } } },
    });
    const desiredConfig = setEntries(httpConfig, 'WEB', { 10: WEB_RULE, 20: PING_RULE });
    expect(aclArea.describeChange(httpConfig, desiredConfig).scope.affectsLogin).toBe(true);
  });

  it('needs a typed confirmation to bind the management interface', async () => {
    const plan = await prepareConfigChange(
      await createTestConnection('dc1-leaf-01'),
      aclArea,
      (currentConfig) =>
        setAcl(currentConfig, buildAcl('MGMT', { 10: PING_RULE }), { in: ['mgmt0'], out: [] }),
    );
    expect(plan).toMatchObject({ managementPath: { status: 'onPath' }, confirmationText: 'ACL MGMT' });
  });
});

it('records only the touched entry of an ACL', async () => {
  const { record } = await applyConfigChange(
    await createTestConnection('dc1-leaf-01'),
    aclArea,
    (config) => ({
      ...config,
      entries: { ...config.entries, 'OFFICE-IN 15': WEB_RULE },
    }),
  );
  expect(record.expectedEdits).toEqual([
    { areaId: 'acl', edits: [{ section: 'entries', key: 'OFFICE-IN 15', after: WEB_RULE }] },
  ]);
});

describe('status', () => {
  it('reads a 64-bit NX-OS hit count exactly', () => {
    const text =
      'IP access list WEB\n  statistics per-entry\n  5 remark [match=1]\n  10 permit ip any any [match=18446744073709551615]';
    expect(parseNxosHitCounts(text)).toEqual({ 10: 18446744073709551615n });
  });

  it.each([
    ['dc1-leaf-01', 'OFFICE-IN'],
    ['hq-floor2', 'PRINTER-IN'],
  ])('reads hit counts from %s', async (switchName, aclName) => {
    const { connection } = await createTestConnection(switchName);
    expect((await readHitCounts(connection.driver, aclName))[10]).toBeGreaterThan(0n);
  });

  it('reports a binding to an ACL that does not exist', () => {
    expect(listAclProblems(buildNxosConfig('interface Vlan10', '  ip access-group UNDEFINED out'))).toEqual([
      {
        severity: 'warning',
        title: 'Access list UNDEFINED does not exist',
        evidence: 'It is applied outbound on Vlan10.',
      },
    ]);
  });

  it('reports the temporary copy of an interrupted change', () => {
    expect(listAclProblems(buildNxosConfig('ip access-list TRUNKLINE-TEMP-1'))).toMatchObject([
      { title: 'An access list change was interrupted' },
    ]);
  });
});

it('refuses a repeated rule on IOS-XE', () => {
  const config = buildIosxeConfig([{ sequence: '10', 'ace-rule': WEB_NODE }]);
  expect(aclArea.findRefusal(config, setEntries(config, 'WEB', { 10: WEB_RULE, 20: WEB_RULE }))).toMatch(
    'Entry 20 repeats',
  );
});
