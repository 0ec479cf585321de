import { useCallback } from 'react';
import { getObject, removeObject } from '../../lib/config/objectChanges';
import { routeMapArea } from '../../lib/config/routemap/area';
import { listEntryLines, matchesEveryRoute, type RouteMapEntry } from '../../lib/config/routemap/schema';
import { t } from '../../lib/i18n/i18n';
import type { RouteProps } from '../navigation/routeParams';
import { useOpenEditor } from '../navigation/useAppNavigation';
import type { EntrySummary } from '../routingPolicy/PolicyEntryRow';
import { PolicyScreen } from '../routingPolicy/PolicyScreen';

function summarizeEntry(sequence: number, entry: RouteMapEntry): EntrySummary {
  return {
    sequence,
    action: entry.action,
    title:
      entry.description ??
      t(`routingAreas.routeMap.${matchesEveryRoute(entry) ? 'everyRoute' : 'matchingRoutes'}`),
    subtitle: listEntryLines(entry).join('\n'),
    isSubtitleMono: true,
  };
}

export function RouteMapScreen({ route }: RouteProps<'RouteMap'>) {
  const { name } = route.params;
  const openEditor = useOpenEditor();
  const openEntry = useCallback(
    (sequence?: number) => openEditor('RouteMapEntryForm', { name, sequence }),
    [openEditor, name],
  );
  return (
    <PolicyScreen
      area={routeMapArea}
      name={name}
      findPolicy={({ routeMaps }) => getObject(routeMaps, name)}
      summarizeEntry={summarizeEntry}
      onOpenEntry={openEntry}
      deletion={{
        label: t('routingAreas.routeMap.delete'),
        buildDesiredConfig: (config) => removeObject(config, 'routeMaps', name),
      }}
    />
  );
}
