import { t } from '../../i18n/i18n';
import { ROLLBACK_TIMEOUT_MS } from '../../transport/timeouts';
import type { ChangeDefinition } from '../ChangeDefinition';
import { ChangeRefusedError } from '../ChangeRefusedError';
import type { RequestOfType } from '../ChangeRequest';
import { readBackEdits } from '../config/readBackEdits';
import { readOptional } from '../readOptional';
import { planVtpOperations, predictRollbackEdits } from './rollbackEdits';
import { findRollbackEffect, markRecordsByLabel, markRecordsByReading } from './rollbackHistory';
import { assessRollback, formatPatchLines, isLimitedToRecentChange } from './rollbackPreview';
import { sendAction } from './sendAction';

/** The first operation is the rollback itself. Any others reverse VLAN changes on a VTP server. */
function hasVtpOperations(operations: unknown[]): boolean {
  return operations.length > 1;
}

export const rollbackAction: ChangeDefinition<RequestOfType<'rollback'>> = {
  type: 'rollback',
  needsCheckpoint: false,
  needsLiveState: true,
  writeTimeoutMs: ROLLBACK_TIMEOUT_MS,

  async draftChange(context, request) {
    const { runtime, connection } = context;
    const { driver } = connection;
    const { checkpointName, isResultOffer = false } = request;
    const label = runtime.changeStore.labels.findDocument(connection.profileId, checkpointName);
    const effect = label ? findRollbackEffect(context, label) : null;
    // A rollback recovers from a faulty change, so a part of the preview that cannot be read does not prevent it.
    const [checkpoints, patch, predictions] = await Promise.all([
      driver.getCheckpoints(),
      readOptional(driver.getRollbackPatch(checkpointName)),
      effect ? predictRollbackEdits(driver, effect) : [],
    ]);
    if (!checkpoints.some(({ name }) => name === checkpointName)) {
      throw new ChangeRefusedError(t('checkpoints.rollback.missing', { checkpointName }));
    }

    const expectedEdits = predictions.map(({ areaId, edits }) => ({ areaId, edits }));
    const predictedLines = predictions.flatMap(({ diffLines }) => diffLines);
    const operations = [
      ...(await driver.planAction(request)),
      ...(await planVtpOperations(driver, expectedEdits)),
    ];
    const currentTime = runtime.services.clock.getCurrentTime();
    return {
      area: 'rollback',
      title: t('checkpoints.rollback.title'),
      objectName: checkpointName,
      isDestructive: true,
      isConfirmationWaived:
        isResultOffer &&
        effect !== null &&
        (patch !== null || !driver.capabilities.hasRollbackPatch) &&
        isLimitedToRecentChange(effect, patch, currentTime),
      scope: {},
      managementPath: { status: 'undetermined', detail: t('changes.path.rollback') },
      operations,
      diffLines: patch ? formatPatchLines(patch, predictedLines) : predictedLines,
      expectedEdits,
      assessImpact: () =>
        assessRollback({
          checkpointName,
          effect,
          hasPatch: patch !== null,
          hasVlanOperations: hasVtpOperations(operations),
        }),
    };
  },

  async sendChange({ connection: { driver } }, request, { operations, expectedEdits = [] }) {
    const rollbackResult = await sendAction(driver, request);
    if (rollbackResult.failure || !hasVtpOperations(operations)) return rollbackResult;
    // Planned again, because only the VLAN changes that survived the rollback need reversing.
    const { appliedCount, failure } = await driver.sendOperations(
      await planVtpOperations(driver, expectedEdits),
    );
    return { appliedCount: rollbackResult.appliedCount + appliedCount, failure };
  },

  async verifyOutcome(
    { connection: { driver } },
    { checkpointName },
    { reply, expectedEdits, operationTexts },
  ) {
    const [patch, readBack] = await Promise.all([
      readOptional(driver.getRollbackPatch(checkpointName)),
      readBackEdits(driver, expectedEdits),
    ]);
    if (hasVtpOperations(operationTexts) && readBack !== 'matches') return readBack;
    if (patch?.length === 0) return 'matches';
    // IOS-XE can stop partway, and without a patch only this install's objects were compared.
    if (reply === 'refused' && !driver.capabilities.hasRollbackPatch) return 'unverifiable';
    if (reply !== 'accepted') return patch && readBack !== 'unchanged' ? 'differs' : readBack;
    // The prediction lacks other operators' edits, so a partial match does not overrule the switch's report.
    return readBack === 'differs' ? 'unverifiable' : readBack;
  },

  async reconcileHistory(context, { checkpointName }, record) {
    const label = context.runtime.changeStore.labels.findDocument(record.profileId, checkpointName);
    if (label && record.state === 'applied') markRecordsByLabel(context, label, record);
    else if (record.readBack !== 'unchanged') await markRecordsByReading(context);
  },
};
