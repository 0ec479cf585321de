import type { RouteProps } from '../navigation/routeParams';
import { getAreaEntry } from './areaGroups';

export function ConfigAreaScreen({ route }: RouteProps<'ConfigArea'>) {
  const { areaId } = route.params;
  const entry = getAreaEntry(areaId);
  return <entry.ListScreen />;
}
