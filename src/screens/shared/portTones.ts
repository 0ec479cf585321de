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
