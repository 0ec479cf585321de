import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { FieldRow } from '../../components/form/FieldRow';
import { SegmentedField } from '../../components/form/SegmentedField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { RowGroup } from '../../components/RowGroup';
import { ENTRY_ACTIONS, type EntryFormValues, PROTOCOL_CHOICES } from '../../lib/config/acl/entryFormSchema';
import { hasPorts } from '../../lib/config/acl/protocols';
import { type AclEntry, type AclKind, getAclFamily } from '../../lib/config/acl/schema';

interface EntryFieldsProps {
  control: Control<EntryFormValues, unknown, AclEntry>;
  kind: AclKind;
}

export function EntryFields({
  control,
  kind,
  isReplacingActiveEntry,
}: EntryFieldsProps & { isReplacingActiveEntry: boolean }) {
  const { t } = useTranslation('translation', { keyPrefix: 'policyAreas.acl.entry' });
  const [action, hasAttachedRemark] = useWatch({ control, name: ['action', 'hasAttachedRemark'] });
  const isRule = action !== 'remark';
  return (
    <>
      <SegmentedField
        control={control}
        name="action"
        label={t('action')}
        options={ENTRY_ACTIONS.map((value) => ({ value, label: t(`actionNames.${value}`) }))}
      />
      {isRule && <RuleFields control={control} kind={kind} />}
      {(!isRule || hasAttachedRemark) && (
        <TextField control={control} name="remark" label={t('remarkText')} keyboard="name" />
      )}
      <TextField
        control={control}
        name="sequence"
        label={t('sequence')}
        hint={isRule && isReplacingActiveEntry ? t('sequenceInUseHint') : undefined}
        keyboard="number"
      />
    </>
  );
}

function RuleFields({ control, kind }: EntryFieldsProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'policyAreas.acl.entry' });
  const protocol = useWatch({ control, name: 'protocol' });
  const isExtended = kind !== 'standard';
  const hasPortFields = isExtended && hasPorts(protocol);
  const sides = isExtended ? (['source', 'destination'] as const) : (['source'] as const);
  const addressHint = t(`addressHint.${getAclFamily(kind)}`);

  return (
    <>
      {isExtended && (
        <SegmentedField
          control={control}
          name="protocol"
          label={t('protocol')}
          options={PROTOCOL_CHOICES.map((value) => ({ value, label: t(`protocols.${value}`) }))}
        />
      )}
      {protocol === 'other' && (
        <TextField control={control} name="otherProtocol" label={t('otherProtocol')} keyboard="name" isMono />
      )}
      {sides.map((side) => (
        <FieldRow key={side} weights={[3, 2]}>
          <TextField
            control={control}
            name={side}
            label={t(side)}
            placeholder={t('any')}
            keyboard="address"
          />
          {hasPortFields && (
            <TextField
              control={control}
              name={`${side}Ports`}
              label={t(`${side}Ports`)}
              placeholder={t('any')}
              keyboard="list"
            />
          )}
        </FieldRow>
      ))}
      <Footnote text={hasPortFields ? `${addressHint}\n${t('portsHint')}` : addressHint} />
      <RowGroup>
        {isExtended && protocol === 'tcp' && (
          <SwitchField control={control} name="isEstablished" label={t('established')} />
        )}
        <SwitchField control={control} name="isLogged" label={t('log')} />
      </RowGroup>
    </>
  );
}
