import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useVlans } from '../../hooks/useVlans';
import type { RouteProps } from '../navigation/routeParams';
import { useOpenEditor } from '../navigation/useAppNavigation';
import { VlanList } from './VlanList';
import { VlanSheet } from './VlanSheet';

export function VlansScreen({ route }: RouteProps<'Vlans'>) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const [selectedVlanId, setSelectedVlanId] = useState(route.params?.vlanId);
  const selectedVlan = useVlans().data?.find(({ id }) => id === selectedVlanId);
  return (
    <VlanList
      title={t('vlans.title')}
      onSelectVlan={setSelectedVlanId}
      actions={
        <Button
          variant="plain"
          label={t('common.edit')}
          onPress={() => openEditor('ConfigArea', { areaId: 'vlan' })}
        />
      }
    >
      <VlanSheet vlan={selectedVlan} onClose={() => setSelectedVlanId(undefined)} />
    </VlanList>
  );
}
