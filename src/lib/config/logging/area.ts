import type { ConfigArea } from '../ConfigArea';
import type { Impact } from '../impact';
import { formatVrfKeyword, joinKeywords } from '../shared/commandText';
import { createImpact } from '../shared/findings';
import { assessLastServer, describeServerChange, findServerRefusal } from '../shared/remoteServers';
import { iosxeLoggingPlanner } from './iosxe';
import { nxosLoggingPlanner } from './nxos';
import type { LoggingConfig, LoggingSettings } from './schema';

function formatSettings(settings: LoggingSettings): string[] {
  const valuesByKeywords = {
    'logging trap': settings.serverSeverity,
    'logging source-interface': settings.sourceInterface,
    'logging buffered': settings.isBufferEnabled ? settings.bufferSeverity : null,
    'logging buffered size': settings.isBufferEnabled ? settings.bufferBytes : null,
    'logging history': settings.historySeverity,
    'logging history size': settings.historySize,
  };
  return Object.entries(valuesByKeywords).flatMap(([keywords, value]) =>
    value === null ? [] : `${keywords} ${value}`,
  );
}

function assessBufferResize(before: LoggingSettings, after: LoggingSettings): Impact[] {
  if (!before.isBufferEnabled || before.bufferBytes === after.bufferBytes) return [];
  return [createImpact('warning', 'managementAreas.logging.bufferResized')];
}

export const loggingArea: ConfigArea<LoggingConfig> = {
  id: 'logging',
  nxos: nxosLoggingPlanner,
  iosxe: iosxeLoggingPlanner,

  formatConfig: ({ servers, settings }) => [
    ...Object.values(servers).map(({ host, vrfName, severity }) =>
      joinKeywords(`logging server ${host}`, severity, formatVrfKeyword(vrfName)),
    ),
    ...formatSettings(settings),
  ],

  describeChange: (currentConfig, desiredConfig) =>
    describeServerChange('logging', currentConfig, desiredConfig),

  findRefusal: (currentConfig, desiredConfig) => findServerRefusal('logging', currentConfig, desiredConfig),
  assessImpact: (currentConfig, desiredConfig) => [
    ...assessLastServer('logging', currentConfig, desiredConfig),
    ...assessBufferResize(currentConfig.settings, desiredConfig.settings),
  ],
};
