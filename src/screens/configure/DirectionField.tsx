import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BoundFieldProps } from '../../components/form/Field';
import { MultiSelectField } from '../../components/form/MultiSelectField';
import type { Direction } from '../../lib/config/shared/direction';
import { joinDetails } from '../../lib/format/joinDetails';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { useInterfaceOptions } from './pickerOptions';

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
  const describedOptions = useInterfaceOptions(
    'physical',
    'portChannel',
    'svi',
    'subinterface',
    'management',
  );
  if (eligibleNames.length === 0) return null;

  const descriptions = new Map(describedOptions.map(({ value, detail }) => [value, detail]));
  const options = eligibleNames.map((interfaceName) => {
    const replacedName = findReplacedName(interfaceName);
    return {
      value: interfaceName,
      label: abbreviateInterfaceName(interfaceName),
      detail: joinDetails(
        replacedName && t('policyAreas.replaces', { name: replacedName }),
        descriptions.get(interfaceName),
      ),
    };
  });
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
