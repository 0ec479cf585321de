import { t } from '../../i18n/i18n';
import { abbreviateInterfaceName } from '../../model/interfaceName';
import { formatVlanList, subtractVlanIds } from '../../model/vlanList';
import type { ConfigArea } from '../ConfigArea';
import { formatChangeTitle, listObjectChanges } from '../objectChanges';
import { planMode } from '../shared/nxos/planning';
import { formatOriginLines, formatSessionHeading, formatSessionLines } from './formatConfig';
import { assessDestination, assessOriginAddress, assessRemoteVlan } from './impactRules';
import { iosxeSpanPlanner } from './iosxe';
import { nxosSpanPlanner } from './nxos';
import { listAddedDestinations, listDestinationPortNames, type SpanConfig } from './schema';
import { listSessionProblems, readSessionStates } from './status';

function listAddedRemoteVlanIds(baseConfig: SpanConfig, config: SpanConfig): number[] {
  return subtractVlanIds(config.settings.remoteVlanIds, baseConfig.settings.remoteVlanIds);
}

function findPortConflict(currentConfig: SpanConfig, desiredConfig: SpanConfig): string | null {
  const destinationNames = listDestinationPortNames(desiredConfig);
  const sharedName = destinationNames.find((name, index) => destinationNames.indexOf(name) !== index);
  if (sharedName)
    return t('layer2Areas.span.refusal.sharedDestination', { portName: abbreviateInterfaceName(sharedName) });

  // Sources are sent before a destination is released, so a current destination conflicts too.
  const sourceNames = Object.values(desiredConfig.sessions).flatMap(({ sourcePorts }) =>
    Object.keys(sourcePorts),
  );
  const sourceName = [...destinationNames, ...listDestinationPortNames(currentConfig)].find((name) =>
    sourceNames.includes(name),
  );
  return sourceName
    ? t('layer2Areas.span.refusal.bothRoles', { portName: abbreviateInterfaceName(sourceName) })
    : null;
}

export const spanArea: ConfigArea<SpanConfig> = {
  id: 'span',
  nxos: nxosSpanPlanner,
  iosxe: iosxeSpanPlanner,

  formatConfig({ sessions, settings }) {
    return [
      ...settings.remoteVlanIds.flatMap((vlanId) => planMode(`vlan ${vlanId}`, ['remote-span'])),
      ...Object.entries(sessions).flatMap(([sessionId, session]) =>
        planMode(formatSessionHeading(sessionId, session), formatSessionLines(session)),
      ),
      ...formatOriginLines(settings.originAddress),
    ];
  },

  describeChange(currentConfig, desiredConfig) {
    const changes = listObjectChanges(currentConfig.sessions, desiredConfig.sessions);
    const sessionId = formatVlanList(changes.map(({ key }) => Number(key)));
    const objectName = sessionId
      ? t('layer2Areas.span.objectName', { sessionId })
      : t('layer2Areas.span.settingsName');
    const stopsSession = changes.some(
      ({ before, after }) => !after || (before?.isEnabled && !after.isEnabled),
    );
    const removedVlanIds = listAddedRemoteVlanIds(desiredConfig, currentConfig);
    return {
      title: sessionId ? formatChangeTitle(changes, objectName) : t('configure.editTitle', { objectName }),
      objectName,
      isDestructive: stopsSession || removedVlanIds.length > 0,
      scope: {
        interfaceNames: listAddedDestinations(currentConfig, desiredConfig),
        vlanIds: listAddedRemoteVlanIds(currentConfig, desiredConfig),
      },
    };
  },

  findRefusal(currentConfig, desiredConfig) {
    const usedVlanIds = Object.values(desiredConfig.sessions).map(({ remoteVlanId }) => remoteVlanId);
    const vlanId = listAddedRemoteVlanIds(desiredConfig, currentConfig).find((id) =>
      usedVlanIds.includes(id),
    );
    return vlanId
      ? t('layer2Areas.span.refusal.vlanInUse', { vlanId })
      : findPortConflict(currentConfig, desiredConfig);
  },

  assessImpact(currentConfig, desiredConfig, liveState) {
    return [
      ...listAddedDestinations(currentConfig, desiredConfig).map((name) =>
        assessDestination(name, liveState),
      ),
      ...listAddedRemoteVlanIds(currentConfig, desiredConfig).flatMap((vlanId) =>
        assessRemoteVlan(vlanId, liveState),
      ),
      ...assessOriginAddress(currentConfig, desiredConfig),
    ];
  },

  readProblems: async (driver) => listSessionProblems(await readSessionStates(driver)),
};
