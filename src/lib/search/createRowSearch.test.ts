import { createRowSearch } from './createRowSearch';

const searchTexts = (texts, searchText) => createRowSearch(texts, (text) => [text])(searchText);

describe('createRowSearch', () => {
  it.each([
    '0000.5e00.53a7',
    '00:00:5E:00:53:A7',
    '00-00-5e-00-53-a7',
    '0000-5e00-53a7',
    '00005e-0053a7',
    '00005E0053A7',
    '00 00 5e 00 53 a7',
    '0:0:5e:0:53:a7',
    '53:a7',
    ':53:a',
    '0053a7',
    '5e:0:53:a7',
  ])('finds a MAC address by %s', (searchText) => {
    expect(searchTexts(['0000.5e00.53a7', '0000.5e00.a753'], searchText)).toEqual(['0000.5e00.53a7']);
  });

  it('finds a MAC address by a fragment that is also an interface name', () => {
    expect(searchTexts(['0000.5efa.1234', '0000.5e00.1234'], 'fa12')).toEqual(['0000.5efa.1234']);
  });

  it('finds a MAC address inside a sentence', () => {
    expect(searchTexts(['Host 0000.5e00.53a7 is flapping', 'Other'], '00:53:a7')).toHaveLength(1);
  });

  it('does not read part of an IPv4 address as part of a MAC address', () => {
    expect(searchTexts(['0000.5e00.1920', '192.0.2.1'], '192.0')).toEqual(['192.0.2.1']);
  });

  it.each(['gi1/0/1', 'Gi 1/0/1', 'g1/0/1', 'GIG1/0/1', ' GigabitEthernet  1/0/1 '])(
    'selects exactly one port by %j',
    (searchText) => {
      const names = ['GigabitEthernet1/0/1', 'GigabitEthernet1/0/10', 'TenGigabitEthernet1/0/1', 'Gi1/0/11'];
      expect(searchTexts(names, searchText)).toEqual(['GigabitEthernet1/0/1']);
    },
  );

  it('finds a short interface name in a sentence by the long name', () => {
    expect(searchTexts(['Eth1/10 and Eth1/1, down', 'Eth1/10 up'], 'Ethernet1/1')).toEqual([
      'Eth1/10 and Eth1/1, down',
    ]);
  });

  it.each(['gi2', 'gi2/', 'gi2/0', 'gi2/0/'])(
    'lists the ports of a module for the unfinished %s',
    (searchText) => {
      expect(searchTexts(['GigabitEthernet1/0/2', 'GigabitEthernet2/0/1'], searchText)).toEqual([
        'GigabitEthernet2/0/1',
      ]);
    },
  );

  it('finds a host name that starts like an interface name', () => {
    expect(searchTexts(['ap101', 'ap201'], 'ap1')).toEqual(['ap101']);
  });

  it.each([
    ['vlan10', 'Vlan10'],
    ['VL 10', 'Vlan10'],
    ['po1', 'port-channel1'],
    ['10.0.0.1', '10.0.0.1/24'],
    ['2001:DB8:0:0::1', '2001:db8::1'],
  ])('does not match %s inside a longer number', (searchText, expectedText) => {
    const longerTexts = ['Vlan100', 'port-channel10', '10.0.0.12', '110.0.0.1', '2001:db8::10'];
    expect(searchTexts([...longerTexts, expectedText], searchText)).toEqual([expectedText]);
  });

  it('asks isInVlan about a VLAN term', () => {
    const searchRows = createRowSearch(
      [10, 100],
      () => [],
      (row, vlanId) => row === vlanId,
    );
    expect(searchRows('VLAN0010')).toEqual([10]);
  });

  it('requires every term', () => {
    expect(searchTexts(['MGMT 192.0.2.1', 'MGMT 192.0.2.2', 'users 192.0.2.1'], 'mgmt 192.0.2.1')).toEqual([
      'MGMT 192.0.2.1',
    ]);
  });

  it('treats pattern characters as text', () => {
    expect(searchTexts(['sup-eth1(R)', 'other'], '(r')).toEqual(['sup-eth1(R)']);
  });

  it('indexes each row once', () => {
    const getSearchFields = jest.fn((row) => [row]);
    const searchRows = createRowSearch(['one', 'two'], getSearchFields);
    searchRows('o');
    searchRows('on');
    expect(getSearchFields).toHaveBeenCalledTimes(2);
  });
});
