import { type AaaConfig, type AaaServer, getMethodGroupName, PROTOCOL_KEYWORDS } from './schema';

export function isGroupUsed({ methodLists, context }: AaaConfig, groupName: string): boolean {
  const loginGroupNames = Object.values(methodLists).flat().map(getMethodGroupName);
  return [...loginGroupNames, ...context.otherUsedGroupNames].includes(groupName);
}

export function listServerGroupNames({ groups }: AaaConfig, server: AaaServer): string[] {
  return Object.entries(groups).flatMap(([groupName, { protocol, serverNames }]) =>
    protocol === server.protocol && serverNames.includes(server.name) ? groupName : [],
  );
}

export function isServerUsed(config: AaaConfig, server: AaaServer): boolean {
  const groupNames = [PROTOCOL_KEYWORDS[server.protocol], ...listServerGroupNames(config, server)];
  return groupNames.some((groupName) => isGroupUsed(config, groupName));
}

/** The built-in groups that have a server. */
export function listBuiltInGroupNames({ servers, context }: AaaConfig): string[] {
  return context.builtInProtocols
    .filter((protocol) => Object.values(servers).some((server) => server.protocol === protocol))
    .map((protocol) => PROTOCOL_KEYWORDS[protocol]);
}
