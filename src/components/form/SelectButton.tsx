import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Icon } from '../Icon';
import { useInputStyles } from '../Input';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';

interface SelectButtonProps {
  label: string;
  valueText: string;
  placeholder?: string;
  hint?: string;
  errorMessage?: string;
  isMono?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A field that looks like an Input and opens a sheet. */
export function SelectButton({
  label,
  valueText,
  placeholder,
  hint,
  errorMessage,
  isMono,
  isDisabled,
  onPress,
}: SelectButtonProps) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const hasValue = valueText !== '';
  const displayedText = hasValue ? valueText : (placeholder ?? t('components.form.choose'));
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <Touchable
        aria-label={label}
        accessibilityValue={{ text: displayedText }}
        feedback="highlight"
        disabled={isDisabled}
        onPress={onPress}
        style={[
          inputStyles.box,
          inputStyles.outlined,
          isDisabled && inputStyles.readOnly,
          errorMessage !== undefined && inputStyles.invalid,
        ]}
      >
        <Text
          tone={hasValue && !isDisabled ? 'default' : 'muted'}
          isMono={isMono && hasValue}
          numberOfLines={3}
          style={styles.value}
        >
          {displayedText}
        </Text>
        {!isDisabled && <Icon icon={ChevronsUpDown} size={18} />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, marginVertical: spacing.md },
});
