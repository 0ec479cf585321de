import { z } from 'zod';
import { createNewHostSchema, type RemoteServer } from '../shared/remoteServers';

export interface NtpServer extends RemoteServer {
  isPreferred: boolean;
}

export interface NtpConfig {
  servers: Record<string, NtpServer>;
  settings: { sourceInterface: string | null };
  context: { unmodelledLines: string[] };
}

export function createNtpServerFormSchema({ servers }: NtpConfig, editedServer?: NtpServer) {
  return z.object({
    host: createNewHostSchema(
      Object.values(servers).map(({ host }) => host),
      editedServer?.host,
    ),
    vrfName: z.string(),
    isPreferred: z.boolean(),
  });
}
