import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { HStack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { Touchable } from '../../../components/Touchable';
import { useCopyText } from '../../../components/useCopyText';
import { abbreviateInterfaceName } from '../../../lib/model/interfaceName';
import type { LogEntry } from '../../../lib/model/system';
import {
  formatLogLine,
  type InterfaceNameIndex,
  listMentionedInterfaces,
} from '../../../lib/tables/logTable';
import { CARD_PADDING, spacing } from '../../../theme/metrics';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SeverityPill } from './SeverityPill';

/** Enough for both ports of a MAC move. The sheet links every one. */
const MAX_LINK_COUNT = 2;

interface LogRowProps {
  entry: LogEntry;
  interfaceNames: InterfaceNameIndex;
  onPress: () => void;
}

/** The links are siblings of the row's button, because a screen reader cannot reach a nested control. */
export function LogRow({ entry, interfaceNames, onPress }: LogRowProps) {
  const navigation = useAppNavigation();
  const copyText = useCopyText();
  const linkedNames = listMentionedInterfaces(entry, interfaceNames).slice(0, MAX_LINK_COUNT);
  return (
    <View>
      <Touchable
        style={styles.body}
        onPress={onPress}
        onLongPress={() => void copyText(formatLogLine(entry))}
      >
        {entry.mnemonic !== null && (
          <HStack>
            <SeverityPill entry={entry} />
            <Text variant="caption" weight="medium" tone="muted" isMono numberOfLines={1}>
              {entry.mnemonic}
            </Text>
          </HStack>
        )}
        <Text numberOfLines={4}>{entry.message}</Text>
      </Touchable>
      <HStack gap="md" style={styles.footer}>
        <Text variant="caption" tone="muted" style={styles.timestamp}>
          {entry.timestamp}
        </Text>
        {linkedNames.map((interfaceName) => (
          <TextLink
            key={interfaceName}
            label={abbreviateInterfaceName(interfaceName)}
            icon={ChevronRight}
            onPress={() => navigation.push('InterfaceDetail', { interfaceName })}
          />
        ))}
      </HStack>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: 6, paddingHorizontal: CARD_PADDING, paddingTop: spacing.md, paddingBottom: spacing.xs },
  footer: { paddingHorizontal: CARD_PADDING, paddingBottom: spacing.md },
  timestamp: { flex: 1 },
});
