import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { joinDetails } from '../../lib/format/joinDetails';
import { formatEndpoint } from '../../lib/profiles/endpoint';
import type { SwitchProfile } from '../../lib/profiles/SwitchProfile';
import { UnverifiedTlsBanner } from '../shared/SwitchBanners';

export interface ConnectStepProps {
  profile: SwitchProfile;
  onRetry: () => void;
  onCancel: () => void;
}

interface ConnectFrameProps extends Omit<ConnectStepProps, 'onRetry'> {
  footer: ReactNode;
  children: ReactNode;
}

export function ConnectFrame({ profile, onCancel, ...screenProps }: ConnectFrameProps) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('connect.title')}
      subtitle={joinDetails(profile.name, formatEndpoint(profile))}
      banners={profile.trustMode === 'lab' && <UnverifiedTlsBanner />}
      onClose={onCancel}
      {...screenProps}
    />
  );
}
