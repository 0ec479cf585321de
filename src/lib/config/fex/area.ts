import { t } from '../../i18n/i18n';
import type { ConfigArea } from '../ConfigArea';
import { formatInterfaceNames } from '../impactText';
import { formatChangeTitle, listObjectChanges, type ObjectChange } from '../objectChanges';
import { planMode } from '../shared/nxos/planning';
import { assessExtenderChange } from './impactRules';
import { formatFabricChannel, nxosFexPlanner } from './nxos';
import { type Extender, type FexConfig, listPortChanges } from './schema';
import { listExtenderProblems, readExtenderStatuses } from './status';

const MAX_HOST_PORT_COUNT = 48;

/** Losing a fabric port can interrupt every host port of the extender. */
function listAffectedInterfaces(change: ObjectChange<Extender>): string[] {
  const { addedNames, removedNames } = listPortChanges(change);
  if (removedNames.length === 0) return addedNames;
  const hostPortNames = Array.from(
    { length: MAX_HOST_PORT_COUNT },
    (_, index) => `Ethernet${change.key}/1/${index + 1}`,
  );
  return [...addedNames, ...removedNames, ...hostPortNames];
}

export const fexArea: ConfigArea<FexConfig> = {
  id: 'fex',
  nxos: nxosFexPlanner,
  iosxe: null,

  formatConfig({ settings, extenders, context }) {
    return [
      ...(settings.isEnabled ? [context.featureCommand] : []),
      ...Object.entries(extenders).flatMap(([fexId, { description, channelId, portNames }]) => [
        `fex ${fexId}`,
        ...(description ? [`  description ${description}`] : []),
        ...(channelId ? formatFabricChannel(fexId, channelId) : []),
        ...portNames.flatMap((name) =>
          planMode(`interface ${name}`, [
            channelId ? `channel-group ${channelId}` : `fex associate ${fexId}`,
          ]),
        ),
      ]),
    ];
  },

  describeChange(currentConfig, desiredConfig) {
    const changes = listObjectChanges(currentConfig.extenders, desiredConfig.extenders);
    if (changes.length === 0) {
      const { isEnabled } = desiredConfig.settings;
      const title = t(`fabricAreas.fex.${isEnabled ? 'turnOn' : 'turnOff'}`);
      return { title, objectName: t('fabricAreas.fex.title'), isDestructive: !isEnabled, scope: {} };
    }
    const objectName = t('fabricAreas.fex.objectName', { fexId: changes.map(({ key }) => key).join(',') });
    const interfaceNames = changes.flatMap(listAffectedInterfaces);
    return {
      title: formatChangeTitle(changes, objectName),
      objectName,
      // A port that joins or leaves the fabric changes its switchport mode.
      isDestructive: interfaceNames.length > 0 || changes.some(({ after }) => !after),
      scope: { interfaceNames },
    };
  },

  findRefusal({ extenders, context }, desiredConfig) {
    if (!desiredConfig.settings.isEnabled && Object.keys(desiredConfig.extenders).length > 0)
      return t('fabricAreas.fex.refusal.featureInUse');
    for (const change of listObjectChanges(extenders, desiredConfig.extenders)) {
      const usedNames = listPortChanges(change).addedNames.filter((name) =>
        context.usedPortNames.includes(name),
      );
      if (usedNames.length > 0)
        return t('fabricAreas.fex.refusal.portsInUse', { portNames: formatInterfaceNames(usedNames) });
      const channelId = change.after?.channelId;
      if (channelId && channelId !== change.before?.channelId && context.channelIds.includes(channelId))
        return t('fabricAreas.fex.form.channelExists');
    }
    return null;
  },

  assessImpact({ extenders }, desiredConfig, liveState) {
    return listObjectChanges(extenders, desiredConfig.extenders).flatMap((change) =>
      assessExtenderChange(change, liveState),
    );
  },

  readProblems: async (driver) => listExtenderProblems(await readExtenderStatuses(driver)),
};
