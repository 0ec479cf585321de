import { abbreviateInterfaceName } from '../../../../src/lib/model/interfaceName';
import type { DeviceState } from './DeviceState';

export interface LogMessage {
  index: number;
  loggedAt: number;
  /** `FACILITY-SEVERITY-MNEMONIC` */
  code: string;
  text: string;
}

/** The largest `logging history size`. */
const MAX_MESSAGE_COUNT = 500;
const MINUTE_MS = 60_000;

export function appendLogMessage(
  state: DeviceState,
  code: string,
  text: string,
  loggedAt = state.getCurrentTime(),
): void {
  state.log.push({ index: (state.log.at(-1)?.index ?? 0) + 1, loggedAt, code, text });
  if (state.log.length > MAX_MESSAGE_COUNT) state.log.shift();
}

/** Logs the restart and the events that caused the faults that the definition starts with. */
export function logInitialEvents(state: DeviceState): void {
  const { definition, bootTime } = state;
  appendLogMessage(state, 'SYS-5-RESTART', 'System restarted --', bootTime);
  for (const { name, switchport, isUp } of state.interfaces.values()) {
    if (isUp && switchport?.mode === 'trunk') {
      appendLogMessage(state, 'LINK-3-UPDOWN', `Interface ${name}, changed state to up`, bootTime);
    }
  }

  const faultTime = Math.max(bootTime, state.getCurrentTime() - 47 * MINUTE_MS);
  if (definition.hasUnpoweredSupply) {
    appendLogMessage(
      state,
      'PLATFORM_FEP-1-FRU_PS_SIGNAL_FAULTY',
      'Switch 1: signal on power supply B is faulty',
      faultTime,
    );
  }
  if (definition.hasFailedFan) {
    appendLogMessage(state, 'PLATFORM_THERMAL-1-FRU_FAN_FAILURE', 'Switch 1: System fan 2 failed', faultTime);
  }
  for (const { name, link } of definition.interfaces) {
    if (!link?.errDisabledCause) continue;
    const cause = link.errDisabledCause === 'bpduGuard' ? 'bpduguard' : 'link-flap';
    const shortName = abbreviateInterfaceName(name);
    const text = `${cause} error detected on ${shortName}, putting ${shortName} in err-disable state`;
    appendLogMessage(state, 'PM-4-ERR_DISABLE', text, faultTime);
    appendLogMessage(state, 'LINK-3-UPDOWN', `Interface ${name}, changed state to down`, faultTime);
    state.linkChanges.set(name, { changedAt: faultTime, flapCount: 1 });
  }
}
