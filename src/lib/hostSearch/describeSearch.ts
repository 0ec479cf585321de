import { countSuccesses, type FleetFailure, type FleetProgress } from '../fleet/runFleetOperation';
import { joinDetails } from '../format/joinDetails';
import { t } from '../i18n/i18n';
import { describeResult, listPathSteps } from './describeResult';
import type { HostResult } from './HostResult';
import type { HostSearch } from './searchHost';

const MAX_NAMED_FAILURE_COUNT = 2;

function describeFailure({ profile, reason }: FleetFailure): string {
  return t('find.coverage.failure', { name: profile.name, reason: t(`fleet.failures.${reason}`) });
}

export function describeCoverage(progress: FleetProgress): string {
  const { switchCount: count, failures } = progress;
  const successCount = countSuccesses(progress);
  if (successCount === count) return t('find.coverage.all', { count });
  const namedFailures = failures.length > MAX_NAMED_FAILURE_COUNT ? [] : failures;
  const summary = t('find.coverage.some', { count, successCount });
  return [summary, ...namedFailures.map(describeFailure)].join('\n');
}

/** For a search that ended without a result. */
export function describeEmptySearch({ query, progress, arpObservations }: HostSearch) {
  if (progress.failures.some(({ reason }) => reason === 'cancelled'))
    return { title: t('find.notFound.cancelledTitle'), detail: t('find.notFound.cancelled') };
  if (progress.failures.some(({ reason }) => reason === 'offline'))
    return { title: t('errors.offline.title'), detail: t('errors.offline.detail') };
  if (countSuccesses(progress) === 0)
    return { title: t('find.notFound.nothingSearchedTitle'), detail: t('find.notFound.nothingSearched') };

  const [arp] = arpObservations;
  return {
    title: t('find.notFound.title'),
    detail: arp
      ? t('find.notFound.resolvedAddress', { name: arp.profile.name, macAddress: arp.macAddress })
      : t(`find.notFound.${query.type}`, { value: query.value }),
  };
}

function formatResultText(result: HostResult, search: HostSearch): string {
  const { title, portName, subtitle, note } = describeResult(result, search);
  const stepLines = listPathSteps(result).map((step, index) => `${index + 1}. ${step.title}: ${step.detail}`);
  const heading = `${t(`find.kinds.${result.kind}`)}: ${joinDetails(title, portName)}`;
  return [heading, subtitle, note, ...stepLines].filter(Boolean).join('\n');
}

/** Plain text for a ticket or a chat. */
export function formatSearchText(search: HostSearch, results: readonly HostResult[]): string {
  const resultTexts = results.map((result) => formatResultText(result, search));
  return [search.query.value, ...resultTexts, describeCoverage(search.progress)].join('\n\n');
}
