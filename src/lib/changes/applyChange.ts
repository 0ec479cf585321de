import isEqual from 'fast-deep-equal';
import type { SwitchConnection } from '../connection/createSwitchConnection';
import type { AppRuntime } from '../createAppRuntime';
import { isUnappliedWriteError } from '../drivers/isUnappliedWriteError';
import { t } from '../i18n/i18n';
import type { SwitchCheckpoint } from '../model/system';
import { MAX_WRITE_DELAY_MS, WRITE_TIMEOUT_MS } from '../transport/timeouts';
import type { ChangeContext, ChangeDraft, ChangePlan } from './ChangeDefinition';
import { getChangeDefinition } from './changeDefinitions';
import { ChangeRefusedError } from './ChangeRefusedError';
import { checkLogin } from './checkLogin';
import { createCheckpoint } from './checkpoints/checkpointCommands';
import type { ChangeRecord } from './history/ChangeRecord';
import { createChangeRecord, createRecordError } from './history/createChangeRecord';
import { requireStored } from './history/createChangeStore';
import { affectsOwnLogin } from './managementPath/assessManagementPath';
import { resolveUnknownOutcomes } from './recoverChanges';
import { concludeChange, READ_BACK_TIMEOUT_MS, readBackUntil } from './verifyChange';

type ApplyResult = { outcome: 'drifted' } | { outcome: 'finished'; record: ChangeRecord };

interface ApplyOptions {
  /** Called with the stored record as each step begins. */
  onProgress?(record: ChangeRecord): void;
  note?: string;
}

const resultsByPlan = new WeakMap<ChangePlan, Promise<ApplyResult>>();

/** True when the same request would now give another preview. */
async function hasDrifted(context: ChangeContext, plan: ChangePlan): Promise<boolean> {
  const listPreviewInputs = (draft: ChangeDraft) => [
    draft.operations,
    draft.expectedEdits,
    draft.diffLines,
    draft.scope,
    draft.isDestructive,
    draft.isConfirmationWaived,
    draft.assessImpact?.(plan.liveState, plan.managementPath),
  ];
  try {
    const freshDraft = await getChangeDefinition(plan.request).draftChange(context, plan.request);
    return !isEqual(listPreviewInputs(freshDraft), listPreviewInputs(plan.draft));
  } catch (error) {
    if (error instanceof ChangeRefusedError) return true;
    throw error;
  }
}

function getWriteDeadline({ runtime }: ChangeContext, { request }: ChangePlan): number {
  return (
    runtime.services.clock.getCurrentTime() +
    (getChangeDefinition(request).writeTimeoutMs ?? WRITE_TIMEOUT_MS)
  );
}

/** Sends the write once, and returns what its reply adds to the record. */
async function sendPlan(context: ChangeContext, plan: ChangePlan): Promise<Partial<ChangeRecord>> {
  const { request, draft } = plan;
  try {
    const { appliedCount, failure } = await (getChangeDefinition(request).sendChange?.(
      context,
      request,
      draft,
    ) ?? context.connection.driver.sendOperations(plan.operations));
    if (!failure) {
      return {
        reply: 'accepted',
        appliedCount,
        settlesAt: context.runtime.services.clock.getCurrentTime() + READ_BACK_TIMEOUT_MS,
      };
    }
    const error = createRecordError(failure, draft.secrets);
    const readBack = appliedCount === 0 && isUnappliedWriteError(failure) ? 'unchanged' : null;
    return { reply: 'refused', appliedCount, readBack, error };
  } catch (error) {
    return {
      reply: 'lost',
      settlesAt: getWriteDeadline(context, plan),
      error: createRecordError(error, draft.secrets),
    };
  }
}

async function verifyPlan(
  context: ChangeContext,
  plan: ChangePlan,
  record: ChangeRecord,
): Promise<ChangeRecord> {
  const isRefused = record.reply === 'refused';
  const needsLoginCheck =
    affectsOwnLogin(plan.scope, record.username) && (!isRefused || record.appliedCount > 0);
  const loginCheck = needsLoginCheck ? await checkLogin(context, plan.draft.newLoginPassword) : null;
  const deadline = isRefused ? 0 : context.runtime.services.clock.getCurrentTime() + READ_BACK_TIMEOUT_MS;
  // A request that was refused as a whole is already known to have changed nothing.
  const readBack = record.readBack ?? (await readBackUntil(context, record, deadline));
  return concludeChange(context, { ...record, readBack, loginCheck });
}

async function runSteps(
  context: ChangeContext,
  plan: ChangePlan,
  pendingCheckpoints: Promise<SwitchCheckpoint[]> | null,
  { onProgress, note = '', sendDeadline }: ApplyOptions & { sendDeadline: number },
): Promise<ChangeRecord> {
  const { changeStore, services } = context.runtime;
  let record = createChangeRecord(context, plan, note);
  requireStored(() => changeStore.addRecord(record));

  try {
    if (pendingCheckpoints) {
      onProgress?.(record);
      const label = {
        origin: 'auto',
        text: t('checkpoints.autoLabel', { title: plan.title }),
        sequence: record.sequence,
      } as const;
      record = {
        ...record,
        checkpointName: await createCheckpoint(context, await pendingCheckpoints, label),
      };
    }
    if (services.clock.getCurrentTime() > sendDeadline)
      throw new ChangeRefusedError(t('changes.refusal.expired'), 'expired');
    const sendingRecord: ChangeRecord = {
      ...record,
      state: 'applying',
      reply: 'lost',
      settlesAt: getWriteDeadline(context, plan),
    };
    requireStored(() => changeStore.records.saveDocument(sendingRecord));
    record = sendingRecord;
  } catch (error) {
    record = {
      ...record,
      state: 'failed',
      error: createRecordError(error, plan.draft.secrets),
      finishedAt: services.clock.getCurrentTime(),
    };
    changeStore.saveOutcome(record);
    return record;
  }

  onProgress?.(record);
  record = { ...record, ...(await sendPlan(context, plan)), state: 'verifying' };
  changeStore.saveOutcome(record);
  onProgress?.(record);
  return verifyPlan(context, plan, record);
}

/**
 * Checks for drift, takes a checkpoint, sends the plan and reads it back. Calls with the same plan share one
 * attempt. It rejects only when nothing was recorded or written, and the plan can then be applied again.
 */
export function applyChange(
  runtime: AppRuntime,
  connection: SwitchConnection,
  plan: ChangePlan,
  options: ApplyOptions = {},
): Promise<ApplyResult> {
  const earlierResult = resultsByPlan.get(plan);
  if (earlierResult) return earlierResult;

  const context = { runtime, connection };
  const sendDeadline = runtime.services.clock.getCurrentTime() + MAX_WRITE_DELAY_MS;
  const result = runtime.writeLock.runExclusively(connection, async (): Promise<ApplyResult> => {
    // This change would hide what an interrupted one did.
    await resolveUnknownOutcomes(context);
    // The listing runs alongside the drift check. Its failure is reported by the checkpoint step.
    const pendingCheckpoints = plan.needsCheckpoint ? connection.driver.getCheckpoints() : null;
    const [isDrifted] = await Promise.all([hasDrifted(context, plan), pendingCheckpoints?.catch(() => null)]);
    if (isDrifted) return { outcome: 'drifted' };
    const record = await runSteps(context, plan, pendingCheckpoints, { ...options, sendDeadline });
    return { outcome: 'finished', record };
  });
  resultsByPlan.set(plan, result);
  result.catch(() => resultsByPlan.delete(plan));
  return result;
}
