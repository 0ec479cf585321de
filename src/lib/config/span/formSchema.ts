import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import { sortNaturally } from '../../model/naturalSort';
import {
  createIntegerSchema,
  createIpAddressSchema,
  createSelectedNumberSchema,
  createWordSchema,
} from '../../validation/fieldSchemas';
import { setObject } from '../objectChanges';
import { portNamesSchema } from '../shared/layer2Ports';
import {
  type Direction,
  DIRECTIONS,
  EMPTY_SESSION,
  setRemoteVlanIds,
  type SpanConfig,
  type SpanSession,
} from './schema';

const MAX_ERSPAN_ID = 1023;
const MAX_VRF_NAME_LENGTH = 32;

function isSessionIdUsed({ sessions, context }: SpanConfig, sessionId: number): boolean {
  return sessionId in sessions || sessionId in context.unmodelledLines;
}

function findFreeSessionId(config: SpanConfig): number {
  let sessionId = 1;
  while (isSessionIdUsed(config, sessionId)) sessionId++;
  return sessionId;
}

/** The form holds the fields of every type. The direction `mixed` keeps each source's own. */
export function createSessionFormValues(config: SpanConfig, sessionId = findFreeSessionId(config)) {
  const session = config.sessions[sessionId] ?? { ...EMPTY_SESSION, isEnabled: true };
  const [direction = 'both', otherDirection] = new Set(
    Object.values({ ...session.sourcePorts, ...session.sourceVlans }),
  );
  return {
    sessionId: String(sessionId),
    type: session.type,
    isEnabled: session.isEnabled,
    sources: {
      portNames: Object.keys(session.sourcePorts),
      vlanIds: Object.keys(session.sourceVlans).map(Number),
      direction: otherDirection ? ('mixed' as const) : direction,
    },
    destinationPortNames: session.destinationPortNames,
    remoteVlanId: session.remoteVlanId,
    destinationAddress: session.destinationAddress ?? '',
    originAddress: config.settings.originAddress ?? '',
    erspanId: String(session.erspanId ?? sessionId),
    vrfName: session.vrfName ?? DEFAULT_VRF_NAME,
  };
}

function createSourcesSchema({ canMixSources, maxSourceVlanCount }: SpanConfig['context']) {
  return z
    .object({
      portNames: z.array(z.string()),
      vlanIds: z.array(z.number()),
      direction: z.enum([...DIRECTIONS, 'mixed']),
    })
    .refine(({ portNames, vlanIds }) => portNames.length + vlanIds.length > 0, {
      path: ['portNames'],
      message: t('layer2Areas.span.form.chooseSource'),
    })
    .refine(({ portNames, vlanIds }) => canMixSources || portNames.length === 0 || vlanIds.length === 0, {
      path: ['vlanIds'],
      message: t('layer2Areas.span.form.mixedSources'),
    })
    .refine(({ vlanIds }) => vlanIds.length <= maxSourceVlanCount, {
      path: ['vlanIds'],
      message: t('layer2Areas.span.form.oneSourceVlan'),
    });
}

/** Validates only the fields of the chosen type. `editedSessionId` is undefined for a new session. */
export function createSessionFormSchema(config: SpanConfig, editedSessionId?: number) {
  const commonSchema = z.object({
    sessionId: createIntegerSchema(1, config.context.maxSessionId).refine(
      (sessionId) => sessionId === editedSessionId || !isSessionIdUsed(config, sessionId),
      t('layer2Areas.span.form.idExists'),
    ),
    isEnabled: z.boolean(),
  });
  const { minDestinationVlanId } = config.context;
  const sources = createSourcesSchema(config.context);
  const destinationPortNames = portNamesSchema.transform((names) => sortNaturally(names));
  const remoteVlanId = createSelectedNumberSchema(t('layer2Areas.span.form.chooseRemoteVlan'));

  return z.discriminatedUnion('type', [
    commonSchema.extend({ type: z.literal('local'), sources, destinationPortNames }),
    commonSchema.extend({
      type: z.literal('rspanSource'),
      sources,
      remoteVlanId: remoteVlanId.refine(
        (vlanId) => vlanId >= minDestinationVlanId,
        t('layer2Areas.span.form.remoteVlanTooLow', { minDestinationVlanId }),
      ),
    }),
    commonSchema.extend({ type: z.literal('rspanDestination'), remoteVlanId, destinationPortNames }),
    commonSchema.extend({
      type: z.literal('erspanSource'),
      sources,
      destinationAddress: createIpAddressSchema('ipv4'),
      originAddress: createIpAddressSchema('ipv4'),
      erspanId: createIntegerSchema(1, MAX_ERSPAN_ID),
      vrfName: createWordSchema(MAX_VRF_NAME_LENGTH),
    }),
  ]);
}

export type SessionFormValues = z.input<ReturnType<typeof createSessionFormSchema>>;
export type SessionFormOutput = z.output<ReturnType<typeof createSessionFormSchema>>;
type Sources = z.output<ReturnType<typeof createSourcesSchema>>;

function assignDirections(
  names: (string | number)[],
  direction: Sources['direction'],
  currentDirections: Record<string, Direction> = {},
) {
  return Object.fromEntries(
    names.map((name) => [name, direction === 'mixed' ? (currentDirections[name] ?? 'both') : direction]),
  );
}

/** Includes what the session depends on: `remote-span` on its VLAN, or the ERSPAN origin address. */
export function applySessionForm(
  config: SpanConfig,
  {
    sessionId,
    sources,
    originAddress,
    ...fields
  }: SessionFormOutput & { sources?: Sources; originAddress?: string },
): SpanConfig {
  const currentSession = config.sessions[sessionId];
  const session: SpanSession = { ...EMPTY_SESSION, ...fields };
  if (sources) {
    session.sourcePorts = assignDirections(sources.portNames, sources.direction, currentSession?.sourcePorts);
    session.sourceVlans = assignDirections(sources.vlanIds, sources.direction, currentSession?.sourceVlans);
  }
  const desiredConfig = setObject(config, 'sessions', String(sessionId), session);
  if (originAddress) return setObject(desiredConfig, 'settings', 'originAddress', originAddress);
  if (session.remoteVlanId === null) return desiredConfig;
  return setRemoteVlanIds(desiredConfig, [...config.settings.remoteVlanIds, session.remoteVlanId]);
}
