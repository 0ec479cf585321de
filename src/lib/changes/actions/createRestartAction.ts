import { getAreaSupport, planAreaChange, readAreaConfig } from '../../config/areaAccess';
import type { Impact } from '../../config/impact';
import { interfaceArea } from '../../config/interface/area';
import { listOwnFields } from '../../config/interface/editableFields';
import { formatInterface } from '../../config/interface/formatConfig';
import { assessInterruption } from '../../config/interface/impactRules';
import type { InterfaceSettings } from '../../config/interface/schema';
import { setObject } from '../../config/objectChanges';
import type { Operation, WriteResult } from '../../drivers/operation';
import { t } from '../../i18n/i18n';
import { abbreviateInterfaceName } from '../../model/interfaceName';
import type { ChangeContext, ChangeDefinition } from '../ChangeDefinition';
import { ChangeRefusedError } from '../ChangeRefusedError';
import type { RequestOfType } from '../ChangeRequest';
import { diffConfigLines } from '../config/diffConfigLines';
import { createInterfaceRequest } from '../createInterfaceRequest';
import type { PathAssessment } from '../managementPath/assessManagementPath';

type RestartType = 'bouncePort' | 'cyclePoe';

/** Long enough for a powered device to discharge and restart. */
const POWER_OFF_DURATION_MS = 3000;

/** The first `offCount` operations remove the power, and the others restore it. */
async function sendPowerCycle(
  { connection: { driver }, runtime }: ChangeContext,
  operations: Operation[],
  offCount: number,
): Promise<WriteResult> {
  const offResult = await driver.sendOperations(operations.slice(0, offCount));
  if (offResult.failure) return offResult;
  await runtime.services.clock.waitForDelay(POWER_OFF_DURATION_MS);
  const onResult = await driver.sendOperations(operations.slice(offCount));
  return { ...onResult, appliedCount: offCount + onResult.appliedCount };
}

function assessLostAccess(type: RestartType, { status, detail }: PathAssessment): Impact[] {
  if (status === 'onPath') throw new ChangeRefusedError(`${detail} ${t(`portAreas.actions.${type}.onPath`)}`);
  if (status !== 'undetermined') return [];
  return [
    {
      severity: 'warning',
      title: t('portAreas.actions.mayStayOff'),
      detail: t('portAreas.actions.mayStayOffDetail'),
    },
  ];
}

/** An action that sets one field of an interface to `offValue`, and then restores it. */
export function createRestartAction<Field extends 'adminState' | 'poeMode'>(
  type: RestartType,
  field: Field,
  offValue: InterfaceSettings[Field],
): ChangeDefinition<RequestOfType<RestartType>> {
  return {
    type,
    needsCheckpoint: true,
    needsLiveState: true,

    async draftChange({ connection: { driver } }, { interfaceName }) {
      const support = await getAreaSupport(interfaceArea, driver);
      if (support !== 'supported') throw new ChangeRefusedError(t(`changes.refusal.${support}`));

      const name = abbreviateInterfaceName(interfaceName);
      const config = await readAreaConfig(interfaceArea, driver);
      const settings = config.interfaces[interfaceName];
      if (!settings || !listOwnFields(config.context, interfaceName, settings.mode).includes(field))
        throw new ChangeRefusedError(t(`portAreas.actions.${type}.unsupported`, { name }));
      if (settings[field] === offValue)
        throw new ChangeRefusedError(t(`portAreas.actions.${type}.alreadyOff`, { name }));

      const offSettings = { ...settings, [field]: offValue };
      const offConfig = setObject(config, 'interfaces', interfaceName, offSettings);
      const onLines = formatInterface(config.context, interfaceName, settings);
      const offLines = formatInterface(config.context, interfaceName, offSettings);
      return {
        area: 'interface',
        title: t(`portAreas.actions.${type}.title`, { name }),
        objectName: name,
        isDestructive: true,
        scope: { interfaceNames: [interfaceName] },
        operations: [
          ...(await planAreaChange(interfaceArea, driver, config, offConfig)),
          ...(await planAreaChange(interfaceArea, driver, offConfig, config)),
        ],
        diffLines: [...diffConfigLines(onLines, offLines), ...diffConfigLines(offLines, onLines)],
        evidence: settings[field],
        assessImpact: (liveState, managementPath) => [
          ...assessInterruption([interfaceName], [interfaceName], liveState),
          ...assessLostAccess(type, managementPath),
        ],
      };
    },

    sendChange(context, _request, { operations }) {
      // Each operation that removes the power has one that reverses it.
      if (type === 'cyclePoe') return sendPowerCycle(context, operations, operations.length / 2);
      return context.connection.driver.sendOperations(operations);
    },

    async verifyOutcome({ connection }, { interfaceName }, { evidence, reply }) {
      const { interfaces } = await readAreaConfig(interfaceArea, connection.driver);
      if (interfaces[interfaceName]?.[field] !== evidence) return 'differs';
      // A finished restart leaves the same configuration as one that never began.
      if (reply === 'lost') return 'unverifiable';
      return reply === 'accepted' ? 'matches' : 'unchanged';
    },

    getFollowUp({ interfaceName }, { evidence, readBack }) {
      if (readBack === 'unchanged') return null;
      const name = abbreviateInterfaceName(interfaceName);
      return {
        title: t(`portAreas.actions.${type}.interrupted`, { name }),
        detail: t('portAreas.actions.interruptedDetail'),
        actionLabel: t(`portAreas.actions.${type}.restore`, { name }),
        request: createInterfaceRequest(interfaceName, { [field]: offValue }, { [field]: evidence }),
      };
    },
  };
}
