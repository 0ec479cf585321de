import { computeHitCount } from '../../computeHitCount';
import { getEntries, getText, type JsonObject } from '../datastore/json';
import { createMalformedError, createRefusalError } from '../datastore/RestconfError';
import type { ConfigChange, DeviceModule } from '../DeviceModule';
import { isReleaseAtLeast } from '../release';
import type { DeviceState } from '../state/DeviceState';
import { createInterfaceConfig, listInterfaceEntries, readChannelGroupId } from '../state/interfaceConfig';

const ENTRY_LIST = 'access-list-seq-rule';
const ACL_DECLARATION = { keys: ['name'], children: { [ENTRY_LIST]: { keys: ['sequence'] } } };
const ANY_TO_ANY = { any: [null], 'dst-any': [null] };
const PRINTER_RULES = [
  { action: 'permit', protocol: 'udp', ...ANY_TO_ANY, 'dst-eq': 'bootps' },
  { action: 'permit', protocol: 'udp', any: [null], 'dst-host-address': '192.0.2.83', 'dst-eq': 'domain' },
  {
    action: 'permit',
    protocol: 'tcp',
    any: [null],
    'dest-ipv4-address': '198.51.100.64',
    'dest-mask': '0.0.0.63',
    established: [null],
  },
  { action: 'permit', protocol: 'icmp', ...ANY_TO_ANY },
];

function listAcls(config: JsonObject): JsonObject[] {
  return ['ip/access-list/standard', 'ip/access-list/extended', 'ipv6/access-list/named-acl'].flatMap(
    (path) => getEntries(config, path),
  );
}

/** The JSON of each rule by its sequence number. Remarks are left out. */
function indexRules(acl: JsonObject | undefined): Map<string, string> {
  const rules = getEntries(acl, ENTRY_LIST).map(
    ({ sequence, remark, remarks, ...rule }) => [String(sequence), JSON.stringify(rule)] as const,
  );
  return new Map(rules.filter(([, rule]) => rule !== '{}'));
}

function listBoundNames(interfaceEntry: JsonObject): string[] {
  return [
    ...['in', 'out'].flatMap(
      (direction) => getText(interfaceEntry, `ip/access-group/${direction}/acl/acl-name`) ?? [],
    ),
    ...getEntries(interfaceEntry, 'ipv6/traffic-filter').flatMap(
      (filter) => getText(filter, 'access-list') ?? [],
    ),
  ];
}

function validateRules({ state, config }: ConfigChange): void {
  for (const acl of listAcls(config)) {
    const previousRules = indexRules(listAcls(state.config).find(({ name }) => name === acl.name));
    const rules = indexRules(acl);
    for (const [sequence, rule] of rules) {
      if (rule.includes('"ipv4-address"') && !rule.includes('"mask"'))
        throw createMalformedError(`missing element: mask in /${ENTRY_LIST}`);
      if (rule !== (previousRules.get(sequence) ?? rule))
        throw createRefusalError(`duplicate sequence number ${sequence} in ${acl.name}`);
    }
    if (new Set(rules.values()).size < rules.size) throw createRefusalError(`duplicate rule in ${acl.name}`);
  }
}

function buildAccessLists({ config, bootTime, getCurrentTime }: DeviceState): JsonObject {
  const boundNames = [...listInterfaceEntries(config).values()].flatMap(listBoundNames);
  return {
    'access-list': listAcls(config).map((acl) => {
      const activeMs = boundNames.includes(String(acl.name)) ? getCurrentTime() - bootTime : 0;
      const entries = Array.from(indexRules(acl).keys(), Number).map((sequence) => ({
        'rule-name': sequence,
        'access-list-entries-oper-data': { 'match-counter': String(computeHitCount(sequence, activeMs)) },
      }));
      return {
        'access-control-list-name': String(acl.name),
        'access-list-entries': entries[0] && { 'access-list-entry': entries },
      };
    }),
  };
}

export const aclModule: DeviceModule = {
  subtrees: {
    'ip/access-list/Cisco-IOS-XE-acl:standard': ACL_DECLARATION,
    'ip/access-list/Cisco-IOS-XE-acl:extended': ACL_DECLARATION,
    'ipv6/access-list/Cisco-IOS-XE-acl:named-acl': ACL_DECLARATION,
    'interface/*/ip/access-group': {},
    'interface/*/ipv6/traffic-filter': { keys: ['direction'] },
  },

  createInitialConfig(definition) {
    const isPrinterPort = ({ description }: { description?: string }) => description?.startsWith('Printer');
    if (!definition.interfaces.some(isPrinterPort) || !isReleaseAtLeast(definition, '17.5')) return {};
    const entries = PRINTER_RULES.map((rule, index) => ({
      sequence: String((index + 1) * 10),
      'ace-rule': rule,
    }));
    const binding = { ip: { 'access-group': { in: { acl: { 'acl-name': 'PRINTER-IN', in: [null] } } } } };
    return {
      ip: { 'access-list': { 'Cisco-IOS-XE-acl:extended': [{ name: 'PRINTER-IN', [ENTRY_LIST]: entries }] } },
      ...createInterfaceConfig(definition, (port) => (isPrinterPort(port) ? binding : undefined)),
    };
  },

  validateChange(change) {
    validateRules(change);
    for (const [name, entry] of listInterfaceEntries(change.config)) {
      if (readChannelGroupId(entry) !== undefined && listBoundNames(entry).length > 0)
        throw createRefusalError(`${name} is an EtherChannel member and cannot have an ACL`);
    }
  },

  operationalData: { 'Cisco-IOS-XE-acl-oper:access-lists': buildAccessLists },
};
