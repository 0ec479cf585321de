import type { ViewProps } from 'react-native';
import { CARD_PADDING, radii, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { useSwipeRowProps } from './SwipeActions';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  gap?: keyof typeof spacing;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Card({ gap = 'md', style, ...touchableProps }: CardProps) {
  const styles = useStyles();
  const swipeRowProps = useSwipeRowProps();
  return (
    <Touchable
      feedback="highlight"
      style={[styles.card, { gap: spacing[gap] }, style]}
      {...swipeRowProps}
      {...touchableProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: CARD_PADDING, borderRadius: radii.card, backgroundColor: colors.surface },
}));
