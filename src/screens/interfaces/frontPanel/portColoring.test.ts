import { buildInterface } from '../../../../test/modelBuilders';
import { buildAccessPort, buildPolledOverview, buildTrunkPort } from '../../../../test/portBuilders';
import { computePortColoring } from './portColoring';

function colorPorts(mode, portFields, sources = {}) {
  const interfaces = portFields.map((fields, index) =>
    buildInterface({ name: `Ethernet1/${index + 1}`, ...fields }),
  );
  return computePortColoring(mode, { overview: buildPolledOverview(interfaces), ...sources });
}

const formatLegend = ({ legend }) => legend.map(({ label, portCount }) => `${label}: ${portCount}`);

describe('computePortColoring', () => {
  it('counts physical ports only', () => {
    expect(formatLegend(colorPorts('status', [{}, { kind: 'svi' }, { status: 'down' }]))).toEqual([
      'Up: 1',
      'Down: 1',
    ]);
  });

  it('does not colour a down port by its configured speed', () => {
    const coloring = colorPorts('speed', [{ speedMbps: 25_000 }, { speedMbps: 1000 }, { status: 'down' }]);
    expect(formatLegend(coloring)).toEqual(['1G: 1', '25G: 1', 'Down: 1']);
  });

  it('separates access, trunk and routed ports', () => {
    const switchports = [buildTrunkPort('Ethernet1/1', '10'), buildAccessPort('Ethernet1/2', 10)];
    expect(formatLegend(colorPorts('vlan', [{}, {}, {}], { switchports }))).toEqual([
      'VLAN 10: 1',
      'Trunk: 1',
      'Routed: 1',
    ]);
  });

  it('does not call a port routed before its mode has been read', () => {
    expect(formatLegend(colorPorts('vlan', [{}]))).toEqual(['Unknown: 1']);
  });

  it('groups the VLANs that exceed the palette', () => {
    const switchports = Array.from({ length: 11 }, (_, index) =>
      buildAccessPort(`Ethernet1/${index + 1}`, index + 1),
    );
    expect(formatLegend(colorPorts('vlan', Array(11).fill({}), { switchports })).at(-1)).toBe(
      'Other VLANs: 3',
    );
  });

  it('prints the power that a port supplies', () => {
    const poePorts = [{ interfaceName: 'Ethernet1/1', status: 'on', watts: 15.4 }];
    expect(colorPorts('poe', [{}], { poePorts }).ports).toMatchObject([{ label: 'Powered', glyph: '15W' }]);
  });

  it('takes utilisation from the busier direction', () => {
    const { ports } = colorPorts('utilisation', [{ inBitsPerSecond: 3e9, outBitsPerSecond: 6e9 }]);
    expect(ports).toMatchObject([{ label: '50–79%', glyph: '60%' }]);
  });
});
