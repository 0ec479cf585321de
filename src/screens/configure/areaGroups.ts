import type { ConfigAreaId } from '../../lib/config/ConfigArea';
import type { ScreenComponents } from '../navigation/routeParams';
import type { AreaEntry } from './AreaGroup';
import { fabricGroup } from './groups/fabricGroup';
import { layer2Group } from './groups/layer2Group';
import { managementGroup } from './groups/managementGroup';
import { policyGroup } from './groups/policyGroup';
import { portGroup } from './groups/portGroup';
import { routingGroup } from './groups/routingGroup';

export const areaGroups = [portGroup, layer2Group, policyGroup, routingGroup, fabricGroup, managementGroup];

export const areaFormScreens: ScreenComponents = Object.assign(
  {},
  ...areaGroups.map((group) => group.formScreens),
);

export function getAreaEntry(areaId: ConfigAreaId): AreaEntry {
  const entry = areaGroups.flatMap(({ entries }) => entries).find(({ area }) => area.id === areaId);
  if (!entry) throw new Error(`areaId must have an entry in areaGroups; received ${areaId}`);
  return entry;
}
