import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../components/form/SegmentedField';
import { SelectField } from '../../components/form/SelectField';
import type { Option } from '../../components/option';
import { MIXED } from '../../lib/config/interface/formValues';
import type { InterfaceField } from '../../lib/config/interface/schema';
import type { InterfaceFormState } from './useInterfaceForm';

/** Both fields hide where they do not apply, and offer "Mixed" where the selected interfaces differ. */
interface ChoiceProps {
  state: InterfaceFormState;
  name: InterfaceField;
  label: string;
  hint?: string;
  options: readonly Option[];
}

export function SegmentedChoice({ state, options, ...fieldProps }: ChoiceProps) {
  const { t } = useTranslation();
  if (!state.isVisible(fieldProps.name)) return null;
  const mixedOption = { value: MIXED, label: t('portAreas.interface.form.mixed') };
  const isMixed = state.initialValues[fieldProps.name] === MIXED;
  return (
    <SegmentedField
      {...fieldProps}
      control={state.form.control}
      options={isMixed ? [mixedOption, ...options] : options}
    />
  );
}

export function SelectChoice({ state, options, ...fieldProps }: ChoiceProps & { noneValue?: null }) {
  const { t } = useTranslation();
  if (!state.isVisible(fieldProps.name)) return null;
  const mixedOption = {
    value: MIXED,
    label: t('portAreas.interface.form.mixed'),
    detail: t('portAreas.interface.form.mixedDetail'),
  };
  const isMixed = state.initialValues[fieldProps.name] === MIXED;
  return (
    <SelectField
      {...fieldProps}
      control={state.form.control}
      options={isMixed ? [mixedOption, ...options] : options}
    />
  );
}
