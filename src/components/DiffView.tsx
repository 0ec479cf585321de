import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTint } from '../theme/colors';
import { CARD_PADDING, radii } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { Button } from './Button';
import { Text } from './Text';

/** The view is inside a scrolling screen, where it cannot be virtualised, so it mounts a page at a time. */
const PAGE_LINE_COUNT = 200;

const MAX_INDENTATION_LENGTH = 12;
const NO_BREAK_SPACE = '\u00A0';

const LINE_TONES = { added: 'success', removed: 'danger', context: 'default' } as const;
const LINE_MARKERS = { added: '+', removed: '−', context: NO_BREAK_SPACE } as const;

export interface DiffLine {
  kind: 'added' | 'removed' | 'context';
  text: string;
}

interface DiffViewProps {
  lines: readonly DiffLine[];
  /** False omits the + and − column, for literal commands. */
  hasMarkers?: boolean;
}

/** Rendered beside the text, so that a wrapped line continues at its own depth. */
function getIndentation(text: string): string {
  return NO_BREAK_SPACE.repeat(Math.min(text.length - text.trimStart().length, MAX_INDENTATION_LENGTH));
}

export function DiffView({ lines, hasMarkers = true }: DiffViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [visibleLineCount, setVisibleLineCount] = useState(PAGE_LINE_COUNT);
  const hiddenLineCount = lines.length - visibleLineCount;
  return (
    <View style={styles.card}>
      {lines.slice(0, visibleLineCount).map(({ kind, text }, index) => (
        <View
          key={index}
          style={[styles.line, kind !== 'context' && styles[kind]]}
          // A screen reader would otherwise read the marker apart from its line, or skip it as punctuation.
          {...(kind !== 'context' && {
            accessible: true,
            role: 'group',
            'aria-label': t(`components.diffLines.${kind}`, { text }),
          })}
        >
          <Text variant="footnote" isMono tone={LINE_TONES[kind]} style={styles.prefix}>
            {hasMarkers && LINE_MARKERS[kind] + NO_BREAK_SPACE}
            {getIndentation(text)}
          </Text>
          <Text variant="footnote" isMono selectable tone={LINE_TONES[kind]} style={styles.text}>
            {text.trimStart()}
          </Text>
        </View>
      ))}
      {hiddenLineCount > 0 && (
        <Button
          variant="plain"
          label={t('components.showMoreLines', { count: hiddenLineCount })}
          onPress={() => setVisibleLineCount(visibleLineCount + PAGE_LINE_COUNT)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  line: {
    minHeight: 24,
    flexDirection: 'row',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 3,
  },
  added: { backgroundColor: getTint(colors.success) },
  removed: { backgroundColor: getTint(colors.danger) },
  prefix: { flexShrink: 0 },
  text: { flex: 1, minWidth: 0 },
}));
