import { useController, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Input, type InputProps } from '../Input';
import { Field, type BoundFieldProps } from './Field';

// Android has no punctuation keypad; its visible-password layout adds a row of digits.
const punctuationKeyboardType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

const KEYBOARD_PRESETS = {
  text: { keyboardType: 'default', isMono: false },
  name: { keyboardType: 'ascii-capable', isMono: false },
  number: { keyboardType: 'number-pad', isMono: true },
  address: { keyboardType: punctuationKeyboardType, isMono: true },
  host: { keyboardType: 'url', isMono: true },
  list: { keyboardType: punctuationKeyboardType, isMono: true },
} satisfies Record<string, InputProps>;

type ForwardedInputProps = Pick<
  InputProps,
  | 'placeholder'
  | 'isMono'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'multiline'
  | 'secureTextEntry'
  | 'trailing'
>;

export interface TextFieldProps<Values extends FieldValues, Output>
  extends BoundFieldProps<Values, Output>, ForwardedInputProps {
  keyboard?: keyof typeof KEYBOARD_PRESETS;
  /** Called after the form's value is updated. */
  onChangeText?: (text: string) => void;
  onBlur?: () => void;
  /** Handles the return key, which otherwise moves to the next field. */
  onSubmit?: () => void;
}

/** Always stores a string; the form's schema converts it. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isDisabled,
  keyboard = 'text',
  onChangeText,
  onBlur,
  onSubmit,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });
  const returnKeyProps: InputProps = {
    returnKeyType: onSubmit ? 'done' : 'next',
    submitBehavior: onSubmit ? 'blurAndSubmit' : 'submit',
    onSubmitEditing: () => (onSubmit ? onSubmit() : KeyboardController.setFocusTo('next')),
  };
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        accessibilityHint={fieldState.error?.message ?? hint}
        isInvalid={fieldState.invalid}
        editable={!isDisabled}
        value={String(value ?? '')}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        onBlur={() => {
          markTouched();
          onBlur?.();
        }}
        {...(!inputProps.multiline && returnKeyProps)}
        {...KEYBOARD_PRESETS[keyboard]}
        {...inputProps}
      />
    </Field>
  );
}
