import { createProductionSyncApi } from './createProductionSyncApi';

it.each([undefined, {}, '', 'http://sync.example.com'])(
  'creates no client for syncServerUrl %j',
  (syncServerUrl) => {
    expect(createProductionSyncApi(syncServerUrl)).toBeNull();
  },
);

it('creates a client for an HTTPS URL', () => {
  expect(createProductionSyncApi('https://sync.example.com')).not.toBeNull();
});
