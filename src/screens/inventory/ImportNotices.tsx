import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { useAppSelector } from '../../hooks/useAppStore';
import { formatSwitchCount } from './formatSwitchCount';

export function ImportNotices({
  hasSecretColumn,
  labRowCount,
}: {
  hasSecretColumn: boolean;
  labRowCount: number;
}) {
  const { t } = useTranslation();
  const defaultTrustMode = useAppSelector((state) => state.settings.defaultTrustMode);
  return (
    <>
      {hasSecretColumn && (
        <Callout
          icon={KeyRound}
          title={t('inventory.preview.secretsTitle')}
          detail={t('inventory.preview.secretsDetail')}
        />
      )}
      {labRowCount > 0 && (
        <Callout
          icon={ShieldCheck}
          title={t('inventory.preview.labTitle')}
          detail={t('inventory.preview.labDetail', {
            switches: formatSwitchCount(labRowCount),
            trustMode: t(`switches.trustModes.${defaultTrustMode}.label`),
          })}
        />
      )}
    </>
  );
}
