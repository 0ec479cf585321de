import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { formatVlanList, parseIdList } from '../../model/vlanList';
import { createIntegerSchema, createOptionalSchema, createParsedSchema } from '../../validation/fieldSchemas';
import { portNamesSchema } from '../shared/layer2Ports';

export const DEFAULT_PRIORITY = 32_768;
export const PRIORITY_STEP = 4096;
export const PRIORITIES = Array.from({ length: 16 }, (_, index) => index * PRIORITY_STEP);
export const MAX_LONG_COST = 200_000_000;

export const GUARDS = ['root', 'loop', 'none'] as const;

export interface StpPortSettings {
  /** null when the port's speed determines it. */
  cost: number | null;
  /** `none` overrides a global loop guard; null follows it. */
  guard: (typeof GUARDS)[number] | null;
}

export const DEFAULT_STP_PORT: StpPortSettings = { cost: null, guard: null };

/** A tree's ID is a VLAN ID or an MST instance number. The value is also the command's keyword. */
export type TreeKind = 'vlan' | 'mst';

export interface StpConfig {
  /** Keyed by tree ID. A tree with the default priority is absent. */
  priorities: Record<string, number>;
  ports: Record<string, StpPortSettings>;
  context: {
    treeKind: TreeKind;
    /** VLAN lists keyed by MST instance. Instance 0 has every other VLAN. */
    mstVlans: Record<string, string>;
    maxCost: number;
    /** With `peer-switch`, both vPC peers act as one bridge and need equal priorities. */
    hasPeerSwitch: boolean;
    /** Keyed by interface name. These per-VLAN and per-instance lines override the port's cost. */
    portOverrides: Record<string, string[]>;
  };
}

export function parseGuard(value: unknown): StpPortSettings['guard'] {
  return GUARDS.find((guard) => guard === value) ?? null;
}

export function parseTreeIds(treeList: string): number[] {
  return parseIdList(treeList, 0) ?? [];
}

/** Later assignments override earlier ones. */
export function assignPriorities(
  priorities: StpConfig['priorities'],
  assignments: { treeIds: number[]; priority: number }[],
): StpConfig['priorities'] {
  const result = { ...priorities };
  for (const { treeIds, priority } of assignments) {
    for (const treeId of treeIds) {
      if (priority === DEFAULT_PRIORITY) delete result[treeId];
      else result[treeId] = priority;
    }
  }
  return result;
}

/** One entry per priority, lowest first, as a switch prints them. */
export function groupByPriority(
  priorities: StpConfig['priorities'],
): { priority: number; treeList: string }[] {
  const treeIds = Object.keys(priorities).map(Number);
  return PRIORITIES.map((priority) => ({
    priority,
    treeList: formatVlanList(treeIds.filter((treeId) => priorities[treeId] === priority)),
  })).filter(({ treeList }) => treeList !== '');
}

export function createPriorityFormSchema({ context: { treeKind } }: StpConfig) {
  return z.object({
    treeIds: createParsedSchema(
      (text) => {
        const treeIds = parseIdList(text, treeKind === 'mst' ? 0 : 1);
        return treeIds?.length ? treeIds : null;
      },
      t(treeKind === 'mst' ? 'layer2Areas.stp.form.invalidInstances' : 'validation.vlanList'),
    ),
    priority: z.literal(PRIORITIES),
  });
}

export function createStpPortFormSchema({ context }: StpConfig) {
  return z.object({
    interfaceNames: portNamesSchema,
    cost: createOptionalSchema(createIntegerSchema(1, context.maxCost)),
    guard: z.enum(['default', ...GUARDS]).transform(parseGuard),
  });
}
