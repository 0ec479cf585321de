import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import {
  createNativePatch,
  planOnBothPlatforms,
  RELEASE_17_15,
} from '../../../../test/areas/plannerFixtures';
import { NATIVE_PATH } from '../../drivers/iosxe/paths';
import { parseConfigTree } from '../../drivers/nxos/configTree';
import { setObject } from '../objectChanges';
import { setServer } from '../shared/remoteServers';
import { loggingArea } from './area';
import { parseIosxeLoggingConfig } from './iosxe';
import { parseNxosLoggingConfig } from './nxos';
import { createLoggingServerFormSchema, createLoggingSettingsFormSchema } from './schema';

const parseNxos = (text, vrfNames = {}) => parseNxosLoggingConfig(parseConfigTree(text), vrfNames);

describe('NX-OS', () => {
  it('keeps the port, facility and hidden VRF of a server whose severity changes', () => {
    const config = parseNxos('logging server 192.0.2.40 port 1514 facility local3', {
      '192.0.2.40': 'management',
    });
    const desiredConfig = setServer(config, {
      ...config.servers['192.0.2.40 management'],
      severity: 'emergencies',
    });
    expect(loggingArea.nxos.planChange(config, desiredConfig)).toEqual([
      'no logging server 192.0.2.40',
      'logging server 192.0.2.40 0 port 1514 facility local3 use-vrf management',
    ]);
  });

  it('does not read the DNS refresh interval as a server', () => {
    expect(parseNxos('logging server dns-refresh-interval 0').servers).toEqual({});
  });

  it('resizes the log file under its present name', () => {
    const config = parseNxos('logging logfile audit 6 persistent threshold 80');
    expect(loggingArea.nxos.planChange(config, setObject(config, 'settings', 'bufferBytes', 8192))).toEqual([
      'logging logfile audit 6 size 8192 persistent threshold 80',
    ]);
  });

  it('leaves a disabled log file disabled', () => {
    const config = parseNxos('no logging logfile');
    expect(loggingArea.nxos.planChange(config, setObject(config, 'settings', 'historySize', 0))).toEqual([
      'logging history size 0',
    ]);
  });
});

describe('IOS-XE', () => {
  it.each([
    [12, { buffered: { 'size-value': 8192 } }],
    [15, { 'buffered-config': { 'common-config': { buffered: { 'size-value': 8192 } } } }],
  ])('writes the buffer node of release 17.%d', (minor, logging) => {
    const config = parseIosxeLoggingConfig(null);
    const desiredConfig = setObject(config, 'settings', 'bufferBytes', 8192);
    expect(loggingArea.iosxe.planChange(config, desiredConfig, { major: 17, minor })).toEqual([
      createNativePatch({ logging }),
    ]);
  });

  it('deletes an IPv6 server by both of its keys', () => {
    const config = parseIosxeLoggingConfig({
      host: { ipv6: { 'ipv6-host-vrf-list': [{ 'ipv6-host': '2001:DB8::1', vrf: 'OOB' }] } },
    });
    expect(loggingArea.iosxe.planChange(config, { ...config, servers: {} }, RELEASE_17_15)).toEqual([
      { method: 'DELETE', path: `${NATIVE_PATH}/logging/host/ipv6/ipv6-host-vrf-list=2001%3ADB8%3A%3A1,OOB` },
    ]);
  });

  describe('with its servers in a VRF', () => {
    const config = parseIosxeLoggingConfig({
      host: { 'ipv4-host-vrf-list': [{ 'ipv4-host': '192.0.2.40', vrf: 'OOB' }] },
      'source-interface-conf': {
        'interface-name-non-vrf': 'Loopback0',
        'source-interface-vrf': [{ vrf: 'OOB', 'interface-name': 'Vlan8' }],
      },
    });
    const planSource = (name) =>
      loggingArea.iosxe.planChange(
        config,
        setObject(config, 'settings', 'sourceInterface', name),
        RELEASE_17_15,
      );

    it('reads the source of that VRF', () => {
      expect(config.settings.sourceInterface).toBe('Vlan8');
    });

    it('writes the source of that VRF', () => {
      const sources = { 'source-interface-vrf': [{ vrf: 'OOB', 'interface-name': 'Vlan9' }] };
      expect(planSource('Vlan9')).toEqual([
        createNativePatch({ logging: { 'source-interface-conf': sources } }),
      ]);
    });

    it('deletes only the source of that VRF', () => {
      expect(planSource(null)).toEqual([
        { method: 'DELETE', path: `${NATIVE_PATH}/logging/source-interface-conf/source-interface-vrf=OOB` },
      ]);
    });
  });

  it('shows a server with another transport as text', () => {
    const config = parseIosxeLoggingConfig({
      host: { 'ipv4-host-transport-list': [{ 'ipv4-host': '192.0.2.40' }] },
    });
    expect(config.context.unmodelledLines).toEqual(['ipv4-host-transport-list 192.0.2.40']);
  });
});

describe('forms', () => {
  const config = parseNxos('');

  it('warns that a resize can empty the buffer', () => {
    expect(
      loggingArea.assessImpact(config, setObject(config, 'settings', 'bufferBytes', 8192)),
    ).toMatchObject([{ title: 'Stored messages may be lost' }]);
  });

  it('keeps a typed server as text', () => {
    expectTextStaysText({
      formSchema: createLoggingServerFormSchema(config),
      validValues: { host: 'logs.example.net', vrfName: 'default', severity: 'errors' },
      textFieldNames: ['host'],
      planOperations: (values) => planOnBothPlatforms(loggingArea, config, setServer(config, values)),
    });
  });

  it('keeps typed settings as text', () => {
    expectTextStaysText({
      formSchema: createLoggingSettingsFormSchema(config),
      validValues: { ...config.settings, bufferBytes: '8192', historySize: '20' },
      textFieldNames: ['bufferBytes', 'historySize'],
      planOperations: (settings) => planOnBothPlatforms(loggingArea, config, { ...config, settings }),
    });
  });
});
