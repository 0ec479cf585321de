import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getOptionLabel, type Option, type OptionValue } from '../option';
import type { BoundFieldProps } from './Field';
import { SelectButton } from './SelectButton';
import { SelectSheet } from './SelectSheet';

interface SelectFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<Values, Output> {
  options: readonly Option<OptionValue | null>[];
  /** Adds a None option that stores this value. */
  noneValue?: '' | null;
  placeholder?: string;
  isMono?: boolean;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  noneValue,
  ...buttonProps
}: SelectFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const allOptions =
    noneValue === undefined ? options : [{ value: noneValue, label: t('common.none') }, ...options];
  return (
    <>
      <SelectButton
        {...buttonProps}
        valueText={getOptionLabel(allOptions, field.value)}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={buttonProps.label}
        isMono={buttonProps.isMono}
        options={allOptions}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
