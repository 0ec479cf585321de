import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { useVlans } from '../../hooks/useVlans';
import type { Vlan } from '../../lib/model/layer2';
import { vlanTable } from '../../lib/tables/vlanTable';
import { useOpenEditor } from '../navigation/useAppNavigation';
import { ResourceListScreen } from '../shared/ResourceListScreen';
import { VlanRow } from './VlanRow';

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
  const rows = useMemo(() => query.data && vlanTable.sortRows(query.data), [query.data]);
  const renderRow = useCallback(
    (vlan: Vlan) => <VlanRow vlan={vlan} onPress={() => onSelectVlan(vlan.id)} />,
    [onSelectVlan],
  );
  const addAction = { label: t('vlans.add'), icon: Plus, onPress: () => openEditor('VlanForm', {}) };

  return (
    <ResourceListScreen
      title={title}
      query={query}
      rows={rows}
      getKey={vlanTable.getKey}
      getSearchFields={vlanTable.getSearchFields}
      isInVlan={vlanTable.isInVlan}
      csvExport={vlanTable}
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
