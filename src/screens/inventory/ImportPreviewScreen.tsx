import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { CardList } from '../../components/CardList';
import { FilterChips } from '../../components/FilterChips';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { useRuntime } from '../../hooks/useRuntime';
import { selectUnpinnedProfiles } from '../../lib/inventory/fingerprintReview';
import { importProfiles } from '../../lib/inventory/importProfiles';
import { listReadyFields, markSavedRows } from '../../lib/profiles/parseProfileCsv';
import type { ProfileCsvRow } from '../../lib/profiles/parseProfileCsvRow';
import { selectProfiles } from '../../lib/store/profilesSlice';
import type { RouteProps } from '../navigation/routeParams';
import { FleetProgressCard } from '../shared/FleetProgressCard';
import { formatSwitchCount } from './formatSwitchCount';
import { ImportNotices } from './ImportNotices';
import { ImportRow } from './ImportRow';
import { LoginSheet } from './LoginSheet';
import { useBulkWrite } from './useBulkWrite';

const FILTERS = ['all', 'ready', 'invalid', 'skipped'] as const;

function groupRows(rows: ProfileCsvRow[]) {
  return {
    all: rows,
    ready: rows.filter(({ outcome }) => outcome.status === 'ready'),
    invalid: rows.filter(({ outcome }) => outcome.status === 'invalid'),
    skipped: rows.filter(({ outcome }) => outcome.status !== 'ready' && outcome.status !== 'invalid'),
  };
}

const renderRow = (row: ProfileCsvRow) => <ImportRow {...row} />;

export function ImportPreviewScreen({ navigation, route }: RouteProps<'ImportPreview'>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showToast } = useToast();
  const { sourceName, csv } = route.params;
  // Read once, or every row would turn to "Already saved" while the screen closes after the import.
  const [savedProfiles] = useState(() => selectProfiles(runtime.store.getState()));
  const rowGroups = useMemo(() => groupRows(markSavedRows(csv.rows, savedProfiles)), [csv, savedProfiles]);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [isLoginOpen, setIsLoginOpen] = useState(false);

  const { state, startWrite, cancelWrite } = useBulkWrite((switchCount) => {
    showToast(t('inventory.preview.done', { switches: formatSwitchCount(switchCount) }));
    navigation.popToTop();
    if (selectUnpinnedProfiles(runtime.store.getState()).length > 0) navigation.navigate('FingerprintReview');
  });

  const readyCount = rowGroups.ready.length;
  const labRowCount = rowGroups.ready.filter(
    ({ outcome }) => outcome.status === 'ready' && outcome.isLabModeIgnored,
  ).length;
  const filterOptions = FILTERS.map((value) => ({
    value,
    label: t(`inventory.preview.filters.${value}`),
    count: rowGroups[value].length,
  })).filter(({ count }) => count > 0);
  const hasMixedRows = filterOptions.some(({ count }) => count < rowGroups.all.length);
  const hasNotices = filter === 'all' && (csv.hasSecretColumn || labRowCount > 0);

  return (
    <Screen
      title={t('inventory.preview.title')}
      subtitle={sourceName}
      onBack={() => navigation.goBack()}
      isScrollable={false}
      toolbar={hasMixedRows && <FilterChips options={filterOptions} value={filter} onChange={setFilter} />}
      footer={
        state?.status === 'running' ? (
          <FleetProgressCard {...state} title={t('inventory.preview.running')} onCancel={cancelWrite} />
        ) : (
          <>
            {state?.status === 'cancelled' && (
              <Callout tone="muted" title={t('inventory.preview.cancelled')} />
            )}
            {state?.status === 'failed' && (
              <Callout
                tone="danger"
                icon={CircleAlert}
                title={t('inventory.preview.failed')}
                detail={t('inventory.preview.failedDetail')}
              />
            )}
            <Button
              label={
                readyCount > 0
                  ? t('inventory.preview.submit', { switches: formatSwitchCount(readyCount) })
                  : t('inventory.preview.nothingToImport')
              }
              isDisabled={readyCount === 0}
              isLoading={state?.status === 'done'}
              onPress={() => setIsLoginOpen(true)}
            />
          </>
        )
      }
    >
      <CardList
        key={filter}
        items={rowGroups[filter]}
        getKey={({ rowNumber }) => String(rowNumber)}
        renderItem={renderRow}
        header={
          hasNotices && <ImportNotices hasSecretColumn={csv.hasSecretColumn} labRowCount={labRowCount} />
        }
      />
      <LoginSheet
        isOpen={isLoginOpen}
        title={t('inventory.preview.loginTitle')}
        confirmLabel={t('inventory.preview.confirm')}
        switchCount={readyCount}
        onSubmit={(credential) =>
          void startWrite((options) =>
            importProfiles(runtime, listReadyFields(rowGroups.ready), credential, options),
          )
        }
        onClose={() => setIsLoginOpen(false)}
      />
    </Screen>
  );
}
