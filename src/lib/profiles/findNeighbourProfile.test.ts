import { findNeighbourProfile } from './findNeighbourProfile';

const leaf = { name: 'leaf-01', host: '192.0.2.11' };
const core = { name: 'Core, rack 4', host: 'core.dc1.example.net' };

function findProfile(deviceName, managementAddress, profiles = [leaf, core]) {
  return findNeighbourProfile({ deviceName, managementAddress }, profiles);
}

describe('findNeighbourProfile', () => {
  it('prefers the management address to the name', () => {
    expect(findProfile('core', '192.0.2.11')).toBe(leaf);
  });

  it('compares IPv6 addresses in any spelling', () => {
    const profile = { name: 'spine', host: '2001:db8::1' };
    expect(findProfile('other', '2001:DB8:0:0:0:0:0:1', [profile])).toBe(profile);
  });

  it('matches the profile name when the neighbour advertises another address and a domain', () => {
    expect(findProfile('LEAF-01.example.net', '198.51.100.1')).toBe(leaf);
  });

  it('matches the first label of the host name', () => {
    expect(findProfile('core', null)).toBe(core);
  });

  it('does not match the same label in another domain', () => {
    expect(findProfile('core.dc2.example.net', null)).toBeUndefined();
  });

  it('uses the name to choose between profiles with one address', () => {
    expect(findProfile('leaf-01', leaf.host, [{ ...leaf, name: 'lab' }, leaf])).toBe(leaf);
  });

  it('returns undefined when two profiles have the name', () => {
    expect(findProfile('leaf-01', null, [leaf, { ...leaf, host: '192.0.2.99' }])).toBeUndefined();
  });

  it('does not match a factory default name', () => {
    expect(findProfile('Switch', null, [{ ...leaf, name: 'switch' }])).toBeUndefined();
  });
});
