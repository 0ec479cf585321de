import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/form/FieldRow';
import { PORT_MODES, type PortMode } from '../../lib/config/interface/schema';
import { FormHeading } from '../configure/FormHeading';
import { useVlanOptions } from '../configure/pickerOptions';
import { AllowedVlansField } from './AllowedVlansField';
import { SegmentedChoice, SelectChoice } from './ChoiceFields';
import type { InterfaceFormState } from './useInterfaceForm';

/** A negotiated mode is offered only when the port has it or it was copied. */
const STATIC_MODES: PortMode[] = ['access', 'trunk', 'routed'];

export function SwitchingFields({ state }: { state: InterfaceFormState }) {
  const { t } = useTranslation();
  const vlanOptions = useVlanOptions();
  const modes = PORT_MODES.filter((mode) =>
    [...STATIC_MODES, state.initialValues.mode, state.mode].includes(mode),
  );
  return (
    <>
      <FormHeading text={t('portAreas.interface.form.headings.switching')} />
      <SegmentedChoice
        state={state}
        name="mode"
        label={t('portAreas.interface.form.mode')}
        hint={state.mode.startsWith('dynamic') ? t('portAreas.interface.form.dynamicHint') : undefined}
        options={modes.map((mode) => ({ value: mode, label: t(`portAreas.interface.modes.${mode}`) }))}
      />
      {state.isVisible('accessVlanId') && (
        <FieldRow>
          <SelectChoice
            state={state}
            name="accessVlanId"
            label={t('portAreas.interface.form.accessVlan')}
            options={vlanOptions}
          />
          <SelectChoice
            state={state}
            name="voiceVlanId"
            label={t('portAreas.interface.form.voiceVlan')}
            options={vlanOptions}
            noneValue={null}
          />
        </FieldRow>
      )}
      {state.isVisible('allowedVlans') && <AllowedVlansField state={state} vlanOptions={vlanOptions} />}
      <SelectChoice
        state={state}
        name="nativeVlanId"
        label={t('portAreas.interface.form.nativeVlan')}
        options={vlanOptions}
      />
    </>
  );
}
