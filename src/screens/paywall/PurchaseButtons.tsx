import Info from 'lucide-react-native/icons/info';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Callout } from '../../components/Callout';
import { usePurchaseProduct, useRestorePurchases } from '../../hooks/useEntitlement';
import { type Product, StoreError } from '../../lib/entitlement/EntitlementStore';

const SLOW_STORE_MS = 8000;

type Notice = 'cancelled' | 'pending' | 'slow' | 'refused' | 'unreachable' | 'nothingToRestore';

export function PurchaseButtons({ product }: { product: Product | undefined }) {
  const { t } = useTranslation();
  const purchase = usePurchaseProduct();
  const restoration = useRestorePurchases();
  const [notice, setNotice] = useState<Notice | null>(null);
  const isWaiting = purchase.isPending || restoration.isPending;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setNotice('slow'), SLOW_STORE_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  function showError(error: Error): void {
    setNotice(error instanceof StoreError && error.kind === 'refused' ? 'refused' : 'unreachable');
  }

  function startPurchase(): void {
    if (!product) return;
    setNotice(null);
    purchase.mutate(product.id, {
      onSuccess: ({ outcome }) => setNotice(outcome === 'purchased' ? null : outcome),
      onError: showError,
    });
  }

  function startRestoration(): void {
    setNotice(null);
    restoration.mutate(undefined, {
      onSuccess: ({ active }) => setNotice(active ? null : 'nothingToRestore'),
      onError: showError,
    });
  }

  return (
    <>
      {notice && (
        <Callout
          icon={Info}
          tone={notice === 'refused' || notice === 'unreachable' ? 'danger' : 'accent'}
          title={t(`paywall.notices.${notice}`)}
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('paywall.restore')}
          isLoading={restoration.isPending}
          isDisabled={purchase.isPending}
          onPress={startRestoration}
        />
        <Button
          label={t('paywall.subscribe')}
          isLoading={purchase.isPending}
          isDisabled={!product || restoration.isPending}
          onPress={startPurchase}
        />
      </ButtonRow>
    </>
  );
}
