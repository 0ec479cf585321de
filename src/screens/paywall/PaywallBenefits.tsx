import FileDiff from 'lucide-react-native/icons/file-diff';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChassisIllustration } from '../../components/charts/ChassisIllustration';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { VStack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { spacing } from '../../theme/metrics';

const BENEFITS = [
  { id: 'workflows', icon: SlidersHorizontal },
  { id: 'preview', icon: FileDiff },
  { id: 'rollback', icon: RotateCcw },
] as const;

export function PaywallBenefits() {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <VStack gap="lg">
      <VStack align="center" gap="sm">
        {/* On a small phone, the price needs this space. */}
        {!isNarrowLayout && (
          <View style={styles.illustration}>
            <ChassisIllustration />
          </View>
        )}
        <Text role="heading" variant="title" align="center">
          {t('paywall.headline')}
        </Text>
        <Text tone="muted" align="center">
          {t('paywall.viewingIsFree')}
        </Text>
      </VStack>
      <RowGroup>
        {BENEFITS.map(({ id, icon }) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`paywall.benefits.${id}.title`)}
            subtitle={t(`paywall.benefits.${id}.detail`)}
          />
        ))}
      </RowGroup>
    </VStack>
  );
}

const styles = StyleSheet.create({
  illustration: { paddingVertical: spacing.lg },
});
