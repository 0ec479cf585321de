import { type ReactNode, useEffect, useState } from 'react';
import { useProfile } from '../../hooks/useProfiles';
import { useRuntime } from '../../hooks/useRuntime';
import { hasPendingChange } from '../../lib/profiles/pendingChange';
import { PendingChangePrompt } from './PendingChangePrompt';

/** Asks about a pending change before a session starts. A change or deletion that arrives later does not interrupt it. */
export function SyncSessionGate({ profileId, children }: { profileId: string; children: ReactNode }) {
  const { syncEngine } = useRuntime();
  const profile = useProfile(profileId);
  const [hasSessionStarted, setHasSessionStarted] = useState(false);
  useEffect(() => syncEngine.deferDeletion(profileId), [syncEngine, profileId]);

  if (hasSessionStarted) return children;
  if (profile && hasPendingChange(profile)) return <PendingChangePrompt profile={profile} />;
  setHasSessionStarted(true);
  return null;
}
