export const validation = {
  required: 'Enter a value.',
  tooLong: 'Use at most {{maxLength}} characters.',
  integer: 'Enter a whole number from {{min}} to {{max}}.',
  unsafeText: 'Use unaccented letters, digits and plain punctuation, without ; ? or |.',
  noSpaces: 'Spaces and quotation marks are not allowed here.',
  host: 'Enter a host name or an IP address.',
  vlanList: 'Enter VLAN IDs from 1 to 4094, such as 10, 20-25.',
  ipAddress: {
    any: 'Enter an IPv4 or IPv6 address.',
    ipv4: 'Enter an IPv4 address, such as 192.0.2.1.',
    ipv6: 'Enter an IPv6 address, such as 2001:db8::1.',
  },
  ipPrefix: {
    any: 'Enter an address with its prefix length, such as 192.0.2.0/24.',
    ipv4: 'Enter an IPv4 address with its prefix length or mask, such as 192.0.2.1/24.',
    ipv6: 'Enter an IPv6 address with its prefix length, such as 2001:db8::1/64.',
  },
  nameRequired: 'Enter a name.',
  usernameRequired: 'Enter the username.',
  usernameColon: 'A username cannot contain a colon.',
  passwordRequired: 'Enter the password.',
  passwordForNewAddress: 'The address changed, so enter the password again.',
} as const;
