import { isSameUsername } from '../../config/aaa/accountRules';
import { getAreaSupport, planAreaChange, readAreaConfig } from '../../config/areaAccess';
import { getConfigArea } from '../../config/configAreas';
import { type ConfigEdit, listConfigEdits } from '../../config/configEdits';
import type { Impact } from '../../config/impact';
import { t } from '../../i18n/i18n';
import { maskSecrets } from '../../model/secret';
import type { ChangeDefinition } from '../ChangeDefinition';
import { ChangeRefusedError } from '../ChangeRefusedError';
import type { ConfigChangeRequest } from '../ChangeRequest';
import { diffConfigLines } from './diffConfigLines';
import { readBackEdits } from './readBackEdits';
import { rebaseEdits } from './rebaseEdits';
import { collectReadableSecrets, planMaskedOperations } from './secretMasking';

/** An account is an object keyed by its username, and a secret typed into it is its password. */
function findTypedPassword(edits: ConfigEdit[], username: string): string | undefined {
  return collectReadableSecrets(edits.find(({ key }) => isSameUsername(key, username))?.after)[0];
}

function createConflictImpact(): Impact {
  return {
    severity: 'danger',
    title: t('changes.impact.conflict'),
    detail: t('changes.impact.conflictDetail'),
  };
}

export const configChange: ChangeDefinition<ConfigChangeRequest> = {
  type: 'config',
  needsCheckpoint: true,
  needsLiveState: true,

  async draftChange({ connection: { driver, username } }, { areaId, edits }) {
    const area = getConfigArea(areaId);
    const support = await getAreaSupport(area, driver);
    if (support !== 'supported') throw new ChangeRefusedError(t(`changes.refusal.${support}`));

    const currentConfig = await readAreaConfig(area, driver);
    const { desiredConfig: rebasedConfig, hasConflict } = rebaseEdits(area, currentConfig, edits);
    const refusal = area.findRefusal?.(currentConfig, rebasedConfig, { username });
    if (refusal) throw new ChangeRefusedError(refusal);
    const desiredConfig = area.normalizeConfig?.(rebasedConfig) ?? rebasedConfig;

    const planOperations = (current: object, desired: object) =>
      planAreaChange(area, driver, current, desired);
    const operations = await planOperations(currentConfig, desiredConfig);
    if (operations.length === 0)
      throw new ChangeRefusedError(t('changes.refusal.nothingToChange'), 'nothingToChange');

    const summary = area.describeChange(currentConfig, desiredConfig);
    return {
      ...summary,
      area: areaId,
      operations,
      maskedOperations: await planMaskedOperations([currentConfig, desiredConfig], planOperations),
      diffLines: diffConfigLines(
        area.formatConfig(maskSecrets(currentConfig)),
        area.formatConfig(maskSecrets(desiredConfig)),
      ),
      expectedEdits: [{ areaId, edits: maskSecrets(listConfigEdits(currentConfig, desiredConfig)) }],
      secrets: collectReadableSecrets([currentConfig, desiredConfig]),
      newLoginPassword: summary.scope.usernames?.some((name) => isSameUsername(name, username))
        ? findTypedPassword(edits, username)
        : undefined,
      assessImpact: (liveState) => [
        ...(hasConflict ? [createConflictImpact()] : []),
        ...(area.assessImpact?.(currentConfig, desiredConfig, liveState) ?? []),
      ],
    };
  },

  verifyOutcome: ({ connection }, _request, record) => readBackEdits(connection.driver, record.expectedEdits),
};
