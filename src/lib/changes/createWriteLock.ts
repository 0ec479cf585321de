import type { SwitchConnection } from '../connection/createSwitchConnection';
import { t } from '../i18n/i18n';
import type { AppServices } from '../services/AppServices';
import { ChangeRefusedError } from './ChangeRefusedError';

export function getEndpointKey({ endpoint }: SwitchConnection): string {
  return `${endpoint.host}:${endpoint.port}`;
}

/** Allows one change at a time per switch. A second one is refused, because a queued write would run unattended. */
export function createWriteLock(services: Pick<AppServices, 'runUninterrupted'>) {
  const lockedEndpoints = new Set<string>();
  const isLocked = (connection: SwitchConnection) => lockedEndpoints.has(getEndpointKey(connection));

  async function runExclusively<Result>(
    connection: SwitchConnection,
    runTask: () => Promise<Result>,
  ): Promise<Result> {
    connection.assertWriteAllowed();
    if (isLocked(connection)) throw new ChangeRefusedError(t('changes.refusal.busy'), 'busy');
    lockedEndpoints.add(getEndpointKey(connection));
    try {
      return await services.runUninterrupted(runTask);
    } finally {
      lockedEndpoints.delete(getEndpointKey(connection));
    }
  }

  return { isLocked, runExclusively };
}
