import { removeObject, setObject } from '../objectChanges';
import { flattenDirections, type InterfaceDirection, type InterfacesByDirection } from '../shared/direction';

export const DEFAULT_CLASS_NAME = 'class-default';

/** Each array is sorted and has no duplicates. */
export interface ClassMap {
  matchType: 'any' | 'all';
  dscpValues: number[];
  cosValues: number[];
  aclNames: string[];
  unmodelledLines: string[];
}

export interface PolicyClass {
  className: string;
  dscp: number | null;
  cos: number | null;
  /** A policer with default bursts that drops excess traffic. Any other policer is an unmodelled line. */
  policeBitsPerSecond: number | null;
  unmodelledLines: string[];
}

export interface PolicyMap {
  /** In match order, with the default class last. */
  classes: PolicyClass[];
  unmodelledLines: string[];
}

export interface Attachment extends InterfaceDirection {
  policyName: string;
}

export interface QosConfig {
  /** Both keyed by name. */
  classMaps: Record<string, ClassMap>;
  policyMaps: Record<string, PolicyMap>;
  /** Keyed by `interface direction`. */
  attachments: Record<string, Attachment>;
  context: {
    aclNames: string[];
    attachableInterfaces: InterfacesByDirection;
    /** Maps that the area hides: the system's own, and those of other types. */
    reservedNames: string[];
    /** Maps that are in use outside the modelled policy classes and attachments. */
    referencedNames: string[];
    maxDscpCount: number;
    maxCosCount: number;
    /** Settings that can be removed only as the switch spells them, keyed by getSpellingKey. */
    spellings: Record<string, string[]>;
  };
}

export function getSpellingKey(setting: 'dscp' | 'cos' | 'police', ...ownerNames: string[]): string {
  return [setting, ...ownerNames].join(' ');
}

export function createClassMap({
  matchType = 'any',
  dscpValues = [],
  cosValues = [],
  aclNames = [],
  unmodelledLines = [],
}: Partial<ClassMap> = {}): ClassMap {
  const sortValues = (values: number[]) => [...new Set(values)].sort((left, right) => left - right);
  return {
    matchType,
    dscpValues: sortValues(dscpValues),
    cosValues: sortValues(cosValues),
    aclNames: [...aclNames].sort(),
    unmodelledLines,
  };
}

export function createPolicyClass(className: string): PolicyClass {
  return { className, dscp: null, cos: null, policeBitsPerSecond: null, unmodelledLines: [] };
}

export function createPolicyMap(classes: PolicyClass[], unmodelledLines: string[] = []): PolicyMap {
  const isDefault = ({ className }: PolicyClass) => className === DEFAULT_CLASS_NAME;
  return {
    classes: [...classes.filter((policyClass) => !isDefault(policyClass)), ...classes.filter(isDefault)],
    unmodelledLines,
  };
}

export function getAttachmentKey({ interfaceName, direction }: InterfaceDirection): string {
  return `${interfaceName} ${direction}`;
}

export function indexAttachments(attachments: Attachment[]): QosConfig['attachments'] {
  return Object.fromEntries(attachments.map((attachment) => [getAttachmentKey(attachment), attachment]));
}

export function listAttachments({ attachments }: QosConfig, policyName: string): Attachment[] {
  return Object.values(attachments).filter((attachment) => attachment.policyName === policyName);
}

export function listPolicyNames({ policyMaps }: QosConfig, className: string): string[] {
  return Object.entries(policyMaps)
    .filter(([, { classes }]) => classes.some((policyClass) => policyClass.className === className))
    .map(([name]) => name);
}

function setAttachments(config: QosConfig, policyName: string, targets: InterfaceDirection[]): QosConfig {
  const attachments = [
    ...Object.values(config.attachments).filter((attachment) => attachment.policyName !== policyName),
    ...targets.map((target) => ({ ...target, policyName })),
  ];
  return { ...config, attachments: indexAttachments(attachments) };
}

/** Returns a copy of `config` with the policy-map created or replaced, and attached to exactly `interfaceNames`. */
export function setPolicyMap(
  config: QosConfig,
  name: string,
  policyMap: PolicyMap,
  interfaceNames: InterfacesByDirection,
): QosConfig {
  return setAttachments(
    setObject(config, 'policyMaps', name, policyMap),
    name,
    flattenDirections(interfaceNames),
  );
}

export function removePolicyMap(config: QosConfig, name: string): QosConfig {
  return setAttachments(removeObject(config, 'policyMaps', name), name, []);
}
