import type { SwitchDefinition } from '../SwitchDefinition';
import { fabricModules } from './areas/fabricModules';
import { layer2Modules } from './areas/layer2Modules';
import { managementModules } from './areas/managementModules';
import { policyModules } from './areas/policyModules';
import { portModules } from './areas/portModules';
import { routingModules } from './areas/routingModules';
import { compileSchema, type SchemaCursor } from './datastore/schema';
import type { DeviceModule } from './DeviceModule';
import { operationalModules } from './operational/operationalModules';

/** Hooks run in this order. */
export const deviceModules: DeviceModule[] = [
  ...portModules,
  ...layer2Modules,
  ...policyModules,
  ...routingModules,
  ...fabricModules,
  ...managementModules,
  ...operationalModules,
];

export const operationalBuilders = new Map(
  deviceModules.flatMap(({ operationalData = {} }) => Object.entries(operationalData)),
);
export const rpcsByName = new Map(deviceModules.flatMap(({ rpcs = {} }) => Object.entries(rpcs)));

const schemasByVersion: Record<string, SchemaCursor> = {};

export function getSchema({ osVersion }: SwitchDefinition): SchemaCursor {
  return (schemasByVersion[osVersion] ??= compileSchema(
    deviceModules.map(({ subtrees = {} }) => subtrees),
    osVersion,
  ));
}
