import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import type { Option } from '../option';
import { RowGroup } from '../RowGroup';
import { Field, type BoundFieldProps } from './Field';
import { OptionRow } from './OptionRow';

interface RadioCardFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<Values, Output> {
  options: readonly Option[];
}

/** For a few choices that each need a sentence of explanation. */
export function RadioCardField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isDisabled,
  options,
}: RadioCardFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label}>
        <RowGroup>
          {options.map((option) => (
            <OptionRow
              key={option.value}
              option={isDisabled ? { ...option, isDisabled } : option}
              selectionRole="radio"
              isSelected={option.value === field.value}
              onSelect={field.onChange}
            />
          ))}
        </RowGroup>
      </View>
    </Field>
  );
}
