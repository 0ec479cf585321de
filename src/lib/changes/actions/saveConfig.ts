import { t } from '../../i18n/i18n';
import { captureReadResult } from '../../model/readResult';
import type { ChangeDefinition } from '../ChangeDefinition';
import type { RequestOfType } from '../ChangeRequest';
import type { DiffLine } from '../history/ChangeRecord';
import { sendAction } from './sendAction';

/** A hunk of a context diff has a startup half under `***` and a running half under `---`. `!` marks an edited line. */
export function parseContextDiff(diffText: string): DiffLine[] {
  const diffLines: DiffLine[] = [];
  let editedKind: DiffLine['kind'] = 'removed';
  for (const line of diffText.split('\n')) {
    if (line.startsWith('***')) editedKind = 'removed';
    else if (line.startsWith('---')) editedKind = 'added';
    else if (line.slice(1).trim() !== '') {
      const kindByMarker: Record<string, DiffLine['kind']> = {
        '+': 'added',
        '-': 'removed',
        '!': editedKind,
      };
      diffLines.push({
        kind: kindByMarker[line.charAt(0)] ?? 'context',
        text: line.replace(/^[-+! ] ?/, ''),
      });
    }
  }
  return diffLines;
}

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

  async verifyOutcome({ connection: { driver } }, _request, { reply }) {
    const savedState = await driver.getSavedState();
    if (savedState === 'saved') return 'matches';
    // IOS-XE can flag unsaved changes without a real difference, so the flag does not overrule its reply.
    const isFlagUnreliable = driver.platform === 'iosxe' && reply === 'accepted';
    return savedState === 'unknown' || isFlagUnreliable ? 'unverifiable' : 'unchanged';
  },
};
