import { useTranslation } from 'react-i18next';
import { useOverview } from '../../../hooks/useOverview';
import { useSwitchports } from '../../../hooks/useSwitchports';
import { joinDetails } from '../../../lib/format/joinDetails';
import { findByInterfaceName } from '../../../lib/ports/portRelations';

/** Returns undefined until the overview has loaded, and for an interface that the switch does not list. */
export function usePortSummary(interfaceName: string | undefined) {
  const { t } = useTranslation();
  const isEnabled = interfaceName !== undefined;
  const overview = useOverview({ isEnabled }).data;
  const switchports = useSwitchports({ isEnabled }).data;
  const switchInterface = overview?.interfaces.data?.find(({ name }) => name === interfaceName);
  if (!switchInterface) return undefined;

  const { mode, accessVlanId: vlanId } = findByInterfaceName(switchports, switchInterface.name) ?? {};
  const vlanSummary = mode === 'access' && vlanId ? t('portDetail.accessVlanSummary', { vlanId }) : null;
  return {
    switchInterface,
    activities: overview?.interfaceHistories[switchInterface.name]?.activities ?? [],
    summary: joinDetails(switchInterface.description, mode === 'trunk' ? t('interfaces.trunk') : vlanSummary),
  };
}
