import { isReleaseAtLeast } from '../release';
import { findMemberName, stripModulePrefix } from './json';
import { getModuleName } from './resourcePath';

export const NATIVE_ROOT = 'Cisco-IOS-XE-native:native';

/** The cases of one YANG choice. A case is one member name or several, without module prefixes. */
type Choice = (string | string[])[];

/** Names are spelled as in a reply, with a prefix where the module changes. A name may be a path, `a/b`. */
export type NodeDeclarations = Record<string, NodeDeclaration>;

/** Ordinary leaves and containers inside a subtree need no declaration. */
interface NodeDeclaration {
  /** Makes the node a list. A list that is not declared is refused. */
  keys?: string[];
  /** The container is kept while it is empty. */
  isPresence?: boolean;
  /** The list or leaf-list keeps insertion order instead of being sorted. */
  isUserOrdered?: boolean;
  /** Writing a child of one case removes the children of the other cases. */
  choices?: Choice[];
  /** The first release that has the node, as `major.minor`. */
  since?: string;
  /** The first release that no longer has it. */
  obsoleteSince?: string;
  children?: NodeDeclarations;
}

interface SchemaNode extends Pick<NodeDeclaration, 'keys' | 'isPresence' | 'isUserOrdered'> {
  choices: Choice[];
  children: Record<string, SchemaNode>;
  isSubtree?: boolean;
  isUnsupported?: boolean;
}

/** A schema node together with what it inherits from its ancestors. */
export interface SchemaCursor {
  /** The canonical member name. */
  name: string;
  moduleName: string;
  node: SchemaNode;
  isInSubtree: boolean;
}

/** The lists that `interface/*` stands for. */
const INTERFACE_LIST_NAMES = [
  'AppGigabitEthernet',
  'FastEthernet',
  'GigabitEthernet',
  'TwoGigabitEthernet',
  'FiveGigabitEthernet',
  'TenGigabitEthernet',
  'TwentyFiveGigE',
  'FortyGigabitEthernet',
  'HundredGigE',
  'Port-channel',
  'Vlan',
  'Loopback',
];

const UNDECLARED_NODE = createNode();

function createNode(): SchemaNode {
  return { choices: [], children: {} };
}

function declareNode(
  parent: SchemaNode,
  path: string,
  declaration: NodeDeclaration,
  osVersion: string,
): SchemaNode {
  const { choices = [], children = {}, since, obsoleteSince, ...properties } = declaration;
  const node = path.split('/').reduce((ancestor, name) => (ancestor.children[name] ??= createNode()), parent);
  Object.assign(node, properties);
  node.choices.push(...choices);
  if (since && !isReleaseAtLeast({ osVersion }, since)) node.isUnsupported = true;
  if (obsoleteSince && isReleaseAtLeast({ osVersion }, obsoleteSince)) node.isUnsupported = true;
  for (const [childPath, child] of Object.entries(children)) declareNode(node, childPath, child, osVersion);
  return node;
}

/** Joins the modules' subtrees for one release. Returns the datastore root, whose only child is `native`. */
export function compileSchema(subtreeSets: NodeDeclarations[], osVersion: string): SchemaCursor {
  const root = createNode();
  const native = declareNode(root, NATIVE_ROOT, {}, osVersion);
  const interfaceLists = declareNode(native, 'interface', {}, osVersion).children;
  const interfaceList = declareNode(native, 'interface/*', { keys: ['name'] }, osVersion);
  for (const listName of INTERFACE_LIST_NAMES) interfaceLists[listName] = interfaceList;

  for (const [path, declaration] of subtreeSets.flatMap((subtrees) => Object.entries(subtrees))) {
    declareNode(native, path, declaration, osVersion).isSubtree = true;
  }
  delete interfaceLists['*'];
  return { name: '', moduleName: '', node: root, isInSubtree: false };
}

/** Returns null when the release has no such node. */
export function findChildSchema(parent: SchemaCursor, requestedName: string): SchemaCursor | null {
  const isSameModule = getModuleName(requestedName, parent.moduleName) === parent.moduleName;
  const memberName = isSameModule ? stripModulePrefix(requestedName) : requestedName;
  // Nodes are plain objects, so a name such as `__proto__` would address their prototype.
  if (memberName in Object.prototype) return null;
  const declaredName = findMemberName(parent.node.children, memberName);
  if (!declaredName && !parent.isInSubtree && !parent.node.keys?.includes(memberName)) return null;

  const name = declaredName ?? memberName;
  const node = (declaredName && parent.node.children[declaredName]) || UNDECLARED_NODE;
  if (node.isUnsupported) return null;
  const isInSubtree = parent.isInSubtree || node.isSubtree === true;
  return { name, moduleName: getModuleName(name, parent.moduleName), node, isInSubtree };
}
