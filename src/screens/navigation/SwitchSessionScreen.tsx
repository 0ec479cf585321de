import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecordSessionHealth } from '../../hooks/useRecordSessionHealth';
import { useSwitchConnector } from '../../hooks/useSwitchConnector';
import { SwitchSessionContext } from '../../hooks/useSwitchSession';
import { ConnectScreen } from '../connect/ConnectScreen';
import { CoveredEditsContext, DiscardGuard } from '../shared/DiscardGuard';
import { SyncSessionGate } from '../sync/SyncSessionGate';
import type { RouteProps } from './routeParams';
import { SwitchNavigator } from './SwitchNavigator';

export function SwitchSessionScreen({ route }: RouteProps<'Switch'>) {
  const { profileId } = route.params;
  return (
    <SyncSessionGate key={profileId} profileId={profileId}>
      <SwitchSession profileId={profileId} />
    </SyncSessionGate>
  );
}

/** A prompt during a session covers the switch's screens instead of replacing them, so that typed text is kept. */
function SwitchSession({ profileId }: { profileId: string }) {
  const { step, session, retryConnection } = useSwitchConnector(profileId);
  const [hasCoveredEdits, setHasCoveredEdits] = useState(false);
  useRecordSessionHealth(profileId, step);
  return (
    <>
      {session && (
        <View aria-hidden={session.isSuspended} collapsable={false} style={StyleSheet.absoluteFill}>
          <SwitchSessionContext value={session}>
            <CoveredEditsContext value={session.isSuspended ? setHasCoveredEdits : null}>
              <SwitchNavigator />
            </CoveredEditsContext>
          </SwitchSessionContext>
        </View>
      )}
      {step.outcome !== 'connected' && (
        <View style={StyleSheet.absoluteFill}>
          <ConnectScreen profileId={profileId} step={step} onRetry={retryConnection} />
          <DiscardGuard hasEdits={hasCoveredEdits} />
        </View>
      )}
    </>
  );
}
