import { maskSecrets } from '../../model/secret';
import { formatVrfKeyword, joinKeywords } from '../shared/commandText';
import { DEFAULT_TRAP_PORT, type SnmpConfig, type SnmpUser, type TrapHost } from './schema';

export function formatUserCommand(username: string, user: SnmpUser): string {
  return joinKeywords(
    `snmp-server user ${username}`,
    user.groupName,
    user.authPassword && `auth ${user.authAlgorithm} ${user.authPassword.secret}`,
    user.privacyPassword && `priv ${user.privacyAlgorithm} ${user.privacyPassword.secret}`,
  );
}

export function formatPortKeyword(port: number): string | null {
  return port === DEFAULT_TRAP_PORT ? null : `udp-port ${port}`;
}

export function formatHostCommand(
  host: string,
  { usesInforms, version, community, user, port }: TrapHost,
): string {
  return joinKeywords(
    `snmp-server host ${host} ${usesInforms ? 'informs' : 'traps'} version ${version}`,
    user ? `${user.securityLevel} ${user.username}` : community?.secret,
    formatPortKeyword(port),
  );
}

export function formatMaskedHost([host, trapHost]: [string, TrapHost]): string {
  return joinKeywords(formatHostCommand(host, maskSecrets(trapHost)), formatVrfKeyword(trapHost.vrfName));
}

export function formatSnmpConfig({ settings, communities, users, hosts }: SnmpConfig): string[] {
  return [
    ...Object.entries(settings).flatMap(([keyword, text]) => (text ? `snmp-server ${keyword} ${text}` : [])),
    ...Object.values(communities.byNumber).map(({ string, access, aclName }) =>
      joinKeywords(`snmp-server community ${string.secret} ${access}`, aclName),
    ),
    ...Object.entries(users).map(([username, user]) => formatUserCommand(username, user)),
    ...Object.entries(hosts).map(formatMaskedHost),
  ];
}
