import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useAnnualProduct, useIsEntitled } from '../../hooks/useEntitlement';
import { isStoreUnavailable } from '../../lib/entitlement/isStoreUnavailable';
import type { RouteProps } from '../navigation/routeParams';
import { PaywallBenefits } from './PaywallBenefits';
import { PlanCard } from './PlanCard';
import { PurchaseButtons } from './PurchaseButtons';

export function PaywallScreen({ navigation }: RouteProps<'Paywall'>) {
  const { t } = useTranslation();
  const isEntitled = useIsEntitled();
  const { data: product, error, refetch } = useAnnualProduct();
  const isUnavailable = isStoreUnavailable(error);
  const closePaywall = () => navigation.goBack();

  useEffect(() => {
    if (isEntitled) navigation.goBack();
  }, [isEntitled, navigation]);

  return (
    <Screen
      title={t('paywall.title')}
      onClose={closePaywall}
      footer={
        isUnavailable ? (
          <Button variant="secondary" label={t('paywall.continueReadOnly')} onPress={closePaywall} />
        ) : (
          <PurchaseButtons product={product} />
        )
      }
    >
      <PaywallBenefits />
      {product && <PlanCard product={product} />}
      {!product && !error && <Skeleton variant="card" />}
      {isUnavailable && (
        <Callout tone="muted" title={t('paywall.unavailable')} detail={t('paywall.unavailableDetail')} />
      )}
      {!product && error && !isUnavailable && (
        <Callout
          tone="warning"
          title={t('paywall.notices.unreachable')}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      <Button
        variant="plain"
        label={t('settings.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
}
