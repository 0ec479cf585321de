import { t } from '../../i18n/i18n';
import { parseHost } from '../../model/host';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import { hostSchema } from '../../validation/fieldSchemas';
import type { ChangeSummary } from '../ConfigArea';
import { listConfigEdits } from '../configEdits';
import type { Impact } from '../impact';
import { formatChangeTitle, listObjectChanges } from '../objectChanges';
import { createImpact } from './findings';
import { findDistributionRefusal } from './nxos/distribution';
import type { UnmodelledOptions } from './unmodelledOptions';

/** An NTP or syslog server. */
export interface RemoteServer extends UnmodelledOptions {
  host: string;
  vrfName: string;
}

type ServerAreaId = 'ntp' | 'logging';

interface ServerConfig {
  servers: Record<string, RemoteServer>;
  context: { unmodelledLines: string[] };
}

/** IOS-XE can list one host in several VRFs, so the key holds both. */
export function indexServers<Server extends RemoteServer>(servers: Server[]): Record<string, Server> {
  return Object.fromEntries(servers.map((server) => [`${server.host} ${server.vrfName}`, server]));
}

/** Adds `server` in place of the one at `editedKey`, whose key changes with its VRF. */
export function setServer<Server extends RemoteServer, Config extends { servers: Record<string, Server> }>(
  config: Config,
  server: Server,
  editedKey = '',
): Config {
  const { [editedKey]: editedServer, ...otherServers } = config.servers;
  return { ...config, servers: { ...otherServers, ...indexServers([{ ...editedServer, ...server }]) } };
}

/** An edited host is fixed, and keeps the switch's spelling. */
export function createNewHostSchema(existingHosts: string[], editedHost?: string) {
  const canonicalHosts = existingHosts.map(parseHost);
  return hostSchema
    .refine(
      (host) => editedHost !== undefined || !canonicalHosts.includes(host),
      t('managementAreas.hostExists'),
    )
    .transform((host) => editedHost ?? host);
}

export function describeServerChange(
  areaId: ServerAreaId,
  currentConfig: ServerConfig,
  desiredConfig: ServerConfig,
): ChangeSummary {
  const changes = listObjectChanges(currentConfig.servers, desiredConfig.servers);
  const host = (changes[0]?.before ?? changes[0]?.after)?.host;
  const objectName = host
    ? t(`managementAreas.${areaId}.serverName`, { host })
    : t(`managementAreas.${areaId}.settingsName`);
  return {
    title: formatChangeTitle(listConfigEdits(currentConfig, desiredConfig), objectName),
    objectName,
    isDestructive: changes.some(({ after }) => !after),
    scope: {},
  };
}

export function findServerRefusal(
  areaId: ServerAreaId,
  { servers, context }: ServerConfig,
  desiredConfig: ServerConfig,
): string | null {
  const changesServers = listObjectChanges(servers, desiredConfig.servers).length > 0;
  return changesServers ? findDistributionRefusal(areaId, context.unmodelledLines) : null;
}

export function assessLastServer(
  areaId: ServerAreaId,
  currentConfig: ServerConfig,
  desiredConfig: ServerConfig,
): Impact[] {
  if (Object.keys(currentConfig.servers).length === 0 || Object.keys(desiredConfig.servers).length > 0)
    return [];
  return [createImpact('warning', `managementAreas.${areaId}.lastServer`)];
}

/** A new server is most likely reached as the existing ones are. */
export function suggestVrfName(objects: Record<string, { vrfName: string }>): string {
  return Object.values(objects)[0]?.vrfName ?? DEFAULT_VRF_NAME;
}
