import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Fingerprint } from '../../components/Fingerprint';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { HStack, VStack } from '../../components/Stack';
import { Text } from '../../components/Text';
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

  if (!certificate) {
    return (
      <Card accessible tabIndex={0}>
        <HStack justify="space-between" canWrap>
          <VStack gap="none" style={styles.names}>
            <Text weight="medium">{target.name}</Text>
            <Text variant="footnote" tone="muted" isMono>
              {formatEndpoint(target)}
            </Text>
          </VStack>
          <FailurePill reason={getFailureReason(error)} />
        </HStack>
      </Card>
    );
  }

  const { subject, expiresAt, fingerprint } = certificate;
  const expiry = expiresAt !== null && t('connect.mismatch.expires', { date: formatDate(expiresAt) });
  return (
    <RowGroup>
      <ListRow
        title={target.name}
        subtitle={formatEndpoint(target)}
        isSubtitleMono
        selectionRole="checkbox"
        isSelected={isSelected}
        onPress={onToggle}
      />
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

const styles = StyleSheet.create({
  names: { maxWidth: '100%' },
});
