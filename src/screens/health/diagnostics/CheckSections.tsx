import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../../components/Button';
import { Footnote } from '../../../components/Footnote';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { useAgeSeconds } from '../../../hooks/useAgeSeconds';
import {
  type CheckResult,
  filterChecks,
  groupSkippedChecks,
  joinCheckTitles,
} from '../../../lib/diagnostics/CheckResult';
import { formatAge } from '../../../lib/format/time';
import { CHECK_APPEARANCES } from '../checkAppearances';
import { IconBadge } from '../IconBadge';

export function SkippedChecks({ checks, action }: { checks: readonly CheckResult[]; action: Action }) {
  const { t } = useTranslation();
  const groups = groupSkippedChecks(checks);
  if (groups.length === 0) return null;
  return (
    <Section title={t('diagnostics.skipped')} action={action}>
      <RowGroup>
        {groups.map(({ skipReason, titles, checkCount }) => (
          <ListRow
            key={skipReason}
            leading={<IconBadge {...CHECK_APPEARANCES.skipped} />}
            title={checkCount === 1 ? titles : skipReason}
            subtitle={checkCount === 1 ? skipReason : titles}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function PassedChecks({ checks }: { checks: readonly CheckResult[] }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const passedChecks = filterChecks(checks, 'passed');
  if (passedChecks.length === 0) return null;

  const details = (
    <>
      <RowGroup>
        {passedChecks.map(({ title, summary }) => (
          <KeyValueRow key={title} label={title} value={summary} />
        ))}
      </RowGroup>
      <Footnote text={t('diagnostics.passedFootnote')} />
    </>
  );
  if (passedChecks.length === checks.length)
    return <Section title={t('diagnostics.passed')}>{details}</Section>;

  const countText = t('diagnostics.passedCount', { count: passedChecks.length });
  return (
    <Section title={t('diagnostics.passed')}>
      <RowGroup>
        <ListRow
          leading={<IconBadge {...CHECK_APPEARANCES.passed} />}
          title={countText}
          subtitle={joinCheckTitles(passedChecks)}
          numberOfLines={2}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <Sheet isOpen={isSheetOpen} title={countText} onClose={() => setIsSheetOpen(false)}>
        {details}
      </Sheet>
    </Section>
  );
}

/** The header's age is that of the polled checks, so the others state their own. */
export function ReadAgeFootnote({ readAt }: { readAt: number }) {
  const { t } = useTranslation();
  return <Footnote icon={Clock} text={t('diagnostics.readAge', { age: formatAge(useAgeSeconds(readAt)) })} />;
}
