import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../../components/ErrorState';
import { NoResults } from '../../../components/NoResults';
import { SearchField } from '../../../components/SearchField';
import { Section } from '../../../components/Section';
import { useInventory, useProcesses } from '../../../hooks/useHardware';
import { useOverview } from '../../../hooks/useOverview';
import { useRefreshSwitch } from '../../../hooks/useRefreshSwitch';
import { describeAlarm } from '../../../lib/format/describeAlarm';
import { type Alarm, listAlarms } from '../../../lib/model/alarms';
import type { OverviewWithHistory } from '../../../lib/model/overviewHistory';
import { createRowSearch } from '../../../lib/search/createRowSearch';
import { QueryContent } from '../../shared/QueryContent';
import { SwitchScreen } from '../../shared/SwitchScreen';
import { EditAreaButton } from '../../tables/editButtons';
import { AlarmSection } from './AlarmSection';
import { getPartSearchFields, type HardwarePart, listHardwareParts, type PartKind } from './hardwareParts';
import { PartSection } from './PartSection';
import { PartSheet } from './PartSheet';
import { UsageSection } from './UsageSection';

export function HardwareScreen() {
  const { t } = useTranslation();
  const query = useOverview();
  const [searchText, setSearchText] = useState('');
  return (
    <SwitchScreen
      title={t('hardware.title')}
      query={query}
      actions={<EditAreaButton areaId="boot" label={t('common.edit')} variant="plain" />}
      toolbar={
        <SearchField
          placeholder={t('hardware.searchPlaceholder')}
          value={searchText}
          onChange={setSearchText}
        />
      }
    >
      <QueryContent query={query} skeleton="dashboard">
        {(overview) => <HardwareSections overview={overview} searchText={searchText} />}
      </QueryContent>
    </SwitchScreen>
  );
}

function searchHardwareAlarms(overview: OverviewWithHistory, searchText: string): readonly Alarm[] {
  const alarms = listAlarms(overview).filter((alarm) => !('switchInterface' in alarm));
  return createRowSearch(alarms, (alarm) => Object.values(describeAlarm(alarm)))(searchText);
}

function HardwareSections({ overview, searchText }: { overview: OverviewWithHistory; searchText: string }) {
  const { t } = useTranslation();
  const { environment } = overview;
  const refreshSwitch = useRefreshSwitch();
  const processQuery = useProcesses();
  const inventoryQuery = useInventory();
  const [selection, setSelection] = useState<HardwarePart>();
  const parts = useMemo(
    () => listHardwareParts(environment.data, inventoryQuery.data, processQuery.data),
    [environment.data, inventoryQuery.data, processQuery.data],
  );
  const searchParts = useMemo(() => createRowSearch(parts, getPartSearchFields), [parts]);
  const matchingParts = searchParts(searchText);
  const alarms = searchHardwareAlarms(overview, searchText);
  const isSearching = searchText.trim() !== '';
  // The sheet follows the polls, and keeps the last values of a part that is no longer reported.
  const selectedPart =
    parts.find(({ kind, id }) => kind === selection?.kind && id === selection.id) ?? selection;

  function renderSection(kind: PartKind): ReactNode {
    const sectionParts = matchingParts.filter((part) => part.kind === kind);
    if (sectionParts.length === 0 && (isSearching || kind === 'stackMembers')) return null;
    return <PartSection kind={kind} parts={sectionParts} onSelect={setSelection} />;
  }

  function renderQuerySection(kind: PartKind, query: UseQueryResult): ReactNode {
    if (query.data) return renderSection(kind);
    return (
      <Section title={t(`hardware.sections.${kind}`)}>
        <QueryContent query={query} skeleton="details" isCompact>
          {() => null}
        </QueryContent>
      </Section>
    );
  }

  return (
    <>
      <AlarmSection alarms={alarms} />
      {!isSearching && <UsageSection overview={overview} />}
      {environment.error ? (
        <Section title={t('hardware.environment')}>
          <ErrorState error={environment.error} isCompact onRetry={refreshSwitch} />
        </Section>
      ) : (
        <>
          {renderSection('powerSupplies')}
          {renderSection('fans')}
          {renderSection('temperatures')}
        </>
      )}
      {renderQuerySection('processes', processQuery)}
      {renderSection('stackMembers')}
      {renderQuerySection('modules', inventoryQuery)}
      {isSearching && matchingParts.length + alarms.length === 0 && <NoResults query={searchText} />}
      <PartSheet part={selectedPart} onClose={() => setSelection(undefined)} />
    </>
  );
}
