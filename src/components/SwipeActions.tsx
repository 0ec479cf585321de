import { createContext, useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radii, spacing } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwipeActionsProps {
  actions: readonly (Action & { isDestructive?: boolean })[];
  /** Rounds the corners, for a Card child. */
  isCard?: boolean;
  /** The item's key in a recycling list. A change closes the actions, which now belong to another item. */
  itemKey?: string;
  children: ReactNode;
}

type SwipeRowProps = AccessibilityProps & { disabled?: boolean };

const SwipeRowContext = createContext<SwipeRowProps>({});

/** Screen readers offer only the actions of the focused element, so the row itself must declare them. */
export function useSwipeRowProps(): SwipeRowProps {
  return useContext(SwipeRowContext);
}

/** Reveals `actions` when its ListRow or Card child is swiped left. */
export function SwipeActions({ actions, isCard, itemKey, children }: SwipeActionsProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  const [previousItemKey, setPreviousItemKey] = useState(itemKey);
  if (itemKey !== previousItemKey) {
    setPreviousItemKey(itemKey);
    setIsRevealed(false);
  }

  const enabledActions = actions.filter(({ isDisabled }) => !isDisabled);
  const rowProps: SwipeRowProps = {
    accessibilityActions: enabledActions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      enabledActions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
    // Neither the swipe nor the tap that closes the actions may press the row.
    ...(isRevealed && { disabled: true }),
  };

  useEffect(() => swipeableRef.current?.reset(), [itemKey]);

  function renderActions() {
    return (
      <View aria-hidden={!isRevealed} style={styles.actions}>
        {enabledActions.map(({ label, icon, isDestructive, onPress }) => (
          <Touchable
            key={label}
            tabIndex={isRevealed ? 0 : -1}
            style={[styles.action, isDestructive && styles.destructive]}
            onPress={() => {
              swipeableRef.current?.close();
              onPress();
            }}
          >
            {icon && <Icon icon={icon} color={colors.onAccent} />}
            <Text variant="footnote" weight="medium" style={styles.label}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableWillOpen={() => setIsRevealed(true)}
      onSwipeableWillClose={() => setIsRevealed(false)}
      containerStyle={isCard && styles.card}
      childrenContainerStyle={styles.content}
    >
      <SwipeRowContext value={rowProps}>{children}</SwipeRowContext>
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: radii.card },
  content: { backgroundColor: colors.surface },
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.accent,
  },
  destructive: { backgroundColor: colors.danger },
  label: { color: colors.onAccent },
}));
