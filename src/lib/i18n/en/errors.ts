export const errors = {
  withSwitchMessage: '{{detail}}\nThe switch said: {{switchMessage}}',
  licenceRequired: 'This needs the Network Advantage licence. The switch is set to Network Essentials.',
  unknown: { title: 'Something went wrong', detail: 'Try again. If it keeps happening, restart the app.' },
  nameLookup: {
    title: 'Host name not found',
    detail: 'Check the spelling, and that this phone is on the right network or VPN.',
  },
  connectionRefused: {
    title: 'Connection refused',
    detail: 'Check the port, and that NX-API or RESTCONF is turned on.',
  },
  unreachable: {
    title: 'Switch unreachable',
    detail: 'Check the address, and that this phone is on the management network or VPN.',
  },
  connectionLost: {
    title: 'Connection lost',
    detail: 'The connection dropped before the switch answered. Check your network.',
  },
  timeout: {
    title: 'No answer in time',
    detail: 'The switch may be busy, or a firewall may be dropping the traffic.',
  },
  cancelled: { title: 'Request cancelled', detail: 'It was stopped before the switch answered.' },
  tls: {
    title: 'Secure connection failed',
    detail:
      'The certificate is not trusted, or this port does not use TLS. For a self-signed certificate, choose trust on first use.',
  },
  pinMismatch: {
    title: 'This switch’s certificate has changed',
    detail:
      'It may have been renewed, or another device may be answering at this address. Your password was not sent.',
  },
  localNetworkDenied: {
    title: 'Local network access is off',
    detail: 'Turn on Local Network for Trunkline in system settings, then try again.',
  },
  unauthorized: {
    title: 'Login refused',
    detail: 'The switch did not accept the username and password. Enter them again.',
  },
  privilege: {
    title: 'Account lacks privilege',
    detail: 'Use an account with a higher role, or ask the switch’s administrator.',
  },
  apiUnavailable: {
    title: 'No management API reachable',
    detail: 'Turn on NX-API or RESTCONF on the switch, and check the port.',
  },
  featureDisabled: {
    title: 'This feature is off',
    detail: 'It is not turned on in this switch’s configuration.',
  },
  unsupported: {
    title: 'Not available on this switch',
    detail: 'Its model, software release or licence does not offer this.',
  },
  rejected: {
    title: 'The switch refused the request',
    detail: 'Check the values against its current configuration.',
  },
  busy: {
    title: 'The switch is busy',
    detail: 'Another session is using its configuration. Try again in a moment.',
  },
  htmlReply: {
    title: 'A web page answered instead',
    detail: 'The API may be restarting, or a proxy or sign-in page may be in the way.',
  },
  truncatedReply: {
    title: 'The reply was cut short',
    detail: 'Only part of it arrived, so none of it is shown. Try again.',
  },
  unexpectedReply: {
    title: 'The reply could not be read',
    detail: 'The switch answered in a form that Trunkline does not recognise.',
  },
  responseTooLarge: {
    title: 'The reply is too large',
    detail: 'The switch has more data than fits in one reply.',
  },
  readOnly: {
    title: 'Trunkline is read-only',
    detail: 'Changes need an active subscription. Nothing was sent.',
  },
  offline: { title: 'Disconnected', detail: 'Join a network that reaches the switch, then try again.' },
  untrusted: {
    title: 'Certificate not trusted yet',
    detail: 'Connect to this switch and check its fingerprint first.',
  },
  missingCredential: {
    title: 'Password needed',
    detail: 'No login for this switch is saved on this device. Enter it to connect.',
  },
  unsafeText: {
    title: 'This text cannot be sent',
    detail: 'Use plain letters, digits and punctuation, without ; ? or |.',
  },
  confirmationRequired: {
    title: 'Confirmation needed',
    detail: 'Nothing is sent to the switch until you confirm.',
  },
} as const;
