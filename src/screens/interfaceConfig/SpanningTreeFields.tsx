import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BPDU_GUARD_STATES, STP_PORT_TYPES } from '../../lib/config/interface/schema';
import { FormHeading } from '../configure/FormHeading';
import { SegmentedChoice } from './ChoiceFields';
import type { InterfaceFormState } from './useInterfaceForm';

export function SpanningTreeFields({ state }: { state: InterfaceFormState }) {
  const { t } = useTranslation();
  const portType = useWatch({ control: state.form.control, name: 'portType' });
  // "On" is the edge type that takes effect in the chosen mode.
  const edgeType = state.mode === 'trunk' ? 'edge trunk' : 'edge';
  const offeredTypes = ['default', edgeType, 'normal', state.initialValues.portType, portType];
  return (
    <>
      <FormHeading text={t('portAreas.interface.form.headings.spanningTree')} />
      <SegmentedChoice
        state={state}
        name="portType"
        label={t('portAreas.interface.form.edgePort')}
        hint={t('portAreas.interface.form.edgePortHint')}
        options={STP_PORT_TYPES.filter((value) => offeredTypes.includes(value)).map((value) => ({
          value,
          label: value === edgeType ? t('common.on') : t(`portAreas.interface.form.portTypes.${value}`),
        }))}
      />
      <SegmentedChoice
        state={state}
        name="bpduGuard"
        label={t('portAreas.interface.form.bpduGuard')}
        hint={t('portAreas.interface.form.bpduGuardHint')}
        options={BPDU_GUARD_STATES.map((value) => ({
          value,
          label: t(`portAreas.interface.form.bpduGuardStates.${value}`),
        }))}
      />
    </>
  );
}
