import { openSettings } from 'expo-linking';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import type { ProfileProbe } from '../../lib/inventory/fingerprintReview';
import { hasErrorKind } from '../../lib/model/switchError';
import { formatSwitchCount } from './formatSwitchCount';

interface ProbeFailureCalloutProps {
  failedProbes: readonly ProfileProbe[];
  onRetry: () => void;
}

export function ProbeFailureCallout({ failedProbes, onRetry }: ProbeFailureCalloutProps) {
  const { t } = useTranslation();
  // After an import these are the app's first connections, so iOS asks for the permission here.
  const isPermissionDenied = failedProbes.some(({ error }) => hasErrorKind(error, 'localNetworkDenied'));
  return (
    <>
      <Callout
        tone="warning"
        icon={Unplug}
        title={t('inventory.fingerprints.missing', { switches: formatSwitchCount(failedProbes.length) })}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
      {isPermissionDenied && (
        <Button variant="plain" label={t('connect.openSettings')} onPress={() => void openSettings()} />
      )}
    </>
  );
}
