import { listReadyFields, markSavedRows, parseProfileCsv } from './parseProfileCsv';

const SAMPLE = 'Name,Host,Site,Platform\nleaf-01,192.0.2.11,Zürich,NX-OS\nfloor-2,198.51.100.2,HQ,IOS-XE\n';

const parseFields = (text) => listReadyFields(parseProfileCsv(text).rows);
const parseOutcomes = (text) => parseProfileCsv(text).rows.map(({ outcome }) => outcome);
const buildRows = (rowCount) =>
  `Host\n${Array.from({ length: rowCount }, (_, index) => `sw-${index}\n\n`).join('')}`;

describe('file layout', () => {
  it('fills the missing columns with defaults', () => {
    expect(parseFields(SAMPLE)[0]).toEqual({
      name: 'leaf-01',
      host: '192.0.2.11',
      port: 443,
      site: 'Zürich',
      platform: 'nxos',
      apiType: 'auto',
      trustMode: 'default',
      vrfNote: '',
      syncEnabled: true,
    });
  });

  it.each([
    ['semicolons', SAMPLE.replaceAll(',', ';')],
    ['tabs', SAMPLE.replaceAll(',', '\t')],
    ['a byte-order mark before a quoted heading', `\uFEFF${SAMPLE.replace('Name', '"Name"')}`],
    ['CRLF', SAMPLE.replaceAll('\n', '\r\n')],
    ['mixed line endings', SAMPLE.replace('\n', '\r\n')],
    ['empty rows', `\n${SAMPLE.replaceAll('\n', '\n,,,\n \n')}`],
    ['a title with commas above semicolons', `Switches, by host, 2026\n${SAMPLE.replaceAll(',', ';')}`],
    ['a title that is also a heading', `IP address\n${SAMPLE}`],
    ['header aliases', SAMPLE.replace(/.*/, 'HOSTNAME,mgmt_ip,Site name,OS')],
    ['quoted cells after a space', SAMPLE.replace(/,([^,\n]+)/g, ', "$1"')],
    ['a code fence', ['```csv', SAMPLE, '```'].join('\n')],
    ['full-width letters', SAMPLE.replace('NX-OS', 'ＮＸ－ＯＳ')],
    ['a repeated header', SAMPLE.replace('floor-2', 'Name,Host,Site,Platform\nfloor-2')],
  ])('gives the same switches with %s', (_, text) => {
    expect(parseFields(text)).toEqual(parseFields(SAMPLE));
  });

  it('numbers rows as a spreadsheet does', () => {
    expect(parseProfileCsv('Title\n\nHost\n\nleaf').rows[0].rowNumber).toBe(5);
  });

  it('accepts 5,000 rows, not counting empty ones', () => {
    expect(parseFields(buildRows(5000))).toHaveLength(5000);
  });

  it.each([
    ['5,001 rows', buildRows(5001), /more than 5,000 rows/],
    ['over 5 MB of two-byte characters', `Host,Notes\nleaf,${'é'.repeat(2_700_000)}`, /larger than 5 MB/],
    ['no header', 'leaf-01,192.0.2.11', /No column is headed Host/],
    ['only a header', 'Name,Host\n', /no switches/],
    ['empty text', ' \n', /no switches/],
    ['an unclosed quotation mark', 'Name,Host\n"a,192.0.2.1\nb,192.0.2.2', /Row 2 has an unmatched/],
    ['undecodable bytes', 'Host,Site\nleaf,Z\uFFFDrich', /CSV UTF-8/],
  ])('refuses %s', (_, text, expectedMessage) => {
    expect(parseProfileCsv(text)).toEqual({ errorMessage: expect.stringMatching(expectedMessage) });
  });
});

