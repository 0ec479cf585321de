import { ntpArea } from '../../src/lib/config/ntp/area';
import type { NtpConfig } from '../../src/lib/config/ntp/schema';
import { removeObject, setObject } from '../../src/lib/config/objectChanges';
import { setServer } from '../../src/lib/config/shared/remoteServers';
import type { AreaScenario } from './runAreaScenario';
import {
  HOST,
  MANAGEMENT_VRFS,
  createStep,
  createDestructiveStep,
  mergeNative,
  findServerKey,
} from './managementSteps';

function setNtpServer(config: NtpConfig, vrfName: string, isPreferred: boolean): NtpConfig {
  return setServer(config, { host: HOST, vrfName, isPreferred }, findServerKey(config));
}

export const ntpScenario: AreaScenario<NtpConfig> = {
  name: 'NTP',
  area: ntpArea,
  steps: [
    createStep('add a preferred server', (config) => setNtpServer(config, 'default', true)),
    createStep('stop preferring it', (config) => setNtpServer(config, 'default', false)),
    createDestructiveStep(
      'move it to another VRF',
      (config, platform) => setNtpServer(config, MANAGEMENT_VRFS[platform], false),
      {
        nxos: { operations: [`ntp server ${HOST} use-vrf default minpoll 5`], expectedText: 'minpoll 5' },
        iosxe: {
          operations: mergeNative({
            ntp: { 'Cisco-IOS-XE-ntp:server': { 'server-list': [{ 'ip-address': HOST, minpoll: 5 }] } },
          }),
          expectedText: 'minpoll',
        },
      },
    ),
    createDestructiveStep('delete it', (config) => removeObject(config, 'servers', findServerKey(config))),
    createStep('set the source', (config) => setObject(config, 'settings', 'sourceInterface', 'Vlan99')),
    createStep('clear the source', (config) => setObject(config, 'settings', 'sourceInterface', null)),
  ],
};
