import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useAndroidBack } from '../../components/useAndroidBack';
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
  const isFocused = useIsFocused();

  // A focused field behind this prompt would receive the password that the user types.
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (isFocused && isProfileDeleted) navigation.goBack();
  }, [navigation, isFocused, isProfileDeleted]);
  // Android back would otherwise pop one of the switch's screens behind this prompt.
  useAndroidBack(isFocused, () => navigation.goBack());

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
