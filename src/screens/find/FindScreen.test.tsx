import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { adminCredential } from '../../../dev/testCredentials';
import { createTestFleet } from '../../../test/fleet/createTestFleet';
import { renderApp } from '../../../test/renderApp';
import { advanceTime, fillField, openTab, pressButton } from '../../../test/userActions';
import { storeProfiles } from '../../lib/store/profilesSlice';

const QUERY_LABEL = 'IP, MAC, description or name';
const PRINTER_ADDRESS = '198.51.100.87';

async function renderFleet(options?) {
  const fleet = await createTestFleet(options);
  await renderApp(fleet);
  return fleet;
}

async function typeQuery(text) {
  await openTab('Find');
  await fillField(QUERY_LABEL, text);
  await advanceTime(200);
}

async function findDevice(text) {
  await typeQuery(text);
  await pressButton('Search 4 switches');
}

function getCard(switchName) {
  return screen.getByRole('button', { name: switchName });
}

describe('Find', () => {
  it('contacts no switch before the search is submitted', async () => {
    const fleet = await renderFleet();
    await typeQuery(PRINTER_ADDRESS);
    await advanceTime(60_000);
    expect(fleet.listRequests()).toEqual([]);
  });

  it('opens the port that it found, above the results', async () => {
    await renderFleet();
    await findDevice(PRINTER_ADDRESS);
    await pressButton('Open port');
    expect(await screen.findByText('GigabitEthernet1/0/14')).toBeVisible();
    await pressButton('Back');
    expect(await screen.findByText('Open port')).toBeVisible();
  });

  it('marks a result whose switch was changed after the search', async () => {
    const fleet = await createTestFleet();
    fleet.services.entitlementStore.setExpiry(365);
    await renderApp(fleet);
    await findDevice(PRINTER_ADDRESS);
    for (const name of ['Open port', 'Shut down']) await pressButton(name);
    await fillField('To confirm, type Gi1/0/14', 'Gi1/0/14');
    for (const name of ['Apply', 'Done', 'Back']) await pressButton(name);
    expect(await screen.findByText('Changed since this search: Shut down Gi1/0/14')).toBeVisible();
  });

  it('shares a result as text', async () => {
    const { services } = await renderFleet();
    await findDevice(PRINTER_ADDRESS);
    await pressButton('Share');
    expect(services.shareService.sharedTexts).toEqual([expect.stringContaining('hq-floor2 · Gi1/0/14')]);
  });

  it('keeps a result that arrived before the search was cancelled', async () => {
    const { network } = await renderFleet();
    network.getSwitch('lab-9300').faults.latencyMs = 4000;
    await findDevice(PRINTER_ADDRESS);
    await pressButton('Cancel');
    expect(screen.getByText('Found on an edge port')).toBeVisible();
    expect(screen.getByText('Searched 3 of 4 switches. lab-9300: Cancelled')).toBeVisible();
  });

  it('offers to add the unsaved switch to which the path leads', async () => {
    await renderFleet();
    await findDevice('198.51.100.70');
    await pressButton('Add hq-floor3');
    expect(screen.getByLabelText('Host')).toHaveDisplayValue('198.51.100.3');
  });

  it('says which switch refused the login', async () => {
    await renderFleet({
      getProfileOverrides: () => ({ credential: { ...adminCredential, password: 'stale' } }),
    });
    await findDevice('printer');
    expect(screen.getByText('dc1-leaf-01 refused the login')).toBeVisible();
  });
});

describe('the Switch List', () => {
  it('shows the health of each switch after pull-to-refresh', async () => {
    const { network } = await renderFleet();
    network.getSwitch('lab-9300').faults.connectionError = 'unreachable';
    await act(async () => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
    await advanceTime(10);
    expect(getCard('dc1-leaf-02')).toHaveTextContent(/Healthy.*Just now/);
    expect(getCard('lab-9300')).toHaveTextContent(/Unreachable/);
  });

  it('updates the card of a switch that was opened', async () => {
    await renderFleet();
    await pressButton('dc1-leaf-02');
    await pressButton('Back');
    expect(within(getCard('dc1-leaf-02')).getByLabelText(/^\d+ of 54 ports up$/)).toBeVisible();
  });

  it('searches by site', async () => {
    await renderFleet();
    await fillField('Name, host or site', 'HEAD office');
    await advanceTime(200);
    expect(screen.getByText('hq-floor2')).toBeVisible();
    expect(screen.queryByText('dc1-leaf-01')).toBeNull();
  });

  it('opens the change history from a long press without connecting', async () => {
    const fleet = await renderFleet();
    fireEvent(getCard('hq-floor2'), 'longPress');
    await pressButton('Change history');
    expect(screen.getByRole('heading', { name: /history/i })).toBeVisible();
    expect(fleet.listRequests()).toEqual([]);
  });

  it('mounts only the visible cards of 5,000 profiles', async () => {
    const fleet = await createTestFleet();
    const [template] = fleet.getProfiles();
    const profiles = Array.from({ length: 5000 }, (_, index) => ({
      ...template,
      id: `${index}`,
      name: `access-${index}`,
    }));
    fleet.runtime.store.dispatch(storeProfiles(profiles));
    await renderApp(fleet);
    expect(screen.getAllByText(/^access-\d+$/).length).toBeLessThan(50);
  });
});
