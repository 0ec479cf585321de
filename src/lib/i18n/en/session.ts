export const session = {
  appName: 'Trunkline',
  readOnlyMode: 'Read-only',
  configMode: 'Config',
  unverifiedTls: 'Unverified TLS',
  disconnected: 'Disconnected',
  stale: 'Not updating',
  dataAge: 'Data from {{dataAge}}',
  updated: 'updated {{dataAge}}',
  discard: {
    title: 'Discard your edits?',
    message: 'What you entered here will be lost.',
    keepEditing: 'Keep editing',
  },
  reopen: 'Back to switches',
  renderError: {
    title: 'This screen could not be shown',
    detail:
      'Your switches and change history are safe. If a change was running, its result is in that switch’s history.',
  },
  newerData: {
    title: 'Update Trunkline',
    detail:
      'The data on this phone was saved by a newer version. It has not been changed, and opens again after you update.',
  },
} as const;
