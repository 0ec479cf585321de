import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Fingerprint } from '../../components/Fingerprint';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { joinDetails } from '../../lib/format/joinDetails';
import { formatDate } from '../../lib/format/time';
import type { ProfileProbe } from '../../lib/inventory/fingerprintReview';
import { getFailureReason } from '../../lib/model/failureReason';
import { formatEndpoint } from '../../lib/profiles/endpoint';
import { FailurePill } from '../shared/FailurePill';
import { formatSwitchCount } from './formatSwitchCount';

export interface CertificateItem {
  probe: ProfileProbe;
  isSelected: boolean;
  /** How many of the probed switches presented this certificate. */
  presenterCount: number;
}

export function CertificateCard({
  probe: { target, certificate, error },
  isSelected,
  presenterCount,
  onToggle,
}: CertificateItem & { onToggle: () => void }) {
  const { t } = useTranslation();
  const rowProps = { title: target.name, subtitle: formatEndpoint(target), isSubtitleMono: true };

  if (!certificate) {
    return (
      <RowGroup>
        <ListRow {...rowProps} trailing={<FailurePill reason={getFailureReason(error)} />} />
      </RowGroup>
    );
  }

  const { subject, expiresAt, fingerprint } = certificate;
  const expiry = expiresAt !== null && t('connect.mismatch.expires', { date: formatDate(expiresAt) });
  return (
    <RowGroup>
      <ListRow {...rowProps} selectionRole="checkbox" isSelected={isSelected} onPress={onToggle} />
      <Fingerprint
        label={joinDetails(subject, expiry) || t('connect.trust.fingerprint')}
        value={fingerprint}
      />
      {presenterCount > 1 && (
        <ListRow
          icon={TriangleAlert}
          iconTone="warning"
          titleTone="warning"
          title={t('inventory.fingerprints.sharedTitle', { switches: formatSwitchCount(presenterCount) })}
          subtitle={t('inventory.fingerprints.sharedDetail')}
        />
      )}
    </RowGroup>
  );
}
