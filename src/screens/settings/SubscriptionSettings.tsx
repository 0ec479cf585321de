import { openURL } from 'expo-linking';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useToast } from '../../components/Toast';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsEntitled, useRestorePurchases } from '../../hooks/useEntitlement';
import { useRuntime } from '../../hooks/useRuntime';
import { isStoreUnavailable } from '../../lib/entitlement/isStoreUnavailable';
import { formatDate } from '../../lib/format/time';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function SubscriptionSettings() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const isEntitled = useIsEntitled();
  const expiresAt = useAppSelector((state) => state.entitlement?.expiresAt ?? null);
  const { managementUrl } = useRuntime().services.entitlementStore;
  const restoration = useRestorePurchases();

  function restorePurchases(): void {
    restoration.mutate(undefined, {
      onSuccess: ({ active }) =>
        active
          ? showToast(t('settings.restored'))
          : showToast(t('paywall.notices.nothingToRestore'), 'danger'),
      onError: (error) =>
        showToast(
          isStoreUnavailable(error) ? t('paywall.unavailable') : t('paywall.notices.unreachable'),
          'danger',
        ),
    });
  }

  return (
    <Section title={t('settings.subscription')}>
      <RowGroup>
        {isEntitled ? (
          <ListRow
            icon={BadgeCheck}
            iconTone="success"
            title={t('settings.subscribed')}
            subtitle={t('settings.paidUntil', { date: formatDate(expiresAt) })}
          />
        ) : (
          <ListRow
            icon={Eye}
            title={expiresAt ? t('settings.expired') : t('settings.notSubscribed')}
            subtitle={t('settings.subscribeHint')}
            hasChevron
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        {managementUrl && expiresAt && (
          <ListRow
            icon={ExternalLink}
            title={t('settings.manageSubscription')}
            onPress={() => void openURL(managementUrl)}
          />
        )}
        <ListRow
          icon={RotateCcw}
          title={t('settings.restorePurchases')}
          isDisabled={restoration.isPending}
          onPress={restorePurchases}
        />
      </RowGroup>
    </Section>
  );
}
