import { createShowRequest, isNxapiReadRequest } from './nxapiRequests';

function classifyPayload(payload) {
  return isNxapiReadRequest({ method: 'POST', path: '/ins', body: JSON.stringify(payload) })
    ? 'read'
    : 'write';
}

it.each([
  ['cli_show', 'show version ;show interface', 'read'],
  ['cli_show_ascii', 'dir bootflash:', 'read'],
  ['cli_conf', 'show version', 'write'],
  ['cli_show_ascii', 'show version ;reload', 'write'],
  ['cli_show_ascii', 'show version\nreload', 'write'],
  ['cli_show_ascii', 'show file x | vsh', 'write'],
  ['cli_show_ascii', 'show version > bootflash:nxos.bin', 'write'],
  ['cli_show_ascii', 'showtech', 'write'],
])('classifies %s %j as a %s', (type, input, expectedKind) => {
  expect(classifyPayload({ ins_api: { type, input } })).toBe(expectedKind);
});

it('classifies JSON-RPC with any other command than show as a write', () => {
  expect(classifyPayload([{ params: { cmd: 'show vlan' } }, { params: { cmd: 'no vlan 10' } }])).toBe(
    'write',
  );
});

it('classifies an unreadable body as a write', () => {
  expect(isNxapiReadRequest({ method: 'POST', path: '/ins', body: '<ins_api/>' })).toBe(false);
});

it('serialises type before input', () => {
  expect(createShowRequest(['show version', 'show vlan'], 'cli_show').body).toMatch(
    /"type":"cli_show".*"input":"show version ;show vlan"/,
  );
});
