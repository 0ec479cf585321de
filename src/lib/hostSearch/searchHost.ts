import { type FleetProgress, type FleetTask, runFleetOperation } from '../fleet/runFleetOperation';
import type { SwitchProfile } from '../profiles/SwitchProfile';
import type { StoreContext } from '../store/profileCommands';
import type { HostResult } from './HostResult';
import type { ArpObservation, PortObservation } from './observations';
import {
  observeIpAddress,
  observeMacAddress,
  observeRoutedPort,
  observeSavedAddress,
} from './observeAddress';
import { observeText } from './observeText';
import type { HostQuery } from './parseHostQuery';
import { getResultKey, resolveAddressResults, resolveTextResults } from './resolveResults';

/** What the switches have reported so far. */
export interface HostSearch {
  query: HostQuery;
  /** Epoch milliseconds. */
  startedAt: number;
  profiles: readonly SwitchProfile[];
  progress: FleetProgress;
  portObservations: PortObservation[];
  arpObservations: ArpObservation[];
}

interface HostSearchOptions {
  signal?: AbortSignal;
  onProgress?(search: HostSearch): void;
}

/**
 * Asks every switch instead of following one path hop by hop, so that an unreachable or unsaved switch in the
 * middle does not hide the edge port. Never rejects.
 */
export async function searchHost(
  context: StoreContext,
  profiles: readonly SwitchProfile[],
  query: HostQuery,
  { signal, onProgress }: HostSearchOptions = {},
): Promise<HostSearch> {
  const startedAt = context.services.clock.getCurrentTime();
  const portObservations = query.type === 'ipAddress' ? observeSavedAddress(query.value, profiles) : [];
  const arpObservations: ArpObservation[] = [];

  function createMacTask(macAddress: string, vlanId: number | null): FleetTask {
    return async (fleetSwitch) => {
      portObservations.push(...(await observeMacAddress(fleetSwitch, { macAddress, vlanId }, profiles)));
    };
  }

  const resolveIpAddress: FleetTask = async (fleetSwitch, addTask) => {
    for (const arp of await observeIpAddress(fleetSwitch, query.value)) {
      const { macAddress, vlanId } = arp;
      const isKnown = arpObservations.some(
        (other) => other.macAddress === macAddress && other.vlanId === vlanId,
      );
      arpObservations.push(arp);
      if (!isKnown) addTask(createMacTask(macAddress, vlanId));
      const routedPort = await observeRoutedPort(fleetSwitch.driver, arp, profiles);
      if (routedPort) portObservations.push(routedPort);
    }
  };

  const matchText: FleetTask = async (fleetSwitch) => {
    portObservations.push(...(await observeText(fleetSwitch, query.value, profiles)));
  };

  function createSnapshot(progress: FleetProgress): HostSearch {
    return {
      query,
      startedAt,
      profiles,
      progress,
      portObservations: [...portObservations],
      arpObservations: [...arpObservations],
    };
  }

  const firstTasks = {
    ipAddress: resolveIpAddress,
    macAddress: createMacTask(query.value, null),
    text: matchText,
  };
  const finalProgress = await runFleetOperation(context, profiles, firstTasks[query.type], {
    signal,
    onProgress: (progress) => onProgress?.(createSnapshot(progress)),
  });
  return createSnapshot(finalProgress);
}

/** The results do not depend on the order in which the switches answered. */
export function listHostResults(search: HostSearch): HostResult[] {
  const indexesById = new Map(search.profiles.map(({ id }, index) => [id, index]));
  function sortByProfile<Item extends { profile: SwitchProfile }>(items: Item[]): Item[] {
    const getIndex = ({ profile }: Item) => indexesById.get(profile.id) ?? 0;
    return [...items].sort((left, right) => getIndex(left) - getIndex(right));
  }

  const ports = sortByProfile(search.portObservations);
  if (search.query.type === 'text') return resolveTextResults(ports);
  // An address that is searched in one VLAN and in all of them is observed twice.
  const distinctPorts = new Map(ports.map((observation) => [getResultKey({ observation }), observation]));
  return resolveAddressResults(
    [...distinctPorts.values()],
    sortByProfile(search.arpObservations),
    search.progress.pendingIds,
  );
}
