/** Normalised headings, in order of preference. */
const COLUMN_ALIASES = {
  name: ['name', 'devicename', 'switchname', 'device', 'switch', 'sysname', 'systemname', 'hostname', 'host'],
  host: [
    'managementip',
    'managementipaddress',
    'managementaddress',
    'mgmtip',
    'mgmtipaddress',
    'mgmtaddress',
    // NetBox's "IP Address" is the IPv6 one where a device has both, and a phone reaches IPv4 more often.
    'ipv4address',
    'primaryipv4',
    'primaryip4',
    'ipv4',
    'ipaddress',
    'primaryip',
    'primaryipaddress',
    'ip',
    'ipv6address',
    'primaryipv6',
    'primaryip6',
    'ipv6',
    'ansiblehost',
    'fqdn',
    'dnsname',
  ],
  port: ['port', 'httpsport', 'apiport'],
  site: ['site', 'sitename'],
  platform: ['platform', 'os', 'operatingsystem', 'networkos', 'ansiblenetworkos'],
  manufacturer: ['manufacturer', 'vendor'],
  apiType: ['apitype', 'api'],
  trustMode: ['trustmode', 'trust'],
  vrfNote: ['vrfnote', 'vrf'],
  syncEnabled: ['sync', 'syncenabled'],
};

/** Beside an IP column these hold a name, a street or a link to the inventory, so they count only without one. */
const AMBIGUOUS_HOST_ALIASES = ['host', 'address', 'hostname', 'url'];
const SECRET_HEADING_PATTERN = /pass(word|wd|phrase)|secret|community|token|credential|^(pass|pwd?)$/;

type ColumnName = keyof typeof COLUMN_ALIASES;

/** For each field, the indexes of the columns that can supply it. The first cell with a value is used. */
export type ColumnIndexes = Record<ColumnName, number[]>;

/** `Primary IP`, `primary_ip` and `PRIMARY-IP` all give `primaryip`. */
export function normalizeKeyword(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}

export function findColumnIndexes(headings: readonly string[]): ColumnIndexes {
  const keywords = headings.map(normalizeKeyword);
  const findIndexes = (aliases: string[]) =>
    aliases.map((alias) => keywords.indexOf(alias)).filter((index) => index >= 0);

  const ipIndexes = findIndexes(COLUMN_ALIASES.host);
  const hostIndexes = ipIndexes.length > 0 ? ipIndexes : findIndexes(AMBIGUOUS_HOST_ALIASES).slice(0, 1);
  const siteIndexes = findIndexes(COLUMN_ALIASES.site);
  return {
    name: findIndexes(COLUMN_ALIASES.name).filter((index) => !hostIndexes.includes(index)),
    host: [...hostIndexes, ...findIndexes(['oobip'])],
    port: findIndexes(COLUMN_ALIASES.port),
    // In NetBox a location is a room within a site.
    site: siteIndexes.length > 0 ? siteIndexes : findIndexes(['location']),
    platform: findIndexes(COLUMN_ALIASES.platform),
    manufacturer: findIndexes(COLUMN_ALIASES.manufacturer),
    apiType: findIndexes(COLUMN_ALIASES.apiType),
    trustMode: findIndexes(COLUMN_ALIASES.trustMode),
    vrfNote: findIndexes(COLUMN_ALIASES.vrfNote),
    syncEnabled: findIndexes(COLUMN_ALIASES.syncEnabled),
  };
}

export function isSecretHeading(heading: string): boolean {
  return SECRET_HEADING_PATTERN.test(normalizeKeyword(heading));
}
