import { listChildren, type ConfigNode } from './configTree';

export const INDENT = '  ';

export function renderNode(node: ConfigNode): string[] {
  if (node.children.size === 0) return node.rule?.isHiddenWhenEmpty ? [] : [node.text];
  return [
    node.text,
    ...listChildren(node)
      .flatMap(renderNode)
      .map((line) => INDENT + line),
  ];
}

export function renderConfig(root: ConfigNode): string {
  const nodes = listChildren(root);
  const lines = nodes.flatMap((node, index) => {
    const { rule } = node;
    const previousRule = nodes[index - 1]?.rule;
    const hasBlankLine = previousRule && (rule?.declaredType || rule?.section !== previousRule.section);
    const summary =
      rule !== previousRule && rule?.formatSummary?.(nodes.filter((other) => other.rule === rule));
    return [...(hasBlankLine ? [''] : []), ...(summary ? [summary] : []), ...renderNode(node)];
  });
  return `${lines.join('\n')}\n`;
}
