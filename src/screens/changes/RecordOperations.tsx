import { useTranslation } from 'react-i18next';
import { CodeBlock } from '../../components/CodeBlock';
import { DiffView } from '../../components/DiffView';
import { Section } from '../../components/Section';
import type { ChangeRecord } from '../../lib/changes/history/ChangeRecord';
import { OperationsView } from './OperationsView';

/** After a refusal, the operations are split at the one that failed. */
export function RecordOperations({ record }: { record: ChangeRecord }) {
  const { t } = useTranslation();
  const { request, reply, operationTexts, appliedCount } = record;
  if (reply !== 'refused') {
    return (
      <Section title={t(reply === null ? 'changes.notSentToSwitch' : 'changes.sentToSwitch')}>
        <OperationsView request={request} operationTexts={operationTexts} />
      </Section>
    );
  }

  const [refusedText = '', ...laterTexts] = operationTexts.slice(appliedCount);
  return (
    <>
      {appliedCount > 0 && (
        <Section title={t('changes.result.acceptedOperations')}>
          <CodeBlock text={operationTexts.slice(0, appliedCount).join('\n')} />
        </Section>
      )}
      <Section title={t('changes.result.refusedOperation')}>
        <DiffView
          hasMarkers={false}
          lines={refusedText.split('\n').map((text) => ({ kind: 'removed', text }))}
        />
      </Section>
      {laterTexts.length > 0 && (
        <Section title={t('changes.result.laterOperations')}>
          <CodeBlock text={laterTexts.join('\n')} />
        </Section>
      )}
    </>
  );
}
