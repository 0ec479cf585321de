import { type ConfigNode, findValue, matchNodes } from '../../drivers/nxos/configTree';
import { getInterfaceKind } from '../../model/interfaceName';
import {
  type Attachment,
  type ClassMap,
  createClassMap,
  createPolicyClass,
  createPolicyMap,
  getSpellingKey,
  indexAttachments,
  type PolicyClass,
  type PolicyMap,
  type QosConfig,
} from './schema';
import { parseMarking, parseRate } from './values';

type Spellings = QosConfig['context']['spellings'];

const CLASS_PATTERN = /^class (?:type qos )?(\S+)$/;
const SERVICE_POLICY_PATTERN = /^service-policy (?:type qos )?(in|out)put (\S+)/;
const POLICER_PATTERN = /^police cir (\d+ [kmg]?bps)(?: bc 200 ms)?(?: conform transmit violate drop)?$/;

/** Expands `0-2,46`. Returns null when any member is unknown. */
function parseValueList(text: string): number[] | null {
  const values: number[] = [];
  for (const range of text.split(',')) {
    const [first = null, last = first] = range.split('-').map(parseMarking);
    if (first === null || last === null) return null;
    for (let value = first; value <= last; value++) values.push(value);
  }
  return values;
}

function parseClassMap(
  name: string,
  { line: heading, children }: ConfigNode,
  spellings: Spellings,
): ClassMap {
  const classMap = createClassMap({ matchType: heading.includes(' match-any ') ? 'any' : 'all' });
  for (const { line } of children) {
    const [, setting, argument = ''] = /^match (dscp|cos|access-group name) (\S+)$/.exec(line) ?? [];
    const values = parseValueList(argument);
    if ((setting === 'dscp' || setting === 'cos') && values) {
      classMap[`${setting}Values`].push(...values);
      (spellings[getSpellingKey(setting, name)] ??= []).push(line);
    } else if (setting === 'access-group name') classMap.aclNames.push(argument);
    else classMap.unmodelledLines.push(line);
  }
  return createClassMap(classMap);
}

function parsePolicyClass(
  policyName: string,
  className: string,
  nodes: ConfigNode[],
  spellings: Spellings,
): PolicyClass {
  const policyClass = createPolicyClass(className);
  for (const { line } of nodes) {
    const [, setting, argument = ''] = /^set (dscp|cos) (\S+)$/.exec(line) ?? [];
    const marking = parseMarking(argument);
    const rateText = POLICER_PATTERN.exec(line)?.[1];
    if ((setting === 'dscp' || setting === 'cos') && marking !== null) policyClass[setting] = marking;
    else if (rateText) {
      policyClass.policeBitsPerSecond = parseRate(rateText);
      spellings[getSpellingKey('police', policyName, className)] = [line];
    } else policyClass.unmodelledLines.push(line);
  }
  return policyClass;
}

function parsePolicyMap(name: string, nodes: ConfigNode[], spellings: Spellings): PolicyMap {
  return createPolicyMap(
    matchNodes(nodes, CLASS_PATTERN).map(({ groups: [className = ''], children }) =>
      parsePolicyClass(name, className, children, spellings),
    ),
    nodes.map(({ line }) => line).filter((line) => !CLASS_PATTERN.test(line)),
  );
}

function parseAttachments(interfaceName: string, nodes: ConfigNode[]): Attachment[] {
  return matchNodes(nodes, SERVICE_POLICY_PATTERN).map(({ groups: [direction, policyName = ''] }) => ({
    interfaceName,
    direction: direction === 'in' ? 'in' : 'out',
    policyName,
  }));
}

export function parseNxosQosConfig(runningConfig: ConfigNode[]): QosConfig {
  const spellings: Spellings = {};
  const findBlocks = (pattern: RegExp) =>
    matchNodes(runningConfig, pattern).map(({ groups: [name = ''], ...node }) => ({ name, ...node }));
  const classMaps = findBlocks(/^class-map (?:type qos )?(?:match-any |match-all )?(\S+)$/);
  const policyMaps = findBlocks(/^policy-map (?:type qos )?(\S+)$/);
  const interfaces = findBlocks(/^interface (\S+)$/).filter(
    ({ children }) => findValue(children, 'channel-group') === null,
  );
  const attachableNames = interfaces
    .map(({ name }) => name)
    .filter((name) => ['physical', 'portChannel'].includes(getInterfaceKind(name)));

  return {
    classMaps: Object.fromEntries(
      classMaps.map((node) => [node.name, parseClassMap(node.name, node, spellings)]),
    ),
    policyMaps: Object.fromEntries(
      policyMaps.map(({ name, children }) => [name, parsePolicyMap(name, children, spellings)]),
    ),
    attachments: indexAttachments(
      interfaces.flatMap(({ name, children }) => parseAttachments(name, children)),
    ),
    context: {
      aclNames: findBlocks(/^(?:ip|ipv6) access-list (?!match-local-traffic$)(\S+)$/).map(({ name }) => name),
      // A Nexus 9000 refuses a policy of type qos in the output direction.
      attachableInterfaces: { in: attachableNames, out: [] },
      reservedNames: [],
      referencedNames: findBlocks(/^(system qos|vlan configuration .+|port-profile .+)$/)
        .flatMap(({ name, children }) => parseAttachments(name, children))
        .map(({ policyName }) => policyName),
      maxDscpCount: 64,
      maxCosCount: 8,
      spellings,
    },
  };
}
