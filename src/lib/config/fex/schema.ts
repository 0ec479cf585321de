import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { sortNaturally } from '../../model/naturalSort';
import { createIntegerSchema, createOptionalSchema, createTextSchema } from '../../validation/fieldSchemas';
import { type ObjectChange, setObject } from '../objectChanges';

export interface Extender {
  /** null for the switch's default, such as `FEX0101`. */
  description: string | null;
  /** null without fabric ports, and where they are pinned statically, which the form does not edit. */
  channelId: number | null;
  /** The fabric ports, in natural order. */
  portNames: string[];
}

export interface FexConfig {
  settings: { isEnabled: boolean };
  /** Keyed by FEX ID. */
  extenders: Record<string, Extender>;
  context: {
    featureCommand: 'feature-set fex' | 'feature fex';
    needsInstallation: boolean;
    channelIds: number[];
    /** Members of any port-channel, and statically pinned fabric ports. */
    usedPortNames: string[];
    /** Keyed by FEX ID. */
    unmodelledLines: Record<string, string[]>;
  };
}

const MAX_DESCRIPTION_LENGTH = 20;

export function getDefaultDescription(fexId: number | string): string {
  return `FEX${String(fexId).padStart(4, '0')}`;
}

export function isStaticallyPinned({ channelId, portNames }: Extender): boolean {
  return channelId === null && portNames.length > 0;
}

export function isHostPort(interfaceName: string, fexId: string): boolean {
  return interfaceName.startsWith(`Ethernet${fexId}/1/`);
}

export function listPortChanges({ before, after }: ObjectChange<Extender>) {
  return {
    addedNames: after?.portNames.filter((name) => !before?.portNames.includes(name)) ?? [],
    removedNames: before?.portNames.filter((name) => !after?.portNames.includes(name)) ?? [],
  };
}

/** `editedFexId` is undefined for a new extender. */
export function createExtenderFormSchema({ extenders, context }: FexConfig, editedFexId: number | undefined) {
  const extender = editedFexId === undefined ? undefined : extenders[editedFexId];
  const maxDescriptionLength = Math.max(MAX_DESCRIPTION_LENGTH, extender?.description?.length ?? 0);
  const isPinned = extender !== undefined && isStaticallyPinned(extender);
  return z
    .object({
      fexId: extender
        ? z.string().transform(Number)
        : createIntegerSchema(100, 199).refine(
            (fexId) => !extenders[fexId],
            t('fabricAreas.fex.form.idExists'),
          ),
      description: createOptionalSchema(
        createTextSchema(maxDescriptionLength).regex(/^[^"]*$/, t('fabricAreas.fex.form.noQuotes')),
      ),
      channelId: createOptionalSchema(
        createIntegerSchema(1, 4096).refine(
          (channelId) => channelId === extender?.channelId || !context.channelIds.includes(channelId),
          t('fabricAreas.fex.form.channelExists'),
        ),
      ),
      portNames: z.array(z.string()).transform((names) => sortNaturally(names)),
    })
    .refine((values) => isPinned || !isStaticallyPinned(values), {
      path: ['channelId'],
      message: t('fabricAreas.fex.form.channelRequired'),
    });
}

/** Also turns the feature on. */
export function setExtender(
  config: FexConfig,
  { fexId, ...extender }: Extender & { fexId: number },
): FexConfig {
  const description = extender.description === getDefaultDescription(fexId) ? null : extender.description;
  return setObject({ ...config, settings: { isEnabled: true } }, 'extenders', String(fexId), {
    ...extender,
    description,
  });
}
