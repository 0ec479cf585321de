import { getInterfaceKind } from '../../../../src/lib/model/interfaceName';
import type { SwitchDefinition } from '../../SwitchDefinition';

export interface StackMember {
  memberNumber: number;
  role: 'active' | 'standby' | 'member';
  serial: string;
}

/** A port's first number is its stack member: GigabitEthernet2/0/1 is on member 2. */
export function getMemberNumber(portName: string): number {
  return Number(/\d+/.exec(portName)?.[0]);
}

export function listStackMembers({ interfaces, serial }: SwitchDefinition): StackMember[] {
  const ports = interfaces.filter(({ name }) => getInterfaceKind(name) === 'physical');
  const leadingRoles = ['active', 'standby'] as const;
  return [...new Set(ports.map(({ name }) => getMemberNumber(name)))].map((memberNumber, index) => ({
    memberNumber,
    role: leadingRoles[index] ?? 'member',
    serial: index === 0 ? serial : `${serial.slice(0, -3)}${memberNumber}${serial.slice(-2)}`,
  }));
}
