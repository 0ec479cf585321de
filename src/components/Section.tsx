import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/metrics';
import type { Action } from './Button';
import { Footnote } from './Footnote';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface SectionProps {
  title: string;
  action?: Action;
  footnote?: string;
  children?: ReactNode;
}

export function Section({ title, action, footnote, children }: SectionProps) {
  return (
    <VStack gap="sm">
      <HStack justify="space-between" style={styles.header}>
        <Text role="heading" variant="footnote" weight="medium" tone="muted">
          {title}
        </Text>
        {action && <TextLink {...action} />}
      </HStack>
      {children}
      {footnote ? <Footnote text={footnote} /> : null}
    </VStack>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingHorizontal: 2 },
});
