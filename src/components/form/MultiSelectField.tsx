import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { getOptionLabel, type Option, type OptionValue } from '../option';
import type { BoundFieldProps } from './Field';
import { OptionSheet } from './OptionSheet';
import { SelectButton } from './SelectButton';

const MAX_LISTED_VALUE_COUNT = 6;

interface MultiSelectFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<Values, Output> {
  options: readonly Option[];
  placeholder?: string;
  isMono?: boolean;
}

/** Stores an array of option values in the order of selection. */
export function MultiSelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...buttonProps
}: MultiSelectFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues: readonly OptionValue[] = field.value ?? [];
  const countText = t('components.form.selectedCount', { count: selectedValues.length });
  const valueText =
    selectedValues.length > MAX_LISTED_VALUE_COUNT
      ? countText
      : selectedValues.map((value) => getOptionLabel(options, value)).join(', ');

  // A selected value that is not offered still needs a row, or it could not be removed.
  const offeredValues = new Set(options.map(({ value }) => value));
  const unlistedOptions = selectedValues
    .filter((value) => !offeredValues.has(value))
    .map((value) => ({ value, label: String(value) }));

  function toggleValue(value: OptionValue) {
    field.onChange(
      selectedValues.includes(value)
        ? selectedValues.filter((selectedValue) => selectedValue !== value)
        : [...selectedValues, value],
    );
  }

  return (
    <>
      <SelectButton
        {...buttonProps}
        valueText={valueText}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={buttonProps.label}
        subtitle={countText}
        isMono={buttonProps.isMono}
        options={[...options, ...unlistedOptions]}
        selectionRole="checkbox"
        isValueSelected={(value) => selectedValues.includes(value)}
        onSelect={toggleValue}
        footer={
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common.clear')}
              isDisabled={selectedValues.length === 0}
              onPress={() => field.onChange([])}
            />
            <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
          </ButtonRow>
        }
      />
    </>
  );
}
