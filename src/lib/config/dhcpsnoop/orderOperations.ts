import { listObjectChanges } from '../objectChanges';
import { DEFAULT_SNOOPING_PORT, type DhcpSnoopingConfig, type SnoopingPort } from './schema';

interface PlatformPlan<Operation> {
  planPort(interfaceName: string, before: SnoopingPort, after: SnoopingPort): Operation[];
  /** Option 82 and the VLAN list. */
  settingOperations: Operation[];
  /** Turns snooping on or off. */
  stateOperations: Operation[];
}

/** Ports gain trust before snooping starts and lose it after snooping stops, so no DHCP reply is dropped between. */
export function orderOperations<Operation>(
  currentConfig: DhcpSnoopingConfig,
  desiredConfig: DhcpSnoopingConfig,
  { planPort, settingOperations, stateOperations }: PlatformPlan<Operation>,
): Operation[] {
  const portChanges = listObjectChanges(currentConfig.ports, desiredConfig.ports);
  const planPorts = ({ isTrusted }: { isTrusted: boolean }) =>
    portChanges.flatMap(({ key, before = DEFAULT_SNOOPING_PORT, after = DEFAULT_SNOOPING_PORT }) =>
      after.isTrusted === isTrusted ? planPort(key, before, after) : [],
    );
  const globalOperations = desiredConfig.settings.global.isEnabled
    ? [...settingOperations, ...stateOperations]
    : [...stateOperations, ...settingOperations];
  return [...planPorts({ isTrusted: true }), ...globalOperations, ...planPorts({ isTrusted: false })];
}
