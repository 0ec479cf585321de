import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { hasErrorKind } from '../../lib/model/switchError';
import { ResourceListScreen } from '../shared/ResourceListScreen';
import { ObjectRow, type ObjectSummary } from './ObjectRow';

interface ObjectListScreenProps {
  textPrefix: `routingAreas.${'staticRoute' | 'prefixList' | 'routeMap' | 'fhrp' | 'ipSla'}`;
  icon: LucideIcon;
  query: UseQueryResult;
  /** Completes the rows. When only one of the two queries fails, its error is shown above the other's rows. */
  statusQuery?: UseQueryResult;
  /** Memoise both. */
  rows: ObjectSummary[];
  onSelect: (key: string) => void;
  onAdd: () => void;
  actions?: ReactNode;
}

function getSearchFields({ title, subtitle, badge, searchFields = [] }: ObjectSummary) {
  return [title, subtitle, String(badge ?? ''), ...searchFields];
}

/** The list screen of an area that has one kind of object. */
export function ObjectListScreen({
  textPrefix,
  icon,
  query,
  statusQuery,
  rows,
  onSelect,
  onAdd,
  actions,
}: ObjectListScreenProps) {
  const { t } = useTranslation();
  const renderRow = useCallback(
    (row: ObjectSummary) => <ObjectRow summary={row} onSelect={onSelect} />,
    [onSelect],
  );
  const addAction = { label: t(`${textPrefix}.add`), icon: Plus, onPress: onAdd };
  const hasOnlyStatus = query.isLoadingError && statusQuery?.data !== undefined && rows.length > 0;
  const [listedQuery, otherQuery] = hasOnlyStatus ? [statusQuery, query] : [query, statusQuery];

  return (
    <ResourceListScreen
      title={t(`${textPrefix}.title`)}
      query={listedQuery}
      rows={rows}
      getKey={({ key }) => key}
      getSearchFields={getSearchFields}
      renderRow={renderRow}
      searchPlaceholder={t(`${textPrefix}.searchPlaceholder`)}
      listHeader={
        otherQuery?.error && (
          <ErrorState error={otherQuery.error} isCompact onRetry={() => void otherQuery.refetch()} />
        )
      }
      emptyState={
        <EmptyState
          icon={icon}
          title={t(`${textPrefix}.emptyTitle`)}
          detail={t(`${textPrefix}.emptyDetail`)}
          action={addAction}
        />
      }
      actions={
        <>
          {actions}
          {!hasErrorKind(query.error, 'unsupported') && <IconButton {...addAction} />}
        </>
      }
    />
  );
}