describe('addresses', () => {
  it.each([
    ['192.0.2.11/24', '192.0.2.11', 443],
    ['2001:DB8:0::11/64', '2001:db8::11', 443],
    ['https://Leaf.example.net:8443/ins', 'leaf.example.net', 8443],
  ])('reads %s', (cell, host, port) => {
    expect(parseFields(`Primary IP\n${cell}`)).toMatchObject([{ host, port }]);
  });

  it('reads a port written with a decimal point', () => {
    expect(parseFields('Host,Port\nleaf,8443.0')[0].port).toBe(8443);
  });

  it('reads Hostname as both name and address when no other column holds one', () => {
    expect(parseFields('Hostname\nleaf.example.net')).toMatchObject([
      { name: 'leaf.example.net', host: 'leaf.example.net' },
    ]);
  });

  it.each(['', 'N/A', '—', 'None'])('treats %j as no address', (cell) => {
    expect(parseOutcomes(`Name,IP\nleaf,${cell}`)).toEqual([{ status: 'noAddress' }]);
  });

  it('marks another spelling of an earlier address as a duplicate', () => {
    expect(parseOutcomes('Host\nleaf\nLEAF:443')[1]).toEqual({ status: 'duplicate', firstRowNumber: 2 });
  });

  it('keeps two switches that share a host on different ports', () => {
    expect(parseFields('Host,Port\nlab,8443\nlab,8444')).toHaveLength(2);
  });

  it('marks an address that is already saved', () => {
    const rows = markSavedRows(parseProfileCsv(SAMPLE).rows, [
      { name: 'core', host: '192.0.2.11', port: 443 },
    ]);
    expect(rows.map(({ outcome }) => outcome)).toMatchObject([
      { status: 'alreadySaved', savedName: 'core' },
      { status: 'ready' },
    ]);
  });
});

describe('a NetBox export', () => {
  const HEADER =
    'Name,Status,Site,Location,Manufacturer,Type,IP Address,Platform,IPv4 Address,IPv6 Address,OOB IP\n';

  it('prefers the IPv4 address of a dual-stack device', () => {
    const row = 'a,Active,DC1,Hall 2,Cisco,N9K,2001:db8::1/64,,192.0.2.1/24,2001:db8::1/64,203.0.113.1/24';
    expect(parseFields(HEADER + row)).toMatchObject([{ name: 'a', host: '192.0.2.1', site: 'DC1' }]);
  });

  it('uses the out-of-band address of a device without a primary one', () => {
    expect(parseFields(`${HEADER}a,Active,DC1,,Cisco,N9K,,,,,203.0.113.1/24`)[0].host).toBe('203.0.113.1');
  });

  it('skips another manufacturer’s device without a platform', () => {
    expect(parseOutcomes(`${HEADER}pdu,Active,DC1,,APC,AP7901,192.0.2.9/24,,,,`)).toEqual([
      { status: 'unsupported', product: 'APC' },
    ]);
  });

  it.each([
    ['Cisco NX-OS 10.3', 'nxos'],
    ['cisco-nx-os', 'nxos'],
    ['cisco.nxos.nxos', 'nxos'],
    ['Cisco IOS XE', 'iosxe'],
    ['cisco_xe', 'iosxe'],
    ['C9300-48P', 'iosxe'],
    ['cisco-ios', 'unknown'],
    ['Cisco IOS 17.9.4a', 'unknown'],
    ['cisco.ios.ios', 'unknown'],
  ])('reads the platform %s as %s', (cell, expectedPlatform) => {
    expect(parseFields(`Host,Platform\nleaf,${cell}`)[0].platform).toBe(expectedPlatform);
  });

  it.each(['Juniper Junos', 'arista_eos', 'Cisco IOS-XR', 'cisco-asa', 'FortiOS'])('skips %s', (product) => {
    expect(parseOutcomes(`Host,Platform\nleaf,${product}`)).toEqual([{ status: 'unsupported', product }]);
  });
});

describe('row errors', () => {
  it.each([
    ['name', `Host,Name\nleaf,${'n'.repeat(65)}`],
    ['host', 'Host\n192.0.2.300'],
    ['port', 'Host,Port\nleaf,70000'],
    ['apiType', 'Host,API\nleaf,constructor'],
    ['trustMode', 'Host,Trust\nleaf,insecure'],
    [null, 'Name,Host\nleaf,rack4,192.0.2.1'],
  ])('reports an error in column %s', (column, text) => {
    expect(parseOutcomes(text)).toMatchObject([{ status: 'invalid', errors: [{ column }] }]);
  });

  it('keeps the rows after an invalid one', () => {
    expect(parseFields('Host\nnot a host\nleaf')).toMatchObject([{ host: 'leaf' }]);
  });
});

describe('safety', () => {
  it('reports a password column without returning its cells', () => {
    const result = parseProfileCsv('Host,Enable Password\nleaf,cell-to-ignore');
    expect(result.hasSecretColumn).toBe(true);
    expect(JSON.stringify(result)).not.toContain('cell-to-ignore');
  });

  it('replaces lab mode with the default trust mode', () => {
    expect(parseOutcomes('Host,Trust mode\nleaf,Lab override')).toMatchObject([
      { fields: { trustMode: 'default' }, isLabModeIgnored: true },
    ]);
  });
});
