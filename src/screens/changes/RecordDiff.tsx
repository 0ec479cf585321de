import { useTranslation } from 'react-i18next';
import { DiffView } from '../../components/DiffView';
import { Section } from '../../components/Section';
import type { ChangeRecord } from '../../lib/changes/history/ChangeRecord';

/** The title keeps the green lines of a failed change from reading as applied. */
export function RecordDiff({ record: { state, diffLines } }: { record: ChangeRecord }) {
  const { t } = useTranslation();
  const isUnconfirmed = state === 'failed' || state === 'outcomeUnknown';
  return (
    <Section title={t(isUnconfirmed ? 'changes.intendedConfiguration' : 'changes.configuration')}>
      <DiffView lines={diffLines} />
    </Section>
  );
}
