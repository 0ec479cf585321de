export const settings = {
  title: 'Settings',
  subscription: 'Subscription',
  subscribed: 'Trunkline Config is active',
  paidUntil: 'Paid until {{date}}',
  notSubscribed: 'Not subscribed',
  expired: 'Subscription ended',
  subscribeHint: 'Viewing is free. Subscribe to make changes.',
  manageSubscription: 'Manage subscription',
  restorePurchases: 'Restore purchases',
  restored: 'Subscription restored',
  connections: 'Connections',
  defaultTrustMode: 'Default trust mode',
  defaultTrustModeDetail: 'For switches that you add from now on',
  pollInterval: 'Poll interval',
  pollIntervalDetail: 'How often the open screen refreshes',
  about: 'About',
  version: 'Version',
  licences: 'Licences',
  licencesDetail: 'Open-source software in Trunkline',
  noLicenceText: 'This package names its licence but includes no copy of the text.',
  privacy: {
    title: 'Privacy',
    tracking: {
      title: 'No account and no tracking',
      detail: 'Trunkline has no analytics, advertising or crash reporting.',
    },
    traffic: {
      title: 'Straight to your switches',
      detail: 'Requests go from this phone to the switches that you saved. There is no relay.',
    },
    logins: {
      title: 'Logins stay on this phone',
      detail:
        'Each one is kept in the secure store, left out of backups, and sent only to the address that you saved it for.',
    },
    storage: {
      title: 'History holds no secrets',
      detail:
        'Switches, settings and change history are stored on this phone, with passwords, keys and communities masked.',
    },
    sync: {
      title: 'Sync is off until you turn it on',
      detail:
        'It uploads each switch’s name, address, site, notes and connection settings under a random ID. You can erase them in Settings.',
    },
    purchases: {
      title: 'The store handles payment',
      detail: 'Trunkline learns only whether your subscription is active, and until when.',
    },
  },
} as const;
