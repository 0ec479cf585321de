import { Text } from '../../components/Text';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';

/** The trailing column of a row. */
export function InterfaceLabel({ interfaceName }: { interfaceName: string }) {
  return (
    <Text variant="footnote" isMono align="right">
      {abbreviateInterfaceName(interfaceName)}
    </Text>
  );
}
