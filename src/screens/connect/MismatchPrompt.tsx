import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Fingerprint } from '../../components/Fingerprint';
import { RowGroup } from '../../components/RowGroup';
import { TypedConfirmation } from '../../components/TypedConfirmation';
import { usePinFingerprint } from '../../hooks/useProfiles';
import { joinDetails } from '../../lib/format/joinDetails';
import { matchesConfirmation } from '../../lib/format/matchesConfirmation';
import { formatDate } from '../../lib/format/time';
import type { PeerCertificate } from '../../lib/transport/SwitchTransport';
import { ConnectFrame, type ConnectStepProps } from './ConnectFrame';

export function MismatchPrompt({
  profile,
  certificate,
  onRetry,
  onCancel,
}: ConnectStepProps & { certificate: PeerCertificate }) {
  const { t } = useTranslation();
  const pinFingerprint = usePinFingerprint();
  const [typedText, setTypedText] = useState('');
  const expiry =
    certificate.expiresAt !== null &&
    t('connect.mismatch.expires', { date: formatDate(certificate.expiresAt) });

  function replacePin(): void {
    pinFingerprint(profile, certificate.fingerprint);
    onRetry();
  }

  return (
    <ConnectFrame
      profile={profile}
      onCancel={onCancel}
      footer={
        <>
          <Button label={t('common.cancel')} onPress={onCancel} />
          <Button
            variant="secondaryDanger"
            label={t('connect.mismatch.replace')}
            isDisabled={!matchesConfirmation(typedText, profile.host)}
            onPress={replacePin}
          />
        </>
      }
    >
      <Callout
        isProminent
        tone="danger"
        icon={ShieldAlert}
        title={t('errors.pinMismatch.title')}
        detail={t('errors.pinMismatch.detail')}
      />
      <RowGroup>
        <Fingerprint
          label={t('connect.mismatch.pinned', { date: formatDate(profile.pinnedAt) })}
          value={profile.pinnedFingerprint ?? ''}
        />
        <Fingerprint
          tone="danger"
          label={joinDetails(t('connect.mismatch.presented'), certificate.subject, expiry)}
          value={certificate.fingerprint}
        />
      </RowGroup>
      <TypedConfirmation
        prompt={t('connect.mismatch.prompt')}
        expectedText={profile.host}
        onChangeText={setTypedText}
      />
    </ConnectFrame>
  );
}
