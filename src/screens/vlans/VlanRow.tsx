import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { NumberBadge } from '../../components/NumberBadge';
import { Pill } from '../../components/Pill';
import type { Vlan } from '../../lib/model/layer2';

export function VlanStatePill({ state }: Pick<Vlan, 'state'>) {
  const { t } = useTranslation();
  return <Pill label={t(`vlans.states.${state}`)} tone={state === 'active' ? 'success' : 'warning'} />;
}

export function VlanRow({ vlan, onPress }: { vlan: Vlan; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<NumberBadge value={vlan.id} />}
      title={vlan.name ?? t('vlans.objectName', { vlanId: vlan.id })}
      subtitle={t('vlans.portCount', { count: vlan.interfaceNames.length })}
      numberOfLines={1}
      trailing={vlan.state !== 'active' && <VlanStatePill state={vlan.state} />}
      hasChevron
      onPress={onPress}
    />
  );
}
