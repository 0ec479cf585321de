import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';
import { ADDRESS_FIELDS } from '../../lib/config/interface/schema';
import { FormHeading } from '../configure/FormHeading';
import { useVrfOptions } from '../configure/pickerOptions';
import { SelectChoice } from './ChoiceFields';
import type { InterfaceFormState } from './useInterfaceForm';

export function RoutingFields({ state }: { state: InterfaceFormState }) {
  const { t } = useTranslation();
  const addressFields = ADDRESS_FIELDS.filter(state.isVisible);
  if (addressFields.length === 0 && !state.isVisible('vrfName')) return null;
  return (
    <>
      <FormHeading text={t('portAreas.interface.form.headings.routing')} />
      {addressFields.map((name) => (
        <TextField
          key={name}
          control={state.form.control}
          name={name}
          label={t(`portAreas.interface.form.${name}`)}
          hint={t(`portAreas.interface.form.${name}Hint`)}
          keyboard="address"
        />
      ))}
      {state.isVisible('vrfName') && <VrfChoice state={state} />}
    </>
  );
}

/** Separate, so that the VRFs are read only for a routed interface. */
function VrfChoice({ state }: { state: InterfaceFormState }) {
  const { t } = useTranslation();
  return <SelectChoice state={state} name="vrfName" label={t('configure.vrf')} options={useVrfOptions()} />;
}
