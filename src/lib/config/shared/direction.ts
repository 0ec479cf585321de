import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { formatInterfaceNames } from '../impactText';
import { indentLines } from './commandText';

export const DIRECTIONS = ['in', 'out'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** Where an ACL or a policy-map is, or can be, applied. */
export const interfacesByDirectionSchema = z.object({ in: z.array(z.string()), out: z.array(z.string()) });
export type InterfacesByDirection = z.infer<typeof interfacesByDirectionSchema>;

export interface InterfaceDirection {
  interfaceName: string;
  direction: Direction;
}

export function groupByDirection(targets: InterfaceDirection[]): InterfacesByDirection {
  const interfaceNames: InterfacesByDirection = { in: [], out: [] };
  for (const { interfaceName, direction } of targets) interfaceNames[direction].push(interfaceName);
  return interfaceNames;
}

export function flattenDirections(interfaceNames: InterfacesByDirection): InterfaceDirection[] {
  return DIRECTIONS.flatMap((direction) =>
    interfaceNames[direction].map((interfaceName) => ({ interfaceName, direction })),
  );
}

/** `inbound on Eth1/1 and Eth1/2, outbound on Vlan10`; empty without targets. */
export function describeDirections(targets: InterfaceDirection[]): string {
  const interfaceNames = groupByDirection(targets);
  return DIRECTIONS.filter((direction) => interfaceNames[direction].length > 0)
    .map((direction) =>
      t(`policyAreas.appliedOn.${direction}`, {
        interfaceNames: formatInterfaceNames(interfaceNames[direction]),
      }),
    )
    .join(', ');
}

/** Also lists eligible interfaces without a target, so that a diff never shows an interface as added or removed. */
export function formatInterfaceBlocks<Target extends InterfaceDirection>(
  eligibleInterfaces: InterfacesByDirection,
  targets: Target[],
  formatLine: (target: Target) => string,
): string[] {
  const linesByInterface = new Map<string, string[]>(eligibleInterfaces.in.map((name) => [name, []]));
  for (const target of targets) {
    const lines = linesByInterface.get(target.interfaceName) ?? [];
    linesByInterface.set(target.interfaceName, [...lines, formatLine(target)]);
  }
  return [...linesByInterface].flatMap(([name, lines]) => [
    `interface ${name}`,
    ...indentLines(lines.sort()),
  ]);
}
