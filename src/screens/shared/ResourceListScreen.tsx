import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useMemo, useState } from 'react';
import { CardList } from '../../components/CardList';
import { NoResults } from '../../components/NoResults';
import { SearchField } from '../../components/SearchField';
import { HStack, VStack } from '../../components/Stack';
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
  /** A new value returns the list to its top, as after sorting. */
  listKey?: string;
  /** These three must keep their identity between renders. */
  getSearchFields: (row: Row) => SearchFields;
  isInVlan?: (row: Row, vlanId: number) => boolean;
  renderRow: (row: Row) => ReactNode;
  searchPlaceholder: string;
  initialSearchText?: string;
  /** An IconButton beside the search field. */
  searchAccessory?: ReactNode;
  emptyState: ReactNode;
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
  searchAccessory,
  emptyState,
  filters,
  listHeader,
  children,
  ...screenProps
}: ResourceListScreenProps<Row>) {
  const refreshSwitch = useRefreshSwitch();
  const [searchText, setSearchText] = useState(initialSearchText);
  const searchRows = useMemo(
    () => createRowSearch(rows ?? [], getSearchFields, isInVlan),
    [rows, getSearchFields, isInVlan],
  );
  const matchingRows = useMemo(() => searchRows(searchText), [searchRows, searchText]);

  return (
    <SwitchScreen
      {...screenProps}
      isScrollable={false}
      toolbar={
        <>
          <HStack gap="xs">
            <VStack flex={1}>
              <SearchField placeholder={searchPlaceholder} value={searchText} onChange={setSearchText} />
            </VStack>
            {searchAccessory}
          </HStack>
          {filters}
        </>
      }
    >
      <QueryContent query={screenProps.query}>
        {() => (
          <CardList
            key={listKey}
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
