export const switches = {
  title: 'Switches',
  add: 'Add switch',
  emptyTitle: 'No switches yet',
  emptyDetail:
    'Add an NX-OS or IOS-XE switch. Trunkline connects to it directly, and your password is stored only on this phone.',
  neverConnected: 'Never connected',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage:
    'Its saved login, pinned certificate and change history are removed from this phone. The switch is not changed.',
  deleteFailed: 'The saved login could not be removed. Try again.',
  apiTypes: { auto: 'Auto-detect', nxapi: 'NX-API', restconf: 'RESTCONF' },
  trustModes: {
    tofu: { label: 'Trust on first use', detail: 'Pins the certificate and warns if it changes' },
    strict: { label: 'Strict', detail: 'Needs a certificate from a trusted authority' },
    lab: {
      label: 'Lab override',
      detail: 'Accepts any certificate. Anyone on the path could read your password.',
    },
  },
  editor: {
    newTitle: 'New switch',
    editTitle: 'Edit switch',
    namePlaceholder: 'core-01',
    host: 'Host',
    hostPlaceholder: 'Name or address',
    port: 'Port',
    savedLogin: 'Saved. Leave empty to keep.',
    apiType: 'API type',
    trustMode: 'Trust mode',
    site: 'Site',
    siteHint: 'Optional. Groups switches in the list.',
    vrfNote: 'VRF note',
    vrfNoteHint: 'Optional. A reminder of the VRF or VPN that reaches this switch.',
  },
  storage: {
    dismiss: 'Dismiss',
    dataQuarantined: {
      title: 'Some saved data could not be read',
      detail: 'Everything readable was loaded. A copy of the original is kept on this phone.',
    },
    writeFailed: {
      title: 'Your latest edits were not stored',
      detail: 'Free some space on this phone, then save again before closing the app.',
    },
  },
} as const;
