import type { StackMember } from '../../../model/hardware';
import { readNumber, readRows, readString } from '../../replyValues';
import { readEnum, requireNumber } from './leafValues';

const ROLES: Record<string, StackMember['role']> = {
  'role-active': 'active',
  'role-standby': 'standby',
  'role-member': 'member',
};

export function parseStackMembers(nodes: unknown): StackMember[] {
  return readRows(nodes, 'stack-node').map((node) => ({
    number: requireNumber(node['chassis-number'], 'stack-node/chassis-number'),
    role: readEnum(node.role, ROLES),
    isReady: node['node-state'] === 'state-ready',
    serial: readString(node['serial-number']),
    priority: readNumber(node.priority),
  }));
}
