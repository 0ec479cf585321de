import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { useToneTint, type Tone } from '../theme/theme';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { VStack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  tone?: Tone;
  illustration?: ReactNode;
  /** The primary button. */
  action?: Action;
  /** Further buttons. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  detail,
  icon,
  tone = 'muted',
  illustration,
  action,
  children,
}: EmptyStateProps) {
  const backgroundColor = useToneTint(tone);
  return (
    <VStack gap="xl" justify="center" style={styles.container}>
      {illustration}
      {icon && (
        <View style={[styles.iconBadge, { backgroundColor }]}>
          <Icon icon={icon} tone={tone} size={30} />
        </View>
      )}
      <VStack gap="sm">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {detail ? (
          <Text tone="muted" align="center">
            {detail}
          </Text>
        ) : null}
      </VStack>
      <VStack gap="sm">
        {action && <Button {...action} />}
        {children}
      </VStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    paddingHorizontal: 20,
    paddingVertical: spacing.xxl,
  },
  iconBadge: { alignSelf: 'center', padding: spacing.lg, borderRadius: 20 },
});
