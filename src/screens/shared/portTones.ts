import type { MappedPort, PortTone } from '../../components/charts/portAppearance';
import { t } from '../../lib/i18n/i18n';
import type { OverviewWithHistory } from '../../lib/model/overviewHistory';
import { getPortHealth, type PortHealth } from '../../lib/model/portHealth';

export const PORT_TONES: Record<PortHealth, PortTone> = {
  up: 'success',
  risingErrors: 'warning',
  errDisabled: 'danger',
  down: 'muted',
  disabled: 'disabled',
};

export function mapPortsByHealth(overview: OverviewWithHistory): MappedPort[] {
  return (overview.interfaces.data ?? []).map((switchInterface) => {
    const health = getPortHealth(switchInterface, overview);
    return {
      name: switchInterface.name,
      tone: PORT_TONES[health],
      label: t(`dashboard.portHealth.${health}`),
    };
  });
}
