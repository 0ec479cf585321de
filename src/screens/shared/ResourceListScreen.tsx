import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { NoResults } from '../../components/NoResults';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { HStack, VStack } from '../../components/Stack';
import { useRefreshSwitch } from '../../hooks/useRefreshSwitch';
import { formatCount } from '../../lib/format/numbers';
import { createRowSearch, type SearchFields } from '../../lib/search/createRowSearch';
import { QueryContent } from './QueryContent';
import { type CsvExport, ShareCsvButton } from './ShareCsvButton';
import { SwitchScreen } from './SwitchScreen';

export interface ResourceListScreenProps<Row> {
  title: string;
  query: UseQueryResult;
  /** The query's rows, sorted and filtered; undefined until it has data. Memoise a computed array. */
  rows: readonly Row[] | undefined;
  getKey: (row: Row, index: number) => string;
  /** A new value returns the list to its top, as after sorting. */
  listKey?: string;
  /** These three must keep their identity between renders. */
  getSearchFields: (row: Row) => SearchFields;
  isInVlan?: (row: Row, vlanId: number) => boolean;
  renderRow: (row: Row) => ReactNode;
  searchPlaceholder: string;
  initialSearchText?: string;
  onSearchTextChange?: (searchText: string) => void;
  /** Members of `rows` to list first, whether or not their text matches the search. Memoise it. */
  pinnedRows?: readonly Row[];
  /** Adds a button that shares the listed rows. */
  csvExport?: CsvExport<Row>;
  /** The size of `rows`, such as `12 routes`, shown above them with the number of matches. */
  rowCountText?: string;
  /** An IconButton beside the search field. */
  searchAccessory?: ReactNode;
  emptyState: ReactNode;
  /** Replaces the standard error state while there are no rows. */
  errorState?: ReactNode;
  actions?: ReactNode;
  /** Replaces the back button with a close button. */
  onClose?: () => void;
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
  listKey,
  getSearchFields,
  isInVlan,
  renderRow,
  searchPlaceholder,
  initialSearchText = '',
  onSearchTextChange,
  pinnedRows,
  csvExport,
  rowCountText,
  searchAccessory,
  emptyState,
  errorState,
  filters,
  listHeader,
  children,
  ...screenProps
}: ResourceListScreenProps<Row>) {
  const { t } = useTranslation();
  const refreshSwitch = useRefreshSwitch();
  const [searchText, setSearchText] = useState(initialSearchText);
  const searchRows = useMemo(
    () => createRowSearch(rows ?? [], getSearchFields, isInVlan),
    [rows, getSearchFields, isInVlan],
  );
  const listedRows = useMemo(() => {
    const matchingRows = searchRows(searchText);
    return pinnedRows ? [...new Set([...pinnedRows, ...matchingRows])] : matchingRows;
  }, [searchRows, searchText, pinnedRows]);
  // An empty resource has nothing to search, unless a filter or the search itself emptied it.
  const hasToolbar = rows?.length !== 0 || Boolean(filters) || searchText !== '';

  function changeSearchText(nextSearchText: string): void {
    setSearchText(nextSearchText);
    onSearchTextChange?.(nextSearchText);
  }

  function renderHeader(): ReactNode {
    if (!rowCountText || listedRows.length === 0) return listHeader;
    const matchCount = formatCount(listedRows.length);
    const isFiltered = listedRows.length !== rows?.length;
    return (
      <>
        {listHeader}
        <Section title={isFiltered ? t('tables.matchCount', { matchCount, rowCountText }) : rowCountText} />
      </>
    );
  }

  return (
    <SwitchScreen
      {...screenProps}
      isScrollable={false}
      toolbar={
        hasToolbar && (
          <>
            <HStack gap="xs">
              <VStack flex={1}>
                <SearchField placeholder={searchPlaceholder} value={searchText} onChange={changeSearchText} />
              </VStack>
              {searchAccessory}
              {csvExport && <ShareCsvButton {...csvExport} rows={listedRows} />}
            </HStack>
            {filters}
          </>
        )
      }
    >
      <CardList
        // A new search starts at its first match.
        key={`${listKey} ${searchText}`}
        items={listedRows}
        getKey={getKey}
        renderItem={renderRow}
        header={rows && renderHeader()}
        // Inside the list, an error scrolls at large text sizes and can be pulled to refresh.
        emptyState={
          errorState || (
            <QueryContent query={screenProps.query}>
              {() => (rows?.length ? <NoResults query={searchText} /> : emptyState)}
            </QueryContent>
          )
        }
        onRefresh={refreshSwitch}
      />
      {children}
    </SwitchScreen>
  );
}
