import { useTranslation } from 'react-i18next';
import { PortLegend } from '../../../components/charts/PortLegend';
import { RowGroup } from '../../../components/RowGroup';
import { usePoePorts } from '../../../hooks/usePoePorts';
import { useSwitchports } from '../../../hooks/useSwitchports';
import type { OverviewWithHistory } from '../../../lib/model/overviewHistory';
import { isUnread, UnreadRow } from '../UnreadRow';
import { computePortColoring, type PortColorMode } from './portColoring';

/** Reads what `mode` needs beyond the overview. Until then, `legend` shows the state of that read. */
export function usePortColoring(mode: PortColorMode, overview: OverviewWithHistory) {
  const { t } = useTranslation();
  const queries = {
    vlan: useSwitchports({ isEnabled: mode === 'vlan' }),
    poe: usePoePorts({ isEnabled: mode === 'poe' }),
  };
  const modeQuery = mode === 'vlan' || mode === 'poe' ? queries[mode] : undefined;
  const switchports = queries.vlan.data;
  const poePorts = queries.poe.data;
  const { ports, legend } = computePortColoring(mode, { overview, switchports, poePorts });
  const entries = legend.map(({ label, portCount, ...appearance }) => ({
    ...appearance,
    label: t('frontPanel.legendEntry', { label, portCount }),
  }));

  return {
    ports,
    legend: isUnread<unknown>(modeQuery) ? (
      <RowGroup>
        <UnreadRow label={t(`frontPanel.modes.${mode}`)} query={modeQuery} />
      </RowGroup>
    ) : (
      <PortLegend entries={entries} />
    ),
  };
}
