import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useMemo, useState } from 'react';
import { CardList } from '../../components/CardList';
import { NoResults } from '../../components/NoResults';
import { SearchField } from '../../components/SearchField';
import { useRefreshSwitch } from '../../hooks/useRefreshSwitch';
import { createRowSearch, type SearchFields } from '../../lib/search/createRowSearch';
import { QueryContent } from './QueryContent';
import { SwitchScreen } from './SwitchScreen';

interface ResourceListScreenProps<Row> {
  title: string;
  query: UseQueryResult;
  /** The query's rows, sorted and filtered; undefined until it has data. Memoise a computed array. */
  rows: readonly Row[] | undefined;
  getKey: (row: Row, index: number) => string;
  /** Both must keep their identity between renders. */
  getSearchFields: (row: Row) => SearchFields;
  renderRow: (row: Row) => ReactNode;
  searchPlaceholder: string;
  initialSearchText?: string;
  emptyState: ReactNode;
  actions?: ReactNode;
  /** Below the search field: FilterChips or a SegmentedControl. */
  filters?: ReactNode;
  listHeader?: ReactNode;
  footer?: ReactNode;
  /** Sheets. */
  children?: ReactNode;
}

/** A searchable, virtualised list of one switch resource, with all its states. */
export function ResourceListScreen<Row>({
  rows,
  getKey,
  getSearchFields,
  renderRow,
  searchPlaceholder,
  initialSearchText = '',
  emptyState,
  filters,
  listHeader,
  children,
  ...screenProps
}: ResourceListScreenProps<Row>) {
  const refreshSwitch = useRefreshSwitch();
  const [searchText, setSearchText] = useState(initialSearchText);
  const searchRows = useMemo(() => createRowSearch(rows ?? [], getSearchFields), [rows, getSearchFields]);
  const matchingRows = useMemo(() => searchRows(searchText), [searchRows, searchText]);

  return (
    <SwitchScreen
      {...screenProps}
      isScrollable={false}
      toolbar={
        <>
          <SearchField placeholder={searchPlaceholder} value={searchText} onChange={setSearchText} />
          {filters}
        </>
      }
    >
      <QueryContent query={screenProps.query}>
        {() => (
          <CardList
            items={matchingRows}
            getKey={getKey}
            renderItem={renderRow}
            header={listHeader}
            emptyState={rows?.length ? <NoResults query={searchText} /> : emptyState}
            onRefresh={refreshSwitch}
          />
        )}
      </QueryContent>
      {children}
    </SwitchScreen>
  );
}
