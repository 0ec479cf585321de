import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Link from 'lucide-react-native/icons/link';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { IconButton } from '../../components/IconButton';
import { useAclHitCounts } from '../../hooks/useAclHitCounts';
import { useAreaConfig } from '../../hooks/useAreaConfig';
import { findAcl, listBindings, removeAcl } from '../../lib/config/acl/aclObjects';
import { aclArea } from '../../lib/config/acl/area';
import { createDraftEntries } from '../../lib/config/acl/draft';
import { usePreviewChange } from '../configure/usePreviewChange';
import type { RouteProps } from '../navigation/routeParams';
import { useOpenEditor } from '../navigation/useAppNavigation';
import { ResourceListScreen } from '../shared/ResourceListScreen';
import { describeAclUsage } from './describeAclUsage';
import { EntryRow } from './EntryRow';
import { type EntryRowData, getEntrySearchFields, useEntryRows } from './useEntryRows';

function renderRow(row: EntryRowData) {
  return <EntryRow row={row} />;
}

export function AclDetailScreen({ route }: RouteProps<'AclDetail'>) {
  const { t } = useTranslation();
  const { aclName } = route.params;
  const openEditor = useOpenEditor();
  const { previewChange, refusal } = usePreviewChange(aclArea, route.key);
  const query = useAreaConfig(aclArea);
  const hitCountsQuery = useAclHitCounts(aclName);
  const config = query.data;
  const acl = useMemo(() => config && findAcl(config, aclName), [config, aclName]);
  const entries = useMemo(() => createDraftEntries(acl?.entries ?? []), [acl]);
  const rows = useEntryRows(entries, acl?.kind ?? 'extended', hitCountsQuery.data);

  return (
    <ResourceListScreen
      title={aclName}
      query={query}
      rows={config && rows}
      getKey={({ entry }) => String(entry.sequence)}
      getSearchFields={getEntrySearchFields}
      renderRow={renderRow}
      searchPlaceholder={t('policyAreas.acl.entrySearchPlaceholder')}
      emptyState={
        acl ? (
          <EmptyState
            icon={ListFilter}
            title={t('policyAreas.acl.entryCount', { count: 0 })}
            detail={t('policyAreas.acl.defaultVerdicts.noRules')}
          />
        ) : (
          <EmptyState
            icon={CircleSlash}
            title={t('policyAreas.acl.missingTitle')}
            detail={t('policyAreas.acl.missingDetail')}
          />
        )
      }
      actions={
        config &&
        acl && (
          <IconButton
            icon={Trash}
            tone="danger"
            label={t('policyAreas.acl.form.delete')}
            onPress={() => previewChange(config, removeAcl(config, aclName))}
          />
        )
      }
      listHeader={
        config &&
        acl && (
          <>
            <Footnote
              icon={Link}
              text={describeAclUsage(config, aclName, acl.kind, listBindings(config, aclName))}
            />
            {config.context.hasStatisticsSetting && !acl.hasStatistics && (
              <Footnote icon={CircleSlash} text={t('policyAreas.acl.statisticsOff')} />
            )}
            {hitCountsQuery.isError && (
              <Footnote icon={CircleAlert} text={t('policyAreas.acl.hitsUnavailable')} />
            )}
          </>
        )
      }
      footer={
        acl && (
          <>
            {refusal && <Callout tone="warning" icon={CircleAlert} title={refusal} />}
            <Button label={t('policyAreas.acl.edit')} onPress={() => openEditor('AclForm', { aclName })} />
          </>
        )
      }
    />
  );
}
