import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Callout } from '../../components/Callout';
import { CodeBlock } from '../../components/CodeBlock';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { VStack } from '../../components/Stack';
import { type Step, StepList } from '../../components/StepList';
import { Text } from '../../components/Text';
import type { ChangeRecord } from '../../lib/changes/history/ChangeRecord';
import { classifyOutcome } from '../../lib/changes/history/classifyOutcome';
import { spacing } from '../../theme/metrics';
import { OUTCOME_APPEARANCES } from './outcomeAppearances';
import { listRecordSteps } from './recordSteps';

const SIDE_EFFECT_APPEARANCE = { icon: CircleAlert, tone: 'warning' } as const;

interface RecordSummaryProps {
  record: ChangeRecord;
  /** Replaces the line below the outcome. */
  detail?: string;
  healthStep?: Step | null;
  /** Replaces a success icon with a warning. */
  hasSideEffects?: boolean;
  /** Callouts, shown above the steps. */
  children?: ReactNode;
}

/** A change's outcome, steps and error. It also shows the progress of one that is running. */
export function RecordSummary({ record, detail, healthStep, hasSideEffects, children }: RecordSummaryProps) {
  const { t } = useTranslation();
  const { error } = record;
  const outcome = classifyOutcome(record);
  const switchMessage = error?.switchMessage?.trim() ?? '';
  // A rollback log would push the steps out of view.
  const isLongMessage = switchMessage.includes('\n');
  return (
    <>
      <VStack gap="xs" align="center" style={styles.outcome}>
        <Icon {...(hasSideEffects ? SIDE_EFFECT_APPEARANCE : OUTCOME_APPEARANCES[outcome])} size={56} />
        <Text role="heading" variant="title" align="center">
          {t(`changes.outcomes.${outcome}.title`)}
        </Text>
        <Text variant="footnote" tone="muted" align="center">
          {detail ?? t(`changes.outcomes.${outcome}.detail`)}
        </Text>
      </VStack>
      {children}
      {error && (
        <Callout
          tone={record.reply === 'lost' ? 'warning' : 'danger'}
          icon={CircleAlert}
          title={error.title}
          detail={error.detail}
        >
          {switchMessage && !isLongMessage ? (
            <Text variant="footnote" isMono selectable>
              {switchMessage}
            </Text>
          ) : null}
        </Callout>
      )}
      <StepList steps={[...listRecordSteps(record), ...(healthStep ? [healthStep] : [])]} />
      {isLongMessage && (
        <Section title={t('changes.result.switchMessage')}>
          <CodeBlock text={switchMessage} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
});
