import { View } from 'react-native';
import { CARD_PADDING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';

export function Divider({ isInset }: { isInset?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: CARD_PADDING },
}));
