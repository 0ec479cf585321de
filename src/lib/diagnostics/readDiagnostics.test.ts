import { createTestConnection, PLATFORM_SWITCHES } from '../../../test/createTestEnvironment';
import { listCheckedAreas, readDiagnostics } from './readDiagnostics';

describe.each(PLATFORM_SWITCHES)('readDiagnostics on $platform', ({ platform, switchName }) => {
  async function runReads(selectRequestFault = null) {
    const { connection, simulatedSwitch } = await createTestConnection(switchName);
    await connection.driver.getOverview();
    simulatedSwitch.requestLog.length = 0;
    simulatedSwitch.faults.selectRequestFault = selectRequestFault;
    const resultCounts = [];
    const reads = await readDiagnostics(connection.driver, (progress) =>
      resultCounts.push(Object.keys(progress).length),
    );
    const failedNames = Object.keys(reads).filter((name) => reads[name].error);
    const requests = simulatedSwitch.requestLog.map(({ path, body }) => `${path} ${body}`);
    return { reads, failedNames, requests, resultCounts };
  }

  it('reads the problems of every area that the platform has', async () => {
    const { reads } = await runReads();
    const expectedReads = listCheckedAreas(platform).map(({ id }) => [id, { data: expect.any(Array) }]);
    expect(reads).toMatchObject(Object.fromEntries(expectedReads));
  });

  it('sends no request twice', async () => {
    const { requests } = await runReads();
    expect(requests.filter((request, index) => requests.indexOf(request) !== index)).toEqual([]);
  });

  it('reports each result as it arrives', async () => {
    expect((await runReads()).resultCounts.slice(0, 3)).toEqual([1, 2, 3]);
  });

  it('confines a truncated reply to its own read', async () => {
    const { failedNames } = await runReads(({ path, body }) =>
      `${path} ${body}`.includes('transceiver') ? 'truncatedBody' : null,
    );
    expect(failedNames).toEqual(['transceivers']);
  });

  it('starts no further read after a timeout', async () => {
    const { reads, requests } = await runReads(() => 'timeout');
    expect(reads.ntp.error).toMatchObject({ kind: 'timeout' });
    expect(requests.filter((request) => request.includes('ntp'))).toEqual([]);
  });
});
