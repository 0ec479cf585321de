import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, spacing } from '../theme/metrics';
import { IconButton } from './IconButton';
import { HStack } from './Stack';
import { Text } from './Text';

/** The header does not scroll, so fully enlarged text would leave too little space for the content. */
const MAX_FONT_SCALE = 1.4;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Puts the title on its own line below the actions, for a root tab. */
  hasLargeTitle?: boolean;
  onBack?: () => void;
  onClose?: () => void;
  leading?: ReactNode;
  /** IconButtons, a plain Button or a Pill. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  hasLargeTitle,
  onBack,
  onClose,
  leading,
  actions,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const titles = (
    <>
      <Text
        role="heading"
        variant={hasLargeTitle ? 'largeTitle' : 'headline'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );
  return (
    <View>
      <View style={[styles.bar, (onBack || onClose) && styles.barWithButton]}>
        {onBack && <IconButton icon={ChevronLeft} size={26} label={t('common.back')} onPress={onBack} />}
        {onClose && <IconButton icon={X} size={26} label={t('common.close')} onPress={onClose} />}
        {leading}
        <View style={styles.titles}>{!hasLargeTitle && titles}</View>
        <HStack gap="xs">{actions}</HStack>
      </View>
      {hasLargeTitle && <View style={styles.largeTitles}>{titles}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.xs,
  },
  barWithButton: { paddingLeft: spacing.sm },
  titles: { flex: 1, paddingRight: spacing.sm },
  largeTitles: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm },
});
