import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { HStack, VStack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { removeHostKeyword } from '../../lib/config/acl/addressMatch';
import { getEntryStatus } from '../../lib/config/acl/draft';
import { getRuleLine, isEntryEditable, listRemarks, parseRule } from '../../lib/config/acl/entryText';
import { joinKeywords } from '../../lib/config/shared/commandText';
import { joinDetails } from '../../lib/format/joinDetails';
import { formatCompactCount, formatCount } from '../../lib/format/numbers';
import { CARD_PADDING, MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import type { EntryRowData } from './useEntryRows';

const MAX_EXACT_HIT_COUNT = 99_999;

interface EntryRowProps {
  row: EntryRowData;
  isSelected?: boolean;
  onPress?: () => void;
  onOpenActions?: () => void;
}

export function EntryRow({
  row: { entry, kind, hitCount, coveringSequence },
  isSelected,
  onPress,
  onOpenActions,
}: EntryRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sequence, text } = entry;
  const remarkText = listRemarks(text).join('\n');
  const ruleLine = getRuleLine(text) ?? '';
  const rule = parseRule(ruleLine, kind);
  const [action, ...conditions] = ruleLine.split(' ');
  const isExtendedRule = rule !== null && kind !== 'standard';
  const status = getEntryStatus(entry);
  const statusPill = status && <Pill label={t(`policyAreas.acl.statuses.${status}`)} tone="accent" />;
  const details = joinDetails(
    isExtendedRule &&
      joinDetails(
        t('policyAreas.acl.flow', {
          source: joinKeywords(removeHostKeyword(rule.source), rule.sourcePorts),
          destination: removeHostKeyword(rule.destination),
        }),
        rule.isEstablished && 'established',
        rule.isLogged && 'log',
      ),
    hitCount !== undefined &&
      t('policyAreas.acl.hitCount', {
        count: Number(hitCount),
        countText: hitCount > MAX_EXACT_HIT_COUNT ? formatCompactCount(hitCount) : formatCount(hitCount),
      }).replaceAll(' ', '\u00A0'),
  );

  return (
    <HStack gap="none" style={isSelected && styles.selected}>
      <Touchable
        feedback="highlight"
        onPress={onPress}
        onLongPress={onOpenActions}
        style={[styles.entry, onOpenActions && styles.entryBesideButton]}
      >
        <Text variant="footnote" tone="muted" isMono style={styles.sequence}>
          {sequence}
        </Text>
        <VStack gap="xs" flex={1}>
          {remarkText ? (
            <HStack canWrap>
              <Text variant="footnote" tone="muted">
                {remarkText}
              </Text>
              {!action && statusPill}
            </HStack>
          ) : null}
          {action ? (
            <HStack canWrap>
              <Pill label={action} tone={action === 'permit' ? 'success' : 'danger'} />
              <Text isMono>
                {isExtendedRule ? joinKeywords(rule.protocol, rule.destinationPorts) : conditions.join(' ')}
              </Text>
              {statusPill}
            </HStack>
          ) : null}
          {details ? (
            <Text variant="caption" tone="muted" isMono>
              {details}
            </Text>
          ) : null}
          {onPress && !isEntryEditable(text, kind) && (
            <Footnote icon={Lock} text={t('policyAreas.acl.readOnlyEntry')} />
          )}
          {coveringSequence !== undefined && (
            <Footnote
              icon={TriangleAlert}
              tone="warning"
              text={t('policyAreas.acl.shadowedBy', { coveringSequence })}
            />
          )}
        </VStack>
      </Touchable>
      {onOpenActions && (
        <IconButton
          icon={ChevronsUpDown}
          tone="muted"
          size={20}
          label={t('policyAreas.acl.entry.actions', { sequence })}
          onPress={onOpenActions}
        />
      )}
    </HStack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  selected: { borderLeftWidth: spacing.xs, borderLeftColor: colors.accent },
  entry: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 11,
  },
  entryBesideButton: { paddingRight: 0 },
  sequence: { minWidth: 24, flexShrink: 0 },
}));
