import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { describeEmptySearch } from '../../lib/hostSearch/describeSearch';
import type { HostResult } from '../../lib/hostSearch/HostResult';
import { getResultKey } from '../../lib/hostSearch/resolveResults';
import type { HostSearch } from '../../lib/hostSearch/searchHost';
import { FleetProgressCard } from '../shared/FleetProgressCard';
import { LoginRefusalCallout, useLoginRefusal } from '../shared/LoginRefusalCallout';
import { ResultCard } from './ResultCard';
import { ResultRow } from './ResultRow';
import { SearchCoverage } from './SearchCoverage';

interface SearchResultsProps {
  search: HostSearch;
  results: HostResult[];
  isRunning: boolean;
  onCancel: () => void;
  onRepeat: () => void;
}

function renderRow(result: HostResult) {
  return <ResultRow result={result} />;
}

export function SearchResults({ search, results, isRunning, onCancel, onRepeat }: SearchResultsProps) {
  const { t } = useTranslation();
  const { query, progress, arpObservations } = search;
  const refusal = useLoginRefusal(progress.failures);
  const renderCard = useCallback(
    (result: HostResult) => <ResultCard result={result} search={search} />,
    [search],
  );
  const hasSeveralResults = results.length > 1;
  const isCompact = query.type === 'text' && hasSeveralResults;
  const stage = arpObservations.length > 0 ? 'macAddress' : query.type;

  return (
    <CardList
      variant={isCompact ? 'rows' : 'cards'}
      items={results}
      getKey={getResultKey}
      renderItem={isCompact ? renderRow : renderCard}
      header={
        (isRunning || refusal || hasSeveralResults) && (
          <>
            {isRunning && (
              <FleetProgressCard
                title={t(`find.stages.${stage}`)}
                finishedCount={progress.switchCount - progress.pendingIds.size}
                switchCount={progress.switchCount}
                onCancel={onCancel}
              />
            )}
            {refusal && <LoginRefusalCallout {...refusal} />}
            {hasSeveralResults && <Section title={t('find.resultCount', { count: results.length })} />}
          </>
        )
      }
      emptyState={
        isRunning ? (
          <Skeleton variant="card" />
        ) : (
          <EmptyState icon={SearchX} {...describeEmptySearch(search)} />
        )
      }
      footer={
        !isRunning && (
          <>
            <SearchCoverage progress={progress} />
            <Button variant="plain" icon={RefreshCw} label={t('find.searchAgain')} onPress={onRepeat} />
          </>
        )
      }
    />
  );
}
