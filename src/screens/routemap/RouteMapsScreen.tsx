import Split from 'lucide-react-native/icons/split';
import { useCallback, useMemo } from 'react';
import { useAreaConfig } from '../../hooks/useAreaConfig';
import { routeMapArea } from '../../lib/config/routemap/area';
import { listEntryLines, type RouteMapConfig } from '../../lib/config/routemap/schema';
import { sortNaturally } from '../../lib/model/naturalSort';
import { ObjectListScreen } from '../configure/ObjectListScreen';
import type { ObjectSummary } from '../configure/ObjectRow';
import { useAppNavigation, useOpenEditor } from '../navigation/useAppNavigation';
import { summarizePolicy } from '../routingPolicy/policySummaries';

function summarizeRouteMaps({ routeMaps, context }: RouteMapConfig): ObjectSummary[] {
  return sortNaturally(Object.values(routeMaps), ({ name }) => name).map((routeMap) => ({
    key: routeMap.name,
    ...summarizePolicy(routeMap, context.references),
    searchFields: Object.values(routeMap.entries).flatMap(listEntryLines),
  }));
}

export function RouteMapsScreen() {
  const navigation = useAppNavigation();
  const openEditor = useOpenEditor();
  const query = useAreaConfig(routeMapArea);
  const rows = useMemo(() => (query.data ? summarizeRouteMaps(query.data) : []), [query.data]);
  const openRouteMap = useCallback((name: string) => navigation.navigate('RouteMap', { name }), [navigation]);
  return (
    <ObjectListScreen
      textPrefix="routingAreas.routeMap"
      icon={Split}
      query={query}
      rows={rows}
      onSelect={openRouteMap}
      onAdd={() => openEditor('RouteMapEntryForm', {})}
    />
  );
}
