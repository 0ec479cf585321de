import { deleteFileAction } from './actions/deleteFile';
import { portActions } from './actions/portActions';
import { rollbackAction } from './actions/rollback';
import { saveConfigAction } from './actions/saveConfig';
import type { ChangeDefinition } from './ChangeDefinition';
import type { ChangeRequest } from './ChangeRequest';
import { configChange } from './config/configChange';

const changeDefinitions: ChangeDefinition[] = [
  configChange,
  rollbackAction,
  saveConfigAction,
  deleteFileAction,
  ...portActions,
];

export function getChangeDefinition(request: ChangeRequest): ChangeDefinition {
  const definition = changeDefinitions.find(({ type }) => type === request.type);
  if (!definition)
    throw new Error(`request.type must name a registered definition; received ${request.type}`);
  return definition;
}
