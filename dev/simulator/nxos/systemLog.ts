import { hashText } from '../counters';
import { getValue } from './engine/configTree';
import { formatTime } from './formatting';
import { readInterfaceStates, type InterfaceState } from './interfaceStates';
import type { NxosState } from './NxosState';

const MAX_LOG_LINE_COUNT = 2000;
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const DOWN_MNEMONICS: Record<string, string> = {
  'Administratively down': '5-IF_DOWN_ADMIN_DOWN',
  'BPDUGuard errDisable': '2-IF_DOWN_ERROR_DISABLED',
  linkFlapErrDisabled: '2-IF_DOWN_ERROR_DISABLED',
  'Channel admin down': '5-IF_DOWN_CHANNEL_ADMIN_DOWN',
  Inactive: '5-IF_DOWN_INACTIVE',
  'No operational members': '5-IF_DOWN_PORT_CHANNEL_MEMBERS_DOWN',
};

export function getHostname(state: NxosState): string {
  return getValue(state.config, 'hostname') ?? 'switch';
}

/** `message` starts with its `%FACILITY-SEVERITY-MNEMONIC:` tag. */
export function appendLog(state: NxosState, message: string, timeMs = state.getCurrentTime()): void {
  const timestamp = formatTime(timeMs, 'YYYY MMM DD HH:mm:ss').replace(/ 0(\d) /, '  $1 ');
  state.logLines.push(`${timestamp} ${getHostname(state)} ${message}`);
  if (state.logLines.length > MAX_LOG_LINE_COUNT) state.logLines.shift();
}

function formatLinkMessage({ name, mode, downReason }: InterfaceState): string {
  if (downReason === null)
    return `%ETHPORT-5-IF_UP: Interface ${name} is up in ${mode === 'routed' ? 'Layer3' : `mode ${mode}`}`;
  return `%ETHPORT-${DOWN_MNEMONICS[downReason] ?? '5-IF_DOWN_NONE'}: Interface ${name} is down (${downReason})`;
}

/** Logs each interface that went up or down since the previous call. */
export function recordLinkChanges(state: NxosState): void {
  for (const port of readInterfaceStates(state)) {
    if (port.isUp === (state.linkHistory.get(port.name)?.isUp ?? false)) continue;
    state.linkHistory.set(port.name, { isUp: port.isUp, changedAt: state.getCurrentTime() });
    appendLog(state, formatLinkMessage(port));
  }
}

function getInitialLinkAgeMs({ name, link, isUp }: InterfaceState): number | null {
  if (link?.errDisabledCause) return 12 * MINUTE_MS;
  if (link?.crcErrorsPerSecond) return 6.2 * DAY_MS;
  return isUp ? 8 * DAY_MS + (hashText(name) % (40 * DAY_MS)) : null;
}

/** Writes the past events that explain the initial state of each link. */
export function recordInitialHistory(state: NxosState): void {
  const now = state.getCurrentTime();
  const events: { timeMs: number; message: string }[] = [];
  for (const port of readInterfaceStates(state)) {
    const { name, link, isUp } = port;
    const ageMs = getInitialLinkAgeMs(port);
    const timeMs = ageMs === null ? null : Math.max(now - ageMs, state.bootedAt);
    state.linkHistory.set(name, { isUp, changedAt: timeMs });
    if (timeMs === null || !link) continue;
    if (link.errDisabledCause === 'bpduGuard') {
      events.push({
        timeMs,
        message: `%STP-2-BLOCK_BPDUGUARD: Received BPDU on port ${name} with BPDU Guard enabled. Disabling port.`,
      });
    }
    if (link.crcErrorsPerSecond && link.receiveDbm !== undefined) {
      events.push({
        timeMs: now - 43 * MINUTE_MS,
        message: `%ETHPORT-4-IF_SFP_WARNING: Interface ${name}, Low Rx Power Warning`,
      });
    }
    events.push({ timeMs, message: formatLinkMessage(port) });
  }
  events.sort((left, right) => left.timeMs - right.timeMs);
  for (const { timeMs, message } of events) appendLog(state, message, timeMs);
}
