import { parseInterfaceName } from '../../model/interfaceName';
import { SwitchError } from '../../model/switchError';
import type { RestconfWrite } from '../operation';

/** Excludes spaces, wildcards and `..`, with which one name would select other files. */
const FILE_NAME_PATTERN = /^\w[\w.+-]*(\/\w[\w.+-]*)*$/;

function createRpcRequest(moduleName: string, rpcName: string, input?: object): RestconfWrite {
  const path = `/restconf/operations/${moduleName}:${rpcName}`;
  return input
    ? { method: 'POST', path, body: { [`${moduleName}:input`]: input } }
    : { method: 'POST', path };
}

export function formatFileUrl(fileSystem: string, fileName: string): string {
  if (!FILE_NAME_PATTERN.test(fileName)) {
    throw new SwitchError(
      'unsafeText',
      `fileName must match ${FILE_NAME_PATTERN}; received ${JSON.stringify(fileName)}`,
    );
  }
  return fileSystem + fileName;
}

/** `cisco-ia:checkpoint` takes no name, so a checkpoint is a copy of the running configuration. */
export function createCheckpointRequest(fileUrl: string): RestconfWrite {
  return createRpcRequest('Cisco-IOS-XE-rpc', 'copy', {
    'source-drop-node-name': 'running-config',
    'destination-drop-node-name': fileUrl,
  });
}

/** Never sets `revert-timer`: no RPC can confirm a timed rollback, so the switch would undo it. */
export function createRollbackRequest(fileUrl: string): RestconfWrite {
  return createRpcRequest('cisco-ia', 'rollback', { 'target-url': fileUrl });
}

export function createDeleteFileRequest(fileUrl: string): RestconfWrite {
  return createRpcRequest('Cisco-IOS-XE-rpc', 'delete', { 'filename-drop-node-name': fileUrl });
}

export function createSaveRequest(): RestconfWrite {
  return createRpcRequest('cisco-ia', 'save-config');
}

/** The leaf `count` runs `clear counters`, for every port if it is empty. The leaf `interface` resets the port. */
export function createClearCountersRequest(interfaceName: string): RestconfWrite {
  if (!parseInterfaceName(interfaceName)) {
    throw new SwitchError(
      'unsafeText',
      `interfaceName must name one interface; received ${JSON.stringify(interfaceName)}`,
    );
  }
  return createRpcRequest('Cisco-IOS-XE-rpc', 'clear', { count: interfaceName });
}
