import { StyleSheet } from 'react-native';
import { formatFingerprint } from '../lib/format/formatFingerprint';
import { CARD_PADDING, spacing } from '../theme/metrics';
import type { Tone } from '../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useCopyText } from './useCopyText';
import { useIsNarrowLayout } from './useIsNarrowLayout';

interface FingerprintProps {
  label: string;
  /** Hexadecimal digest. */
  value: string;
  tone?: Tone;
}

/** A row for a RowGroup. A long press copies the digest. */
export function Fingerprint({ label, value, tone }: FingerprintProps) {
  const copyText = useCopyText();
  const groupsPerLine = useIsNarrowLayout() ? 4 : 8;
  return (
    <Touchable feedback="highlight" onLongPress={() => void copyText(value)} style={styles.row}>
      <Text variant="footnote" tone="muted">
        {label}
      </Text>
      <Text variant="footnote" isMono tone={tone}>
        {formatFingerprint(value, groupsPerLine)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: CARD_PADDING, paddingVertical: spacing.md },
});
