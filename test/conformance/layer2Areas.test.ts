import { iosxeBootPlanner } from '../../src/lib/config/boot/iosxe';
import { nxosBootPlanner } from '../../src/lib/config/boot/nxos';
import { nxosSnoopingPlanner } from '../../src/lib/config/dhcpsnoop/nxos';
import { nxosPrivateVlanPlanner } from '../../src/lib/config/pvlan/nxos';
import { nxosSpanPlanner } from '../../src/lib/config/span/nxos';
import { nxosStpPlanner } from '../../src/lib/config/stp/nxos';
import {
  bootScenarios,
  privateVlanScenario,
  snoopingScenarios,
  stpScenarios,
} from '../areas/layer2Scenarios';
import { spanScenarios } from '../areas/spanScenarios';
import { createFixedNxosReader } from '../fakes/fixedConfigReaders';
import { describeAreaYang } from './describeAreaYang';
import { parseCapture, readCapture } from './nxosCaptures';
import { validateYang } from './validateYang';

describeAreaYang([
  ...stpScenarios,
  ...spanScenarios,
  privateVlanScenario,
  ...snoopingScenarios,
  ...bootScenarios,
]);

it.each(['17.12.1', '17.15.1', '17.18.1'])(
  'sends valid boot requests to a chassis on IOS-XE %s',
  (release) => {
    const buildConfig = (systemImage) => ({
      variables: { images: { systemImage } },
      context: { command: 'boot system', fileSystem: 'bootflash:', fallbackUrls: ['bootflash:fallback.bin'] },
    });
    const documents = ['packages.conf', null].flatMap((systemImage) =>
      iosxeBootPlanner.planChange(buildConfig('old.bin'), buildConfig(systemImage)),
    );
    expect(documents).toMatchObject([{ method: 'PUT' }, { method: 'DELETE' }]);
    expect(validateYang({ mode: 'config', release, documents })).toEqual([]);
  },
  300_000,
);

describe('the captured configuration', () => {
  const createReader = () => createFixedNxosReader(readCapture('show_running-config/suzieq-evpn_leaf.txt'));

  it.each([
    ['STP', nxosStpPlanner, 'priorities', {}],
    ['SPAN', nxosSpanPlanner, 'sessions', {}],
    ['private VLAN', nxosPrivateVlanPlanner, 'vlans', {}],
    [
      'DHCP snooping',
      nxosSnoopingPlanner,
      'settings',
      { global: { isEnabled: false, vlanIds: [], insertsOption82: false } },
    ],
  ])('has default %s settings', async (_areaName, planner, section, expectedObjects) => {
    expect((await planner.readConfig(createReader()))[section]).toEqual(expectedObjects);
  });

  it('offers the peer link, whose other STP lines are neither a cost nor a guard', async () => {
    expect((await nxosStpPlanner.readConfig(createReader())).ports['port-channel1']).toEqual({
      cost: null,
      guard: null,
    });
  });
});

it('reads the captured SPAN sessions as shut down', () => {
  expect(parseCapture('show_monitor_session_all/nxray-9.3.16.json')).toEqual(
    [30, 31].map((sessionId) => ({ sessionId, state: 'disabled', reason: 'Session admin shut' })),
  );
});

it.each([
  ['genie-text.txt', 'boot system', 'slot0:/n7000-s2-dk10.34.3.0.CV.0.658.gbin'],
  ['pynxos-single_image.txt', 'boot nxos', 'nxos.7.0.3.I2.1.bin'],
])('chooses the boot command for %s', async (fileName, command, systemImage) => {
  const config = await nxosBootPlanner.readConfig(
    createFixedNxosReader(readCapture(`show_boot/${fileName}`)),
  );
  expect(config).toMatchObject({ variables: { images: { systemImage } }, context: { command } });
});
