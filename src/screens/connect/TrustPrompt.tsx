import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Callout } from '../../components/Callout';
import { Fingerprint } from '../../components/Fingerprint';
import { Footnote } from '../../components/Footnote';
import { KeyValueRow } from '../../components/KeyValueRow';
import { RowGroup } from '../../components/RowGroup';
import { usePinFingerprint } from '../../hooks/useProfiles';
import { formatDate } from '../../lib/format/time';
import type { PeerCertificate } from '../../lib/transport/SwitchTransport';
import { ConnectFrame, type ConnectStepProps } from './ConnectFrame';

export function TrustPrompt({
  profile,
  certificate,
  onRetry,
  onCancel,
}: ConnectStepProps & { certificate: PeerCertificate }) {
  const { t } = useTranslation();
  const pinFingerprint = usePinFingerprint();

  function trustCertificate(): void {
    pinFingerprint(profile, certificate.fingerprint);
    onRetry();
  }

  return (
    <ConnectFrame
      profile={profile}
      onCancel={onCancel}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
          <Button label={t('connect.trust.confirm')} onPress={trustCertificate} />
        </ButtonRow>
      }
    >
      <Callout
        isProminent
        tone="accent"
        icon={ShieldQuestionMark}
        title={t('connect.trust.title')}
        detail={t('connect.trust.detail')}
      />
      <RowGroup>
        <Fingerprint label={t('connect.trust.fingerprint')} value={certificate.fingerprint} />
        <KeyValueRow label={t('connect.trust.subject')} value={certificate.subject} isMono />
        <KeyValueRow label={t('connect.trust.expires')} value={formatDate(certificate.expiresAt)} />
      </RowGroup>
      <Footnote text={t('connect.trust.footnote')} />
    </ConnectFrame>
  );
}
