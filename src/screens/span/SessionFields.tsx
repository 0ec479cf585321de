import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/form/FieldRow';
import { MultiSelectField } from '../../components/form/MultiSelectField';
import { SegmentedField } from '../../components/form/SegmentedField';
import { TextField } from '../../components/form/TextField';
import type { SessionFormOutput, SessionFormValues } from '../../lib/config/span/formSchema';
import { DIRECTIONS } from '../../lib/config/span/schema';
import { useInterfaceOptions, useVlanOptions } from '../configure/pickerOptions';
import { VrfField } from '../configure/VrfField';

interface SessionFieldsProps {
  control: Control<SessionFormValues, unknown, SessionFormOutput>;
}

export function SourceFields({
  control,
  hasMixedDirections,
}: SessionFieldsProps & { hasMixedDirections: boolean }) {
  const { t } = useTranslation();
  const portOptions = useInterfaceOptions('physical', 'portChannel');
  const vlanOptions = useVlanOptions();
  const directions = hasMixedDirections ? ([...DIRECTIONS, 'mixed'] as const) : DIRECTIONS;
  return (
    <>
      <MultiSelectField
        control={control}
        name="sources.portNames"
        label={t('layer2Areas.span.form.sourcePorts')}
        placeholder={t('common.none')}
        options={portOptions}
        isMono
      />
      <MultiSelectField
        control={control}
        name="sources.vlanIds"
        label={t('layer2Areas.span.form.sourceVlans')}
        placeholder={t('common.none')}
        options={vlanOptions}
      />
      <SegmentedField
        control={control}
        name="sources.direction"
        label={t('layer2Areas.span.form.direction')}
        hint={hasMixedDirections ? t('layer2Areas.span.form.mixedHint') : undefined}
        options={directions.map((value) => ({
          value,
          label: t(`layer2Areas.span.form.directions.${value}`),
        }))}
      />
    </>
  );
}

export function ErspanFields({ control }: SessionFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="destinationAddress"
        label={t('layer2Areas.span.form.destinationAddress')}
        keyboard="address"
      />
      <TextField
        control={control}
        name="originAddress"
        label={t('layer2Areas.span.form.originAddress')}
        hint={t('layer2Areas.span.form.originHint')}
        keyboard="address"
      />
      <FieldRow>
        <VrfField control={control} name="vrfName" />
        <TextField
          control={control}
          name="erspanId"
          label={t('layer2Areas.span.form.erspanId')}
          keyboard="number"
        />
      </FieldRow>
    </>
  );
}
