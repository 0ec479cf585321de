import { structuredPatch } from 'diff';
import { listChildren, type ConfigNode } from './configTree';
import { INDENT, renderConfig } from './renderConfig';

const CONTEXT_LINE_COUNT = 5;

function wrapInBlock(header: string, commands: string[]): string[] {
  return commands.length === 0 ? [] : [header, ...[...commands, 'exit'].map((command) => INDENT + command)];
}

function listRemovals(current: ConfigNode, target: ConfigNode): string[] {
  return listChildren(current)
    .reverse()
    .flatMap((node) => {
      const targetNode = target.children.get(node.key);
      if (targetNode?.text === node.text) return wrapInBlock(node.text, listRemovals(node, targetNode));
      return node.text.startsWith('no ') ? node.text.slice('no '.length) : `no ${node.text}`;
    });
}

function listAdditions(current: ConfigNode | undefined, target: ConfigNode): string[] {
  return listChildren(target).flatMap((node) => {
    const currentNode = current?.children.get(node.key);
    if (currentNode?.text === node.text) return wrapInBlock(node.text, listAdditions(currentNode, node));
    return node.children.size === 0 ? node.text : wrapInBlock(node.text, listAdditions(undefined, node));
  });
}

/** The commands that turn `current` into `target`. As on a switch, all removals precede all additions. */
export function createRollbackPatch(current: ConfigNode, target: ConfigNode): string[] {
  return [...listRemovals(current, target), ...listAdditions(current, target)];
}

/** A side without a changed line prints nothing. */
function formatHunkSide(lines: string[], marker: '+' | '-'): string[] {
  if (!lines.some((line) => line.startsWith(marker))) return [];
  return lines
    .filter((line) => line.startsWith(marker) || line.startsWith(' '))
    .map((line) => `${line[0]} ${line.slice(1)}`);
}

/** The context diff of `show running-config diff`; empty when the two are equal. */
export function formatContextDiff(startup: ConfigNode, running: ConfigNode): string {
  const { hunks } = structuredPatch('', '', renderConfig(startup), renderConfig(running), '', '', {
    context: CONTEXT_LINE_COUNT,
  });
  if (hunks.length === 0) return '';
  const hunkLines = hunks.flatMap(({ oldStart, oldLines, newStart, newLines, lines }) => [
    '***************',
    `*** ${oldStart},${oldStart + oldLines - 1} ****`,
    ...formatHunkSide(lines, '-'),
    `--- ${newStart},${newStart + newLines - 1} ----`,
    ...formatHunkSide(lines, '+'),
  ]);
  return ['*** Startup-config', '--- Running-config', ...hunkLines, ''].join('\n');
}
