import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { SegmentedChoice } from './ChoiceFields';
import type { InterfaceFormState } from './useInterfaceForm';

export function GeneralFields({ state }: { state: InterfaceFormState }) {
  const { t } = useTranslation();
  const { control } = state.form;
  const removesDescriptions = useWatch({ control, name: 'removesDescriptions' });
  const isDescriptionMixed = state.isMixed('description');
  return (
    <>
      <TextField
        control={control}
        name="description"
        label={t('common.description')}
        placeholder={isDescriptionMixed ? t('portAreas.interface.form.mixed') : t('common.none')}
        keyboard="name"
        isDisabled={removesDescriptions}
      />
      {isDescriptionMixed && (
        <SwitchField
          control={control}
          name="removesDescriptions"
          label={t('portAreas.interface.form.removeDescriptions')}
        />
      )}
      <SegmentedChoice
        state={state}
        name="adminState"
        label={t('portAreas.interface.form.adminState')}
        options={[
          { value: 'enabled', label: t('common.enabled') },
          { value: 'shutdown', label: t('portAreas.interface.form.shutdown') },
        ]}
      />
    </>
  );
}
