import { z } from 'zod';
import { readString } from '../../drivers/replyValues';
import { createIntegerSchema, createOptionalSchema } from '../../validation/fieldSchemas';
import { createNewHostSchema, type RemoteServer } from '../shared/remoteServers';
import type { UnmodelledOptions } from '../shared/unmodelledOptions';

/** Each index is the severity's number. */
export const SEVERITIES = [
  'emergencies',
  'alerts',
  'critical',
  'errors',
  'warnings',
  'notifications',
  'informational',
  'debugging',
] as const;
export type Severity = (typeof SEVERITIES)[number];

export interface LoggingServer extends RemoteServer {
  /** null where `settings.serverSeverity` applies to every server. */
  severity: Severity | null;
}

/** A setting that is not configured holds the switch's default, or null where that depends on the model. */
export interface LoggingSettings {
  /** null where each server has its own severity. */
  serverSeverity: Severity | null;
  sourceInterface: string | null;
  isBufferEnabled: boolean;
  bufferBytes: number | null;
  bufferSeverity: Severity;
  historySize: number | null;
  historySeverity: Severity | null;
}

export interface LoggingConfig {
  servers: Record<string, LoggingServer>;
  settings: LoggingSettings;
  context: {
    maxBufferBytes: number;
    defaults: Pick<LoggingSettings, 'bufferBytes' | 'historySize' | 'historySeverity'>;
    /** The Logs view reads the history table instead of the buffer. */
    isHistoryLogSource: boolean;
    /** Where each VRF has its own source interface, the VRF that `settings.sourceInterface` is for. */
    sourceVrfName?: string;
    /** The file that NX-OS uses as its buffer. */
    logFile?: UnmodelledOptions & { name: string };
    unmodelledLines: string[];
  };
}

export const MIN_BUFFER_BYTES = 4096;
const MAX_HISTORY_SIZE = 500;
const severitySchema = z.enum(SEVERITIES);

/** Both platforms report a severity as its number or its name. */
export function readSeverity(value: unknown): Severity | null {
  const text = readString(value);
  return SEVERITIES.find((name, index) => text === name || text === String(index)) ?? null;
}

export function createLoggingServerFormSchema({ servers }: LoggingConfig, editedServer?: LoggingServer) {
  return z.object({
    host: createNewHostSchema(
      Object.values(servers).map(({ host }) => host),
      editedServer?.host,
    ),
    vrfName: z.string(),
    severity: severitySchema.nullable(),
  });
}

export function createLoggingSettingsFormSchema({ context }: LoggingConfig) {
  return z.object({
    serverSeverity: severitySchema.nullable(),
    sourceInterface: z.string().nullable(),
    isBufferEnabled: z.boolean(),
    bufferBytes: createOptionalSchema(
      createIntegerSchema(MIN_BUFFER_BYTES, context.maxBufferBytes),
    ).transform((byteCount) => byteCount ?? context.defaults.bufferBytes),
    bufferSeverity: severitySchema,
    historySize: createOptionalSchema(createIntegerSchema(0, MAX_HISTORY_SIZE)).transform(
      (size) => size ?? context.defaults.historySize,
    ),
    historySeverity: severitySchema
      .nullable()
      .transform((severity) => severity ?? context.defaults.historySeverity),
  });
}
