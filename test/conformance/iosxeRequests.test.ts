import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createDataResponse, createScriptedIosxeDriver, respondByPath } from '../fakes/scriptedRestconf';
import { validateYang } from './validateYang';

const READ_ONLY_RELEASE = '16.12.1';
const WRITABLE_RELEASES = ['17.12.1', '17.15.1', '17.18.1'];

async function callEveryRead(driver) {
  await driver.getOverview();
  await driver.getSavedState();
  await driver.getInterfaces();
  await driver.getSwitchports();
  await driver.getIpInterfaces();
  await driver.getTransceivers();
  await driver.getPoePorts();
  await driver.getPortChannels();
  await driver.getVlans();
  await driver.getMacEntries();
  await driver.getMacEntries({ vlanId: 10 });
  await driver.getArpEntries('ipv4');
  await driver.getArpEntries('ipv6');
  await driver.getVrfs();
  await driver.getRoutes('default', 'ipv4');
  await driver.getRoutes('Mgmt-vrf', 'ipv6');
  await driver.getSpanningTree();
  await driver.getNeighbours('cdp');
  await driver.getNeighbours('lldp');
  await driver.getProcesses();
  await driver.getInventory();
  await driver.getLogs();
  await driver.getRunningConfig();
  await driver.getBootInfo();
  await driver.verifyLogin();
}

async function callEveryFileMethodAndAction(driver) {
  await driver.getCheckpoints();
  await driver.createCheckpoint('new', ['old']);
  await driver.deleteCheckpoint('old');
  await driver.runAction({ type: 'rollback', checkpointName: 'new' });
  await driver.runAction({ type: 'saveConfig' });
  await driver.runAction({ type: 'deleteFile', fileName: 'cat9k_iosxe.17.09.05.SPA.bin' });
  await driver.runAction({ type: 'clearCounters', interfaceName: 'GigabitEthernet1/0/1' });
}

/** Most replies are empty, so that the driver also sends its fallback requests. */
async function recordRequests(release) {
  const respond = respondByPath({
    'snmp-server': createDataResponse('snmp-server', {}),
    'partition-content=new.cfg': createDataResponse('partition-content', [{ 'full-path': 'new.cfg' }]),
  });
  const { driver, requests } = createScriptedIosxeDriver(
    (request) => (request.path.endsWith(':native') ? createDataResponse('native', {}) : respond(request)),
    { release },
  );
  await callEveryRead(driver);
  if (release !== READ_ONLY_RELEASE) await callEveryFileMethodAndAction(driver);
  return requests.map((request) => ({
    method: request.method,
    path: request.path,
    body: request.body && JSON.parse(request.body),
  }));
}

function getValidationMode(request) {
  if (request.method === 'POST') return 'rpc';
  return request.path.includes(':native') ? 'config' : 'state';
}

/** `x/y=1?fields=a;b(c)` gives `x/y/a`, `x/y/b` and `x/y/b/c`, each as an array of node names. */
function listFieldPaths(requestPath) {
  const [resourcePath, fields = ''] = requestPath.replace('/restconf/data/', '').split('?fields=');
  const parentNames = resourcePath.replace(/=[^/]*/g, '').split('/');
  const fieldPaths = [];
  for (const [token] of fields.matchAll(/[()]|[^;()]+/g)) {
    if (token === '(') parentNames.push(fieldPaths.at(-1).at(-1));
    else if (token === ')') parentNames.pop();
    else fieldPaths.push([...parentNames, token]);
  }
  return fieldPaths;
}

describe.each([READ_ONLY_RELEASE, ...WRITABLE_RELEASES])('IOS-XE %s', (release) => {
  const modes = release === READ_ONLY_RELEASE ? ['state', 'config'] : ['state', 'config', 'rpc'];

  it.each(modes)('accepts every %s request of the driver', async (mode) => {
    const documents = (await recordRequests(release)).filter(
      (request) => getValidationMode(request) === mode,
    );
    expect(validateYang({ mode, release, documents })).toEqual([]);
  });

  // validate-yang ignores query strings.
  it('has every node that a fields parameter names', async () => {
    const indexPath = path.join(
      process.env.CONFORMANCE_DATA_DIRECTORY,
      'iosxe/yang',
      release,
      'schema-index.json',
    );
    const schemaNodes = JSON.parse(readFileSync(indexPath, 'utf8'));
    const findNode = (nodeNames) =>
      nodeNames.reduce((node, name) => schemaNodes[node?.c?.[name]], schemaNodes[0]);
    const fieldPaths = (await recordRequests(release)).flatMap((request) => listFieldPaths(request.path));

    expect(fieldPaths.length).toBeGreaterThan(50);
    expect(fieldPaths.filter((nodeNames) => !findNode(nodeNames))).toEqual([]);
  });
});

it('reports a path that the release lacks', () => {
  const documents = [
    { method: 'GET', path: '/restconf/data/Cisco-IOS-XE-switchport-oper:switchport-oper-data' },
  ];
  expect(validateYang({ mode: 'state', release: '17.12.1', documents }).join('\n')).toContain(
    'not in the schema',
  );
});
