import { useTranslation } from 'react-i18next';
import { useOverview } from '../../../hooks/useOverview';
import { useSwitchports } from '../../../hooks/useSwitchports';
import { joinDetails } from '../../../lib/format/joinDetails';
import type { Switchport } from '../../../lib/model/interfaces';
import { ALL_VLANS } from '../../../lib/model/vlanList';
import { findByInterfaceName } from '../../../lib/ports/portRelations';

/** In characters. A longer list is left to the Switching section. */
const MAX_VLAN_LIST_LENGTH = 20;

/** Returns undefined until the overview has loaded, and for an interface that the switch does not list. */
export function usePortSummary(interfaceName: string | undefined) {
  const { t } = useTranslation();
  const isEnabled = interfaceName !== undefined;
  const overview = useOverview({ isEnabled }).data;
  const switchports = useSwitchports({ isEnabled }).data;
  const switchInterface = overview?.interfaces.data?.find(({ name }) => name === interfaceName);
  if (!switchInterface) return undefined;

  function formatVlanSummary({ mode, accessVlanId: vlanId, allowedVlans }: Switchport): string | null {
    if (mode === 'access' && vlanId) return t('portDetail.accessVlanSummary', { vlanId });
    if (mode !== 'trunk') return null;
    const isListed =
      allowedVlans && allowedVlans !== ALL_VLANS && allowedVlans.length <= MAX_VLAN_LIST_LENGTH;
    return isListed ? t('portDetail.trunkSummary', { allowedVlans }) : t('interfaces.trunk');
  }

  const switchport = findByInterfaceName(switchports, switchInterface.name);
  return {
    switchInterface,
    activities: overview?.interfaceHistories[switchInterface.name]?.activities ?? [],
    summary: joinDetails(switchInterface.description, switchport && formatVlanSummary(switchport)),
  };
}
