import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { FieldRow } from '../../components/form/FieldRow';
import { MultiSelectField } from '../../components/form/MultiSelectField';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useAreaConfig } from '../../hooks/useAreaConfig';
import { aclArea } from '../../lib/config/acl/area';
import { prefixListArea } from '../../lib/config/prefixlist/area';
import type { ClauseId } from '../../lib/config/routemap/clauses';
import type { RouteMapFormValues } from '../../lib/config/routemap/formSchema';
import type { RouteMapEntryValues } from '../../lib/config/routemap/schema';
import type { AddressFamily } from '../../lib/model/layer3';
import { FormHeading } from '../configure/FormHeading';

interface ClauseFieldsProps {
  control: Control<RouteMapFormValues, unknown, RouteMapEntryValues>;
  readOnlyClauseIds: ClauseId[];
}

export function ClauseFields({ control, readOnlyClauseIds }: ClauseFieldsProps) {
  const { t } = useTranslation();
  const prefixLists = Object.values(useAreaConfig(prefixListArea).data?.prefixLists ?? {});
  const aclOptions = Object.entries(useAreaConfig(aclArea).data?.lists ?? {})
    .filter(([, { kind }]) => kind !== 'ipv6')
    .map(([name]) => ({ value: name, label: name }));

  function listPrefixListOptions(family: AddressFamily) {
    return prefixLists
      .filter((list) => list.family === family)
      .map(({ name, description }) => ({ value: name, label: name, detail: description }));
  }

  function getFieldProps(name: ClauseId) {
    return {
      control,
      name,
      label: t(`routingAreas.routeMap.form.${name}`),
      isDisabled: readOnlyClauseIds.includes(name),
    };
  }

  return (
    <>
      <FormHeading text={t('routingAreas.routeMap.form.match')} />
      <Footnote text={t('routingAreas.routeMap.form.matchHint')} />
      <MultiSelectField
        {...getFieldProps('matchIpv4PrefixLists')}
        options={listPrefixListOptions('ipv4')}
        placeholder={t('common.none')}
      />
      <SelectField
        {...getFieldProps('matchIpv6PrefixList')}
        options={listPrefixListOptions('ipv6')}
        noneValue=""
      />
      <FieldRow>
        <SelectField {...getFieldProps('matchAccessList')} options={aclOptions} noneValue="" />
        <TextField {...getFieldProps('matchTags')} keyboard="list" />
      </FieldRow>

      <FormHeading text={t('routingAreas.routeMap.form.set')} />
      <FieldRow>
        <TextField {...getFieldProps('setMetric')} keyboard="number" />
        <TextField {...getFieldProps('setTag')} keyboard="number" />
      </FieldRow>
      <FieldRow>
        <TextField {...getFieldProps('setLocalPreference')} keyboard="number" />
        <TextField {...getFieldProps('setWeight')} keyboard="number" />
      </FieldRow>
      <TextField {...getFieldProps('setNextHop')} keyboard="address" />
      <TextField {...getFieldProps('setAsPathPrepend')} keyboard="list" />
      <TextField {...getFieldProps('setCommunities')} keyboard="list" />
      <SwitchField
        {...getFieldProps('setCommunities')}
        name="isAdditive"
        label={t('routingAreas.routeMap.form.isAdditive')}
      />
    </>
  );
}
