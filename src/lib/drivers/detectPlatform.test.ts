import { createResponse, createScriptedSwitch, createShowResponse } from '../../../test/fakes/scriptedNxapi';
import { SwitchError } from '../model/switchError';
import { detectPlatform } from './detectPlatform';

const REPLIES = {
  envelope: createShowResponse([{ body: { hostname: 'leaf' } }]),
  roleRefusal: createShowResponse([{ code: '401', msg: 'Permission denied' }], 401),
  hostMeta: createResponse(200, "<XRD><Link rel='restconf' href='/restconf'/></XRD>"),
  webPage: createResponse(200, '<html></html>'),
  401: createResponse(401, '<html></html>'),
  403: createResponse(403, '<html></html>'),
  404: createResponse(404, ''),
  405: createResponse(405, '<html></html>'),
};

it.each([
  [['envelope'], 'nxos'],
  [['roleRefusal'], 'nxos'],
  [[404, 'hostMeta'], 'iosxe'],
  [[403, 'hostMeta'], 'iosxe'],
  [[405, 'hostMeta'], 'iosxe'],
  [['webPage', 'hostMeta'], 'iosxe'],
  [['connectionRefused', 'hostMeta'], 'iosxe'],
  [[404, 404], 'apiUnavailable'],
  [['connectionRefused', 'connectionRefused'], 'connectionRefused'],
  [[401], 'unauthorized'],
  [[404, 401], 'unauthorized'],
  [['timeout'], 'timeout'],
  [['pinMismatch'], 'pinMismatch'],
])('ends after the replies %j with %s', async (replyNames, expectedOutcome) => {
  const { options, requests } = createScriptedSwitch((_request, index) => {
    const replyName = replyNames[index];
    if (!REPLIES[replyName]) throw new SwitchError(replyName, 'No reply');
    return REPLIES[replyName];
  });
  expect(await detectPlatform(options).catch(({ kind }) => kind)).toBe(expectedOutcome);
  expect(requests).toHaveLength(replyNames.length);
});
