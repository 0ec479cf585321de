import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BoundFieldProps } from '../../components/form/Field';
import { MultiSelectField } from '../../components/form/MultiSelectField';
import type { Direction } from '../../lib/config/shared/direction';
import { joinDetails } from '../../lib/format/joinDetails';
import { useNamedInterfaceOptions } from './pickerOptions';

interface DirectionFieldProps<Values extends FieldValues, Output> extends Pick<
  BoundFieldProps<Values, Output>,
  'control' | 'name'
> {
  direction: Direction;
  eligibleNames: string[];
  /** The name of another ACL or policy-map that selecting the interface would replace. */
  findReplacedName: (interfaceName: string) => string | undefined;
}

/** Picks the interfaces on which an ACL or a policy-map applies in one direction. */
export function DirectionField<Values extends FieldValues, Output>({
  direction,
  eligibleNames,
  findReplacedName,
  ...fieldProps
}: DirectionFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const options = useNamedInterfaceOptions(eligibleNames).map((option) => {
    const replacedName = findReplacedName(option.value);
    const replacement = replacedName && t('policyAreas.replaces', { name: replacedName });
    return { ...option, detail: joinDetails(replacement, option.detail) };
  });
  if (options.length === 0) return null;

  return (
    <MultiSelectField
      {...fieldProps}
      label={t(`policyAreas.directions.${direction}`)}
      placeholder={t('common.none')}
      options={options}
      isMono
    />
  );
}
