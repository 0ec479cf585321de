import { FlashList } from '@shopify/flash-list';
import isDeepEqual from 'fast-deep-equal/es6';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { radii, SCREEN_MARGIN, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { Divider } from './Divider';
import { VStack } from './Stack';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useRefreshControl } from './useRefreshControl';

/** `rows` share one card with dividers, `lines` share one without, and `cards` draw their own. */
type CardListVariant = 'rows' | 'lines' | 'cards';

interface CardListProps<Item> {
  /** Plain data; items are compared by value. */
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  /** Must keep its identity between renders, or every mounted row renders again. */
  renderItem: (item: Item) => ReactNode;
  /** Separates the recycling pools of a list that mixes layouts. */
  getItemType?: (item: Item) => string;
  variant?: CardListVariant;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactNode;
  /** The spinner lasts until a returned promise settles. */
  onRefresh?: () => unknown;
}

/** A virtualised list that fills a Screen or Sheet whose `isScrollable` is false. */
export function CardList<Item>({
  items,
  getKey,
  renderItem,
  getItemType,
  variant = 'rows',
  header,
  footer,
  emptyState,
  onRefresh,
}: CardListProps<Item>) {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const hasBody = items.length > 0 || Boolean(emptyState);
  return (
    <View style={styles.list}>
      <FlashList
        data={items}
        keyExtractor={getKey}
        getItemType={getItemType}
        renderItem={({ item, index }) => (
          <MemoizedCell
            item={item}
            renderItem={renderItem}
            variant={variant}
            isFirst={index === 0}
            isLast={index === items.length - 1}
          />
        )}
        ListHeaderComponent={header ? <VStack style={styles.header}>{header}</VStack> : null}
        ListFooterComponent={
          <>
            {footer ? <VStack style={hasBody && styles.footer}>{footer}</VStack> : null}
            <KeyboardSpacer />
          </>
        }
        ListEmptyComponent={<>{emptyState}</>}
        // Following the first visible row would scroll the list after a sort or a cleared search.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, items.length === 0 && styles.emptyContent]}
      />
    </View>
  );
}

/** An edge-to-edge window is not resized for the keyboard, so the last rows need space to scroll above it. */
function KeyboardSpacer() {
  return <View style={{ height: useKeyboardHeight() }} />;
}

interface CellProps<Item> {
  item: Item;
  renderItem: (item: Item) => ReactNode;
  variant: CardListVariant;
  isFirst: boolean;
  isLast: boolean;
}

function Cell<Item>({ item, renderItem, variant, isFirst, isLast }: CellProps<Item>) {
  const styles = useStyles();
  if (variant === 'cards') return <View style={!isLast && styles.card}>{renderItem(item)}</View>;
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {renderItem(item)}
      {variant === 'rows' && !isLast && (
        <View style={styles.divider}>
          <Divider isInset />
        </View>
      )}
    </View>
  );
}

// Each poll parses new objects, so identity would never match. The assertion restores the type parameter.
const MemoizedCell = memo(Cell, isDeepEqual) as typeof Cell;

const useStyles = createThemedStyles(({ colors }) => ({
  // Extends into the screen margin, so that the scroll indicator is at the edge.
  list: { flex: 1, marginHorizontal: -SCREEN_MARGIN },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.lg },
  emptyContent: { flexGrow: 1 },
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
  card: { paddingBottom: spacing.md },
  row: { backgroundColor: colors.surface, overflow: 'hidden' },
  // FlashList ignores a height change of 1 pt, so a divider in the layout would vanish when a row is appended.
  divider: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
