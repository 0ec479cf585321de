import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/form/FieldRow';
import { TextField } from '../../components/form/TextField';
import { DUPLEX_MODES, MAX_MTU } from '../../lib/config/interface/schema';
import { formatSpeed } from '../../lib/format/numbers';
import { FormHeading } from '../configure/FormHeading';
import { SegmentedChoice, SelectChoice } from './ChoiceFields';
import type { InterfaceFormState } from './useInterfaceForm';

export function LinkFields({ state }: { state: InterfaceFormState }) {
  const { t } = useTranslation();
  const { speedsMbps, minMtu, defaultMtu } = state.config.context;
  return (
    <>
      <FormHeading text={t('portAreas.interface.form.headings.link')} />
      <SegmentedChoice
        state={state}
        name="poeMode"
        label={t('portAreas.interface.form.poe')}
        options={[
          { value: 'auto', label: t('common.on') },
          { value: 'never', label: t('common.off') },
        ]}
      />
      {state.isVisible('speed') && (
        <FieldRow>
          <SelectChoice
            state={state}
            name="speed"
            label={t('portAreas.interface.form.speed')}
            options={[
              { value: 'auto', label: t('portAreas.interface.form.autoSpeed') },
              ...speedsMbps.map((speedMbps) => ({ value: String(speedMbps), label: formatSpeed(speedMbps) })),
            ]}
          />
          <SelectChoice
            state={state}
            name="duplex"
            label={t('portAreas.interface.form.duplex')}
            options={DUPLEX_MODES.map((value) => ({
              value,
              label: t(`portAreas.interface.form.duplexModes.${value}`),
            }))}
          />
        </FieldRow>
      )}
      <TextField
        control={state.form.control}
        name="mtu"
        label={t('portAreas.interface.form.mtu')}
        hint={t('portAreas.interface.form.mtuHint', { min: minMtu, max: MAX_MTU, defaultMtu })}
        placeholder={state.isMixed('mtu') ? t('portAreas.interface.form.mixed') : String(defaultMtu)}
        keyboard="number"
      />
    </>
  );
}
