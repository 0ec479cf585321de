import pLimit from 'p-limit';
import { createSwitchConnection } from '../connection/createSwitchConnection';
import type { SwitchReads } from '../drivers/SwitchDriver';
import { type FailureReason, getFailureReason } from '../model/failureReason';
import { hasErrorKind, isConnectionError } from '../model/switchError';
import type { SwitchProfile } from '../profiles/SwitchProfile';
import type { StoreContext } from '../store/profileCommands';
import { recordConnection } from '../store/profilesSlice';
import { createSharedLogins, type SharedLogin } from './createSharedLogins';
import { type CertificateProbe, probeCertificates } from './probeCertificates';

export const MAX_SWITCHES_IN_FLIGHT = 12;

export interface FleetSwitch {
  profile: SwitchProfile;
  driver: SwitchReads;
}

/** Runs once per switch. `addTask` schedules a further task on every switch, including those that had finished. */
export type FleetTask = (fleetSwitch: FleetSwitch, addTask: (task: FleetTask) => void) => Promise<void>;

export interface FleetFailure {
  profile: SwitchProfile;
  reason: FailureReason;
}

export interface FleetProgress {
  switchCount: number;
  /** The profiles that still have a probe or a task to complete. */
  pendingIds: ReadonlySet<string>;
  /** In the order in which they occurred. */
  failures: FleetFailure[];
}

export interface FleetOptions {
  signal?: AbortSignal;
  onProgress?(progress: FleetProgress): void;
}

/** A switch that passed the probe. */
interface SwitchWorker {
  profile: SwitchProfile;
  login: SharedLogin;
  driver: SwitchReads | null;
  nextTaskIndex: number;
}

export function countSuccesses({ switchCount, pendingIds, failures }: FleetProgress): number {
  return switchCount - pendingIds.size - failures.filter(({ profile }) => !pendingIds.has(profile.id)).length;
}

/** Why the profile cannot be used without a decision of the user, or null. */
export function getSkipReason(profile: SwitchProfile): FailureReason | null {
  if (!profile.credentialRef) return 'missingCredential';
  return profile.trustMode === 'tofu' && !profile.pinnedFingerprint ? 'untrusted' : null;
}

/**
 * Runs read-only tasks on many switches. Each switch is first probed without credentials, outside the limit
 * on switches in flight, so that an unreachable one delays no other. Never rejects.
 */
export async function runFleetOperation(
  context: StoreContext,
  profiles: readonly SwitchProfile[],
  firstTask: FleetTask,
  { signal, onProgress }: FleetOptions = {},
): Promise<FleetProgress> {
  const { services, store } = context;
  const limitConcurrency = pLimit(MAX_SWITCHES_IN_FLIGHT);
  const getSharedLogin = createSharedLogins(context);
  const tasks = [firstTask];
  const idleWorkers: SwitchWorker[] = [];
  const pendingRuns: Promise<void>[] = [];
  const pendingIds = new Set(profiles.map(({ id }) => id));
  const failuresById = new Map<string, FleetFailure>();

  function reportProgress(): FleetProgress {
    const progress = {
      switchCount: profiles.length,
      pendingIds: new Set(pendingIds),
      failures: [...failuresById.values()],
    };
    onProgress?.(progress);
    return progress;
  }

  function recordFailure(profile: SwitchProfile, reason: FailureReason): void {
    failuresById.set(profile.id, { profile, reason });
    pendingIds.delete(profile.id);
  }

  function trackRun(profile: SwitchProfile, run: Promise<void>): void {
    pendingRuns.push(
      run.catch((error: unknown) => recordFailure(profile, getFailureReason(error))).finally(reportProgress),
    );
  }

  function addTask(task: FleetTask): void {
    tasks.push(task);
    for (const worker of idleWorkers.splice(0)) {
      pendingIds.add(worker.profile.id);
      trackRun(worker.profile, limitConcurrency(runTasks, worker));
    }
  }

  async function runTasks(worker: SwitchWorker, onLoginAccepted?: () => void): Promise<void> {
    const { profile, login } = worker;
    for (let task = tasks[worker.nextTaskIndex]; task; task = tasks[++worker.nextTaskIndex]) {
      if (signal?.aborted) return recordFailure(profile, 'cancelled');
      if (login.isRefused()) return recordFailure(profile, 'loginWithheld');
      try {
        worker.driver ??= await openDriver(context, profile, signal, onLoginAccepted);
        await task({ profile, driver: worker.driver }, addTask);
      } catch (error) {
        if (hasErrorKind(error, 'unauthorized')) login.recordRefusal(profile.id);
        if (!worker.driver || isConnectionError(error)) throw error;
        // One unreadable resource does not exclude the switch from the other tasks.
        recordFailure(profile, getFailureReason(error));
      }
    }
    idleWorkers.push(worker);
    pendingIds.delete(profile.id);
  }

  async function startWorker({ target: profile, certificate, error }: CertificateProbe<SwitchProfile>) {
    if (!certificate) throw error;
    if (profile.trustMode === 'tofu' && certificate.fingerprint !== profile.pinnedFingerprint)
      return recordFailure(profile, 'pinMismatch');
    if (store.getState().loginRefusals[profile.id]) return recordFailure(profile, 'unauthorized');

    const login = await getSharedLogin(profile);
    const releaseLock = await login.acquireLock();
    function handleLoginAccepted(): void {
      login.recordAcceptance();
      releaseLock();
    }
    const worker = { profile, login, driver: null, nextTaskIndex: 0 };
    await limitConcurrency(runTasks, worker, handleLoginAccepted).finally(releaseLock);
  }

  for (const profile of profiles) {
    const skipReason = store.getState().connection.isLinkUp ? getSkipReason(profile) : 'offline';
    if (skipReason) recordFailure(profile, skipReason);
  }
  reportProgress();
  const probedProfiles = profiles.filter(({ id }) => pendingIds.has(id));
  await probeCertificates(services.switchTransport, probedProfiles, {
    signal,
    onResult: (probe) => trackRun(probe.target, startWorker(probe)),
  });
  while (pendingRuns.length > 0) await Promise.all(pendingRuns.splice(0));
  return reportProgress();
}

async function openDriver(
  context: StoreContext,
  profile: SwitchProfile,
  signal: AbortSignal | undefined,
  onLoginAccepted: (() => void) | undefined,
): Promise<SwitchReads> {
  const { driver } = await createSwitchConnection(context, profile, signal, onLoginAccepted);
  if (profile.platform === 'unknown') {
    const time = context.services.clock.getCurrentTime();
    context.store.dispatch(recordConnection({ profile, platform: driver.platform, time }));
  }
  return driver;
}
