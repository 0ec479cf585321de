import type { Operation } from '../drivers/operation';

/** Keeps the member order of a RESTCONF body, on which the switch depends. */
export function formatOperation(operation: Operation): string {
  if (typeof operation === 'string') return operation;
  const requestLine = `${operation.method} ${operation.path}`;
  return operation.body ? `${requestLine}\n${JSON.stringify(operation.body, null, 2)}` : requestLine;
}

export function isRestconfText(operationText: string): boolean {
  return /^[A-Z]+ \/restconf\//.test(operationText);
}
