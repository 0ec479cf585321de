import type { PortTone } from '../../components/charts/portAppearance';
import type { PortHealth } from '../../lib/model/portHealth';

export const PORT_TONES: Record<PortHealth, PortTone> = {
  up: 'success',
  risingErrors: 'warning',
  errDisabled: 'danger',
  down: 'muted',
  disabled: 'disabled',
};

export const POE_TONES = { on: 'success', denied: 'warning', faulty: 'danger', off: 'muted' } as const;

export const MEMBER_TONES = {
  bundled: 'success',
  down: 'danger',
  suspended: 'warning',
  individual: 'warning',
  standby: 'muted',
  unknown: 'muted',
} as const;

export const STP_TONES = {
  forwarding: 'success',
  blocking: 'warning',
  learning: 'accent',
  listening: 'accent',
  broken: 'danger',
  disabled: 'muted',
} as const;
