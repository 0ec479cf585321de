import { fabricAreas } from './areaGroups/fabricAreas';
import { layer2Areas } from './areaGroups/layer2Areas';
import { managementAreas } from './areaGroups/managementAreas';
import { policyAreas } from './areaGroups/policyAreas';
import { portAreas } from './areaGroups/portAreas';
import { routingAreas } from './areaGroups/routingAreas';
import type { ConfigArea, ConfigAreaId } from './ConfigArea';

export const configAreas = [
  ...portAreas,
  ...layer2Areas,
  ...policyAreas,
  ...routingAreas,
  ...fabricAreas,
  ...managementAreas,
];

export function getConfigArea(areaId: ConfigAreaId): ConfigArea {
  const area = configAreas.find(({ id }) => id === areaId);
  if (!area) throw new Error(`areaId must name a registered area; received ${areaId}`);
  return area;
}
