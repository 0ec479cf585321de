import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { Callout } from '../../components/Callout';
import { VStack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ChangePlan } from '../../lib/changes/ChangeDefinition';
import { spacing } from '../../theme/metrics';

const APPEARANCES = [
  { severity: 'danger', tone: 'danger', icon: OctagonAlert },
  { severity: 'warning', tone: 'warning', icon: TriangleAlert },
  { severity: 'info', tone: 'accent', icon: Info },
] as const;

/** One callout per severity, most severe first, so that several warnings leave space for the diff. */
export function ImpactCallouts({ impacts }: Pick<ChangePlan, 'impacts'>) {
  return APPEARANCES.map(({ severity, tone, icon }) => {
    const [firstImpact, ...otherImpacts] = impacts.filter((impact) => impact.severity === severity);
    if (!firstImpact) return null;
    return (
      <Callout key={severity} tone={tone} icon={icon} title={firstImpact.title} detail={firstImpact.detail}>
        {otherImpacts.map(({ title, detail }, index) => (
          <VStack key={index} gap="xs" style={styles.otherImpact}>
            <Text weight="semibold">{title}</Text>
            {detail ? <Text variant="footnote">{detail}</Text> : null}
          </VStack>
        ))}
      </Callout>
    );
  });
}

const styles = StyleSheet.create({
  otherImpact: { paddingTop: spacing.sm },
});
