import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Footnote } from '../Footnote';
import { Text } from '../Text';
import { useLiveAnnouncement } from '../useLiveAnnouncement';

/** `Output` is what the form's schema produces, which differs from `Values` when the schema transforms. */
export interface BoundFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  isDisabled?: boolean;
}

interface FieldProps {
  label?: string;
  hint?: string;
  /** Shown in place of `hint`. */
  errorMessage?: string;
  children?: ReactNode;
}

/** The label, hint and error around a control. */
export function Field({ label, hint, errorMessage, children }: FieldProps) {
  useLiveAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      {label ? (
        <Text variant="footnote" weight="medium" tone="muted" style={styles.label}>
          {label}
        </Text>
      ) : null}
      {children}
      {errorMessage ? (
        <View accessible role="alert" aria-live="polite">
          <Footnote icon={CircleAlert} tone="danger" text={errorMessage} />
        </View>
      ) : null}
      {hint && !errorMessage ? <Footnote text={hint} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  label: { paddingTop: spacing.xs, paddingHorizontal: 2 },
});
