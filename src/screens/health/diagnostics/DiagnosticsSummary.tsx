import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { HStack, VStack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import {
  type CheckResult,
  filterChecks,
  FINDING_SEVERITIES,
  listFindings,
} from '../../../lib/diagnostics/CheckResult';
import { formatHeadline } from '../../../lib/diagnostics/formatReport';
import { darkColors } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';
import { CHECK_APPEARANCES } from '../checkAppearances';
import { IconBadge } from '../IconBadge';

const STATES_BY_PRIORITY = [...FINDING_SEVERITIES, 'pending', 'skipped'] as const;
const SEGMENT_STATES = [...FINDING_SEVERITIES, 'passed', 'skipped', 'pending'] as const;

export function DiagnosticsSummary({ checks }: { checks: readonly CheckResult[] }) {
  const { t } = useTranslation();
  const findings = listFindings(checks);
  const checkCount = checks.length;
  const pendingCount = filterChecks(checks, 'pending').length;
  const overallState = STATES_BY_PRIORITY.find((state) => filterChecks(checks, state).length > 0) ?? 'passed';
  return (
    <Card>
      <HStack gap="md">
        <IconBadge {...CHECK_APPEARANCES[overallState]} iconSize={28} />
        <VStack gap="none" flex={1}>
          <Text role="heading" variant="title">
            {formatHeadline(checks)}
          </Text>
          <Text variant="footnote" tone="muted">
            {pendingCount > 0
              ? t('diagnostics.progress', { doneCount: checkCount - pendingCount, checkCount })
              : t('diagnostics.result', { passedCount: filterChecks(checks, 'passed').length, checkCount })}
          </Text>
        </VStack>
      </HStack>
      <CheckSegments checks={checks} />
      {findings.length > 0 && (
        <HStack canWrap>
          {FINDING_SEVERITIES.map((severity) => {
            const count = findings.filter((finding) => finding.severity === severity).length;
            const label = t(`diagnostics.severityCounts.${severity}`, { count });
            return count > 0 && <Pill key={severity} label={label} {...CHECK_APPEARANCES[severity]} />;
          })}
        </HStack>
      )}
    </Card>
  );
}

/** One segment per check, which doubles as the progress bar. */
function CheckSegments({ checks }: { checks: readonly CheckResult[] }) {
  const { colors } = useTheme();
  // The light theme's status colours are tuned for text, and are hard to tell apart as small fills.
  const { danger, warning, accent, success, textMuted } = darkColors;
  const stateColors = {
    critical: danger,
    warning,
    notice: accent,
    passed: success,
    skipped: textMuted,
    pending: colors.border,
  };
  return (
    <View aria-hidden style={styles.segments}>
      {SEGMENT_STATES.flatMap((state) =>
        filterChecks(checks, state).map(({ title }) => (
          <View key={title} style={[styles.segment, { backgroundColor: stateColors[state] }]} />
        )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 18, borderRadius: 3 },
});
