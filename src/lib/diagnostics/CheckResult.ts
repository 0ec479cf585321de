import type { ConfigAreaId } from '../config/ConfigArea';

/** Worst first. */
export const FINDING_SEVERITIES = ['critical', 'warning', 'notice'] as const;
export type FindingSeverity = (typeof FINDING_SEVERITIES)[number];

/** Where the cause of a finding is shown or corrected. */
export type FindingLink =
  | { type: 'interface' | 'portChannel'; interfaceName: string }
  | { type: 'area'; areaId: ConfigAreaId }
  | { type: 'hardware' | 'spanningTree' | 'logs' | 'saveConfig' };

export interface Finding {
  severity: FindingSeverity;
  title: string;
  evidence: string;
  link: FindingLink;
}

export interface CheckOutcome {
  findings: Finding[];
  /** What was examined, shown when the check passes. */
  summary?: string;
  /** Why all or part of the check could not run. Such a check never counts as passed. */
  skipReason?: string;
  isPending?: boolean;
}

export interface CheckResult extends CheckOutcome {
  title: string;
}

export type CheckState = FindingSeverity | 'skipped' | 'passed' | 'pending';

export function skipCheck(skipReason: string): CheckOutcome {
  return { findings: [], skipReason };
}

/** Worst first, and otherwise in the order of `checks`. */
export function listFindings(checks: readonly CheckOutcome[]): Finding[] {
  const findings = checks.flatMap((check) => check.findings);
  return FINDING_SEVERITIES.flatMap((severity) =>
    findings.filter((finding) => finding.severity === severity),
  );
}

export function getCheckState(check: CheckOutcome): CheckState {
  if (check.isPending) return 'pending';
  return listFindings([check])[0]?.severity ?? (check.skipReason ? 'skipped' : 'passed');
}

export function filterChecks(checks: readonly CheckResult[], state: CheckState): CheckResult[] {
  return checks.filter((check) => getCheckState(check) === state);
}

/** Includes a check that has findings from the part of it that did run. */
export function groupSkippedChecks(checks: readonly CheckResult[]) {
  return [...new Set(checks.flatMap(({ skipReason }) => skipReason ?? []))].map((skipReason) => {
    const skippedChecks = checks.filter((check) => check.skipReason === skipReason);
    return { skipReason, titles: joinCheckTitles(skippedChecks), checkCount: skippedChecks.length };
  });
}

export function joinCheckTitles(checks: readonly CheckResult[]): string {
  return checks.map(({ title }) => title).join(', ');
}
