import { type RemoteServer } from '../../src/lib/config/shared/remoteServers';
import type { Operation } from '../../src/lib/drivers/operation';
import { createNativePatch } from './plannerFixtures';
import type { ScenarioStep } from './runAreaScenario';

export const HOST = '192.0.2.40';
export const SECOND_HOST = '192.0.2.41';
export const MANAGEMENT_PORTS = { nxos: 'mgmt0', iosxe: 'GigabitEthernet0/0' };
export const MANAGEMENT_VRFS = { nxos: 'management', iosxe: 'Mgmt-vrf' };

export function createStep<Config>(
  name: string,
  editConfig: ScenarioStep<Config>['editConfig'],
  unmodelledSetting?: ScenarioStep<Config>['unmodelledSetting'],
): ScenarioStep<Config> {
  return { name, editConfig, unmodelledSetting, isDestructive: false };
}

export function createDestructiveStep<Config>(
  ...parameters: Parameters<typeof createStep<Config>>
): ScenarioStep<Config> {
  return { ...createStep(...parameters), isDestructive: true };
}

export function mergeNative(members: object): Operation[] {
  return [createNativePatch(members)];
}

export function findServerKey({ servers }: { servers: Record<string, RemoteServer> }): string {
  return Object.keys(servers).find((key) => key.startsWith(`${HOST} `)) ?? '';
}
