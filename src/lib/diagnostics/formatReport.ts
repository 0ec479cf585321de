import moment from 'moment';
import { joinDetails } from '../format/joinDetails';
import { t } from '../i18n/i18n';
import type { Overview } from '../model/overview';
import { type Platform, PLATFORM_NAMES } from '../model/platform';
import {
  type CheckResult,
  filterChecks,
  groupSkippedChecks,
  joinCheckTitles,
  listFindings,
} from './CheckResult';

interface Report {
  switchName: string;
  platform: Platform;
  overview: Overview;
  checks: readonly CheckResult[];
}

/** Claims a healthy switch only when every check has passed. */
export function formatHeadline(checks: readonly CheckResult[]): string {
  const count = listFindings(checks).length;
  if (count > 0) return t('diagnostics.findingCount', { count });
  if (checks.some(({ isPending }) => isPending)) return t('diagnostics.checking');
  return t(
    checks.some(({ skipReason }) => skipReason) ? 'diagnostics.nothingFound' : 'diagnostics.allPassed',
  );
}

function formatBlock(heading: string, lines: readonly string[]): string {
  const items = lines.filter(Boolean).map((line) => `- ${line}`);
  return items.length > 0 ? [heading, ...items].join('\n') : '';
}

/** Plain text for a ticket. The time carries its offset, because the reader may be in another zone. */
export function formatReport({ switchName, platform, overview, checks }: Report): string {
  const { model, osVersion, serial } = overview.platformInfo.data ?? {};
  const headerLines = [
    t('diagnostics.reportTitle', { switchName }),
    joinDetails(model, `${PLATFORM_NAMES[platform]} ${osVersion ?? ''}`.trim(), serial),
    moment(overview.capturedAt).format('YYYY-MM-DD HH:mm:ss Z'),
  ];
  const findingLines = listFindings(checks).map(
    ({ severity, title, evidence }) => `- [${t(`diagnostics.severities.${severity}`)}] ${title}: ${evidence}`,
  );
  const skippedLines = groupSkippedChecks(checks).map(({ titles, skipReason }) => `${titles}: ${skipReason}`);
  return [
    headerLines.join('\n'),
    [formatHeadline(checks), ...findingLines].join('\n'),
    formatBlock(t('diagnostics.skipped'), skippedLines),
    formatBlock(t('diagnostics.pending'), [joinCheckTitles(filterChecks(checks, 'pending'))]),
    formatBlock(t('diagnostics.passed'), [joinCheckTitles(filterChecks(checks, 'passed'))]),
  ]
    .filter(Boolean)
    .join('\n\n');
}
