import { z } from 'zod';
import { t } from '../../i18n/i18n';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import { createIntegerSchema, createIpAddressSchema, createWordSchema } from '../../validation/fieldSchemas';
import { parseField } from '../../validation/parseField';
import { reportFieldErrors } from '../../validation/reportFieldErrors';
import { createRoutedInterfaceSchema } from '../shared/transitInterfaces';
import { type BfdConfig, type BfdInterface, type BfdNextHop, type BfdTimers, getNextHopKey } from './schema';

/** Slow enough for a switch that runs its sessions in software. */
const SUGGESTED_TIMERS: BfdTimers = { transmitMs: 250, receiveMs: 250, multiplier: 3 };

export function getTimerFieldValues(timers: BfdTimers | null | undefined): Record<keyof BfdTimers, string> {
  const { transmitMs, receiveMs, multiplier } = timers ?? SUGGESTED_TIMERS;
  return { transmitMs: String(transmitMs), receiveMs: String(receiveMs), multiplier: String(multiplier) };
}

export function createBfdTimersFormSchema({ context }: BfdConfig) {
  const intervalSchema = createIntegerSchema(50, context.maxIntervalMs);
  return z.object({
    transmitMs: intervalSchema,
    receiveMs: intervalSchema,
    multiplier: createIntegerSchema(context.minMultiplier, 50),
  });
}

/** `editedName` is undefined for a new template. */
export function createBfdTemplateFormSchema(config: BfdConfig, editedName: string | undefined) {
  return createBfdTimersFormSchema(config).extend({
    name: createWordSchema(32).refine(
      (name) => name === editedName || !Object.hasOwn(config.templates, name),
      t('configure.nameExists'),
    ),
  });
}

/** A chosen template replaces the timers. */
export function createBfdInterfaceFormSchema(config: BfdConfig) {
  const timerSchemas = createBfdTimersFormSchema(config).shape;
  return z
    .object({
      interfaceName: createRoutedInterfaceSchema(Object.keys(config.context.interfaceVrfs)),
      templateName: z.enum(['', ...Object.keys(config.templates)]),
      transmitMs: z.string(),
      receiveMs: z.string(),
      multiplier: z.string(),
    })
    .transform(({ interfaceName, templateName, ...fields }, refinement) => {
      const parseTimer = (name: keyof BfdTimers) =>
        parseField(timerSchemas[name], fields[name], refinement, name);
      const timers = templateName
        ? null
        : {
            transmitMs: parseTimer('transmitMs'),
            receiveMs: parseTimer('receiveMs'),
            multiplier: parseTimer('multiplier'),
          };
      const settings: BfdInterface = { timers, templateName: templateName || null };
      return { interfaceName, settings };
    });
}

export function createBfdNextHopFormSchema(config: BfdConfig) {
  return z
    .object({
      interfaceName: createRoutedInterfaceSchema(Object.keys(config.context.interfaceVrfs)),
      nextHop: createIpAddressSchema(),
    })
    .transform(
      reportFieldErrors((values) => ({
        nextHop: getNextHopKey(values) in config.nextHops && t('routingAreas.bfd.form.nextHopExists'),
      })),
    )
    .transform((values): BfdNextHop => ({
      ...values,
      vrfName: config.context.interfaceVrfs[values.interfaceName] ?? DEFAULT_VRF_NAME,
    }));
}
