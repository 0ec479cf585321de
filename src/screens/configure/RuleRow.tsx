import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Pill } from '../../components/Pill';
import { HStack, VStack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { CARD_PADDING, MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';

interface RuleRowProps {
  sequence: number;
  trailing?: ReactNode;
  style?: ViewStyle;
  onPress?: () => void;
  onLongPress?: () => void;
  children: ReactNode;
}

/** A numbered entry of an access list, prefix-list or route-map. */
export function RuleRow({ sequence, trailing, style, children, ...pressHandlers }: RuleRowProps) {
  return (
    <Touchable feedback="highlight" {...pressHandlers} style={[styles.row, style]}>
      <Text variant="footnote" tone="muted" isMono style={styles.sequence}>
        {sequence}
      </Text>
      <VStack gap="xs" flex={1}>
        {children}
      </VStack>
      {trailing}
    </Touchable>
  );
}

/** `action` is the switch's own keyword, so it is not translated. */
export function RuleTitle({ action, title, isMono }: { action: string; title: string; isMono?: boolean }) {
  return (
    <HStack style={styles.title}>
      <View>
        <Pill label={action} tone={action === 'permit' ? 'success' : 'danger'} />
      </View>
      <Text isMono={isMono}>{title}</Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 11,
  },
  sequence: { minWidth: 24, flexShrink: 0 },
  title: { maxWidth: '100%' },
});
