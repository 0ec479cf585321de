import type { RouteProps } from '../navigation/routeParams';
import { areaGroups } from './areaGroups';

export function ConfigAreaScreen({ route }: RouteProps<'ConfigArea'>) {
  const { areaId } = route.params;
  const entry = areaGroups.flatMap(({ entries }) => entries).find(({ area }) => area.id === areaId);
  if (!entry) throw new Error(`areaId must have an entry in areaGroups; received ${areaId}`);
  return <entry.ListScreen />;
}
