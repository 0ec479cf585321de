import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import type { PolicyAction } from '../../lib/config/shared/policyEntries';
import { RuleRow, RuleTitle } from '../configure/RuleRow';

export interface EntrySummary {
  sequence: number;
  action: PolicyAction;
  title: string;
  isTitleMono?: boolean;
  subtitle: string;
  isSubtitleMono?: boolean;
  isReadOnly?: boolean;
}

interface PolicyEntryRowProps {
  summary: EntrySummary;
  onSelect: (sequence: number) => void;
}

export function PolicyEntryRow({ summary, onSelect }: PolicyEntryRowProps) {
  const { sequence, action, title, isTitleMono, subtitle, isSubtitleMono, isReadOnly } = summary;
  // A prefix must not wrap to make space for the chevron.
  const hasChevron = !useIsNarrowLayout() && !isReadOnly;
  return (
    <RuleRow
      sequence={sequence}
      trailing={hasChevron && <Icon icon={ChevronRight} size={18} />}
      onPress={isReadOnly ? undefined : () => onSelect(sequence)}
    >
      <RuleTitle action={action} title={title} isMono={isTitleMono} />
      {subtitle ? (
        <Text variant={isSubtitleMono ? 'caption' : 'footnote'} tone="muted" isMono={isSubtitleMono}>
          {subtitle}
        </Text>
      ) : null}
    </RuleRow>
  );
}
