import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { NumberBadge } from '../../components/NumberBadge';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/theme';

export interface ObjectSummary {
  key: string;
  title: string;
  /** The title is words, not an address or a name from the configuration. */
  isTitlePlain?: boolean;
  subtitle: string;
  isSubtitleMono?: boolean;
  note?: { text: string; tone: Tone } | null;
  badge?: number;
  pill?: { label: string; tone: Tone } | null;
  /** Searched in addition to the title, subtitle and badge. */
  searchFields?: string[];
  isReadOnly?: boolean;
}

export function ObjectRow({
  summary,
  onSelect,
}: {
  summary: ObjectSummary;
  onSelect: (key: string) => void;
}) {
  const { key, title, isTitlePlain, subtitle, isSubtitleMono, note, badge, pill, isReadOnly } = summary;
  // An address must not wrap between a badge and a pill.
  const isPillBelow = useIsNarrowLayout() || badge !== undefined;
  return (
    <ListRow
      title={title}
      isTitleMono={!isTitlePlain}
      subtitle={subtitle}
      isSubtitleMono={isSubtitleMono}
      leading={badge !== undefined && <NumberBadge value={badge} />}
      trailing={pill && !isPillBelow && <Pill {...pill} />}
      hasChevron={!isReadOnly}
      onPress={isReadOnly ? undefined : () => onSelect(key)}
    >
      {note && (
        <Text variant="footnote" tone={note.tone}>
          {note.text}
        </Text>
      )}
      {pill && isPillBelow && (
        <View style={{ paddingTop: spacing.xs }}>
          <Pill {...pill} />
        </View>
      )}
    </ListRow>
  );
}
