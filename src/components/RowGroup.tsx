import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { Divider } from './Divider';

/** A card with a divider between its direct children. Long lists use CardList. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { borderRadius: radii.card, backgroundColor: colors.surface, overflow: 'hidden' },
}));
