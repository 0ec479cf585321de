const MAX_PORT = 65_535;

/** The keywords that either platform prints instead of a number, and the usual names `dns`, `http` and `ssh`. */
// prettier-ignore
const PORT_NUMBERS = new Map(Object.entries({
  bgp: 179, biff: 512, bootpc: 68, bootps: 67, chargen: 19, cmd: 514, daytime: 13, discard: 9, dns: 53,
  dnsix: 195, domain: 53, drip: 3949, echo: 7, exec: 512, finger: 79, ftp: 21, 'ftp-data': 20, gopher: 70,
  hostname: 101, http: 80, https: 443, ident: 113, irc: 194, isakmp: 500, klogin: 543, kshell: 544,
  login: 513, lpd: 515, 'mobile-ip': 434, msrpc: 135, nameserver: 42, 'netbios-dgm': 138, 'netbios-ns': 137,
  'netbios-ss': 139, nntp: 119, 'non500-isakmp': 4500, ntp: 123, 'onep-plain': 15_001, 'onep-tls': 15_002,
  'pim-auto-rp': 496, pop2: 109, pop3: 110, rip: 520, ripv6: 521, smtp: 25, snmp: 161, snmptrap: 162, ssh: 22,
  sunrpc: 111, syslog: 514, tacacs: 49, talk: 517, telnet: 23, tftp: 69, time: 37, uucp: 540, who: 513,
  whois: 43, www: 80, xdmcp: 177,
}));

export const PORT_OPERATORS = ['eq', 'neq', 'lt', 'gt', 'range'];

function parsePort(word: string): number | undefined {
  return /^\d+$/.test(word) && Number(word) <= MAX_PORT ? Number(word) : PORT_NUMBERS.get(word);
}

/** Turns `eq www` into `eq 80` and `range ftp-data ftp` into `range 20 21`. Returns null for other text. */
export function parsePortMatch(text: string): string | null {
  const [operator = '', ...operands] = text.split(' ');
  const [firstPort, lastPort] = operands.map(parsePort);
  if (!PORT_OPERATORS.includes(operator) || firstPort === undefined) return null;
  if (operator !== 'range') return operands.length === 1 ? `${operator} ${firstPort}` : null;
  const isValidRange = operands.length === 2 && lastPort !== undefined && firstPort <= lastPort;
  if (!isValidRange) return null;
  return firstPort === lastPort ? `eq ${firstPort}` : `range ${firstPort} ${lastPort}`;
}

function listPortRanges(portMatch: string | null): [first: number, last: number][] {
  if (portMatch === null) return [[0, MAX_PORT]];
  const [operator, firstOperand, lastOperand = firstOperand] = portMatch.split(' ');
  const port = Number(firstOperand);
  if (operator === 'lt') return [[0, port - 1]];
  if (operator === 'gt') return [[port + 1, MAX_PORT]];
  if (operator === 'neq') return [...listPortRanges(`lt ${port}`), ...listPortRanges(`gt ${port}`)];
  return [[port, Number(lastOperand)]];
}

/** null matches every port. */
export function coversPorts(outerMatch: string | null, innerMatch: string | null): boolean {
  if (outerMatch === null || outerMatch === innerMatch) return true;
  if (outerMatch.startsWith('eq ')) return false;
  const outerRanges = listPortRanges(outerMatch);
  return listPortRanges(innerMatch).every(([first, last]) =>
    outerRanges.some(([outerFirst, outerLast]) => outerFirst <= first && last <= outerLast),
  );
}
