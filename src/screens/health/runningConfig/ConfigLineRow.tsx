import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCopyText } from '../../../components/useCopyText';
import type { ConfigLine } from '../../../lib/runningConfig/configLines';
import { darkColors } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';

const INDENT_WIDTH = 6;
/** Leaves space for the text of a deeply nested line on a narrow screen. */
const MAX_INDENT = 20;
const NO_BREAK_SPACE = '\u00A0';

interface ConfigLineRowProps {
  line: ConfigLine;
  /** The length of the greatest line number. */
  digitCount: number;
  pattern: RegExp | null;
}

export function ConfigLineRow({
  line: { lineNumber, indent, text },
  digitCount,
  pattern,
}: ConfigLineRowProps) {
  const styles = useStyles();
  const copyText = useCopyText();
  // The pattern's capture group puts each match at an odd index.
  const segments = pattern ? text.split(pattern) : [text];
  const isComment = text.startsWith('!');
  return (
    <Touchable
      feedback="highlight"
      style={styles.line}
      onLongPress={text ? () => void copyText(text) : undefined}
    >
      <Text variant="caption" tone="muted" isMono maxFontSizeMultiplier={1.3} style={styles.lineNumber}>
        {String(lineNumber).padStart(digitCount, NO_BREAK_SPACE)}
      </Text>
      <Text
        variant="footnote"
        tone={isComment ? 'muted' : 'default'}
        weight={indent === 0 && !isComment ? 'medium' : 'regular'}
        isMono
        // Padding instead of spaces keeps the indent on the rest of a wrapped line.
        style={[styles.text, { paddingLeft: Math.min(indent, MAX_INDENT) * INDENT_WIDTH }]}
      >
        {segments.map((segment, index) =>
          index % 2 === 0 ? (
            segment
          ) : (
            <Text key={index} variant="footnote" weight="semibold" isMono style={styles.match}>
              {segment}
            </Text>
          ),
        )}
      </Text>
      {pattern !== null && indent === 0 && <View style={styles.sectionDivider} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { flexDirection: 'row', gap: 10, paddingRight: spacing.sm },
  sectionDivider: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 0,
    height: 1,
    backgroundColor: colors.background,
  },
  lineNumber: {
    flexShrink: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surfaceRaised,
  },
  text: { flex: 1, minWidth: 0, paddingVertical: 3 },
  match: { color: darkColors.background, backgroundColor: darkColors.warning },
}));
