import type { DeviceState } from './DeviceState';
import { deriveInterfaceStates, type InterfaceState } from './interfaceStates';
import { appendLogMessage } from './syslog';

function recordLinkChange(state: DeviceState, previous: InterfaceState, current: InterfaceState): void {
  const { name, isUp, isShutdown } = current;
  const changedAt = state.getCurrentTime();
  const direction = isUp ? 'up' : 'down';
  // Accumulates the interval that ends now at the previous rate.
  state.counters.readCounters(name, previous.traffic);
  const flapCount = (state.linkChanges.get(name)?.flapCount ?? 0) + (isUp ? 0 : 1);
  state.linkChanges.set(name, { changedAt, flapCount });
  if (current.switchport?.mode === 'trunk' && current.channelGroupId === undefined) {
    state.topologyChanges = { changedAt, count: state.topologyChanges.count + 1 };
  }
  if (!isShutdown)
    appendLogMessage(state, 'LINK-3-UPDOWN', `Interface ${name}, changed state to ${direction}`);
  appendLogMessage(
    state,
    'LINEPROTO-5-UPDOWN',
    `Line protocol on Interface ${name}, changed state to ${direction}`,
  );
}

/** Derives the interfaces from a changed `state.config`, and records and logs each transition. */
export function updateInterfaceStates(state: DeviceState): void {
  const previousInterfaces = state.interfaces;
  state.interfaces = deriveInterfaceStates(state);
  for (const [name, current] of state.interfaces) {
    const previous = previousInterfaces.get(name);
    if (!previous) continue;
    if (current.isShutdown && !previous.isShutdown) {
      state.errDisabledNames.delete(name);
      appendLogMessage(state, 'LINK-5-CHANGED', `Interface ${name}, changed state to administratively down`);
    }
    if (current.isUp !== previous.isUp) recordLinkChange(state, previous, current);
  }
}

/** Clears every interface when `interfaceName` is omitted. */
export function clearInterfaceCounters(state: DeviceState, interfaceName?: string): void {
  state.counters.clearCounters(interfaceName);
  for (const name of interfaceName ? [interfaceName] : state.interfaces.keys()) {
    state.counterClearTimes.set(name, state.getCurrentTime());
  }
  const scope = interfaceName ? `interface ${interfaceName}` : 'all interfaces';
  appendLogMessage(state, 'CLEAR-5-COUNTERS', `Clear counter on ${scope} by vty0`);
}
