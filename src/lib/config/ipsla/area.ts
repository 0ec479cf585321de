import isEqual from 'fast-deep-equal';
import { t } from '../../i18n/i18n';
import type { ConfigArea } from '../ConfigArea';
import type { Impact } from '../impact';
import { formatChangeTitle, listObjectChanges, type ObjectChange } from '../objectChanges';
import { createImpact } from '../shared/findings';
import type { StaticRoute } from '../staticroute/schema';
import { iosxeIpSlaPlanner } from './iosxe';
import { nxosIpSlaPlanner, planOperation } from './nxos';
import type { IpSlaConfig, SlaOperation } from './schema';
import { listSlaProblems, readSlaResults } from './status';

type OperationChange = ObjectChange<SlaOperation>;

function isScheduled(operation: SlaOperation | undefined): boolean {
  return operation !== undefined && operation.schedule.type !== 'stopped';
}

function listTrackIds({ context }: IpSlaConfig, changes: OperationChange[]): number[] {
  return context.tracks
    .filter(({ operationId }) => changes.some(({ key }) => Number(key) === operationId))
    .map(({ trackId }) => trackId);
}

function listTrackedRoutes({ context }: IpSlaConfig, trackIds: number[]): StaticRoute[] {
  return context.staticRoutes.filter(({ unmodelledLines }) =>
    unmodelledLines.some((line) => trackIds.includes(Number(/^track\D+(\d+)$/.exec(line)?.[1]))),
  );
}

/** Every edit stops the operation for a moment, which takes its tracked objects down. */
function assessTracks(config: IpSlaConfig, changes: OperationChange[]): Impact[] {
  return listTrackIds(
    config,
    changes.filter(({ before }) => isScheduled(before)),
  ).map((trackId) => {
    const prefixes = listTrackedRoutes(config, [trackId])
      .map(({ prefix }) => prefix)
      .join(', ');
    return {
      severity: 'danger',
      title: t('routingAreas.ipSla.impact.track', { trackId }),
      detail: prefixes
        ? t('routingAreas.ipSla.impact.trackedRoutes', { prefixes })
        : t('routingAreas.ipSla.impact.trackDetail'),
    };
  });
}

function assessResponder({ before, after }: OperationChange): Impact[] {
  if (before || !after?.probe.usesResponder) return [];
  return [createImpact('info', 'routingAreas.ipSla.impact.responder', { target: after.probe.target })];
}

export const ipSlaArea: ConfigArea<IpSlaConfig> = {
  id: 'ipsla',
  nxos: nxosIpSlaPlanner,
  iosxe: iosxeIpSlaPlanner,

  formatConfig: ({ operations }) => listObjectChanges({}, operations).flatMap(planOperation),

  describeChange(currentConfig, desiredConfig) {
    const changes = listObjectChanges(currentConfig.operations, desiredConfig.operations);
    const objectName = t('routingAreas.ipSla.objectName', { id: changes.map(({ key }) => key).join(', ') });
    const trackedRoutes = listTrackedRoutes(currentConfig, listTrackIds(currentConfig, changes));
    return {
      title: formatChangeTitle(changes, objectName),
      objectName,
      isDestructive: changes.some(
        ({ before, after }) => !after || (isScheduled(before) && !isScheduled(after)),
      ),
      scope: { routes: trackedRoutes.map(({ vrfName, prefix }) => ({ vrfName, prefix })) },
    };
  },

  findRefusal({ operations }, desiredConfig) {
    const isProbeEdited = listObjectChanges(operations, desiredConfig.operations).some(
      ({ before, after }) => before && after && !isEqual(before.probe, after.probe),
    );
    return isProbeEdited ? t('routingAreas.ipSla.fixedProbe') : null;
  },

  assessImpact(currentConfig, desiredConfig) {
    const changes = listObjectChanges(currentConfig.operations, desiredConfig.operations);
    return [...assessTracks(currentConfig, changes), ...changes.flatMap(assessResponder)];
  },

  readProblems: async (driver) => listSlaProblems(await readSlaResults(driver)),
};
