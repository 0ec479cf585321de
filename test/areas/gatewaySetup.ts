import { createNodeBody } from '../../src/lib/config/shared/iosxe/planning';
import { NATIVE_PATH } from '../../src/lib/drivers/iosxe/paths';
import type { RestconfWrite } from '../../src/lib/drivers/operation';
import type { Platform } from '../../src/lib/model/platform';
import type { TestConnection } from '../createTestEnvironment';

export function createPut(path: string, value: unknown): RestconfWrite {
  return {
    method: 'PUT',
    path: `${NATIVE_PATH}/${path}`,
    body: createNodeBody(`${NATIVE_PATH}/${path}`, value),
  };
}

/** Adds Vlan77 with 10.77.0.2/24, which is not on the management path. */
export function addGatewayInterface(
  { simulatedSwitch }: Pick<TestConnection, 'simulatedSwitch'>,
  platform: Platform,
): void {
  simulatedSwitch.device.applyOperatorEdit(
    platform === 'nxos'
      ? ['interface Vlan77', 'ip address 10.77.0.2/24']
      : [
          createPut('interface/Vlan=77', {
            name: 77,
            ip: { address: { primary: { address: '10.77.0.2', mask: '255.255.255.0' } } },
          }),
        ],
  );
}

export const hsrpGroup = {
  protocol: 'hsrp',
  interfaceName: 'Vlan77',
  groupId: 300,
  virtualAddress: '10.77.0.1',
  hsrpVersion: 2,
} as const;
