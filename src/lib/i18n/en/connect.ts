export const connect = {
  title: 'Connect',
  connecting: 'Connecting',
  connectingDetail: 'Your phone is contacting the switch directly.',
  openSettings: 'Open system settings',
  changeHistory: 'Change history',
  changeHistoryDetail: 'Available without a connection',
  failedStage: 'Failed at',
  stages: { nameLookup: 'Name lookup', connection: 'Connection', tls: 'TLS', login: 'Login', api: 'API' },
  trust: {
    title: 'Trust this switch?',
    detail:
      'This is the first connection. Compare the fingerprint with the switch’s own. Your password has not been sent.',
    fingerprint: 'SHA-256 fingerprint',
    subject: 'Subject',
    expires: 'Expires',
    footnote:
      'From now on only this certificate is accepted, even after it expires. You will be warned if it changes.',
    confirm: 'Trust and Pin',
  },
  mismatch: {
    pinned: 'Pinned on {{date}} · SHA-256',
    presented: 'Presented now',
    expires: 'expires {{date}}',
    prompt: 'To replace the pin, type',
    replace: 'Replace pin',
  },
  credentials: {
    username: 'Username',
    password: 'Password',
    storageHint: 'Kept in this phone’s secure store, never synced.',
    refusedDetail:
      'The switch did not accept the saved login. Trunkline has stopped trying, so that the account is not locked.',
    submit: 'Save and connect',
    saveFailed: 'The login could not be saved on this phone. Enter the username and password, and try again.',
  },
  apiHelp: {
    link: 'How to turn on NX-API or RESTCONF',
    title: 'Prepare a switch',
    introduction:
      'Trunkline uses the switch’s HTTPS management API. Turn it on once from the console or over SSH.',
    nxapi: 'Turn on NX-API (NX-OS)',
    nxapiNote: 'Viewing needs the network-operator role, and making changes needs network-admin.',
    restconf: 'Turn on RESTCONF (IOS-XE)',
    restconfNote: 'The account needs privilege 15. RESTCONF can take a few minutes to start.',
  },
} as const;
