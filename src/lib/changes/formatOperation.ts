import type { Operation } from '../drivers/operation';
import type { DiffLine } from './history/ChangeRecord';

/** Keeps the member order of a RESTCONF body, on which the switch depends. */
export function formatOperation(operation: Operation): string {
  if (typeof operation === 'string') return operation;
  const requestLine = `${operation.method} ${operation.path}`;
  return operation.body ? `${requestLine}\n${JSON.stringify(operation.body, null, 2)}` : requestLine;
}

export function isRestconfText(operationText: string): boolean {
  return /^[A-Z]+ \/restconf\//.test(operationText);
}

/** A DELETE, or a `no` command other than `no shutdown`, is a removal. All other lines are additions. */
export function formatOperationLines(operationTexts: string[]): DiffLine[] {
  return operationTexts.flatMap((operationText) => {
    const kind = /^\s*(no (?!shut)|delete )/i.test(operationText) ? 'removed' : 'added';
    return operationText.split('\n').map((text) => ({ kind, text }));
  });
}
