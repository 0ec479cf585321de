import { applyConfigChange } from '../../../../test/applyConfigChange';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import { createNativePatch, planOnBothPlatforms } from '../../../../test/areas/plannerFixtures';
import { createTestConnection, PLATFORM_SWITCHES } from '../../../../test/createTestEnvironment';
import { parseConfigTree } from '../../drivers/nxos/configTree';
import { setServer } from '../shared/remoteServers';
import { ntpArea } from './area';
import { parseIosxeNtpConfig } from './iosxe';
import { parseNxosNtpConfig } from './nxos';
import { createNtpServerFormSchema } from './schema';

const parseNxos = (text) => parseNxosNtpConfig(parseConfigTree(text));
const server = { host: '192.0.2.40', vrfName: 'management', isPreferred: true };

describe('NX-OS', () => {
  it('removes the old line before it repeats a server with its other options', () => {
    const config = parseNxos('ntp server 192.0.2.40 use-vrf default key 2 minpoll 5');
    expect(ntpArea.nxos.planChange(config, setServer(config, server, '192.0.2.40 default'))).toEqual([
      'no ntp server 192.0.2.40 use-vrf default key 2 minpoll 5',
      'ntp server 192.0.2.40 prefer use-vrf management key 2 minpoll 5',
    ]);
  });

  it('refuses a server that would stay pending until it is distributed', () => {
    const config = parseNxos('ntp distribute');
    expect(ntpArea.findRefusal(config, setServer(config, server))).toContain('“ntp distribute”');
  });

  it('enables the feature when it is disabled', () => {
    const config = parseNxos('no feature ntp');
    expect(ntpArea.nxos.planChange(config, setServer(config, server))[0]).toBe('feature ntp');
  });

  it('names the source interface that it removes', () => {
    expect(ntpArea.nxos.planChange(parseNxos('ntp source-interface  mgmt0'), parseNxos(''))).toEqual([
      'no ntp source-interface mgmt0',
    ]);
  });

  it('masks authentication keys', () => {
    expect(JSON.stringify(parseNxos('ntp authentication-key 1 md5 Sealed1 7'))).not.toContain('Sealed1');
  });
});

describe('IOS-XE', () => {
  it('adds a server below its VRF', () => {
    const config = parseIosxeNtpConfig(null);
    expect(ntpArea.iosxe.planChange(config, setServer(config, server))).toEqual([
      createNativePatch({
        ntp: {
          'Cisco-IOS-XE-ntp:server': {
            vrf: [{ name: 'management', 'server-list': [{ 'ip-address': '192.0.2.40', prefer: [null] }] }],
          },
        },
      }),
    ]);
  });

  it('masks authentication keys', () => {
    const node = { 'Cisco-IOS-XE-ntp:authentication-key': [{ number: 1, 'cmac-aes-128': 'Sealed1' }] };
    expect(JSON.stringify(parseIosxeNtpConfig(node))).not.toContain('Sealed1');
  });
});

it('refuses a server that exists in another spelling', () => {
  const formSchema = createNtpServerFormSchema(parseNxos('ntp server 2001:DB8:0::1'));
  expect(formSchema.safeParse({ ...server, host: ' 2001:db8::1' }).error.issues[0].message).toBe(
    'This host is already configured.',
  );
});

it('keeps typed text as text', () => {
  const config = parseNxos('');
  expectTextStaysText({
    formSchema: createNtpServerFormSchema(config),
    validValues: server,
    textFieldNames: ['host'],
    planOperations: (values) => planOnBothPlatforms(ntpArea, config, setServer(config, values)),
  });
});

it('warns when the last server is removed', () => {
  expect(ntpArea.assessImpact(parseNxos('ntp server 192.0.2.40'), parseNxos(''))).toMatchObject([
    { title: 'No NTP server will remain' },
  ]);
});

describe.each(PLATFORM_SWITCHES)('problems on $platform', ({ switchName }) => {
  async function readProblemTitles(editConfig) {
    const testConnection = await createTestConnection(switchName);
    await applyConfigChange(testConnection, ntpArea, editConfig);
    return (await ntpArea.readProblems(testConnection.connection.driver)).map(({ title }) => title);
  }
  const silentServer = { ...server, vrfName: 'default' };

  it('reports a server that does not reply', async () => {
    expect(await readProblemTitles((config) => setServer(config, silentServer))).toEqual([
      'NTP server 192.0.2.40 does not reply',
    ]);
  });

  it('reports an unsynchronised clock when no server replies', async () => {
    expect(await readProblemTitles((config) => setServer({ ...config, servers: {} }, silentServer))).toEqual([
      'The clock is not synchronised',
    ]);
  });

  it('reports nothing when NTP is not in use', async () => {
    expect(await readProblemTitles((config) => ({ ...config, servers: {} }))).toEqual([]);
  });
});
