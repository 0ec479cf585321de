import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useAreaConfig } from '../../hooks/useAreaConfig';
import { listAcls, listBindings } from '../../lib/config/acl/aclObjects';
import { aclArea } from '../../lib/config/acl/area';
import type { AclConfig } from '../../lib/config/acl/schema';
import { sortNaturally } from '../../lib/model/naturalSort';
import { useAppNavigation, useOpenEditor } from '../navigation/useAppNavigation';
import { ResourceListScreen } from '../shared/ResourceListScreen';
import { describeAclUsage } from './describeAclUsage';

interface AclRow {
  name: string;
  usage: string;
  entryCount: number;
  interfaceNames: string[];
}

function listRows(config: AclConfig): AclRow[] {
  return sortNaturally(listAcls(config), ({ name }) => name).map(({ name, kind, entries }) => {
    const bindings = listBindings(config, name);
    return {
      name,
      usage: describeAclUsage(config, name, kind, bindings),
      entryCount: entries.length,
      interfaceNames: bindings.map(({ interfaceName }) => interfaceName),
    };
  });
}

function getSearchFields({ name, usage, interfaceNames }: AclRow) {
  return [name, usage, ...interfaceNames];
}

export function AclAreaScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openEditor = useOpenEditor();
  const query = useAreaConfig(aclArea);
  const rows = useMemo(() => query.data && listRows(query.data), [query.data]);
  const renderRow = useCallback(
    ({ name, usage, entryCount }: AclRow) => (
      <ListRow
        title={name}
        isTitleMono
        subtitle={usage}
        trailing={<Pill label={t('policyAreas.acl.entryCount', { count: entryCount })} />}
        hasChevron
        onPress={() => navigation.navigate('AclDetail', { aclName: name })}
      />
    ),
    [navigation, t],
  );
  const addAction = { label: t('policyAreas.acl.add'), icon: Plus, onPress: () => openEditor('AclForm', {}) };

  return (
    <ResourceListScreen
      title={t('policyAreas.acl.title')}
      query={query}
      rows={rows}
      getKey={({ name }) => name}
      getSearchFields={getSearchFields}
      renderRow={renderRow}
      searchPlaceholder={t('policyAreas.acl.searchPlaceholder')}
      emptyState={
        <EmptyState
          icon={ListFilter}
          title={t('policyAreas.acl.emptyTitle')}
          detail={t('policyAreas.acl.emptyDetail')}
          action={addAction}
        />
      }
      actions={<IconButton {...addAction} />}
    />
  );
}
