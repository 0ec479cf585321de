import { StyleSheet, View } from 'react-native';
import { PortMap } from './PortMap';

const PORTS = Array.from({ length: 16 }, (_, index) => ({ name: `Ethernet1/${index + 1}`, label: '' }));

/** A small switch with one link light, for an EmptyState. */
export function ChassisIllustration() {
  return (
    <View aria-hidden style={styles.illustration}>
      <PortMap ports={PORTS} highlightedPortName="Ethernet1/1" />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 216, alignSelf: 'center' },
});
