import type { SystemResources } from './hardware';
import { computeInterfaceActivity, type InterfaceActivity, type InterfaceSample } from './interfaceActivity';
import type { SwitchInterface } from './interfaces';
import type { Overview } from './overview';

/** Ten minutes at the default poll interval. */
export const MAX_HISTORY_LENGTH = 21;

export const HIGH_USAGE_PERCENT = 85;

/** A switch refreshes its counters every few seconds, so a shorter interval would report a false zero. */
const MIN_SAMPLE_INTERVAL_MS = 5000;

export interface InterfaceHistory {
  lastSample: InterfaceSample;
  /** Oldest first. */
  activities: InterfaceActivity[];
}

export interface ResourceSample {
  capturedAt: number;
  cpuPercent: number | null;
  memoryPercent: number | null;
}

/** The latest overview with a bounded history of the polls before it. It is never persisted. */
export interface OverviewWithHistory extends Overview {
  interfaceHistories: Record<string, InterfaceHistory>;
  resourceSamples: ResourceSample[];
}

export function computeMemoryPercent(resources: SystemResources | null): number | null {
  if (!resources?.memoryTotalBytes || resources.memoryUsedBytes === null) return null;
  return (resources.memoryUsedBytes / resources.memoryTotalBytes) * 100;
}

function appendInterfaceSample(
  history: InterfaceHistory | undefined,
  switchInterface: SwitchInterface,
  capturedAt: number,
): InterfaceHistory {
  const activity = computeInterfaceActivity(history?.lastSample, switchInterface, capturedAt);
  const isTooSoon = history && Math.abs(capturedAt - history.lastSample.capturedAt) < MIN_SAMPLE_INTERVAL_MS;
  if (isTooSoon && !activity.wereCountersReset) return history;
  return {
    lastSample: { capturedAt, counters: switchInterface.counters },
    activities: [...(history?.activities ?? []), activity].slice(-MAX_HISTORY_LENGTH),
  };
}

export function appendOverview(
  previous: OverviewWithHistory | undefined,
  overview: Overview,
): OverviewWithHistory {
  const { capturedAt, interfaces, resources } = overview;
  const interfaceHistories: Record<string, InterfaceHistory> = {};
  for (const switchInterface of interfaces.data ?? []) {
    const history = previous?.interfaceHistories[switchInterface.name];
    interfaceHistories[switchInterface.name] = appendInterfaceSample(history, switchInterface, capturedAt);
  }
  const resourceSample = {
    capturedAt,
    cpuPercent: resources.data?.cpuPercent ?? null,
    memoryPercent: computeMemoryPercent(resources.data),
  };
  const resourceSamples = [...(previous?.resourceSamples ?? []), resourceSample].slice(-MAX_HISTORY_LENGTH);
  return { ...overview, interfaceHistories, resourceSamples };
}

/** Whole minutes from the first minute on, because polls drift by a few seconds. */
export function computeSpanSeconds(samples: readonly { capturedAt: number }[]): number {
  const spanSeconds = ((samples.at(-1)?.capturedAt ?? 0) - (samples[0]?.capturedAt ?? 0)) / 1000;
  return spanSeconds < 60 ? spanSeconds : Math.round(spanSeconds / 60) * 60;
}
