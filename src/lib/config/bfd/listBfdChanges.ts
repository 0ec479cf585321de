import { listObjectChanges } from '../objectChanges';
import type { BfdConfig } from './schema';

export function listBfdChanges(currentConfig: BfdConfig, desiredConfig: BfdConfig) {
  const nextHopChanges = listObjectChanges(currentConfig.nextHops, desiredConfig.nextHops);
  return {
    /** The new global timers, or undefined when they stay. */
    globalTimers: listObjectChanges(currentConfig.global, desiredConfig.global)[0]?.after,
    templates: listObjectChanges(currentConfig.templates, desiredConfig.templates),
    interfaces: listObjectChanges(currentConfig.interfaces, desiredConfig.interfaces),
    addedNextHops: nextHopChanges.flatMap(({ after }) => after ?? []),
    removedNextHops: nextHopChanges.flatMap(({ before }) => before ?? []),
    hsrpBindings: listObjectChanges(currentConfig.hsrpBindings, desiredConfig.hsrpBindings),
  };
}

export type BfdChanges = ReturnType<typeof listBfdChanges>;
