import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { HStack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { removeHostKeyword } from '../../lib/config/acl/addressMatch';
import { getEntryStatus } from '../../lib/config/acl/draft';
import { getRuleLine, isEntryEditable, listRemarks, parseRule } from '../../lib/config/acl/entryText';
import { joinKeywords } from '../../lib/config/shared/commandText';
import { joinDetails } from '../../lib/format/joinDetails';
import { formatCompactCount, formatCount } from '../../lib/format/numbers';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { RuleRow, RuleTitle } from '../configure/RuleRow';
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
  const flowText =
    isExtendedRule &&
    joinDetails(
      t('policyAreas.acl.flow', {
        source: joinKeywords(removeHostKeyword(rule.source), rule.sourcePorts),
        destination: removeHostKeyword(rule.destination),
      }),
      rule.isEstablished && 'established',
      rule.isLogged && 'log',
    );
  const hitText =
    hitCount !== undefined &&
    t('policyAreas.acl.hitCount', {
      count: Number(hitCount),
      countText: hitCount > MAX_EXACT_HIT_COUNT ? formatCompactCount(hitCount) : formatCount(hitCount),
    });
  const details = [flowText, hitText].filter((detail) => detail !== false);

  return (
    <HStack gap="none" style={isSelected && styles.selected}>
      <RuleRow
        sequence={sequence}
        onPress={onPress}
        onLongPress={onOpenActions}
        style={onOpenActions ? styles.entryBesideButton : styles.entry}
      >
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
            <RuleTitle
              action={action}
              title={
                isExtendedRule ? joinKeywords(rule.protocol, rule.destinationPorts) : conditions.join(' ')
              }
              isMono
            />
            {statusPill}
          </HStack>
        ) : null}
        {details.length > 0 && (
          <HStack gap="lg" canWrap style={styles.details}>
            {details.map((detail) => (
              <Text key={detail} variant="caption" tone="muted" isMono>
                {detail}
              </Text>
            ))}
          </HStack>
        )}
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
      </RuleRow>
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
  entry: { flex: 1 },
  entryBesideButton: { flex: 1, paddingRight: 0 },
  details: { rowGap: 0 },
}));
