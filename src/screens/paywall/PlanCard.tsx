import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { HStack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Product } from '../../lib/entitlement/EntitlementStore';

export function PlanCard({ product }: { product: Product }) {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <HStack justify="space-between" canWrap>
        <Text variant="headline">{t('paywall.annualPlan')}</Text>
        <Text variant="headline" tone="accent">
          {t('paywall.pricePerYear', { price: product.displayPrice })}
        </Text>
      </HStack>
      <Text variant="footnote" tone="muted">
        {t('paywall.renewalTerms', { price: product.displayPrice })}
      </Text>
    </Card>
  );
}
