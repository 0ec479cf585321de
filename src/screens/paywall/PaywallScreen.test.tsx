import { act, screen } from '@testing-library/react-native';
import { createTestEnvironment } from '../../../test/createTestEnvironment';
import { renderApp } from '../../../test/renderApp';
import { advanceTime, pressButton } from '../../../test/userActions';

async function openPaywall(behaviour = 'normal') {
  const environment = createTestEnvironment({ isSubscriber: false });
  environment.services.entitlementStore.behaviour = behaviour;
  await renderApp(environment);
  await pressButton('Read-only');
  return environment.services.entitlementStore;
}

it("states the store's price in the renewal terms", async () => {
  await openPaywall();
  expect(await screen.findByText(/Renews each year at \$49\.99/)).toBeVisible();
});

it('returns to the calling screen after a purchase', async () => {
  await openPaywall();
  await pressButton('Subscribe');
  expect(await screen.findByText('Config')).toBeVisible();
});

it.each([
  ['cancelled', /Purchase cancelled/],
  ['refused', /refused the purchase/],
  ['pending', /waiting for approval/],
])('explains a %s purchase', async (behaviour, expectedText) => {
  await openPaywall(behaviour);
  await pressButton('Subscribe');
  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('says when the store is slow', async () => {
  const entitlementStore = await openPaywall();
  jest.spyOn(entitlementStore, 'purchaseProduct').mockReturnValue(new Promise(() => undefined));
  await pressButton('Subscribe');
  await advanceTime(9000);
  expect(screen.getByText(/taking a while/)).toBeVisible();
});

it('closes when a pending purchase is approved', async () => {
  const entitlementStore = await openPaywall('pending');
  await pressButton('Subscribe');
  await act(async () => entitlementStore.setExpiry(365));
  expect(await screen.findByText('Config')).toBeVisible();
});

it('says when there is nothing to restore', async () => {
  await openPaywall();
  await pressButton('Restore');
  expect(await screen.findByText(/No active subscription/)).toBeVisible();
});

it('offers no purchase where the store is unavailable', async () => {
  await openPaywall('unavailable');
  expect(await screen.findByText('Subscriptions are not available on this device')).toBeVisible();
  expect(screen.queryByText('Subscribe')).toBeNull();
});
