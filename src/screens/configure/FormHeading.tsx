import { Text } from '../../components/Text';
import { spacing } from '../../theme/metrics';

/** Starts a group of fields in a long form. */
export function FormHeading({ text }: { text: string }) {
  return (
    <Text role="heading" variant="headline" style={{ paddingTop: spacing.lg }}>
      {text}
    </Text>
  );
}
