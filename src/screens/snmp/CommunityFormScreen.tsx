import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { SecretField } from '../../components/form/SecretField';
import { SegmentedField } from '../../components/form/SegmentedField';
import { SelectField } from '../../components/form/SelectField';
import { formatUnmodelledOptions } from '../../lib/config/shared/unmodelledOptions';
import { snmpArea } from '../../lib/config/snmp/area';
import { type CommunityReference, editCommunity } from '../../lib/config/snmp/communities';
import { createCommunityFormSchema } from '../../lib/config/snmp/formSchemas';
import type { SnmpConfig } from '../../lib/config/snmp/schema';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { ChangeForm } from '../configure/ChangeForm';
import { UnmodelledConfig } from '../configure/UnmodelledConfig';
import type { RouteProps } from '../navigation/routeParams';
import { formatAccess } from './formatAccess';

export function CommunityFormScreen({ route }: RouteProps<'CommunityForm'>) {
  const { t } = useTranslation();
  const { reference } = route.params;
  const title = reference
    ? t('managementAreas.snmp.communityName', { number: reference.number })
    : t('managementAreas.snmp.newCommunity');
  return (
    <AreaFormLoader area={snmpArea} title={title}>
      {(formProps) => <CommunityForm {...formProps} reference={reference} />}
    </AreaFormLoader>
  );
}

function CommunityForm({
  reference,
  ...formProps
}: AreaFormProps<SnmpConfig> & { reference?: CommunityReference }) {
  const { config } = formProps;
  const { t } = useTranslation();
  const community = reference && config.communities.byNumber[reference.number];
  const { access = 'ro', aclName = null } = community ?? {};
  const form = useForm({
    resolver: zodResolver(createCommunityFormSchema(community)),
    defaultValues: { string: '', access, aclName },
  });
  return (
    <ChangeForm
      {...formProps}
      form={form}
      buildDesiredConfig={(values) => editCommunity(config, reference, values)}
      deletion={
        community && {
          label: t('managementAreas.snmp.deleteCommunity'),
          buildDesiredConfig: () => editCommunity(config, reference, null),
        }
      }
    >
      {!community && (
        <SecretField
          control={form.control}
          name="string"
          label={t('managementAreas.snmp.communityString')}
          hint={t('managementAreas.snmp.communityStringHint')}
          autoFocus
        />
      )}
      <SegmentedField
        control={form.control}
        name="access"
        label={t('managementAreas.snmp.access')}
        options={[...new Set(['ro', 'rw', access])].map((value) => ({ value, label: formatAccess(value) }))}
      />
      <SelectField
        control={form.control}
        name="aclName"
        label={t('managementAreas.snmp.acl')}
        hint={t('managementAreas.snmp.aclHint')}
        options={[
          { value: null, label: t('managementAreas.snmp.anySource') },
          ...config.context.aclNames.map((value) => ({ value, label: value })),
        ]}
      />
      {community && <Footnote text={t('managementAreas.snmp.communityReplaceHint')} />}
      <UnmodelledConfig lines={formatUnmodelledOptions(community)} />
    </ChangeForm>
  );
}
