import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getTint } from '../theme/colors';
import { CARD_PADDING, spacing } from '../theme/metrics';
import { createThemedStyles, type Tone } from '../theme/theme';
import { Icon } from './Icon';
import { SelectionIndicator, type SelectionRole } from './SelectionIndicator';
import { HStack } from './Stack';
import { useSwipeRowProps } from './SwipeActions';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  iconTone?: Tone;
  titleTone?: Tone;
  isTitleMono?: boolean;
  isSubtitleMono?: boolean;
  /** Truncates the title and the subtitle, which otherwise wrap. */
  numberOfLines?: number;
  leading?: ReactNode;
  /** A string is rendered as muted text. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  /** Shows `isSelected` as a radio button or checkbox instead of a tint. */
  selectionRole?: SelectionRole;
  isDisabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Rendered below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone = 'accent',
  titleTone,
  isTitleMono,
  isSubtitleMono,
  numberOfLines,
  leading,
  trailing,
  hasChevron,
  isSelected = false,
  selectionRole,
  isDisabled,
  onPress,
  onLongPress,
  children,
}: ListRowProps) {
  const styles = useStyles();
  const swipeRowProps = useSwipeRowProps();
  return (
    <Touchable
      feedback="highlight"
      disabled={isDisabled}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.row, isSelected && !selectionRole && styles.selected, isDisabled && styles.disabled]}
      {...(selectionRole && { role: selectionRole, 'aria-checked': isSelected })}
      {...swipeRowProps}
    >
      {leading}
      {icon && <Icon icon={icon} tone={iconTone} />}
      <View style={styles.content}>
        <Text weight="medium" tone={titleTone} isMono={isTitleMono} numberOfLines={numberOfLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="footnote" tone="muted" isMono={isSubtitleMono} numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ? (
        <HStack justify="flex-end" canWrap style={styles.trailing}>
          {typeof trailing === 'string' ? (
            <Text tone="muted" align="right">
              {trailing}
            </Text>
          ) : (
            trailing
          )}
        </HStack>
      ) : null}
      {selectionRole && <SelectionIndicator selectionRole={selectionRole} isSelected={isSelected} />}
      {hasChevron && <Icon icon={ChevronRight} size={18} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 11,
  },
  content: { flex: 1 },
  trailing: { maxWidth: '55%' },
  selected: { backgroundColor: getTint(colors.accent) },
  disabled: { opacity: 0.5 },
}));
