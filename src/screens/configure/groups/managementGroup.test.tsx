import { QueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { snmpCommunity } from '../../../../dev/testCredentials';
import { PLATFORM_SWITCHES } from '../../../../test/createTestEnvironment';
import { renderSwitch } from '../../../../test/renderApp';
import { fillField, openTab, pressButton, pressControl } from '../../../../test/userActions';

/** Every typed secret contains it, in any encoding. */
const SECRET_MARKER = 'Zq7Marker';

const SECRET_FORMS = [
  {
    name: 'local user',
    areaTitle: /^Users and AAA/,
    addLabel: 'Add user',
    fields: { Username: 'oncall' },
    secretLabels: ['Password'],
  },
  {
    name: 'AAA server',
    areaTitle: /^Users and AAA/,
    addLabel: 'Add server',
    fields: { 'Address or host name': '192.0.2.40' },
    iosxeFields: { Name: 'ISE-1' },
    secretLabels: ['Shared key'],
  },
  { name: 'community', areaTitle: /^SNMP/, addLabel: 'Add community', secretLabels: ['Community string'] },
  {
    name: 'SNMP user',
    areaTitle: /^SNMP/,
    addLabel: 'Add user',
    fields: { Username: 'poller' },
    secretLabels: ['Authentication password', 'Encryption password'],
  },
  {
    name: 'trap host',
    areaTitle: /^SNMP/,
    addLabel: 'Add trap host',
    fields: { 'Address or host name': '192.0.2.40' },
    secretLabels: ['Community string'],
  },
];

async function openArea(switchName, areaTitle) {
  const mountSpy = jest.spyOn(QueryClient.prototype, 'mount');
  const testSwitch = await renderSwitch(switchName);
  const queryClient = mountSpy.mock.contexts.at(-1);
  mountSpy.mockRestore();
  await openTab('Configure');
  await pressButton(areaTitle);
  return { ...testSwitch, queryClient };
}

/** Everything that the app shows, routes, caches, stores or shares, apart from the text inside input fields. */
function collectAppText({ services, queryClient }) {
  return JSON.stringify(
    [
      screen.UNSAFE_root.findAll(({ type }) => type === 'Text').map(({ children }) =>
        children.filter((child) => typeof child === 'string'),
      ),
      screen.UNSAFE_root.findAll(({ props }) => props.route).map(({ props }) => props.route.params),
      queryClient
        .getQueryCache()
        .getAll()
        .map(({ queryKey, state }) => [queryKey, state]),
      queryClient
        .getMutationCache()
        .getAll()
        .map(({ state }) => state),
      services.keyValueStorage.getAllText(),
      services.shareService.sharedTexts,
    ],
    (_key, value) => (typeof value === 'bigint' ? String(value) : value),
  );
}

/** Refuses the next configuration request with `message`, in which no keyword marks a secret. */
function refuseNextChange({ device }, platform, message) {
  const handleRequest = device.handleRequest;
  device.handleRequest = (request) => {
    if (device.classifyRequest(request) !== 'config') return handleRequest(request);
    device.handleRequest = handleRequest;
    const body =
      platform === 'nxos'
        ? {
            jsonrpc: '2.0',
            id: 1,
            error: { code: -32602, message: 'Invalid params', data: { msg: message } },
          }
        : { 'ietf-restconf:errors': { error: [{ 'error-tag': 'invalid-value', 'error-message': message }] } };
    return { status: platform === 'nxos' ? 500 : 400, headers: {}, body: JSON.stringify(body) };
  };
}

async function openPreview() {
  await pressButton('Preview change');
  await screen.findByText('Sent to the switch');
}

async function applyPreview() {
  const label = screen.queryByLabelText(/^To confirm, type /)?.props['aria-label'];
  if (label) await fillField(label, label.replace('To confirm, type ', ''));
  await pressButton('Apply');
}

describe.each(PLATFORM_SWITCHES)('on $platform', ({ platform, switchName }) => {
  it.each(SECRET_FORMS)('sends the secret in the $name form to the switch and nowhere else', async (form) => {
    const app = await openArea(switchName, form.areaTitle);
    const secrets = form.secretLabels.map((_label, index) => `${SECRET_MARKER}/${index}`);
    await pressButton(form.addLabel);
    for (const [label, text] of Object.entries({ ...form.fields, ...form[`${platform}Fields`] }))
      await fillField(label, text);
    for (const [index, label] of form.secretLabels.entries()) await fillField(label, secrets[index]);

    await openPreview();
    expect(collectAppText(app)).not.toContain(SECRET_MARKER);

    refuseNextChange(
      app.simulatedSwitch,
      platform,
      `Echoed ${secrets} and ${secrets.map(encodeURIComponent)}`,
    );
    await applyPreview();
    await pressButton('Share');
    expect(app.services.shareService.sharedTexts[0]).toContain('Echoed ********');
    expect(collectAppText(app)).not.toContain(SECRET_MARKER);

    await pressButton('Done');
    await openPreview();
    await applyPreview();
    await screen.findByText('Applied and verified');
    await pressButton('Done');
    const requestText = app.simulatedSwitch.requestLog.map(({ body }) => body).join();
    for (const secret of secrets) expect(requestText).toContain(secret);
    expect(collectAppText(app)).not.toContain(SECRET_MARKER);
    expect(screen.queryByDisplayValue(secrets[0], { includeHiddenElements: true })).toBeNull();
  });

  it('adds an NTP server and shows that it does not reply', async () => {
    await openArea(switchName, /^NTP/);
    await pressButton('Add server');
    await fillField('Address or host name', '192.0.2.40');
    await openPreview();
    await applyPreview();
    await pressButton('Done');

    expect(await screen.findByText('No reply')).toBeOnTheScreen();
  });

  it('changes the size of the logging history', async () => {
    await openArea(switchName, /^Logging/);
    await pressButton('Edit');
    await fillField('History size (messages)', '400');
    await openPreview();
    await applyPreview();
    await pressButton('Done');

    expect(await screen.findByText(/400 messages/)).toBeOnTheScreen();
  });
});

it('identifies a community by its string without keeping it', async () => {
  const app = await openArea('dc1-leaf-01', /^SNMP/);
  await pressButton('Identify');
  await fillField('Community string', snmpCommunity);
  await pressButton('Identify');

  expect(await screen.findByText('This is Community 1')).toBeOnTheScreen();
  expect(collectAppText(app)).not.toContain(snmpCommunity);
});

it('keeps the local fallback when a server group is chosen', async () => {
  const { simulatedSwitch } = await openArea('dc1-leaf-01', /^Users and AAA/);
  simulatedSwitch.device.applyOperatorEdit(['aaa group server radius OPS']);
  await pressButton(/^default/);
  await pressButton(/^Ask first/);
  await pressControl('checkbox', 'Group OPS');
  await pressButton('Done');
  await openPreview();

  expect(screen.getByText('aaa authentication login default group OPS local')).toBeOnTheScreen();
});
