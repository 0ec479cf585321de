import isEqual from 'fast-deep-equal';
import { t } from '../../i18n/i18n';
import { captureReadResult } from '../../model/readResult';
import type { ChangeDefinition } from '../ChangeDefinition';
import type { RequestOfType } from '../ChangeRequest';
import { parseContextDiff } from './parseContextDiff';
import { sendAction } from './sendAction';

export const saveConfigAction: ChangeDefinition<RequestOfType<'saveConfig'>> = {
  type: 'saveConfig',
  needsCheckpoint: false,
  needsLiveState: false,

  async draftChange({ connection: { driver } }, request) {
    const { data: diffText } = await captureReadResult(() => driver.getUnsavedDiff());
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
    const savedState = await driver.getSavedState();
    if (savedState !== 'unsaved') return savedState === 'saved' ? 'matches' : 'unverifiable';
    if (reply === 'refused') return 'unchanged';
    const diffText = await driver.getUnsavedDiff();
    // IOS-XE can flag unsaved changes without a real difference, so the flag does not overrule its reply.
    if (diffText === null) return reply === 'accepted' ? 'unverifiable' : 'unchanged';
    // Edits made since the save are unsaved too, so only the previewed ones count.
    const previewedEdits = diffLines.filter(({ kind }) => kind !== 'context');
    const unsavedLines = parseContextDiff(diffText);
    const isStillUnsaved = previewedEdits.some((edit) => unsavedLines.some((line) => isEqual(line, edit)));
    return isStillUnsaved ? 'unchanged' : 'matches';
  },
};
