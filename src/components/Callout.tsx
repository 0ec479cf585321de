import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CARD_PADDING, radii, spacing } from '../theme/metrics';
import { useToneTint, type Tone } from '../theme/theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useIsNarrowLayout } from './useIsNarrowLayout';
import { useLiveAnnouncement } from './useLiveAnnouncement';

interface CalloutProps {
  title: string;
  detail?: string | null;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  /** The large form, for a warning that blocks the screen's task. */
  isProminent?: boolean;
  children?: ReactNode;
}

export function Callout({
  title,
  detail,
  tone = 'accent',
  icon,
  action,
  isProminent,
  children,
}: CalloutProps) {
  const backgroundColor = useToneTint(tone);
  const isNarrowLayout = useIsNarrowLayout();
  const isUrgent = tone === 'danger' || (tone === 'warning' && isProminent);
  const liveRegion = isUrgent ? 'polite' : undefined;
  useLiveAnnouncement(isUrgent ? title : undefined);
  const actionLink = action && <TextLink variant="body" {...action} />;
  const actionRow = action && <HStack style={styles.actionRow}>{actionLink}</HStack>;

  if (isProminent) {
    return (
      <VStack role="alert" aria-live={liveRegion} gap="sm" style={[styles.prominent, { backgroundColor }]}>
        <HStack gap="md">
          {icon && <Icon icon={icon} tone={tone} size={30} />}
          <Text
            role="heading"
            variant={isNarrowLayout ? 'headline' : 'title'}
            tone={isUrgent ? tone : 'default'}
          >
            {title}
          </Text>
        </HStack>
        {detail ? <Text>{detail}</Text> : null}
        {children}
        {actionRow}
      </VStack>
    );
  }
  return (
    <HStack
      aria-live={liveRegion}
      gap="md"
      align={detail || children ? 'flex-start' : 'center'}
      style={[styles.regular, { backgroundColor }]}
    >
      {icon && <Icon icon={icon} tone={tone} />}
      <VStack gap="xs" flex={1}>
        <Text weight={detail ? 'semibold' : 'regular'}>{title}</Text>
        {detail ? <Text variant="footnote">{detail}</Text> : null}
        {children}
        {detail ? actionRow : null}
      </VStack>
      {detail ? null : actionLink}
    </HStack>
  );
}

const styles = StyleSheet.create({
  regular: { paddingHorizontal: CARD_PADDING, paddingVertical: spacing.md, borderRadius: radii.card },
  prominent: { padding: spacing.lg, borderRadius: radii.card },
  actionRow: { paddingTop: spacing.xs },
});
