import isEqual from 'fast-deep-equal';
import { t } from '../../i18n/i18n';
import type { ChangeDefinition } from '../ChangeDefinition';
import type { RequestOfType } from '../ChangeRequest';
import { readOptional } from '../readOptional';
import { parseContextDiff } from './parseContextDiff';
import { sendAction } from './sendAction';

export const saveConfigAction: ChangeDefinition<RequestOfType<'saveConfig'>> = {
  type: 'saveConfig',
  needsCheckpoint: false,
  needsLiveState: false,

  async draftChange({ connection: { driver } }, request) {
    const diffText = await readOptional(driver.getUnsavedDiff());
    const detail = t(diffText === null ? 'changes.save.withoutDiff' : 'changes.save.withDiff');
    return {
      area: 'save',
      title: t('changes.save.title'),
      objectName: 'startup-config',
      isDestructive: false,
      scope: {},
      operations: await driver.planAction(request),
      diffLines: parseContextDiff(diffText ?? ''),
      assessImpact: () => [{ severity: 'info', title: t('changes.save.impact'), detail }],
    };
  },

  sendChange: ({ connection }, request) => sendAction(connection.driver, request),

  async verifyOutcome({ connection: { driver } }, _request, { reply, diffLines }) {
    const pendingState = driver.getSavedState();
    // After a lost reply, a timeout must leave the record awaiting another read.
    const savedState = await (reply === 'accepted' ? readOptional(pendingState) : pendingState);
    if (savedState !== 'unsaved') return savedState === 'saved' ? 'matches' : 'unverifiable';
    if (reply === 'refused') return 'unchanged';

    // Edits made since the save are unsaved too, so only the previewed ones count.
    const previewedEdits = diffLines.filter(({ kind }) => kind !== 'context');
    // IOS-XE can flag unsaved changes without a real difference, so the flag does not overrule a reply.
    if (previewedEdits.length === 0) return reply === 'accepted' ? 'unverifiable' : 'unchanged';

    const unsavedLines = parseContextDiff((await driver.getUnsavedDiff()) ?? '');
    const unsavedEdits = previewedEdits.filter((edit) => unsavedLines.some((line) => isEqual(line, edit)));
    if (unsavedEdits.length === 0) return 'matches';
    // A save is never partial, so some of these lines were edited again.
    return unsavedEdits.length === previewedEdits.length ? 'unchanged' : 'unverifiable';
  },
};
