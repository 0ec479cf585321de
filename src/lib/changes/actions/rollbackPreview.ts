import type { Impact } from '../../config/impact';
import { t } from '../../i18n/i18n';
import type { ChangeRecord, DiffLine } from '../history/ChangeRecord';
import type { RollbackEffect } from './rollbackHistory';

const ROLLBACK_OFFER_DURATION_MS = 300_000;
const MAX_LISTED_TITLE_COUNT = 8;
const PATCH_SYNTAX_PATTERN = /^(!.*|exit|end|conf(igure)? t(erminal)?)$/;

function stripNegation(line: string): string {
  return line.trim().replace(/^no /, '');
}

/** True when every line of the patch sets or removes something that the change touched. */
function isPatchWithinChange(patch: string[], { diffLines, operationTexts }: ChangeRecord): boolean {
  const changeLines = [...diffLines.map(({ text }) => text), ...operationTexts].map(stripNegation);
  return patch
    .map(stripNegation)
    .every(
      (line) =>
        PATCH_SYNTAX_PATTERN.test(line) ||
        changeLines.some((changeLine) => `${changeLine} `.startsWith(`${line} `)),
    );
}

/** True for five minutes after a change, while nothing shows that the rollback would revert more than that change. */
export function isLimitedToRecentChange(
  effect: RollbackEffect,
  patch: string[] | null,
  currentTime: number,
): boolean {
  const [record, ...otherRecords] = effect.revertedRecords;
  if (!record || otherRecords.length > 0 || effect.restoredRecords.length > 0) return false;
  const isRecent = currentTime - (record.finishedAt ?? record.createdAt) <= ROLLBACK_OFFER_DURATION_MS;
  return isRecent && isPatchWithinChange(patch ?? [], record);
}

/** A patch enters an existing object and creates a missing one with the same line; the prediction tells them apart. */
export function formatPatchLines(patch: string[], predictedLines: DiffLine[]): DiffLine[] {
  const createdTexts = new Set(predictedLines.filter(({ kind }) => kind === 'added').map(({ text }) => text));
  const lines = patch.filter((line) => !PATCH_SYNTAX_PATTERN.test(line.trim()));
  return lines.map((text, index) => {
    if (/^\s*no /.test(text)) return { kind: 'removed', text: text.replace('no ', '') };
    const isParent = (lines[index + 1]?.search(/\S/) ?? 0) > text.search(/\S/);
    return { kind: isParent && !createdTexts.has(text) ? 'context' : 'added', text };
  });
}

function assessRecords(records: ChangeRecord[], titleKey: 'reverts' | 'restores'): Impact[] {
  if (records.length === 0) return [];
  const titles = records.slice(0, MAX_LISTED_TITLE_COUNT).map(({ title }) => title);
  if (records.length > titles.length)
    titles.push(t('configure.moreNames', { count: records.length - titles.length }));
  return [
    {
      severity: 'info',
      title: t(`checkpoints.rollback.${titleKey}`, { count: records.length }),
      detail: titles.join('\n'),
    },
  ];
}

interface RollbackFacts {
  checkpointName: string;
  /** null for a checkpoint that this install did not create. */
  effect: RollbackEffect | null;
  hasPatch: boolean;
  hasVlanOperations: boolean;
}

export function assessRollback({
  checkpointName,
  effect,
  hasPatch,
  hasVlanOperations,
}: RollbackFacts): Impact[] {
  const unlistedKey = effect ? 'othersUnlisted' : 'contentUnknown';
  const vtpImpact: Impact = {
    severity: 'warning',
    title: t('checkpoints.rollback.vtp'),
    detail: t('checkpoints.rollback.vtpDetail'),
  };
  return [
    {
      severity: 'warning',
      title: t('checkpoints.rollback.wholeConfig'),
      detail: t(`checkpoints.rollback.${hasPatch ? 'patchListed' : unlistedKey}`, { checkpointName }),
    },
    ...(hasVlanOperations ? [vtpImpact] : []),
    ...assessRecords(effect?.revertedRecords ?? [], 'reverts'),
    ...assessRecords(effect?.restoredRecords ?? [], 'restores'),
  ];
}
