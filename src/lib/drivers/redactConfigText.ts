import { SECRET_MASK } from '../model/secret';

const ENCRYPTION_TYPE = '(?:(?:[03-9]|14|encrypted|clear|ascii|hex) +(?=\\S))?';
const ONE_WORD = '(?:"[^"]*"|\\S+)';
const TRAILING_KEYWORDS =
  'role|expire|timeout|port|auth-port|acct-port|authentication|accounting|single-connection|retransmit|address|idle-time|cryptographic-algorithm';
/** IOS accepts spaces in a password or key, so it extends to the command's next keyword. */
const SEVERAL_WORDS = `${ONE_WORD}(?: +(?!(?:${TRAILING_KEYWORDS})(?: |$))\\S+)*`;

/** After `password` or `key`, these start a setting or continue a sentence of an error message. */
const NON_SECRET_WORDS = [
  'strength-check|secure-mode|encryption|prompt|required|lifetime|min-length|max-length',
  'chain|generate|zeroize|param|rsa|dsa|ecdsa',
  'is|was|has|should|must|will|does|cannot|can|not|for|of|too|contains|length|strength|exchange',
].join('|');
const SECRET_FOLLOWS = `(?!(?:${NON_SECRET_WORDS})(?: |$))`;
const SNMP_HOST_KEYWORDS = 'traps|informs|version|vrf|use-vrf|filter-vrf|source-interface';

/** Each entry is the text before a secret, and the extent of that secret. */
const SECRET_SYNTAXES: [prefix: string, secret: string][] = [
  ['\\b(?:username|enable|neighbor) (?:.*? )??(?:password|secret)(?: level \\d+)? +', SEVERAL_WORDS],
  [`(?<![\\w-])(?:password|passwd|passphrase|secret) +(?!level \\d)${SECRET_FOLLOWS}`, SEVERAL_WORDS],
  ['\\b(?:area-password|domain-password|key-string|key-octet-string|server-key|hex-key) +', SEVERAL_WORDS],
  ['\\b(?:pre-shared-key|sshkey|key-hash|sap pmk) +', SEVERAL_WORDS],
  ['\\b(?:tacacs|radius)-server (?:.*? )??key +', SEVERAL_WORDS],
  // A short number alone on its line, or after an NTP server, is a key ID.
  [`(?<![\\w-])key(?<!\\bntp .*) +(?!(?<=^\\W*key +)\\d{1,3}$)${SECRET_FOLLOWS}`, SEVERAL_WORDS],
  ['\\b(?:authentication-key|message-digest-key) \\d+ (?:md5|[ch]mac-\\S+|sha\\S*|aes\\S*) +', ONE_WORD],
  ['(?<!\\bntp )\\bauthentication-key +', ONE_WORD],
  ['\\b(?:authentication text|nhrp authentication|hello-authentication ah-md5) +', ONE_WORD],
  ['\\b(?:standby|vrrp|glbp)(?: \\d+)? authentication +(?!(?:md5|text) )', ONE_WORD],
  ['\\bipsec spi \\d+ +', SEVERAL_WORDS],
  ['\\b(?:snmp-server community|mib community-map|community (?:string|name):?) +', ONE_WORD],
  [
    `\\bsnmp-server host \\S+(?: +(?:traps|informs|vrf \\S+|version (?:1|2c)))* +(?!(?:${SNMP_HOST_KEYWORDS})(?: |$))`,
    ONE_WORD,
  ],
  ['\\bsnmp-server user .* auth (?:md5|sha-2 \\d+|sha\\S*) +', ONE_WORD],
  ['\\bsnmp-server user .* priv +(?:(?:aes[ -]\\d+|3?des) +)?', ONE_WORD],
  ['\\brmon event \\d+(?: log)? trap +', ONE_WORD],
  ['://[^\\s:/@]+:', '\\S+(?=@)'],
  ['', '\\$\\d{1,2}\\$\\S+'],
];

const SECRET_PATTERNS = SECRET_SYNTAXES.map(
  ([prefix, secret]) => new RegExp(`(${prefix}${ENCRYPTION_TYPE})${secret}`, 'gi'),
);
const CANDIDATE_LINE_PATTERN = /pass|secret|key|auth|community|snmp|rmon|ipsec|pmk|:\/\/|\$/i;
const FREE_TEXT_LINE_PATTERN = /^[\W\d]*(?:no )?(?:description|remark) /;

function redactLine(line: string): string {
  if (!CANDIDATE_LINE_PATTERN.test(line) || FREE_TEXT_LINE_PATTERN.test(line)) return line;
  return SECRET_PATTERNS.reduce((text, pattern) => text.replace(pattern, `$1${SECRET_MASK}`), line);
}

/** Masks passwords, hashes, keys and SNMP communities in NX-OS and IOS commands, diffs, logs and error messages. */
export function redactConfigText(text: string): string {
  return text.replace(/[^\r\n]+/g, redactLine);
}
