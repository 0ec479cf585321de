/** One configuration line, without its indentation, and the lines indented below it. */
export interface ConfigNode {
  line: string;
  children: ConfigNode[];
}

export function parseConfigTree(configText: string): ConfigNode[] {
  const rootNodes: ConfigNode[] = [];
  const ancestors: { indentation: number; node: ConfigNode }[] = [];
  // A banner's text can imitate any command.
  const textWithoutBanners = configText.replace(/^banner \w+ (\S)[^]*?\1/gm, '');
  for (const rawLine of textWithoutBanners.split('\n')) {
    const line = rawLine.trim();
    if (line === '' || line.startsWith('!')) continue;
    const indentation = rawLine.search(/\S/);
    while ((ancestors.at(-1)?.indentation ?? -1) >= indentation) ancestors.pop();
    const node = { line, children: [] };
    (ancestors.at(-1)?.node.children ?? rootNodes).push(node);
    ancestors.push({ indentation, node });
  }
  return rootNodes;
}

export function hasLine(nodes: ConfigNode[], line: string): boolean {
  return nodes.some((node) => node.line === line);
}

/** Returns the text after `keywords` on the first line that starts with them, or null. */
export function findValue(nodes: ConfigNode[], keywords: string): string | null {
  const node = nodes.find(({ line }) => line.startsWith(`${keywords} `));
  return node ? node.line.slice(keywords.length + 1) : null;
}

/** Returns each node whose line matches `pattern`, with the capture groups. */
export function matchNodes(nodes: ConfigNode[], pattern: RegExp): (ConfigNode & { groups: string[] })[] {
  return nodes.flatMap((node) => {
    const match = pattern.exec(node.line);
    return match ? [{ ...node, groups: match.slice(1) }] : [];
  });
}
