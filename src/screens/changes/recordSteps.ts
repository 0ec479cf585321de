import type { Step } from '../../components/StepList';
import type { useChangeHealth } from '../../hooks/useChangeHealth';
import { getChangeDefinition } from '../../lib/changes/changeDefinitions';
import { isRestconfText } from '../../lib/changes/formatOperation';
import { type ChangeRecord, isRunning } from '../../lib/changes/history/ChangeRecord';
import { formatDuration } from '../../lib/format/time';
import { t } from '../../lib/i18n/i18n';

const REPLY_STATUSES = { accepted: 'done', refused: 'failed', lost: 'warning' } as const;
const LOGIN_STATUSES = {
  accepted: 'done',
  passwordUpdated: 'done',
  refused: 'failed',
  unknown: 'warning',
} as const;
const READ_BACK_STATUSES = {
  matches: 'done',
  unchanged: 'warning',
  differs: 'warning',
  unverifiable: 'skipped',
  unread: 'warning',
} as const;

function createCheckpointStep({ state, checkpointName }: ChangeRecord): Step {
  const statusWithoutName = state === 'checkpointing' ? 'running' : 'failed';
  const status = checkpointName ? 'done' : statusWithoutName;
  return {
    status,
    title: t(`changes.steps.checkpoint.${status}`),
    detail: checkpointName,
    isDetailMono: true,
  };
}

function getSendStatus({ state, reply }: ChangeRecord) {
  if (state === 'checkpointing') return 'pending';
  if (state === 'applying') return 'running';
  return reply ? REPLY_STATUSES[reply] : 'skipped';
}

function createSendStep(record: ChangeRecord): Step {
  const { appliedCount, operationTexts } = record;
  const status = getSendStatus(record);
  const countKey = operationTexts.some(isRestconfText) ? 'acceptedRequests' : 'acceptedCommands';
  const hasReply = status === 'done' || status === 'failed';
  return {
    status,
    title: t(`changes.steps.send.${status}`),
    detail: hasReply ? t(`changes.steps.${countKey}`, { appliedCount, count: operationTexts.length }) : null,
  };
}

function createReadBackStep(record: ChangeRecord): Step {
  const title = t('changes.steps.readBack');
  if (isRunning(record)) return { title, status: record.state === 'verifying' ? 'running' : 'pending' };
  if (record.reply === null) return { title, status: 'skipped' };
  const readBack = record.readBack ?? 'unread';
  return {
    title,
    status: READ_BACK_STATUSES[readBack],
    detail: t(`changes.steps.readBackDetail.${readBack}`),
  };
}

export function listRecordSteps(record: ChangeRecord): Step[] {
  const { request, loginCheck } = record;
  return [
    ...(getChangeDefinition(request).needsCheckpoint ? [createCheckpointStep(record)] : []),
    createSendStep(record),
    createReadBackStep(record),
    ...(loginCheck
      ? [{ status: LOGIN_STATUSES[loginCheck], title: t(`changes.steps.login.${loginCheck}`) }]
      : []),
  ];
}

export function createHealthStep({
  comparison,
  isError,
}: NonNullable<ReturnType<typeof useChangeHealth>>): Step {
  if (isError) return { status: 'warning', title: t('changes.result.healthUnavailable') };
  if (!comparison) return { status: 'running', title: t('changes.result.healthChecking') };
  const { findings, summary, elapsedSeconds } = comparison;
  const duration = formatDuration(elapsedSeconds);
  if (findings.length === 0)
    return { status: 'done', title: t('changes.result.healthClear', { duration }), detail: summary };
  if (findings.some(({ isExpected }) => !isExpected))
    return { status: 'warning', title: t('changes.result.healthUnexpected', { duration }) };
  return {
    status: 'done',
    title: t('changes.result.healthExpected', { duration }),
    detail: findings.map(({ text }) => text).join('\n'),
  };
}
