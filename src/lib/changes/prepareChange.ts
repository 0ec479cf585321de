import type { ChangeScope, Impact, LiveState } from '../config/impact';
import type { SwitchConnection } from '../connection/createSwitchConnection';
import type { AppRuntime } from '../createAppRuntime';
import { t } from '../i18n/i18n';
import type { ChangeContext, ChangePlan } from './ChangeDefinition';
import { getChangeDefinition } from './changeDefinitions';
import type { ChangeRequest } from './ChangeRequest';
import { selectObsoleteCheckpoints } from './checkpoints/retention';
import { attachSecrets } from './config/detachedSecrets';
import { formatOperation } from './formatOperation';
import { isAwaitingReadBack } from './history/ChangeRecord';
import { affectsForwarding, type PathAssessment } from './managementPath/assessManagementPath';
import { readManagementPath } from './managementPath/readManagementPath';
import { readLiveState, UNREAD_LIVE_STATE } from './readLiveState';
import { readOptional } from './readOptional';

const SEVERITY_ORDER: Impact['severity'][] = ['danger', 'warning', 'info'];
/** Every switch has these, so a null one could not be read. */
const UNIVERSAL_TABLES = ['interfaces', 'switchports', 'portChannels', 'spanningTree'] as const;

/** Reports a full table before the user has typed a confirmation. Apply checks again. */
async function assertCheckpointSlot(context: ChangeContext): Promise<void> {
  const { driver } = context.connection;
  if (driver.capabilities.maxCheckpointCount === null) return;
  selectObsoleteCheckpoints(context, (await readOptional(driver.getCheckpoints())) ?? [], 'auto');
}

function assessLockout({ status, detail }: PathAssessment): Impact[] {
  return status === 'onPath' ? [{ severity: 'danger', title: t('changes.pathStatus.onPath'), detail }] : [];
}

/** The impact rules find nothing in an unread table, which would look like a change without impact. */
function assessUnreadTables(scope: ChangeScope, liveState: LiveState): Impact[] {
  const unreadTables = UNIVERSAL_TABLES.filter((table) => liveState[table] === null);
  if (unreadTables.length === 0 || !affectsForwarding(scope)) return [];
  const tableNames = unreadTables.map((table) => t(`changes.impact.tables.${table}`)).join(', ');
  return [
    {
      severity: 'warning',
      title: t('changes.impact.incomplete'),
      detail: t('changes.impact.incompleteDetail', { tableNames }),
    },
  ];
}

function assessUnresolvedChange({ runtime, connection }: ChangeContext): Impact[] {
  const record = runtime.changeStore.records.listDocuments(connection.profileId).find(isAwaitingReadBack);
  if (!record) return [];
  return [
    {
      severity: 'warning',
      title: t('changes.impact.unresolved'),
      detail: t('changes.impact.unresolvedDetail', { title: record.title }),
    },
  ];
}

/** Plans a request against the switch's present state, and writes nothing. Rejects with a ChangeRefusedError or a SwitchError. */
export async function prepareChange(
  runtime: AppRuntime,
  connection: SwitchConnection,
  routeRequest: ChangeRequest,
): Promise<ChangePlan> {
  const context = { runtime, connection };
  const request = attachSecrets(routeRequest);
  const definition = getChangeDefinition(request);
  const draft = await definition.draftChange(context, request);
  const { title, objectName, scope, operations } = draft;

  const pendingLiveState = definition.needsLiveState
    ? readLiveState(connection.driver, scope)
    : Promise.resolve(UNREAD_LIVE_STATE);
  const [liveState, managementPath] = await Promise.all([
    pendingLiveState,
    draft.managementPath ?? readManagementPath(connection, scope, pendingLiveState),
    definition.needsCheckpoint && assertCheckpointSlot(context),
  ]);

  const isPeerChanged = request.type === 'config' && request.peerRecordId !== undefined;
  const ownImpacts = draft.assessImpact?.(liveState, managementPath) ?? [];
  const impacts = [
    ...assessLockout(managementPath),
    ...ownImpacts.filter(({ needsVpcPeerChange }) => !(needsVpcPeerChange && isPeerChanged)),
    ...assessUnreadTables(scope, liveState),
    ...assessUnresolvedChange(context),
  ];
  const isDestructive = draft.isDestructive || impacts.some(({ severity }) => severity === 'danger');
  return {
    request,
    draft,
    title,
    objectName,
    scope,
    operations,
    operationTexts: (draft.maskedOperations ?? operations).map(formatOperation),
    diffLines: draft.diffLines ?? [],
    impacts: SEVERITY_ORDER.flatMap((severity) => impacts.filter((impact) => impact.severity === severity)),
    managementPath,
    liveState,
    needsCheckpoint: definition.needsCheckpoint,
    isDestructive,
    confirmationText: isDestructive && !draft.isConfirmationWaived ? objectName : null,
  };
}
