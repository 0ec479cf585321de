import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../components/form/FieldRow';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { KeyValueRow } from '../../components/KeyValueRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { IpSlaFormValues } from '../../lib/config/ipsla/formSchema';
import { PROBE_TYPES, type SlaProbe } from '../../lib/config/ipsla/schema';

export function ProbeFields<Output>({ control }: { control: Control<IpSlaFormValues, unknown, Output> }) {
  const { t } = useTranslation();
  const type = useWatch({ control, name: 'type' });
  return (
    <>
      <FieldRow weights={[2, 1]}>
        <SelectField
          control={control}
          name="type"
          label={t('routingAreas.ipSla.form.type')}
          options={PROBE_TYPES.map((value) => ({ value, label: t(`routingAreas.ipSla.types.${value}`) }))}
        />
        <TextField control={control} name="id" label={t('routingAreas.ipSla.form.id')} keyboard="number" />
      </FieldRow>
      <FieldRow weights={[2, 1]}>
        <TextField
          control={control}
          name="target"
          label={t('routingAreas.ipSla.form.target')}
          keyboard="address"
        />
        {type !== 'icmp-echo' && (
          <TextField
            control={control}
            name="port"
            label={t('routingAreas.ipSla.form.port')}
            keyboard="number"
          />
        )}
      </FieldRow>
      {type === 'tcp-connect' && (
        <SwitchField
          control={control}
          name="usesResponder"
          label={t('routingAreas.ipSla.form.responder')}
          hint={t('routingAreas.ipSla.form.responderHint')}
        />
      )}
      <TextField
        control={control}
        name="sourceAddress"
        label={t('routingAreas.ipSla.form.source')}
        placeholder={t('configure.automatic')}
        keyboard="address"
      />
    </>
  );
}

/** The same values for an existing operation, in which they are fixed. */
export function ProbeSummary({ probe: { type, target, port, sourceAddress } }: { probe: SlaProbe }) {
  const { t } = useTranslation();
  return (
    <Section title={t('routingAreas.ipSla.form.probe')} footnote={t('routingAreas.ipSla.fixedProbe')}>
      <RowGroup>
        <KeyValueRow
          label={t('routingAreas.ipSla.form.type')}
          value={t(`routingAreas.ipSla.types.${type}`)}
        />
        <KeyValueRow label={t('routingAreas.ipSla.form.target')} value={target} isMono />
        {port !== null && <KeyValueRow label={t('routingAreas.ipSla.form.port')} value={port} isMono />}
        {sourceAddress !== null && (
          <KeyValueRow label={t('routingAreas.ipSla.form.source')} value={sourceAddress} isMono />
        )}
      </RowGroup>
    </Section>
  );
}
