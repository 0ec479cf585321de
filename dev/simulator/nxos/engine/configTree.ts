import { createNaturalSortKey } from '../../../../src/lib/model/naturalSort';
import type { Captures } from './NxosModule';
import type { RegisteredRule } from './createRegistry';

export interface ConfigNode {
  /** Unique among siblings. */
  key: string;
  text: string;
  /** null on the root. */
  rule: RegisteredRule | null;
  sortKey: string;
  /** By key, unordered; listChildren gives the printed order. */
  children: Map<string, ConfigNode>;
}

export const EMPTY_CAPTURES: Captures = ['', '', '', '', '', '', '', ''];

export function matchCaptures(pattern: RegExp, text: string): Captures | null {
  const groups = pattern.exec(text)?.slice(1);
  if (!groups) return null;
  const values: Captures = [...EMPTY_CAPTURES];
  groups.forEach((group, index) => {
    values[index] = group ?? '';
  });
  return values;
}

export function createRootNode(): ConfigNode {
  return { key: '', text: '', rule: null, sortKey: '', children: new Map() };
}

export function cloneNode(node: ConfigNode): ConfigNode {
  return { ...node, children: new Map(Array.from(node.children, ([key, child]) => [key, cloneNode(child)])) };
}

/** A replaced line keeps its children. */
export function setChild(parent: ConfigNode, rule: RegisteredRule, key: string, text: string): void {
  const children = parent.children.get(key)?.children ?? new Map();
  parent.children.set(key, {
    key,
    text,
    rule,
    sortKey: rule.sortPrefix + createNaturalSortKey(key),
    children,
  });
}

/** Returns the children whose text starts with `prefix`, in printed order. */
export function listChildren(parent: ConfigNode | undefined, prefix = ''): ConfigNode[] {
  if (!parent?.children.size) return [];
  return [...parent.children.values()]
    .filter(({ text }) => text.startsWith(prefix))
    .sort((left, right) =>
      left.sortKey < right.sortKey || (left.sortKey === right.sortKey && left.key < right.key) ? -1 : 1,
    );
}

/** Returns the children that match `pattern` with their captures, in printed order. */
export function matchChildren(
  parent: ConfigNode | undefined,
  pattern: RegExp,
): { node: ConfigNode; values: Captures }[] {
  return listChildren(parent).flatMap((node) => {
    const values = matchCaptures(pattern, node.text);
    return values ? [{ node, values }] : [];
  });
}

/** For a line that starts with its key: `getValue(node, 'mtu')` is `9216`. */
export function getValue(parent: ConfigNode | undefined, key: string): string | undefined {
  return parent?.children.get(key)?.text.slice(key.length + 1);
}

/** Removes the matching lines at every depth. */
export function removeDescendants(parent: ConfigNode, isMatch: (node: ConfigNode) => boolean): void {
  for (const child of Array.from(parent.children.values())) {
    if (isMatch(child)) parent.children.delete(child.key);
    else removeDescendants(child, isMatch);
  }
}

/** `feature-set NAME` counts too. An undefined `feature` is always enabled. */
export function isFeatureEnabled(root: ConfigNode, feature: string | undefined): boolean {
  return !feature || root.children.has(`feature ${feature}`) || root.children.has(`feature-set ${feature}`);
}
