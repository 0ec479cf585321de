import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MISSING_VALUE } from '../lib/format/numbers';
import { CARD_PADDING, MIN_TOUCH_SIZE, spacing } from '../theme/metrics';
import type { Tone } from '../theme/theme';
import { Icon } from './Icon';
import { Pill, type PillProps } from './Pill';
import { HStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useCopyText } from './useCopyText';

interface KeyValueRowProps {
  label: string;
  value?: string | number | null;
  isMono?: boolean;
  tone?: Tone;
  pill?: PillProps;
  /** Makes the row a link with a chevron. */
  onPress?: () => void;
}

/** A long press copies `value`. A value too long for the line moves below its label. */
export function KeyValueRow({ label, value, isMono, tone, pill, onPress }: KeyValueRowProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const valueText = String(value ?? '');
  const hasValue = Boolean(valueText || pill);
  const copyValue = valueText ? () => void copyText(valueText) : undefined;
  return (
    <Touchable
      feedback="highlight"
      onPress={onPress}
      onLongPress={copyValue}
      accessibilityActions={copyValue && [{ name: 'copy', label: t('common.copy') }]}
      onAccessibilityAction={copyValue}
      style={styles.row}
    >
      <View style={styles.content}>
        <Text tone={onPress && !hasValue ? 'default' : 'muted'}>{label}</Text>
        <HStack style={styles.value}>
          {pill && <Pill {...pill} />}
          {valueText ? (
            <Text isMono={isMono} tone={tone}>
              {valueText}
            </Text>
          ) : null}
          {!hasValue && !onPress && <Text tone="muted">{MISSING_VALUE}</Text>}
        </HStack>
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: 2,
  },
  value: { maxWidth: '100%' },
});
