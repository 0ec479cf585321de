import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useProfile } from '../../hooks/useProfiles';
import type { ConnectStep } from '../../hooks/useSwitchConnector';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ConnectFailure } from './ConnectFailure';
import { ConnectProgress } from './ConnectProgress';
import { CredentialsPrompt } from './CredentialsPrompt';
import { MismatchPrompt } from './MismatchPrompt';
import { TrustPrompt } from './TrustPrompt';

interface ConnectScreenProps {
  profileId: string;
  step: Exclude<ConnectStep, { outcome: 'connected' }>;
  onRetry: () => void;
}

export function ConnectScreen({ profileId, step, onRetry }: ConnectScreenProps) {
  const navigation = useAppNavigation();
  const profile = useProfile(profileId);
  const isProfileDeleted = !profile;

  useFocusEffect(
    useCallback(() => {
      if (isProfileDeleted) navigation.goBack();
      if (Platform.OS !== 'android') return;
      // Android back would otherwise pop one of the switch's screens behind this prompt.
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        navigation.goBack();
        return true;
      });
      return () => subscription.remove();
    }, [navigation, isProfileDeleted]),
  );

  if (!profile) return null;
  const stepProps = { profile, onRetry, onCancel: () => navigation.goBack() };
  switch (step.outcome) {
    case 'connecting':
      return <ConnectProgress {...stepProps} />;
    case 'untrusted':
      return <TrustPrompt {...stepProps} certificate={step.certificate} />;
    case 'certificateChanged':
      return <MismatchPrompt {...stepProps} certificate={step.certificate} />;
    case 'missingCredential':
    case 'loginRefused':
      return <CredentialsPrompt {...stepProps} wasRefused={step.outcome === 'loginRefused'} />;
    case 'failed':
      return <ConnectFailure {...stepProps} error={step.error} />;
  }
}
