import { applyConfigChange } from '../../../../test/applyConfigChange';
import { describeAreaLifecycle } from '../../../../test/areas/describeAreaLifecycle';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import { createSlaOperation, ipSlaScenarios } from '../../../../test/areas/ipSlaScenarios';
import { createTestConnection, PLATFORM_SWITCHES } from '../../../../test/createTestEnvironment';
import { NATIVE_PATH } from '../../drivers/iosxe/paths';
import { parseConfigTree } from '../../drivers/nxos/configTree';
import { setObject } from '../objectChanges';
import { ipSlaArea } from './area';
import { createIpSlaFormSchema } from './formSchema';
import { parseNxosIpSlaConfig } from './nxosReading';

const { nxos, iosxe } = ipSlaArea;
const parseConfig = (...lines) => parseNxosIpSlaConfig(parseConfigTree(lines.join('\n')));
const parseEchoConfig = (frequency, ...lines) =>
  parseConfig(
    'feature sla sender',
    'ip sla 5',
    '  icmp-echo 192.0.2.1',
    `    frequency ${frequency}`,
    ...lines,
  );
const formSchema = createIpSlaFormSchema(parseConfig('ip sla 9', '  udp-echo 192.0.2.1 7'), undefined);
const formValues = {
  id: '5',
  type: 'tcp-connect',
  target: '192.0.2.1',
  port: '443',
  sourceAddress: '',
  usesResponder: false,
  vrfName: 'default',
  frequencySeconds: '3',
  timeoutMs: '',
  thresholdMs: '',
  scheduleType: 'forever',
  lifeSeconds: '',
};
const planCreation = (planner, { id, operation }) =>
  planner.planChange(parseConfig(), setObject(parseConfig(), 'operations', id, operation));

ipSlaScenarios.forEach(describeAreaLifecycle);

it('lowers the threshold and timeout before the frequency on NX-OS', () => {
  expect(planCreation(nxos, formSchema.parse(formValues))).toEqual([
    'feature sla sender',
    'ip sla 5',
    '  tcp-connect 192.0.2.1 443 control disable',
    '    threshold 3000',
    '    timeout 3000',
    '    frequency 3',
    'ip sla schedule 5 life forever start-time now',
  ]);
});

it('creates an IOS-XE operation before its schedule', () => {
  const path = `${NATIVE_PATH}/ip/Cisco-IOS-XE-sla:sla`;
  expect(planCreation(iosxe, { id: '5', operation: createSlaOperation() })).toEqual([
    {
      method: 'PUT',
      path: `${path}/entry=5`,
      body: { 'Cisco-IOS-XE-sla:entry': [{ number: 5, 'icmp-echo': { destination: '198.51.100.1' } }] },
    },
    {
      method: 'PUT',
      path: `${path}/schedule=5`,
      body: {
        'Cisco-IOS-XE-sla:schedule': [
          { 'entry-number': 5, life: 'forever', 'start-time': { 'now-config': [null] } },
        ],
      },
    },
  ]);
});

it('restores a custom schedule after an edit', () => {
  const scheduleLine = 'ip sla schedule 5 start-time 02:30:00 recurring';
  expect(nxos.planChange(parseEchoConfig(30, scheduleLine), parseEchoConfig(20, scheduleLine))).toEqual([
    'no ip sla schedule 5',
    'ip sla 5',
    '  frequency 20',
    scheduleLine,
  ]);
});

describe('an edit of a tracked operation', () => {
  const lines = [
    'ip sla schedule 5 life forever start-time now',
    'track 3 ip sla 5 reachability',
    'ip route 0.0.0.0/0 192.0.2.1 track 3',
  ];
  const configs = [parseEchoConfig(30, ...lines), parseEchoConfig(20, ...lines)];

  it('is dangerous', () => {
    expect(ipSlaArea.assessImpact(...configs)).toMatchObject([
      { severity: 'danger', detail: expect.stringContaining('withdraws 0.0.0.0/0') },
    ]);
  });

  it('has the tracked route in its scope', () => {
    expect(ipSlaArea.describeChange(...configs).scope).toEqual({
      routes: [{ vrfName: 'default', prefix: '0.0.0.0/0' }],
    });
  });
});

it.each([
  [{ id: '9' }, 'id'],
  [{ port: '' }, 'port'],
  [{ sourceAddress: '2001:db8::1' }, 'sourceAddress'],
  [{ timeoutMs: '4000' }, 'timeoutMs'],
  [{ timeoutMs: '1000', thresholdMs: '2000' }, 'thresholdMs'],
])('refuses the form values %j', (values, fieldName) => {
  expect(formSchema.safeParse({ ...formValues, ...values }).error.issues).toMatchObject([
    { path: [fieldName] },
  ]);
});

it('keeps typed text as text', () => {
  const textValues = {
    id: '5',
    target: '192.0.2.1',
    port: '443',
    sourceAddress: '192.0.2.2',
    frequencySeconds: '30',
    timeoutMs: '900',
    thresholdMs: '80',
    lifeSeconds: '60',
  };
  expectTextStaysText({
    formSchema,
    validValues: { ...formValues, ...textValues, scheduleType: 'limited' },
    textFieldNames: Object.keys(textValues),
    planOperations: (values) => [nxos, iosxe].flatMap((planner) => planCreation(planner, values)),
  });
});

it.each(PLATFORM_SWITCHES)('reports a probe that times out on $platform', async ({ switchName }) => {
  const testConnection = await createTestConnection(switchName);
  await applyConfigChange(testConnection, ipSlaArea, (config) =>
    setObject(config, 'operations', '5', createSlaOperation({ target: '10.9.9.9' })),
  );
  expect(await ipSlaArea.readProblems(testConnection.connection.driver)).toMatchObject([
    { title: 'IP SLA 5 is failing', evidence: 'Latest result: Timeout.' },
  ]);
});
