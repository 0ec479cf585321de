import { loggingArea } from '../../src/lib/config/logging/area';
import type { LoggingConfig, LoggingSettings, Severity } from '../../src/lib/config/logging/schema';
import { removeObject } from '../../src/lib/config/objectChanges';
import { setServer } from '../../src/lib/config/shared/remoteServers';
import type { AreaScenario } from './runAreaScenario';
import {
  HOST,
  MANAGEMENT_PORTS,
  MANAGEMENT_VRFS,
  createStep,
  createDestructiveStep,
  mergeNative,
  findServerKey,
} from './managementSteps';

function setLoggingServer(config: LoggingConfig, vrfName: string, severity: Severity): LoggingConfig {
  const server = { host: HOST, vrfName, severity: config.settings.serverSeverity ? null : severity };
  return setServer(config, server, findServerKey(config));
}

function setLoggingSettings(config: LoggingConfig, settings: Partial<LoggingSettings>): LoggingConfig {
  return { ...config, settings: { ...config.settings, ...settings } };
}

export const loggingScenario: AreaScenario<LoggingConfig> = {
  name: 'logging',
  area: loggingArea,
  steps: [
    createStep('add a server', (config) => setLoggingServer(config, 'default', 'notifications')),
    createDestructiveStep(
      'move it to another VRF',
      (config, platform) => setLoggingServer(config, MANAGEMENT_VRFS[platform], 'errors'),
      {
        nxos: {
          operations: [`logging server ${HOST} 5 port 1514 facility local3`],
          expectedText: 'port 1514 facility local3',
        },
        iosxe: { operations: mergeNative({ logging: { facility: 'local3' } }), expectedText: 'local3' },
      },
    ),
    createDestructiveStep('delete it', (config) => removeObject(config, 'servers', findServerKey(config))),
    createStep('change every setting', (config) =>
      setLoggingSettings(config, {
        serverSeverity: config.settings.serverSeverity && 'warnings',
        sourceInterface: 'Vlan99',
        bufferBytes: 65_536,
        bufferSeverity: 'informational',
        historySize: 300,
        historySeverity: 'notifications',
      }),
    ),
    createStep('restore the defaults', (config) =>
      setLoggingSettings(config, { sourceInterface: null, ...config.context.defaults }),
    ),
    createDestructiveStep('keep only a server in the management VRF', (config, platform) =>
      setLoggingServer({ ...config, servers: {} }, MANAGEMENT_VRFS[platform], 'errors'),
    ),
    createStep('send from the management port', (config, platform) =>
      setLoggingSettings(config, { sourceInterface: MANAGEMENT_PORTS[platform] }),
    ),
    createStep('clear that source', (config) => setLoggingSettings(config, { sourceInterface: null })),
  ],
};
