import { abbreviateInterfaceName } from '../../model/interfaceName';
import type { AreaProblem } from '../ConfigArea';
import { createProblem } from '../shared/findings';
import type { PrivateVlanConfig } from './schema';

/** Ports without VLANs, or with a secondary VLAN that is not associated with their primary VLAN. */
export function listUnassociatedPortNames({ vlans, ports }: PrivateVlanConfig): string[] {
  return Object.entries(ports)
    .filter(
      ([, { primaryVlanId, secondaryVlanIds }]) =>
        primaryVlanId === null ||
        secondaryVlanIds.some((vlanId) => !vlans[primaryVlanId]?.secondaryVlanIds.includes(vlanId)),
    )
    .map(([interfaceName]) => interfaceName);
}

export function listPrivateVlanProblems(config: PrivateVlanConfig): AreaProblem[] {
  return listUnassociatedPortNames(config).map((interfaceName) =>
    createProblem('warning', 'layer2Areas.pvlan.problem', {
      portName: abbreviateInterfaceName(interfaceName),
    }),
  );
}
