import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HStack } from './Stack';

/** Two buttons side by side; they stack when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <HStack canWrap>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </HStack>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '48.5%', maxWidth: '100%' },
});
