import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BoundFieldProps } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { useVrfOptions } from './pickerOptions';

export function VrfField<Values extends FieldValues, Output>(
  fieldProps: Omit<BoundFieldProps<Values, Output>, 'label'> & { isMono?: boolean },
) {
  const { t } = useTranslation();
  return <SelectField {...fieldProps} label={t('configure.vrf')} options={useVrfOptions()} />;
}
