import type { SpanningTree, StpInstance, StpPort } from '../../../model/layer2';
import { memoizeReader, readNumber, type ReplyObject } from '../../replyValues';
import {
  parseRows,
  readBodyTable,
  readInterfaceName,
  readKeyword,
  readMacAddress,
  readTable,
} from '../nxosValues';
import { readDurationSeconds } from '../readDurationSeconds';

const PORT_ROLES = ['root', 'designated', 'alternate', 'backup', 'master', 'disabled'] as const;
const PORT_STATES = ['forwarding', 'blocking', 'learning', 'listening', 'broken', 'disabled'] as const;

function readPortState(row: ReplyObject): StpPort['state'] {
  const stateName = readKeyword(row.state);
  // The CLI prints BKN for a port that an inconsistency blocks.
  if (stateName !== 'forwarding' && readNumber(row.inconsistency)) return 'broken';
  return PORT_STATES.find((state) => state === stateName) ?? null;
}

function parsePort(row: ReplyObject, interfaceName: string | null): StpPort | null {
  if (!interfaceName) return null;
  const roleName = readKeyword(row.role);
  return {
    interfaceName,
    role: PORT_ROLES.find((role) => role === roleName) ?? null,
    state: readPortState(row),
    cost: readNumber(row.path_cost),
  };
}

function isMstTree(row: ReplyObject): boolean {
  return [row.tree_tree_type, row.tree_protocol].some((value) => readKeyword(value).startsWith('mst'));
}

function parseInstance(row: ReplyObject, readName: typeof readInterfaceName): StpInstance | null {
  const treeId = readNumber(row.tree_id);
  if (treeId === null) return null;
  const rootMacAddress = readMacAddress(row.tree_designated_root);
  const bridgeMacAddress = readMacAddress(row.bridge_mac);
  const isRoot = rootMacAddress !== null && rootMacAddress === bridgeMacAddress;
  return {
    name: isMstTree(row) ? `MST${treeId}` : `VLAN${String(treeId).padStart(4, '0')}`,
    vlanId: isMstTree(row) ? null : treeId,
    isRoot,
    rootMacAddress,
    rootPriority: readNumber(row.tree_designated_root_priority),
    rootCost: readNumber(row.root_path_cost),
    rootInterfaceName: isRoot ? null : readName(row.root_port_if_index),
    bridgeMacAddress,
    bridgePriority: readNumber(row.bridge_priority),
    topologyChangeCount: readNumber(row.topology_change_count),
    secondsSinceTopologyChange: readDurationSeconds(row.topology_change_time_since_last),
    ports: parseRows(readTable(row, 'port'), (port) => parsePort(port, readName(port.if_index))),
  };
}

/** Parses `show spanning-tree detail`. NX-OS runs only Rapid PVST+ or MST. */
export function parseSpanningTree(body: unknown): SpanningTree {
  const rows = readBodyTable(body, 'tree');
  if (rows.length === 0) return { mode: null, instances: [] };
  const readName = memoizeReader(readInterfaceName);
  return {
    mode: rows.some(isMstTree) ? 'mst' : 'rapidPvst',
    instances: parseRows(rows, (row) => parseInstance(row, readName)),
  };
}
