import { buildInterface, buildOverview } from '../../../test/modelBuilders';
import { buildPolledOverview, buildTransceiver } from '../../../test/portBuilders';
import { appendOverview } from '../model/overviewHistory';
import { SwitchError } from '../model/switchError';
import { getCheckState, listFindings } from './CheckResult';
import { formatHeadline, formatReport } from './formatReport';
import { runChecks } from './runChecks';

const PRIVILEGE_ERROR = new SwitchError('privilege', 'refused');

function buildHistory(overrides = {}, interfaces = [buildInterface()]) {
  return appendOverview(undefined, buildOverview(interfaces, overrides));
}

function listChecks(overrides = {}) {
  return runChecks({
    platform: 'nxos',
    overview: buildHistory(),
    savedState: { data: 'saved' },
    reads: {},
    getAreaTitle: (areaId) => areaId,
    ...overrides,
  });
}

function findCheck(title, overrides) {
  return listChecks(overrides).find((check) => check.title === title);
}

describe('hardware checks', () => {
  function checkFans(...statuses) {
    const fans = statuses.map((status, index) => ({ name: `Fan${index + 1}`, status }));
    const environment = { data: { fans, powerSupplies: [], temperatureSensors: [] }, error: null };
    return findCheck('Fans', { overview: buildHistory({ environment }) });
  }

  it.each([
    { statuses: ['ok', 'absent'], expectedState: 'passed' },
    { statuses: ['ok', 'failed'], expectedState: 'critical' },
    { statuses: ['ok', 'unknown'], expectedState: 'skipped' },
    { statuses: [], expectedState: 'skipped' },
  ])('rates fans $statuses as $expectedState', ({ statuses, expectedState }) => {
    expect(getCheckState(checkFans(...statuses))).toBe(expectedState);
  });

  it.each([
    { title: 'CPU', cpuPercent: 84, memoryUsedBytes: 99, expectedState: 'passed' },
    { title: 'CPU', cpuPercent: 85, memoryUsedBytes: 1, expectedState: 'warning' },
    { title: 'CPU', cpuPercent: null, memoryUsedBytes: 1, expectedState: 'skipped' },
    { title: 'Memory', cpuPercent: 1, memoryUsedBytes: 90, expectedState: 'warning' },
  ])('rates $title as $expectedState', ({ title, expectedState, ...usage }) => {
    const resources = { data: { ...usage, memoryTotalBytes: 100 }, error: null };
    expect(getCheckState(findCheck(title, { overview: buildHistory({ resources }) }))).toBe(expectedState);
  });

  it('gives the reason for a reload within the last day', () => {
    const platformInfo = { data: { uptimeSeconds: 7200, lastReloadReason: 'Power failure' }, error: null };
    const { findings } = findCheck('Uptime', { overview: buildHistory({ platformInfo }) });
    expect(findings).toMatchObject([{ evidence: 'Up 2 h · Power failure', link: { type: 'logs' } }]);
  });

  it('lists an alarm that the switch raises', () => {
    const overview = buildHistory({
      deviceAlarms: [{ severity: 'critical', description: 'Stack ring broken' }],
    });
    expect(findCheck('Switch alarms', { platform: 'iosxe', overview }).findings).toMatchObject([
      { title: 'Stack ring broken' },
    ]);
  });

  it.each([
    ['saved', 'passed'],
    ['unsaved', 'notice'],
    ['unknown', 'skipped'],
    [undefined, 'pending'],
  ])('rates the saved state %s as %s', (data, expectedState) => {
    expect(getCheckState(findCheck('Saved configuration', { savedState: { data } }))).toBe(expectedState);
  });
});

describe('the rising errors check', () => {
  function checkErrors(...errorCounts) {
    const polls = errorCounts.map((count) => [
      buildInterface({ counters: { inErrors: count, crcErrors: count } }),
    ]);
    return findCheck('Rising errors', { overview: buildPolledOverview(...polls) });
  }

  it('cannot run on one sample', () => {
    expect(checkErrors(500n).skipReason).toMatch(/next reading/);
  });

  it('cannot run across a counter reset', () => {
    expect(getCheckState(checkErrors(500n, 0n))).toBe('skipped');
  });

  it('passes errors that are not increasing', () => {
    expect(getCheckState(checkErrors(500n, 500n))).toBe('passed');
  });

  it('links an increase to its port', () => {
    expect(checkErrors(500n, 507n).findings).toMatchObject([
      { evidence: '+7 CRC in the last 10 s', link: { interfaceName: 'Ethernet1/1' } },
    ]);
  });
});

describe('the duplex check', () => {
  it.each([
    ['up', 'warning'],
    ['down', 'passed'],
  ])('rates half duplex on a port that is %s as %s', (status, expectedState) => {
    const overview = buildHistory({}, [buildInterface({ status, duplex: 'half' })]);
    expect(getCheckState(findCheck('Half duplex', { overview }))).toBe(expectedState);
  });
});

