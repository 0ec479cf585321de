import { createSimulatedNetwork } from '../../dev/simulator/createSimulatedNetwork';
import { adminCredential } from '../../dev/testCredentials';
import { formatBasicAuthorization } from '../../src/lib/transport/credential';

/** The first simulated leaf with a stopped clock, and raw NX-API calls that bypass the app's driver. */
export function createNxosFixture(credential = adminCredential) {
  const clock = { time: Date.UTC(2027, 0, 15) };
  const { device, faults } = createSimulatedNetwork({ getCurrentTime: () => clock.time }).getSwitch(
    'dc1-leaf-01',
  );

  function postRequest(body: object, headers: Record<string, string>) {
    const authorization = formatBasicAuthorization(credential);
    return device.handleRequest({
      method: 'POST',
      path: '/ins',
      headers: { authorization, ...headers },
      body: JSON.stringify(body),
    });
  }

  function sendInsApi(type: string, input: string, headers: Record<string, string> = {}) {
    const message = { version: '1.0', type, chunk: '0', sid: '1', input, output_format: 'json' };
    return postRequest({ ins_api: message }, { 'content-type': 'application/json', ...headers });
  }

  function sendJsonRpc(...commands: string[]) {
    const calls = commands.map((cmd, index) => ({
      jsonrpc: '2.0',
      method: 'cli',
      params: { cmd, version: 1 },
      id: index + 1,
    }));
    return postRequest(calls, { 'content-type': 'application/json-rpc' });
  }

  function readOutput(input: string, type = 'cli_show') {
    return JSON.parse(sendInsApi(type, input).body).ins_api.outputs.output;
  }

  /** Descends through the nested tables that `tableNames` names. */
  function readRows(command: string, ...tableNames: string[]) {
    return tableNames.reduce(
      (rows, name) => rows.flatMap((row) => row[`TABLE_${name}`]?.[`ROW_${name}`] ?? []),
      [readOutput(command).body],
    );
  }

  function readText(command: string): string {
    return readOutput(command, 'cli_show_ascii').body;
  }

  return { device, faults, clock, sendInsApi, sendJsonRpc, readOutput, readRows, readText };
}
