import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, type SheetProps } from '../../components/Sheet';
import type { ConfigAreaId } from '../../lib/config/ConfigArea';
import type { TableDefinition } from '../../lib/tables/TableDefinition';
import { ResourceListScreen, type ResourceListScreenProps } from '../shared/ResourceListScreen';
import { EditAreaButton } from './editButtons';

export interface TableRowProps<Row> {
  row: Row;
  onPress: () => void;
}

export type RowSheetProps = Omit<SheetProps, 'isOpen' | 'onClose'>;

interface TableScreenProps<Row> extends Omit<
  ResourceListScreenProps<Row>,
  'getKey' | 'getSearchFields' | 'isInVlan' | 'renderRow' | 'actions'
> {
  table: TableDefinition<Row>;
  /** In any order. React Query keeps their identity across an unchanged poll, so nothing is sorted again. */
  rows: readonly Row[] | undefined;
  /** Must keep its identity between renders. */
  renderRow: (rowProps: TableRowProps<Row>) => ReactNode;
  getSheetProps: (row: Row) => RowSheetProps;
  editAreaId: ConfigAreaId;
}

/** A read-only table whose rows open a detail sheet that follows the polls. */
export function TableScreen<Row>({
  table,
  rows,
  renderRow,
  getSheetProps,
  editAreaId,
  children,
  ...listProps
}: TableScreenProps<Row>) {
  const { t } = useTranslation();
  const [selectedKey, setSelectedKey] = useState<string>();
  const sortedRows = useMemo(() => rows && table.sortRows(rows), [rows, table]);
  const selectedRow = useMemo(
    () => (selectedKey === undefined ? undefined : rows?.find((row) => table.getKey(row) === selectedKey)),
    [rows, table, selectedKey],
  );
  const renderSelectableRow = useCallback(
    (row: Row) => renderRow({ row, onPress: () => setSelectedKey(table.getKey(row)) }),
    [renderRow, table],
  );

  // Otherwise the sheet of an entry that aged out would reopen when the entry returns.
  if (selectedKey !== undefined && !selectedRow) setSelectedKey(undefined);

  return (
    <ResourceListScreen
      csvExport={table}
      {...listProps}
      rows={sortedRows}
      // A switch can report the same row twice.
      getKey={(_row, index) => String(index)}
      getSearchFields={table.getSearchFields}
      isInVlan={table.isInVlan}
      renderRow={renderSelectableRow}
      actions={<EditAreaButton areaId={editAreaId} label={t('common.edit')} variant="plain" />}
    >
      <Sheet
        isOpen={selectedRow !== undefined}
        onClose={() => setSelectedKey(undefined)}
        {...(selectedRow ? getSheetProps(selectedRow) : { title: '' })}
      />
      {children}
    </ResourceListScreen>
  );
}
