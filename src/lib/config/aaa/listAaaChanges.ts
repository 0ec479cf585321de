import { listObjectChanges } from '../objectChanges';
import type { AaaConfig } from './schema';

export function listAaaChanges(currentConfig: AaaConfig, desiredConfig: AaaConfig) {
  const servers = listObjectChanges(currentConfig.servers, desiredConfig.servers);
  const groups = listObjectChanges(currentConfig.groups, desiredConfig.groups);
  const methodLists = listObjectChanges(currentConfig.methodLists, desiredConfig.methodLists);
  return {
    users: listObjectChanges(currentConfig.users, desiredConfig.users),
    servers,
    groups,
    methodLists,
    enablesNewModel:
      currentConfig.context.needsNewModel &&
      [...servers, ...groups, ...methodLists].some(({ after }) => after),
  };
}

export type AaaChanges = ReturnType<typeof listAaaChanges>;
