import type { ChangeSummary } from '../config/ConfigArea';
import type { Impact, LiveState } from '../config/impact';
import type { SwitchConnection } from '../connection/createSwitchConnection';
import type { AppRuntime } from '../createAppRuntime';
import type { Operation, WriteResult } from '../drivers/operation';
import type { AreaEdits, ChangeRequest } from './ChangeRequest';
import type { ChangeRecord, DiffLine, ReadBack } from './history/ChangeRecord';
import type { PathAssessment } from './managementPath/assessManagementPath';

export interface ChangeContext {
  runtime: AppRuntime;
  connection: SwitchConnection;
}

/** A request resolved against the switch's configuration. It is built for the preview, and again to detect drift. */
export interface ChangeDraft extends ChangeSummary {
  area: ChangeRecord['area'];
  /** Holds readable secrets. */
  operations: Operation[];
  /** Defaults to `operations`. */
  maskedOperations?: Operation[];
  diffLines?: DiffLine[];
  /** The touched objects as they are and as they should read back, with secrets masked. */
  expectedEdits?: AreaEdits[];
  /** Any other JSON that verifyOutcome needs. It is stored in the record and ignored by the drift check. */
  evidence?: unknown;
  /** Values to remove from the switch's messages. */
  secrets?: string[];
  /** The password that the change gives to the logged-in account. */
  newLoginPassword?: string;
  /** Replaces the assessment of `scope`, for a change whose scope cannot be listed. */
  managementPath?: PathAssessment;
  /** Lets a destructive change be applied without typing `objectName`. */
  isConfirmationWaived?: boolean;
  /** Pure. May throw a ChangeRefusedError, for example when `managementPath.status` is `onPath`. */
  assessImpact?(liveState: LiveState, managementPath: PathAssessment): Impact[];
}

/** What the preview shows and applyChange sends. It holds readable secrets, so it is never cached or stored. */
export interface ChangePlan extends ChangeSummary {
  request: ChangeRequest;
  draft: ChangeDraft;
  operations: Operation[];
  /** One masked text per operation. */
  operationTexts: string[];
  diffLines: DiffLine[];
  /** Most severe first, after any threat to the management path. */
  impacts: Impact[];
  managementPath: PathAssessment;
  liveState: LiveState;
  needsCheckpoint: boolean;
  /** What the user must type before Apply, or null. */
  confirmationText: string | null;
}

/** Offered when an action was interrupted, such as enabling a port that a bounce may have left down. */
export interface FollowUpOffer {
  title: string;
  detail: string;
  actionLabel: string;
  request: ChangeRequest;
}

/** One type of ChangeRequest. The pipeline supplies the preview, lock, record, checkpoint and recovery. */
export interface ChangeDefinition<Request extends ChangeRequest = ChangeRequest> {
  type: Request['type'];
  needsCheckpoint: boolean;
  /** When false, no LiveState is read and the result has no before-and-after comparison. */
  needsLiveState: boolean;
  /** How long the switch may keep working after a lost reply. Defaults to WRITE_TIMEOUT_MS. */
  writeTimeoutMs?: number;
  /** Only reads. Throws a ChangeRefusedError for a request that must not be sent. */
  draftChange(context: ChangeContext, request: Request): Promise<ChangeDraft>;
  /** Defaults to `driver.sendOperations(draft.operations)`. Rejects only when the outcome is unknown. */
  sendChange?(context: ChangeContext, request: Request, draft: ChangeDraft): Promise<WriteResult>;
  /** Reads the switch once. It may run after a restart, so it has only the stored record. */
  verifyOutcome(context: ChangeContext, request: Request, record: ChangeRecord): Promise<ReadBack>;
  /** Brings other records into line with this one's outcome, before that outcome is stored. */
  reconcileHistory?(context: ChangeContext, request: Request, record: ChangeRecord): Promise<void>;
  /** Called for a record that was sent and then failed or has an unknown outcome. */
  getFollowUp?(request: Request, record: ChangeRecord): FollowUpOffer | null;
}
