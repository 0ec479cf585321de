import { useState } from 'react';
import { Field } from '../../components/form/Field';
import { Input } from '../../components/Input';

interface SheetTextFieldProps {
  label: string;
  hint: string;
  initialText: string;
  maxLength: number;
  onChangeText: (text: string) => void;
}

/** Uncontrolled, because a value passed through a sheet's portal arrives a render late and moves the caret. */
export function SheetTextField({ label, hint, initialText, ...inputProps }: SheetTextFieldProps) {
  const [defaultValue] = useState(initialText);
  return (
    <Field label={label} hint={hint}>
      <Input
        aria-label={label}
        autoCapitalize="sentences"
        returnKeyType="done"
        defaultValue={defaultValue}
        {...inputProps}
      />
    </Field>
  );
}