describe('the optics check', () => {
  function checkTransceiver(transceiver, status = 'up') {
    const overview = buildHistory({}, [buildInterface({ status })]);
    return findCheck('Optics', { overview, reads: { transceivers: { data: [transceiver] } } });
  }

  it('reports the worst lane with the threshold that it crosses', () => {
    expect(checkTransceiver(buildTransceiver(-11, -15)).findings).toMatchObject([
      { severity: 'critical', evidence: 'Lane 2 · -15.0 dBm, below the limit of -14.0 dBm' },
    ]);
  });

  it('ignores a port without a link', () => {
    expect(checkTransceiver(buildTransceiver(-40), 'down').findings).toEqual([]);
  });

  it('names a transceiver without thresholds', () => {
    const receiveDbm = { value: -30, lowAlarm: null, lowWarning: null, highWarning: null, highAlarm: null };
    const transceiver = { ...buildTransceiver(), lanes: [{ receiveDbm, transmitDbm: null }] };
    expect(checkTransceiver(transceiver).skipReason).toMatch(/^No thresholds are reported for Eth1\/1\./);
  });
});

describe('the port-channel check', () => {
  function checkChannel({ isUp, memberStates, status = 'up' }) {
    const members = memberStates.map((state, index) => ({ interfaceName: `Ethernet1/${index + 1}`, state }));
    const channel = { id: 1, name: 'port-channel1', isUp, protocol: 'lacp', members };
    const overview = buildHistory({}, [buildInterface({ name: channel.name, kind: 'portChannel', status })]);
    return findCheck('Port-channels', { overview, reads: { portChannels: { data: [channel] } } });
  }

  it('names the member that degrades a channel', () => {
    expect(checkChannel({ isUp: true, memberStates: ['bundled', 'suspended'] }).findings).toMatchObject([
      { title: 'Po1 is degraded', evidence: 'LACP · 1 of 2 bundled · Eth1/2 suspended' },
    ]);
  });

  it.each([
    { condition: 'is down', isUp: false, memberStates: ['down'], expectedState: 'critical' },
    {
      condition: 'is shut down',
      isUp: false,
      memberStates: ['down'],
      status: 'disabled',
      expectedState: 'passed',
    },
    { condition: 'has no members', isUp: false, memberStates: [], expectedState: 'passed' },
    { condition: 'has no state', isUp: null, memberStates: ['unknown'], expectedState: 'skipped' },
    { condition: 'has no member states', isUp: true, memberStates: ['unknown'], expectedState: 'skipped' },
  ])('rates a channel that $condition as $expectedState', (scenario) => {
    expect(getCheckState(checkChannel(scenario))).toBe(scenario.expectedState);
  });
});

describe('the topology change check', () => {
  function checkInstances(topologyChangeCount, ...ages) {
    const instances = ages.map((secondsSinceTopologyChange, index) => ({
      vlanId: 10 + index,
      topologyChangeCount,
      secondsSinceTopologyChange,
    }));
    return findCheck('Topology changes', { reads: { spanningTree: { data: { instances } } } });
  }

  it('joins recently changed VLANs in one finding', () => {
    expect(checkInstances(3, 120, 9000, 45).findings).toMatchObject([
      { evidence: 'Last change 45 s ago · VLAN 10,12' },
    ]);
  });

  it('passes a new instance that has never changed', () => {
    expect(getCheckState(checkInstances(0, 45))).toBe('passed');
  });

  it('cannot run without the time of the last change', () => {
    expect(getCheckState(checkInstances(3, null))).toBe('skipped');
  });
});

describe('a run', () => {
  const problem = { severity: 'critical', title: 'The vPC peer is down', evidence: 'Domain 10' };
  const reads = { vpc: { data: [problem] }, acl: { error: PRIVILEGE_ERROR }, ntp: { data: [] } };

  it('omits an area that the platform lacks', () => {
    expect(findCheck('vpc', { platform: 'iosxe' })).toBeUndefined();
  });

  it('links an area’s problem to that area', () => {
    expect(findCheck('vpc', { reads }).findings).toEqual([
      { ...problem, link: { type: 'area', areaId: 'vpc' } },
    ]);
  });

  it('lists the worst finding first', () => {
    const overview = buildHistory({}, [buildInterface({ duplex: 'half' })]);
    const findings = listFindings(listChecks({ overview, reads, savedState: { data: 'unsaved' } }));
    expect(findings.map(({ severity }) => severity)).toEqual(['critical', 'warning', 'notice']);
  });

  it('does not claim that all checks passed when one could not run', () => {
    expect(formatHeadline([findCheck('ntp', { reads }), findCheck('acl', { reads })])).toBe(
      'Nothing found so far',
    );
  });

  it('is reported as text with every state', () => {
    const checks = ['vpc', 'acl', 'ntp', 'bfd'].map((title) => findCheck(title, { reads }));
    const report = formatReport({ switchName: 'leaf', platform: 'nxos', overview: buildHistory(), checks });
    expect(report.split('\n\n')).toEqual([
      expect.stringMatching(/^Diagnostics for leaf\nN9K · NX-OS 10\.3\(5\) · FDO1\n19\d\d-.* [+-]\d\d:\d\d$/),
      '1 finding\n- [Critical] The vPC peer is down: Domain 10',
      'Could not check\n- acl: Account lacks privilege',
      'Not checked yet\n- bfd',
      'Passed\n- ntp',
    ]);
  });
});
