import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { useVlans } from '../../hooks/useVlans';
import type { Vlan } from '../../lib/model/layer2';
import { useOpenEditor } from '../navigation/useAppNavigation';
import { ResourceListScreen } from '../shared/ResourceListScreen';
import { VlanRow } from './VlanRow';

function getSearchFields({ id, name, interfaceNames }: Vlan) {
  return [`vlan${id}`, name, ...interfaceNames];
}

interface VlanListProps {
  title: string;
  /** Must keep its identity between renders. */
  onSelectVlan: (vlanId: number) => void;
  actions?: ReactNode;
  children?: ReactNode;
}

export function VlanList({ title, onSelectVlan, actions, children }: VlanListProps) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const query = useVlans();
  const renderRow = useCallback(
    (vlan: Vlan) => <VlanRow vlan={vlan} onPress={() => onSelectVlan(vlan.id)} />,
    [onSelectVlan],
  );
  const addAction = { label: t('vlans.add'), icon: Plus, onPress: () => openEditor('VlanForm', {}) };

  return (
    <ResourceListScreen
      title={title}
      query={query}
      rows={query.data}
      getKey={({ id }) => String(id)}
      getSearchFields={getSearchFields}
      renderRow={renderRow}
      searchPlaceholder={t('vlans.searchPlaceholder')}
      emptyState={
        <EmptyState
          icon={Layers}
          title={t('vlans.emptyTitle')}
          detail={t('vlans.emptyDetail')}
          action={addAction}
        />
      }
      actions={
        <>
          <IconButton {...addAction} />
          {actions}
        </>
      }
    >
      {children}
    </ResourceListScreen>
  );
}
